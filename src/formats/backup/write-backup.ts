import { TextEncoder } from '@exodus/bytes/encoding.js';
import { sortById } from '../../domain/checksum';
import type { CreateSha256 } from '../../domain/checksum';
import type { ReportProgress, YieldIfDue } from '../../domain/progress';
import { compareCodeUnits } from '../../domain/text';
import type { Session, SessionHeader } from '../../domain/types';
import { BACKUP_APP_FORMAT, BACKUP_SCHEMA_VERSION } from './backup-file';
import type { BackupRecords, JsonObject } from './backup-file';
import { splitIntoBatches } from './batches';
import { writeCanonicalFile } from './canonical-file';

/** Snapshots are half of a backup, so each is loaded only while it is being written. */
export type BackupSource = BackupRecords<SessionHeader>;

interface BackupOptions {
  createdAt: string;
  maxByteCount: number;
  createSha256: CreateSha256;
  loadSession: (header: SessionHeader) => Promise<Session>;
}

/** A file whose checksum and size are known. Nothing has been written yet. */
interface PlannedBackup {
  byteCount: number;
  writeTo(append: (text: string) => Promise<void>, report: ReportProgress): Promise<void>;
}

const CHECKSUM_FIELD_BYTE_COUNT = '"checksum":"",'.length + 64;
/** UTF-16 units per append. Each append is a native call that also encodes on the JS thread. */
const APPEND_LENGTH = 64 * 1024;

/**
 * Returns one file, or several that each restore alone when one would exceed `maxByteCount`.
 * The checksum precedes most of the data in a file, so hashing is a pass of its own.
 */
export async function planBackups(
  source: BackupSource,
  options: BackupOptions,
  report: ReportProgress,
): Promise<PlannedBackup[]> {
  const planned = await planFile(source, options, report);
  if (planned.byteCount <= options.maxByteCount) return [planned];
  const parts: PlannedBackup[][] = [];
  for (const { boards, sessions } of splitSource(source)) {
    const boardIds = new Set(boards.map(({ id }) => id));
    const sessionIds = new Set(sessions.map(({ id }) => id));
    const testPoints = source.testPoints.filter(({ boardId }) => boardIds.has(boardId));
    const readings = source.readings.filter(({ sessionId }) => sessionIds.has(sessionId));
    const part = { boards, testPoints, sessions, readings };
    parts.push(await planBackups(part, options, () => report(1)));
  }
  return parts.flat();
}

/** Splits by board, and a single board into two halves of its sessions. */
function splitSource({
  boards,
  sessions,
}: BackupSource): Pick<BackupSource, 'boards' | 'sessions'>[] {
  if (boards.length > 1) {
    return boards.map((board) => ({
      boards: [board],
      sessions: sessions.filter(({ boardId }) => boardId === board.id),
    }));
  }
  if (sessions.length <= 1) throw new Error('One board with one session exceeds maxByteCount');
  return splitIntoBatches(sessions, Math.ceil(sessions.length / 2)).map((half) => ({
    boards,
    sessions: half,
  }));
}

async function planFile(
  source: BackupSource,
  options: BackupOptions,
  report: ReportProgress,
): Promise<PlannedBackup> {
  const fields: JsonObject = {
    appFormat: BACKUP_APP_FORMAT,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    createdAt: options.createdAt,
    boards: sortById(source.boards),
    testPoints: await sortInBuckets(source.testPoints, () => report(0)),
    sessions: sortById(source.sessions),
    readings: await sortInBuckets(source.readings, () => report(0)),
  };
  const loadSession = (item: unknown): Promise<Session> =>
    options.loadSession(item as SessionHeader);

  const hash = options.createSha256();
  const encoder = new TextEncoder();
  let byteCount = CHECKSUM_FIELD_BYTE_COUNT;
  function addToHash(text: string): void {
    hash.update(text);
    byteCount += encoder.encode(text).length;
  }
  await writeCanonicalFile(fields, { write: addToHash, report, loadSession });
  const file = { ...fields, checksum: hash.digestHex() };

  return {
    byteCount,
    async writeTo(append, reportWriting) {
      let pendingText = '';
      async function write(text: string): Promise<void> {
        pendingText += text;
        if (pendingText.length < APPEND_LENGTH) return;
        await append(pendingText);
        pendingText = '';
      }
      await writeCanonicalFile(file, { write, report: reportWriting, loadSession });
      await append(pendingText);
    },
  };
}

/** One sort of 200,000 readings blocks for a second, so this sorts 256 buckets by id prefix. */
async function sortInBuckets<Item extends { id: string }>(
  items: Item[],
  yieldIfDue: YieldIfDue,
): Promise<Item[]> {
  const buckets = new Map<string, Item[]>();
  for (const batch of splitIntoBatches(items)) {
    for (const item of batch) {
      const prefix = item.id.slice(0, 2);
      const bucket = buckets.get(prefix);
      if (bucket) bucket.push(item);
      else buckets.set(prefix, [item]);
    }
    await yieldIfDue();
  }
  const sorted: Item[] = [];
  for (const [, bucket] of [...buckets].sort(([left], [right]) => compareCodeUnits(left, right))) {
    for (const item of sortById(bucket)) sorted.push(item);
    await yieldIfDue();
  }
  return sorted;
}
