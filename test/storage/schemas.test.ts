import { addRxPlugin, createRxDatabase, fillWithDefaultSettings } from 'rxdb/plugins/core';
import type { RxJsonSchema } from 'rxdb/plugins/core';
import { checkSchema } from 'rxdb/plugins/dev-mode';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import { getValidator } from 'rxdb/plugins/validate-ajv';
import { hashText } from '../../src/domain/checksum';
import { SCHEMAS } from '../../src/storage/schemas';
import { SqlDatabase } from '../../src/storage/sql-database';
import { createSqliteStorage } from '../../src/storage/sqlite-storage';
import { mergeBackupText } from '../support/backups';
import { openSeededDevice, readBackupFixture, readFixtureSeed } from '../support/seed';
import { readStoredRows } from '../support/stored-rows';
import { createSha256 } from '../support/test-device';
import type { TestDevice } from '../support/test-device';
import { createVersion1Device } from '../support/version-1-device';

const SCHEMA_ENTRIES = Object.entries(SCHEMAS) as [string, RxJsonSchema<unknown>][];

test.each(SCHEMA_ENTRIES)('the schema of %s passes RxDB’s own checks', (_, schema) => {
  expect(() => checkSchema(schema)).not.toThrow();
});

test.each(SCHEMA_ENTRIES)('stored documents of %s match their schema', async (name, schema) => {
  const { device, context } = await openSeededDevice({ isPro: true });
  await mergeBackupText(context, readBackupFixture('valid-edge-cases'));
  const validate = getValidator(fillWithDefaultSettings(schema));

  const documents = (await readStoredRows(device))[name] ?? [];

  expect(documents).not.toHaveLength(0);
  expect(documents.flatMap((document) => validate(document))).toEqual([]);
});

describe('a schema migration in a later version', () => {
  beforeAll(() => addRxPlugin(RxDBMigrationSchemaPlugin));

  /** Opens the file as an app whose boards have gained a `customer` field. */
  async function migrateBoards(device: TestDevice, migrateBoard: (board: object) => object) {
    const sql = await SqlDatabase.open(await device.services.openSqlConnection());
    const rxDatabase = await createRxDatabase({
      name: `later-version-${device.services.createId()}`,
      storage: createSqliteStorage(sql),
      multiInstance: false,
      hashFunction: async (input) => hashText(String(input), createSha256),
    });
    const properties = { ...SCHEMAS.boards.properties, customer: { type: 'string' } };
    try {
      await rxDatabase.addCollections({
        boards: {
          schema: { ...SCHEMAS.boards, version: 1, properties },
          migrationStrategies: { 1: migrateBoard },
        },
      });
    } finally {
      await rxDatabase.close();
      await sql.close();
    }
  }

  function addCustomer(board: object) {
    return { ...board, customer: 'None' };
  }

  async function readMigratedBoards(device: TestDevice) {
    const rows = await device.executeSql('SELECT data FROM "boards-1" ORDER BY id');
    return rows.map(({ data }) => JSON.parse(String(data)));
  }

  const EXPECTED_BOARDS = readFixtureSeed('valid-edge-cases').boards.map(addCustomer);

  test('converts every document', async () => {
    const device = createVersion1Device();

    await migrateBoards(device, addCustomer);

    expect(await readMigratedBoards(device)).toMatchObject(EXPECTED_BOARDS);
  });

  test('drops the table of the old schema version', async () => {
    const device = createVersion1Device();

    await migrateBoards(device, addCustomer);

    expect(
      await device.executeSql(`SELECT name FROM sqlite_master WHERE name = 'boards-0'`),
    ).toEqual([]);
  });

  test('loses no document when its first attempt fails', async () => {
    const device = createVersion1Device();
    const failedAttempt = migrateBoards(device, () => {
      throw new Error('Migration failed');
    });
    await expect(failedAttempt).rejects.toThrow();

    await migrateBoards(device, addCustomer);

    expect(await readMigratedBoards(device)).toMatchObject(EXPECTED_BOARDS);
  });
});
