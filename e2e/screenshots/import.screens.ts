import { buildBoard, buildPoints, buildSealedSession } from '../../test/support/builders';
import { tapControl, test } from '../support/preview-test';
import { captureState } from './capture-state';
import { openApp, pickFile, tapButtons, waitForText } from './drive-app';

const TABLE_ROWS = [
  'TP1,VBUS,10,12,5 V,5%',
  'TP2,+3V3,24,40,3.3 V,5%',
  'TP20,VREF,58,20,2.5 V,0.005 V',
  'TP21,XTAL,80,45,16 MHz,0.1%',
  'TP21,XTAL_OUT,84,45,16 MHz,0.1%',
  'TP22,VPP,70,8,tbd,5%',
];

function createTextFile(name: string, lines: string[]) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(lines.join('\n')) };
}

test.beforeEach(async ({ page }) => {
  const points = buildPoints(2);
  await openApp(page, { boards: [buildBoard()], points, sessions: [buildSealedSession(points)] });
  await tapButtons(page, /^Sensor Hub,/, /^Test points/, 'Import');
});

test('a table', async ({ page }) => {
  await captureState(page, 'import-start');
  await pickFile(page, 'Choose a file', createTextFile('points.json', ['{"points": []}']));
  await waitForText(page, 'This is a JSON file');
  await captureState(page, 'import-refused');
  const lines = ['Ref,Net,X,Y,Nominal,Tolerance', ...TABLE_ROWS];
  await pickFile(page, 'Choose another file', createTextFile('test-points.csv', lines));
  await waitForText(page, 'ready to import');
  await captureState(page, 'import-preview');
  await tapControl(page, /^Columns/);
  await captureState(page, 'import-columns');
  await tapControl(page, /^Signal,/);
  await captureState(page, 'import-column-choice');
  await tapButtons(page, 'Close', 'Done', /^Map/);
  await captureState(page, 'import-map');
  await tapControl(page, 'Done');
  await tapControl(page, 'Update', 'tab');
  await tapControl(page, /^Import \d/);
  await captureState(page, 'import-replaces-locked');
});
