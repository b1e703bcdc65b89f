import { spawnSync } from 'node:child_process';
import { readSessionContent } from '../../src/storage/session-content';
import { backUpToText } from '../support/backups';
import { buildBoard, buildPoint, buildSession } from '../support/builders';
import type { KilledCommand } from '../support/killed-process';
import { openSeededDevice, readBackupFixture, readFixtureSeed } from '../support/seed';
import type { TestDevice } from '../support/test-device';

/** Closes the device's database, runs `command` in a process that is killed, and reopens it. */
async function runKilledProcess(device: TestDevice, command: KilledCommand) {
  await device.closeContexts();
  const script = require.resolve('../support/killed-process');
  const { signal, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', script, device.databasePath, JSON.stringify(command)],
    // The child's temporary files are then removed with the device.
    { encoding: 'utf8', env: { ...process.env, TMPDIR: device.directory } },
  );
  if (signal !== 'SIGKILL') throw new Error(`The child process was not killed: ${stderr}`);
  return device.openContext();
}

test.each([
  ['among the deletions', 'DELETE', 3],
  ['after the last deletion', 'INSERT', 1],
  ['among the insertions', 'INSERT', 7],
  ['just before the commit', 'COMMIT', 1],
])('reopens to the old state after a kill %s of Replace all', async (_, prefix, occurrence) => {
  const { device, context } = await openSeededDevice(readFixtureSeed('valid-edge-cases'));
  const oldText = await backUpToText(context);

  const reopened = await runKilledProcess(device, { name: 'replaceAll', prefix, occurrence });

  expect(await backUpToText(reopened)).toBe(oldText);
});

test('reopens to the new state after a kill just after the commit of Replace all', async () => {
  const { device } = await openSeededDevice(readFixtureSeed('valid-edge-cases'));
  const sampleText = readBackupFixture('valid-sample');
  device.currentTime = new Date(JSON.parse(sampleText).createdAt);

  const reopened = await runKilledProcess(device, {
    name: 'replaceAll',
    prefix: 'VACUUM',
    occurrence: 1,
  });

  expect(await backUpToText(reopened)).toBe(sampleText);
});

test('keeps a reading when the process is killed the moment that it is saved', async () => {
  const point = buildPoint();
  const draft = buildSession([point]);
  const { device } = await openSeededDevice({ boards: [buildBoard()], sessions: [draft] });
  const entry = { pointId: point.id, text: '3.300', skipped: false, note: '' };

  const { database } = await runKilledProcess(device, {
    name: 'saveReading',
    sessionId: draft.session.id,
    entry,
  });

  expect(await readSessionContent(database, draft.session.id)).toMatchObject({
    readings: [{ enteredText: '3.300', result: 'pass' }],
  });
});
