import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { MAP_COLORS } from '../src/theme/colors';
import { findColor } from './support/pixels';
import { fillField, getControl, tapControl, tapKeys, test } from './support/preview-test';
import { dragFingers, getPosition } from './support/touch';

function getMap(page: Page) {
  return getControl(page, /^Board map/, 'img');
}

/** Places the form's dot at the centre of the map, then drags it to the fractions `x` and `y`. */
async function definePoint(page: Page, signalName: string, nominal: string, x: number, y: number) {
  await fillField(page, 'Signal name', signalName);
  await fillField(page, 'Nominal', nominal);
  await fillField(page, 'Tolerance', '5');
  const center = await getPosition(getMap(page));
  await page.touchscreen.tap(center.x, center.y);
  const xField = getControl(page, 'X, mm', 'textbox');
  await expect(xField).toHaveValue(/^4\d|^5\d/);
  await dragFingers(page, [center, await getPosition(getMap(page), x, y)]);
  await expect(xField).not.toHaveValue(/^4\d|^5\d/);
}

test('a new user goes from an empty app to a sealed, exported record', async ({ page }) => {
  await page.goto('/');

  await test.step('create a board', async () => {
    await tapControl(page, 'Create your first board');
    await fillField(page, 'Name', 'Power Module');
    await tapControl(page, 'Save');
    await tapControl(page, /^Power Module, 0 points/);
  });

  await test.step('drag two points into position', async () => {
    await tapControl(page, 'Add a test point');
    await definePoint(page, '+3V3', '3.3', 0.25, 0.3);
    await tapControl(page, 'Save and add another');
    await expect(getControl(page, 'Designator', 'textbox')).toHaveValue('TP2');
    await definePoint(page, '+5V', '5', 0.75, 0.7);
    await tapControl(page, 'Save point');
    await expect(getControl(page, 'Save point')).toBeHidden();
    await tapControl(page, 'Back');
  });

  await test.step('see a failed reading as a red dot where its point was dropped', async () => {
    await tapControl(page, 'Start session');
    await tapKeys(page, '3.47');
    await tapControl(page, 'Next');
    await tapKeys(page, '5.01');
    await expect
      .poll(() => findColor(getMap(page), MAP_COLORS.fail))
      .toEqual({
        x: expect.closeTo(0.25, 0.7),
        y: expect.closeTo(0.3, 0.7),
      });
  });

  await test.step('adopt', async () => {
    await tapControl(page, 'Mark complete');
    await tapControl(page, 'Adopt as baseline');
    await tapControl(page, 'Adopt and seal');
    await expect(page.getByText('Verified just now')).toBeVisible();
  });

  const checksum = await test.step('export', async () => {
    await tapControl(page, 'Export');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      tapControl(page, /^JSON/),
    ]);
    expect(download.suggestedFilename()).toMatch(/^Power-Module-Session-1-\d{8}\.json$/);
    return JSON.parse(await readFile(await download.path(), 'utf8')).checksum;
  });

  await test.step('find the same record after a reload', async () => {
    await page.reload();
    await tapControl(page, /^Power Module, 2 points/);
    await tapControl(page, /^Current baseline/);
    await expect(page.getByLabel(`Checksum ${checksum}`)).toBeVisible();
    await expect(page.getByText('Verified just now')).toBeVisible();
  });
});
