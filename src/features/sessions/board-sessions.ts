import { isFinished } from '../../domain/session-states';
import type { SessionListItem } from '../../domain/session-summary';
import type { Board } from '../../domain/types';
import type { Database } from '../../storage/database';
import { countActivePoints, readBoard, readSessions } from '../../storage/queries';
import { readSessionContent } from '../../storage/session-content';
import { readBoardPreview } from '../shell/board-preview';
import type { BoardPreview } from '../shell/board-preview';

export interface BoardSessions {
  board: Board;
  pointCount: number;
  sessions: SessionListItem[];
  baseline: { session: SessionListItem; isVerified: boolean } | null;
  preview: BoardPreview;
}

export async function readBoardSessions(
  database: Database,
  boardId: string,
): Promise<BoardSessions | null> {
  const board = await readBoard(database, boardId);
  if (!board) return null;
  const sessions = await readSessions(database, boardId);
  const baseline = sessions.find(({ isBaseline }) => isBaseline);
  const baselineContent = baseline && (await readSessionContent(database, baseline.id));
  const latestFinished = sessions.find(isFinished);
  return {
    board,
    pointCount: await countActivePoints(database, boardId),
    sessions,
    baseline: baseline
      ? { session: baseline, isVerified: baselineContent?.integrity === 'verified' }
      : null,
    preview: await readBoardPreview(database, boardId, latestFinished?.id),
  };
}
