import { useEffect, useState } from 'react';
import type { Session } from '../../domain/types';
import { useCommandContext } from '../shell/app-context';
import type { Query } from '../shell/use-query';
import type { BoardHistory } from './point-history';
import { readBoardHistory } from './read-board-history';

/** Loads the history once, after the first render in which `isNeeded` is true. */
export function useBoardHistory(session: Session, isNeeded: boolean): Query<BoardHistory> {
  const { database } = useCommandContext();
  const [requestedSession, setRequestedSession] = useState<Session | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const [query, setQuery] = useState<Query<BoardHistory>>({ status: 'loading' });
  if (isNeeded && !requestedSession) setRequestedSession(session);

  useEffect(() => {
    if (!requestedSession) return;
    const controller = new AbortController();

    function retry(): void {
      setQuery({ status: 'loading' });
      setAttemptCount((count) => count + 1);
    }

    void readBoardHistory(database, requestedSession, controller.signal)
      .then(
        (data): Query<BoardHistory> => ({ status: 'ready', data }),
        (): Query<BoardHistory> => ({ status: 'error', retry }),
      )
      .then((result) => {
        if (!controller.signal.aborted) setQuery(result);
      });
    return () => {
      controller.abort();
    };
  }, [database, requestedSession, attemptCount]);

  return query;
}
