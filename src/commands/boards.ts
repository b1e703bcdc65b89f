import { findFieldErrors } from '../domain/field-errors';
import type { FieldError } from '../domain/field-errors';
import { MAX_LENGTHS } from '../domain/field-limits';
import { boardSnapshotSchema, createTextSchema } from '../domain/record-schemas';
import { normalizeText } from '../domain/text';
import type { Board, BoardSnapshot } from '../domain/types';
import { commitChanges } from '../storage/commit-changes';
import type { Database } from '../storage/database';
import { countBoards, readBoard, readSessions } from '../storage/queries';
import { countProtectingReferences } from '../storage/references';
import { createSessionRemovals } from '../storage/session-content';
import { getTimestamp, readProAccess } from './context';
import type { CommandContext } from './context';

export type BoardFields = BoardSnapshot & Pick<Board, 'notes'>;

type SaveBoardResult =
  | { kind: 'ok'; boardId: string }
  | { kind: 'invalid'; errors: FieldError<BoardFields>[] }
  | { kind: 'proRequired' }
  | { kind: 'notFound' };

export interface ProtectedSession {
  title: string;
  referenceCount: number;
}

const FREE_BOARD_COUNT = 1;

const boardFieldsSchema = boardSnapshotSchema.shape({ notes: createTextSchema(MAX_LENGTHS.note) });

/** Lets a screen open Pro before the user fills in a form that `createBoard` would refuse. */
export function canCreateBoard(context: CommandContext): Promise<boolean> {
  return context.database.runExclusive(() => readCanCreateBoard(context));
}

export function createBoard(
  context: CommandContext,
  fields: BoardFields,
): Promise<SaveBoardResult> {
  return context.database.runExclusive(async () => {
    if (!(await readCanCreateBoard(context))) return { kind: 'proRequired' };
    return saveBoard(context, fields, {
      id: context.services.createId(),
      cadOriginX: null,
      cadOriginY: null,
      createdAt: getTimestamp(context),
    });
  });
}

export function updateBoard(
  context: CommandContext,
  boardId: string,
  fields: BoardFields,
): Promise<SaveBoardResult> {
  return context.database.runExclusive(async () => {
    const board = await readBoard(context.database, boardId);
    return board ? saveBoard(context, fields, board) : { kind: 'notFound' };
  });
}

export function deleteBoard(
  { database }: CommandContext,
  boardId: string,
): Promise<{ kind: 'ok' } | { kind: 'protected'; sessions: ProtectedSession[] }> {
  return database.runExclusive(async () => {
    const sessions = await readProtectedSessions(database, boardId);
    if (sessions.length > 0) return { kind: 'protected', sessions };
    const pointIds = await database.getTable('testPoints').selectMatchingIds({ boardId });
    const sessionIds = await database.getTable('sessions').selectMatchingIds({ boardId });
    await commitChanges(database, [
      { collection: 'boards', removeIds: [boardId] },
      { collection: 'testPoints', removeIds: pointIds },
      ...createSessionRemovals(sessionIds),
    ]);
    await database.sql.vacuumFile();
    return { kind: 'ok' };
  });
}

/** Lets a screen explain a refusal of `deleteBoard` instead of first asking for confirmation. */
export function listProtectedSessions(
  { database }: CommandContext,
  boardId: string,
): Promise<ProtectedSession[]> {
  return database.runExclusive(() => readProtectedSessions(database, boardId));
}

async function readProtectedSessions(
  database: Database,
  boardId: string,
): Promise<ProtectedSession[]> {
  const protectedSessions: ProtectedSession[] = [];
  for (const session of await readSessions(database, boardId)) {
    const referenceCount = await countProtectingReferences(database, session);
    if (referenceCount > 0) protectedSessions.push({ title: session.title, referenceCount });
  }
  return protectedSessions;
}

async function readCanCreateBoard(context: CommandContext): Promise<boolean> {
  const boardCount = await countBoards(context.database);
  return boardCount < FREE_BOARD_COUNT || readProAccess(context);
}

async function saveBoard(
  context: CommandContext,
  input: BoardFields,
  base: Omit<Board, keyof BoardFields | 'updatedAt'>,
): Promise<SaveBoardResult> {
  const fields: BoardFields = {
    name: normalizeText(input.name),
    revisionLabel: normalizeText(input.revisionLabel),
    notes: normalizeText(input.notes),
    outlineWidth: input.outlineWidth,
    outlineHeight: input.outlineHeight,
  };
  const errors = findFieldErrors(boardFieldsSchema, fields);
  if (errors.length > 0) return { kind: 'invalid', errors };
  const board: Board = { ...base, ...fields, updatedAt: getTimestamp(context) };
  await commitChanges(context.database, [{ collection: 'boards', put: [board] }]);
  return { kind: 'ok', boardId: board.id };
}
