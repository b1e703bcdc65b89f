import type { SessionContent } from '../domain/types';
import type { Database } from '../storage/database';
import { acceptsReadings, readSessionContent } from '../storage/session-content';

export type DraftRefusal = { kind: 'notFound' } | { kind: 'wrongState' };

/** Call it inside `runExclusive`. */
export async function readDraft(
  database: Database,
  sessionId: string,
): Promise<{ kind: 'ok'; content: SessionContent } | DraftRefusal> {
  const content = await readSessionContent(database, sessionId);
  if (!content) return { kind: 'notFound' };
  return acceptsReadings(content) ? { kind: 'ok', content } : { kind: 'wrongState' };
}
