import { readFileSync, writeFileSync } from 'node:fs';
import { readProAccess } from '../../src/commands/context';
import { commitChanges } from '../../src/storage/commit-changes';
import { NewerDatabaseError } from '../../src/storage/database';
import { readDocument, readDocuments } from '../../src/storage/documents';
import { backUpToText } from '../support/backups';
import { buildBoard, OTHER_ID } from '../support/builders';
import { openSeededDevice, readBackupFixture } from '../support/seed';
import { failStatement } from '../support/stored-rows';
import { TestDevice } from '../support/test-device';
import { createVersion1Device } from '../support/version-1-device';

describe('a version 1 database', () => {
  test('opens with every record intact', async () => {
    const text = readBackupFixture('valid-edge-cases');
    const device = createVersion1Device();
    device.currentTime = new Date(JSON.parse(text).createdAt);

    expect(await backUpToText(await device.openContext())).toBe(text);
  });

  test('opens with its entitlement', async () => {
    expect(await readProAccess(await createVersion1Device().openContext())).toBe(true);
  });
});

describe('a database that cannot be opened', () => {
  test('is left byte-identical when a newer version wrote it', async () => {
    const device = createVersion1Device();
    await device.executeSql('PRAGMA user_version = 2');
    const bytes = readFileSync(device.databasePath);

    await expect(device.openContext()).rejects.toThrow(NewerDatabaseError);

    expect(readFileSync(device.databasePath).equals(bytes)).toBe(true);
  });

  test('is left byte-identical when it is corrupt', async () => {
    const device = new TestDevice();
    const content = 'Not a database. '.repeat(512);
    writeFileSync(device.databasePath, content);

    await expect(device.openContext()).rejects.toThrow();

    expect(readFileSync(device.databasePath, 'utf8')).toBe(content);
  });

  test.each([
    ['a new installation', () => new TestDevice(), 0],
    ['an existing database', createVersion1Device, 2],
  ])('opens on a retry after any statement fails, for %s', async (_, createDevice, boardCount) => {
    for (let statementIndex = 0; ; statementIndex++) {
      const device = createDevice();
      const injection = failStatement(device, statementIndex);
      await device.openContext().catch(() => undefined);
      await device.closeContexts();
      if (injection.failedSql === null) break;

      const { database } = await device.openContext();

      expect(await readDocuments(database, 'boards')).toHaveLength(boardCount);
      await device.dispose();
    }
  });
});

describe('runExclusive', () => {
  test('loses no update when read-modify-write tasks overlap', async () => {
    const board = buildBoard();
    const { database } = await openSeededDevice({ boards: [board] });
    function appendNote(text: string) {
      return database.runExclusive(async () => {
        const notes = (await readDocument(database, 'boards', board.id))?.notes + text;
        await commitChanges(database, [{ collection: 'boards', put: [{ ...board, notes }] }]);
      });
    }

    await Promise.all(['a', 'b', 'c'].map(appendNote));

    expect(await readDocument(database, 'boards', board.id)).toMatchObject({ notes: 'abc' });
  });

  test('runs the next task after one fails', async () => {
    const { database } = await openSeededDevice();
    await database.runExclusive(() => Promise.reject(new Error('Failed'))).catch(() => undefined);

    expect(await database.runExclusive(async () => 'next')).toBe('next');
  });
});

describe('commitChanges', () => {
  test('refuses an id that is both put and removed', async () => {
    const board = buildBoard();
    const { database } = await openSeededDevice();

    await expect(
      commitChanges(database, [{ collection: 'boards', put: [board], removeIds: [board.id] }]),
    ).rejects.toThrow('duplicate id');
  });

  test('makes a concurrent read wait for the whole transaction', async () => {
    const { database } = await openSeededDevice();
    const boards = [buildBoard(), buildBoard({ id: OTHER_ID })];
    let firstRead: Promise<unknown> | undefined;

    await commitChanges(
      database,
      boards.map((board) => ({ collection: 'boards', put: [board] })),
      async () => void (firstRead ??= readDocuments(database, 'boards')),
    );

    expect(await firstRead).toHaveLength(2);
  });

  test('keeps the old state when the disk fills up', async () => {
    const board = buildBoard();
    const { database } = await openSeededDevice({ boards: [board] });
    await database.sql.selectRows('PRAGMA max_page_count = 1', []);
    const largeBoard = { ...board, notes: 'x'.repeat(100_000) };

    await expect(
      commitChanges(database, [{ collection: 'boards', put: [largeBoard] }]),
    ).rejects.toThrow('full');

    expect(await readDocuments(database, 'boards')).toEqual([board]);
  });
});
