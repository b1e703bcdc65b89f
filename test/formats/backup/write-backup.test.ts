import { sortById } from '../../../src/domain/checksum';
import type { Session } from '../../../src/domain/types';
import { planBackups } from '../../../src/formats/backup/write-backup';
import { buildBackupJson, ignoreProgress, readBackupContent } from '../../support/backups';
import type { BackupJson } from '../../support/backups';
import { buildBoard, buildPoints, buildSession } from '../../support/builders';
import type { Seed } from '../../support/seed';
import { createSha256 } from '../../support/test-device';

function buildSeed(boardIds: string[], sessionsPerBoard: number) {
  const pointLists = boardIds.map((boardId) => buildPoints(3, { boardId, unit: 'Ω' }));
  return {
    boards: boardIds.map((id) => buildBoard({ id })),
    points: pointLists.flat(),
    sessions: pointLists.flatMap((points) =>
      Array.from({ length: sessionsPerBoard }, () => buildSession(points, ['1', '2', '3'])),
    ),
  };
}

async function writeFiles(seed: Seed, maxByteCount = Infinity) {
  const options = {
    createdAt: '2027-01-08T14:32:00.000Z',
    maxByteCount,
    createSha256,
    loadSession: async (header: object) => header as Session,
  };
  const files = [];
  for (const plan of await planBackups(buildBackupJson(seed), options, ignoreProgress)) {
    let text = '';
    await plan.writeTo(async (piece) => void (text += piece), ignoreProgress);
    files.push({ text, json: JSON.parse(text) as BackupJson, byteCount: plan.byteCount });
  }
  return files;
}

const FIRST_ID = '11111111-0000-4000-8000-000000000000';
const SECOND_ID = '22222222-0000-4000-8000-000000000000';
const TWO_BOARDS = buildSeed([FIRST_ID, SECOND_ID], 4);

async function measureByteCount(seed: Seed) {
  return Buffer.byteLength((await writeFiles(seed))[0]?.text ?? '');
}

test('predicts the exact size in bytes', async () => {
  const [file] = await writeFiles(TWO_BOARDS);

  expect(file?.byteCount).toBe(await measureByteCount(TWO_BOARDS));
});

test('writes one file when the data is exactly at the limit', async () => {
  expect(await writeFiles(TWO_BOARDS, await measureByteCount(TWO_BOARDS))).toHaveLength(1);
});

test('writes one file per board when the data is one byte over the limit', async () => {
  const files = await writeFiles(TWO_BOARDS, (await measureByteCount(TWO_BOARDS)) - 1);

  expect(files.map(({ json }) => json.boards.map(({ id }) => id))).toEqual([
    [FIRST_ID],
    [SECOND_ID],
  ]);
});

describe('when a single board is over the limit', () => {
  const MAX_BYTE_COUNT = 7000;

  test('keeps each file within the limit', async () => {
    const files = await writeFiles(TWO_BOARDS, MAX_BYTE_COUNT);

    expect(files).toHaveLength(4);
    for (const { text } of files) expect(Buffer.byteLength(text)).toBeLessThan(MAX_BYTE_COUNT);
  });

  test('writes files that each restore alone', async () => {
    for (const { text } of await writeFiles(TWO_BOARDS, MAX_BYTE_COUNT)) {
      expect(await readBackupContent(text)).toMatchObject({ kind: 'valid' });
    }
  });

  test('writes each reading once', async () => {
    const files = await writeFiles(TWO_BOARDS, MAX_BYTE_COUNT);

    const readings = files.flatMap(({ json }) => json.readings);
    expect(sortById(readings)).toEqual(sortById(buildBackupJson(TWO_BOARDS).readings));
  });
});
