import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding.js';
import type { ReportProgress } from '../../domain/progress';
import { MAX_BACKUP_BYTE_COUNT } from './backup-file';
import type { BackupProblem } from './backup-file';

export interface ByteSource {
  byteCount: number;
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

const CHUNK_BYTE_COUNT = 128 * 1024;

/** Checks the size, decodes and parses. The text is released when it returns. An I/O error throws. */
export async function parseBackupJson(
  source: ByteSource,
  report: ReportProgress,
): Promise<{ json: unknown } | BackupProblem> {
  if (source.byteCount > MAX_BACKUP_BYTE_COUNT) return { reason: 'tooLarge' };
  if (source.byteCount === 0) return { reason: 'empty' };

  const text = await readJsonText(source, report);
  if (text === null) return { reason: 'notUtf8' };
  await report(1);
  try {
    return { json: JSON.parse(text) };
  } catch {
    return { reason: 'notJson' };
  }
}

/** Drops a byte order mark. Returns null at the first invalid byte, so a binary file fails early. */
async function readJsonText(source: ByteSource, report: ReportProgress): Promise<string | null> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  // Joining the chunks at the end would copy the whole text without a yield.
  let text = '';
  for (let offset = 0; offset < source.byteCount; offset += CHUNK_BYTE_COUNT) {
    const end = Math.min(offset + CHUNK_BYTE_COUNT, source.byteCount);
    const bytes = await source.readBytes(offset, end - offset);
    try {
      text += escapeNonAscii(decoder.decode(bytes, { stream: end < source.byteCount }));
    } catch {
      return null;
    }
    await report(end / source.byteCount);
  }
  return text;
}

/**
 * Returns JSON text of equal meaning. A single "Ω" makes the engine store the whole text at two
 * bytes per character, which adds about 200 MB to the peak memory of a 120 MB file.
 */
function escapeNonAscii(jsonText: string): string {
  const escaped = jsonText.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  if (escaped.length === jsonText.length) return jsonText;
  // The result of `replace` keeps the two-byte representation; a newly decoded string does not.
  return new TextDecoder().decode(new TextEncoder().encode(escaped));
}
