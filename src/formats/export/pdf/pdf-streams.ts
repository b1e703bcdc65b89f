import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';
import { Zlib } from 'fflate';
import type { YieldIfDue } from './report-input';

type StreamDictionary = Parameters<PDFContext['stream']>[1];

/** Takes about 25 ms to compress without a JIT. */
const CHUNK_BYTE_COUNT = 32 * 1024;

/** pdf-lib's `flateStream` compresses in one call, which blocks for seconds on a large stream. */
export async function registerStream(
  context: PDFContext,
  contents: Uint8Array | string,
  dictionary: StreamDictionary,
  yieldIfDue: YieldIfDue,
): Promise<PDFRef> {
  const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
  const chunks: Uint8Array[] = [];
  const compressor = new Zlib({ level: 1, mem: 4 }, (chunk) => chunks.push(chunk));
  let offset = 0;
  do {
    await yieldIfDue();
    const end = offset + CHUNK_BYTE_COUNT;
    compressor.push(bytes.subarray(offset, end), end >= bytes.length);
    offset = end;
  } while (offset < bytes.length);
  return context.register(
    context.stream(concatenateChunks(chunks), { ...dictionary, Filter: 'FlateDecode' }),
  );
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
