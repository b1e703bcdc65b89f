import { screen } from '@testing-library/react-native';
import { readSessions } from '../../src/storage/queries';
import { buildBoard, buildPoints, buildSealedSession, buildSession } from '../support/builders';
import { pressControl, renderApp } from '../support/render-app';

test('deleting a referenced record is refused with the reference message', async () => {
  const board = buildBoard();
  const points = buildPoints(1);
  const adopted = buildSealedSession(points, ['3.3']);
  const clones = [1, 2].map(() =>
    buildSession(points, [], { sourceSessionId: adopted.session.id }),
  );
  const { database } = await renderApp({ boards: [board], points, sessions: [adopted, ...clones] });
  await pressControl(/^Sensor Hub,/);
  await pressControl(/^Current baseline/);

  await pressControl(/^Delete/);

  expect(
    await screen.findByText('Referenced by 2 later sessions — archive instead'),
  ).toBeOnTheScreen();
  expect(await readSessions(database, board.id)).toHaveLength(3);
});
