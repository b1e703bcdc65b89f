/** Bounds the base64 string that one native call receives. */
export const CHUNK_BYTE_COUNT = 256 * 1024;

/** An Android app that receives a shared file may read it long after the share sheet closes. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

export function splitIntoChunks(bytes: Uint8Array): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return chunks;
}

export function isOutputExpired(modifiedAt: Date | null | undefined, now: Date): boolean {
  return !modifiedAt || now.getTime() - modifiedAt.getTime() > RETENTION_MS;
}
