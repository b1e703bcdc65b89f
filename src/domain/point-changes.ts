import { ValidationError } from 'yup';
import { findLimitsError } from './limits';
import { testPointSchema } from './record-schemas';
import { normalizeText } from './text';
import type { Limits, TestPoint } from './types';

/** The fields that the user edits, and that a lock protects. */
export type PointDefinition = Omit<TestPoint, 'id' | 'boardId' | 'order' | 'archived'>;

export interface PointError {
  field: keyof TestPoint;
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
export function findPointError(point: TestPoint): PointError | null {
  const normalized = { ...point, ...normalizeDefinition(point) };
  try {
    testPointSchema.validateSync(normalized, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { field: error.path as keyof TestPoint, message: error.message };
  }
  if ((point.x === null) !== (point.y === null)) {
    return { field: point.x === null ? 'x' : 'y', message: 'Enter both X and Y, or neither.' };
  }
  return findLimitsError(normalized);
}

export function isSameDefinition(left: PointDefinition, right: PointDefinition): boolean {
  // `normalizeDefinition` fixes the key order, and every value is a JSON primitive.
  return JSON.stringify(normalizeDefinition(left)) === JSON.stringify(normalizeDefinition(right));
}

/** Returns the `order` that puts a point after all of `points`. */
export function getNextOrder(points: readonly TestPoint[]): number {
  return points.reduce((nextOrder, { order }) => Math.max(nextOrder, order + 1), 0);
}

function normalizeDefinition(definition: PointDefinition): PointDefinition {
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
function normalizeLimits({ unit, tolType, nominal, tolValue, minValue, maxValue }: Limits): Limits {
  return {
    unit: normalizeText(unit),
    tolType,
    nominal,
    tolValue: tolType === 'abs' || tolType === 'pct' ? tolValue : null,
    minValue: tolType === 'range' ? minValue : null,
    maxValue: tolType === 'range' ? maxValue : null,
  };
}
