import { createPointDots, createResultDots } from '../../components/board-map/map-dots';
import type { MapDot } from '../../components/board-map/map-dots';
import { listMeasuredPoints } from '../../domain/measured-points';
import type { SessionListItem } from '../../domain/session-summary';
import type { Board, Session } from '../../domain/types';
import type { Database } from '../../storage/database';
import { readActivePoints, readBoard, readSessions } from '../../storage/queries';
import { readSessionContent } from '../../storage/session-content';

interface BoardPreview {
  dots: MapDot[];
  /** The session whose results the dots show; null when they show the board's points. */
  session: Session | null;
}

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
  const latestFinished = sessions.find(({ state }) => state === 'completed' || state === 'adopted');
  return {
    board,
    pointCount: await database.getTable('testPoints').countMatching({ boardId, archived: false }),
    sessions,
    baseline: baseline
      ? { session: baseline, isVerified: baselineContent?.integrity === 'verified' }
      : null,
    preview: await readBoardPreview(database, boardId, latestFinished?.id),
  };
}

/** Shows the results of `sessionId`, or the board's points if that session is absent or failed. */
export async function readBoardPreview(
  database: Database,
  boardId: string,
  sessionId: string | undefined,
): Promise<BoardPreview> {
  const content = sessionId === undefined ? null : await readSessionContent(database, sessionId);
  if (!content || content.integrity === 'failed') {
    const points = await readActivePoints(database, boardId);
    return { dots: createPointDots(points), session: null };
  }
  return { dots: createResultDots(listMeasuredPoints(content)), session: content.session };
}
