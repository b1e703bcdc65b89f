import { fireEvent, screen } from '@testing-library/react-native';
import type { SessionContent, TestPoint } from '../../src/domain/types';
import { buildBoard, buildPoint, buildSealedSession, buildSession } from '../support/builders';
import { fillField, openSession, pressControl, renderApp, TABLET } from '../support/render-app';
import { tamperWithReadings } from '../support/tamper';

const POINT = buildPoint();
const COMPLETED = buildSession([POINT], ['3.3'], { state: 'completed' });

function renderSessions(...sessions: SessionContent[]) {
  return renderApp({ boards: [buildBoard()], points: [POINT], sessions });
}

test('archives a session through the row’s accessibility action', async () => {
  await renderSessions(COMPLETED);
  await pressControl(/^Sensor Hub,/);
  const row = await screen.findByRole('button', { name: /^Unit 1/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'toggleArchived' } });
  expect(await screen.findByRole('tab', { name: 'Archived, 1' })).toBeOnTheScreen();
});

test('unarchiving in Session Detail restores the previous state', async () => {
  await renderSessions(buildSession([POINT], [], { state: 'archived', prevState: 'completed' }));
  await openSession('Unit 1');
  await pressControl('Unarchive');
  expect(await screen.findByRole('button', { name: 'Adopt as baseline' })).toBeOnTheScreen();
});

test('returns to the list after deleting a session', async () => {
  await renderSessions(COMPLETED);
  await openSession('Unit 1');
  await pressControl('Delete');
  await pressControl('Delete session');
  expect(await screen.findByRole('tab', { name: 'Completed, 0' })).toBeOnTheScreen();
});

test('shows edited details on return to Session Detail', async () => {
  await renderSessions(COMPLETED);
  await openSession('Unit 1');
  await pressControl('Edit details');
  await fillField('Serial number', 'C-0007');
  await pressControl('Done');
  expect(await screen.findByText('C-0007')).toBeOnTheScreen();
});

test('copies the checksum without separators', async () => {
  const adopted = buildSealedSession([POINT], ['3.3']);
  const { device } = await renderSessions(adopted);
  await openSession('Golden unit');
  await pressControl('Copy checksum');
  expect(device.clipboardText).toBe(adopted.session.checksum);
});

test('offers the recovery screen when a stored header cannot be rendered', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { device } = await renderSessions(COMPLETED);
  await screen.findByRole('button', { name: /^Sensor Hub,/ });
  await device.executeSql(`UPDATE "sessions-0" SET data = json_set(data, '$.title', json('{}'))`);
  await pressControl(/^Sensor Hub,/);
  expect(await screen.findByRole('button', { name: 'Back to boards' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe('Compare', () => {
  async function openComparison(baselinePoint: TestPoint, baselineText: string) {
    await renderSessions(COMPLETED, buildSealedSession([baselinePoint], [baselineText]));
    await openSession('Unit 1');
    await pressControl(/^Compare/);
  }

  test.each([
    ['a baseline of 0', POINT, '0', 'baseline 0 fail, now 3.3 pass, change +3.3 V'],
    ['an OL baseline', POINT, 'OL', 'baseline OL fail, now 3.3 V pass'],
    [
      'a converted unit',
      { ...POINT, unit: 'mV', nominal: 3300 },
      '3200',
      'baseline 3200 mV pass, now 3.3 V pass, change +0.1 V, +3.1%, Baseline limits: 3135 to 3465 mV.',
    ],
    [
      'a unit that does not convert',
      { ...POINT, unit: 'A' },
      '3.3',
      'baseline 3.3 A pass, now 3.3 V pass, The units differ, so there is no difference. Baseline limits: 3.135 to 3.465 A.',
    ],
    [
      'a replaced point with another signal',
      buildPoint({ signalName: 'VDD' }),
      '3.3',
      'baseline 3.3 pass, now 3.3 pass, change 0 V, 0%, Signal was VDD.',
    ],
  ])('describes %s', async (_name, baselinePoint, baselineText, description) => {
    await openComparison(baselinePoint, baselineText);
    expect(
      await screen.findByRole('button', { name: `TP1, +3V3, ${description}` }),
    ).toBeOnTheScreen();
  });

  test('lists a point that only the baseline has as removed', async () => {
    await openComparison(buildPoint({ refDes: 'TP9' }), '3.3');
    expect(await screen.findByRole('button', { name: /^TP9.*removed$/ })).toBeOnTheScreen();
  });

  test('says that the baseline failed verification', async () => {
    const adopted = buildSealedSession([POINT], ['3.3']);
    const { device } = await renderSessions(COMPLETED, adopted);
    await tamperWithReadings(device, adopted.session.id);
    await openSession('Unit 1');
    await pressControl(/^Compare/);
    expect(await screen.findByText(/“Golden unit” failed its integrity check/)).toBeOnTheScreen();
  });
});

describe('on a tablet, with points only on the bottom', () => {
  const points = [buildPoint({ side: 'bottom' })];
  const sessions = [
    buildSession(points, ['3.3'], { state: 'completed' }),
    buildSealedSession(points, ['3.3']),
  ];

  test('the Session List shows the bottom side', async () => {
    await renderApp({ boards: [buildBoard()], points, sessions }, TABLET);
    await pressControl(/^Sensor Hub,/);
    expect(await screen.findByRole('tab', { name: /^Bottom/ })).toBeSelected();
  });

  test('Compare shows the bottom side', async () => {
    await renderApp({ boards: [buildBoard()], points, sessions }, TABLET);
    await openSession('Unit 1');
    await pressControl(/^Compare/);
    await screen.findByText('No regressions');
    expect(screen.getByRole('tab', { name: /^Bottom/ })).toBeSelected();
  });
});
