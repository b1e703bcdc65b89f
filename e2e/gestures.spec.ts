import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { MAP_COLORS } from '../src/theme/colors';
import { findColor } from './support/pixels';
import { getControl, tapControl, test } from './support/preview-test';
import { dragFingers, getPosition } from './support/touch';

test.use({ viewport: { width: 390, height: 844 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample');
  await tapControl(page, /^Sensor Hub,/);
  await tapControl(page, /^Completed/, 'tab');
});

/** Opens the map of a session whose only failure is TP5, and returns that dot's position. */
async function openMapWithOneFailure(page: Page) {
  await tapControl(page, /^Rev B after thermal cycling,/);
  await tapControl(page, 'Map');
  const map = getControl(page, /^Board map/, 'img');
  await expect.poll(() => findColor(map, MAP_COLORS.fail)).not.toBeNull();
  const { x = 0, y = 0 } = (await findColor(map, MAP_COLORS.fail)) ?? {};
  return { map, x, y };
}

test('swiping a session reveals Archive without opening the session', async ({ page }) => {
  const row = getControl(page, /^Rev C first article,/);
  await dragFingers(page, [await getPosition(row, 0.9), await getPosition(row, 0.2)]);
  await page.getByText('Archive', { exact: true }).first().tap();
  await expect(getControl(page, 'Archived, 2', 'tab')).toBeVisible();
});

test('tapping a dot opens its point', async ({ page }) => {
  const { map, x, y } = await openMapWithOneFailure(page);
  const dot = await getPosition(map, x, y);
  await page.touchscreen.tap(dot.x, dot.y);
  await expect(getControl(page, /^TP5/, 'heading')).toBeVisible();
});

test('pinching outwards moves a dot away from the centre', async ({ page }) => {
  const { map, x } = await openMapWithOneFailure(page);
  await dragFingers(
    page,
    [await getPosition(map, 0.4), await getPosition(map, 0.25)],
    [await getPosition(map, 0.6), await getPosition(map, 0.75)],
  );
  await expect
    .poll(async () => (await findColor(map, MAP_COLORS.fail))?.x)
    .toBeGreaterThan(x + 0.04);
});
