import { clamp } from '../../components/board-map/map-geometry';
import { formatDecimal } from '../../domain/decimal-format';
import { createGaugeScale } from '../../domain/gauge-scale';
import { getBounds } from '../../domain/limits';
import type { Limits } from '../../domain/types';

interface AxisTick {
  /** A fraction of the plot's height, from the top. */
  y: number;
  /** Empty when it would overlap a more important label. */
  label: string;
  line: 'limit' | 'nominal' | 'none';
}

export interface HistoryPlot {
  /** One entry per value: a fraction of the plot's height, from the top. */
  dotYs: number[];
  band: { top: number; bottom: number } | null;
  ticks: AxisTick[];
}

/** Where the scale starts when the top of the plot holds the OL row. */
const OVER_RANGE_GAP = 0.25;
/** The extent of an unbounded side of the band, in gauge widths. */
const UNBOUNDED_SIDE_MARGIN = 0.3;
/** Keeps the arithmetic finite for a value that is absurdly far from its limits. */
const MAX_GAUGE_POSITION = 1e15;

/**
 * Fits the limits and every value on one linear scale. A null value is OL, which gets its own row
 * above the scale. Labels nearer than `minLabelGap`, a fraction of the height, are dropped.
 */
export function computeHistoryPlot(
  limits: Limits,
  values: readonly (number | null)[],
  minLabelGap: number,
): HistoryPlot {
  const numbers = values.filter((value) => value !== null);
  const hasOverRange = numbers.length < values.length;
  const overRangeTicks: AxisTick[] = hasOverRange ? [{ y: 0, label: 'OL', line: 'none' }] : [];
  const scale = createGaugeScale(limits, numbers[0] ?? null);
  if (!scale) return { dotYs: values.map(() => 0), band: null, ticks: overRangeTicks };

  const getPosition = (value: number): number =>
    clamp(scale.getPosition(value), -MAX_GAUGE_POSITION, MAX_GAUGE_POSITION);
  const { min, max } = getBounds(limits);
  const minPosition = min && scale.getPosition(min);
  const maxPosition = max && scale.getPosition(max);
  const positions = [...numbers.map(getPosition), ...scale.ticks.map(({ position }) => position)];
  if (minPosition !== null && !max) positions.push(minPosition + UNBOUNDED_SIDE_MARGIN);
  if (maxPosition !== null && !min) positions.push(maxPosition - UNBOUNDED_SIDE_MARGIN);
  const highest = Math.max(...positions);
  const span = highest - Math.min(...positions);
  const top = hasOverRange ? OVER_RANGE_GAP : 0;
  const toY = (position: number): number =>
    top + (1 - top) * (span === 0 ? 0.5 : (highest - position) / span);

  const scaleTicks = scale.ticks.map(({ position, label }): AxisTick => {
    const isLimit = position === minPosition || position === maxPosition;
    return { y: toY(position), label, line: isLimit ? 'limit' : 'nominal' };
  });
  // An extreme value is labelled where no limit tells the reader the scale.
  const valueTicks = (numbers.length > 0 ? [Math.max(...numbers), Math.min(...numbers)] : [])
    .filter((value) => !min || !max || min.gt(value) || max.lt(value))
    .map((value): AxisTick => {
      return { y: toY(getPosition(value)), label: formatDecimal(value), line: 'none' };
    });
  const ticksByPriority = [
    ...overRangeTicks,
    ...scaleTicks.filter(({ line }) => line === 'limit'),
    ...scaleTicks.filter(({ line }) => line === 'nominal'),
    ...valueTicks,
  ];
  return {
    dotYs: values.map((value) => (value === null ? 0 : toY(getPosition(value)))),
    band: scale.band && {
      top: maxPosition === null ? 0 : toY(maxPosition),
      bottom: minPosition === null ? 1 : toY(minPosition),
    },
    ticks: dropOverlappingLabels(ticksByPriority, minLabelGap),
  };
}

function dropOverlappingLabels(ticks: readonly AxisTick[], minGap: number): AxisTick[] {
  const result: AxisTick[] = [];
  for (const tick of ticks) {
    const isOverlapping = result.some(({ y, label }) => label && Math.abs(y - tick.y) < minGap);
    result.push(isOverlapping ? { ...tick, label: '' } : tick);
  }
  return result;
}
