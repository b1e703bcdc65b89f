import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { CommandContext } from '../../src/commands/context';
import type { Sha256 } from '../../src/domain/checksum';
import type { Services } from '../../src/services/services';
import type { SqlValue } from '../../src/services/sql-connection';
import { openDatabase } from '../../src/storage/database';
import type { Database } from '../../src/storage/database';
import { FakeFiles } from '../fakes/fake-files';
import { FakePurchaseStore } from '../fakes/fake-purchase-store';
import { openLibsqlConnection } from './libsql-connection';

export function createSha256(): Sha256 {
  const hash = createHash('sha256');
  return { update: (text) => void hash.update(text), digestHex: () => hash.digest('hex') };
}

const liveDevices = new Set<TestDevice>();
let deviceCount = 0;

/** One installation: a real SQLite file, a settable clock, deterministic ids and fake services. */
export class TestDevice {
  readonly directory = mkdtempSync(path.join(tmpdir(), 'bench-record-'));
  readonly databasePath = path.join(this.directory, 'bench-record.sqlite');
  readonly files = new FakeFiles();
  readonly purchaseStore = new FakePurchaseStore(() => this.currentTime);
  currentTime = new Date('2027-01-08T14:32:00.000Z');
  isKeptAwake = false;
  clipboardText = '';
  /** Awaited before each SQL statement of the app. Throw from it to inject a storage failure. */
  beforeStatement: (sql: string) => unknown = () => undefined;
  private readonly deviceIndex = deviceCount++;
  private idCount = 0;
  private databases: Database[] = [];

  readonly services: Services = {
    openSqlConnection: async () => {
      const connection = openLibsqlConnection(this.databasePath);
      return {
        execute: async (sql, parameters) => {
          await this.beforeStatement(sql);
          return connection.execute(sql, parameters);
        },
        close: () => connection.close(),
      };
    },
    createSha256,
    createId: () => this.createId(),
    getCurrentTime: () => this.currentTime,
    decimalSeparator: '.',
    files: this.files,
    purchaseStore: this.purchaseStore,
    setKeepAwake: (isEnabled) => void (this.isKeptAwake = isEnabled),
    copyText: (text) => void (this.clipboardText = text),
  };

  constructor() {
    liveDevices.add(this);
  }

  /** RxDB allows two open databases at a time, the rendered app's included. */
  async openContext(): Promise<CommandContext> {
    const database = await openDatabase(this.services);
    this.databases.push(database);
    return { database, services: this.services };
  }

  async closeContexts() {
    for (const database of this.databases.splice(0)) await database.close();
  }

  /** Runs `sql` on a second connection, as an outside editor of the file would. */
  async executeSql(sql: string, parameters: SqlValue[] = []) {
    const connection = openLibsqlConnection(this.databasePath);
    try {
      return await connection.execute(sql, parameters);
    } finally {
      await connection.close();
    }
  }

  async dispose() {
    liveDevices.delete(this);
    this.beforeStatement = () => undefined;
    await this.closeContexts();
    rmSync(this.directory, { recursive: true, force: true });
  }

  /** Hashing the counter keeps ids reproducible without making them sorted. */
  private createId() {
    const hex = createHash('sha256').update(`${this.deviceIndex}:${this.idCount++}`).digest('hex');
    return hex.slice(0, 32).replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
  }
}

export async function disposeDevices() {
  for (const device of [...liveDevices]) await device.dispose();
}
