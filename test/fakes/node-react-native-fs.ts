// The part of react-native-fs that the app uses, on Node's file system.
import { existsSync, mkdtempSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

export const CachesDirectoryPath = mkdtempSync(`${tmpdir()}/bench-record-cache-`);
export const { appendFile, stat } = fs;

export async function exists(path: string) {
  return existsSync(path);
}

export async function mkdir(path: string) {
  await fs.mkdir(path, { recursive: true });
}

export function unlink(path: string) {
  return fs.rm(path, { recursive: true });
}

/** As on iOS, a length of 0 reads to the end of the file. */
export async function read(path: string, length: number, position: number, encoding: 'base64') {
  const endOffset = length > 0 ? position + length : undefined;
  return (await fs.readFile(path)).toString(encoding, position, endOffset);
}

export async function readDir(directory: string) {
  const paths = (await fs.readdir(directory)).map((name) => `${directory}/${name}`);
  return Promise.all(paths.map(async (path) => ({ path, mtime: (await stat(path)).mtime })));
}
