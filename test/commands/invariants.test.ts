import fc from 'fast-check';
import { isSealed } from '../../src/domain/checksum';
import { getDesignatorKey } from '../../src/domain/designators';
import { evaluateReading } from '../../src/domain/limits';
import { listMeasuredPoints } from '../../src/domain/measured-points';
import { summarizeSession } from '../../src/domain/session-summary';
import type { Database } from '../../src/storage/database';
import { readDocuments } from '../../src/storage/documents';
import { readSessionContent } from '../../src/storage/session-content';
import { commandSequenceArbitrary, runCommandSequence } from '../support/command-sequences';
import { openSeededDevice } from '../support/seed';

async function readState(database: Database) {
  const headers = await readDocuments(database, 'sessions');
  const contents = await Promise.all(headers.map(({ id }) => readSessionContent(database, id)));
  return {
    boards: await readDocuments(database, 'boards'),
    points: await readDocuments(database, 'testPoints'),
    snapshots: await readDocuments(database, 'snapshots'),
    readingSets: await readDocuments(database, 'readingSets'),
    headers,
    contents: contents.filter((content) => content !== null),
  };
}

/** The stored state after each command of each seeded sequence. */
const states: Awaited<ReturnType<typeof readState>>[] = [];

beforeAll(async () => {
  for (const steps of fc.sample(commandSequenceArbitrary, { seed: 1, numRuns: 30 })) {
    const { device, context, database } = await openSeededDevice();
    for (const step of steps) {
      await runCommandSequence(device, context, [step]);
      states.push(await readState(database));
    }
    await device.dispose();
  }
});

const getIds = (records: { id: string }[]) => records.map(({ id }) => id).sort();

test('the sequences reach clones, archived records and replaced points', () => {
  const headers = states.flatMap((state) => state.headers);
  expect({
    hasClone: headers.some(({ sourceSessionId }) => sourceSessionId !== null),
    hasArchivedRecord: headers.some(({ prevState }) => prevState === 'adopted'),
    hasArchivedPoint: states.some(({ points }) => points.some(({ archived }) => archived)),
  }).toEqual({ hasClone: true, hasArchivedRecord: true, hasArchivedPoint: true });
});

test('a board never has two baselines', () => {
  for (const { headers } of states) {
    const boardIds = headers.filter(({ isBaseline }) => isBaseline).map(({ boardId }) => boardId);
    expect(boardIds).toEqual([...new Set(boardIds)]);
  }
});

test('every sealed session verifies', () => {
  const sealed = states
    .flatMap(({ contents }) => contents)
    .filter(({ session }) => isSealed(session));
  expect(new Set(sealed.map(({ integrity }) => integrity))).toEqual(new Set(['verified']));
});

test('no referenced record is deleted', () => {
  for (const { headers } of states) {
    const sourceIds = headers.flatMap(({ sourceSessionId }) => sourceSessionId ?? []);
    expect(getIds(headers)).toEqual(expect.arrayContaining(sourceIds));
  }
});

test('nothing is left of a deleted board', () => {
  for (const { boards, points, headers } of states) {
    const boardIds = [...points, ...headers].map(({ boardId }) => boardId);
    expect(getIds(boards)).toEqual(expect.arrayContaining(boardIds));
  }
});

test('snapshots and reading sets exist exactly as long as their session', () => {
  for (const { headers, snapshots, readingSets } of states) {
    expect([getIds(snapshots), getIds(readingSets)]).toEqual([getIds(headers), getIds(headers)]);
  }
});

test('active designators are unique on a board', () => {
  for (const { points } of states) {
    const keys = points
      .filter(({ archived }) => !archived)
      .map(({ boardId, refDes }) => boardId + getDesignatorKey(refDes));
    expect(keys).toEqual([...new Set(keys)]);
  }
});

test('every stored result follows from its reading and its limits', () => {
  const measured = states.flatMap(({ contents }) => contents.flatMap(listMeasuredPoints));
  expect(
    measured.filter(({ point, reading, result }) => evaluateReading(point, reading) !== result),
  ).toEqual([]);
});

test('every list summary matches its session', () => {
  for (const { headers, contents } of states) {
    expect(headers.map(({ summary }) => summary)).toEqual(contents.map(summarizeSession));
  }
});
