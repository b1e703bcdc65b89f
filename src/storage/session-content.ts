import { computeChecksum, isSealed } from '../domain/checksum';
import { boardSnapshotSchema, readingSchema, testPointSchema } from '../domain/record-schemas';
import { isEditableDraft } from '../domain/session-states';
import { summarizeSession } from '../domain/session-summary';
import type { BoardSnapshot, SessionContent, SessionHeader } from '../domain/types';
import type { Change } from './commit-changes';
import type { Database } from './database';
import { readDocument } from './documents';
import type { Documents } from './schemas';

/** 'failed': a part is missing or malformed, or a sealed session does not match its checksum. */
type Integrity = 'unsealed' | 'verified' | 'failed';

export interface CheckedSession extends SessionContent {
  integrity: Integrity;
}

const STRICT = { strict: true };
const UNREADABLE_BOARD: BoardSnapshot = {
  name: 'Unknown board',
  revisionLabel: '',
  outlineWidth: 100,
  outlineHeight: 60,
};

/** Reads a session from its stored rows and verifies it if sealed. Returns null if it is absent. */
export async function readSessionContent(
  database: Database,
  sessionId: string,
): Promise<CheckedSession | null> {
  const listItem = await readDocument(database, 'sessions', sessionId);
  if (!listItem) return null;
  const { summary, ...header } = listItem;
  const { boardSnapshot, pointSnapshot } = await readPart(database, 'snapshots', sessionId);
  const { readings } = await readPart(database, 'readingSets', sessionId);

  if (boardSnapshot && isRecordArray(pointSnapshot) && isRecordArray(readings)) {
    const content = { session: { ...header, boardSnapshot, pointSnapshot }, readings };
    if (!isSealed(header)) return { ...content, integrity: 'unsealed' };
    if (computeChecksum(content, database.createSha256) === header.checksum) {
      return { ...content, integrity: 'verified' };
    }
  }
  return filterValidParts(header, boardSnapshot, pointSnapshot, readings);
}

/** Writing to a damaged draft would replace its stored rows with only the valid parts. */
export function acceptsReadings({ session, integrity }: CheckedSession): boolean {
  return isEditableDraft(session) && integrity !== 'failed';
}

/** Neither loads the readings nor verifies. A malformed snapshot gives the ids that it still has. */
export async function readSnapshotPointIds(
  database: Database,
  sessionId: string,
): Promise<string[]> {
  const { pointSnapshot } = await readPart(database, 'snapshots', sessionId);
  return toArray(pointSnapshot)
    .map((point) => (point as { id?: unknown } | null)?.id)
    .filter((id) => typeof id === 'string');
}

/** Returns no fields for a row that is absent or is not JSON. An I/O error still throws. */
async function readPart<Name extends 'snapshots' | 'readingSets'>(
  database: Database,
  name: Name,
  sessionId: string,
): Promise<Partial<Documents[Name]>> {
  try {
    return (await readDocument(database, name, sessionId)) ?? {};
  } catch (error) {
    if (error instanceof SyntaxError) return {};
    throw error;
  }
}

function isRecordArray<Item>(items: Item[] | undefined): items is Item[] {
  return (
    Array.isArray(items) &&
    items.every((item: unknown) => typeof item === 'object' && item !== null)
  );
}

/** Keeps only the well-formed parts, so that screens can show a failed session. */
function filterValidParts(
  header: SessionHeader,
  boardSnapshot: BoardSnapshot | undefined,
  pointSnapshot: unknown,
  readings: unknown,
): CheckedSession {
  const isBoardValid = boardSnapshot && boardSnapshotSchema.isValidSync(boardSnapshot, STRICT);
  return {
    integrity: 'failed',
    session: {
      ...header,
      boardSnapshot: isBoardValid ? boardSnapshot : UNREADABLE_BOARD,
      pointSnapshot: toArray(pointSnapshot).filter((point) =>
        testPointSchema.isValidSync(point, STRICT),
      ),
    },
    readings: toArray(readings).filter((reading) => readingSchema.isValidSync(reading, STRICT)),
  };
}

function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** Writes the header with a recomputed summary. */
export function createHeaderChange(content: SessionContent): Change {
  const { boardSnapshot, pointSnapshot, ...header } = content.session;
  return { collection: 'sessions', put: [{ ...header, summary: summarizeSession(content) }] };
}

/** Writes the header and the readings of a session whose snapshot is unchanged. */
export function createReadingChanges(content: SessionContent): Change[] {
  const readingSet = { id: content.session.id, readings: content.readings };
  return [createHeaderChange(content), { collection: 'readingSets', put: [readingSet] }];
}

/** Writes all three documents of a session. */
export function createSessionChanges(content: SessionContent): Change[] {
  const { id, boardSnapshot, pointSnapshot } = content.session;
  return [
    ...createReadingChanges(content),
    { collection: 'snapshots', put: [{ id, boardSnapshot, pointSnapshot }] },
  ];
}

export function createSessionRemovals(sessionIds: string[]): Change[] {
  return [
    { collection: 'sessions', removeIds: sessionIds },
    { collection: 'snapshots', removeIds: sessionIds },
    { collection: 'readingSets', removeIds: sessionIds },
  ];
}
