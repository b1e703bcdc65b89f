import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { readSnapshotUpdate } from '../../commands/update-points';
import type { Database } from '../../storage/database';
import { readSessionView } from '../../storage/session-view';
import type { SessionView } from '../../storage/session-view';
import { useCommandContext } from '../shell/app-context';
import type { Query } from '../shell/use-query';
import type { CaptureEditor } from './capture-editor';

/** What stays fixed while the user measures. The current readings are in the editor's store. */
export interface CaptureData extends SessionView {
  isSnapshotOutdated: boolean;
}

async function readCaptureData(database: Database, sessionId: string): Promise<CaptureData | null> {
  const view = await readSessionView(database, sessionId);
  if (!view) return null;
  return {
    ...view,
    isSnapshotOutdated: (await readSnapshotUpdate(database, view.content)) !== null,
  };
}

/**
 * Loads the session into `editor` on focus and on `reload`. Unlike `useQuery` it ignores commits:
 * while Capture has focus they are its own autosaves.
 */
export function useCaptureData(
  editor: CaptureEditor,
  sessionId: string,
): { query: Query<CaptureData | null>; reload: () => Promise<void> } {
  const { database } = useCommandContext();
  const [query, setQuery] = useState<Query<CaptureData | null>>({ status: 'loading' });

  const reload = useCallback(
    function loadData(): Promise<void> {
      // Loading inside the queue keeps an autosave from committing between the read and `load`.
      return database.runExclusive(async () => {
        try {
          const data = await readCaptureData(database, sessionId);
          if (data) editor.load(data.measuredPoints);
          setQuery({ status: 'ready', data });
        } catch {
          setQuery({ status: 'error', retry: () => void loadData() });
        }
      });
    },
    [database, editor, sessionId],
  );
  useFocusEffect(useCallback(() => void reload(), [reload]));
  return { query, reload };
}
