import { createPointDots, createResultDots } from '../../components/board-map/map-dots';
import type { MapDot } from '../../components/board-map/map-dots';
import { listMeasuredPoints } from '../../domain/measured-points';
import type { Session } from '../../domain/types';
import type { Database } from '../../storage/database';
import { readActivePoints } from '../../storage/queries';
import { readSessionContent } from '../../storage/session-content';

export interface BoardPreview {
  dots: MapDot[];
  /** The session whose results the dots show; null when they show the board's points. */
  session: Session | null;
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
