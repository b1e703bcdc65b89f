import type { SessionContent } from '../../src/domain/types';
import { readBaseline } from '../../src/storage/baseline';
import { buildBoard, buildPoints, buildSealedSession, buildSession } from '../support/builders';
import { openSeededDevice } from '../support/seed';
import { tamperWithReadings } from '../support/tamper';

const POINTS = buildPoints(2);
const ENTRIES = ['3.3', '3.4'];
const DRAFT = buildSession(POINTS, ENTRIES);
const COMPLETED = buildSession(POINTS, ENTRIES, { state: 'completed' });
const BASELINE = buildSealedSession(POINTS, ENTRIES);
const BASELINE_ID = BASELINE.session.id;
const CLONE = buildSession(POINTS, [], { sourceSessionId: BASELINE_ID });

function openWithSessions(...sessions: SessionContent[]) {
  return openSeededDevice({ boards: [buildBoard()], points: POINTS, sessions });
}

test('uses the board’s baseline for a session without a source', async () => {
  const { database } = await openWithSessions(BASELINE);
  expect(await readBaseline(database, DRAFT.session)).toMatchObject({
    content: { session: { id: BASELINE_ID } },
  });
});

test('prefers the source to the board’s baseline', async () => {
  const source = buildSealedSession(POINTS, ENTRIES, { isBaseline: false });
  const { database } = await openWithSessions(BASELINE, source);
  const session = { ...CLONE.session, sourceSessionId: source.session.id };
  expect(await readBaseline(database, session)).toMatchObject({
    content: { session: { id: source.session.id } },
  });
});

test.each([
  ['sourceAbsent', DRAFT.session.id],
  ['sourceUnsealed', COMPLETED.session.id],
])('reports %s instead of falling back', async (kind, sourceSessionId) => {
  const { database } = await openWithSessions(BASELINE, COMPLETED);
  expect((await readBaseline(database, { ...CLONE.session, sourceSessionId })).kind).toBe(kind);
});

test('supplies no values from a record that fails verification', async () => {
  const { device, database } = await openWithSessions(BASELINE);
  await tamperWithReadings(device, BASELINE_ID);
  expect(await readBaseline(database, CLONE.session)).toEqual({
    kind: 'failed',
    title: 'Golden unit',
  });
});
