import fc from 'fast-check';
import Papa from 'papaparse';
import type { SessionContent, TestPoint } from '../../../src/domain/types';
import { formatSessionCsv } from '../../../src/formats/export/session-csv';
import { buildPoint, buildPoints, buildSession } from '../../support/builders';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };
const RANGE = { tolType: 'range', nominal: null, tolValue: null } as const;
const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;

function parseRows(content: SessionContent) {
  const options = { header: true, delimiter: ',', newline: '\r\n', skipEmptyLines: true } as const;
  return Papa.parse<Record<string, string>>(formatSessionCsv(content), options).data;
}

function exportRow(overrides: Partial<TestPoint>, enteredText = '') {
  return parseRows(buildSession([buildPoint(overrides)], [enteredText]))[0];
}

/** Returns the exported refDes, signal, unit and note of a row that has `text` in all four. */
function exportTextCells(text: string) {
  const point = buildPoint({ refDes: text, signalName: text, unit: text });
  const { session, readings } = buildSession([point], ['1']);
  const [row] = parseRows({
    session,
    readings: readings.map((reading) => ({ ...reading, note: text })),
  });
  return [row?.refDes, row?.signal, row?.unit, row?.note];
}

const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n",; \'1aΩ') }),
);

test('writes a byte order mark, the nine columns and CRLF line ends', () => {
  const content = buildSession([buildPoint({ signalName: 'VCC' })], ['3.44']);

  expect(formatSessionCsv(content)).toBe(
    '\uFEFFrefDes,signal,unit,nominal,tolType,tolValue,value,result,note\r\n' +
      'TP1,VCC,V,3.3,pct,5,3.44,pass,\r\n',
  );
});

test('writes one row per snapshot point, in measuring order', () => {
  const rows = parseRows(buildSession(buildPoints(3).reverse()));

  expect(rows.map(({ refDes }) => refDes)).toEqual(['TP1', 'TP2', 'TP3']);
});

test.each<[Partial<TestPoint>, string]>([
  [{ ...RANGE, minValue: 3, maxValue: 4.2 }, '3..4.2'],
  [{ ...RANGE, maxValue: 30 }, '..30'],
  [{ ...RANGE, minValue: 10 }, '10..'],
  [{ ...RANGE, minValue: -5, maxValue: -4 }, "'-5..-4"],
  [{ tolType: 'abs', tolValue: 1e-7 }, '0.0000001'],
  [{ tolType: 'none', tolValue: null }, ''],
])('writes the tolerance of %j as %j', (limits, tolValue) => {
  expect(exportRow(limits)).toMatchObject({ tolValue });
});

test.each([
  ['3.300', '3.300', 'pass'],
  ['3440m', '3.440', 'pass'],
  ['-0.02', '-0.02', 'fail'],
  ['OL', 'OL', 'fail'],
  ['', '', 'missing'],
])('writes the reading %j as %j, %s', (enteredText, value, result) => {
  expect(exportRow({}, enteredText)).toMatchObject({ value, result });
});

test('writes a negative nominal as a number', () => {
  expect(exportRow({ nominal: -5 })).toMatchObject({ nominal: '-5' });
});

test.each(['=1+1', '+3V3', '-12', '@SUM(A1)', '\tx', '\rx', '=1+1\nsecond line'])(
  'puts an apostrophe before the text %j',
  (text) => {
    expect(exportTextCells(text)).toEqual(Array(4).fill(`'${text}`));
  },
);

test.each([';', '\t'])('quotes text that a spreadsheet could split at %j', (separator) => {
  const signalName = `a${separator}=1+1`;

  expect(formatSessionCsv(buildSession([buildPoint({ signalName })]))).toContain(`"${signalName}"`);
});

test('no text cell starts like a formula', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      for (const cell of exportTextCells(text)) expect(cell).not.toMatch(FORMULA_START_PATTERN);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text that cannot start a formula reads back unchanged', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      fc.pre(!FORMULA_START_PATTERN.test(text));
      expect(exportTextCells(text)).toEqual(Array(4).fill(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('any finite nominal reads back as the same number', () => {
  const finiteNumber = fc.double({ noNaN: true, noDefaultInfinity: true });
  fc.assert(
    fc.property(finiteNumber, (nominal) => Number(exportRow({ nominal })?.nominal) === nominal),
    PROPERTY_OPTIONS,
  );
});
