import type { Board, TestPoint } from '../../domain/types';
import type { Database } from '../../storage/database';
import { readBoard, readLockedPointIds, readPoints } from '../../storage/queries';

export interface EditorData {
  board: Board;
  /** Active and archived, in measuring order. */
  points: TestPoint[];
  activePoints: TestPoint[];
  archivedPoints: TestPoint[];
  lockedIds: ReadonlySet<string>;
}

export async function readEditorData(
  database: Database,
  boardId: string,
): Promise<EditorData | null> {
  const board = await readBoard(database, boardId);
  if (!board) return null;
  const points = await readPoints(database, boardId);
  return {
    board,
    points,
    activePoints: points.filter(({ archived }) => !archived),
    archivedPoints: points.filter(({ archived }) => archived),
    lockedIds: await readLockedPointIds(database, boardId),
  };
}

/** Returns the points that have no position and can be given one. */
export function listPlaceablePoints({ activePoints, lockedIds }: EditorData): TestPoint[] {
  return activePoints.filter(({ id, x }) => x === null && !lockedIds.has(id));
}
