import type { SessionListItem } from '../../domain/session-summary';
import type { Board } from '../../domain/types';
import { readBoardOverviews, readLatestSessions } from '../../storage/board-overviews';
import type { BoardOverview } from '../../storage/board-overviews';
import type { Database } from '../../storage/database';

export interface Draft {
  session: SessionListItem;
  board: Board;
}

export interface BoardListData {
  overviews: BoardOverview[];
  drafts: Draft[];
}

const MAX_DRAFT_COUNT = 6;

export async function readBoardList(database: Database): Promise<BoardListData> {
  const overviews = await readBoardOverviews(database);
  const sessions = await readLatestSessions(database, { state: 'draft' }, MAX_DRAFT_COUNT);
  const drafts = sessions.flatMap((session) => {
    const board = overviews.find((overview) => overview.board.id === session.boardId)?.board;
    return board ? [{ session, board }] : [];
  });
  return { overviews, drafts };
}
