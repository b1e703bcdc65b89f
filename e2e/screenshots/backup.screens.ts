import { buildBoard } from '../../test/support/builders';
import { readBackupFixture } from '../../test/support/seed';
import { tapControl, test } from '../support/preview-test';
import { captureState } from './capture-state';
import { openApp, pickFile, setSqlFault, waitForText } from './drive-app';
import { TAMPERED } from './seeds';

function readBackupFile(name: string) {
  const buffer = Buffer.from(readBackupFixture(name));
  return { name: 'bench-record-20270108.json', mimeType: 'application/json', buffer };
}

test('backing up', async ({ page }) => {
  await openApp(page, TAMPERED);
  await tapControl(page, 'Backup & Restore');
  await captureState(page, 'backup');
  await tapControl(page, 'Back up all');
  await waitForText(page, 'Back up without them');
  await captureState(page, 'backup-integrity-failed');
  await tapControl(page, 'Back up without them');
  await waitForText(page, 'Save to device');
  await captureState(page, 'backup-ready');
});

test('restoring', async ({ page }) => {
  await openApp(page, { boards: [buildBoard()] });
  await tapControl(page, 'Backup & Restore');
  await pickFile(page, 'Choose a backup file', readBackupFile('invalid-file-checksum'));
  await waitForText(page, 'This backup can’t be restored');
  await captureState(page, 'restore-refused');
  await pickFile(page, 'Choose another file', readBackupFile('valid-sample'));
  await waitForText(page, 'Merge backup');
  await captureState(page, 'restore-checked');
  await tapControl(page, /^Replace all/, 'radio');
  await tapControl(page, 'Replace all');
  await captureState(page, 'restore-replace');
  await tapControl(page, 'Erase and replace');
  await waitForText(page, 'Go to boards');
  await captureState(page, 'restore-done');
});

test('a restore in progress', async ({ page }) => {
  await openApp(page, {});
  await tapControl(page, 'Restore from a backup');
  await captureState(page, 'backup-empty-device');
  await pickFile(page, 'Choose a backup file', readBackupFile('valid-sample'));
  await waitForText(page, 'Merge backup');
  await setSqlFault(page, { sqlPrefix: 'BEGIN', effect: 'stall' });
  await tapControl(page, 'Merge backup');
  await captureState(page, 'restore-running');
});
