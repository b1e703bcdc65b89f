import { formatDecimal } from '../../domain/decimal-format';
import { POSITION_DIGIT_COUNT } from '../../domain/field-limits';
import {
  DEFAULT_DEFINITION,
  findDesignatorError,
  listPointErrors,
} from '../../domain/point-definition';
import type { PointDefinition, PointError } from '../../domain/point-definition';
import type { DecimalSeparator } from '../../domain/quantity';
import type { Outline, Side, TestPoint } from '../../domain/types';
import { BLANK_LIMITS, createLimitsValues, parseLimitsValues, parseNumber } from './limits-form';
import type { LimitsFormValues, ParsedNumber } from './limits-form';

/** An open form. `initial` fills its fields, and `source` is the stored point it came from. */
export type OpenForm =
  | { intent: 'add'; initial: PointDefinition }
  | { intent: 'edit' | 'duplicate'; initial: PointDefinition; source: TestPoint };

export interface PointFormValues extends LimitsFormValues {
  refDes: string;
  signalName: string;
  instruction: string;
  side: Side;
  /** Millimetres from the top-left corner, seen from the top. */
  x: string;
  y: string;
}

interface PointFormContext {
  initial: PointDefinition;
  outline: Outline;
  decimalSeparator: DecimalSeparator;
}

export const BLANK_POINT: PointDefinition = { ...DEFAULT_DEFINITION, ...BLANK_LIMITS };

/** Returns the start of the next point: it keeps the choices that a run of points tends to share. */
export function createFollowingPoint(previous: PointDefinition, refDes: string): PointDefinition {
  const { unit, tolType, tolValue, side } = previous;
  const sharedTolerance = tolType === 'pct' ? tolValue : null;
  return { ...BLANK_POINT, refDes, unit, tolType, tolValue: sharedTolerance, side };
}

export function createPointValues(point: PointDefinition, outline: Outline): PointFormValues {
  return {
    ...createLimitsValues(point),
    refDes: point.refDes,
    signalName: point.signalName,
    instruction: point.instruction,
    side: point.side,
    x: formatCoordinate(point.x, outline.outlineWidth),
    y: formatCoordinate(point.y, outline.outlineHeight),
  };
}

/** `otherPoints` are the points whose designators the form must not use. */
export function parsePointValues(
  values: PointFormValues,
  context: PointFormContext,
  otherPoints: readonly TestPoint[],
): { definition: PointDefinition; errors: PointError[] } {
  const { limits, errors } = parseLimitsValues(values, context.initial, context.decimalSeparator);
  const definition: PointDefinition = { ...values, ...limits, x: null, y: null };
  for (const field of ['x', 'y'] as const) {
    const { value, message } = parseCoordinate(field, values[field], context);
    definition[field] = value;
    if (message !== undefined) errors.push({ field, message });
  }
  const designatorError = findDesignatorError(values.refDes, otherPoints);
  if (designatorError) errors.push(designatorError);
  return { definition, errors: [...errors, ...listPointErrors(definition)] };
}

/** Converts millimetres to a fraction of the outline. Unedited text keeps the stored fraction. */
export function parseCoordinate(
  axis: 'x' | 'y',
  text: string,
  { initial, outline, decimalSeparator }: PointFormContext,
): ParsedNumber {
  const lengthMm = axis === 'x' ? outline.outlineWidth : outline.outlineHeight;
  if (text === formatCoordinate(initial[axis], lengthMm)) return { value: initial[axis] };
  const { value } = parseNumber(text, 'mm', decimalSeparator);
  if (value === null) return { value };
  if (Number.isNaN(value) || value < 0 || value > lengthMm) {
    return { value: NaN, message: `Enter 0 to ${formatDecimal(lengthMm)} mm.` };
  }
  return { value: Number((value / lengthMm).toFixed(POSITION_DIGIT_COUNT)) };
}

/** Returns `fraction` of `lengthMm` to 0.01 mm, never past the edge: "35.0", "12.74". */
export function formatCoordinate(fraction: number | null, lengthMm: number): string {
  if (fraction === null) return '';
  return formatDecimal(Math.min(lengthMm, Number((fraction * lengthMm).toFixed(2))), 1);
}
