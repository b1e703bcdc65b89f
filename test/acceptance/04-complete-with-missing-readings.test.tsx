import { screen } from '@testing-library/react-native';
import { readSessionContent } from '../../src/storage/session-content';
import { buildPoints, buildSession } from '../support/builders';
import { openCapture, pressKeys } from '../support/capture';
import { pressControl } from '../support/render-app';

async function completeWithTwoOfThreeReadings() {
  const draft = buildSession(buildPoints(3));
  const { database } = await openCapture(draft);
  await pressKeys('3.3');
  await pressControl('Next');
  await pressKeys('3.4');
  await pressControl('Complete');
  await screen.findByText('1 reading is missing');
  return () => readSessionContent(database, draft.session.id);
}

test('the warning lists the one missing reading', async () => {
  await completeWithTwoOfThreeReadings();

  expect(screen.getAllByLabelText(/^TP\d \+3V3, missing$/)).toEqual([
    screen.getByLabelText('TP3 +3V3, missing'),
  ]);
});

test('confirming the warning completes the session with its readings', async () => {
  const readStoredSession = await completeWithTwoOfThreeReadings();

  await pressControl('Complete anyway');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
  expect(await readStoredSession()).toMatchObject({
    session: { state: 'completed' },
    readings: [{ value: 3.3 }, { value: 3.4 }],
  });
});

test('declining the warning leaves a draft', async () => {
  const readStoredSession = await completeWithTwoOfThreeReadings();

  await pressControl('Keep measuring');

  await screen.findByRole('button', { name: 'Next' });
  expect((await readStoredSession())?.session.state).toBe('draft');
});
