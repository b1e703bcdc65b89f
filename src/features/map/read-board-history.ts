import { createYielder } from '../../commands/time-slicing';
import { compareCodeUnits } from '../../domain/text';
import type { Session } from '../../domain/types';
import type { Database } from '../../storage/database';
import { readSessions } from '../../storage/queries';
import { readSessionContent } from '../../storage/session-content';
import { createHistorySession } from './point-history';
import type { BoardHistory } from './point-history';

/**
 * Reads and verifies the finished sessions of the board of `session`. Each is a separate task in
 * the database queue, so a long history delays no other query. Stops early once `signal` aborts.
 */
export async function readBoardHistory(
  database: Database,
  { boardId, pointSnapshot }: Pick<Session, 'boardId' | 'pointSnapshot'>,
  signal?: AbortSignal,
): Promise<BoardHistory> {
  const yieldIfDue = createYielder();
  const headers = await database.runExclusive(() => readSessions(database, boardId));
  const history: BoardHistory = { sessions: [], failedSessionCount: 0 };
  for (const { id } of headers.filter(({ state }) => state !== 'draft').reverse()) {
    if (signal?.aborted) break;
    const content = await database.runExclusive(() => readSessionContent(database, id));
    if (content?.integrity === 'failed') history.failedSessionCount += 1;
    else if (content) history.sessions.push(createHistorySession(pointSnapshot, content));
    await yieldIfDue();
  }
  history.sessions.sort((left, right) => compareCodeUnits(left.finishedAt, right.finishedAt));
  return history;
}
