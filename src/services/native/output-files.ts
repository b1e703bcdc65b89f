import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import { fromByteArray } from 'react-native-quick-base64';
import { randomUUID } from 'react-native-quick-crypto';
import Share from 'react-native-share';
import type { OutputFile } from '../file-service';
import { convertPathToUri } from './file-paths';
import { isOutputExpired, splitIntoChunks } from './output-rules';
import { catchCancellation } from './picker-cancellation';

/** react-native-share's Android FileProvider covers the cache directory, but not documents. */
const OUTPUT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export async function createNativeOutputFile(name: string, mimeType: string): Promise<OutputFile> {
  // The recipient sees the name on disk, so each file has a directory of its own.
  const directory = `${OUTPUT_DIRECTORY}/${randomUUID()}`;
  await mkdir(directory);
  const path = `${directory}/${name}`;
  const uri = convertPathToUri(path);
  return {
    name,
    // TextEncoder and quick-base64 are native code; react-native-fs encodes text in JavaScript.
    appendText: (text) => appendBytes(path, new TextEncoder().encode(text)),
    appendBytes: (bytes) => appendBytes(path, bytes),
    share: async () => {
      await Share.open({ url: uri, type: mimeType, failOnCancel: false });
    },
    saveToDevice: () => saveFile(uri, name, mimeType),
  };
}

export async function deleteExpiredOutputFiles(): Promise<void> {
  if (!(await exists(OUTPUT_DIRECTORY))) return;
  for (const directory of await readDir(OUTPUT_DIRECTORY)) {
    if (isOutputExpired(directory.mtime, new Date())) await unlink(directory.path);
  }
}

async function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
  for (const chunk of splitIntoChunks(bytes)) {
    await appendFile(path, fromByteArray(chunk), 'base64');
  }
}

async function saveFile(
  uri: string,
  fileName: string,
  mimeType: string,
): Promise<'saved' | 'cancelled'> {
  // Without `copy`, iOS moves the file, and it could not be shared or saved again.
  const results = await catchCancellation(
    saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true }),
  );
  if (!results) return 'cancelled';
  const [{ error }] = results;
  if (error) throw new Error(`saveDocuments failed for "${fileName}": ${error}`);
  return 'saved';
}
