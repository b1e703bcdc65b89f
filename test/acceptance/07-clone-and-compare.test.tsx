import { screen } from '@testing-library/react-native';
import { readSessions } from '../../src/storage/queries';
import { readSessionContent } from '../../src/storage/session-content';
import { buildBoard, buildPoints, buildSealedSession } from '../support/builders';
import { pressKeys } from '../support/capture';
import { openSession, pressControl, renderApp, TABLET } from '../support/render-app';

const BOARD = buildBoard();
const POINTS = buildPoints(1);
const SOURCE = buildSealedSession(POINTS, ['3.312']);

async function cloneAndMeasure() {
  const seed = { boards: [BOARD], points: POINTS, sessions: [SOURCE], isPro: true };
  const { database } = await renderApp(seed, TABLET);
  await openSession('Golden unit');
  await pressControl('Clone to new draft');
  await screen.findByLabelText(/^Reading for/);
  await pressKeys('3.471');
  await pressControl('Compare');
  await screen.findByRole('heading', { name: '1 regression' });
  return database;
}

test('the clone is a draft that links to its source', async () => {
  const [clone] = await readSessions(await cloneAndMeasure(), BOARD.id);
  expect(clone).toMatchObject({ state: 'draft', sourceSessionId: SOURCE.session.id });
});

test('Compare shows both values, both results and the differences', async () => {
  await cloneAndMeasure();
  const name = 'TP1, +3V3, baseline 3.312 pass, now 3.471 fail, change +0.159 V, +4.8%';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('the source still verifies with its original checksum', async () => {
  expect(await readSessionContent(await cloneAndMeasure(), SOURCE.session.id)).toMatchObject({
    integrity: 'verified',
    session: { checksum: SOURCE.session.checksum },
  });
});
