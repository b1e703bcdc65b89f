import { isHeaderLike, matchColumnNames } from './columns';
import { parseLengthUnit } from './lengths';
import { recognizeUnit } from './limit-units';
import type { PointTable, TableRow } from './point-table';

/** Moves a row of units under the header into the column names, and drops its repetitions. */
export function mergeUnitRow(table: PointTable): PointTable {
  const [firstRow] = table.rows;
  if (!firstRow || !isUnitRow(firstRow, getDesignatorIndex(table))) return table;
  const columnNames = table.columnNames.map((name, index) => {
    const unit = removeBrackets(firstRow.cells[index] ?? '');
    return /^-*$/.test(unit) ? name : `${name} (${unit})`;
  });
  const rows = table.rows.filter(({ cells }) => cells.join() !== firstRow.cells.join());
  return { ...table, columnNames, rows };
}

export function markSecondTable(table: PointTable): PointTable {
  const designatorIndex = getDesignatorIndex(table);
  // Under a Unit column, a lone unit is an unfinished row.
  const hasUnitColumn = 'unit' in matchColumnNames(table.columnNames);
  const firstRow = table.rows.find(
    (row) => isHeaderLike(row.cells) || (!hasUnitColumn && isUnitRow(row, designatorIndex)),
  );
  return firstRow ? { ...table, secondTableRowNumber: firstRow.rowNumber } : table;
}

function getDesignatorIndex({ columnNames }: PointTable): number {
  return matchColumnNames(columnNames).refDes ?? 0;
}

function isUnitRow({ cells }: TableRow, designatorIndex: number): boolean {
  return (
    !cells[designatorIndex]?.replace('-', '') &&
    !cells.some((cell) => /\d/.test(cell)) &&
    cells.map(removeBrackets).some((unit) => recognizeUnit(unit) || parseLengthUnit(unit))
  );
}

function removeBrackets(cell: string): string {
  return cell.replace(/^[([]|[)\]]$/g, '');
}
