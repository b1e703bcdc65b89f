import { screen, waitFor } from '@testing-library/react-native';
import { readActivePoints } from '../../src/storage/queries';
import { createPickedFile } from '../fakes/fake-files';
import { buildBoard, buildPoint, buildSealedSession } from '../support/builders';
import { fillField, pressControl, renderApp } from '../support/render-app';
import type { Seed } from '../support/seed';

const board = buildBoard();

/** Opens Import and picks a file with `lines`. A board with points offers it in the editor. */
async function pickLines(lines: string[], seed: Seed = {}) {
  const { device, database } = await renderApp({ boards: [board], ...seed });
  device.files.fileToPick = createPickedFile('points.csv', lines.join('\n'));
  await pressControl(/^Sensor Hub/);
  if (seed.points) await pressControl(/^Test points/);
  await pressControl(/^Import/);
  await pressControl('Choose a file');
  // The editor's list updates on a timer, which `waitFor` permits outside `act`.
  return { listPoints: () => waitFor(() => readActivePoints(database, board.id)) };
}

async function waitUntilClosed() {
  await waitFor(() => expect(screen.queryByText('Import points')).not.toBeOnTheScreen());
}

test('importing returns to the board, which can now start a session', async () => {
  await pickLines(['Ref,Signal', 'TP2,VBUS']);
  await pressControl('Import 1 point');
  await waitUntilClosed();
  expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
});

test('a refused row is shown with its row number and reason', async () => {
  await pickLines(['Ref,Nominal', 'TP2,5', 'TP3,tbd']);
  expect(await screen.findByText('Row 3: nominal “tbd” is not a number.')).toBeOnTheScreen();
});

test('a workbook gets a message that says what to pick instead', async () => {
  await pickLines(['PK\u0003\u0004']);
  expect(await screen.findByText(/Save the sheet as CSV/)).toBeOnTheScreen();
});

test('a part found by search can be imported beside the test points', async () => {
  const parts = Array.from({ length: 9 }, (_, index) => `C${index + 1},${index},5,0`);
  const { listPoints } = await pickLines(['Ref,PosX,PosY,Rot', 'TP2,1,1,0', ...parts]);
  await fillField('Search designator or signal', 'c9');
  await pressControl(/^C9/, 'checkbox');
  await pressControl('Import 2 points');
  await waitUntilClosed();
  expect((await listPoints()).map(({ refDes }) => refDes)).toEqual(['TP2', 'C9']);
});

test('the user chooses the designator column when none is recognized', async () => {
  await pickLines(['Stelle;Signal;Unit', 'Ausgang;VOUT;V']);
  await pressControl('Designator, None');
  await pressControl(/^Stelle/, 'radio');
  await pressControl('Done');
  expect(await screen.findByRole('checkbox', { name: /^Ausgang, VOUT/ })).toBeChecked();
});

test('a limit column that is not matched is named before the preview', async () => {
  await pickLines(['Ref,Unit,Min,Max at full load', 'TP2,V,3.2,3.4']);
  expect(await screen.findByText(/Not imported: “Max at full load”/)).toBeOnTheScreen();
});

test('rows with a bare tolerance are accepted once the user says what it means', async () => {
  await pickLines(['Ref,Unit,Nominal,Tolerance', 'TP2,V,5,2']);
  await pressControl(/^Columns/);
  await pressControl('± percent', 'tab');
  await pressControl('Done');
  expect(await screen.findByText('5 V ±2%')).toBeOnTheScreen();
});

test('choosing inches rescales the proposed outline', async () => {
  await pickLines(['Ref,X,Y', 'TP2,0,0', 'TP3,1,1']);
  await pressControl(/^Map/);
  await pressControl('inch', 'tab');
  expect(await screen.findByText('30 × 30 mm')).toBeOnTheScreen();
});

test('a selection over the limit of 500 points cannot be imported', async () => {
  await pickLines(['Ref,Signal', ...Array.from({ length: 501 }, (_, index) => `TP${index},GND`)]);
  expect(await screen.findByText('A board holds 500 points. Select 1 fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 501 points' })).toBeDisabled();
});

test('updating a locked point asks once, then replaces it', async () => {
  const point = buildPoint();
  const seed = { points: [point], sessions: [buildSealedSession([point])] };
  const { listPoints } = await pickLines(['Ref,Signal', 'TP1,VBUS'], seed);
  await pressControl('Update', 'tab');
  await pressControl('Import 1 point');
  await pressControl('Replace and import');
  await waitUntilClosed();
  expect(await listPoints()).toMatchObject([{ refDes: 'TP1', signalName: 'VBUS' }]);
});
