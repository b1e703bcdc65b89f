import { getControl, tapControl, test } from '../support/preview-test';
import { captureState } from './capture-state';
import { openApp, openSession, tapButtons, waitForText } from './drive-app';
import { SAMPLE, SAMPLE_BOARD, TAMPERED } from './seeds';

test('a completed session', async ({ page }) => {
  await openApp(page, SAMPLE);
  await openSession(page, SAMPLE_BOARD, /^Completed/, /^Rev C first article,/);
  await captureState(page, 'session-completed');
  await tapControl(page, 'Adopt as baseline');
  await captureState(page, 'session-adoption');
  await tapButtons(page, 'Cancel', 'Delete');
  await captureState(page, 'session-deletion');
  await tapButtons(page, 'Cancel', 'Edit details');
  await captureState(page, 'session-details-form');
  await tapButtons(page, 'Cancel', /^Compare/);
  await captureState(page, 'compare');
  await tapButtons(page, 'Back', /^Readings/);
  await captureState(page, 'session-readings');
  await tapControl(page, 'Search');
  await getControl(page, 'Search designator or signal', 'searchbox').fill('TP99');
  await captureState(page, 'session-readings-no-match');
});

test('a sealed session', async ({ page }) => {
  await openApp(page, SAMPLE);
  await tapButtons(page, SAMPLE_BOARD, /^Current baseline/);
  await captureState(page, 'session-sealed');
  await tapControl(page, /^Delete/);
  await captureState(page, 'session-deletion-refused');
  await tapButtons(page, 'Cancel', 'Export');
  await captureState(page, 'export-free');
});

test('a tampered session', async ({ page }) => {
  await openApp(page, TAMPERED);
  await tapControl(page, SAMPLE_BOARD);
  await captureState(page, 'sessions-integrity-failed');
  await tapControl(page, /^Current baseline/);
  await captureState(page, 'session-integrity-failed');
  await tapControl(page, 'Back');
  await tapControl(page, /^Completed/, 'tab');
  await tapButtons(page, /^Rev C first article,/, /^Compare/);
  await captureState(page, 'compare-unavailable');
});

test('a failed export', async ({ page }) => {
  await openApp(page, { ...SAMPLE, isPro: true });
  await tapButtons(page, SAMPLE_BOARD, /^Current baseline/, 'Export');
  await page.route(/\.ttf$/, (route) => route.fulfill({ body: 'Not a font' }));
  await tapControl(page, /^PDF/);
  await waitForText(page, /^Couldn’t/);
  await captureState(page, 'export-failed');
});
