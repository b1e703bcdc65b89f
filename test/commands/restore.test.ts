import { readFileSync } from 'node:fs';
import { readProAccess } from '../../src/commands/context';
import { checkBackup } from '../../src/commands/restore';
import { deleteSession } from '../../src/commands/sessions';
import { readDocuments } from '../../src/storage/documents';
import { readSessionContent } from '../../src/storage/session-content';
import { createPickedFile } from '../fakes/fake-files';
import {
  buildBackupText,
  checkBackupText,
  ignoreProgress,
  mergeBackupText,
  replaceWithBackupText,
} from '../support/backups';
import {
  buildBoard,
  buildPoints,
  buildSealedSession,
  buildSession,
  OTHER_ID,
} from '../support/builders';
import { openSeededDevice, readBackupFixture } from '../support/seed';
import { readStoredRows } from '../support/stored-rows';

const SAMPLE = readBackupFixture('valid-sample');
const points = buildPoints(2);
const sealed = buildSealedSession(points, ['3.3', '3.3']);
const draft = buildSession(points, ['3.3']);
const SEED = {
  boards: [buildBoard({ name: 'Confidential Hub' })],
  points,
  sessions: [sealed, draft],
};
const laterDraft = buildSession(points, ['3.1', '3.2'], { id: draft.session.id });

describe('checkBackup', () => {
  test('changes no data', async () => {
    const { device, context } = await openSeededDevice(SEED);
    const rows = await readStoredRows(device);

    await checkBackupText(context, SAMPLE);

    expect(await readStoredRows(device)).toEqual(rows);
  });

  test.each([
    ['valid', SAMPLE],
    ['refused', '{}'],
  ])('discards the private copy of a %s file', async (_, text) => {
    const { context } = await openSeededDevice();
    const discard = jest.fn(async () => undefined);

    await checkBackup(context, { ...createPickedFile('a.json', text), discard }, ignoreProgress);

    expect(discard).toHaveBeenCalledTimes(1);
  });

  test('throws a read error instead of calling the file damaged', async () => {
    const { context } = await openSeededDevice();
    const readBytes = () => Promise.reject(new Error('EIO'));
    const file = { ...createPickedFile('a.json', SAMPLE), readBytes };

    await expect(checkBackup(context, file, ignoreProgress)).rejects.toThrow('EIO');
  });

  test('counts conflicting boards, points and sessions', async () => {
    const { context } = await openSeededDevice({ ...SEED, sessions: [sealed] });

    const { merge } = await checkBackupText(context, buildBackupText(SEED));

    expect(merge.conflicts).toEqual({ boardCount: 1, pointCount: 2, sessionCount: 1 });
  });

  test('names only the sessions whose two copies differ', async () => {
    const { context } = await openSeededDevice(SEED);
    const text = buildBackupText({ ...SEED, sessions: [sealed, laterDraft] });

    const { merge } = await checkBackupText(context, text);

    expect(merge.differingSessions).toEqual([
      { id: draft.session.id, title: 'Unit 1', isDamaged: false },
    ]);
  });

  test('marks a session that is damaged on the device and intact in the file', async () => {
    const { context } = await openSeededDevice({
      ...SEED,
      sessions: [{ ...sealed, readings: [] }],
    });

    const { merge } = await checkBackupText(context, buildBackupText(SEED));

    expect(merge.differingSessions).toMatchObject([{ title: 'Golden unit', isDamaged: true }]);
  });
});

describe('mergeBackup', () => {
  test('imports none of the file’s readings for a session that is on the device', async () => {
    const { context, database } = await openSeededDevice(SEED);

    await mergeBackupText(context, buildBackupText({ ...SEED, sessions: [laterDraft] }));

    expect(await readSessionContent(database, draft.session.id)).toMatchObject(draft);
  });

  test('ignores the free board limit', async () => {
    const { context, database } = await openSeededDevice(SEED);

    await mergeBackupText(context, readBackupFixture('valid-edge-cases'));

    expect(await readDocuments(database, 'boards')).toHaveLength(3);
  });

  test('leaves a sealed session verified when it loses the baseline', async () => {
    const { context, database } = await openSeededDevice(SEED);
    const incoming = buildSealedSession(points, ['3.2']);

    await mergeBackupText(context, buildBackupText({ ...SEED, sessions: [incoming] }));

    expect(await readSessionContent(database, incoming.session.id)).toMatchObject({
      integrity: 'verified',
      session: { isBaseline: false },
    });
  });

  test('protects a record that an incoming session on another board references', async () => {
    const { context } = await openSeededDevice(SEED);
    const board = buildBoard({ id: OTHER_ID });
    const clone = buildSession([], [], { boardId: board.id, sourceSessionId: sealed.session.id });

    await mergeBackupText(context, buildBackupText({ boards: [board], sessions: [clone] }));

    expect(await deleteSession(context, sealed.session.id)).toMatchObject({ kind: 'referenced' });
  });
});

describe('replaceWithBackup', () => {
  test('takes the file’s copy of a session that is on the device', async () => {
    const { context, database } = await openSeededDevice(SEED);

    await replaceWithBackupText(context, buildBackupText({ ...SEED, sessions: [laterDraft] }));

    expect(await readSessionContent(database, draft.session.id)).toMatchObject(laterDraft);
  });

  test('leaves no trace of the erased records in the database file', async () => {
    const { device, context } = await openSeededDevice(SEED);

    await replaceWithBackupText(context, SAMPLE);

    const content = readFileSync(device.databasePath, 'latin1');
    const traces = ['Confidential Hub', sealed.session.id, draft.session.id, points[0]?.id ?? ''];
    expect(traces.filter((trace) => content.includes(trace))).toEqual([]);
  });

  test('keeps the entitlement', async () => {
    const { context } = await openSeededDevice({ ...SEED, isPro: true });

    await replaceWithBackupText(context, SAMPLE);

    expect(await readProAccess(context)).toBe(true);
  });

  test('computes the counts that the session list shows', async () => {
    const { context, database } = await openSeededDevice();

    await replaceWithBackupText(context, buildBackupText({ ...SEED, sessions: [laterDraft] }));

    expect(await readDocuments(database, 'sessions')).toMatchObject([
      { summary: { counts: { pass: 1, fail: 1, missing: 0 } } },
    ]);
  });
});
