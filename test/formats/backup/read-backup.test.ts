import fc from 'fast-check';
import { MAX_BACKUP_BYTE_COUNT } from '../../../src/formats/backup/backup-file';
import { readBackup } from '../../../src/formats/backup/read-backup';
import { formatSessionJson } from '../../../src/formats/export/session-json';
import { buildBackupText, ignoreProgress, readBackupContent } from '../../support/backups';
import { buildBoard, buildPoint, buildSealedSession } from '../../support/builders';
import { readBackupFixture } from '../../support/seed';
import { createSha256 } from '../../support/test-device';

const EDGE_CASES = readBackupFixture('valid-edge-cases');

describe('files of an independent implementation', () => {
  test.each([
    ['invalid-app-format', { reason: 'appFormat' }],
    ['invalid-newer-version', { reason: 'newerVersion' }],
    ['invalid-file-checksum', { reason: 'fileChecksum' }],
    ['invalid-schema', { reason: 'schema', detail: expect.stringContaining('outlineWidth') }],
    ['invalid-reference', { reason: 'reference', detail: expect.stringContaining('board') }],
    ['invalid-session-checksum', { reason: 'sessionChecksum', title: 'Archived baseline' }],
  ])('refuses %s', async (name, problem) => {
    const result = await readBackupContent(readBackupFixture(name));

    expect(result).toMatchObject({ kind: 'refused', problem });
  });
});

describe('a backup saved again by an editor', () => {
  const file = JSON.parse(EDGE_CASES);

  test.each([
    ['a byte order mark', `\uFEFF${EDGE_CASES}`],
    ['indentation', JSON.stringify(file, null, 2)],
    ['tabs and CRLF', `${JSON.stringify(file, null, '\t')}\n`.replaceAll('\n', '\r\n')],
    ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(file).reverse()))],
    ['escaped characters', EDGE_CASES.replaceAll('Ω', '\\u03A9')],
    ['numbers spelled another way', EDGE_CASES.replaceAll(':100,', ':1.0E2,')],
  ])('gives the same records with %s', async (_, text) => {
    const expected = await readBackupContent(EDGE_CASES);

    expect(await readBackupContent(text)).toEqual({ ...expected, kind: 'valid' });
  });
});

test('decodes characters that straddle the chunks of a large file', async () => {
  const boards = Array.from({ length: 100 }, (_, index) =>
    buildBoard({ id: buildPoint().id, notes: 'x'.repeat(index) + '🔧电'.repeat(600) }),
  );

  const result = await readBackupContent(buildBackupText({ boards }));

  expect(result).toMatchObject({ kind: 'valid', contents: { boards } });
});

describe('a wrong file', () => {
  const nestedArray = '['.repeat(200_000) + ']'.repeat(200_000);
  const sessionExport = formatSessionJson(buildSealedSession([buildPoint()]), new Date());

  test.each<[string, string | Uint8Array, string]>([
    ['an empty file', '', 'empty'],
    ['a picture', Buffer.from('89504e470d0a1a0a', 'hex'), 'notUtf8'],
    ['a backup saved as UTF-16', Buffer.from(`\uFEFF${EDGE_CASES}`, 'utf16le'), 'notUtf8'],
    ['a spreadsheet', 'refDes,signal\r\nTP1,+3V3\r\n', 'notJson'],
    ['JSON null', 'null', 'appFormat'],
    ['the JSON of another program', '{"name":"package"}', 'appFormat'],
    ['a session export', sessionExport, 'sessionExport'],
    ['a deeply nested array', nestedArray, 'appFormat'],
    ['a deeply nested field', `{"appFormat":"bench-record","a":${nestedArray}}`, 'fileChecksum'],
  ])('names the reason for refusing %s', async (_, content, reason) => {
    expect(await readBackupContent(content)).toMatchObject({ problem: { reason } });
  });

  test('refuses an oversized file without reading it', async () => {
    const source = {
      byteCount: MAX_BACKUP_BYTE_COUNT + 1,
      readBytes: () => Promise.reject(new Error('The file was read')),
    };

    const result = await readBackup(source, createSha256, ignoreProgress);

    expect(result).toMatchObject({ problem: { reason: 'tooLarge' } });
  });

  test('refuses 1e999 in place of null, which has the same canonical form', async () => {
    const text = EDGE_CASES.replace('"cadOriginX":null', '"cadOriginX":1e999');

    expect(await readBackupContent(text)).toMatchObject({ problem: { reason: 'schema' } });
  });
});

describe('a damaged backup', () => {
  const points = [buildPoint({ unit: 'Ω' })];
  const sessions = [buildSealedSession(points, ['3.30'])];
  const text = buildBackupText({ boards: [buildBoard()], points, sessions });

  test('is refused or gives the same records, whichever character is changed', async () => {
    const expected = await readBackupContent(text);
    const characters = fc.oneof(
      fc.constantFrom(...'0123456789.-eE "\\,:[]{}\n'),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    );
    const replacements = fc.sample(characters, { seed: 4, numRuns: text.length * 3 });
    expect(expected.kind).toBe('valid');

    for (const [sampleIndex, character] of replacements.entries()) {
      const index = sampleIndex % text.length;
      const result = await readBackupContent(
        text.slice(0, index) + character + text.slice(index + 1),
      );
      if (result.kind === 'valid') expect(result).toEqual(expected);
    }
  });

  test('is refused wherever it is truncated', async () => {
    const bytes = Buffer.from(text);

    for (let byteCount = 0; byteCount < bytes.length; byteCount++) {
      expect((await readBackupContent(bytes.subarray(0, byteCount))).kind).toBe('refused');
    }
  });
});
