import { ValidationError } from 'yup';
import { getDesignatorKey } from './designators';
import { findLimitsError } from './limits';
import { testPointSchema } from './record-schemas';
import { normalizeText } from './text';
import type { Limits, TestPoint } from './types';

/** The fields that the user edits, and that a lock protects. */
export type PointDefinition = Omit<TestPoint, 'id' | 'boardId' | 'order' | 'archived'>;

type PointField = keyof PointDefinition;

export interface PointError {
  field: PointField;
  /** Shown to the user. */
  message: string;
}

interface PointEditRequest {
  /** The board's stored points. */
  points: readonly TestPoint[];
  lockedIds: ReadonlySet<string>;
  /** The desired state of each existing or new id. */
  edits: readonly TestPoint[];
  createId: () => string;
}

export const LIMIT_NUMBER_FIELDS = ['nominal', 'tolValue', 'minValue', 'maxValue'] as const;
export type LimitNumberField = (typeof LIMIT_NUMBER_FIELDS)[number];

const definitionSchema = testPointSchema.omit(['id', 'boardId', 'order', 'archived']);

/**
 * Returns the normalized documents to put. An unchanged point is left out. A locked point whose
 * definition changes is archived, and a new id takes its order. It validates nothing.
 */
export function planPointEdits({
  points,
  lockedIds,
  edits,
  createId,
}: PointEditRequest): TestPoint[] {
  const pointsById = new Map(points.map((point) => [point.id, point]));
  return edits.flatMap((edit) => {
    const edited = { ...edit, ...normalizeDefinition(edit) };
    const stored = pointsById.get(edit.id);
    if (!stored) return [edited];
    if (isSameDefinition(stored, edited)) {
      const { order, archived } = edited;
      const isUnchanged = order === stored.order && archived === stored.archived;
      return isUnchanged ? [] : [{ ...stored, order, archived }];
    }
    if (!lockedIds.has(stored.id)) return [edited];
    return [
      { ...stored, archived: true },
      { ...edited, id: createId(), order: stored.order },
    ];
  });
}

/** Returns the first rule that the normalized `point` breaks, or null. */
export function findPointError(point: PointDefinition): PointError | null {
  return listPointErrors(point)[0] ?? null;
}

/** Returns the errors of all fields of the normalized `point`. */
export function listPointErrors(point: PointDefinition): PointError[] {
  const normalized = normalizeDefinition(point);
  const errors = [findPositionError(normalized), findLimitsError(normalized)];
  return [...listSchemaErrors(normalized), ...errors.filter((error) => error !== null)];
}

/** Returns an error if an active point among `otherPoints` has the designator `refDes`. */
export function findDesignatorError(
  refDes: string,
  otherPoints: readonly TestPoint[],
): PointError | null {
  const key = getDesignatorKey(refDes);
  const owner = otherPoints.find(
    (point) => !point.archived && getDesignatorKey(point.refDes) === key,
  );
  return owner ? { field: 'refDes', message: `${owner.refDes} is already on this board.` } : null;
}

function listSchemaErrors(definition: PointDefinition): PointError[] {
  try {
    definitionSchema.validateSync(definition, { strict: true, abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner.map(({ path, message }) => ({ field: path as PointField, message }));
  }
}

function findPositionError({ x, y }: PointDefinition): PointError | null {
  if ((x === null) === (y === null)) return null;
  return { field: x === null ? 'x' : 'y', message: 'Enter both X and Y, or neither.' };
}

export function isSameDefinition(left: PointDefinition, right: PointDefinition): boolean {
  // `normalizeDefinition` fixes the key order, and every value is a JSON primitive.
  return JSON.stringify(normalizeDefinition(left)) === JSON.stringify(normalizeDefinition(right));
}

/**
 * Moves `pointId` to `toIndex` among the sorted `points`, and returns them all. The existing `order`
 * values are reused, so only the points between the two indexes change unless values repeat.
 */
export function reorderPoints(
  points: readonly TestPoint[],
  pointId: string,
  toIndex: number,
): TestPoint[] {
  const moved = points.filter(({ id }) => id === pointId);
  const reordered = points.filter(({ id }) => id !== pointId);
  reordered.splice(Math.max(0, toIndex), 0, ...moved);
  let order = -Infinity;
  return reordered.map((point, index) => {
    order = Math.max(order + 1, points[index]?.order ?? 0);
    return order === point.order ? point : { ...point, order };
  });
}

/** Returns the TP designator after the highest one among `points`. */
export function proposeDesignator(points: readonly Pick<TestPoint, 'refDes'>[]): string {
  const numbers = points.map(({ refDes }) =>
    Number(/^TP(\d{1,15})$/.exec(getDesignatorKey(refDes))?.[1] ?? 0),
  );
  return `TP${numbers.reduce((highest, number) => Math.max(highest, number), 0) + 1}`;
}

/** Returns the `order` that puts a point after all of `points`. */
export function getNextOrder(points: readonly TestPoint[]): number {
  return points.reduce((nextOrder, { order }) => Math.max(nextOrder, order + 1), 0);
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
