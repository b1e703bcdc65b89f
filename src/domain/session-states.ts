import { isSealed } from './checksum';
import type { SessionHeader } from './types';

// `state` is outside the checksum, so each rule that permits an edit also checks the seal.

export function isEditableDraft(session: SessionHeader): boolean {
  return session.state === 'draft' && !isSealed(session);
}

/** Such a session can be adopted or reopened. */
export function isAwaitingAdoption(session: SessionHeader): boolean {
  return session.state === 'completed' && !isSealed(session);
}

/** Such a session can be archived. */
export function isFinished(
  session: SessionHeader,
): session is SessionHeader & { state: 'completed' | 'adopted' } {
  return session.state === 'completed' || session.state === 'adopted';
}

/** Returns "Rev C session 3": the lowest number above the session count that no title uses. */
export function createDefaultTitle(revisionLabel: string, sessions: SessionHeader[]): string {
  const prefix = revisionLabel === '' ? 'Session' : `${revisionLabel} session`;
  const titles = new Set(sessions.map(({ title }) => title));
  let number = sessions.length + 1;
  while (titles.has(`${prefix} ${number}`)) number += 1;
  return `${prefix} ${number}`;
}
