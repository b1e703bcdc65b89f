import type { FieldError, FieldErrors, FieldValues, ResolverResult } from 'react-hook-form';
import { formatDecimal } from '../../domain/decimal-format';
import { findLimitsError } from '../../domain/limits';
import { LIMIT_NUMBER_FIELDS, normalizeLimits } from '../../domain/point-changes';
import type { LimitNumberField, PointError } from '../../domain/point-changes';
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
    nominal: formatNumber(limits.nominal),
    tolValue: formatNumber(limits.tolValue),
    minValue: formatNumber(limits.minValue),
    maxValue: formatNumber(limits.maxValue),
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
    if (values[field] === formatNumber(initial[field])) continue;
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

function formatNumber(value: number | null): string {
  return value === null ? '' : formatDecimal(value);
}
