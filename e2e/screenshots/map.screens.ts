import { tapControl, test } from '../support/preview-test';
import { captureState } from './capture-state';
import { openApp, openSession, tapButtons, waitForText } from './drive-app';
import { SAMPLE, SAMPLE_BOARD } from './seeds';

test('the map of a session', async ({ page }) => {
  await openApp(page, SAMPLE);
  await openSession(page, SAMPLE_BOARD, /^Completed/, /^Rev C first article,/);
  await tapControl(page, 'Map');
  await captureState(page, 'map-results');
  await tapControl(page, /^Difference/, 'tab');
  await captureState(page, 'map-difference');
  await tapControl(page, /^TP2,/);
  await waitForText(page, /^\d+ sessions$/);
  await captureState(page, 'map-point');
});

test('the map of the baseline', async ({ page }) => {
  await openApp(page, SAMPLE);
  await tapButtons(page, SAMPLE_BOARD, /^Current baseline/, 'Map');
  await tapControl(page, /^Difference/, 'tab');
  await tapControl(page, /^Bottom/, 'tab');
  await captureState(page, 'map-without-baseline');
});
