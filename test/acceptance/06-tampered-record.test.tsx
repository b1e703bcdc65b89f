import { screen } from '@testing-library/react-native';
import { buildBoard, buildPoints, buildSealedSession } from '../support/builders';
import { openSession, pressControl, renderApp } from '../support/render-app';
import { tamperWithReadings } from '../support/tamper';

// The record is opened intact first, so that a cached copy would hide the edit.
beforeEach(async () => {
  const points = buildPoints(2);
  const adopted = buildSealedSession(points, ['3.3', '3.4']);
  const { device } = await renderApp({ boards: [buildBoard()], points, sessions: [adopted] });
  await openSession('Golden unit');
  await screen.findByText('Verified just now');
  await pressControl('Back');

  await tamperWithReadings(device, adopted.session.id);
  await pressControl(/^Golden unit,/);
});

test('a record edited in the database shows the integrity banner', async () => {
  expect(await screen.findByText('Record integrity failed')).toBeOnTheScreen();
});

test('a record edited in the database cannot be exported', async () => {
  expect(await screen.findByRole('button', { name: 'Export' })).toBeDisabled();
});
