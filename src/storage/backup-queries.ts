import { sortById } from '../domain/checksum';
import type { YieldIfDue } from '../domain/progress';
import type { Board, Session, SessionHeader, TestPoint } from '../domain/types';
import type { Database } from './database';
import { readDocument, readDocuments } from './documents';
import { countBoards } from './queries';
import { readSettings } from './settings';

export interface DeviceOverview {
  boardCount: number;
  sessionCount: number;
  lastBackupAt: string | null;
}

export interface DeviceRecords {
  boards: Board[];
  testPoints: TestPoint[];
  sessions: SessionHeader[];
}

export async function readDeviceOverview(database: Database): Promise<DeviceOverview> {
  return {
    boardCount: await countBoards(database),
    sessionCount: await database.getTable('sessions').countMatching({}),
    lastBackupAt: (await readSettings(database)).lastBackupAt,
  };
}

/** Reads everything but snapshots and readings, and awaits `yieldIfDue` after each board. */
export async function readDeviceRecords(
  database: Database,
  yieldIfDue: YieldIfDue,
): Promise<DeviceRecords> {
  const boards = sortById(await readDocuments(database, 'boards'));
  const pointLists: TestPoint[][] = [];
  for (const { id } of boards) {
    pointLists.push(await readDocuments(database, 'testPoints', { boardId: id }));
    await yieldIfDue();
  }
  const listItems = sortById(await readDocuments(database, 'sessions'));
  const sessions = listItems.map(({ summary, ...header }) => header);
  return { boards, testPoints: pointLists.flat(), sessions };
}

/** Adds the stored snapshots to `header`. It neither loads the readings nor verifies anything. */
export async function readSessionSnapshots(
  database: Database,
  header: SessionHeader,
): Promise<Session> {
  const stored = await readDocument(database, 'snapshots', header.id);
  if (!stored) throw new Error(`Session ${header.id} has no snapshot document`);
  return { ...header, boardSnapshot: stored.boardSnapshot, pointSnapshot: stored.pointSnapshot };
}
