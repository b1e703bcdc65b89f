import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { CommandContext } from '../../src/commands/context';
import type { Board, Reading, Session, SessionContent, TestPoint } from '../../src/domain/types';
import { commitChanges } from '../../src/storage/commit-changes';
import type { Change } from '../../src/storage/commit-changes';
import { createSessionChanges } from '../../src/storage/session-content';
import { createSettingsChange } from '../../src/storage/settings';
import { buildEntitlement } from './entitlements';
import { TestDevice } from './test-device';

export interface Seed {
  boards?: Board[];
  points?: TestPoint[];
  sessions?: SessionContent[];
  isPro?: boolean;
}

export function createSeedChanges(seed: Seed) {
  const entitlement = buildEntitlement('pro_lifetime');
  return [
    { collection: 'boards', put: seed.boards },
    { collection: 'testPoints', put: seed.points },
    ...(seed.sessions ?? []).flatMap(createSessionChanges),
    ...(seed.isPro ? [createSettingsChange({ entitlement, lastBackupAt: null })] : []),
  ] satisfies Change[];
}

/** Writes `seed` directly, bypassing the commands' rules. */
export async function writeSeed({ database }: CommandContext, seed: Seed) {
  await commitChanges(database, createSeedChanges(seed));
}

/** Returns a new device whose open database holds `seed`. */
export async function openSeededDevice(seed: Seed = {}) {
  const device = new TestDevice();
  const context = await device.openContext();
  await writeSeed(context, seed);
  return { device, context, database: context.database };
}

export function readBackupFixture(name: string): string {
  return readFileSync(path.join(__dirname, '../fixtures/backups', `${name}.json`), 'utf8');
}

export function readFixtureSeed(name: 'valid-sample' | 'valid-edge-cases') {
  const file: {
    boards: Board[];
    testPoints: TestPoint[];
    sessions: Session[];
    readings: Reading[];
  } = JSON.parse(readBackupFixture(name));
  const sessions = file.sessions.map((session) => ({
    session,
    readings: file.readings.filter(({ sessionId }) => sessionId === session.id),
  }));
  return { boards: file.boards, points: file.testPoints, sessions };
}
