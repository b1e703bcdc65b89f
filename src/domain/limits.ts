import Big from 'big.js';
import type { FieldError } from './field-errors';
import { MAX_PERCENT_TOLERANCE } from './field-limits';
import { normalizeText } from './text';
import type { Limits, Measurement, Result } from './types';
import { parseUnit } from './units';

/** Inclusive bounds. Null means unbounded on that side. */
export interface Bounds {
  min: Big | null;
  max: Big | null;
}

/** Uses decimal arithmetic: in binary floats, 3.465 is outside 3.3 ± 5 %. */
export function getBounds({ tolType, nominal, tolValue, minValue, maxValue }: Limits): Bounds {
  if (tolType === 'range') {
    return {
      min: minValue === null ? null : Big(minValue),
      max: maxValue === null ? null : Big(maxValue),
    };
  }
  if (tolType === 'none' || nominal === null || tolValue === null) return { min: null, max: null };
  const center = Big(nominal);
  const tolerance = tolType === 'pct' ? center.abs().times(tolValue).times('0.01') : tolValue;
  return { min: center.minus(tolerance), max: center.plus(tolerance) };
}

export function evaluateReading(point: Limits, reading: Measurement | null | undefined): Result {
  if (!reading || reading.skipped) return 'missing';
  if (reading.overRange) return evaluateOverRange(point);
  if (reading.value === null) return 'missing';
  if (point.tolType === 'none') return 'recorded';
  const { min, max } = getBounds(point);
  return min?.gt(reading.value) || max?.lt(reading.value) ? 'fail' : 'pass';
}

function evaluateOverRange({ tolType, maxValue, unit }: Limits): Result {
  if (tolType === 'none') return 'recorded';
  const expectsOpenCircuit =
    tolType === 'range' && maxValue === null && parseUnit(unit)?.base === 'Ω';
  return expectsOpenCircuit ? 'pass' : 'fail';
}

export const LIMIT_NUMBER_FIELDS = ['nominal', 'tolValue', 'minValue', 'maxValue'] as const;
export type LimitNumberField = (typeof LIMIT_NUMBER_FIELDS)[number];

type LimitsError = FieldError<Pick<Limits, LimitNumberField>>;

/** Returns the first rule that `limits` breaks, or null. */
export function findLimitsError(limits: Limits): LimitsError | null {
  if (limits.tolType === 'none') return null;
  return limits.tolType === 'range' ? findRangeError(limits) : findToleranceError(limits);
}

function findRangeError({ minValue, maxValue }: Limits): LimitsError | null {
  if (minValue === null && maxValue === null) {
    return { field: 'minValue', message: 'Enter a minimum, a maximum or both.' };
  }
  if (minValue !== null && maxValue !== null && minValue > maxValue) {
    return { field: 'maxValue', message: 'The maximum can’t be below the minimum.' };
  }
  return null;
}

function findToleranceError({ tolType, nominal, tolValue }: Limits): LimitsError | null {
  if (nominal === null) return { field: 'nominal', message: 'Enter the nominal value.' };
  if (tolValue === null) return { field: 'tolValue', message: 'Enter the tolerance.' };
  if (tolValue < 0) return { field: 'tolValue', message: 'The tolerance can’t be negative.' };
  if (tolType === 'pct' && tolValue > MAX_PERCENT_TOLERANCE) {
    return { field: 'tolValue', message: `Use at most ${MAX_PERCENT_TOLERANCE}%.` };
  }
  if (tolType === 'pct' && nominal === 0) {
    return { field: 'tolValue', message: 'A percentage of 0 is 0. Use ± value or min / max.' };
  }
  return null;
}

/** Sets the fields that `tolType` does not use to null. */
export function normalizeLimits({
  unit,
  tolType,
  nominal,
  tolValue,
  minValue,
  maxValue,
}: Limits): Limits {
  return {
    unit: normalizeText(unit),
    tolType,
    nominal,
    tolValue: tolType === 'abs' || tolType === 'pct' ? tolValue : null,
    minValue: tolType === 'range' ? minValue : null,
    maxValue: tolType === 'range' ? maxValue : null,
  };
}
