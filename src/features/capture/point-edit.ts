import type { MeasuredPoint } from '../../domain/measured-points';
import type { DecimalSeparator } from '../../domain/quantity';
import { applyEntry, createEntry } from '../../domain/reading-entry';
import type { ReadingEntry } from '../../domain/reading-entry';

/** The selected point's edit, from its selection until the selection moves. */
export interface PointEdit {
  /** The point as it was when selected. */
  original: MeasuredPoint;
  originalEntry: ReadingEntry;
  /** What the input shows. */
  text: string;
  /** True until the first key, which replaces `text`. */
  isPristine: boolean;
  /** Why `text` is invalid, or null. */
  error: string | null;
  /** What is to be stored. While `text` is invalid it holds the original value. */
  entry: ReadingEntry;
  /** `entry`, evaluated. */
  measured: MeasuredPoint;
}

/** `saveReadings` assigns the stored values. Capture shows none of these fields. */
const UNSAVED_STAMP = { id: '', sessionId: '', enteredAt: '' };

export function startEdit(measured: MeasuredPoint, separator: DecimalSeparator): PointEdit {
  const entry = createEntry(measured, separator);
  return {
    original: measured,
    originalEntry: entry,
    text: entry.text,
    isPristine: true,
    error: null,
    entry,
    measured,
  };
}

/** Evaluates `changes` on top of what `edit` shows. */
export function changeEdit(
  edit: PointEdit,
  changes: Partial<Omit<ReadingEntry, 'pointId'>>,
  separator: DecimalSeparator,
): PointEdit {
  const { original, originalEntry } = edit;
  const typedEntry = { ...edit.entry, text: edit.text, ...changes };
  // The fallback entry of invalid text may be a skip; the text on screen is not.
  if (edit.error !== null) typedEntry.skipped = changes.skipped ?? false;

  const typed = applyEntry(original, typedEntry, separator, UNSAVED_STAMP);
  const entry = typed.kind === 'valid' ? typedEntry : { ...originalEntry, note: typedEntry.note };
  const applied =
    typed.kind === 'valid' ? typed : applyEntry(original, entry, separator, UNSAVED_STAMP);
  if (applied.kind === 'invalid') return edit;
  const { reading } = applied;
  return {
    ...edit,
    text: typedEntry.text,
    isPristine: edit.isPristine && changes.text === undefined,
    error: typed.kind === 'invalid' ? typed.message : null,
    entry,
    measured: { point: original.point, reading, result: reading?.result ?? 'missing' },
  };
}

/** Undo restores the value or skip. It leaves the note alone. */
export function canUndo({ text, entry, originalEntry }: PointEdit): boolean {
  return text !== originalEntry.text || entry.skipped !== originalEntry.skipped;
}

/** A lone sign or separator is invalid, but it is the normal start of a number, not a mistake. */
export function hasReportableError({ text, error }: PointEdit): boolean {
  return error !== null && !/^[+-]?[.,]?$/.test(text);
}
