import { isEditableDraft } from '../domain/session-states';
import type { SessionContent } from '../domain/types';
import type { Database } from '../storage/database';
import { readSessionContent } from '../storage/session-content';
import type { CheckedSession } from '../storage/session-content';

export type DraftRefusal = { kind: 'notFound' } | { kind: 'wrongState' };

/** Writing to a damaged draft would replace its stored rows with the salvaged parts. */
export function acceptsReadings({ session, integrity }: CheckedSession): boolean {
  return isEditableDraft(session) && integrity !== 'failed';
}

/** Call it inside `runExclusive`. */
export async function readDraft(
  database: Database,
  sessionId: string,
): Promise<{ kind: 'ok'; content: SessionContent } | DraftRefusal> {
  const content = await readSessionContent(database, sessionId);
  if (!content) return { kind: 'notFound' };
  return acceptsReadings(content) ? { kind: 'ok', content } : { kind: 'wrongState' };
}
