import { buildBoard, buildPoints } from '../../test/support/builders';
import { fillField, tapControl, test } from '../support/preview-test';
import { captureState } from './capture-state';
import { openApp, tapButtons } from './drive-app';
import { SAMPLE, SAMPLE_BOARD } from './seeds';

test('locked points', async ({ page }) => {
  await openApp(page, SAMPLE);
  await tapButtons(page, SAMPLE_BOARD, /^Test points/);
  await captureState(page, 'points');
  await tapControl(page, /^TP2 /);
  await captureState(page, 'point-locked');
  await tapButtons(page, 'Close', 'Add point');
  await fillField(page, 'Signal name', '+3V3_RF');
  await fillField(page, 'Nominal', '3.3');
  await fillField(page, 'Tolerance', '3');
  await fillField(page, 'X, mm', '35');
  await fillField(page, 'Y, mm', '7');
  await captureState(page, 'point-form');
  await fillField(page, 'Designator', 'TP1');
  await tapControl(page, 'Min / max', 'tab');
  await tapControl(page, 'Save point');
  await captureState(page, 'point-form-error');
});

test('editable points', async ({ page }) => {
  const points = buildPoints(6, { x: null, y: null });
  await openApp(page, { boards: [buildBoard()], points });
  await tapButtons(page, /^Sensor Hub,/, /^Test points/, 'Place 6 points');
  await captureState(page, 'points-placing');
  await tapButtons(page, 'Done', 'Select', 'Select all');
  await captureState(page, 'points-selected');
  await tapControl(page, 'Delete selected points');
  await captureState(page, 'points-deletion');
  await tapButtons(page, 'Cancel', 'Set unit');
  await tapControl(page, 'mV', 'radio');
  await captureState(page, 'points-bulk-edit');
});
