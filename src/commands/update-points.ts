import { planSnapshotUpdate } from '../domain/snapshot-update';
import type { SnapshotUpdate } from '../domain/snapshot-update';
import type { SessionContent } from '../domain/types';
import { commitChanges } from '../storage/commit-changes';
import type { Database } from '../storage/database';
import { readActivePoints, readBoard } from '../storage/queries';
import { createSessionChanges } from '../storage/session-content';
import type { CommandContext } from './context';
import { readDraft } from './read-draft';
import type { DraftRefusal } from './read-draft';

type UpdateSessionPointsResult = { kind: 'ok' } | { kind: 'nothingToUpdate' } | DraftRefusal;

/** Returns what `updateSessionPoints` would do, or null. Call it inside `runExclusive`. */
export async function readSnapshotUpdate(
  database: Database,
  draft: SessionContent,
): Promise<SnapshotUpdate | null> {
  const board = await readBoard(database, draft.session.boardId);
  return board && planSnapshotUpdate(draft, board, await readActivePoints(database, board.id));
}

/** Replaces a draft's snapshots with its board's current state, and judges its readings again. */
export function updateSessionPoints(
  { database }: CommandContext,
  sessionId: string,
): Promise<UpdateSessionPointsResult> {
  return database.runExclusive(async () => {
    const draft = await readDraft(database, sessionId);
    if (draft.kind !== 'ok') return draft;
    const update = await readSnapshotUpdate(database, draft.content);
    if (!update) return { kind: 'nothingToUpdate' };
    await commitChanges(database, createSessionChanges(update.content));
    return { kind: 'ok' };
  });
}
