import { planPointEdits } from '../domain/point-changes';
import type { Board, TestPoint } from '../domain/types';
import { commitChanges } from '../storage/commit-changes';
import { readDocument } from '../storage/documents';
import { readBoard, readPoints } from '../storage/queries';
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

interface PointChanges {
  edits: TestPoint[];
  /** Needed only if an edit changes the definition of a locked point. */
  lockedIds?: ReadonlySet<string>;
  removeIds?: string[];
}

/** Runs `task` in the command queue with the board's current points. */
export function runOnBoard<Result>(
  context: CommandContext,
  boardId: string,
  task: (boardPoints: BoardPoints) => Promise<Result>,
): Promise<Result | NotFound> {
  return context.database.runExclusive(async () => {
    const boardPoints = await readBoardPoints(context, boardId);
    return boardPoints ? task(boardPoints) : { kind: 'notFound' };
  });
}

/** Runs `task` in the command queue with the stored point and its board's current points. */
export function runOnPoint<Result>(
  context: CommandContext,
  pointId: string,
  task: (point: TestPoint, boardPoints: BoardPoints) => Promise<Result>,
): Promise<Result | NotFound> {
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

async function readBoardPoints(
  { database }: CommandContext,
  boardId: string,
): Promise<BoardPoints | null> {
  const board = await readBoard(database, boardId);
  return board && { board, points: await readPoints(database, boardId) };
}
