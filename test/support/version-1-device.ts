import { readFileSync } from 'node:fs';
import path from 'node:path';
import LibsqlDatabase from 'libsql';
import { TestDevice } from './test-device';

/** Returns a device whose closed database was written by version 1 of the app. */
export function createVersion1Device(): TestDevice {
  const device = new TestDevice();
  const file = new LibsqlDatabase(device.databasePath);
  file.exec(readFileSync(path.join(__dirname, '../fixtures/databases/version-1.sql'), 'utf8'));
  file.close();
  return device;
}
