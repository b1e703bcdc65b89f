import path from 'node:path';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const QUIET_PERIOD_MS = 200;

/** The last size is the one in which the scenarios press their controls. */
const VIEWPORTS = [
  { width: 1180, height: 820 },
  { width: 820, height: 1180 },
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

/** Writes `screenshots/<name>/<width>x<height>-<theme>.png` for every size and theme. */
export async function captureState(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await waitUntilSettled(page);
      const fileName = `${viewport.width}x${viewport.height}-${colorScheme}.png`;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, name, fileName),
        caret: 'initial',
      });
    }
  }
}

/** Retries, because react-native-web misses the change if it renders before the next frame. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  const previousScheme = colorScheme === 'dark' ? 'light' : 'dark';
  const previousColors = previousScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  await expect(async () => {
    for (const scheme of [previousScheme, colorScheme] as const) {
      await page.emulateMedia({ colorScheme: scheme });
      await waitUntilSettled(page);
    }
    expect(await hasBackgroundColor(page, previousColors.surface)).toBe(false);
  }).toPass({ timeout: 60_000 });
}

function hasBackgroundColor(page: Page, hexColor: string): Promise<boolean> {
  const color = `rgb(${Buffer.from(hexColor.slice(1), 'hex').join(', ')})`;
  return page
    .locator('div')
    .evaluateAll(
      (elements, expectedColor) =>
        elements.some((element) => getComputedStyle(element).backgroundColor === expectedColor),
      color,
    );
}

/** Resolves once the DOM has not changed for `QUIET_PERIOD_MS`. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async (quietPeriodMs) => {
    let changedAt = performance.now();
    const observer = new MutationObserver(() => (changedAt = performance.now()));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (performance.now() - changedAt < quietPeriodMs) {
      await new Promise(requestAnimationFrame);
      // Without a timeout, Chromium may never call back on a page that draws no frames.
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: quietPeriodMs }));
    }
    observer.disconnect();
  }, QUIET_PERIOD_MS);
}
