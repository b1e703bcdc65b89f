import { updateBoard } from '../../src/commands/boards';
import {
  adoptSession,
  archiveSession,
  cloneSession,
  completeSession,
  deleteSession,
  reopenSession,
  startSession,
  unarchiveSession,
  updateSessionDetails,
} from '../../src/commands/sessions';
import type { SessionContent } from '../../src/domain/types';
import { readSessions } from '../../src/storage/queries';
import { readSessionContent } from '../../src/storage/session-content';
import {
  buildBoard,
  buildPoint,
  buildPoints,
  buildSealedSession,
  buildSession,
} from '../support/builders';
import { openSeededDevice } from '../support/seed';
import { tamperWithReadings } from '../support/tamper';

const BOARD = buildBoard();
const POINTS = buildPoints(2);
const ENTRIES = ['3.3', '3.4'];
const DETAILS = { title: 'Renamed', serialNumber: '', operator: '', instrument: '', notes: '' };

const SESSIONS = {
  draft: buildSession(POINTS, ENTRIES),
  completed: buildSession(POINTS, ENTRIES, { state: 'completed' }),
  adopted: buildSealedSession(POINTS, ENTRIES),
  archivedCompleted: buildSession(POINTS, ENTRIES, { state: 'archived', prevState: 'completed' }),
  archivedAdopted: buildSealedSession(POINTS, ENTRIES, { state: 'archived', prevState: 'adopted' }),
  // The state is outside the checksum, so an edit of the file can produce this.
  sealedButCompleted: buildSealedSession(POINTS, ENTRIES, { state: 'completed' }),
};
const BASELINE = SESSIONS.adopted;
const BASELINE_ID = BASELINE.session.id;
const CLONE = buildSession(POINTS, [], { sourceSessionId: BASELINE_ID });
const TRANSITIONS = {
  completeSession,
  reopenSession,
  adoptSession,
  archiveSession,
  unarchiveSession,
};

function openWithSessions(...sessions: SessionContent[]) {
  return openSeededDevice({ boards: [BOARD], points: POINTS, sessions, isPro: true });
}

describe('transitions', () => {
  const NEXT_STATES: Record<string, Record<string, string>> = {
    draft: { completeSession: 'completed' },
    completed: { reopenSession: 'draft', adoptSession: 'adopted', archiveSession: 'archived' },
    adopted: { archiveSession: 'archived' },
    archivedCompleted: { unarchiveSession: 'completed' },
    archivedAdopted: { unarchiveSession: 'adopted' },
    sealedButCompleted: { archiveSession: 'archived' },
  };
  const cases = Object.entries(SESSIONS).flatMap(([start, content]) =>
    Object.entries(TRANSITIONS).map(([name, command]) => ({
      start,
      content,
      name,
      command,
      expected: NEXT_STATES[start]?.[name] ?? 'wrongState',
    })),
  );

  test.each(cases)('$name on $start gives $expected', async ({ content, command, expected }) => {
    const { context, database } = await openWithSessions(content);
    const { kind } = await command(context, content.session.id);
    const [stored] = await readSessions(database, BOARD.id);
    expect(kind === 'ok' ? stored?.state : kind).toBe(expected);
  });
});

describe('startSession', () => {
  test('refuses a board without active points', async () => {
    const points = [buildPoint({ archived: true })];
    const { context } = await openSeededDevice({ boards: [BOARD], points });
    expect(await startSession(context, BOARD.id)).toEqual({ kind: 'noPoints' });
  });

  test('takes a snapshot that a later edit of the board leaves unchanged', async () => {
    const { context, database } = await openWithSessions();
    const { sessionId } = (await startSession(context, BOARD.id)) as { sessionId: string };
    await updateBoard(context, BOARD.id, { ...BOARD, name: 'Renamed' });
    const content = await readSessionContent(database, sessionId);
    expect(content?.session.boardSnapshot.name).toBe('Sensor Hub');
  });

  test('gives a title that no other session has', async () => {
    const taken = buildSession(POINTS, [], { title: 'Rev A session 2' });
    const { context, database } = await openWithSessions(taken);
    await startSession(context, BOARD.id);
    expect((await readSessions(database, BOARD.id))[0]?.title).toBe('Rev A session 3');
  });
});

describe('adoptSession', () => {
  const { id } = SESSIONS.completed.session;

  test('seals the session so that it verifies', async () => {
    const { context, database } = await openWithSessions(SESSIONS.completed);
    await adoptSession(context, id);
    expect((await readSessionContent(database, id))?.integrity).toBe('verified');
  });

  test('takes the baseline from an archived session', async () => {
    const { context, database } = await openWithSessions(
      SESSIONS.archivedAdopted,
      SESSIONS.completed,
    );
    await adoptSession(context, id);
    const baselines = (await readSessions(database, BOARD.id)).filter((s) => s.isBaseline);
    expect(baselines.map((session) => session.id)).toEqual([id]);
  });
});

test('refuses to edit the details of a sealed session', async () => {
  const { context } = await openWithSessions(BASELINE);
  expect(await updateSessionDetails(context, BASELINE_ID, DETAILS)).toEqual({ kind: 'wrongState' });
});

describe('cloneSession', () => {
  test('creates a linked draft with the same snapshot and no readings', async () => {
    const { context, database } = await openWithSessions(BASELINE);
    const { sessionId } = (await cloneSession(context, BASELINE_ID)) as { sessionId: string };
    expect(await readSessionContent(database, sessionId)).toMatchObject({
      session: { state: 'draft', sourceSessionId: BASELINE_ID, pointSnapshot: POINTS },
      readings: [],
    });
  });

  test('requires Pro', async () => {
    const { context } = await openSeededDevice({ boards: [BOARD], sessions: [BASELINE] });
    expect(await cloneSession(context, BASELINE_ID)).toEqual({ kind: 'proRequired' });
  });

  test('refuses an unsealed session', async () => {
    const { context } = await openWithSessions(SESSIONS.completed);
    expect(await cloneSession(context, SESSIONS.completed.session.id)).toEqual({
      kind: 'wrongState',
    });
  });

  test('refuses a record that fails verification', async () => {
    const { device, context } = await openWithSessions(BASELINE);
    await tamperWithReadings(device, BASELINE_ID);
    expect(await cloneSession(context, BASELINE_ID)).toEqual({ kind: 'integrityFailed' });
  });
});

describe('deleteSession', () => {
  test.each([
    { state: 'adopted', prevState: null },
    { state: 'archived', prevState: 'adopted' },
  ] as const)('refuses a referenced record that is $state', async (fields) => {
    const record = { ...BASELINE, session: { ...BASELINE.session, ...fields } };
    const { context } = await openWithSessions(record, CLONE);
    expect(await deleteSession(context, BASELINE_ID)).toEqual({
      kind: 'referenced',
      referenceCount: 1,
    });
  });

  test('deletes a record once its last reference is gone', async () => {
    const { context } = await openWithSessions(BASELINE, CLONE);
    await deleteSession(context, CLONE.session.id);
    expect(await deleteSession(context, BASELINE_ID)).toEqual({ kind: 'ok' });
  });
});
