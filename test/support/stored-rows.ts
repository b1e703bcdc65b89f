import { SCHEMAS } from '../../src/storage/schemas';
import type { TestDevice } from './test-device';

/** Reads each collection's rows from the file on a second connection, with RxDB's metadata. */
export async function readStoredRows(device: TestDevice) {
  const rows: Record<string, Record<string, unknown>[]> = {};
  for (const [name, { version }] of Object.entries(SCHEMAS)) {
    const stored = await device.executeSql(`SELECT data FROM "${name}-${version}" ORDER BY id`);
    rows[name] = stored.map(({ data }) => JSON.parse(String(data)));
  }
  return rows;
}

/** Makes the statement at `statementIndex`, counted from now, fail once. */
export function failStatement(device: TestDevice, statementIndex: number) {
  const injection: { failedSql: string | null } = { failedSql: null };
  let statementCount = 0;
  device.beforeStatement = (sql) => {
    if (statementCount++ !== statementIndex) return;
    injection.failedSql = sql;
    throw new Error('Injected disk I/O error');
  };
  return injection;
}

/** Makes every later COMMIT fail, as on a full disk. */
export function failCommits(device: TestDevice) {
  device.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('SQLITE_FULL');
  };
}
