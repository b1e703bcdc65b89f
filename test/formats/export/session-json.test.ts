import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSessionRecord, isSealed } from '../../../src/domain/checksum';
import { formatSessionJson } from '../../../src/formats/export/session-json';
import { buildPoints, buildSealedSession, buildSession } from '../../support/builders';
import { readFixtureSeed } from '../../support/seed';

const EXPORT_TIME = new Date('2027-01-08T14:32:00.000Z');
const sealed = buildSealedSession(buildPoints(2), ['3.3', '3.44']);
const sealedJson = formatSessionJson(sealed, EXPORT_TIME);
const unsealedJson = formatSessionJson(buildSession(buildPoints(1)), EXPORT_TIME);

test('holds the record, its checksum and its state', () => {
  expect(JSON.parse(sealedJson)).toEqual({
    appFormat: 'bench-record-session',
    schemaVersion: 1,
    exportedAt: '2027-01-08T14:32:00.000Z',
    state: 'adopted',
    isBaseline: true,
    checksum: sealed.session.checksum,
    record: createSessionRecord(sealed),
  });
});

test('is indented, with sorted keys', () => {
  const topLevelKeys = sealedJson.match(/(?<=^ {2}")\w+/gm);

  expect(topLevelKeys?.join()).toBe(
    'appFormat,checksum,exportedAt,isBaseline,record,schemaVersion,state',
  );
});

test('has a null checksum for an unsealed session', () => {
  expect(JSON.parse(unsealedJson)).toMatchObject({ state: 'draft', checksum: null });
});

describe('the verification command in docs/exports.md', () => {
  function runDocumentedCommand(json: string) {
    const page = readFileSync(path.join(__dirname, '../../../docs/exports.md'), 'utf8');
    const command = /^node -e .*$/m.exec(page)?.[0];
    if (!command) throw new Error('docs/exports.md has no line that starts with "node -e"');
    const directory = mkdtempSync(path.join(tmpdir(), 'bench-record-export-'));
    writeFileSync(path.join(directory, 'export.json'), json);
    const { status, stdout } = spawnSync(command, { cwd: directory, shell: true });
    rmSync(directory, { recursive: true });
    return { status, output: stdout.toString().trim() };
  }

  const FAILURE = { status: 1, output: expect.stringMatching(/^FAILED /) };
  const sealedFixtures = [readFixtureSeed('valid-sample'), readFixtureSeed('valid-edge-cases')]
    .flatMap(({ sessions }) => sessions)
    .filter(({ session }) => isSealed(session));

  test.each(sealedFixtures)('accepts the export of $session.title', (content) => {
    expect(runDocumentedCommand(formatSessionJson(content, EXPORT_TIME))).toEqual({
      status: 0,
      output: `OK ${content.session.checksum}`,
    });
  });

  test('accepts an export with other indentation and line ends', () => {
    const json = JSON.stringify(JSON.parse(sealedJson), null, '\t').replaceAll('\n', '\r\n');

    expect(runDocumentedCommand(json).status).toBe(0);
  });

  test('rejects an export with an edited reading', () => {
    const editedJson = sealedJson.replace('"value": 3.44', '"value": 3.45');

    expect(runDocumentedCommand(editedJson)).toEqual(FAILURE);
  });

  test('rejects an unsealed export', () => {
    expect(runDocumentedCommand(unsealedJson)).toEqual(FAILURE);
  });
});
