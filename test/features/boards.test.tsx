import { screen } from '@testing-library/react-native';
import { buildBoard, buildPoints, buildSealedSession, buildSession } from '../support/builders';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { failCommits } from '../support/stored-rows';

const POINTS = buildPoints(2);

async function openBoardEditor(sessions = [buildSession(POINTS)]) {
  const opened = await renderApp({ boards: [buildBoard()], points: POINTS, sessions });
  await pressControl(/^Sensor Hub,/);
  await pressControl('Edit board');
  return opened;
}

test('shows a correction beside a width that is not a number', async () => {
  await openBoardEditor();
  await fillField('Width, mm', 'wide');
  await pressControl('Save');
  expect(await screen.findByText('Enter 1 to 2000 mm.')).toBeOnTheScreen();
});

test('saves a form once its error is corrected', async () => {
  await openBoardEditor();
  await fillField('Name', '');
  await pressControl('Save');
  await screen.findByText('Enter a name of 1 to 80 characters.');
  await fillField('Name', 'Motor Driver');
  await pressControl('Save');
  expect(await screen.findByRole('heading', { name: 'Motor Driver' })).toBeOnTheScreen();
});

test('a standard size fills in the outline', async () => {
  await openBoardEditor();
  await pressControl(/^Feather/, 'radio');
  expect(await screen.findByDisplayValue('22.9')).toBeOnTheScreen();
});

test('keeps a changed form when the user declines to discard it', async () => {
  await openBoardEditor();
  await fillField('Name', 'Motor Driver');
  await pressControl('Cancel');
  await pressControl('Keep editing');
  expect(await screen.findByDisplayValue('Motor Driver')).toBeOnTheScreen();
});

test('keeps the typed text when saving fails', async () => {
  const { device } = await openBoardEditor();
  await fillField('Name', 'Motor Driver');
  failCommits(device);
  await pressControl('Save');
  await screen.findByText('The board couldn’t be saved');
  await pressControl('OK');
  expect(await screen.findByDisplayValue('Motor Driver')).toBeOnTheScreen();
});

test('returns to the first-run screen after deleting the only board', async () => {
  await openBoardEditor();
  await pressControl('Delete board');
  await screen.findByText('Delete “Sensor Hub”?');
  await pressControl('Delete board');
  expect(await screen.findByRole('button', { name: 'Create your first board' })).toBeOnTheScreen();
});

test('names the record that protects a board from deletion', async () => {
  const adopted = buildSealedSession(POINTS);
  await openBoardEditor([
    adopted,
    buildSession(POINTS, [], { sourceSessionId: adopted.session.id }),
  ]);
  await pressControl('Delete board');
  expect(await screen.findByText(/Golden unit\sReferenced by 1 later session/)).toBeOnTheScreen();
});

test('loads a screen on Retry after a failed read', async () => {
  const { device } = await renderApp({ boards: [buildBoard()], points: POINTS });
  await screen.findByRole('button', { name: /^Sensor Hub,/ });
  device.beforeStatement = () => {
    throw new Error('SQLITE_IOERR');
  };
  await pressControl(/^Sensor Hub,/);
  await screen.findByText('This couldn’t be loaded');
  device.beforeStatement = () => undefined;
  await pressControl('Retry');
  expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
});
