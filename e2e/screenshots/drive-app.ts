import type { FileChooser, Page } from '@playwright/test';
import type { SqlFault, StorageScript } from '../../dev/storage-script';
import { createSeedChanges } from '../../test/support/seed';
import type { Seed } from '../../test/support/seed';
import { tapControl } from '../support/preview-test';

interface AppOptions extends Omit<StorageScript, 'changes'> {
  /** The stand-in store's script, such as 'offline'. */
  store?: string;
}

export const FAILED_WRITES: SqlFault = { sqlPrefix: 'BEGIN', effect: 'reject' };

export async function openApp(page: Page, seed: Seed, { store, ...options }: AppOptions = {}) {
  const script: StorageScript = { ...options, changes: createSeedChanges(seed) };
  await page.addInitScript(`window.storageScript = ${JSON.stringify(script)}`);
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(store === undefined ? '/' : `/?store=${store}`);
  await page.getByRole('heading').first().waitFor({ timeout: 180_000 });
}

/** Without `fault`, the storage works again. */
export async function setSqlFault(page: Page, fault?: SqlFault) {
  await page.evaluate((newFault) => {
    if (window.storageScript) window.storageScript.fault = newFault;
  }, fault);
}

/** Taps the buttons in turn. */
export async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await tapControl(page, name);
}

/** Opens a session from the Board List. */
export async function openSession(page: Page, board: RegExp, tab: RegExp, session: RegExp) {
  await tapControl(page, board);
  await tapControl(page, tab, 'tab');
  await tapControl(page, session);
}

export async function pickFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControl(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

export async function waitForText(page: Page, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}
