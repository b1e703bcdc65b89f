import { screen, waitFor } from '@testing-library/react-native';
import { buildBoard, buildPoints, buildSealedSession } from '../support/builders';
import { openSession, pressControl, renderApp } from '../support/render-app';

async function openExportSheet() {
  const points = buildPoints(2);
  const sessions = [buildSealedSession(points, ['3.3', '3.4'])];
  const { device } = await renderApp({ boards: [buildBoard()], points, sessions });
  await openSession('Golden unit');
  await pressControl('Export');
  return device.files;
}

test('a free user who exports JSON gets the share sheet', async () => {
  const files = await openExportSheet();

  await pressControl(/^JSON/);

  await waitFor(() => expect(files.sharedFiles).toMatchObject([{ mimeType: 'application/json' }]));
});

test('a free user who tries PDF gets the Pro screen, and no file', async () => {
  const files = await openExportSheet();

  await pressControl(/^PDF report/);

  expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  await pressControl('Close');
  await screen.findByRole('button', { name: /^PDF report/, disabled: false });
  expect(files.sharedFiles).toEqual([]);
});
