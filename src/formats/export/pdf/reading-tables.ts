import type { ComparedPoint } from '../../../domain/comparison';
import { formatDecimal } from '../../../domain/decimal-format';
import { getBounds } from '../../../domain/limits';
import type { MeasuredPoint } from '../../../domain/measured-points';
import { formatLimits, formatMargin } from '../../../domain/reading-format';
import { formatCount } from '../../../domain/text';
import type { TestPoint } from '../../../domain/types';
import { createGaugePainter } from './gauge';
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

const MAX_INLINE_INSTRUCTION_LENGTH = 12;

const EXPECTED_COLUMN: Column = { title: 'EXPECTED', kind: 'text', grow: 0.5 };

const FAILURE_COLUMNS: Column[] = [
  ...NAME_COLUMNS,
  EXPECTED_COLUMN,
  ...READING_COLUMNS,
  { title: 'OUT BY', kind: 'text', grow: 0 },
];

const RESULT_COLUMNS: Column[] = [
  ...NAME_COLUMNS,
  EXPECTED_COLUMN,
  { title: 'MIN', kind: 'decimal', grow: 0.5 },
  { title: 'MAX', kind: 'decimal', grow: 0.7 },
  ...READING_COLUMNS,
  { title: 'TOLERANCE', kind: 'gauge', grow: 1.5 },
  { title: 'RESULT', kind: 'text', grow: 0 },
];

/** Draws nothing when no point fails. */
export function drawFailureTable(flow: PageFlow, points: ComparedPoint[]): Promise<void> {
  const failures = points.filter(({ current }) => current.result === 'fail');
  return drawTable(flow, {
    title: formatCount(failures.length, 'failure'),
    columns: FAILURE_COLUMNS,
    items: failures,
    createRow: ({ current }) => createFailureRow(current),
  });
}

export function drawResultTable(flow: PageFlow, points: ComparedPoint[]): Promise<void> {
  return drawTable(flow, { columns: RESULT_COLUMNS, items: points, createRow: createResultRow });
}

function createFailureRow(measured: MeasuredPoint): Row {
  const { point, reading } = measured;
  return {
    cells: [
      ...createNameCells(measured),
      createExpectedCell(point),
      ...createReadingCells(measured),
      { text: formatMargin(point, reading), style: STYLES.failedValue, symbol: 'fail' },
    ],
    details: [],
    isFailed: true,
  };
}

function createResultRow({ current, baselineValue }: ComparedPoint): Row {
  const { point, reading, result } = current;
  const [valueCell, unitCell] = createReadingCells(current);
  // The limits get at least as many decimals as the reading, so that the digits line up.
  const fractionDigitCount = /\.(\d+)$/.exec(valueCell.text)?.[1]?.length ?? 0;
  const { min, max } = getBounds(point);
  const boundCells = [min, max].map((bound) =>
    bound ? { text: formatDecimal(bound, fractionDigitCount), style: STYLES.cell } : EMPTY_CELL,
  );
  return {
    cells: [
      ...createNameCells(current),
      createExpectedCell(point),
      ...boundCells,
      valueCell,
      unitCell,
      EMPTY_CELL,
      createResultCell(current),
    ],
    details: [
      { label: 'Instruction', text: hasInlineInstruction(point) ? '' : point.instruction },
      { label: 'Note', text: reading?.note ?? '' },
    ],
    isFailed: result === 'fail',
    drawGauge: createGaugePainter(current, baselineValue),
  };
}

function createExpectedCell(point: TestPoint): Cell {
  const { nominal, tolValue, instruction } = point;
  const parts = [formatLimits(point)];
  // `formatLimits` omits the optional nominal of a range and of a record-only point.
  if (nominal !== null && tolValue === null) parts.push(`nom. ${formatDecimal(nominal)}`);
  if (hasInlineInstruction(point)) parts.push(instruction);
  return { text: parts.join(', '), style: STYLES.cell };
}

/** A condition such as "Unpowered" follows the limits, instead of taking a line of its own. */
function hasInlineInstruction({ instruction }: TestPoint): boolean {
  return instruction !== '' && instruction.length <= MAX_INLINE_INSTRUCTION_LENGTH;
}
