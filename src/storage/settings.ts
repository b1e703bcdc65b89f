import type { Change } from './commit-changes';
import type { Database } from './database';
import { readDocument } from './documents';
import type { Settings } from './schemas';

const SETTINGS_ID = 'settings';

export async function readSettings(database: Database): Promise<Settings> {
  const stored = await readDocument(database, 'settings', SETTINGS_ID);
  return { entitlement: stored?.entitlement ?? null, lastBackupAt: stored?.lastBackupAt ?? null };
}

export function createSettingsChange(settings: Settings): Change {
  return { collection: 'settings', put: [{ id: SETTINGS_ID, ...settings }] };
}
