import { isSealed } from '../domain/checksum';
import { sortPoints } from '../domain/designators';
import type { SessionListItem } from '../domain/session-summary';
import { compareCodeUnits } from '../domain/text';
import type { Board, TestPoint } from '../domain/types';
import type { Database } from './database';
import { readDocument, readDocuments } from './documents';
import { readSnapshotPointIds } from './session-content';

export function readBoard(database: Database, boardId: string): Promise<Board | null> {
  return readDocument(database, 'boards', boardId);
}

/** Returns active and archived points, in measuring order. */
export async function readPoints(database: Database, boardId: string): Promise<TestPoint[]> {
  return sortPoints(await readDocuments(database, 'testPoints', { boardId }));
}

export async function readActivePoints(database: Database, boardId: string): Promise<TestPoint[]> {
  return sortPoints(await readDocuments(database, 'testPoints', { boardId, archived: false }));
}

/** Returns the board's session headers, newest start first. */
export async function readSessions(
  database: Database,
  boardId: string,
): Promise<SessionListItem[]> {
  const sessions = await readDocuments(database, 'sessions', { boardId });
  return sessions.sort((left, right) => compareCodeUnits(right.startedAt, left.startedAt));
}

/** A point is locked while the snapshot of a sealed session holds its id. */
export async function readLockedPointIds(
  database: Database,
  boardId: string,
): Promise<Set<string>> {
  const lockedIds = new Set<string>();
  for (const { id } of (await readSessions(database, boardId)).filter(isSealed)) {
    for (const pointId of await readSnapshotPointIds(database, id)) lockedIds.add(pointId);
  }
  return lockedIds;
}

/** Returns the headers that are marked as the board's baseline: none or one. */
export function readBaselineHeaders(
  database: Database,
  boardId: string,
): Promise<SessionListItem[]> {
  return readDocuments(database, 'sessions', { boardId, isBaseline: true });
}

export function countBoards(database: Database): Promise<number> {
  return database.getTable('boards').countMatching({});
}

export function countActivePoints(database: Database, boardId: string): Promise<number> {
  return database.getTable('testPoints').countMatching({ boardId, archived: false });
}

export function countSessions(database: Database, boardId: string): Promise<number> {
  return database.getTable('sessions').countMatching({ boardId });
}
