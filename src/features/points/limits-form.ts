import type { FieldError, FieldErrors, FieldValues, ResolverResult } from 'react-hook-form';
import { formatOptionalDecimal } from '../../domain/decimal-format';
import { findLimitsError, LIMIT_NUMBER_FIELDS, normalizeLimits } from '../../domain/limits';
import type { LimitNumberField } from '../../domain/limits';
import type { PointError } from '../../domain/point-definition';
import { parseQuantity } from '../../domain/quantity';
import type { DecimalSeparator } from '../../domain/quantity';
import type { Limits, ToleranceType } from '../../domain/types';

export interface LimitsFormValues extends Record<LimitNumberField, string> {
  unit: string;
  tolType: ToleranceType;
}

export interface ParsedNumber {
  /** Null for empty text. NaN for invalid text, so that no rule reports the field as empty. */
  value: number | null;
  message?: string;
}

export const BLANK_LIMITS: Limits = {
  unit: 'V',
  tolType: 'pct',
  nominal: null,
  tolValue: null,
  minValue: null,
  maxValue: null,
};

export function createLimitsValues(limits: Limits): LimitsFormValues {
  return {
    unit: limits.unit,
    tolType: limits.tolType,
    nominal: formatOptionalDecimal(limits.nominal),
    tolValue: formatOptionalDecimal(limits.tolValue),
    minValue: formatOptionalDecimal(limits.minValue),
    maxValue: formatOptionalDecimal(limits.maxValue),
  };
}

/** Converts the text fields that `tolType` uses. `errors` lists only text that is not a number. */
export function parseLimitsValues(
  values: LimitsFormValues,
  initial: Limits,
  decimalSeparator: DecimalSeparator,
): { limits: Limits; errors: PointError[] } {
  const parsed = { ...initial, unit: values.unit, tolType: values.tolType };
  const errors: PointError[] = [];
  for (const field of LIMIT_NUMBER_FIELDS) {
    // Unedited text keeps the stored number, which may have more digits than the parser accepts.
    if (values[field] === formatOptionalDecimal(initial[field])) continue;
    const isTolerance = field === 'tolValue';
    const text = isTolerance ? values[field].replace(/^\s*±/, '') : values[field];
    const unit = isTolerance && values.tolType === 'pct' ? '%' : values.unit.trim();
    const { value, message } = parseNumber(text, unit, decimalSeparator);
    parsed[field] = value;
    if (message !== undefined) errors.push({ field, message });
  }
  const limits = normalizeLimits(parsed);
  const usedFields = new Set<string>(LIMIT_NUMBER_FIELDS.filter((field) => limits[field] !== null));
  return { limits, errors: errors.filter(({ field }) => usedFields.has(field)) };
}

/** Returns null while the limits are incomplete or invalid. */
export function parseValidLimits(
  values: LimitsFormValues,
  initial: Limits,
  decimalSeparator: DecimalSeparator,
): Limits | null {
  const { limits, errors } = parseLimitsValues(values, initial, decimalSeparator);
  return errors.length === 0 && findLimitsError(limits) === null ? limits : null;
}

export function parseNumber(
  text: string,
  unit: string,
  decimalSeparator: DecimalSeparator,
): ParsedNumber {
  const parsed = parseQuantity(text, unit, decimalSeparator);
  switch (parsed.kind) {
    case 'value':
      return { value: parsed.value };
    case 'empty':
      return { value: null };
    case 'overRange':
      return { value: NaN, message: 'Enter a number. For an open, set only a minimum in ohms.' };
    case 'invalid':
      return { value: NaN, message: parsed.message };
  }
}

/** Returns `output` if `errors` is empty, and otherwise the first error of each field. */
export function createResolverResult<Values extends FieldValues, Output>(
  output: Output,
  errors: readonly PointError[],
): ResolverResult<Values, Output> {
  if (errors.length === 0) return { values: output, errors: {} };
  const fieldErrors = new Map<string, FieldError>();
  for (const { field, message } of errors) {
    if (!fieldErrors.has(field)) fieldErrors.set(field, { type: 'validate', message });
  }
  return { values: {}, errors: Object.fromEntries(fieldErrors) as FieldErrors<Values> };
}
