import { buildBoard, buildPoints } from '../../test/support/builders';
import { fillField, getControl, tapControl, test } from '../support/preview-test';
import { dragFingers, getPosition } from '../support/touch';
import { captureState } from './capture-state';
import { FAILED_WRITES, openApp, setSqlFault, tapButtons } from './drive-app';
import { SAMPLE, SAMPLE_BOARD } from './seeds';

test('a first board', async ({ page }) => {
  await openApp(page, {});
  await captureState(page, 'first-run');
  await tapButtons(page, 'Create your first board', 'Save');
  await captureState(page, 'board-form-error');
  await fillField(page, 'Name', 'Power Module');
  await tapControl(page, /^Feather/, 'radio');
  await tapControl(page, 'Cancel');
  await captureState(page, 'discard-changes');
  await tapControl(page, 'Keep editing');
  await setSqlFault(page, FAILED_WRITES);
  await tapControl(page, 'Save');
  await captureState(page, 'board-save-failed');
  await setSqlFault(page);
  await tapButtons(page, 'OK', 'Save', /^Power Module,/);
  await captureState(page, 'board-without-points');
});

test('a board with sessions', async ({ page }) => {
  await openApp(page, SAMPLE);
  await captureState(page, 'boards');
  await tapControl(page, SAMPLE_BOARD);
  await tapControl(page, /^Completed/, 'tab');
  await captureState(page, 'sessions');
  const row = getControl(page, /^Rev B field return,/);
  await dragFingers(page, [await getPosition(row, 0.9), await getPosition(row, 0.2)]);
  await captureState(page, 'sessions-swiped');
  await tapControl(page, 'Edit board');
  await captureState(page, 'board-form');
  await tapControl(page, 'Delete board');
  await captureState(page, 'board-deletion-refused');
});

test('a board without sessions', async ({ page }) => {
  await openApp(page, { boards: [buildBoard()], points: buildPoints(8) });
  await tapControl(page, /^Sensor Hub,/);
  await captureState(page, 'sessions-empty');
  await tapButtons(page, 'Edit board', 'Delete board');
  await captureState(page, 'board-deletion');
});
