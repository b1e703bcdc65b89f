import { readFileSync } from 'node:fs';
import { createBoard, deleteBoard, updateBoard } from '../../src/commands/boards';
import { readBoardOverviews } from '../../src/storage/board-overviews';
import { readBoard, readSessions } from '../../src/storage/queries';
import { buildBoard, buildPoints, buildSealedSession, buildSession } from '../support/builders';
import { openSeededDevice } from '../support/seed';

const BOARD = buildBoard();
const POINTS = buildPoints(3);
const FIELDS = {
  name: 'Rev A',
  revisionLabel: '',
  notes: '',
  outlineWidth: 100,
  outlineHeight: 60,
};

test('stores a name trimmed, well-formed and in NFC', async () => {
  const { context, database } = await openSeededDevice();
  await createBoard(context, { ...FIELDS, name: ' Cafe\u0301 \uD800 ' });
  const [overview] = await readBoardOverviews(database);
  expect(overview?.board.name).toBe('Caf\u00E9 \uFFFD');
});

test.each([
  ['name', '  '],
  ['name', 'x'.repeat(81)],
  ['revisionLabel', 'x'.repeat(41)],
  ['notes', 'x'.repeat(2001)],
  ['outlineWidth', 0.9],
  ['outlineHeight', 2000.1],
  ['outlineHeight', NaN],
])('refuses an out-of-range %s (case %#)', async (field, value) => {
  const { context } = await openSeededDevice();
  expect(await createBoard(context, { ...FIELDS, [field]: value })).toMatchObject({
    kind: 'invalid',
    errors: [{ field }],
  });
});

test('creates only one of two boards that a free user requests at once', async () => {
  const { context } = await openSeededDevice();
  const results = await Promise.all([createBoard(context, FIELDS), createBoard(context, FIELDS)]);
  expect(results.map(({ kind }) => kind)).toEqual(['ok', 'proRequired']);
});

test('creates a second board with Pro', async () => {
  const { context } = await openSeededDevice({ boards: [BOARD], isPro: true });
  expect((await createBoard(context, FIELDS)).kind).toBe('ok');
});

test('keeps the CAD origin when a board is edited', async () => {
  const board = buildBoard({ cadOriginX: 10, cadOriginY: -20 });
  const { context, database } = await openSeededDevice({ boards: [board] });
  await updateBoard(context, board.id, FIELDS);
  expect(await readBoard(database, board.id)).toMatchObject({ cadOriginX: 10, cadOriginY: -20 });
});

test('refuses to delete a board with a referenced record, and names the record', async () => {
  const baseline = buildSealedSession(POINTS);
  const clone = buildSession(POINTS, [], { sourceSessionId: baseline.session.id });
  const { context } = await openSeededDevice({ boards: [BOARD], sessions: [baseline, clone] });
  expect(await deleteBoard(context, BOARD.id)).toEqual({
    kind: 'protected',
    sessions: [{ title: 'Golden unit', referenceCount: 1 }],
  });
});

test('leaves no text of a deleted board in the database file', async () => {
  const points = buildPoints(200, { signalName: 'CONFIDENTIAL' });
  const { device, context } = await openSeededDevice({
    boards: [buildBoard({ notes: 'CONFIDENTIAL' })],
    points,
    sessions: [buildSealedSession(points, ['3.3'], { title: 'CONFIDENTIAL' })],
  });
  await deleteBoard(context, BOARD.id);
  expect(readFileSync(device.databasePath).includes('CONFIDENTIAL')).toBe(false);
});

test('deletes a board even when VACUUM fails', async () => {
  const { device, context, database } = await openSeededDevice({
    boards: [BOARD],
    sessions: [buildSession(POINTS)],
  });
  device.beforeStatement = (sql) => {
    if (sql === 'VACUUM') throw new Error('SQLITE_FULL');
  };
  await deleteBoard(context, BOARD.id);
  expect(await readSessions(database, BOARD.id)).toEqual([]);
});
