import { matchesSearch } from '../../domain/reading-filter';
import type { PlannedRow } from '../../formats/import/plan-import';
import type { RefusedRow } from '../../formats/import/point-table';
import type { ColorName } from '../../theme/colors';
import type { ImportState } from './use-import-state';

export type PreviewItem = { key: string } & (
  | { type: 'section'; title: string; count: number; color?: ColorName }
  | { type: 'note'; text: string }
  | { type: 'refused'; row: RefusedRow }
  | { type: 'moreRefused'; count: number }
  | { type: 'candidate'; planned: PlannedRow }
);

/** More refused rows would push the points off the screen, so the rest are behind a button. */
const COLLAPSED_REFUSED_COUNT = 3;
const NO_TEST_POINTS_NOTE =
  'No designator starts with TP, so select the parts to measure. If a placement file omits your test points, export an IPC-D-356 netlist.';

export function listPreviewItems(
  { refusedRows, testPoints, otherParts }: ImportState,
  searchText: string,
  showsAllRefused: boolean,
): PreviewItem[] {
  function listSection(title: string, rows: PlannedRow[]): PreviewItem[] {
    const items = rows
      .filter(({ definition }) => matchesSearch(definition, searchText))
      .map((planned): PreviewItem => {
        return { type: 'candidate', key: String(planned.row.rowNumber), planned };
      });
    return items.length > 0
      ? [{ type: 'section', key: title, title, count: items.length }, ...items]
      : [];
  }

  const lacksTestPoints = searchText === '' && testPoints.length === 0 && otherParts.length > 0;
  const items = [
    ...(lacksTestPoints ? [createNote(NO_TEST_POINTS_NOTE)] : []),
    ...listRefusedItems(
      refusedRows.filter((row) => matchesSearch(row, searchText)),
      showsAllRefused,
    ),
    ...listSection('Test points', testPoints),
    ...listSection(testPoints.length > 0 ? 'Other parts' : 'Parts', otherParts),
  ];
  return items.length === 0 && searchText !== ''
    ? [createNote('No row matches this search.')]
    : items;
}

function createNote(text: string): PreviewItem {
  return { type: 'note', key: 'note', text };
}

function listRefusedItems(rows: RefusedRow[], showsAll: boolean): PreviewItem[] {
  if (rows.length === 0) return [];
  const shownRows = showsAll ? rows : rows.slice(0, COLLAPSED_REFUSED_COUNT);
  const items: PreviewItem[] = [
    { type: 'section', key: 'refused', title: 'Left out', count: rows.length, color: 'fail' },
    ...shownRows.map((row): PreviewItem => ({ type: 'refused', key: String(row.rowNumber), row })),
  ];
  const hiddenCount = rows.length - shownRows.length;
  if (hiddenCount > 0) items.push({ type: 'moreRefused', key: 'more', count: hiddenCount });
  return items;
}
