import type { Entitlement } from '../domain/entitlement';
import { commitChanges } from '../storage/commit-changes';
import { createSettingsChange, readSettings } from '../storage/settings';
import type { CommandContext } from './context';

export function readEntitlement({ database }: CommandContext): Promise<Entitlement | null> {
  return database.runExclusive(async () => (await readSettings(database)).entitlement);
}

/** Stores and returns the result of `update`. Nothing is written when it returns `cached`. */
export function updateEntitlement(
  { database, services }: CommandContext,
  update: (cached: Entitlement | null, now: Date) => Entitlement | null,
): Promise<Entitlement | null> {
  return database.runExclusive(async () => {
    const settings = await readSettings(database);
    const entitlement = update(settings.entitlement, services.getCurrentTime());
    if (entitlement !== settings.entitlement) {
      await commitChanges(database, [createSettingsChange({ ...settings, entitlement })]);
    }
    return entitlement;
  });
}
