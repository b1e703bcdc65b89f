import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Dimensions, Platform } from 'react-native';
import type { TestPoint } from '../../../src/domain/types';
import { readActivePoints } from '../../../src/storage/queries';
import { buildBoard, buildPoint, buildSealedSession } from '../../support/builders';
import { PHONE, TABLET, fillField, pressControl, renderApp } from '../../support/render-app';
import { failCommits } from '../../support/stored-rows';

const board = buildBoard();
const locked = buildPoint({ refDes: 'TP1', order: 0 });
const unlocked = buildPoint({ refDes: 'TP2', signalName: '+5V', order: 1, x: 0.12345 });
const recordOnly = buildPoint({
  refDes: 'TP3',
  signalName: '-12V',
  order: 2,
  tolType: 'none',
  nominal: null,
  tolValue: null,
});

async function openEditor(
  windowSize = PHONE,
  points: TestPoint[] = [locked, unlocked, recordOnly],
) {
  const seed = { boards: [board], points, sessions: [buildSealedSession([locked], ['3.3'])] };
  const { device, database } = await renderApp(seed, windowSize);
  await pressControl(/^Sensor Hub/);
  await pressControl(/^Test points/);
  await screen.findByRole('button', { name: 'Add point' });
  return { device, readActive: () => readActivePoints(database, board.id) };
}

function findRow(name: RegExp) {
  return screen.findByRole('button', { name });
}

async function waitUntilFormCloses() {
  await waitFor(() => expect(screen.queryByLabelText('Designator')).not.toBeOnTheScreen());
}

async function fillNewPoint() {
  await pressControl('Add point');
  await fillField('Nominal', '1V8');
  await fillField('Tolerance', '2');
}

describe('the form', () => {
  test('adds a point under the next free designator', async () => {
    await openEditor();
    await fillNewPoint();
    await pressControl('Save point');
    expect(await findRow(/^TP4, 1.8 V ±2%, top side, not placed/)).toBeOnTheScreen();
  });

  test('states what passes while the limits are typed', async () => {
    await openEditor();
    await fillNewPoint();
    expect(await screen.findByText('Passes from 1.764 to 1.836 V')).toBeOnTheScreen();
  });

  test('starts the following point after Save and add another', async () => {
    await openEditor();
    await fillNewPoint();
    await pressControl('Save and add another');
    expect(await screen.findByDisplayValue('TP5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Nominal')).toHaveDisplayValue('');
  });

  test('shows a taken designator as the error of its field', async () => {
    await openEditor();
    await fillNewPoint();
    await fillField('Designator', 'tp2');
    await pressControl('Save point');
    await screen.findByText('TP2 is already on this board.');
    expect(screen.getByLabelText('Designator')).toHaveProp(
      'accessibilityHint',
      'TP2 is already on this board.',
    );
  });

  test('clears the error of Minimum when Maximum resolves it', async () => {
    await openEditor();
    await pressControl('Add point');
    await pressControl('Min / max', 'tab');
    await pressControl('Save point');
    const error = await screen.findByText('Enter a minimum, a maximum or both.');
    await fillField('Maximum', '30');
    await waitFor(() => expect(error).not.toBeOnTheScreen());
  });

  test('keeps the stored position when another field is edited', async () => {
    const { readActive } = await openEditor();
    await pressControl(/^TP2 /);
    await fillField('Signal name', 'VBUS');
    await pressControl('Save point');
    await findRow(/^TP2 VBUS/);
    expect((await readActive())[1]).toEqual({ ...unlocked, signalName: 'VBUS' });
  });

  test('keeps the typed text when the save fails', async () => {
    const { device } = await openEditor();
    await fillNewPoint();
    failCommits(device);
    await pressControl('Save point');
    await screen.findByText('The point wasn’t saved');
    await pressControl('OK');
    expect(screen.getByLabelText('Nominal')).toHaveDisplayValue('1V8');
  });

  test('keeps the typed text when the window crosses a breakpoint', async () => {
    await openEditor(TABLET);
    await fillNewPoint();
    const dimensions = { ...PHONE, scale: 2, fontScale: 1 };
    act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
    await screen.findByRole('heading', { name: 'New point' });
    expect(screen.getByLabelText('Nominal')).toHaveDisplayValue('1V8');
  });

  test.each(['Cancel', 'Back', /^TP2 /, 'Import', 'Select'])(
    'asks before %s discards a change',
    async (controlName) => {
      await openEditor(TABLET);
      await fillNewPoint();
      await pressControl(controlName);
      await pressControl('Keep editing');
      expect(screen.getByLabelText('Nominal')).toHaveDisplayValue('1V8');
    },
  );

  test('closes without a question when nothing changed', async () => {
    await openEditor();
    await pressControl(/^TP2 /);
    await pressControl('Cancel');
    await waitUntilFormCloses();
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('asks before the hardware Back button discards a change', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await openEditor();
      await fillNewPoint();
      const [, handleBack] = addListener.mock.lastCall!;
      addListener.mockRestore();
      act(() => void handleBack({ type: 'hardwareBackPress', timeStamp: 0 }));
      expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });
  }

  test('renders neither the rows nor the map while the user types', async () => {
    await openEditor(TABLET);
    await pressControl(/^TP2 /);
    await screen.findByLabelText('Designator');
    // A host element gets a new props object from every render of its component.
    const getProps = () => [
      screen.getByRole('button', { name: /^TP3 / }).props,
      screen.getByRole('img', { name: /^Board map/ }).props,
    ];
    const [rowProps, mapProps] = getProps();
    await fillField('Nominal', '5');
    await fillField('Signal name', 'VBUS');
    await screen.findByText('Passes from 4.75 to 5.25 V');
    expect(getProps()[0]).toBe(rowProps);
    expect(getProps()[1]).toBe(mapProps);
  });
});

