import { normalizeText } from '../../domain/text';
import { hasRotationColumn, isDesignatorLike, isHeaderLike, matchColumnNames } from './columns';
import { resolveRecord, splitRecords } from './delimited-rows';
import { markSecondTable, mergeUnitRow } from './header-rows';
import { splitPaddedHeader, splitPaddedRow, splitTokens } from './padded-rows';
import type { PointTable, TableRow } from './point-table';

/** Where a table's data starts, and how its rows are split. */
interface TableLayout {
  delimiter: string | null;
  columnNames: string[];
  /** Index of the record after the header. */
  dataIndex: number;
  hasHeader: boolean;
}

/** The first records of the file, split one way. */
interface Sample {
  delimiter: string | null;
  records: string[][];
}

/** In order of preference. Commas come late, since they also occur inside numbers. */
const DELIMITERS = ['\t', ';', ',', '|', null];
const SAMPLE_LENGTH = 20000;
const SAMPLE_RECORD_COUNT = 60;
const MAX_COLUMN_COUNT = 200;
const EAGLE_COLUMN_NAMES = ['Designator', 'X', 'Y', 'Rotation', 'Value', 'Package'];
const NUMBER_PATTERN = /^[+-]?\d+([.,]\d+)?$/;
const COMMENT_PATTERN = /^(#|\/\/|```)/;
/** Blank, or a horizontal rule. */
const FILLER_PATTERN = /^[-=:+]*$/;

/** Reads a delimited or space-padded table. `text` must have LF line breaks. */
export function readTable(text: string): PointTable | null {
  const samples = DELIMITERS.map((delimiter) => splitSample(text, delimiter));
  // A single recognized name may as well be a title, such as "Test points", so it is tried last.
  const layout =
    findNamedHeader(samples, 2) ??
    findEagleLayout(samples) ??
    findUniformLayout(samples) ??
    findNamedHeader(samples, 1);
  if (!layout) return null;
  const { titleLines, rows } = splitRows(text, layout);
  const dataRows = rows
    .map(({ cells, isMalformed }, index) => ({
      rowNumber: layout.dataIndex + index + 1,
      cells: cells.map(cleanCell),
      isMalformed,
    }))
    .filter((row) => isDataRow(row, layout));
  const table: PointTable = {
    format: hasRotationColumn(layout.columnNames) ? 'placement' : 'table',
    delimiter: layout.delimiter,
    columnNames: layout.columnNames,
    titleLines,
    rows: dataRows,
  };
  return markSecondTable(mergeUnitRow(table));
}

function splitSample(text: string, delimiter: string | null): Sample {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  const records =
    delimiter === null
      ? sampleText
          .split('\n', SAMPLE_RECORD_COUNT)
          .map((line) => splitPaddedHeader(line).columns.map((column) => column.text))
      : splitRecords(sampleText, delimiter).map(({ cells }) => cells);
  return {
    delimiter,
    records: records
      .slice(0, SAMPLE_RECORD_COUNT)
      .map((cells) => cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell)),
  };
}

/** Finds the delimiter under which a record has the most recognized column names. */
function findNamedHeader(samples: Sample[], minMatchCount: number): TableLayout | null {
  let best: (Sample & { index: number; score: number }) | undefined;
  for (const sample of samples) {
    for (const [index, cells] of sample.records.entries()) {
      const score = scoreHeader(cells, sample.delimiter);
      if (score > (best?.score ?? minMatchCount - 1)) best = { ...sample, index, score };
    }
  }
  if (!best) return null;
  const { delimiter, records, index: bestIndex } = best;
  // The best record may head a second table. The rows of the first are not title lines.
  const headerIndex = records.findIndex(
    (cells, index) =>
      index === bestIndex ||
      (isHeaderLike(cells) &&
        records
          .slice(index + 1, bestIndex)
          .some((row) => isDesignatorLike(row[matchColumnNames(cells).refDes ?? 0] ?? ''))),
  );
  return {
    delimiter,
    columnNames: records[headerIndex] ?? [],
    dataIndex: headerIndex + 1,
    hasHeader: true,
  };
}

function scoreHeader(names: string[], delimiter: string | null): number {
  if (names.length < 2) return 0;
  const matchCount = Object.keys(matchColumnNames(names)).length;
  if (hasRotationColumn(names)) return matchCount;
  // Two known words may be data: "RESET,Voltage,Low".
  if (matchCount === 2 && !isHeaderLike(names)) return 1;
  // Splitting at spaces also turns a sentence into names, most of them unknown.
  const isSentence = delimiter === null && matchCount < names.length / 2;
  return isSentence ? 0 : matchCount;
}

