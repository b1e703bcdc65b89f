import Papa from 'papaparse';
import type { TableRow } from './point-table';

interface DelimitedRecord {
  cells: string[];
  /** The record's text, without its final line break. */
  source: string;
  hasStrayQuotes: boolean;
}

const MIN_BLOCK_LENGTH = 4000;
const MAX_BLOCK_LENGTH = 16000;

/** `text` must have LF line breaks. */
export function splitRecords(text: string, delimiter: string): DelimitedRecord[] {
  const records: DelimitedRecord[] = [];
  // Papa opens a quoted cell only directly after the delimiter.
  for (const block of splitBlocks(text.replace(/([,;|\t]) +"(?!")/g, '$1"'))) {
    let offset = 0;
    Papa.parse<string[]>(block, {
      delimiter,
      newline: '\n',
      step: ({ data, errors, meta }) => {
        const source = block.slice(offset, meta.cursor);
        offset = meta.cursor;
        // After the block's last line break, Papa reports one more record without any text.
        if (source === '') return;
        const hasStrayQuotes = errors.length > 0;
        records.push({ cells: data, source: source.replace(/\n$/, ''), hasStrayQuotes });
      },
    });
  }
  return records;
}

/**
 * On stray quotes Papa's cost is quadratic in its input, so it gets blocks of whole lines.
 * A block ends outside quotes, unless an unclosed one makes it reach `MAX_BLOCK_LENGTH`.
 */
function splitBlocks(text: string): string[] {
  const blocks: string[] = [];
  let block = '';
  let quoteCount = 0;
  for (const line of text.split('\n')) {
    block += `${line}\n`;
    quoteCount += line.split('"').length - 1;
    if (block.length < (quoteCount % 2 === 0 ? MIN_BLOCK_LENGTH : MAX_BLOCK_LENGTH)) continue;
    blocks.push(block);
    block = '';
    quoteCount = 0;
  }
  return [...blocks, block];
}

/** Returns one row for `record`, or one per line when a stray quote joined several lines. */
export function resolveRecord(
  { cells, source, hasStrayQuotes }: DelimitedRecord,
  delimiter: string,
  columnCount: number,
): Omit<TableRow, 'rowNumber'>[] {
  const isIntact = hasStrayQuotes
    ? cells.length === columnCount && !source.includes('\n')
    : !hasSurplusCells(cells, columnCount);
  if (isIntact) return [{ cells, isMalformed: false }];
  return source.split('\n').map((line) => {
    const lineCells = splitWithoutEscapes(line, delimiter);
    const isMalformed =
      lineCells.length < columnCount ||
      hasSurplusCells(lineCells, columnCount) ||
      lineCells.some((cell) => cell.startsWith('"'));
    return { cells: lineCells, isMalformed };
  });
}

function hasSurplusCells(cells: string[], columnCount: number): boolean {
  return cells.slice(columnCount).some((cell) => cell.trim() !== '');
}

/** Altium and EasyEDA quote every cell, but do not escape an inch mark inside one. */
function splitWithoutEscapes(line: string, delimiter: string): string[] {
  if (!line.startsWith('"')) return line.split(delimiter);
  return line.slice(1, line.lastIndexOf('"')).split(`"${delimiter}"`);
}
