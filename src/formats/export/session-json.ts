import stringifyCanonical from 'fast-json-stable-stringify';
import { createSessionRecord } from '../../domain/checksum';
import type { SessionContent } from '../../domain/types';

export const SESSION_EXPORT_FORMAT = 'bench-record-session';

/** Returns the session export: indented, with sorted keys. */
export function formatSessionJson(content: SessionContent, exportTime: Date): string {
  const { state, isBaseline, checksum } = content.session;
  const canonicalText = stringifyCanonical({
    appFormat: SESSION_EXPORT_FORMAT,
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
