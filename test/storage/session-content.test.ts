import { listMeasuredPoints } from '../../src/domain/measured-points';
import { readSessionContent } from '../../src/storage/session-content';
import { buildBoard, buildPoints, buildSealedSession } from '../support/builders';
import { openSeededDevice } from '../support/seed';

const points = buildPoints(2);
const sealed = buildSealedSession(points, ['3.3', '3.4']);
const SEED = { boards: [buildBoard()], points, sessions: [sealed] };

function formatEdit(collection: string, path: string, json: string) {
  return `UPDATE "${collection}-0" SET data = json_set(data, '${path}', json('${json}'))`;
}

/** Reads the session before the edit too, so that a cache would hide the edit. */
async function readAfterEdit(sql: string) {
  const { device, database } = await openSeededDevice(SEED);
  await readSessionContent(database, sealed.session.id);
  await device.executeSql(sql);
  return readSessionContent(database, sealed.session.id);
}

test('verifies an untouched sealed session', async () => {
  const { database } = await openSeededDevice(SEED);

  expect(await readSessionContent(database, sealed.session.id)).toEqual({
    ...sealed,
    integrity: 'verified',
  });
});

test.each([
  ['an edited value', formatEdit('readingSets', '$.readings[0].value', '3.31')],
  ['an edited result', formatEdit('readingSets', '$.readings[0].result', '"fail"')],
  ['an added field', formatEdit('readingSets', '$.readings[0].extra', '1')],
  ['an edited limit', formatEdit('snapshots', '$.pointSnapshot[0].tolValue', '50')],
  ['an edited title', formatEdit('sessions', '$.title', '"Other"')],
  ['a removed checksum', formatEdit('sessions', '$.checksum', 'null')],
])('fails verification after %s', async (_, sql) => {
  expect(await readAfterEdit(sql)).toMatchObject({ integrity: 'failed' });
});

test.each([
  ['a missing reading set', 'DELETE FROM "readingSets-0"', ['missing', 'missing']],
  [
    'a reading set that is not JSON',
    `UPDATE "readingSets-0" SET data = '{"id'`,
    ['missing', 'missing'],
  ],
  [
    'readings that are not a list',
    formatEdit('readingSets', '$.readings', '{}'),
    ['missing', 'missing'],
  ],
  ['a null reading', formatEdit('readingSets', '$.readings[0]', 'null'), ['missing', 'pass']],
  [
    'a value that is text',
    formatEdit('readingSets', '$.readings[0].value', '"x"'),
    ['missing', 'pass'],
  ],
  ['a missing snapshot', 'DELETE FROM "snapshots-0"', []],
  ['a snapshot that is JSON null', `UPDATE "snapshots-0" SET data = 'null'`, []],
  ['a null board snapshot', formatEdit('snapshots', '$.boardSnapshot', 'null'), ['pass', 'pass']],
  ['a point without fields', formatEdit('snapshots', '$.pointSnapshot[0]', '{}'), ['pass']],
])('fails verification and keeps the well-formed parts with %s', async (_, sql, results) => {
  const content = await readAfterEdit(sql);

  expect(content?.integrity).toBe('failed');
  expect(content && listMeasuredPoints(content).map(({ result }) => result)).toEqual(results);
});

test('throws an I/O error instead of reporting a failed record', async () => {
  const { device, database } = await openSeededDevice(SEED);
  device.beforeStatement = (sql) => {
    if (sql.includes('readingSets')) throw new Error('Injected disk I/O error');
  };

  await expect(readSessionContent(database, sealed.session.id)).rejects.toThrow('I/O error');
});
