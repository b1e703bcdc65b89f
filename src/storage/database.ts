import { createRxDatabase } from 'rxdb/plugins/core';
import type { RxCollection, RxDatabase } from 'rxdb/plugins/core';
import { hashText } from '../domain/checksum';
import type { CreateSha256 } from '../domain/checksum';
import type { Services } from '../services/services';
import type { SqlConnection } from '../services/sql-connection';
import type { DocumentTable } from './document-table';
import { SCHEMAS } from './schemas';
import type { CollectionName, Documents } from './schemas';
import { SqlDatabase } from './sql-database';
import { createSqliteStorage } from './sqlite-storage';
import { TaskQueue } from './task-queue';

/** Stored as SQLite's `user_version`. Raise it with any schema version, so older apps refuse the file. */
const DATABASE_VERSION = 1;

type Collections = { [Name in CollectionName]: RxCollection<Documents[Name]> };

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`Database version ${storedVersion} is newer than supported version ${DATABASE_VERSION}`);
  }
}

export class Database {
  private readonly queue = new TaskQueue();

  constructor(
    readonly rxDatabase: RxDatabase<Collections>,
    readonly sql: SqlDatabase,
    readonly createSha256: CreateSha256,
  ) {}

  /**
   * Runs `task` after all earlier tasks, so its reads and its commit see one consistent state.
   * `task` must not call `runExclusive` or a command: it would wait for itself.
   */
  runExclusive<Value>(task: () => Promise<Value>): Promise<Value> {
    return this.queue.runTask(task);
  }

  getTable<Name extends CollectionName>(name: Name): DocumentTable<Documents[Name]> {
    return this.rxDatabase.collections[name].storageInstance.internals as DocumentTable<
      Documents[Name]
    >;
  }

  /** Calls `listener` once per changed collection after each commit. Returns the unsubscribe function. */
  subscribeToChanges(listener: () => void): () => void {
    const subscription = this.rxDatabase.eventBulks$.subscribe(listener);
    return () => {
      subscription.unsubscribe();
    };
  }

  close(): Promise<void> {
    return this.runExclusive(async () => {
      await this.rxDatabase.close();
      await this.sql.close();
    });
  }
}

type DatabaseServices = Pick<Services, 'openSqlConnection' | 'createSha256' | 'createId'>;

/** Never erases or recreates a file that it cannot open. */
export async function openDatabase(services: DatabaseServices): Promise<Database> {
  const connection = await services.openSqlConnection();
  let rxDatabase: RxDatabase<Collections> | undefined;
  try {
    const storedVersion = await readDatabaseVersion(connection);
    if (storedVersion > DATABASE_VERSION) throw new NewerDatabaseError(storedVersion);
    const sql = await SqlDatabase.open(connection);
    if (storedVersion < DATABASE_VERSION) {
      await connection.execute(`PRAGMA user_version = ${DATABASE_VERSION}`);
    }
    rxDatabase = await createRxDatabase<Collections>({
      // The connection selects the file. The name only has to be unique among open databases.
      name: `bench-record-${services.createId()}`,
      storage: createSqliteStorage(sql),
      multiInstance: false,
      // RxDB hashes only text when there are no attachments.
      hashFunction: (input) => Promise.resolve(hashText(input as string, services.createSha256)),
    });
    await rxDatabase.addCollections({
      boards: { schema: SCHEMAS.boards },
      testPoints: { schema: SCHEMAS.testPoints },
      sessions: { schema: SCHEMAS.sessions },
      snapshots: { schema: SCHEMAS.snapshots },
      readingSets: { schema: SCHEMAS.readingSets },
      settings: { schema: SCHEMAS.settings },
    });
    return new Database(rxDatabase, sql, services.createSha256);
  } catch (error) {
    await rxDatabase?.close();
    await connection.close();
    throw error;
  }
}

async function readDatabaseVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.execute('PRAGMA user_version');
  return Number(row?.user_version);
}
