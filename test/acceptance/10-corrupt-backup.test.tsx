import { screen, waitFor } from '@testing-library/react-native';
import { createPickedFile } from '../fakes/fake-files';
import { pressControl, renderApp } from '../support/render-app';
import { readFixtureSeed } from '../support/seed';

test('rejects a backup with one edited character, and keeps the board count', async () => {
  const { device } = await renderApp(readFixtureSeed('valid-edge-cases'));
  await pressControl('Backup & Restore');
  await pressControl('Back up all');
  await waitFor(() => expect(device.files.sharedFiles).toHaveLength(1));
  const editedText = String(device.files.sharedFiles[0]?.bytes).replace('3.465', '3.466');
  device.files.fileToPick = createPickedFile('edited.json', editedText);

  await pressControl('Choose a backup file');

  expect(await screen.findByText(/^Its checksum does not match its contents/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Merge backup' })).not.toBeOnTheScreen();
  expect(screen.getByText('2 boards, 2 sessions')).toBeOnTheScreen();
});
