import { openAsync } from '@op-engineering/op-sqlite';
import type { SqlConnection } from './sql-connection';

/** Uses only the asynchronous API, which op-sqlite provides on iOS, Android and the web. */
export async function openOpSqliteConnection(location?: string): Promise<SqlConnection> {
  const name = 'bench-record.sqlite';
  const database = await openAsync(location === undefined ? { name } : { name, location });
  return {
    execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
    close: () => database.closeAsync(),
  };
}
