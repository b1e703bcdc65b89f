import { updateSessionPoints } from '../../src/commands/update-points';
import { readSessionContent } from '../../src/storage/session-content';
import { buildBoard, buildPoint, buildSession } from '../support/builders';
import { openSeededDevice } from '../support/seed';

const point = buildPoint();
const tightenedPoint = { ...point, tolValue: 1 };

test('stores the current points and judges the readings by them', async () => {
  const draft = buildSession([point], ['3.44']);
  const seed = { boards: [buildBoard()], points: [tightenedPoint], sessions: [draft] };
  const { context, database } = await openSeededDevice(seed);

  await updateSessionPoints(context, draft.session.id);

  expect(await readSessionContent(database, draft.session.id)).toMatchObject({
    session: { pointSnapshot: [tightenedPoint] },
    readings: [{ value: 3.44, result: 'fail' }],
  });
});

test('ignores archived points', async () => {
  const draft = buildSession([point]);
  const points = [point, buildPoint({ refDes: 'TP2', archived: true })];
  const { context } = await openSeededDevice({ boards: [buildBoard()], points, sessions: [draft] });
  expect(await updateSessionPoints(context, draft.session.id)).toEqual({ kind: 'nothingToUpdate' });
});

test('refuses a completed session', async () => {
  const completed = buildSession([point], [], { state: 'completed' });
  const seed = { boards: [buildBoard()], points: [tightenedPoint], sessions: [completed] };
  const { context } = await openSeededDevice(seed);
  expect(await updateSessionPoints(context, completed.session.id)).toEqual({ kind: 'wrongState' });
});
