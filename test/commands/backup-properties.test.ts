import fc from 'fast-check';
import { sortById } from '../../src/domain/checksum';
import type { Database } from '../../src/storage/database';
import { readDocuments } from '../../src/storage/documents';
import {
  backUpToText,
  mergeBackupText,
  readBackupContent,
  replaceWithBackupText,
} from '../support/backups';
import type { BackupJson } from '../support/backups';
import { commandSequenceArbitrary, runCommandSequence } from '../support/command-sequences';
import type { CommandStep } from '../support/command-sequences';
import { openSeededDevice } from '../support/seed';
import { readStoredRows } from '../support/stored-rows';
import { disposeDevices } from '../support/test-device';

const RUN_OPTIONS = { seed: 20270108, numRuns: 12 };

/** Returns every record, with the derived summaries, in an order independent of history. */
async function readRecords(database: Database) {
  const readingSets = await readDocuments(database, 'readingSets');
  return {
    boards: sortById(await readDocuments(database, 'boards')),
    testPoints: sortById(await readDocuments(database, 'testPoints')),
    sessions: sortById(await readDocuments(database, 'sessions')),
    snapshots: sortById(await readDocuments(database, 'snapshots')),
    readingSets: sortById(readingSets).map(({ readings }) => sortById(readings)),
  };
}

test('any data that the commands produce restores identically on another device', async () => {
  const property = fc.asyncProperty(commandSequenceArbitrary, async (steps) => {
    const source = await openSeededDevice();
    await runCommandSequence(source.device, source.context, steps);
    const target = await openSeededDevice();

    await replaceWithBackupText(target.context, await backUpToText(source.context));

    expect(await readRecords(target.database)).toEqual(await readRecords(source.database));
  });

  await fc.assert(property.afterEach(disposeDevices), RUN_OPTIONS);
});

describe('merging two devices that diverged from shared data', () => {
  const historiesArbitrary = fc.record({
    shared: commandSequenceArbitrary,
    local: commandSequenceArbitrary,
    remote: commandSequenceArbitrary,
  });

  /** Returns the local device before the merge, and the remote device's backup. */
  async function divergeDevices(histories: Record<'shared' | 'local' | 'remote', CommandStep[]>) {
    const local = await openSeededDevice();
    const remote = await openSeededDevice();
    await runCommandSequence(local.device, local.context, histories.shared);
    await replaceWithBackupText(remote.context, await backUpToText(local.context));
    // The first step creates a board. Without it, the steps act on the shared boards.
    await runCommandSequence(local.device, local.context, histories.local.slice(1));
    await runCommandSequence(remote.device, remote.context, histories.remote.slice(1));
    return { ...local, remoteText: await backUpToText(remote.context) };
  }

  function assertForDivergedDevices(
    check: (diverged: Awaited<ReturnType<typeof divergeDevices>>) => Promise<void>,
  ) {
    const property = fc.asyncProperty(historiesArbitrary, async (histories) =>
      check(await divergeDevices(histories)),
    );
    return fc.assert(property.afterEach(disposeDevices), RUN_OPTIONS);
  }

  test('leaves a database whose own backup restores', () =>
    assertForDivergedDevices(async ({ context, remoteText }) => {
      await mergeBackupText(context, remoteText);

      expect(await readBackupContent(await backUpToText(context))).toMatchObject({ kind: 'valid' });
    }));

  test('changes no record that was on the device', () =>
    assertForDivergedDevices(async ({ context, remoteText }) => {
      const before: BackupJson = JSON.parse(await backUpToText(context));

      await mergeBackupText(context, remoteText);

      expect(JSON.parse(await backUpToText(context))).toMatchObject({
        boards: expect.arrayContaining(before.boards),
        testPoints: expect.arrayContaining(before.testPoints),
        sessions: expect.arrayContaining(before.sessions),
        readings: expect.arrayContaining(before.readings),
      });
    }));

  test('changes nothing the second time', () =>
    assertForDivergedDevices(async ({ device, context, remoteText }) => {
      await mergeBackupText(context, remoteText);
      const rows = await readStoredRows(device);

      await mergeBackupText(context, remoteText);

      expect(await readStoredRows(device)).toEqual(rows);
    }));
});
