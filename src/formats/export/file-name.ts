import { TextEncoder } from '@exodus/bytes/encoding.js';
import { formatCompactDate } from '../../domain/date-format';
import { normalizeText } from '../../domain/text';
import type { Session } from '../../domain/types';

export type ExportFormat = 'json' | 'pdf' | 'csv';

/** With two hyphens, the date and the longest extension, a file name has at most 199 bytes. */
const MAX_NAMES_BYTE_COUNT = 184;

/** Whitespace, characters that a file system refuses, and controls that reorder displayed text. */
const SEPARATOR_PATTERN = /[\s\p{Cc}/\\:*?"<>|\u202A-\u202E\u2066-\u2069\uFFFE\uFFFF-]+/gu;

/** Returns `<board>-<session>-<yyyyMMdd>.<format>`, with the local date of `exportTime`. */
export function createExportFileName(
  session: Session,
  format: ExportFormat,
  exportTime: Date,
): string {
  const boardName = sanitizeName(session.boardSnapshot.name) || 'Board';
  const title = sanitizeName(session.title) || 'Session';
  // Each name is limited to half of the bytes, plus those that the other does not use.
  const boardPart = truncateName(
    boardName,
    Math.max(MAX_NAMES_BYTE_COUNT / 2, MAX_NAMES_BYTE_COUNT - countBytes(title)),
  );
  const titlePart = truncateName(title, MAX_NAMES_BYTE_COUNT - countBytes(boardPart));
  return `${boardPart}-${titlePart}-${formatCompactDate(exportTime)}.${format}`;
}

/** A leading dot would hide the file. */
function sanitizeName(name: string): string {
  return normalizeText(name)
    .replace(SEPARATOR_PATTERN, '-')
    .replace(/^[.-]+|-$/g, '');
}

function truncateName(name: string, maxByteCount: number): string {
  const codePoints = Array.from(name);
  while (countBytes(codePoints.join('')) > maxByteCount) codePoints.pop();
  return codePoints.join('').replace(/-$/, '');
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
