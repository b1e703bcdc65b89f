import Big from 'big.js';
import { appendUnit, formatDecimal } from './decimal-format';
import { getBounds } from './limits';
import type { MeasuredPoint } from './measured-points';
import { parseQuantity } from './quantity';
import type { Limits, Measurement, Reading } from './types';

/** Returns the limits as defined: "3.3 V ±5%", "2.5 V ±0.005", "3 to 4.2 V", "Record only". */
export function formatLimits(limits: Limits): string {
  const { tolType, nominal, tolValue, unit } = limits;
  if (nominal === null || tolValue === null) return formatBounds(limits);
  const tolerance = `±${formatDecimal(tolValue)}${tolType === 'pct' ? '%' : ''}`;
  return `${appendUnit(formatDecimal(nominal), unit)} ${tolerance}`;
}

/** Returns the passing interval, unrounded: "3.135 to 3.465 V", "≥ 10 kΩ", "Record only". */
export function formatBounds(limits: Limits): string {
  const { min, max } = getBounds(limits);
  if (min && max) return appendUnit(`${formatDecimal(min)} to ${formatDecimal(max)}`, limits.unit);
  if (min) return appendUnit(`≥ ${formatDecimal(min)}`, limits.unit);
  if (max) return appendUnit(`≤ ${formatDecimal(max)}`, limits.unit);
  return 'Record only';
}

/** Returns the value in `unit` with its typed trailing zeros, "OL", or '' without a value. */
export function formatReadingValue(
  reading: Pick<Reading, 'value' | 'overRange' | 'enteredText'> | undefined,
  unit: string,
): string {
  if (!reading) return '';
  if (reading.overRange) return 'OL';
  if (reading.value === null) return '';
  // Any comma in stored text was accepted as a decimal separator, on this device or another.
  const parsed = parseQuantity(reading.enteredText, unit, ',');
  return parsed.kind === 'value' && parsed.value === reading.value
    ? parsed.decimalText
    : formatDecimal(reading.value);
}

/** Returns "3.471 V", "OL", or '' without a value. With `shownUnit` '' it omits the unit. */
export function formatValueWithUnit(
  { point, reading }: MeasuredPoint,
  shownUnit = point.unit,
): string {
  const valueText = formatReadingValue(reading, point.unit);
  return typeof reading?.value === 'number' ? appendUnit(valueText, shownUnit) : valueText;
}

/** Returns the distance to the nearest limit, such as "0.006 V above max", or '' without one. */
export function formatMargin(limits: Limits, measurement: Measurement | undefined): string {
  if (!measurement) return '';
  if (measurement.overRange) return 'Over range';
  if (measurement.value === null) return '';
  const value = Big(measurement.value);
  const { min, max } = getBounds(limits);
  const isMinNearer = min !== null && (max === null || value.minus(min).lt(max.minus(value)));
  const [limit, limitName] = isMinNearer ? [min, 'min'] : [max, 'max'];
  if (limit === null) return '';
  if (value.eq(limit)) return `At ${limitName}`;
  const distance = appendUnit(formatDecimal(value.minus(limit).abs()), limits.unit);
  return `${distance} ${value.gt(limit) ? 'above' : 'below'} ${limitName}`;
}
