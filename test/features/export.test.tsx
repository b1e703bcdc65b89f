import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { FakeFiles } from '../fakes/fake-files';
import type { OutputFile } from '../../src/services/file-service';
import { buildBoard, buildPoints, buildSealedSession } from '../support/builders';
import { openSession, pressControl, renderApp } from '../support/render-app';
import { tamperWithReadings } from '../support/tamper';

const points = buildPoints(2);
const sealed = buildSealedSession(points, ['3.3', '3.4']);

async function openExportSheet() {
  const { device } = await renderApp({ boards: [buildBoard()], points, sessions: [sealed] });
  await openSession('Golden unit');
  await pressControl('Export');
  await screen.findByText('File name');
  return device;
}

/** Replaces some methods of the next output file. */
function overrideNextFile(files: FakeFiles, overrides: Partial<OutputFile>) {
  const createOutputFile = files.createOutputFile.bind(files);
  jest.spyOn(files, 'createOutputFile').mockImplementationOnce(async (name, mimeType) => ({
    ...(await createOutputFile(name, mimeType)),
    ...overrides,
  }));
}

/** Starts a JSON export and holds it in its write. Returns the function that lets it finish. */
async function startPausedExport(files: FakeFiles) {
  let finishWrite: (() => void) | undefined;
  overrideNextFile(files, { appendBytes: () => new Promise((resolve) => (finishWrite = resolve)) });
  await pressControl(/^JSON/);
  await waitFor(() => expect(finishWrite).toBeDefined());
  return () => act(async () => finishWrite?.());
}

test('continues a PDF export after the purchase of Pro', async () => {
  const { files } = await openExportSheet();

  await pressControl(/^PDF report/);
  await pressControl(/^Subscribe/);

  await waitFor(() => expect(files.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]), {
    timeout: 90000,
  });
});

test('saves the file to the device and says so', async () => {
  const { files } = await openExportSheet();

  await pressControl('Save to device', 'tab');
  await pressControl(/^JSON/);

  expect(await screen.findByText('File saved')).toBeOnTheScreen();
  expect(files.savedFiles).toHaveLength(1);
});

test('does not report a cancelled save as saved', async () => {
  const { files } = await openExportSheet();
  overrideNextFile(files, { saveToDevice: async () => 'cancelled' });

  await pressControl('Save to device', 'tab');
  await pressControl(/^JSON/);
  await screen.findByRole('button', { name: /^JSON/, disabled: false });

  expect(screen.queryByText('File saved')).not.toBeOnTheScreen();
});

test('shows which file is being prepared', async () => {
  const { files } = await openExportSheet();
  const finishExport = await startPausedExport(files);

  expect(
    screen.getByRole('button', { name: 'JSON, Preparing the file…', busy: true }),
  ).toBeOnTheScreen();
  await finishExport();
});

test('writes one file on a double tap', async () => {
  const { files } = await openExportSheet();
  const createOutputFile = jest.spyOn(files, 'createOutputFile');
  const row = screen.getByRole('button', { name: /^JSON/ });

  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });

  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  expect(createOutputFile).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('Back on the Pro screen leaves the export sheet under it open', async () => {
    await openExportSheet();
    await pressControl(/^PDF report/);
    await screen.findByRole('button', { name: /^Subscribe/ });

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByRole('button', { name: /^Subscribe/ })).not.toBeOnTheScreen();
    expect(screen.getByText('File name')).toBeOnTheScreen();
  });
}

test('does not open the share sheet after the export sheet was closed', async () => {
  const { files } = await openExportSheet();
  const finishExport = await startPausedExport(files);

  await pressControl('Close');
  await finishExport();

  expect(files.sharedFiles).toEqual([]);
});

describe.each<[keyof OutputFile, string]>([
  ['appendBytes', 'Couldn’t create the JSON file'],
  ['share', 'Couldn’t export the JSON file'],
])('when %s fails', (methodName, title) => {
  async function failExport() {
    const { files } = await openExportSheet();
    overrideNextFile(files, { [methodName]: () => Promise.reject(new Error('ENOSPC')) });
    await pressControl(/^JSON/);
    return files;
  }

  test('shows the failure', async () => {
    await failExport();

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('allows another attempt', async () => {
    const files = await failExport();
    await screen.findByText(title);

    await pressControl(/^JSON/);

    await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  });
});

test('refuses a record that was edited while the sheet was open', async () => {
  const device = await openExportSheet();
  await tamperWithReadings(device, sealed.session.id);

  await pressControl(/^JSON/);

  expect(await screen.findByText('Record integrity failed')).toBeOnTheScreen();
  expect(device.files.sharedFiles).toEqual([]);
});
