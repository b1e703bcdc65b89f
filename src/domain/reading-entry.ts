import Big from 'big.js';
import { formatDecimal } from './decimal-format';
import { describeMaxLength, MAX_LENGTHS } from './field-limits';
import { evaluateReading } from './limits';
import type { MeasuredPoint } from './measured-points';
import { MAX_SIGNIFICANT_DIGITS, parseQuantity } from './quantity';
import type { DecimalSeparator } from './quantity';
import { normalizeText } from './text';
import type { Reading } from './types';

/** What the user entered for one point. `text` is ignored while `skipped` is set. */
export interface ReadingEntry {
  pointId: string;
  text: string;
  skipped: boolean;
  note: string;
}

export type AppliedEntry =
  /** `reading` is undefined when the entry has no value, skip or note. */
  | { kind: 'valid'; reading: Reading | undefined }
  /** `message` is shown to the user. */
  | { kind: 'invalid'; message: string };

type PointReading = Pick<MeasuredPoint, 'point' | 'reading'>;
type ReadingStamp = Pick<Reading, 'id' | 'sessionId' | 'enteredAt'>;
type EnteredValue = Pick<Reading, 'value' | 'overRange' | 'enteredText'>;

const NO_VALUE: EnteredValue = { value: null, overRange: false, enteredText: '' };

/** Returns the entry that reproduces the point's reading on a device that uses `separator`. */
export function createEntry(measured: PointReading, separator: DecimalSeparator): ReadingEntry {
  return {
    pointId: measured.point.id,
    text: getEditableText(measured, separator),
    skipped: measured.reading?.skipped ?? false,
    note: measured.reading?.note ?? '',
  };
}

function getEditableText({ point, reading }: PointReading, separator: DecimalSeparator): string {
  if (reading?.overRange) return 'OL';
  if (typeof reading?.value !== 'number') return '';
  // "1,200" from a decimal-comma device would be refused as ambiguous on any other.
  const text = reading.enteredText.replace(/[.,]/, separator);
  const parsed = parseQuantity(text, point.unit, separator);
  if (parsed.kind === 'value' && parsed.value === reading.value) return text;
  // A restored file may hold text that does not match its value.
  return formatDecimal(Big(reading.value).prec(MAX_SIGNIFICANT_DIGITS)).replace('.', separator);
}

export function isSameEntry(left: ReadingEntry, right: ReadingEntry): boolean {
  return left.text === right.text && left.skipped === right.skipped && left.note === right.note;
}

/** Returns a message for the user, or null when `note` can be stored. */
export function findNoteError(note: string): string | null {
  const isTooLong = normalizeText(note).length > MAX_LENGTHS.note;
  return isTooLong ? describeMaxLength(MAX_LENGTHS.note) : null;
}

/** Returns the reading that replaces the one in `previous`, with its result computed. */
export function applyEntry(
  previous: PointReading,
  entry: ReadingEntry,
  separator: DecimalSeparator,
  stamp: ReadingStamp,
): AppliedEntry {
  const noteError = findNoteError(entry.note);
  if (noteError !== null) return { kind: 'invalid', message: noteError };
  const entered = entry.skipped ? NO_VALUE : parseEnteredValue(previous, entry.text, separator);
  if ('message' in entered) return { kind: 'invalid', message: entered.message };

  const note = normalizeText(entry.note);
  const measurement = { ...entered, skipped: entry.skipped };
  if (entered.value === null && !entered.overRange && !entry.skipped && note === '') {
    return { kind: 'valid', reading: undefined };
  }
  const result = evaluateReading(previous.point, measurement);
  return {
    kind: 'valid',
    reading: { ...stamp, ...measurement, testPointId: previous.point.id, note, result },
  };
}

function parseEnteredValue(
  previous: PointReading,
  text: string,
  separator: DecimalSeparator,
): EnteredValue | { message: string } {
  // Editing only the note must not rewrite the value.
  if (previous.reading && text === getEditableText(previous, separator)) {
    const { value, overRange, enteredText } = previous.reading;
    return { value, overRange, enteredText };
  }
  const enteredText = normalizeText(text);
  const parsed = parseQuantity(enteredText, previous.point.unit, separator);
  switch (parsed.kind) {
    case 'value':
      return { value: parsed.value, overRange: false, enteredText };
    case 'overRange':
      return { value: null, overRange: true, enteredText };
    case 'empty':
      return NO_VALUE;
    case 'invalid':
      return parsed;
  }
}
