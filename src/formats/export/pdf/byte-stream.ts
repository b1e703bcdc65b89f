import { PDFStream } from '@cantoo/pdf-lib';
import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';

type StreamDictionary = Parameters<PDFContext['stream']>[1];

const STREAM_START = new TextEncoder().encode('\nstream\n');
const STREAM_END = new TextEncoder().encode('\nendstream');

/** pdf-lib's own streams are saved one byte at a time, which takes 50 ms per MB without a JIT. */
class ByteStream extends PDFStream {
  constructor(
    context: PDFContext,
    private readonly bytes: Uint8Array,
    dictionary: StreamDictionary = {},
  ) {
    super(context.obj(dictionary));
  }

  override getContentsSize(): number {
    return this.bytes.length;
  }

  override copyBytesInto(buffer: Uint8Array, offset: number): number {
    this.updateDict();
    let end = offset + this.dict.copyBytesInto(buffer, offset);
    for (const part of [STREAM_START, this.bytes, STREAM_END]) {
      buffer.set(part, end);
      end += part.length;
    }
    return end - offset;
  }
}

/** The stream is not compressed: without a JIT, deflating would triple the report's time. */
export function registerStream(
  context: PDFContext,
  contents: Uint8Array | string,
  dictionary?: StreamDictionary,
): PDFRef {
  const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
  return context.register(new ByteStream(context, bytes, dictionary));
}
