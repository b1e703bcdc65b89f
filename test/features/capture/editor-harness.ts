import { listMeasuredPoints } from '../../../src/domain/measured-points';
import type { ReadingEntry } from '../../../src/domain/reading-entry';
import { CaptureEditor } from '../../../src/features/capture/capture-editor';
import { buildPoints, buildSession } from '../../support/builders';

/** Opens an editor on TP1, TP2 and so on (3.3 V ± 5 %), with one point per item of `texts`. */
export function openEditor(texts: string[]) {
  const points = buildPoints(texts.length);
  const storedPoints = listMeasuredPoints(buildSession(points, texts));
  const storage = {
    /** The entries of each committed write. */
    writes: [] as ReadingEntry[][],
    /** Replace it to delay or fail a write. */
    beforeCommit: (): Promise<void> => Promise.resolve(),
  };
  const editor = new CaptureEditor('.', async (entries) => {
    await storage.beforeCommit();
    storage.writes.push(entries);
    return '2027-01-08T14:32:00.000Z';
  });
  editor.load(storedPoints);

  return {
    editor,
    storage,
    storedPoints,
    typeText: (text: string) => {
      for (const character of text) editor.pressKey({ kind: 'characters', text: character });
    },
    selectPoint: (refDes: string) =>
      editor.select(points.find((point) => point.refDes === refDes)?.id ?? ''),
    getSelectedRefDes: () => editor.state.edit?.measured.point.refDes,
    listVisibleRefDes: () =>
      editor.state.visibleIds.map((id) => editor.state.points.get(id)?.point.refDes),
    listWrittenTexts: () => storage.writes.flat().map(({ text }) => text),
  };
}
