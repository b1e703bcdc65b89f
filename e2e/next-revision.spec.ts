import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { getControl, tapControl, test } from './support/preview-test';

const POINT_TABLE =
  'Ref,Net,X,Y,Nominal,Tolerance\nTP1,+3V3,10,10,3.3 V,5%\nTP2,+5V,60,40,5 V,2%\n';

test('a user goes from an import to the next revision’s PDF report', async ({ page }) => {
  async function typeReadings(...texts: string[]) {
    await expect(getControl(page, /^Reading for TP1/, 'textbox')).toBeFocused();
    await page.keyboard.type(texts.join('\n'), { delay: 60 });
    await tapControl(page, 'Mark complete');
  }

  await page.goto('/');
  await tapControl(page, 'Create your first board');
  await getControl(page, 'Name', 'textbox').fill('Power Module');
  await tapControl(page, 'Save');
  await tapControl(page, /^Power Module,/);

  await test.step('import the points', async () => {
    await tapControl(page, 'Import a file');
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tapControl(page, 'Choose a file'),
    ]);
    await chooser.setFiles({
      name: 'points.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(POINT_TABLE),
    });
    await tapControl(page, 'Import 2 points');
  });

  await test.step('measure with a hardware keyboard, and adopt', async () => {
    await tapControl(page, 'Start session');
    await typeReadings('3V3', '5010m');
    await tapControl(page, 'Adopt as baseline');
    await tapControl(page, 'Adopt and seal');
  });

  await test.step('buy Pro, and continue into the clone', async () => {
    await tapControl(page, 'Clone to new draft');
    await tapControl(page, /^Subscribe/);
    await typeReadings('3.31', '5.2');
  });

  await test.step('compare, and export the report', async () => {
    await tapControl(page, 'Compare with baseline, 1 regression');
    await expect(getControl(page, /^TP2, \+5V, baseline 5.010 pass, now 5.2 fail/)).toBeVisible();
    await tapControl(page, 'Export');
    const [download] = await Promise.all([page.waitForEvent('download'), tapControl(page, /^PDF/)]);
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  });
});
