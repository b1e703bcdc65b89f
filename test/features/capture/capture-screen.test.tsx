import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { commitChanges } from '../../../src/storage/commit-changes';
import { readSessionContent } from '../../../src/storage/session-content';
import {
  buildBoard,
  buildPoint,
  buildPoints,
  buildSealedSession,
  buildSession,
} from '../../support/builders';
import { openCapture, pressKeys } from '../../support/capture';
import { fillField, pressControl, renderApp } from '../../support/render-app';
import type { Seed } from '../../support/seed';
import { failCommits } from '../../support/stored-rows';
import type { TestDevice } from '../../support/test-device';

const points = buildPoints(3);

async function openDraft(draft = buildSession(points), seed: Seed = {}) {
  const { device, database } = await openCapture(draft, seed);
  const readReadings = async () => (await readSessionContent(database, draft.session.id))?.readings;
  return { device, readReadings };
}

async function typeWithFullDisk(device: TestDevice) {
  failCommits(device);
  await pressKeys('3');
  await screen.findByText('Not saved');
}

test('Enter on a hardware keyboard moves to the next point', async () => {
  await openDraft();
  await fillField('Reading for TP1 +3V3', '3V3');
  fireEvent(screen.getByLabelText(/^Reading for/), 'submitEditing');
  await screen.findByText('Draft · saved');
  expect(await screen.findByLabelText('Reading for TP2 +3V3')).toHaveDisplayValue('');
});

test('Back stores the last key before the screen closes', async () => {
  const { readReadings } = await openDraft();
  fireEvent.press(screen.getByLabelText('3'));
  fireEvent.press(screen.getByLabelText('Back'));
  await screen.findByRole('button', { name: 'About' });
  expect(await readReadings()).toMatchObject([{ value: 3 }]);
});

test('the last key is stored without a timer when the app becomes inactive', async () => {
  const { readReadings } = await openDraft();
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockImplementation(jest.fn());
  fireEvent.press(screen.getByRole('button', { name: '3' }));
  setTimeoutSpy.mockRestore();

  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => listeners.forEach(([, listener]) => listener('inactive')));

  await screen.findByText('Draft · saved');
  expect(await readReadings()).toMatchObject([{ value: 3 }]);
});

test('the screen is kept awake only while Capture is open', async () => {
  const { device } = await openDraft();
  expect(device.isKeptAwake).toBe(true);
  await pressControl('Back');
  await waitFor(() => expect(device.isKeptAwake).toBe(false));
});

test('a note is stored as it is typed', async () => {
  const { readReadings } = await openDraft();
  await pressControl('Note');
  await fillField('What you saw', 'Lifted pad');
  await pressControl('Done');
  await screen.findByText('Draft · saved');
  expect(await readReadings()).toMatchObject([{ note: 'Lifted pad' }]);
});

test('Retry stores the value of a failed write', async () => {
  const { device, readReadings } = await openDraft();
  await typeWithFullDisk(device);
  device.beforeStatement = () => undefined;
  await pressControl('Retry');
  await screen.findByText('Draft · saved');
  expect(await readReadings()).toMatchObject([{ value: 3 }]);
});

test('a failed write blocks completion', async () => {
  await typeWithFullDisk((await openDraft()).device);
  await pressControl('Complete');
  expect(await screen.findByText('The session couldn’t be completed')).toBeOnTheScreen();
  expect(screen.getByText(/^1 reading couldn’t be saved\./)).toBeOnTheScreen();
});

test('leaving after a failed write needs an explicit discard', async () => {
  await typeWithFullDisk((await openDraft()).device);
  await pressControl('Back');
  await pressControl('Discard and leave');
  expect(await screen.findByRole('button', { name: 'About' })).toBeOnTheScreen();
});

test('leaving with invalid text says what is kept', async () => {
  await openDraft();
  await pressKeys('3..');
  await pressControl('Back');
  expect(await screen.findByText(/so TP1 stays missing/)).toBeOnTheScreen();
});

test('shows the change from the baseline while typing', async () => {
  await openDraft(buildSession(points), { sessions: [buildSealedSession(points, ['3.25'])] });
  await pressKeys('3.3');
  expect(screen.getByLabelText('Change +0.05 V')).toBeOnTheScreen();
});

test('says why a clone has no baseline values', async () => {
  await openDraft(buildSession(points, [], { sourceSessionId: buildSession([]).session.id }));
  expect(screen.getByText(/cloned from is not on this device/)).toBeOnTheScreen();
});

test('Update points adds a point that the board gained', async () => {
  await openDraft(buildSession(points), {
    points: [...points, buildPoint({ refDes: 'TP4', order: 3 })],
  });
  await pressControl('Update points');
  await screen.findByText('Added · 1');
  await pressControl('Update points');
  expect(await screen.findByRole('button', { name: 'TP4, +3V3, missing' })).toBeOnTheScreen();
});

test('Next on the last measured point offers to complete', async () => {
  await openDraft(buildSession(points, ['3.3', '3.3']));
  await pressKeys('3.3');
  await pressControl('Next');
  expect(await screen.findByText('Every point is measured')).toBeOnTheScreen();
});

test('deleting the draft closes the screen', async () => {
  const { readReadings } = await openDraft();
  await pressControl('More actions');
  await pressControl('Delete draft');
  await pressControl('Delete session');
  await screen.findByRole('button', { name: 'About' });
  expect(await readReadings()).toBeUndefined();
});

test('a damaged draft is not editable', async () => {
  const draft = buildSession(points);
  const { database } = await renderApp({ boards: [buildBoard()], points, sessions: [draft] });
  await commitChanges(database, [{ collection: 'readingSets', removeIds: [draft.session.id] }]);
  await pressControl(/^Resume/);
  expect(await screen.findByText('Record integrity failed')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Reading for/)).not.toBeOnTheScreen();
});
