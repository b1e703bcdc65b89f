import { saveReadings } from '../../src/commands/readings';
import { createEntry } from '../../src/domain/reading-entry';
import type { ReadingEntry } from '../../src/domain/reading-entry';
import { readingSchema } from '../../src/domain/record-schemas';
import type { SessionContent } from '../../src/domain/types';
import { commitChanges } from '../../src/storage/commit-changes';
import { readDocument } from '../../src/storage/documents';
import { readSessionContent } from '../../src/storage/session-content';
import { buildPoint, buildSealedSession, buildSession } from '../support/builders';
import { openSeededDevice } from '../support/seed';

const point = buildPoint();
const otherPoint = buildPoint({ refDes: 'TP2', order: 1 });
const points = [point, otherPoint];

async function openSession(content: SessionContent = buildSession(points)) {
  const opened = await openSeededDevice({ sessions: [content] });
  const sessionId = content.session.id;
  return {
    ...opened,
    sessionId,
    saveEntries: (...entries: Partial<ReadingEntry>[]) =>
      saveReadings(
        opened.context,
        sessionId,
        entries.map((entry) => ({
          pointId: point.id,
          text: '',
          skipped: false,
          note: '',
          ...entry,
        })),
      ),
    readReadings: async () => (await readSessionContent(opened.database, sessionId))?.readings,
  };
}

test.each([
  [{ text: '3.440' }, { value: 3.44, enteredText: '3.440', result: 'pass' }],
  [{ text: ' 3470m ' }, { value: 3.47, enteredText: '3470m', result: 'fail' }],
  [{ text: '0' }, { value: 0, enteredText: '0', result: 'fail' }],
  [{ text: 'OL' }, { value: null, overRange: true, enteredText: 'OL', result: 'fail' }],
  [
    { text: '3.3', skipped: true },
    { value: null, skipped: true, enteredText: '', result: 'missing' },
  ],
  [{ note: ' No access ' }, { value: null, enteredText: '', note: 'No access', result: 'missing' }],
])('stores the entry %j as %j', async (entry, expected) => {
  const { saveEntries, readReadings } = await openSession();
  await saveEntries(entry);
  expect(await readReadings()).toMatchObject([{ overRange: false, skipped: false, ...expected }]);
});

test('stores a reading that satisfies the record schema', async () => {
  const { saveEntries, readReadings } = await openSession();
  await saveEntries({ text: '3.3', note: 'Unpaired \uD800 surrogate' });
  const [reading] = (await readReadings()) ?? [];
  expect(readingSchema.isValidSync(reading, { strict: true })).toBe(true);
});

test('replaces the reading of a point and keeps its id', async () => {
  const content = buildSession(points, ['3.3']);
  const { saveEntries, readReadings } = await openSession(content);
  await saveEntries({ text: '5' });
  expect(await readReadings()).toMatchObject([{ id: content.readings[0]?.id, value: 5 }]);
});

test('removes a reading that has no value, skip or note', async () => {
  const { saveEntries, readReadings } = await openSession(buildSession(points, ['3.3']));
  await saveEntries({ note: '  ' });
  expect(await readReadings()).toEqual([]);
});

test('updates the counts that lists show', async () => {
  const { saveEntries, database, sessionId } = await openSession();
  await saveEntries({ text: '5' });
  const listItem = await readDocument(database, 'sessions', sessionId);
  expect(listItem?.summary.counts).toEqual({ pass: 0, fail: 1, missing: 1, recorded: 0 });
});

test.each([
  ['invalid text', { text: '3.3.3' }, 'invalid'],
  ['a note over 2000 characters', { note: 'x'.repeat(2001) }, 'invalid'],
  ['a point outside the snapshot', { pointId: buildPoint().id }, 'unknownPoint'],
])('stores nothing of a batch that contains %s', async (_, entry, expectedKind) => {
  const { saveEntries, readReadings } = await openSession();
  const result = await saveEntries({ pointId: otherPoint.id, text: '3.3' }, entry);
  expect(result.kind).toBe(expectedKind);
  expect(await readReadings()).toEqual([]);
});

test.each([
  ['completed', buildSession(points, [], { state: 'completed' })],
  ['adopted', buildSealedSession(points)],
  ['sealed with the state of a draft', buildSealedSession(points, [], { state: 'draft' })],
])('refuses a session that is %s', async (_, content) => {
  const { saveEntries } = await openSession(content);
  expect(await saveEntries({ text: '3.3' })).toEqual({ kind: 'wrongState' });
});

test('refuses a draft whose stored readings are damaged', async () => {
  const { database, sessionId, saveEntries } = await openSession();
  await commitChanges(database, [{ collection: 'readingSets', removeIds: [sessionId] }]);
  expect(await saveEntries({ text: '3.3' })).toEqual({ kind: 'wrongState' });
});

test('refuses a session that does not exist', async () => {
  const { context } = await openSeededDevice();
  expect(await saveReadings(context, 'absent', [])).toEqual({ kind: 'notFound' });
});

test('reads "1,200" as 1.2 on a decimal-comma device', async () => {
  const { device, saveEntries, readReadings } = await openSession();
  device.services.decimalSeparator = ',';
  await saveEntries({ text: '1,200' });
  expect(await readReadings()).toMatchObject([{ value: 1.2 }]);
});

test('keeps text with a decimal comma when a decimal-point device adds a note', async () => {
  const { device, saveEntries, readReadings } = await openSession();
  device.services.decimalSeparator = ',';
  await saveEntries({ text: '1,200' });
  device.services.decimalSeparator = '.';
  const [reading] = (await readReadings()) ?? [];

  await saveEntries({ ...createEntry({ point, reading }, '.'), note: 'Checked' });

  expect(await readReadings()).toMatchObject([
    { value: 1.2, enteredText: '1,200', note: 'Checked' },
  ]);
});
