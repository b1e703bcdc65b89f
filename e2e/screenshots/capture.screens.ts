import { buildBoard, buildPoints, buildSession } from '../../test/support/builders';
import { getControl, tapControl, tapKeys, test } from '../support/preview-test';
import { captureState } from './capture-state';
import { FAILED_WRITES, openApp, setSqlFault, tapButtons, waitForText } from './drive-app';
import { SAMPLE } from './seeds';

test('a draft', async ({ page }) => {
  await openApp(page, SAMPLE);
  await tapControl(page, 'Resume');
  await captureState(page, 'capture-empty-input');
  await tapKeys(page, '3.28');
  await captureState(page, 'capture-pass');
  await tapControl(page, /^TP11,/);
  await captureState(page, 'capture-fail');
  await tapControl(page, 'Note');
  await captureState(page, 'capture-note');
  await tapButtons(page, 'Done', 'More actions');
  await captureState(page, 'capture-menu');
  await tapButtons(page, 'Close', 'Complete');
  await captureState(page, 'capture-missing-readings');
  await tapControl(page, 'Keep measuring');
  await tapControl(page, /^Failed/, 'tab');
  await tapControl(page, 'OL, over range');
  await captureState(page, 'capture-over-range');
});

test('a failed save', async ({ page }) => {
  await openApp(page, SAMPLE);
  await tapControl(page, 'Resume');
  await getControl(page, /^Reading for/, 'textbox').fill('3.3 A');
  await page.keyboard.press('Enter');
  await captureState(page, 'capture-invalid-text');
  await setSqlFault(page, FAILED_WRITES);
  await getControl(page, /^Reading for/, 'textbox').fill('3.3');
  await waitForText(page, 'Retry');
  await captureState(page, 'capture-save-failed');
  await tapControl(page, 'Back');
  await captureState(page, 'capture-leave-unsaved');
});

test('a draft whose board changed', async ({ page }) => {
  const points = buildPoints(4);
  const changedPoints = points.slice(1).map((point) => ({ ...point, tolValue: 1 }));
  const draft = buildSession(points, ['3.3', '3.4', '3.31']);
  await openApp(page, { boards: [buildBoard()], points: changedPoints, sessions: [draft] });
  await tapControl(page, 'Resume');
  await captureState(page, 'capture-board-changed');
  await tapControl(page, 'Update points');
  await captureState(page, 'capture-update-points');
  await tapControl(page, 'Cancel');
  await tapKeys(page, '3.3');
  await tapControl(page, 'Next');
  await captureState(page, 'capture-all-measured');
});
