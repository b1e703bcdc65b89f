import type { MergePreview, RecordCounts } from '../../commands/restore';
import { MAX_ACTIVE_POINT_COUNT } from '../../domain/field-limits';
import { formatCount } from '../../domain/text';
import { MAX_BACKUP_BYTE_COUNT } from '../../formats/backup/backup-file';
import type { BackupProblem } from '../../formats/backup/backup-file';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Returns "412 KB" or "11.5 MB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / KILOBYTE)} KB`;
  return `${Number((byteCount / MEGABYTE).toFixed(1))} MB`;
}

export function formatBoardsAndSessions(boardCount: number, sessionCount: number): string {
  return `${formatCount(boardCount, 'board')}, ${formatCount(sessionCount, 'session')}`;
}

/** Returns "2 boards, 48 test points and 3 sessions" without the zero counts, or '' for none. */
export function formatRecordCounts({ boardCount, pointCount, sessionCount }: RecordCounts): string {
  return [
    boardCount > 0 && formatCount(boardCount, 'board'),
    pointCount > 0 && formatCount(pointCount, 'test point'),
    sessionCount > 0 && formatCount(sessionCount, 'session'),
  ]
    .filter(Boolean)
    .join(', ')
    .replace(/, (?!.*,)/, ' and ');
}

export function describeMerge(preview: MergePreview): string {
  const { archivedPointCount } = preview;
  const conflicts = formatRecordCounts(preview.conflicts);
  const additions = formatRecordCounts(preview.additions);
  return [
    additions === '' ? 'The file holds nothing new.' : `Adds ${additions}.`,
    conflicts !== '' && `For the conflicts (${conflicts}), the copy on this device is kept.`,
    archivedPointCount > 0 &&
      `${formatCount(archivedPointCount, 'test point')} will arrive archived, because the designator is in use or the board has ${MAX_ACTIVE_POINT_COUNT} points.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeReplacement(deviceBoardCount: number, fileBoardCount: number): string {
  if (deviceBoardCount === 0) return 'Restores the whole file. This device has nothing to erase.';
  const erasure = `Erases ${formatCount(deviceBoardCount, 'board')} from this device`;
  return fileBoardCount === 0
    ? `${erasure}. The file has no boards.`
    : `${erasure}, then restores ${fileBoardCount} from the file.`;
}

export function describeProblem(problem: BackupProblem): string {
  switch (problem.reason) {
    case 'tooLarge':
      return `It is larger than ${formatByteCount(MAX_BACKUP_BYTE_COUNT)}, the limit for a backup.`;
    case 'empty':
      return 'The file is empty. If it is in cloud storage, let it finish downloading.';
    case 'notUtf8':
      return 'It is not UTF-8 text, so its checksum can’t be verified. It is another kind of file, is damaged, or was saved again in another encoding.';
    case 'notJson':
      return 'It is damaged or is not a backup, so its checksum can’t be verified.';
    case 'sessionExport':
      return 'It is the export of one session, not a backup. Choose a file made with Back up all.';
    case 'appFormat':
      return 'It is not a Bench Record backup. Choose a file made with Back up all.';
    case 'newerVersion':
      return `It was made by a newer version of Bench Record (format ${problem.schemaVersion}). Update the app, then try again.`;
    case 'fileChecksum':
      return 'Its checksum does not match its contents.';
    case 'schema':
      return `It holds data that the backup format does not allow: ${problem.detail}.`;
    case 'reference':
      return `Its records do not fit together. ${problem.detail}`;
    case 'sessionChecksum':
      return `The sealed session “${problem.title}” does not match its checksum.`;
  }
}
