import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Database } from '../../storage/database';
import { useCommandContext } from './app-context';

export type Query<Data> =
  { status: 'loading' } | { status: 'error'; retry: () => void } | { status: 'ready'; data: Data };

/**
 * Runs `load` when the screen gains focus and after each commit while it has focus, so a covered
 * screen does no work. `load` sees one consistent state, must be memoized, and must not call a
 * command. The previous data stays on screen until the next load finishes.
 */
export function useQuery<Data>(load: (database: Database) => Promise<Data>): Query<Data> {
  const { database } = useCommandContext();
  const [query, setQuery] = useState<Query<Data>>({ status: 'loading' });
  useFocusEffect(
    useCallback(() => {
      let isActive = true;
      let isQueued = false;

      function reload(): void {
        if (isQueued) return;
        isQueued = true;
        void database.runExclusive(async () => {
          isQueued = false;
          if (!isActive) return;
          const result = await load(database).then(
            (data): Query<Data> => ({ status: 'ready', data }),
            (): Query<Data> => ({ status: 'error', retry: reload }),
          );
          publishResult(result);
        });
      }

      function publishResult(result: Query<Data>): void {
        if (isActive) setQuery(result);
      }

      reload();
      const unsubscribe = database.subscribeToChanges(reload);
      return () => {
        isActive = false;
        unsubscribe();
      };
    }, [database, load]),
  );
  return query;
}
