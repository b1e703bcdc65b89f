import Big from 'big.js';
import { getBounds } from './limits';
import { listMeasuredPoints } from './measured-points';
import type { MeasuredPoint } from './measured-points';
import { matchPoints } from './point-matching';
import type { Limits, Result, SessionContent } from './types';
import { convertValue } from './units';

/** In the order in which screens and reports list them. */
export const COMPARISON_CATEGORIES = [
  /** Passed in the baseline and fails now. */
  'regression',
  /** Fails now; the baseline has no verdict. */
  'newFailure',
  'stillFailing',
  /** Failed in the baseline and passes now. */
  'fixed',
  'stillPassing',
  /** Both sides have a reading, and at least one has no limits. */
  'recorded',
  /** At least one side has no reading. */
  'notCompared',
  'added',
] as const;

export type ComparisonCategory = (typeof COMPARISON_CATEGORIES)[number];

interface Difference {
  /** Current minus baseline, in the current point's unit. */
  absolute: Big;
  /** Relative to |baseline|; null when the baseline is 0. */
  percent: number | null;
  /** |absolute| ÷ half the limit span ("Shift" on screen); null without two distinct limits. */
  normalizedDifference: number | null;
}

export interface ComparedPoint {
  current: MeasuredPoint;
  /** Null when the baseline has no matching point. */
  baseline: MeasuredPoint | null;
  category: ComparisonCategory;
  /** In the current point's unit; null for OL, no reading, or units that do not convert. */
  baselineValue: number | null;
  difference: Difference | null;
  isSignalChanged: boolean;
}

export interface Comparison {
  /** One entry per current point, in measuring order. */
  points: ComparedPoint[];
  /** Baseline points that the current session lacks. */
  removedPoints: MeasuredPoint[];
}

export function compareSessions(current: SessionContent, baseline: SessionContent): Comparison {
  const matches = matchPoints(current.session.pointSnapshot, baseline.session.pointSnapshot);
  const baselinePoints = listMeasuredPoints(baseline);
  const baselineByPoint = new Map(baselinePoints.map((measured) => [measured.point, measured]));
  const matchedPoints = new Set(matches.values());
  return {
    points: listMeasuredPoints(current).map((measured) => {
      const match = matches.get(measured.point.id);
      return comparePoint(measured, (match && baselineByPoint.get(match)) ?? null);
    }),
    removedPoints: baselinePoints.filter(({ point }) => !matchedPoints.has(point)),
  };
}

export function comparePoint(
  current: MeasuredPoint,
  baseline: MeasuredPoint | null,
): ComparedPoint {
  const value = current.reading?.value ?? null;
  const baselineValue = baseline && getValueInUnit(baseline, current.point.unit);
  return {
    current,
    baseline,
    category: baseline ? getCategory(current.result, baseline.result) : 'added',
    baselineValue,
    difference:
      value === null || baselineValue === null
        ? null
        : computeDifference(value, baselineValue, current.point),
    isSignalChanged: baseline !== null && baseline.point.signalName !== current.point.signalName,
  };
}

/** Returns null for OL, no reading, or a unit that does not convert to `unit`. */
export function getValueInUnit({ point, reading }: MeasuredPoint, unit: string): number | null {
  const value = reading?.value ?? null;
  return value === null ? null : convertValue(value, point.unit, unit);
}

function getCategory(current: Result, baseline: Result): ComparisonCategory {
  if (current === 'fail') {
    if (baseline === 'pass') return 'regression';
    return baseline === 'fail' ? 'stillFailing' : 'newFailure';
  }
  if (current === 'missing' || baseline === 'missing') return 'notCompared';
  if (current === 'recorded' || baseline === 'recorded') return 'recorded';
  return baseline === 'fail' ? 'fixed' : 'stillPassing';
}

function computeDifference(value: number, baselineValue: number, limits: Limits): Difference {
  const absolute = Big(value).minus(baselineValue);
  const { min, max } = getBounds(limits);
  const halfSpan = min && max ? max.minus(min).times('0.5').toNumber() : 0;
  return {
    absolute,
    percent: divideOrNull(absolute.times(100).toNumber(), Math.abs(baselineValue)),
    normalizedDifference: divideOrNull(absolute.abs().toNumber(), halfSpan),
  };
}

function divideOrNull(dividend: number, divisor: number): number | null {
  const quotient = dividend / divisor;
  return Number.isFinite(quotient) ? quotient : null;
}

/** Largest normalized difference first; then, for points without one, largest percent first. */
export function compareByChange(left: ComparedPoint, right: ComparedPoint): number {
  return (
    getMagnitude(right.difference?.normalizedDifference) -
      getMagnitude(left.difference?.normalizedDifference) ||
    getMagnitude(right.difference?.percent) - getMagnitude(left.difference?.percent)
  );
}

/** An absent number ranks below 0. */
function getMagnitude(value: number | null | undefined): number {
  return typeof value === 'number' ? Math.abs(value) : -1;
}
