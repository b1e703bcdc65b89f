import { getStatus } from '../../../domain/measured-points';
import type { MeasuredPoint } from '../../../domain/measured-points';
import { formatReadingValue } from '../../../domain/reading-format';
import { STATUS_LABELS } from '../../../domain/status-labels';
import { STYLES } from './report-theme';
import type { Cell, Column } from './table-columns';

// The columns and cells that the report's tables share.

export const NAME_COLUMNS: Column[] = [
  { title: 'REF', kind: 'text', grow: 0.5 },
  { title: 'SIGNAL', kind: 'text', grow: 2 },
];

export const READING_COLUMNS: Column[] = [
  { title: 'READING', kind: 'decimal', grow: 0.7 },
  { title: '', kind: 'text', grow: 0.3 },
];

export const EMPTY_CELL: Cell = { text: '', style: STYLES.cell };

export function createNameCells({ point }: MeasuredPoint): Cell[] {
  return [
    { text: point.refDes, style: STYLES.value },
    { text: point.signalName, style: STYLES.cell },
  ];
}

/** Returns the value and its unit. */
export function createReadingCells({ point, reading, result }: MeasuredPoint): [Cell, Cell] {
  const style = result === 'fail' ? STYLES.failedValue : STYLES.value;
  return [
    { text: formatReadingValue(reading, point.unit), style },
    { text: point.unit, style: STYLES.unit },
  ];
}

export function createResultCell(measured: MeasuredPoint): Cell {
  const status = getStatus(measured);
  return {
    text: STATUS_LABELS[status],
    style: status === 'fail' ? STYLES.failedResult : STYLES.result,
    symbol: status,
  };
}
