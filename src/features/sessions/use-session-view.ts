import { useCallback } from 'react';
import { useQuery } from '../shell/use-query';
import type { Query } from '../shell/use-query';
import { readSessionView } from './session-view';
import type { SessionView } from './session-view';

export function useSessionView(sessionId: string): Query<SessionView | null> {
  return useQuery(useCallback((database) => readSessionView(database, sessionId), [sessionId]));
}
