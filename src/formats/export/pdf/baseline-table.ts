import { compareByChange, COMPARISON_CATEGORIES } from '../../../domain/comparison';
import type { ComparedPoint, Comparison } from '../../../domain/comparison';
import {
  formatAbsoluteDifference,
  formatPercentDifference,
} from '../../../domain/difference-format';
import type { MeasuredPoint } from '../../../domain/measured-points';
import { formatValueWithUnit } from '../../../domain/reading-format';
import type { Session } from '../../../domain/types';
import type { PageFlow } from './page-flow';
import {
  EMPTY_CELL,
  NAME_COLUMNS,
  READING_COLUMNS,
  createNameCells,
  createReadingCells,
  createResultCell,
} from './point-cells';
import { STYLES } from './report-theme';
import { drawTable } from './table';
import type { Row } from './table';
import type { Cell, Column } from './table-columns';

const COLUMNS: Column[] = [
  ...NAME_COLUMNS,
  { title: 'BASELINE', kind: 'decimal', grow: 0.7 },
  ...READING_COLUMNS,
  { title: 'CHANGE', kind: 'decimal', grow: 0.7 },
  { title: '%', kind: 'decimal', grow: 0.7 },
  { title: '', kind: 'text', grow: 0.7 },
  { title: 'WAS', kind: 'text', grow: 0.5 },
  { title: 'NOW', kind: 'text', grow: 0 },
];

export function drawBaselineTable(
  flow: PageFlow,
  baseline: Session,
  { points, removedPoints }: Comparison,
): Promise<void> {
  const sortedPoints = COMPARISON_CATEGORIES.flatMap((category) =>
    points.filter((compared) => compared.category === category).sort(compareByChange),
  );
  return drawTable(flow, {
    title: 'Difference from baseline',
    subtitle: `Compared with “${baseline.title}”, regressions first. Its values are the hollow diamonds on the gauges, and its SHA-256 is ${baseline.checksum ?? ''}.`,
    columns: COLUMNS,
    items: [...sortedPoints, ...removedPoints],
    createRow: (item) => ('current' in item ? createComparedRow(item) : createRemovedRow(item)),
  });
}

function createComparedRow({ current, baseline, difference }: ComparedPoint): Row {
  const percent = difference?.percent ?? null;
  return {
    cells: [
      ...createNameCells(current),
      baseline ? createBaselineCell(baseline, current.point.unit) : EMPTY_CELL,
      ...createReadingCells(current),
      {
        text: difference ? formatAbsoluteDifference(difference.absolute) : '',
        style: STYLES.value,
      },
      { text: percent === null ? '' : formatPercentDifference(percent), style: STYLES.cell },
      EMPTY_CELL,
      baseline ? createResultCell(baseline) : { text: 'Added', style: STYLES.caption },
      createResultCell(current),
    ],
    details: [{ label: 'In the baseline', text: describeRenaming(current, baseline) }],
    isFailed: current.result === 'fail',
  };
}

function createRemovedRow(baseline: MeasuredPoint): Row {
  const { unit } = baseline.point;
  return {
    cells: [
      ...createNameCells(baseline),
      createBaselineCell(baseline, unit),
      EMPTY_CELL,
      { text: unit, style: STYLES.unit },
      EMPTY_CELL,
      EMPTY_CELL,
      EMPTY_CELL,
      createResultCell(baseline),
      { text: 'Removed', style: STYLES.caption },
    ],
    details: [],
    isFailed: false,
  };
}

/** The value is written as it was recorded, so it names its unit if that is not `rowUnit`. */
function createBaselineCell(baseline: MeasuredPoint, rowUnit: string): Cell {
  const { unit } = baseline.point;
  return { text: formatValueWithUnit(baseline, unit === rowUnit ? '' : unit), style: STYLES.cell };
}

function describeRenaming({ point }: MeasuredPoint, baseline: MeasuredPoint | null): string {
  if (!baseline) return '';
  const { refDes, signalName } = baseline.point;
  if (refDes === point.refDes && signalName === point.signalName) return '';
  return `${refDes}, ${signalName === '' ? 'no signal name' : `signal ${signalName}`}`;
}
