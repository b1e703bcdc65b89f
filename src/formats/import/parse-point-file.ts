import { toHex } from '@exodus/bytes/hex.js';
import { ensureString } from 'ensure-string';
import type { PointTable, ReadOptions } from './point-table';
import { readNetlist } from './read-netlist';
import { detectReadOptions, readRows } from './read-rows';
import type { ReadRowsResult } from './read-rows';
import { readTable } from './read-table';

type FileRefusalReason =
  | 'empty'
  | 'workbook'
  | 'picture'
  | 'design'
  | 'json'
  | 'notText'
  | 'notTable'
  | 'tooManyLines'
  | 'noRows';

/** The rows are those that the detected `options` give. */
export interface PointFile extends ReadRowsResult {
  table: PointTable;
  options: ReadOptions;
}

export type ParsedPointFile =
  ({ kind: 'parsed' } & PointFile) | { kind: 'refused'; reason: FileRefusalReason };

const SIGNATURE_BYTE_COUNT = 16;
/** Matched against the first bytes in hexadecimal. */
const SIGNATURES: [FileRefusalReason, RegExp][] = [
  // ZIP (.xlsx, .ods, .numbers) and OLE (.xls).
  ['workbook', /^(504b0304|d0cf11e0)/],
  // PNG, JPEG, GIF, PDF, TIFF, WebP and HEIC.
  ['picture', /^(89504e47|ffd8ff|47494638|25504446|49492a00|4d4d002a|52494646|.{8}66747970)/],
];
const TEXT_SIGNATURES: [FileRefusalReason, RegExp][] = [
  // KiCad, XML (Eagle, IPC-2581), Gerber and Excellon.
  ['design', /^(\(kicad_|\(export|<\?xml|G04|%FS|%TF|M48\n)/],
  ['json', /^(\{\s*"|\[\s*\{)/],
];
/** Control characters other than tab and line feed, and zero-width spaces. */
const INVISIBLE_PATTERN = /[^\P{Cc}\t\n]|[\u200B\uFEFF]/gu;
/** Text has a stray control character at most; random bytes have about 13 %. */
const MAX_INVISIBLE_SHARE = 0.05;
/** A 5 MB netlist has about 70,000 lines. These two limits bound the memory of a parse. */
const MAX_LINE_COUNT = 100_000;
const MAX_LINE_LENGTH = 20_000;

/** Recognizes the format from the content. `fileName` only tells the side of a one-sided file. */
export function parsePointFile(bytes: Uint8Array, fileName: string): ParsedPointFile {
  const signature = toHex(bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  const binaryReason = findRefusal(SIGNATURES, signature);
  if (binaryReason) return createRefusal(binaryReason);

  const decoded = ensureString(bytes).replace(/\r\n?/g, '\n');
  const text = decoded.replace(INVISIBLE_PATTERN, '');
  if (text.length < decoded.length * (1 - MAX_INVISIBLE_SHARE)) return createRefusal('notText');
  if (text.trim() === '') return createRefusal('empty');
  const textReason = findRefusal(TEXT_SIGNATURES, text.trimStart());
  if (textReason) return createRefusal(textReason);

  const lines = text.split('\n', MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) return createRefusal('tooManyLines');
  if (lines.some(({ length }) => length > MAX_LINE_LENGTH)) return createRefusal('notTable');

  const table = readNetlist(text) ?? readTable(text);
  if (!table) return createRefusal('notTable');
  if (table.rows.length === 0) return createRefusal('noRows');
  const options = detectReadOptions(table, fileName);
  return { kind: 'parsed', table, options, ...readRows(table, options) };
}

function findRefusal(
  signatures: [FileRefusalReason, RegExp][],
  text: string,
): FileRefusalReason | undefined {
  return signatures.find(([, pattern]) => pattern.test(text))?.[0];
}

function createRefusal(reason: FileRefusalReason): ParsedPointFile {
  return { kind: 'refused', reason };
}
