import { formatCompactDate } from '../domain/date-format';
import { scaleProgress } from '../domain/progress';
import type { OnProgress, ReportProgress, YieldIfDue } from '../domain/progress';
import type { Reading, SessionHeader } from '../domain/types';
import { MAX_BACKUP_BYTE_COUNT } from '../formats/backup/backup-file';
import { RECORD_BATCH_SIZE, findInBatches } from '../formats/backup/batches';
import { createRecordValidators } from '../formats/backup/record-validators';
import type { RecordValidators } from '../formats/backup/record-validators';
import {
  findBoardReferenceProblem,
  findSessionReferenceProblem,
} from '../formats/backup/references';
import { planBackups } from '../formats/backup/write-backup';
import type { BackupSource } from '../formats/backup/write-backup';
import type { OutputFile } from '../services/file-service';
import { readDeviceRecords, readSessionSnapshots } from '../storage/backup-queries';
import type { DeviceRecords } from '../storage/backup-queries';
import { commitChanges } from '../storage/commit-changes';
import type { Database } from '../storage/database';
import { readSessionContent } from '../storage/session-content';
import { createSettingsChange, readSettings } from '../storage/settings';
import { getTimestamp } from './context';
import type { CommandContext } from './context';
import { createProgressReporter } from './time-slicing';

export interface WrittenBackup {
  output: OutputFile;
  byteCount: number;
}

export interface DamagedSession {
  id: string;
  title: string;
  boardName: string;
}

export type BackupResult =
  | { kind: 'ok'; createdAt: string; files: WrittenBackup[] }
  /** These sessions would make the file unrestorable. Pass their ids as `omittedSessionIds`. */
  | { kind: 'damagedSessions'; sessions: DamagedSession[] }
  /** A board or a point would. `detail` is a sentence shown to the user. */
  | { kind: 'damagedBoard'; detail: string };

/** Writes the backup to temporary files. It applies the checks of a restore first. */
export function createBackup(
  context: CommandContext,
  onProgress: OnProgress,
  omittedSessionIds: string[] = [],
): Promise<BackupResult> {
  const { database } = context;
  return database.runExclusive(async () => {
    const report = createProgressReporter(onProgress);
    const stored = await readDeviceRecords(database, () => report(0));
    const sessions = stored.sessions.filter(({ id }) => !omittedSessionIds.includes(id));
    const device = { ...stored, sessions };

    // Points are validated first and in batches, so that most values of a snapshot are cached.
    const validators = createRecordValidators();
    const detail = await findBoardProblem(device, validators, () => report(0));
    const { readings, damaged } = await readReadings(
      database,
      device,
      validators,
      scaleProgress(report, 0, 0.4),
    );
    if (damaged.length > 0) {
      const boardNames = new Map(device.boards.map(({ id, name }) => [id, name]));
      return {
        kind: 'damagedSessions',
        sessions: damaged.map(({ id, title, boardId }) => ({
          id,
          title,
          boardName: boardNames.get(boardId) ?? '',
        })),
      };
    }
    if (detail) return { kind: 'damagedBoard', detail };

    const createdAt = getTimestamp(context);
    const source = { ...device, readings };
    const files = await writeFiles(context, source, createdAt, scaleProgress(report, 0.4, 1));
    return { kind: 'ok', createdAt, files };
  });
}

/** Call it once the user has shared or saved the backup: a temporary file protects nothing. */
export function recordBackupTime({ database }: CommandContext, createdAt: string): Promise<void> {
  return database.runExclusive(async () => {
    const settings = await readSettings(database);
    await commitChanges(database, [createSettingsChange({ ...settings, lastBackupAt: createdAt })]);
  });
}

/** Verifies and validates each session, and collects the readings of the intact ones. */
async function readReadings(
  database: Database,
  { boards, sessions }: DeviceRecords,
  validators: RecordValidators,
  report: ReportProgress,
): Promise<{ readings: Reading[]; damaged: SessionHeader[] }> {
  const readings: Reading[] = [];
  const damaged: SessionHeader[] = [];
  const shareIds = createIdSharer();
  for (const [index, header] of sessions.entries()) {
    const content = await readSessionContent(database, header.id);
    const yieldIfDue = (): Promise<void> => report(index / sessions.length);
    await yieldIfDue();
    const isIntact =
      content !== null &&
      boards.some(({ id }) => id === header.boardId) &&
      content.integrity !== 'failed' &&
      validators.sessions(content.session) === null &&
      (await findInBatches(
        content.readings,
        RECORD_BATCH_SIZE,
        yieldIfDue,
        validators.readings,
      )) === null &&
      findSessionReferenceProblem(content) === null;
    if (isIntact) for (const reading of content.readings) readings.push(shareIds(reading));
    else damaged.push(header);
    await report((index + 1) / sessions.length);
  }
  return { readings, damaged };
}

/**
 * Returns a function that points a reading's references at one shared string per id. `JSON.parse`
 * gives each reading its own copies, which are a third of its memory.
 */
function createIdSharer(): (reading: Reading) => Reading {
  const ids = new Map<string, string>();
  function getSharedId(id: string): string {
    if (!ids.has(id)) ids.set(id, id);
    return ids.get(id) ?? id;
  }
  return (reading) => {
    reading.sessionId = getSharedId(reading.sessionId);
    reading.testPointId = getSharedId(reading.testPointId);
    return reading;
  };
}

async function findBoardProblem(
  { boards, testPoints, sessions }: DeviceRecords,
  validators: RecordValidators,
  yieldIfDue: YieldIfDue,
): Promise<string | null> {
  return (
    (await findInBatches(boards, RECORD_BATCH_SIZE, yieldIfDue, (board) =>
      validators.boards(board) ? `Board “${board.name}” is damaged.` : null,
    )) ??
    (await findInBatches(testPoints, RECORD_BATCH_SIZE, yieldIfDue, (point) => {
      if (!validators.testPoints(point)) return null;
      const boardName = boards.find(({ id }) => id === point.boardId)?.name ?? '';
      return `Test point ${point.refDes} of board “${boardName}” is damaged.`;
    })) ??
    findBoardReferenceProblem(boards, testPoints, sessions)
  );
}

async function writeFiles(
  { database, services }: CommandContext,
  source: BackupSource,
  createdAt: string,
  report: ReportProgress,
): Promise<WrittenBackup[]> {
  const plans = await planBackups(
    source,
    {
      createdAt,
      maxByteCount: MAX_BACKUP_BYTE_COUNT,
      createSha256: services.createSha256,
      loadSession: (header) => readSessionSnapshots(database, header),
    },
    scaleProgress(report, 0, 0.5),
  );
  const files: WrittenBackup[] = [];
  for (const [index, plan] of plans.entries()) {
    const partSuffix = plans.length > 1 ? `-${index + 1}-of-${plans.length}` : '';
    const name = `bench-record-${formatCompactDate(new Date(createdAt))}${partSuffix}.json`;
    const output = await services.files.createOutputFile(name, 'application/json');
    await plan.writeTo(
      (text) => output.appendText(text),
      (fraction) => report(0.5 + (0.5 * (index + fraction)) / plans.length),
    );
    files.push({ output, byteCount: plan.byteCount });
  }
  return files;
}
