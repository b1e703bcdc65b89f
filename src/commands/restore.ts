import { computeChecksum, isSealed } from '../domain/checksum';
import { planMerge } from '../domain/merge';
import { scaleProgress } from '../domain/progress';
import type { OnProgress, ReportProgress } from '../domain/progress';
import type { SessionContent } from '../domain/types';
import type { BackupContents } from '../formats/backup/backup-file';
import { splitIntoBatches } from '../formats/backup/batches';
import { readBackup } from '../formats/backup/read-backup';
import type { BackupReadResult } from '../formats/backup/read-backup';
import type { PickedFile } from '../services/file-service';
import { readDeviceRecords } from '../storage/backup-queries';
import { commitChanges } from '../storage/commit-changes';
import type { Change } from '../storage/commit-changes';
import type { Database } from '../storage/database';
import { createSessionChanges, readSessionContent } from '../storage/session-content';
import type { CommandContext } from './context';
import { createProgressReporter } from './time-slicing';

export interface RecordCounts {
  boardCount: number;
  pointCount: number;
  sessionCount: number;
}

export interface DifferingSession {
  id: string;
  /** The title on this device. */
  title: string;
  /** The copy on this device fails verification. A merge keeps it nonetheless. */
  isDamaged: boolean;
}

export interface MergePreview {
  additions: RecordCounts;
  /** The file's records whose id is already on the device. */
  conflicts: RecordCounts;
  archivedPointCount: number;
  differingSessions: DifferingSession[];
}

export type CheckedBackup = Extract<BackupReadResult, { kind: 'valid' }> & { merge: MergePreview };
export type RefusedBackup = Extract<BackupReadResult, { kind: 'refused' }>;

const RECORD_COLLECTIONS = [
  'boards',
  'testPoints',
  'sessions',
  'snapshots',
  'readingSets',
] as const;
/** Deleting overwrites each document with zeros, and a snapshot can exceed 100 kB. */
const REMOVAL_BATCH_SIZE = 20;

/** Validates `file`, discards the private copy of it, and previews a merge. It changes no data. */
export async function checkBackup(
  { database, services }: CommandContext,
  file: PickedFile,
  onProgress: OnProgress,
): Promise<CheckedBackup | RefusedBackup> {
  const report = createProgressReporter(onProgress);
  const result = await readBackup(file, services.createSha256, scaleProgress(report, 0, 0.85))
    // The copy is in a cache directory, so failing to delete it must not fail the restore.
    .finally(() => file.discard().catch(() => undefined));
  if (result.kind === 'refused') return result;
  const merge = await database.runExclusive(() =>
    previewMerge(database, result.contents, scaleProgress(report, 0.85, 1)),
  );
  return { ...result, merge };
}

/** Adds the records whose ids are not on the device, in one transaction. Returns their counts. */
export function mergeBackup(
  { database }: CommandContext,
  contents: BackupContents,
  onProgress: OnProgress,
): Promise<RecordCounts> {
  return database.runExclusive(async () => {
    const report = createProgressReporter(onProgress);
    const { additions } = planMerge(await readDeviceRecords(database, () => report(0)), contents);
    await commitRecords(database, [], additions, report);
    return countContents(additions);
  });
}

/** Erases every board and inserts `contents`, in one transaction. The settings are kept. */
export function replaceWithBackup(
  { database }: CommandContext,
  contents: BackupContents,
  onProgress: OnProgress,
): Promise<RecordCounts> {
  return database.runExclusive(async () => {
    const removals: Change[] = [];
    for (const collection of RECORD_COLLECTIONS) {
      const ids = await database.getTable(collection).selectMatchingIds({});
      for (const removeIds of splitIntoBatches(ids, REMOVAL_BATCH_SIZE)) {
        removals.push({ collection, removeIds });
      }
    }
    await commitRecords(database, removals, contents, createProgressReporter(onProgress));
    await database.sql.vacuumFile();
    return countContents(contents);
  });
}

async function previewMerge(
  database: Database,
  contents: BackupContents,
  report: ReportProgress,
): Promise<MergePreview> {
  const device = await readDeviceRecords(database, () => report(0));
  const { additions, conflicts, archivedPointCount } = planMerge(device, contents);
  const differingSessions: DifferingSession[] = [];
  for (const [index, incoming] of conflicts.sessions.entries()) {
    const local = await readSessionContent(database, incoming.session.id);
    const pause = (): Promise<void> => report(index / conflicts.sessions.length);
    await pause();
    const isDamaged = local?.integrity === 'failed';
    if (local && (isDamaged || !(await isSameSession(database, local, incoming, pause)))) {
      differingSessions.push({ id: local.session.id, title: local.session.title, isDamaged });
    }
    await report((index + 1) / conflicts.sessions.length);
  }
  return {
    additions: countContents(additions),
    conflicts: countContents(conflicts),
    archivedPointCount,
    differingSessions,
  };
}

/** A sealed session must have been verified. `isBaseline` is ignored: it is a fact of the board. */
async function isSameSession(
  database: Database,
  left: SessionContent,
  right: SessionContent,
  pause: () => Promise<void>,
): Promise<boolean> {
  function getRecordHash(content: SessionContent): string | null {
    const { session } = content;
    return isSealed(session) ? session.checksum : computeChecksum(content, database.createSha256);
  }
  if (left.session.state !== right.session.state) return false;
  const leftHash = getRecordHash(left);
  await pause();
  return leftHash === getRecordHash(right);
}

function commitRecords(
  database: Database,
  removals: Change[],
  { boards, testPoints, sessions }: BackupContents,
  report: ReportProgress,
): Promise<void> {
  const steps: (() => Change[])[] = [
    ...removals.map((removal) => () => [removal]),
    ...splitIntoBatches(boards).map((put) => (): Change[] => [{ collection: 'boards', put }]),
    ...splitIntoBatches(testPoints).map((put) => (): Change[] => [
      { collection: 'testPoints', put },
    ]),
    // Summarizing every session before the first write would block the thread.
    ...sessions.map((content) => () => createSessionChanges(content)),
  ];
  let finishedStepCount = 0;

  function* generateChanges(): Generator<Change> {
    for (const createChanges of steps) {
      yield* createChanges();
      finishedStepCount += 1;
    }
  }
  return commitChanges(database, generateChanges(), () => report(finishedStepCount / steps.length));
}

function countContents({ boards, testPoints, sessions }: BackupContents): RecordCounts {
  return {
    boardCount: boards.length,
    pointCount: testPoints.length,
    sessionCount: sessions.length,
  };
}
