import { computeChecksum, isSealed } from '../domain/checksum';
import { findFieldErrors } from '../domain/field-errors';
import type { FieldError } from '../domain/field-errors';
import { sessionDetailsSchema } from '../domain/record-schemas';
import {
  createDefaultTitle,
  isFinished,
  isAwaitingAdoption,
  isEditableDraft,
} from '../domain/session-states';
import { createBoardSnapshot } from '../domain/snapshot-update';
import { normalizeText } from '../domain/text';
import type { Board, Session, SessionDetails, SessionHeader } from '../domain/types';
import { commitChanges } from '../storage/commit-changes';
import { readDocument } from '../storage/documents';
import { readActivePoints, readBaselineHeaders, readBoard, readSessions } from '../storage/queries';
import { countProtectingReferences } from '../storage/references';
import {
  createHeaderChange,
  createSessionChanges,
  createSessionRemovals,
  readSessionContent,
} from '../storage/session-content';
import { getTimestamp, readProAccess } from './context';
import type { CommandContext } from './context';

/** 'wrongState': the session's state does not permit the action. */
type TransitionResult = { kind: 'ok' } | { kind: 'notFound' } | { kind: 'wrongState' };

type DraftResult<Refusal> = { kind: 'ok'; sessionId: string } | { kind: 'notFound' | Refusal };

export function startSession(
  context: CommandContext,
  boardId: string,
): Promise<DraftResult<'noPoints'>> {
  const { database } = context;
  return database.runExclusive(async () => {
    const board = await readBoard(database, boardId);
    if (!board) return { kind: 'notFound' };
    const pointSnapshot = await readActivePoints(database, boardId);
    if (pointSnapshot.length === 0) return { kind: 'noPoints' };
    const boardSnapshot = createBoardSnapshot(board);
    return createDraft(context, board, { boardSnapshot, pointSnapshot, sourceSessionId: null });
  });
}

export function cloneSession(
  context: CommandContext,
  sourceSessionId: string,
): Promise<DraftResult<'wrongState' | 'integrityFailed' | 'proRequired'>> {
  const { database } = context;
  return database.runExclusive(async () => {
    const source = await readSessionContent(database, sourceSessionId);
    const board = source && (await readBoard(database, source.session.boardId));
    if (!board) return { kind: 'notFound' };
    if (source.integrity === 'unsealed') return { kind: 'wrongState' };
    if (source.integrity === 'failed') return { kind: 'integrityFailed' };
    if (!(await readProAccess(context))) return { kind: 'proRequired' };
    const { boardSnapshot, pointSnapshot } = source.session;
    return createDraft(context, board, { boardSnapshot, pointSnapshot, sourceSessionId });
  });
}

export async function updateSessionDetails(
  context: CommandContext,
  sessionId: string,
  input: SessionDetails,
): Promise<TransitionResult | { kind: 'invalid'; errors: FieldError<SessionDetails>[] }> {
  const details: SessionDetails = {
    title: normalizeText(input.title),
    serialNumber: normalizeText(input.serialNumber),
    operator: normalizeText(input.operator),
    instrument: normalizeText(input.instrument),
    notes: normalizeText(input.notes),
  };
  const errors = findFieldErrors(sessionDetailsSchema, details);
  if (errors.length > 0) return { kind: 'invalid', errors };
  return updateHeader(context, sessionId, (session) => (isSealed(session) ? null : details));
}

export function completeSession(
  context: CommandContext,
  sessionId: string,
): Promise<TransitionResult> {
  return updateHeader(context, sessionId, (session) =>
    isEditableDraft(session) ? { state: 'completed', completedAt: getTimestamp(context) } : null,
  );
}

export function reopenSession(
  context: CommandContext,
  sessionId: string,
): Promise<TransitionResult> {
  return updateHeader(context, sessionId, (session) =>
    isAwaitingAdoption(session) ? { state: 'draft', completedAt: null } : null,
  );
}

export function archiveSession(
  context: CommandContext,
  sessionId: string,
): Promise<TransitionResult> {
  return updateHeader(context, sessionId, (session) =>
    isFinished(session) ? { state: 'archived', prevState: session.state } : null,
  );
}

export function unarchiveSession(
  context: CommandContext,
  sessionId: string,
): Promise<TransitionResult> {
  return updateHeader(context, sessionId, (session) =>
    session.state === 'archived'
      ? { state: isSealed(session) ? 'adopted' : 'completed', prevState: null }
      : null,
  );
}

/** Seals the session and makes it the only baseline of its board. */
export function adoptSession(
  context: CommandContext,
  sessionId: string,
): Promise<TransitionResult | { kind: 'integrityFailed' }> {
  const { database } = context;
  return database.runExclusive(async () => {
    const content = await readSessionContent(database, sessionId);
    if (!content) return { kind: 'notFound' };
    if (!isAwaitingAdoption(content.session)) return { kind: 'wrongState' };
    if (content.integrity === 'failed') return { kind: 'integrityFailed' };
    const { readings } = content;
    const session: Session = {
      ...content.session,
      state: 'adopted',
      isBaseline: true,
      adoptedAt: getTimestamp(context),
    };
    const checksum = computeChecksum({ session, readings }, database.createSha256);
    const previousBaselines = await readBaselineHeaders(database, session.boardId);
    await commitChanges(database, [
      {
        collection: 'sessions',
        put: previousBaselines.map((baseline) => ({ ...baseline, isBaseline: false })),
      },
      createHeaderChange({ session: { ...session, checksum }, readings }),
    ]);
    return { kind: 'ok' };
  });
}

export function deleteSession(
  { database }: CommandContext,
  sessionId: string,
): Promise<{ kind: 'ok' } | { kind: 'notFound' } | { kind: 'referenced'; referenceCount: number }> {
  return database.runExclusive(async () => {
    const session = await readDocument(database, 'sessions', sessionId);
    if (!session) return { kind: 'notFound' };
    const referenceCount = await countProtectingReferences(database, session);
    if (referenceCount > 0) return { kind: 'referenced', referenceCount };
    await commitChanges(database, createSessionRemovals([sessionId]));
    return { kind: 'ok' };
  });
}

async function createDraft(
  context: CommandContext,
  board: Board,
  origin: Pick<Session, 'boardSnapshot' | 'pointSnapshot' | 'sourceSessionId'>,
): Promise<{ kind: 'ok'; sessionId: string }> {
  const session: Session = {
    ...origin,
    id: context.services.createId(),
    boardId: board.id,
    title: createDefaultTitle(board.revisionLabel, await readSessions(context.database, board.id)),
    serialNumber: '',
    operator: '',
    instrument: '',
    notes: '',
    state: 'draft',
    prevState: null,
    isBaseline: false,
    startedAt: getTimestamp(context),
    completedAt: null,
    adoptedAt: null,
    checksum: null,
  };
  await commitChanges(context.database, createSessionChanges({ session, readings: [] }));
  return { kind: 'ok', sessionId: session.id };
}

/** `getUpdate` returns the fields to change, or null when the session's state forbids it. */
function updateHeader(
  { database }: CommandContext,
  sessionId: string,
  getUpdate: (session: SessionHeader) => Partial<SessionHeader> | null,
): Promise<TransitionResult> {
  return database.runExclusive(async () => {
    const session = await readDocument(database, 'sessions', sessionId);
    if (!session) return { kind: 'notFound' };
    const update = getUpdate(session);
    if (!update) return { kind: 'wrongState' };
    await commitChanges(database, [{ collection: 'sessions', put: [{ ...session, ...update }] }]);
    return { kind: 'ok' };
  });
}
