import { isSealed } from '../domain/checksum';
import type { SessionHeader } from '../domain/types';
import type { Database } from './database';

/**
 * Counts the sessions that protect `session` from deletion: those that name it as their source,
 * if it is sealed. A restored file may hold such a session on another board.
 */
export async function countProtectingReferences(
  database: Database,
  session: SessionHeader,
): Promise<number> {
  if (!isSealed(session)) return 0;
  return database.getTable('sessions').countMatching({ sourceSessionId: session.id });
}
