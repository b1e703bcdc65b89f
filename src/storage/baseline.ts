import { isSealed } from '../domain/checksum';
import type { SessionContent, SessionHeader } from '../domain/types';
import type { Database } from './database';
import { readBaselineHeaders } from './queries';
import { readSessionContent } from './session-content';

export type Baseline =
  | { kind: 'available'; content: SessionContent }
  /** The session has no source, and its board has no baseline. */
  | { kind: 'none' }
  /** The session has no source, and is its board's baseline. */
  | { kind: 'self' }
  | { kind: 'sourceAbsent' }
  | { kind: 'sourceUnsealed'; title: string }
  | { kind: 'failed'; title: string };

/** Returns the session's source, or else its board's baseline. An unusable source has no fallback. */
export async function readBaseline(database: Database, session: SessionHeader): Promise<Baseline> {
  const baselineId =
    session.sourceSessionId ?? (await readBaselineHeaders(database, session.boardId))[0]?.id;
  if (baselineId === undefined) return { kind: 'none' };
  if (baselineId === session.id) return { kind: 'self' };
  const content = await readSessionContent(database, baselineId);
  if (!content) return { kind: 'sourceAbsent' };
  if (content.integrity === 'verified') return { kind: 'available', content };
  const { title } = content.session;
  return { kind: isSealed(content.session) ? 'failed' : 'sourceUnsealed', title };
}
