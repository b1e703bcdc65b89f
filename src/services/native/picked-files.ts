import { read, stat, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { toByteArray } from 'react-native-quick-base64';
import type { PickedFile } from '../file-service';
import { convertUriToPath, getParentDirectory } from './file-paths';
import { catchCancellation } from './picker-cancellation';

export async function pickNativeFile(): Promise<PickedFile | null> {
  // Providers label JSON and CSV inconsistently, so a type filter would disable valid files.
  const selection = await catchCancellation(pick({ type: [types.allFiles] }));
  if (!selection) return null;
  const [{ uri, name, size }] = selection;
  const displayName = name ?? 'Unnamed file';
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') return openLocalCopy(displayName, convertUriToPath(copy.localUri));
  // Android reports an empty file as a failed copy.
  if (size === 0) return createEmptyFile(displayName);
  throw new Error(`keepLocalCopy failed for "${displayName}": ${copy.copyError}`);
}

async function openLocalCopy(name: string, path: string): Promise<PickedFile> {
  return {
    name,
    byteCount: (await stat(path)).size,
    // For a length of 0, `read` returns the rest of the file on iOS.
    readBytes: async (offset, byteCount) =>
      byteCount === 0
        ? new Uint8Array()
        : toByteArray(await read(path, byteCount, offset, 'base64')),
    // keepLocalCopy creates a directory for each copy.
    discard: () => unlink(getParentDirectory(path)),
  };
}

function createEmptyFile(name: string): PickedFile {
  return {
    name,
    byteCount: 0,
    readBytes: () => Promise.resolve(new Uint8Array()),
    discard: () => Promise.resolve(),
  };
}
