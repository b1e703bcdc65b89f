import fc from 'fast-check';
import { createExportFileName } from '../../../src/formats/export/file-name';
import { buildSession } from '../../support/builders';

const EXPORT_TIME = new Date(2027, 0, 8, 23, 59);
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

function createFileName(boardName: string, title: string) {
  const { session } = buildSession([], [], { title });
  const boardSnapshot = { ...session.boardSnapshot, name: boardName };
  return createExportFileName({ ...session, boardSnapshot }, 'json', EXPORT_TIME);
}

const nameArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
  fc.string({ unit: fc.constantFrom(...'aΩ电🔥 ./\\:*?"<>|-\n\0\u202E'), maxLength: 80 }),
);
const fileNameArbitrary = fc
  .tuple(nameArbitrary, nameArbitrary)
  .map(([boardName, title]) => createFileName(boardName, title));

test.each([
  ['Sensor Hub', 'Rev B golden unit', 'Sensor-Hub-Rev-B-golden-unit-20270108.json'],
  ['电源板 #2 / 50% "Ω"', 'Рев. Б', '电源板-#2-50%-Ω-Рев.-Б-20270108.json'],
  ['../../etc', 'a\\b:c', 'etc-a-b-c-20270108.json'],
  ['???', '...', 'Board-Session-20270108.json'],
  ['Hub', 'fdp\u202E.exe', 'Hub-fdp-.exe-20270108.json'],
])('names the board %j and the session %j as %s', (boardName, title, expected) => {
  expect(createFileName(boardName, title)).toBe(expected);
});

test('truncates two long names equally', () => {
  expect(createFileName('板'.repeat(80), '测'.repeat(80))).toBe(
    `${'板'.repeat(30)}-${'测'.repeat(31)}-20270108.json`,
  );
});

test('lets a long name use the bytes that a short one leaves', () => {
  expect(createFileName('板'.repeat(80), 'A')).toBe(`${'板'.repeat(61)}-A-20270108.json`);
});

test.each<[string, (fileName: string) => boolean]>([
  ['has fewer than 200 bytes', (fileName) => Buffer.byteLength(fileName) < 200],
  ['has no space or refused character', (fileName) => !/[\s\p{Cc}/\\:*?"<>|]/u.test(fileName)],
  ['does not start with a dot or a hyphen', (fileName) => !/^[.-]/.test(fileName)],
  ['has no lone surrogate', (fileName) => !/\p{Cs}/u.test(fileName)],
  ['ends with the date and the extension', (fileName) => fileName.endsWith('-20270108.json')],
])('any file name %s', (_rule, isSatisfied) => {
  fc.assert(fc.property(fileNameArbitrary, isSatisfied), PROPERTY_OPTIONS);
});
