import { buildBoard } from '../../test/support/builders';
import { tapControl, test } from '../support/preview-test';
import { captureState } from './capture-state';
import { openApp, tapButtons, waitForText } from './drive-app';

test('buying', async ({ page }) => {
  await openApp(page, {});
  await tapControl(page, 'About');
  await captureState(page, 'about');
  await tapControl(page, 'Open-source licences');
  await waitForText(page, 'abort-controller');
  await captureState(page, 'licences');
  await tapControl(page, /^abort-controller/);
  await captureState(page, 'licence-text');
  await tapButtons(page, 'Close', 'Back', /^Pro/);
  await waitForText(page, /^Subscribe for/);
  await captureState(page, 'pro-free');
  await tapControl(page, /^Subscribe/);
  await waitForText(page, 'Thank you');
  await captureState(page, 'pro-subscribed');
  await tapControl(page, /^Lifetime/, 'radio');
  await tapControl(page, /^Buy/);
  await waitForText(page, 'Done');
  await captureState(page, 'pro-lifetime');
});

for (const store of ['cancel', 'fail', 'pending']) {
  test(`a purchase with the store script "${store}"`, async ({ page }) => {
    await openApp(page, { boards: [buildBoard()] }, { store });
    await tapButtons(page, 'New board', /^Subscribe/);
    await page.getByRole('alert').waitFor();
    await captureState(page, `pro-store-${store}`);
  });
}

test('an unreachable store', async ({ page }) => {
  await openApp(page, { boards: [buildBoard()] }, { store: 'offline' });
  await tapControl(page, 'New board');
  await waitForText(page, 'Try again');
  await captureState(page, 'pro-store-offline');
});

test('a slow store', async ({ page }) => {
  await openApp(page, { boards: [buildBoard()] }, { store: 'slow' });
  await tapControl(page, 'New board');
  await captureState(page, 'pro-loading-prices');
  await tapControl(page, /^Subscribe/);
  await captureState(page, 'pro-waiting');
});
