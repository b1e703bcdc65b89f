import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createPickedFile } from '../fakes/fake-files';
import { buildBackupText } from '../support/backups';
import { buildBoard, buildPoints, buildSession } from '../support/builders';
import { openSession, pressControl, renderApp } from '../support/render-app';
import { failStatement } from '../support/stored-rows';
import type { TestDevice } from '../support/test-device';
import { createVersion1Device } from '../support/version-1-device';

describe('startup', () => {
  test('offers Retry when the database cannot be opened, and then shows the records', async () => {
    const device = createVersion1Device();
    failStatement(device, 0);
    render(<App services={device.services} />);
    await screen.findByText('Your records couldn’t be opened');

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: /^Empty board/ })).toBeOnTheScreen();
  });

  test('asks for an update when a newer version wrote the database', async () => {
    const device = createVersion1Device();
    await device.executeSql('PRAGMA user_version = 2');

    render(<App services={device.services} />);

    expect(await screen.findByText('Update Bench Record')).toBeOnTheScreen();
  });
});

describe('with each SQL statement failing in turn, the screen keeps the old state', () => {
  const points = buildPoints(1);
  const sessions = [buildSession(points, ['3.3'], { state: 'completed' })];
  const SEED = { boards: [buildBoard()], points, sessions };

  interface Attempt {
    requestLabel: string | RegExp;
    confirmLabel: string;
    failureTitle: string;
    expectOldState: () => void;
  }

  async function failEachStatement(device: TestDevice, attempt: Attempt) {
    for (let statementIndex = 0; ; statementIndex++) {
      await pressControl(attempt.requestLabel);
      await screen.findByRole('button', { name: attempt.confirmLabel });
      const injection = failStatement(device, statementIndex);
      await pressControl(attempt.confirmLabel);
      await screen.findByText(attempt.failureTitle);
      await pressControl('OK');
      attempt.expectOldState();
      if (injection.failedSql === 'COMMIT') return;
    }
  }

  test('during Replace all', async () => {
    const { device } = await renderApp(SEED);
    const text = buildBackupText({ boards: [buildBoard({ name: 'Restored' })] });
    device.files.fileToPick = createPickedFile('backup.json', text);
    await pressControl('Backup & Restore');
    await pressControl('Choose a backup file');
    await pressControl(/^Replace all/, 'radio');

    await failEachStatement(device, {
      requestLabel: 'Replace all',
      confirmLabel: 'Erase and replace',
      failureTitle: 'The backup couldn’t be restored',
      expectOldState: () => expect(screen.getByText('1 board, 1 session')).toBeOnTheScreen(),
    });

    await pressControl('Back');
    expect(await screen.findByRole('button', { name: /^Sensor Hub/ })).toBeOnTheScreen();
  });

  test('during adoption', async () => {
    const { device } = await renderApp(SEED);
    await openSession('Unit 1');

    await failEachStatement(device, {
      requestLabel: /^Adopt as baseline/,
      confirmLabel: 'Adopt and seal',
      failureTitle: 'The session couldn’t be adopted',
      expectOldState: () => expect(screen.getByRole('button', { name: /^Reopen/ })).toBeEnabled(),
    });
  });

  test('during board deletion', async () => {
    const { device } = await renderApp(SEED);
    await pressControl(/^Sensor Hub/);
    await pressControl('Edit board');

    await failEachStatement(device, {
      requestLabel: 'Delete board',
      confirmLabel: 'Delete board',
      failureTitle: 'The board couldn’t be deleted',
      expectOldState: () => expect(screen.getByDisplayValue('Sensor Hub')).toBeOnTheScreen(),
    });

    await pressControl('Cancel');
    expect(await screen.findByRole('button', { name: /^Unit 1/ })).toBeOnTheScreen();
  });
});
