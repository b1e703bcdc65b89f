import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { SessionContent, TestPoint } from '../../../src/domain/types';
import { buildBoard, buildPoint, buildSealedSession, buildSession } from '../../support/builders';
import { PHONE, TABLET, pressControl, renderApp } from '../../support/render-app';

const TP1 = buildPoint({ refDes: 'TP1', order: 0, x: 0.25, y: 0.5 });
const TP2 = buildPoint({ refDes: 'TP2', order: 1, x: 0.75, y: 0.5, side: 'bottom' });

function buildCompletedSession(points: TestPoint[], entries: string[]) {
  return buildSession(points, entries, { state: 'completed' });
}

/** Opens the map of `current`. */
async function openMap(current: SessionContent, others: SessionContent[] = [], size = PHONE) {
  const { pointSnapshot: points, state, title } = current.session;
  const seed = { boards: [buildBoard()], points, sessions: [current, ...others] };
  const opened = await renderApp(seed, size);
  await pressControl(/^Sensor Hub/);
  await pressControl(new RegExp(`^${state}`, 'i'), 'tab');
  await pressControl(new RegExp(`^${title}`));
  await pressControl('Map');
  await screen.findByRole('tab', { name: 'Results' });
  return opened;
}

async function waitForHistory() {
  await screen.findByText(/^\d+ sessions?$|none to show/);
}

async function openPoint(refDes: string) {
  await pressControl(new RegExp(`^${refDes},`));
  await waitForHistory();
}

test('the map names its failed points for a screen reader', async () => {
  await openMap(buildCompletedSession([TP1, TP2], ['3.47', '3.3']));
  expect(screen.getByLabelText('Board map, top side, 1 point. Failed: TP1.')).toBeOnTheScreen();
});

test.each([
  ['phone', PHONE],
  ['tablet', TABLET],
])('tapping a dot shows its margin on a %s', async (_name, size) => {
  await openMap(buildCompletedSession([TP1], ['3.471']), [], size);
  fireEvent(screen.getByRole('img', { name: /^Board map/ }), 'layout', {
    nativeEvent: { layout: { width: 400, height: 240 } },
  });
  // The gesture handlers are updated after the render.
  await act(() => new Promise(setImmediate));
  act(() => {
    fireGestureHandler(getByGestureTestId('board-map-tap'), [{ x: 110, y: 125 }]);
  });
  await waitForHistory();
  expect(screen.getByText('0.006 V above max')).toBeOnTheScreen();
});

test('Next point follows the selection to the other side', async () => {
  await openMap(buildCompletedSession([TP1, TP2], ['3.3', '3.3']));
  await openPoint('TP1');
  await pressControl('Next point');
  expect(screen.getByLabelText(/^Board map, bottom side/)).toBeOnTheScreen();
});

test('the list opens a point that is not on the map', async () => {
  await openMap(buildCompletedSession([buildPoint({ x: null, y: null })], ['3.3']));
  await openPoint('TP1');
  expect(screen.getByRole('heading', { name: 'TP1' })).toBeOnTheScreen();
});

test('the sheet switches between points at one position', async () => {
  const second = buildPoint({ refDes: 'TP1.R', order: 1, x: TP1.x, y: TP1.y });
  await openMap(buildCompletedSession([TP1, second], ['3.3', '3.6']));
  await openPoint('TP1');
  await pressControl('TP1.R, Fail', 'tab');
  expect(screen.getByRole('heading', { name: 'TP1.R' })).toBeOnTheScreen();
});

test('Difference lists the biggest change first', async () => {
  const baseline = buildSealedSession([TP1, TP2], ['3.3', '3.3']);
  await openMap(buildCompletedSession([TP1, TP2], ['3.333', '3.465']), [baseline]);
  await pressControl('Difference', 'tab');
  const [firstCard] = screen.getAllByRole('button', { name: /^Show TP/ });
  expect(firstCard).toHaveAccessibleName('Show TP2 +3V3, Pass, +0.165 V, 1.00×');
});

test('Difference says why it has no baseline', async () => {
  await openMap(buildCompletedSession([TP1], ['3.3']));
  await pressControl('Difference', 'tab');
  expect(screen.getByRole('alert')).toHaveTextContent(/This board has no baseline yet/);
});

test.each([
  ['a value', TP1, '3.2', 'Change: +0.1 V · +3.1%'],
  ['0', TP1, '0', 'Change: +3.3 V'],
  ['OL', TP1, 'OL', 'Change: Over range'],
  ['millivolts', buildPoint({ unit: 'mV', nominal: 3300 }), '3200', 'Change: +0.1 V · +3.1%'],
  ['another quantity', buildPoint({ unit: 'A' }), '3.2', 'Change: Units differ'],
  ['other points only', buildPoint({ refDes: 'TP9' }), '3.2', 'Change: New point'],
])('the sheet states the change from a baseline of %s', async (_name, point, entry, expected) => {
  await openMap(buildCompletedSession([TP1], ['3.3']), [buildSealedSession([point], [entry])]);
  await openPoint('TP1');
  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

test('the history marks the baseline', async () => {
  await openMap(buildCompletedSession([TP1], ['3.3']), [buildSealedSession([TP1], ['3.31'])]);
  await openPoint('TP1');
  const name = /^3.31 V · Golden unit \(baseline\)/;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('stepping to another point does not read the history again', async () => {
  const { device } = await openMap(buildCompletedSession([TP1, TP2], ['3.3', '3.3']));
  await openPoint('TP1');
  const statements: string[] = [];
  device.beforeStatement = (sql) => {
    statements.push(sql);
  };
  await pressControl('Next point');
  await waitForHistory();
  expect(statements).toEqual([]);
});

test('Retry loads a history that could not be read', async () => {
  const { device } = await openMap(buildCompletedSession([TP1], ['3.3']));
  device.beforeStatement = () => {
    throw new Error('Injected I/O error');
  };
  await pressControl(/^TP1,/);
  await screen.findByText('The history couldn’t be loaded.');
  device.beforeStatement = () => {};
  await pressControl('Retry');
  expect(await screen.findByText('1 session')).toBeOnTheScreen();
});

test('a record that fails verification cannot be exported', async () => {
  const { session, readings } = buildSealedSession([TP1], ['3.3']);
  await openMap({ session: { ...session, operator: 'Altered' }, readings });
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('a draft’s sheet opens its point in Capture', async () => {
  await openMap(buildSession([TP1, TP2]));
  // Capture opens the map at its selected point, TP1.
  await waitForHistory();
  await pressControl('Next point');
  await pressControl('Measure this point');
  expect(await screen.findByRole('button', { name: /^TP2,/, selected: true })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back closes the sheet', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openMap(buildCompletedSession([TP1], ['3.3']));
    await openPoint('TP1');
    const [, newestListener] = addListener.mock.calls.at(-1) ?? [];
    act(() => {
      newestListener?.({ type: 'hardwareBackPress', timeStamp: 0 });
    });
    expect(screen.queryByRole('button', { name: 'Close point' })).not.toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Results' })).toBeOnTheScreen();
  });
}
