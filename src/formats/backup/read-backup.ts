import { computeChecksum, isSealed } from '../../domain/checksum';
import type { CreateSha256 } from '../../domain/checksum';
import { evaluateReading } from '../../domain/limits';
import { scaleProgress } from '../../domain/progress';
import type { ReportProgress } from '../../domain/progress';
import { timeSchema } from '../../domain/record-schemas';
import type { SessionContent } from '../../domain/types';
import { SESSION_EXPORT_FORMAT } from '../export/session-json';
import { BACKUP_APP_FORMAT, BACKUP_SCHEMA_VERSION, isJsonObject } from './backup-file';
import type { BackupContents, BackupProblem, BackupRecords, JsonObject } from './backup-file';
import { RECORD_BATCH_SIZE, findInBatches } from './batches';
import { writeCanonicalFile } from './canonical-file';
import { parseBackupJson } from './parse-backup-json';
import type { ByteSource } from './parse-backup-json';
import { createRecordValidators, findUnknownField } from './record-validators';
import { findBoardReferenceProblem, findSessionReferenceProblem } from './references';

export type BackupReadResult =
  | { kind: 'valid'; createdAt: string; contents: BackupContents }
  /** `createdAt` is null unless the file is a backup that states a valid time. */
  | { kind: 'refused'; createdAt: string | null; problem: BackupProblem };

const ARRAY_NAMES = ['boards', 'testPoints', 'sessions', 'readings'] as const;
const FIELD_NAMES = ['appFormat', 'schemaVersion', 'createdAt', 'checksum', ...ARRAY_NAMES];

/** Runs the checks in order and stops at the first failure. Only an I/O error throws. */
export async function readBackup(
  source: ByteSource,
  createSha256: CreateSha256,
  report: ReportProgress,
): Promise<BackupReadResult> {
  const parsed = await parseBackupJson(source, scaleProgress(report, 0, 0.15));
  if ('reason' in parsed) return { kind: 'refused', createdAt: null, problem: parsed };
  const file = isJsonObject(parsed.json) ? parsed.json : {};
  if (file.appFormat !== BACKUP_APP_FORMAT) {
    const reason = file.appFormat === SESSION_EXPORT_FORMAT ? 'sessionExport' : 'appFormat';
    return { kind: 'refused', createdAt: null, problem: { reason } };
  }
  const createdAt =
    typeof file.createdAt === 'string' && timeSchema.isValidSync(file.createdAt)
      ? file.createdAt
      : null;

  function refuseFile(problem: BackupProblem): BackupReadResult {
    return { kind: 'refused', createdAt, problem };
  }

  const { schemaVersion } = file;
  if (typeof schemaVersion === 'number' && schemaVersion > BACKUP_SCHEMA_VERSION) {
    return refuseFile({ reason: 'newerVersion', schemaVersion });
  }
  if (!(await hasValidChecksum(file, createSha256, scaleProgress(report, 0.15, 0.45)))) {
    return refuseFile({ reason: 'fileChecksum' });
  }
  if (createdAt === null) return refuseFile({ reason: 'schema', detail: 'createdAt is not valid' });
  const schemaProblem = await findSchemaProblem(file, scaleProgress(report, 0.45, 0.75));
  if (schemaProblem) return refuseFile({ reason: 'schema', detail: schemaProblem });

  const records = file as unknown as BackupRecords;
  const contents = await resolveReferences(records, scaleProgress(report, 0.75, 0.8));
  if (typeof contents === 'string') return refuseFile({ reason: 'reference', detail: contents });

  const failedTitle = await findInBatches(
    contents.sessions,
    1,
    scaleProgress(report, 0.8, 1),
    (content) => {
      if (isSealed(content.session)) {
        const isIntact = computeChecksum(content, createSha256) === content.session.checksum;
        return isIntact ? null : content.session.title;
      }
      recomputeResults(content);
      return null;
    },
  );
  if (failedTitle !== null) return refuseFile({ reason: 'sessionChecksum', title: failedTitle });
  return { kind: 'valid', createdAt, contents };
}

async function hasValidChecksum(
  file: JsonObject,
  createSha256: CreateSha256,
  report: ReportProgress,
): Promise<boolean> {
  const coveredFields = { ...file };
  delete coveredFields.checksum;
  const hash = createSha256();
  try {
    await writeCanonicalFile(coveredFields, {
      write: (text) => {
        hash.update(text);
      },
      report,
    });
  } catch (error) {
    // A value nested deeply enough overflows the stack. No backup holds one.
    if (error instanceof RangeError) return false;
    throw error;
  }
  return hash.digestHex() === file.checksum;
}

async function findSchemaProblem(file: JsonObject, report: ReportProgress): Promise<string | null> {
  if (file.schemaVersion !== BACKUP_SCHEMA_VERSION) return 'schemaVersion is not valid';
  const unknownField = findUnknownField(file, FIELD_NAMES);
  if (unknownField) return `the file${unknownField}`;

  const validators = createRecordValidators();
  for (const [arrayIndex, name] of ARRAY_NAMES.entries()) {
    const records = file[name];
    if (!Array.isArray(records)) return `${name} is not a list`;
    const problem = await findInBatches<unknown, string>(
      records,
      name === 'sessions' ? 1 : RECORD_BATCH_SIZE,
      scaleProgress(report, arrayIndex / ARRAY_NAMES.length, (arrayIndex + 1) / ARRAY_NAMES.length),
      (record, index) => {
        const recordProblem = validators[name](record);
        return recordProblem && `${name}[${index}]${recordProblem}`;
      },
    );
    if (problem) return problem;
  }
  return null;
}

/** Groups the readings by session. Returns a sentence for the user when a reference is broken. */
async function resolveReferences(
  { boards, testPoints, sessions, readings }: BackupRecords,
  report: ReportProgress,
): Promise<BackupContents | string> {
  const contents = sessions.map((session): SessionContent => ({ session, readings: [] }));
  const contentsById = new Map(contents.map((content) => [content.session.id, content]));
  const problem =
    findBoardReferenceProblem(boards, testPoints, sessions) ??
    (await findInBatches(readings, RECORD_BATCH_SIZE, scaleProgress(report, 0, 0.5), (reading) => {
      const content = contentsById.get(reading.sessionId);
      content?.readings.push(reading);
      return content ? null : 'A reading belongs to a session that is missing.';
    })) ??
    (await findInBatches(contents, 1, scaleProgress(report, 0.5, 1), findSessionReferenceProblem));
  return problem ?? { boards, testPoints, sessions: contents };
}

/** A result is derived data until its session is sealed, so the file's copy is not trusted. */
function recomputeResults({ session, readings }: SessionContent): void {
  const pointsById = new Map(session.pointSnapshot.map((point) => [point.id, point]));
  for (const reading of readings) {
    const point = pointsById.get(reading.testPointId);
    if (point) reading.result = evaluateReading(point, reading);
  }
}
