// The libraries' native code cannot load in Node, so these tests cover only the app's side.
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { existsSync, mkdtempSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import Share from 'react-native-share';
import type { OutputFile } from '../../../src/services/file-service';
import {
  createNativeOutputFile,
  deleteExpiredOutputFiles,
} from '../../../src/services/native/output-files';
import { CHUNK_BYTE_COUNT } from '../../../src/services/native/output-rules';
import { pickNativeFile } from '../../../src/services/native/picked-files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../fakes/node-react-native-fs'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { allFiles: '*/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
  toByteArray: (base64: string) => new Uint8Array(Buffer.from(base64, 'base64')),
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };

afterEach(() => rmSync(`${CachesDirectoryPath}/exports`, { recursive: true, force: true }));
afterAll(() => rmSync(CachesDirectoryPath, { recursive: true }));

describe('an output file', () => {
  async function createFile(text = '{}', name = 'export.json') {
    const file = await createNativeOutputFile(name, 'application/json');
    await file.appendText(text);
    return file;
  }

  /** Returns the path that the recipient of the share sheet reads. */
  async function shareFile(file: OutputFile) {
    await file.share();
    return fileURLToPath(jest.mocked(Share.open).mock.lastCall?.[0].url ?? '');
  }

  test('keeps a character that spans two chunks', async () => {
    const text = `${'a'.repeat(CHUNK_BYTE_COUNT - 1)}🔧`;
    expect(readFileSync(await shareFile(await createFile(text)), 'utf8')).toBe(text);
  });

  test('is shared under its own name', async () => {
    const name = 'Rev #2 50% Ω.json';
    expect(path.basename(await shareFile(await createFile('{}', name)))).toBe(name);
  });

  test('does not append to an earlier file of the same name', async () => {
    await createFile('first');
    expect(readFileSync(await shareFile(await createFile('second')), 'utf8')).toBe('second');
  });

  test('is reported as saved when the picker gives no error', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ uri: '', name: '', error: null }]);
    expect(await (await createFile()).saveToDevice()).toBe('saved');
  });

  test('is reported as cancelled when the save dialog is dismissed', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);
    expect(await (await createFile()).saveToDevice()).toBe('cancelled');
  });

  test('fails to save when the picker resolves with an error', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ uri: '', name: '', error: 'Disk full' }]);
    await expect((await createFile()).saveToDevice()).rejects.toThrow('Disk full');
  });

  test('is deleted by the clean-up once it has expired', async () => {
    const filePath = await shareFile(await createFile());
    utimesSync(path.dirname(filePath), 0, 0);
    await deleteExpiredOutputFiles();
    expect(existsSync(filePath)).toBe(false);
  });

  test('is kept by the clean-up while it is recent', async () => {
    const filePath = await shareFile(await createFile());
    await deleteExpiredOutputFiles();
    expect(existsSync(filePath)).toBe(true);
  });
});

test('the clean-up succeeds before any file was exported', async () => {
  await expect(deleteExpiredOutputFiles()).resolves.toBeUndefined();
});

describe('a picked file', () => {
  function selectFile(size: number) {
    const selection = [{ uri: 'content://1', name: 'points.csv', size }];
    jest.mocked(pick).mockResolvedValue(selection as Awaited<ReturnType<typeof pick>>);
  }

  function failCopy() {
    const result = { status: 'error', sourceUri: '', copyError: 'No data was copied' } as const;
    jest.mocked(keepLocalCopy).mockResolvedValue([result]);
  }

  async function pickFile(content: string) {
    const directory = mkdtempSync(`${CachesDirectoryPath}/copy of `);
    writeFileSync(`${directory}/picked-file`, content);
    const localUri = pathToFileURL(`${directory}/picked-file`).href;
    selectFile(content.length);
    jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri: '', localUri }]);
    return { file: await pickNativeFile(), directory };
  }

  test('has the name and size of the original', async () => {
    expect((await pickFile('abcde')).file).toMatchObject({ name: 'points.csv', byteCount: 5 });
  });

  test.each([
    [1, 3, 'bcd'],
    [1, 0, ''],
  ])('read at offset %i for %i bytes gives "%s"', async (offset, byteCount, expected) => {
    const { file } = await pickFile('abcde');
    expect(await file?.readBytes(offset, byteCount)).toEqual(new Uint8Array(Buffer.from(expected)));
  });

  test('leaves nothing in the cache once discarded', async () => {
    const { file, directory } = await pickFile('abcde');
    await file?.discard();
    expect(existsSync(directory)).toBe(false);
  });

  test('is null when the picker is dismissed', async () => {
    jest.mocked(pick).mockRejectedValue(CANCELLATION);
    expect(await pickNativeFile()).toBeNull();
  });

  test('is empty when Android refuses to copy 0 bytes', async () => {
    selectFile(0);
    failCopy();
    expect(await pickNativeFile()).toMatchObject({ byteCount: 0 });
  });

  test('is rejected when a file with content cannot be copied', async () => {
    selectFile(5);
    failCopy();
    await expect(pickNativeFile()).rejects.toThrow('No data was copied');
  });
});
