import type { Locator, Page } from '@playwright/test';

export interface Position {
  x: number;
  y: number;
}

const STEP_COUNT = 12;
/** A finger lifted while moving starts a fling, and Chromium drops the tap that stops one. */
const LIFT_DELAY_MS = 300;

/** Returns the page position at the given fractions of the element's width and height. */
export async function getPosition(locator: Locator, x = 0.5, y = 0.5): Promise<Position> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${String(locator)} has no bounding box`);
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

/** Moves one finger along each path at once, with real touch events. Two paths make a pinch. */
export async function dragFingers(page: Page, ...paths: [Position, Position][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const progress = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * progress,
        y: start.y + (end.y - start.y) * progress,
      })),
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.waitForTimeout(LIFT_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
