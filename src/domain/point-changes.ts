import { isSameDefinition, normalizeDefinition } from './point-definition';
import type { TestPoint } from './types';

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
