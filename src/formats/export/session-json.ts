import stringifyCanonical from 'fast-json-stable-stringify';
import { createSessionRecord } from '../../domain/checksum';
import type { SessionContent } from '../../domain/types';

/** Returns the session export: indented, with sorted keys. */
export function formatSessionJson(content: SessionContent, exportTime: Date): string {
  const { state, isBaseline, checksum } = content.session;
  const canonicalText = stringifyCanonical({
    appFormat: 'bench-record-session',
    schemaVersion: 1,
    exportedAt: exportTime.toISOString(),
    state,
    isBaseline,
    checksum,
    record: createSessionRecord(content),
  });
  // Parsing keeps the sorted key order, and only JSON.stringify can indent.
  return `${JSON.stringify(JSON.parse(canonicalText), null, 2)}\n`;
}
