import { useCallback } from 'react';
import { readBoardPreview } from './board-preview';
import type { BoardPreview } from './board-preview';
import { useQuery } from './use-query';

/** Returns null until the preview has loaded. */
export function useBoardPreview(
  boardId: string,
  sessionId: string | undefined,
): BoardPreview | null {
  const query = useQuery(
    useCallback((database) => readBoardPreview(database, boardId, sessionId), [boardId, sessionId]),
  );
  return query.status === 'ready' ? query.data : null;
}
