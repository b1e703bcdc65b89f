import stringifyCanonical from 'fast-json-stable-stringify';
import { compareCodeUnits } from './text';
import type { Reading, Session, SessionContent, SessionHeader } from './types';

export interface Sha256 {
  /** Adds the UTF-8 bytes of `text`, which must not end inside a surrogate pair. */
  update(text: string): void;
  /** Returns lower-case hex. Call it once. */
  digestHex(): string;
}

export type CreateSha256 = () => Sha256;

/** The data that a checksum covers. The omitted fields change after adoption. */
export interface SessionRecord {
  session: Omit<Session, 'state' | 'prevState' | 'isBaseline' | 'checksum'>;
  readings: Reading[];
}

/** Any one marker seals a session, so removing the checksum from a row does not unseal it. */
export function isSealed({ checksum, adoptedAt, state, prevState }: SessionHeader): boolean {
  return checksum !== null || adoptedAt !== null || state === 'adopted' || prevState === 'adopted';
}

export function sortById<Item extends { id: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => compareCodeUnits(left.id, right.id));
}

/** Stored checksums depend on this field list: changing it invalidates every sealed session. */
export function createSessionRecord({ session, readings }: SessionContent): SessionRecord {
  return {
    session: {
      id: session.id,
      boardId: session.boardId,
      title: session.title,
      sourceSessionId: session.sourceSessionId,
      startedAt: session.startedAt,
      completedAt: session.completedAt,
      adoptedAt: session.adoptedAt,
      serialNumber: session.serialNumber,
      operator: session.operator,
      instrument: session.instrument,
      notes: session.notes,
      boardSnapshot: session.boardSnapshot,
      pointSnapshot: sortById(session.pointSnapshot),
    },
    readings: sortById(readings),
  };
}

export function hashText(text: string, createSha256: CreateSha256): string {
  const hash = createSha256();
  hash.update(text);
  return hash.digestHex();
}

/** Returns the SHA-256 of the RFC 8785 form of the session's record. */
export function computeChecksum(content: SessionContent, createSha256: CreateSha256): string {
  return hashText(stringifyCanonical(createSessionRecord(content)), createSha256);
}
