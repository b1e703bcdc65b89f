import { getDesignatorKey } from '../domain/designators';
import { MAX_ACTIVE_POINT_COUNT } from '../domain/field-limits';
import {
  findDesignatorError,
  findPointError,
  normalizeDefinition,
} from '../domain/point-definition';
import type { PointDefinition, PointError } from '../domain/point-definition';
import { getNextOrder, reorderPoints } from '../domain/point-order';
import type { TestPoint } from '../domain/types';
import { readLockedPointIds } from '../storage/queries';
import type { CommandContext } from './context';
import { commitPointChanges, runOnBoard, runOnPoint } from './points-commit';
import type { BoardPoints, NotFound } from './points-commit';

export type PointResult =
  /** `pointId` is the id of the active point after the command. */
  | { kind: 'ok'; pointId: string }
  | { kind: 'invalid'; error: PointError }
  | { kind: 'boardFull' }
  | { kind: 'locked' }
  | NotFound;

export function addPoint(
  context: CommandContext,
  boardId: string,
  definition: PointDefinition,
): Promise<PointResult> {
  return runOnBoard(context, boardId, (boardPoints) =>
    insertPoint(context, boardPoints, definition, getNextOrder(boardPoints.points)),
  );
}

export function updatePoint(
  context: CommandContext,
  pointId: string,
  definition: PointDefinition,
): Promise<PointResult> {
  return updateFields(context, pointId, normalizeDefinition(definition));
}

export function movePoint(
  context: CommandContext,
  pointId: string,
  { side, x, y }: Pick<TestPoint, 'side' | 'x' | 'y'>,
): Promise<PointResult> {
  return updateFields(context, pointId, { side, x, y });
}

/**
 * With the designator of a locked original, the duplicate replaces it and the original is archived.
 * Otherwise it is added beside the original, and needs a free designator.
 */
export function duplicatePoint(
  context: CommandContext,
  pointId: string,
  definition: PointDefinition,
): Promise<PointResult> {
  return runOnPoint(context, pointId, async (original, boardPoints) => {
    const lockedIds = await readLockedPointIds(context.database, original.boardId);
    const isReplacement =
      lockedIds.has(pointId) &&
      !original.archived &&
      getDesignatorKey(definition.refDes) === getDesignatorKey(original.refDes);
    if (!isReplacement) return insertPoint(context, boardPoints, definition, original.order);
    const edited = { ...original, ...normalizeDefinition(definition) };
    return saveActivePoint(context, boardPoints, edited, lockedIds);
  });
}

export function unarchivePoint(context: CommandContext, pointId: string): Promise<PointResult> {
  return runOnPoint(context, pointId, (point, boardPoints) =>
    saveActivePoint(context, boardPoints, { ...point, archived: false }),
  );
}

/** `toIndex` counts the board's active points in measuring order. Locked points can be moved. */
export function reorderPoint(
  context: CommandContext,
  pointId: string,
  toIndex: number,
): Promise<{ kind: 'ok' } | NotFound> {
  return runOnPoint(context, pointId, async (point, boardPoints) => {
    if (point.archived) return { kind: 'notFound' } as const;
    const activePoints = boardPoints.points.filter(({ archived }) => !archived);
    const edits = reorderPoints(activePoints, pointId, toIndex);
    await commitPointChanges(context, boardPoints, { edits });
    return { kind: 'ok' } as const;
  });
}

function updateFields(
  context: CommandContext,
  pointId: string,
  fields: Partial<PointDefinition>,
): Promise<PointResult> {
  return runOnPoint(context, pointId, async (point, boardPoints): Promise<PointResult> => {
    if (point.archived) return { kind: 'notFound' };
    const lockedIds = await readLockedPointIds(context.database, point.boardId);
    if (lockedIds.has(pointId)) return { kind: 'locked' };
    return saveActivePoint(context, boardPoints, { ...point, ...fields });
  });
}

function insertPoint(
  context: CommandContext,
  boardPoints: BoardPoints,
  definition: PointDefinition,
  order: number,
): Promise<PointResult> {
  return saveActivePoint(context, boardPoints, {
    ...normalizeDefinition(definition),
    id: context.services.createId(),
    boardId: boardPoints.board.id,
    order,
    archived: false,
  });
}

async function saveActivePoint(
  context: CommandContext,
  boardPoints: BoardPoints,
  point: TestPoint,
  lockedIds?: ReadonlySet<string>,
): Promise<PointResult> {
  const otherPoints = boardPoints.points.filter(({ id, archived }) => id !== point.id && !archived);
  const error = findPointError(point) ?? findDesignatorError(point.refDes, otherPoints);
  if (error) return { kind: 'invalid', error };
  if (otherPoints.length >= MAX_ACTIVE_POINT_COUNT) return { kind: 'boardFull' };
  const written = await commitPointChanges(context, boardPoints, { edits: [point], lockedIds });
  return { kind: 'ok', pointId: written.find(({ archived }) => !archived)?.id ?? point.id };
}
