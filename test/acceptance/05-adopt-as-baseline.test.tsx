import { screen } from '@testing-library/react-native';
import { buildBoard, buildPoints, buildSession } from '../support/builders';
import { openSession, pressControl, renderApp } from '../support/render-app';

const CHECKSUM_LABEL = /^Checksum [\da-f]{64}$/;

beforeEach(async () => {
  const points = buildPoints(2);
  const completed = buildSession(points, ['3.3', '3.4'], { state: 'completed' });
  await renderApp({ boards: [buildBoard()], points, sessions: [completed] });
  await openSession('Unit 1');
  await pressControl('Adopt as baseline');
  await pressControl('Adopt and seal');
});

test('adoption shows a 64-character checksum', async () => {
  expect(await screen.findByLabelText(CHECKSUM_LABEL)).toBeOnTheScreen();
});

test('adoption removes the edit controls', async () => {
  await screen.findByLabelText(CHECKSUM_LABEL);
  expect(screen.queryAllByRole('button', { name: /^(Reopen|Edit details|Adopt)/ })).toHaveLength(0);
});

test('adoption shows the baseline badge', async () => {
  expect(await screen.findByText('Baseline')).toBeOnTheScreen();
});
