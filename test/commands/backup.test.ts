import { createBackup, recordBackupTime } from '../../src/commands/backup';
import { readSettings } from '../../src/storage/settings';
import {
  backUpToText,
  checkBackupText,
  ignoreProgress,
  replaceWithBackupText,
} from '../support/backups';
import { buildBoard, buildPoints, buildSealedSession, buildSession } from '../support/builders';
import { openSeededDevice, readBackupFixture } from '../support/seed';
import { tamperWithReadings } from '../support/tamper';

const points = buildPoints(2);
const sealed = buildSealedSession(points, ['3.3']);
const clone = buildSession(points, ['3.4'], { sourceSessionId: sealed.session.id });
const SEED = { boards: [buildBoard()], points, sessions: [sealed, clone] };

const EDIT_READING_SQL = `UPDATE "readingSets-0" SET data = json_set(data, ?, ?) WHERE id = ?`;

test.each(['valid-sample', 'valid-edge-cases'])('writes %s back byte for byte', async (name) => {
  const text = readBackupFixture(name);
  const { device, context } = await openSeededDevice();
  device.currentTime = new Date(JSON.parse(text).createdAt);
  await replaceWithBackupText(context, text);

  expect(await backUpToText(context)).toBe(text);
});

test('names the file after the local date', async () => {
  const { device, context } = await openSeededDevice(SEED);
  device.currentTime = new Date(2027, 0, 8, 23, 59);

  await backUpToText(context);

  expect(device.files.sharedFiles).toMatchObject([
    { name: 'bench-record-20270108.json', mimeType: 'application/json' },
  ]);
});

test('leaves the entitlement out of the file', async () => {
  const { context } = await openSeededDevice({ ...SEED, isPro: true });

  expect(await backUpToText(context)).not.toContain('pro_lifetime');
});

test.each([
  ['a sealed session that fails verification', sealed, '$.readings[0].value', 3.2],
  ['a draft with a malformed reading', clone, '$.readings[0].value', 'high'],
  [
    'a draft with a reading of an unknown point',
    clone,
    '$.readings[0].testPointId',
    sealed.session.id,
  ],
])('names %s instead of writing a file', async (_, { session }, path, value) => {
  const { device, context } = await openSeededDevice(SEED);
  await device.executeSql(EDIT_READING_SQL, [path, value, session.id]);

  expect(await createBackup(context, ignoreProgress)).toEqual({
    kind: 'damagedSessions',
    sessions: [{ id: session.id, title: session.title, boardName: 'Sensor Hub' }],
  });
});

test('writes a restorable file without a damaged session that a clone references', async () => {
  const { device, context } = await openSeededDevice(SEED);
  await tamperWithReadings(device, sealed.session.id);

  const text = await backUpToText(context, [sealed.session.id]);

  expect((await checkBackupText(context, text)).contents.sessions).toEqual([clone]);
});

test('names a damaged point instead of writing a file that would be refused', async () => {
  const { context } = await openSeededDevice({ ...SEED, points: buildPoints(1, { tolValue: -1 }) });

  expect(await createBackup(context, ignoreProgress)).toEqual({
    kind: 'damagedBoard',
    detail: 'Test point TP1 of board “Sensor Hub” is damaged.',
  });
});

test('reports progress that never decreases and ends at 1', async () => {
  const { context } = await openSeededDevice(SEED);
  const fractions: number[] = [];

  await createBackup(context, (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
});

test('keeps the entitlement when it records the time of a backup', async () => {
  const { context, database } = await openSeededDevice({ isPro: true });

  await recordBackupTime(context, '2027-01-08T14:32:00.000Z');

  expect(await readSettings(database)).toMatchObject({
    lastBackupAt: '2027-01-08T14:32:00.000Z',
    entitlement: { tier: 'pro' },
  });
});
