import { buildBoard } from '../../test/support/builders';
import { tapControl, test } from '../support/preview-test';
import { captureState } from './capture-state';
import { openApp, setSqlFault, waitForText } from './drive-app';
import { SAMPLE, SAMPLE_BOARD } from './seeds';

test('loading', async ({ page }) => {
  await openApp(page, {}, { fault: { sqlPrefix: 'PRAGMA', effect: 'stall' } });
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'startup-loading');
});

test('a database that cannot be opened', async ({ page }) => {
  await openApp(page, {}, { fault: { sqlPrefix: 'PRAGMA', effect: 'reject' } });
  await waitForText(page, 'Retry');
  await captureState(page, 'startup-unreadable');
});

test('a database of a newer version', async ({ page }) => {
  await openApp(page, {}, { setupSql: 'PRAGMA user_version = 99' });
  await waitForText(page, 'Update Bench Record');
  await captureState(page, 'startup-newer-version');
});

test('a failed query', async ({ page }) => {
  await openApp(page, SAMPLE);
  await waitForText(page, 'Continue measuring');
  await setSqlFault(page, { sqlPrefix: 'SELECT', effect: 'reject' });
  await tapControl(page, SAMPLE_BOARD);
  await waitForText(page, 'Retry');
  await captureState(page, 'query-failed');
});

test('a render error', async ({ page }) => {
  // React logs the error that this scenario provokes.
  page.removeAllListeners('console');
  const setupSql = `UPDATE "boards-0" SET data = json_set(data, '$.name', json('{}'))`;
  await openApp(page, { boards: [buildBoard()] }, { setupSql });
  await waitForText(page, 'Something went wrong');
  await captureState(page, 'render-error');
});
