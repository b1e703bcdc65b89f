// Runs one command in a child process, which kills itself without any cleanup.
// Usage: node --import tsx killed-process.ts <database path> <KilledCommand as JSON>
import { saveReadings } from '../../src/commands/readings';
import type { ReadingEntry } from '../../src/domain/reading-entry';
import { openDatabase } from '../../src/storage/database';
import { replaceWithBackupText } from './backups';
import { openLibsqlConnection } from './libsql-connection';
import { readBackupFixture } from './seed';
import { TestDevice } from './test-device';

export type KilledCommand =
  /** Replace all with the sample, killed before the `occurrence`-th statement that has `prefix`. */
  | { name: 'replaceAll'; prefix: string; occurrence: number }
  /** Killed as soon as the command resolves, which is when Capture shows "Saved". */
  | { name: 'saveReading'; sessionId: string; entry: ReadingEntry };

function killProcess() {
  process.kill(process.pid, 'SIGKILL');
}

async function runCommand(databasePath: string, command: KilledCommand) {
  const connection = openLibsqlConnection(databasePath);
  // A tiny page cache makes SQLite write into the database file before the commit.
  await connection.execute('PRAGMA cache_size = 1');
  let matchCount = 0;
  const services = {
    ...new TestDevice().services,
    openSqlConnection: async () => connection,
  };
  const context = { services, database: await openDatabase(services) };

  if (command.name === 'saveReading') {
    await saveReadings(context, command.sessionId, [command.entry]);
    return killProcess();
  }
  const { execute } = connection;
  connection.execute = (sql, parameters) => {
    if (sql.startsWith(command.prefix) && ++matchCount === command.occurrence) killProcess();
    return execute(sql, parameters);
  };
  await replaceWithBackupText(context, readBackupFixture('valid-sample'));
}

const [databasePath = '', commandJson = ''] = process.argv.slice(2);
void runCommand(databasePath, JSON.parse(commandJson));
