import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createPickedFile } from '../../fakes/fake-files';
import { buildBackupText } from '../../support/backups';
import { buildBoard, buildPoints, buildSealedSession, buildSession } from '../../support/builders';
import { pressControl, renderApp } from '../../support/render-app';
import { readBackupFixture } from '../../support/seed';
import type { Seed } from '../../support/seed';
import { tamperWithReadings } from '../../support/tamper';
import type { TestDevice } from '../../support/test-device';

const points = buildPoints(2);
const sealed = buildSealedSession(points, ['3.3']);
const draft = buildSession(points, ['3.3']);
const SEED = { boards: [buildBoard()], points, sessions: [sealed, draft] };
const OLD_COUNTS = '1 board, 2 sessions';

async function openBackupScreen(seed: Seed = SEED) {
  const opened = await renderApp(seed);
  await pressControl('Backup & Restore');
  await screen.findByText('A new device starts empty');
  return opened;
}

async function chooseFile(device: TestDevice, text = readBackupFixture('valid-edge-cases')) {
  device.files.fileToPick = createPickedFile('backup.json', text);
  await pressControl('Choose a backup file');
}

async function requestReplacement(device: TestDevice) {
  await chooseFile(device);
  await pressControl(/^Replace all/, 'radio');
  await pressControl('Replace all');
  await screen.findByText('Replace everything on this device?');
}

describe('backing up', () => {
  test('is unavailable without boards', async () => {
    await openBackupScreen({});

    expect(screen.getByRole('button', { name: 'Back up all' })).toBeDisabled();
  });

  test('shows the time of the backup once it was shared', async () => {
    await openBackupScreen();
    expect(screen.getByText('Never backed up')).toBeOnTheScreen();

    await pressControl('Back up all');

    expect(await screen.findByText(/^Last backup today/)).toBeOnTheScreen();
  });

  test('saves the same file to the device', async () => {
    const { device } = await openBackupScreen();
    await pressControl('Back up all');

    await pressControl('Save to device');

    await screen.findByText('Saved to device');
    expect(device.files.savedFiles).toEqual(device.files.sharedFiles);
  });

  test('does not count a backup that could not be shared', async () => {
    const { device } = await openBackupScreen();
    const output = await device.files.createOutputFile('backup.json', 'application/json');
    const share = () => Promise.reject(new Error('No share sheet'));
    device.files.createOutputFile = async () => ({ ...output, share });

    await pressControl('Back up all');
    await screen.findByText('The backup couldn’t be shared');
    await pressControl('OK');

    expect(screen.getByText('Never backed up')).toBeOnTheScreen();
  });

  test('names a session that fails verification', async () => {
    const { device } = await openBackupScreen();
    await tamperWithReadings(device, sealed.session.id);

    await pressControl('Back up all');

    expect(await screen.findByText('Golden unit')).toBeOnTheScreen();
  });

  test('leaves out a session that fails verification on request', async () => {
    const { device } = await openBackupScreen();
    await tamperWithReadings(device, sealed.session.id);

    await pressControl('Back up all');
    await pressControl('Back up without it');

    await screen.findByText(/^Last backup today/);
    const { sessions } = JSON.parse(String(device.files.sharedFiles[0]?.bytes));
    expect(sessions).toMatchObject([{ title: 'Unit 1' }]);
  });
});

describe('restoring', () => {
  async function chooseDifferingFile() {
    const { device } = await openBackupScreen();
    await chooseFile(device, buildBackupText({ ...SEED, sessions: [{ ...draft, readings: [] }] }));
  }

  test('counts the conflicts', async () => {
    await chooseDifferingFile();

    expect(await screen.findByLabelText('Conflicts: 4')).toBeOnTheScreen();
  });

  test('names a session whose copies differ', async () => {
    await chooseDifferingFile();

    expect(await screen.findByText('Unit 1')).toBeOnTheScreen();
  });

  test('labels a count of one in the singular', async () => {
    await chooseDifferingFile();

    expect(await screen.findByLabelText('Board: 1')).toBeOnTheScreen();
  });

  test('shows which check a refused file failed, and which did not run', async () => {
    const { device } = await openBackupScreen();

    await chooseFile(device, readBackupFixture('invalid-schema'));

    expect(await screen.findByLabelText(/^Fields and references, failed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('File checksum, passed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sealed records, Not checked')).toBeOnTheScreen();
  });

  test('offers the picker again after a file could not be read', async () => {
    const { device } = await openBackupScreen();
    const readBytes = () => Promise.reject(new Error('EIO'));
    device.files.fileToPick = { ...createPickedFile('backup.json', '{}'), readBytes };

    await pressControl('Choose a backup file');
    await screen.findByText('The file couldn’t be read');
    await pressControl('OK');

    expect(screen.getByRole('button', { name: 'Choose a backup file' })).toBeEnabled();
  });

  test('replaces everything after the confirmation', async () => {
    const { device } = await openBackupScreen();
    await requestReplacement(device);

    await pressControl('Erase and replace');

    expect(await screen.findByText('2 boards, 2 sessions')).toBeOnTheScreen();
    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  async function backUpBeforeReplacement() {
    const { device } = await openBackupScreen();
    await requestReplacement(device);
    await pressControl('Back up first');
    await screen.findByText(/^Last backup today/);
    return device;
  }

  test('backs up the old data on "Back up first"', async () => {
    const device = await backUpBeforeReplacement();

    expect(String(device.files.sharedFiles[0]?.bytes)).toContain('Golden unit');
  });

  test('erases nothing on "Back up first"', async () => {
    await backUpBeforeReplacement();

    expect(screen.getByText(OLD_COUNTS)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replace all' })).toBeEnabled();
  });
});

describe('a running restore', () => {
  let releaseCommit: () => void;

  afterEach(() => {
    jest.restoreAllMocks();
  });

  /** Starts a merge, and holds it before its commit. */
  async function startMerge() {
    const { device } = await openBackupScreen();
    await chooseFile(device);
    const released = new Promise<void>((resolve) => (releaseCommit = resolve));
    let isHeld = false;
    device.beforeStatement = async (sql) => {
      if (sql !== 'COMMIT') return;
      isHeld = true;
      await released;
    };
    await pressControl('Merge backup');
    await waitFor(() => expect(isHeld).toBe(true));
    return device;
  }

  async function finishMerge() {
    releaseCommit();
    await screen.findByText('Backup merged');
    await screen.findByText('3 boards, 4 sessions');
  }

  test('shows its progress instead of Back and Cancel', async () => {
    await startMerge();

    expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Back|Cancel)$/ })).not.toBeOnTheScreen();
    await finishMerge();
  });

  test('ignores the system’s Back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await startMerge();

    act(() => {
      for (const [, listener] of addListener.mock.calls) {
        listener({ type: 'hardwareBackPress', timeStamp: 0 });
      }
    });

    expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();
    await finishMerge();
  });

  test('keeps the screen awake until it finishes', async () => {
    const device = await startMerge();
    expect(device.isKeptAwake).toBe(true);

    await finishMerge();

    expect(device.isKeptAwake).toBe(false);
  });
});
