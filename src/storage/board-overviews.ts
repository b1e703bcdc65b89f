import type { SessionListItem } from '../domain/session-summary';
import { compareCodeUnits } from '../domain/text';
import type { Board } from '../domain/types';
import type { Database } from './database';
import type { FieldValues } from './document-table';
import { readDocuments } from './documents';
import { countActivePoints, countSessions } from './queries';

export interface BoardOverview {
  board: Board;
  pointCount: number;
  sessionCount: number;
  /** The most recently edited session. */
  latestSession: SessionListItem | undefined;
  /** The later of the board's own last change and its last reading. */
  updatedAt: string;
}

/** Returns the most recently updated board first. It loads no points, snapshots or readings. */
export async function readBoardOverviews(database: Database): Promise<BoardOverview[]> {
  const overviews: BoardOverview[] = [];
  for (const board of await readDocuments(database, 'boards')) {
    const boardId = board.id;
    const [latestSession] = await readLatestSessions(database, { boardId }, 1);
    const editedAt = latestSession?.summary.editedAt ?? '';
    overviews.push({
      board,
      pointCount: await countActivePoints(database, boardId),
      sessionCount: await countSessions(database, boardId),
      latestSession,
      updatedAt: editedAt > board.updatedAt ? editedAt : board.updatedAt,
    });
  }
  return overviews.sort((left, right) => compareCodeUnits(right.updatedAt, left.updatedAt));
}

/** Returns the most recently edited session first. */
export function readLatestSessions(
  database: Database,
  values: FieldValues,
  limit: number,
): Promise<SessionListItem[]> {
  return readDocuments(database, 'sessions', values, { field: 'summary.editedAt', limit });
}
