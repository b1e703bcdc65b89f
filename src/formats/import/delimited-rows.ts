import Papa from 'papaparse';
import type { TableRow } from './point-table';

export interface DelimitedRecord {
  cells: string[];
  /** The record's text, without its final line break. */
  source: string;
  hasStrayQuotes: boolean;
}

/** Papa searches the rest of its input after each quoted cell; chunks keep that cost linear. */
const CHUNK_LENGTH = 65536;

/** `text` must have LF line breaks. */
export function splitRecords(text: string, delimiter: string): DelimitedRecord[] {
  // Papa opens a quoted cell only directly after the delimiter.
  const input = text.replace(/([,;|\t]) +"(?!")/g, '$1"');
  const records: DelimitedRecord[] = [];
  let offset = 0;
  Papa.parse<string[]>(input, {
    delimiter,
    newline: '\n',
    chunkSize: CHUNK_LENGTH,
    step: ({ data, errors, meta }) => {
      const source = input.slice(offset, meta.cursor).replace(/\n$/, '');
      records.push({ cells: data, source, hasStrayQuotes: errors.length > 0 });
      offset = meta.cursor;
    },
  });
  return records;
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
    const isMalformed = lineCells.length < columnCount || hasSurplusCells(lineCells, columnCount);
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
