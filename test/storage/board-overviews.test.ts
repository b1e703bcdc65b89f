import { readBoardOverviews } from '../../src/storage/board-overviews';
import { buildBoard, buildPoints } from '../support/builders';
import { openSeededDevice } from '../support/seed';

test('counts only active points in a board overview', async () => {
  const points = [...buildPoints(3), ...buildPoints(2, { archived: true })];
  const { database } = await openSeededDevice({ boards: [buildBoard()], points });
  expect(await readBoardOverviews(database)).toMatchObject([{ pointCount: 3 }]);
});
