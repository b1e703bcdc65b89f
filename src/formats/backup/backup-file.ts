import type { Board, Reading, Session, SessionContent, TestPoint } from '../../domain/types';

export const BACKUP_APP_FORMAT = 'bench-record';
export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 200 * 1024 * 1024;

/** The four arrays of a backup file. The writer holds session headers in place of sessions. */
export interface BackupRecords<SessionItem = Session> {
  boards: Board[];
  testPoints: TestPoint[];
  sessions: SessionItem[];
  readings: Reading[];
}

/** The records of a file that passed every check, with the readings grouped by session. */
export interface BackupContents {
  boards: Board[];
  testPoints: TestPoint[];
  sessions: SessionContent[];
}

/** Why a file is refused, in the order of the checks. `detail` is shown to the user. */
export type BackupProblem =
  | { reason: 'tooLarge' | 'empty' | 'notUtf8' | 'notJson' | 'sessionExport' | 'appFormat' }
  | { reason: 'newerVersion'; schemaVersion: number }
  | { reason: 'fileChecksum' }
  | { reason: 'schema' | 'reference'; detail: string }
  | { reason: 'sessionChecksum'; title: string };

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
