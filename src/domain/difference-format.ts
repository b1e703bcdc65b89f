import Big from 'big.js';
import type { ComparedPoint } from './comparison';
import { appendUnit, formatDecimal } from './decimal-format';

/** Returns "+0.159", "-0.022" or "0", unrounded. */
export function formatAbsoluteDifference(absolute: Big): string {
  return `${absolute.gt(0) ? '+' : ''}${formatDecimal(absolute)}`;
}

/** Returns "+171.8", "-0.42" or "+0.002", without the % sign. Only 0 is written as "0". */
export function formatPercentDifference(percent: number): string {
  if (percent === 0) return '0';
  const magnitude = Math.abs(percent);
  const sign = percent > 0 ? '+' : '-';
  if (magnitude >= 1) return sign + formatDecimal(Big(magnitude).round(1), 1);
  if (magnitude >= 0.01) return sign + magnitude.toFixed(2);
  return sign + formatDecimal(Big(magnitude).prec(1));
}

/** Returns "0.96×". */
export function formatShift(normalizedDifference: number): string {
  return `${formatDecimal(Big(normalizedDifference).round(2), 2)}×`;
}

/** Returns "+0.159 V", or '' without a difference. */
export function formatAbsoluteChange({ current, difference }: ComparedPoint): string {
  if (!difference) return '';
  return appendUnit(formatAbsoluteDifference(difference.absolute), current.point.unit);
}

/** Returns "+4.8%", or '' without a difference or against a baseline of 0. */
export function formatPercentChange({ difference }: ComparedPoint): string {
  const percent = difference?.percent ?? null;
  return percent === null ? '' : `${formatPercentDifference(percent)}%`;
}
