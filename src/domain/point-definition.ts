import { getDesignatorKey } from './designators';
import { findFieldErrors } from './field-errors';
import type { FieldError } from './field-errors';
import { findLimitsError, normalizeLimits } from './limits';
import { testPointSchema } from './record-schemas';
import { normalizeText } from './text';
import type { TestPoint } from './types';

/** The fields that the user edits, and that a lock protects. */
export type PointDefinition = Omit<TestPoint, 'id' | 'boardId' | 'order' | 'archived'>;

export type PointError = FieldError<PointDefinition>;

/** An unplaced, record-only point. Volts are the likeliest unit. */
export const DEFAULT_DEFINITION: PointDefinition = {
  refDes: '',
  signalName: '',
  instruction: '',
  side: 'top',
  x: null,
  y: null,
  unit: 'V',
  tolType: 'none',
  nominal: null,
  tolValue: null,
  minValue: null,
  maxValue: null,
};

const definitionSchema = testPointSchema.omit(['id', 'boardId', 'order', 'archived']);

/** Returns the first rule that the normalized `point` breaks, or null. */
export function findPointError(point: PointDefinition): PointError | null {
  return listPointErrors(point)[0] ?? null;
}

/** Returns the errors of all fields of the normalized `point`. */
export function listPointErrors(point: PointDefinition): PointError[] {
  const normalized = normalizeDefinition(point);
  const errors = [findPositionError(normalized), findLimitsError(normalized)];
  return [
    ...findFieldErrors(definitionSchema, normalized),
    ...errors.filter((error) => error !== null),
  ];
}

/** Returns an error if an active point among `otherPoints` has the designator `refDes`. */
export function findDesignatorError(
  refDes: string,
  otherPoints: readonly TestPoint[],
): PointError | null {
  const key = getDesignatorKey(refDes);
  const duplicate = otherPoints.find(
    (point) => !point.archived && getDesignatorKey(point.refDes) === key,
  );
  return duplicate
    ? { field: 'refDes', message: `${duplicate.refDes} is already on this board.` }
    : null;
}

export function findPositionError({ x, y }: PointDefinition): PointError | null {
  if ((x === null) === (y === null)) return null;
  return { field: x === null ? 'x' : 'y', message: 'Enter both X and Y, or neither.' };
}

export function isSameDefinition(left: PointDefinition, right: PointDefinition): boolean {
  // `normalizeDefinition` fixes the key order, and every value is a JSON primitive.
  return JSON.stringify(normalizeDefinition(left)) === JSON.stringify(normalizeDefinition(right));
}

/** Returns only the definition's fields, in their stored form. */
export function normalizeDefinition(definition: PointDefinition): PointDefinition {
  return {
    refDes: normalizeText(definition.refDes),
    signalName: normalizeText(definition.signalName),
    instruction: normalizeText(definition.instruction),
    side: definition.side,
    x: definition.x,
    y: definition.y,
    ...normalizeLimits(definition),
  };
}
