import { applyBulkEdit } from '../domain/point-bulk-edit';
import type { BulkEdit } from '../domain/point-bulk-edit';
import { findPointError } from '../domain/point-definition';
import type { PointError } from '../domain/point-definition';
import type { TestPoint } from '../domain/types';
import { readLockedPointIds } from '../storage/queries';
import type { CommandContext } from './context';
import { commitPointChanges, commitPointEdits, runOnBoard } from './points-commit';
import type { CommitEditsResult, LockedPolicy, NotFound } from './points-commit';

export interface PointSelection {
  boardId: string;
  pointIds: readonly string[];
}

type EditPointsResult = CommitEditsResult | { kind: 'invalid'; error: PointError } | NotFound;

/**
 * Applies `edit` to the selected active points, all or none. If it changes a locked point,
 * `lockedPolicy` 'confirm' writes nothing, and 'replace' archives that point and adds its successor.
 */
export function editPoints(
  context: CommandContext,
  { boardId, pointIds }: PointSelection,
  edit: BulkEdit,
  lockedPolicy: LockedPolicy,
): Promise<EditPointsResult> {
  return runOnBoard(context, boardId, async (boardPoints): Promise<EditPointsResult> => {
    const edits = selectPoints(boardPoints.points, pointIds)
      .filter(({ archived }) => !archived)
      .map((point) => applyBulkEdit(point, edit))
      .flatMap((outcome) => (outcome.kind === 'skipped' ? [] : [outcome.edited]));
    for (const edited of edits) {
      const error = findPointError(edited);
      if (error) return { kind: 'invalid', error };
    }
    return commitPointEdits(context, boardPoints, edits, lockedPolicy);
  });
}

/** Archives the locked points and deletes the others. Snapshots keep their copies. */
export function removePoints(
  context: CommandContext,
  { boardId, pointIds }: PointSelection,
): Promise<{ kind: 'ok' } | NotFound> {
  return runOnBoard(context, boardId, async (boardPoints) => {
    const points = selectPoints(boardPoints.points, pointIds);
    const lockedIds = await readLockedPointIds(context.database, boardId);
    await commitPointChanges(context, boardPoints, {
      edits: points
        .filter(({ id }) => lockedIds.has(id))
        .map((point) => ({ ...point, archived: true })),
      removeIds: points.filter(({ id }) => !lockedIds.has(id)).map(({ id }) => id),
    });
    return { kind: 'ok' } as const;
  });
}

function selectPoints(points: readonly TestPoint[], pointIds: readonly string[]): TestPoint[] {
  const selectedIds = new Set(pointIds);
  return points.filter(({ id }) => selectedIds.has(id));
}
