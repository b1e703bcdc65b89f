import { planPointEdits } from '../domain/point-changes';
import type { Board, TestPoint } from '../domain/types';
import { commitChanges } from '../storage/commit-changes';
import { readDocument } from '../storage/documents';
import { readBoard, readLockedPointIds, readPoints } from '../storage/queries';
import { getTimestamp } from './context';
import type { CommandContext } from './context';

export interface BoardPoints {
  board: Board;
  /** Active and archived, in measuring order. */
  points: TestPoint[];
}

export interface NotFound {
  kind: 'notFound';
}

/** What an edit of a locked point does: write nothing and ask, or archive and replace the point. */
export type LockedPolicy = 'confirm' | 'replace';

export type CommitEditsResult =
  { kind: 'ok' } | { kind: 'confirmationRequired'; lockedCount: number };

interface PointChanges {
  edits: TestPoint[];
  /** Needed only if an edit changes the definition of a locked point. */
  lockedIds?: ReadonlySet<string>;
  removeIds?: string[];
}

/** Runs `task` in the command queue with the board's current points. */
export function runOnBoard<Value>(
  context: CommandContext,
  boardId: string,
  task: (boardPoints: BoardPoints) => Promise<Value>,
): Promise<Value | NotFound> {
  return context.database.runExclusive(async () => {
    const boardPoints = await readBoardPoints(context, boardId);
    return boardPoints ? task(boardPoints) : { kind: 'notFound' };
  });
}

/** Runs `task` in the command queue with the stored point and its board's current points. */
export function runOnPoint<Value>(
  context: CommandContext,
  pointId: string,
  task: (point: TestPoint, boardPoints: BoardPoints) => Promise<Value>,
): Promise<Value | NotFound> {
  return context.database.runExclusive(async () => {
    const point = await readDocument(context.database, 'testPoints', pointId);
    const boardPoints = point && (await readBoardPoints(context, point.boardId));
    return boardPoints ? task(point, boardPoints) : { kind: 'notFound' };
  });
}

/** Writes only the points that changed, and the board's `updatedAt`. Returns those points. */
export async function commitPointChanges(
  context: CommandContext,
  { board, points }: BoardPoints,
  { edits, lockedIds = new Set(), removeIds = [] }: PointChanges,
): Promise<TestPoint[]> {
  const put = planPointEdits({ points, lockedIds, edits, createId: context.services.createId });
  if (put.length > 0 || removeIds.length > 0) {
    await commitChanges(context.database, [
      { collection: 'testPoints', put, removeIds },
      { collection: 'boards', put: [{ ...board, updatedAt: getTimestamp(context) }] },
    ]);
  }
  return put;
}

/** Commits `edits`, unless one is of a locked point and `lockedPolicy` is 'confirm'. */
export async function commitPointEdits(
  context: CommandContext,
  boardPoints: BoardPoints,
  edits: TestPoint[],
  lockedPolicy: LockedPolicy,
): Promise<CommitEditsResult> {
  const lockedIds = await readLockedPointIds(context.database, boardPoints.board.id);
  const lockedCount = edits.filter(({ id }) => lockedIds.has(id)).length;
  if (lockedCount > 0 && lockedPolicy === 'confirm') {
    return { kind: 'confirmationRequired', lockedCount };
  }
  await commitPointChanges(context, boardPoints, { edits, lockedIds });
  return { kind: 'ok' };
}

async function readBoardPoints(
  { database }: CommandContext,
  boardId: string,
): Promise<BoardPoints | null> {
  const board = await readBoard(database, boardId);
  return board && { board, points: await readPoints(database, boardId) };
}