describe('locked and archived points', () => {
  test('a locked point offers Duplicate point instead of the form', async () => {
    await openEditor();
    await pressControl(/^TP1 /);
    expect(await screen.findByRole('button', { name: 'Duplicate point' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Designator')).not.toBeOnTheScreen();
  });

  test('a duplicate with the same designator replaces the locked point', async () => {
    await openEditor();
    await pressControl(/^TP1 /);
    await pressControl('Duplicate point');
    await fillField('Tolerance', '1');
    await pressControl('Save point');
    expect(await findRow(/^TP1 \+3V3, 3.3 V ±1%, top side$/)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Archived, 1' })).toBeOnTheScreen();
  });

  test('Unarchive returns a point to the active list', async () => {
    await openEditor(PHONE, [{ ...locked, archived: true }, unlocked]);
    await pressControl(/^Archived, 1/, 'tab');
    await pressControl(/^TP1 /);
    await pressControl('Unarchive');
    expect(await findRow(/^TP1 .*locked$/)).toBeOnTheScreen();
  });

  test('Unarchive is unavailable while the designator is taken', async () => {
    await openEditor(PHONE, [
      { ...locked, archived: true },
      { ...unlocked, refDes: 'TP1' },
    ]);
    await pressControl(/^Archived, 1/, 'tab');
    await pressControl(/^TP1 .*archived$/);
    expect(await screen.findByRole('button', { name: 'Unarchive' })).toBeDisabled();
  });
});

describe('the list', () => {
  test('deletes a point after a confirmation', async () => {
    await openEditor();
    await pressControl(/^TP2 /);
    await pressControl('Delete point');
    await pressControl('Delete');
    await screen.findByText('2 of 500');
    expect(screen.queryByRole('button', { name: /^TP2 / })).not.toBeOnTheScreen();
  });

  test('reorders with an accessibility action', async () => {
    const { readActive } = await openEditor();
    fireEvent(await findRow(/^TP1 /), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await waitFor(async () => expect((await readActive())[1]?.id).toBe(locked.id));
  });

  test('steps through the unplaced points', async () => {
    const unplaced = [unlocked, recordOnly].map((point) => ({ ...point, x: null, y: null }));
    await openEditor(PHONE, unplaced);
    await pressControl('Place 2 points');
    await pressControl('Skip');
    expect(await screen.findByText('Tap the board to place TP3')).toBeOnTheScreen();
  });

  test('offers to add a point when the board has none', async () => {
    await openEditor(PHONE, []);
    await pressControl('Add a test point');
    expect(await screen.findByLabelText('Designator')).toHaveDisplayValue('TP1');
  });
});

describe('multi-select', () => {
  async function selectAll() {
    await pressControl('Select');
    await pressControl('Select all');
  }

  test('Select all takes only the points that match the search', async () => {
    await openEditor();
    await fillField('Search designator or signal', '+');
    await selectAll();
    expect(await screen.findByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
  });

  test('previews a unit conversion', async () => {
    await openEditor();
    await selectAll();
    await pressControl('Set unit');
    await pressControl('mV', 'radio');
    expect(
      await screen.findByLabelText('TP1 +3V3, from 3.3 V ±5% to 3300 mV ±5%'),
    ).toBeOnTheScreen();
  });

  test('sets limits from net names with the chosen tolerance', async () => {
    await openEditor();
    await selectAll();
    await pressControl('Limits from net name');
    await fillField('Tolerance', '10');
    await pressControl('Change 1 point');
    expect(await screen.findByRole('checkbox', { name: /^TP3 -12V, -12 V ±10%/ })).toBeChecked();
  });

  async function setSideOfAll() {
    await openEditor();
    await selectAll();
    await pressControl('Set side');
    await pressControl('Change 3 points');
  }

  test('asks before replacing a locked point', async () => {
    await setSideOfAll();
    expect(await screen.findByText('Replace 1 locked point?')).toBeOnTheScreen();
  });

  test('keeps the replacement of a locked point selected', async () => {
    await setSideOfAll();
    await pressControl('Replace');
    expect(await screen.findByRole('checkbox', { name: /^TP1 .*bottom side$/ })).toBeChecked();
  });

  test('says how many locked points a deletion archives instead', async () => {
    await openEditor();
    await selectAll();
    await pressControl('Delete selected points');
    expect(await screen.findByText(/1 locked point will be archived instead/)).toBeOnTheScreen();
  });
});
