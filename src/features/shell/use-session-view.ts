import { useCallback } from 'react';
import { readSessionView } from '../../storage/session-view';
import type { SessionView } from '../../storage/session-view';
import { useQuery } from './use-query';
import type { Query } from './use-query';

export function useSessionView(sessionId: string): Query<SessionView | null> {
  return useQuery(useCallback((database) => readSessionView(database, sessionId), [sessionId]));
}
