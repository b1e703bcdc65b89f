import { screen } from '@testing-library/react-native';
import { readSessionContent } from '../../src/storage/session-content';
import { createPickedFile } from '../fakes/fake-files';
import { backUpToText } from '../support/backups';
import { pressControl, renderApp } from '../support/render-app';
import { openSeededDevice, readFixtureSeed } from '../support/seed';

test('restores all boards, sessions and checksums on an empty install', async () => {
  const seed = readFixtureSeed('valid-sample');
  const original = await openSeededDevice(seed);
  const text = await backUpToText(original.context);
  await original.device.dispose();
  const { device, context, database } = await renderApp();
  device.files.fileToPick = createPickedFile('bench-record-20270108.json', text);

  await pressControl('Backup & Restore');
  await pressControl('Choose a backup file');
  await pressControl('Merge backup');
  await pressControl('Go to boards');

  expect(await screen.findByRole('button', { name: /^Sensor Hub/ })).toBeOnTheScreen();
  expect(await backUpToText(context)).toBe(text);
  for (const { session } of seed.sessions) {
    expect(await readSessionContent(database, session.id)).toMatchObject({
      session: { checksum: session.checksum },
      integrity: session.checksum === null ? 'unsealed' : 'verified',
    });
  }
});
