import { readFixtureSeed } from '../../test/support/seed';
import { tapControl, test } from '../support/preview-test';
import { captureState } from './capture-state';
import { openApp, tapButtons } from './drive-app';
import { buildLargeSeed } from './seeds';

test('80-character names and 500 points', async ({ page }) => {
  await openApp(page, buildLargeSeed());
  await captureState(page, 'large-boards');
  await tapControl(page, /^Motor controller/);
  await tapControl(page, /^Completed/, 'tab');
  await captureState(page, 'large-sessions');
  await tapControl(page, /^Unit 317/);
  await captureState(page, 'large-session');
  await tapControl(page, /^Compare/);
  await captureState(page, 'large-compare');
  await tapButtons(page, 'Back', 'Map');
  await captureState(page, 'large-map');
  await tapControl(page, /^TP_CONVERTER/);
  await captureState(page, 'large-map-point');
  await tapButtons(page, 'Close point', 'Back', 'Back', /^Test points/);
  await captureState(page, 'large-points');
  await tapControl(page, 'Back');
  await tapControl(page, /^Draft/, 'tab');
  await tapControl(page, /^Unit 318/);
  await tapControl(page, /^Failed/, 'tab');
  await tapControl(page, /^TP_CONVERTER/);
  await tapControl(page, /^All/, 'tab');
  await captureState(page, 'large-capture');
  await tapControl(page, 'Next');
  await captureState(page, 'large-capture-instruction');
});

test('the edge-case backup vector', async ({ page }) => {
  await openApp(page, readFixtureSeed('valid-edge-cases'));
  await captureState(page, 'edge-boards');
  await tapButtons(page, /^电源板/, /^Current baseline/);
  await captureState(page, 'edge-session');
  await tapControl(page, /^Readings/);
  await captureState(page, 'edge-readings');
  await tapButtons(page, 'Back', 'Back', /^Test points/);
  await captureState(page, 'edge-points');
  await tapButtons(page, 'Back', /^Source not in this file/);
  await captureState(page, 'edge-capture');
});