/** Eagle and Fusion write no header. Their fourth value is an angle, usually a multiple of 45°. */
function findEagleLayout(samples: Sample[]): TableLayout | null {
  for (const { delimiter, records } of samples) {
    const partRecords = records.filter(
      (cells) => cells.length >= 4 && cells.slice(1, 4).every((cell) => NUMBER_PATTERN.test(cell)),
    );
    const angleCount = partRecords.filter(
      ([, , , angle = '']) => Number(angle.replace(',', '.')) % 45 === 0,
    ).length;
    const [firstRecord] = partRecords;
    const contentCount = records.filter(hasContent).length;
    if (!firstRecord || partRecords.length <= contentCount / 2) continue;
    const dataIndex = records.indexOf(firstRecord);
    const hasHeader = records
      .slice(0, dataIndex)
      .some((cells) => hasContent(cells) && cells.filter(Boolean).length === firstRecord.length);
    // A sheet of limits also has three numbers in a row, but is rarely separated by spaces.
    const isEagle =
      delimiter === null ? angleCount > 0 : !hasHeader && angleCount > partRecords.length / 2;
    if (isEagle) return { delimiter, columnNames: EAGLE_COLUMN_NAMES, dataIndex, hasHeader: false };
  }
  return null;
}

/** Finds a table whose names are unknown or absent by the cell count that most records share. */
function findUniformLayout(samples: Sample[]): TableLayout | null {
  for (const { delimiter, records } of samples) {
    const contentRecords = records.filter(hasContent);
    const firstRecord = contentRecords.find(
      ({ length }) =>
        contentRecords.filter((other) => other.length === length).length >
        contentRecords.length / 2,
    );
    if (!firstRecord) continue;
    const isTable =
      delimiter === null
        ? contentRecords.slice(1).some(([first = '']) => isDesignatorLike(first))
        : firstRecord.length > 1;
    if (!isTable) continue;
    // A spreadsheet pads its title rows to the width of the table.
    const topRecord =
      contentRecords.find(
        (cells) =>
          cells.length === firstRecord.length && cells.filter(Boolean).length > cells.length / 2,
      ) ?? firstRecord;
    const hasHeader = !topRecord.some(
      (cell) => NUMBER_PATTERN.test(cell) || isDesignatorLike(cell),
    );
    return {
      delimiter,
      columnNames: hasHeader ? topRecord : topRecord.map(() => ''),
      dataIndex: records.indexOf(topRecord) + (hasHeader ? 1 : 0),
      hasHeader,
    };
  }
  return null;
}

function hasContent(cells: string[]): boolean {
  const text = cells.join('');
  return !FILLER_PATTERN.test(text) && !COMMENT_PATTERN.test(text);
}

function splitRows(
  text: string,
  { delimiter, columnNames, dataIndex, hasHeader }: TableLayout,
): { titleLines: string[]; rows: Omit<TableRow, 'rowNumber'>[] } {
  const titleCount = hasHeader ? dataIndex - 1 : dataIndex;
  if (delimiter === null) {
    const lines = text.split('\n');
    const header = hasHeader ? splitPaddedHeader(lines[titleCount] ?? '') : null;
    const rows = lines
      .slice(dataIndex)
      .map((line) =>
        header
          ? splitPaddedRow(line, header)
          : { cells: splitTokens(line).map((token) => token.text), isMalformed: false },
      );
    return { titleLines: lines.slice(0, titleCount), rows };
  }
  const records = splitRecords(text, delimiter);
  const rows = records
    .slice(dataIndex)
    .flatMap((record) =>
      hasHeader
        ? resolveRecord(record, delimiter, columnNames.length)
        : { cells: record.cells, isMalformed: record.source.includes('\n') },
    );
  return { titleLines: records.slice(0, titleCount).map(({ source }) => source), rows };
}

/** Also removes the apostrophe with which a CSV export keeps text from being read as a formula. */
function cleanCell(cell: string): string {
  // Papa leaves the quotes of an empty cell that follows a space.
  return /^ +""$/.test(cell) ? '' : normalizeText(cell).replace(/^'(?=[=+\-@])/, '');
}

function isDataRow({ cells, isMalformed }: TableRow, layout: TableLayout): boolean {
  const { columnNames, delimiter } = layout;
  // Joined top and bottom files repeat their header.
  if (
    cells.length >= columnNames.length &&
    columnNames.every((name, index) => name.toLowerCase() === cells[index]?.toLowerCase())
  ) {
    return false;
  }
  // A complete row of a delimited file is data even when its designator starts with "#".
  const isComplete = delimiter !== null && !isMalformed && cells.length >= columnNames.length;
  const hasSeveralValues = cells.filter((cell) => !FILLER_PATTERN.test(cell)).length > 1;
  return (isComplete && hasSeveralValues) || hasContent(cells);
}
