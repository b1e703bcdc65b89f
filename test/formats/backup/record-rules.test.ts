import type { Seed } from '../../support/seed';
import {
  buildBackupJson,
  buildBackupText,
  formatWithChecksum,
  readBackupContent,
} from '../../support/backups';
import {
  buildBoard,
  buildPoint,
  buildPoints,
  buildSealedSession,
  buildSession,
  OTHER_ID,
} from '../../support/builders';

type ArrayName = 'boards' | 'testPoints' | 'sessions' | 'readings';

const TIME = '2027-01-07T10:00:00.000Z';
const boards = [buildBoard()];
const points = buildPoints(2);
const draft = buildSession(points, ['3.3', '3.4']);
const SEED = { boards, points, sessions: [draft] };

/** Reads a file with a correct checksum whose first record in `arrayName` has `fields` changed. */
function readWithFields(arrayName: ArrayName, fields: object) {
  const file = buildBackupJson(SEED);
  Object.assign(file[arrayName][0] ?? {}, fields);
  return readBackupContent(formatWithChecksum(file));
}

describe('the schema check', () => {
  test.each<[string, ArrayName, object]>([
    ['an unknown field', 'boards', { colour: 'green' }],
    ['a missing field', 'boards', { notes: undefined }],
    ['a name of 81 characters', 'boards', { name: 'x'.repeat(81) }],
    ['a lone surrogate', 'boards', { name: '\ud83d' }],
    ['a time in month 13', 'boards', { createdAt: '2027-13-01T00:00:00.000Z' }],
    ['an upper-case id', 'testPoints', { id: OTHER_ID.toUpperCase() }],
    ['a number written as text', 'testPoints', { nominal: '3.3' }],
    ['x without y', 'testPoints', { y: null }],
    ['a percentage without a nominal', 'testPoints', { nominal: null }],
    ['a negative tolerance', 'testPoints', { tolValue: -1 }],
    ['a percentage above 1000', 'testPoints', { tolValue: 1001 }],
    ['a minimum beside a percentage', 'testPoints', { minValue: 3 }],
    ['a tolerance on a record-only point', 'testPoints', { tolType: 'none' }],
    ['a range without bounds', 'testPoints', { tolType: 'range', tolValue: null }],
    [
      'a reversed range',
      'testPoints',
      { tolType: 'range', tolValue: null, minValue: 2, maxValue: 1 },
    ],
    ['a value together with skipped', 'readings', { skipped: true }],
    ['a value together with OL', 'readings', { overRange: true }],
    ['typed text without a value', 'readings', { value: null }],
    ['an archived session without a previous state', 'sessions', { state: 'archived' }],
    ['a sealed draft', 'sessions', { adoptedAt: TIME }],
    [
      'a checksum without an adoption time',
      'sessions',
      { state: 'adopted', checksum: 'a'.repeat(64) },
    ],
    ['a missing board snapshot', 'sessions', { boardSnapshot: null }],
    ['a null snapshot point', 'sessions', { pointSnapshot: [null] }],
    ['bad limits in a snapshot', 'sessions', { pointSnapshot: [buildPoint({ tolValue: null })] }],
  ])('refuses %s', async (_, arrayName, fields) => {
    expect(await readWithFields(arrayName, fields)).toMatchObject({
      problem: { reason: 'schema', detail: expect.stringContaining(`${arrayName}[0]`) },
    });
  });

  test.each([
    ['an unknown top-level field', { entitlement: { tier: 'pro' } }],
    ['a missing array', { readings: undefined }],
    ['schema version 0', { schemaVersion: 0 }],
    ['a creation time without milliseconds', { createdAt: '2027-01-04T09:00:00Z' }],
  ])('refuses %s', async (_, fields) => {
    const text = formatWithChecksum({ ...buildBackupJson(SEED), ...fields });

    expect(await readBackupContent(text)).toMatchObject({ problem: { reason: 'schema' } });
  });

  test.each<[string, ArrayName, object]>([
    ['an empty session title', 'sessions', { title: '' }],
    ['a source that is not in the file', 'sessions', { sourceSessionId: OTHER_ID }],
    [
      'a previous state left on an unarchived session',
      'sessions',
      { state: 'completed', prevState: 'completed' },
    ],
    ['a repeated order', 'testPoints', { order: 1 }],
    ['an empty unit and signal name', 'testPoints', { unit: '', signalName: '' }],
    ['a percentage of a zero nominal', 'testPoints', { nominal: 0 }],
    ['a range with a nominal', 'testPoints', { tolType: 'range', tolValue: null, minValue: 3 }],
    ['a note without a value', 'readings', { value: null, enteredText: '', note: 'No access' }],
  ])('accepts %s', async (_, arrayName, fields) => {
    expect(await readWithFields(arrayName, fields)).toMatchObject({ kind: 'valid' });
  });
});

describe('the reference check', () => {
  test.each<[string, ArrayName, object]>([
    ['a point without its board', 'testPoints', { boardId: OTHER_ID }],
    ['a session without its board', 'sessions', { boardId: OTHER_ID }],
    ['a reading without its session', 'readings', { sessionId: OTHER_ID }],
    ['a reading of a point outside the snapshot', 'readings', { testPointId: OTHER_ID }],
    ['two readings of one point', 'readings', { testPointId: points[1]?.id }],
    ['a repeated point id', 'testPoints', { id: points[1]?.id }],
    ['a point listed twice in a snapshot', 'sessions', { pointSnapshot: [...points, ...points] }],
    ['designators that differ only in case and spaces', 'testPoints', { refDes: ' tp2' }],
    ['an unsealed baseline', 'sessions', { isBaseline: true }],
  ])('refuses %s', async (_, arrayName, fields) => {
    expect(await readWithFields(arrayName, fields)).toMatchObject({
      problem: { reason: 'reference' },
    });
  });

  test.each<[string, Seed]>([
    ['a repeated board id', { boards: [buildBoard(), buildBoard()] }],
    [
      'a repeated session id',
      { boards, sessions: [buildSession(points, [], { id: draft.session.id }), draft] },
    ],
    [
      'two baselines',
      { boards, sessions: [buildSealedSession(points), buildSealedSession(points)] },
    ],
    ['501 active points', { boards, points: buildPoints(501) }],
  ])('refuses %s', async (_, seed) => {
    expect(await readBackupContent(buildBackupText(seed))).toMatchObject({
      problem: { reason: 'reference' },
    });
  });

  test('counts archived points neither toward the limit nor as duplicates', async () => {
    const seed = { boards, points: [...buildPoints(500), buildPoint({ archived: true })] };

    expect(await readBackupContent(buildBackupText(seed))).toMatchObject({ kind: 'valid' });
  });
});

describe('results and seals', () => {
  test('recomputes the result of an unsealed reading', async () => {
    const result = await readWithFields('readings', { value: 9, enteredText: '9', result: 'pass' });

    expect(result).toHaveProperty('contents.sessions.0.readings.0.result', 'fail');
  });

  test('refuses an adopted session whose checksum was removed', async () => {
    expect(await readWithFields('sessions', { state: 'adopted', adoptedAt: TIME })).toMatchObject({
      problem: { reason: 'sessionChecksum', title: 'Unit 1' },
    });
  });
});
