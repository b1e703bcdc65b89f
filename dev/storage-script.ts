import type { Services } from '../src/services/services';
import { commitChanges } from '../src/storage/commit-changes';
import type { Change } from '../src/storage/commit-changes';
import { openDatabase } from '../src/storage/database';

/** Applies to each SQL statement that starts with `sqlPrefix`. A stalled one never settles. */
export interface SqlFault {
  sqlPrefix: string;
  effect: 'reject' | 'stall';
}

/** The screenshot scenarios define it before the page loads, and change `fault` as they run. */
export interface StorageScript {
  changes: Change[];
  /** Runs after `changes` are committed. */
  setupSql?: string;
  fault?: SqlFault;
}

declare global {
  interface Window {
    storageScript?: StorageScript;
  }
}

/** Seeds the database, and returns `services` with a connection that obeys `script.fault`. */
export async function applyStorageScript(
  services: Services,
  script: StorageScript,
): Promise<Services> {
  const database = await openDatabase(services);
  await commitChanges(database, script.changes);
  if (script.setupSql !== undefined) await database.sql.connection.execute(script.setupSql);
  await database.close();
  return {
    ...services,
    async openSqlConnection() {
      const connection = await services.openSqlConnection();
      return {
        close: () => connection.close(),
        execute(sql, parameters) {
          const { fault } = script;
          if (!fault || !sql.startsWith(fault.sqlPrefix))
            return connection.execute(sql, parameters);
          if (fault.effect === 'stall') return new Promise(() => undefined);
          return Promise.reject(new Error(`Scripted failure of "${sql}"`));
        },
      };
    },
  };
}
