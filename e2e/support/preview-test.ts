import { test as base, expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Every test fails on a console error, an uncaught exception or a request to another host. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text());
    });
    page.on('pageerror', (error) => problems.push(error.message));
    await page.route(
      (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
      (route) => {
        problems.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Covered screens stay in the DOM, so the last visible match is the one in front. */
export function getControl(page: Page, name: string | RegExp, role: Role = 'button'): Locator {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function tapControl(page: Page, name: string | RegExp, role?: Role): Promise<void> {
  return getControl(page, name, role).tap();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return getControl(page, label, 'textbox').fill(text);
}

/** Taps the Capture keypad's key for each digit and decimal point of `text`. */
export async function tapKeys(page: Page, text: string): Promise<void> {
  for (const key of text) await tapControl(page, key === '.' ? 'Decimal point' : key);
}
