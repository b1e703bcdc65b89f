import type { Side } from '../../domain/types';
import { isDesignatorLike, matchColumns } from './columns';
import { detectLengthUnit, parseLength } from './lengths';
import { getCell, quoteCell, RowError } from './point-table';
import type { PointRow, PointTable, ReadOptions, RefusedRow, TableRow } from './point-table';
import { detectLimitFormat, readLimits } from './read-limits';
import type { LimitFormat } from './read-limits';

export interface ReadRowsResult {
  rows: PointRow[];
  refusedRows: RefusedRow[];
}

type RowFormat = ReadOptions & LimitFormat;

/** Layer names are user-defined in Altium and older KiCad: "TopLayer", "L4_Bottom", "F.Cu". */
const SIDE_PATTERNS: [PointRow['side'], RegExp][] = [
  ['both', /^(both|multi|thr(ough|u))|top.*bot/i],
  ['bottom', /bot|back|^b(\.cu)?$|^solder|底/i],
  ['top', /top|front|^[tf](\.cu)?$|^l?1$|^component|顶/i],
];
/** Eagle's ".mnb", or a side at the end of the name: "main-bottom-pos.csv", "PnP_back.txt". */
const FILE_SIDE_PATTERN =
  /\.(mn[tb])$|(?:^|[^a-z])(top|front|bot|bottom|back)(?:.pos|.cpl)?\.\w+$/i;

export function detectReadOptions(table: PointTable, fileName: string): ReadOptions {
  const columns = matchColumns(table);
  return {
    columns,
    lengthUnit: detectLengthUnit(table, columns),
    defaultSide: columns.side === undefined ? getFileSide(fileName) : null,
    bareToleranceType: null,
  };
}

function getFileSide(fileName: string): Side | null {
  const [, extension, word] = FILE_SIDE_PATTERN.exec(fileName) ?? [];
  const marker = extension ?? word;
  if (marker === undefined) return null;
  return /^(mnb|b)/i.test(marker) ? 'bottom' : 'top';
}

/** Interprets each row of `table` on its own. Designators may repeat. Without their column, no row is read. */
export function readRows(table: PointTable, options: ReadOptions): ReadRowsResult {
  const { columns } = options;
  if (columns.refDes === undefined) return { rows: [], refusedRows: [] };
  const format: RowFormat = { ...options, ...detectLimitFormat(table, options) };
  const mayHaveCaptions =
    table.format === 'table' && !format.isSessionExport && table.rows.some(hasSeveralValues);
  const result: ReadRowsResult = { rows: [], refusedRows: [] };
  for (const row of table.rows) {
    const identity = {
      rowNumber: row.rowNumber,
      refDes: getCell(row, columns.refDes),
      signalName: getCell(row, columns.signalName),
    };
    try {
      assertPartRow(row, identity.refDes, table);
      if (mayHaveCaptions && isCaption(row, identity.refDes)) {
        throw new RowError(
          'a heading or footer is not a point. If it is one, add its signal or unit.',
        );
      }
      result.rows.push({
        ...identity,
        pin: getCell(row, columns.pin),
        instruction: getCell(row, columns.instruction),
        side: parseSide(getCell(row, columns.side)) ?? options.defaultSide,
        ...readPosition(row, format),
        ...readLimits(row, format),
      });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      result.refusedRows.push({ ...identity, reason: error.message });
    }
  }
  return result;
}

function assertPartRow(
  row: TableRow,
  refDes: string,
  { format, secondTableRowNumber }: PointTable,
): void {
  if (secondTableRowNumber !== undefined && row.rowNumber >= secondTableRowNumber) {
    throw new RowError(
      `a second table starts in row ${secondTableRowNumber}. Import it from its own file.`,
    );
  }
  if (row.isMalformed) {
    throw new RowError('its values don’t line up with the columns. Check separators and quotes.');
  }
  // A netlist also lists free pads and holes, which have no designator.
  if (refDes === '' && format !== 'netlist') throw new RowError('there is no designator.');
  if (/^(sub|grand )?totals?:?$/i.test(refDes)) throw new RowError('a total is not a point.');
}

/** Matches "Power rails" alone in its row, and "Tested by:". "J1.3" and "V_BAT" are points. */
function isCaption(row: TableRow, refDes: string): boolean {
  if (isDesignatorLike(refDes) || /^\S*[\d_]\S*$/.test(refDes)) return false;
  return refDes.endsWith(':') || !hasSeveralValues(row);
}

function hasSeveralValues({ cells }: TableRow): boolean {
  return cells.filter(Boolean).length > 1;
}

function parseSide(cell: string): PointRow['side'] {
  if (cell === '' || cell === '-') return null;
  const side = SIDE_PATTERNS.find(([, pattern]) => pattern.test(cell.normalize('NFKC')))?.[0];
  if (side) return side;
  throw new RowError(`side ${quoteCell(cell)} is not top or bottom.`);
}

function readPosition(
  row: TableRow,
  { columns, lengthUnit, decimalSeparator }: RowFormat,
): Pick<PointRow, 'xMm' | 'yMm'> {
  const xMm = parseLength('X', getCell(row, columns.x), lengthUnit ?? 'mm', decimalSeparator);
  const yMm = parseLength('Y', getCell(row, columns.y), lengthUnit ?? 'mm', decimalSeparator);
  if ((xMm === null) !== (yMm === null)) throw new RowError('a position needs both X and Y.');
  return { xMm, yMm };
}
