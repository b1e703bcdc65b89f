import { readFile } from 'node:fs/promises';
import type { FileService, OutputFile, PickedFile } from '../../src/services/file-service';

export interface DeliveredFile {
  name: string;
  mimeType: string;
  bytes: Buffer;
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
    discard: async () => undefined,
  };
}

export class FakeFiles implements FileService {
  readonly sharedFiles: DeliveredFile[] = [];
  readonly savedFiles: DeliveredFile[] = [];
  /** The result of the next `pickFile` calls; null is a cancellation. */
  fileToPick: PickedFile | null = null;

  async pickFile() {
    return this.fileToPick;
  }

  async createOutputFile(name: string, mimeType: string): Promise<OutputFile> {
    const chunks: Buffer[] = [];
    const getFile = () => ({ name, mimeType, bytes: Buffer.concat(chunks) });
    return {
      name,
      appendText: async (text) => void chunks.push(Buffer.from(text)),
      appendBytes: async (bytes) => void chunks.push(Buffer.from(bytes)),
      share: async () => void this.sharedFiles.push(getFile()),
      saveToDevice: async () => {
        this.savedFiles.push(getFile());
        return 'saved';
      },
    };
  }

  /** Under Jest, an imported font is its absolute path. */
  async readAsset(source: number | string) {
    return new Uint8Array(await readFile(String(source)));
  }
}
