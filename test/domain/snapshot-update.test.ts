import { planSnapshotUpdate } from '../../src/domain/snapshot-update';
import type { TestPoint } from '../../src/domain/types';
import { buildBoard, buildPoint, buildSession } from '../support/builders';

const first = buildPoint();
const second = buildPoint({ refDes: 'TP2', order: 1 });
const draft = buildSession([first, second], ['3.3', '3.4']);

function planUpdate(points: TestPoint[], board = buildBoard()) {
  return planSnapshotUpdate(draft, board, points);
}

test('plans nothing when the board equals the snapshots', () => {
  expect(planUpdate([second, first])).toBeNull();
});

test('plans nothing when the points are renumbered in the same sequence', () => {
  expect(planUpdate([first, { ...second, order: 7 }])).toBeNull();
});

test('plans nothing when the board has no active points', () => {
  expect(planUpdate([])).toBeNull();
});

test('lists an added point', () => {
  const added = buildPoint({ refDes: 'TP3', order: 2 });
  expect(planUpdate([first, second, added])).toMatchObject({ added: [added], changed: [] });
});

test('drops the reading of a removed point', () => {
  expect(planUpdate([first])).toMatchObject({
    removed: [second],
    dropped: [{ point: second }],
    content: { readings: [{ testPointId: first.id }] },
  });
});

test('keeps the reading of a renamed point', () => {
  expect(planUpdate([first, { ...second, refDes: 'TP9' }])).toMatchObject({
    changed: [{ fields: ['refDes'] }],
    dropped: [],
  });
});

test('moves a reading to the replacement that has its designator', () => {
  const replacement = buildPoint({ refDes: 'tp2', order: 1 });
  expect(planUpdate([first, replacement])?.content.readings).toMatchObject([
    { testPointId: first.id },
    { testPointId: replacement.id, value: 3.4 },
  ]);
});

test.each([{ unit: 'mV' }, { signalName: 'VBAT' }])('drops a reading when %j changes', (change) => {
  expect(planUpdate([first, { ...second, ...change }])).toMatchObject({
    dropped: [{ point: second }],
    content: { readings: [{ testPointId: first.id }] },
  });
});

test('reports a changed sequence', () => {
  expect(planUpdate([{ ...first, order: 2 }, second])?.isReordered).toBe(true);
});

test('copies a changed revision label', () => {
  const update = planUpdate([first, second], buildBoard({ revisionLabel: 'Rev B' }));
  expect(update?.content.session.boardSnapshot.revisionLabel).toBe('Rev B');
});
