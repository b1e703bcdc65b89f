import { hasProAccess } from '../domain/entitlement';
import type { Services } from '../services/services';
import type { Database } from '../storage/database';
import { readSettings } from '../storage/settings';

/**
 * The first parameter of every command. A command reads, decides and commits inside
 * `database.runExclusive`. It returns `{ kind: 'ok' }` or a refusal, and throws on an I/O failure.
 */
export interface CommandContext {
  database: Database;
  services: Services;
}

export function getTimestamp({ services }: CommandContext): string {
  return services.getCurrentTime().toISOString();
}

/** Evaluates the stored entitlement at the current time. It never contacts the store. */
export async function readProAccess({ database, services }: CommandContext): Promise<boolean> {
  const { entitlement } = await readSettings(database);
  return hasProAccess(entitlement, services.getCurrentTime());
}
