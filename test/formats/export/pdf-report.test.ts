import { formatSessionJson } from '../../../src/formats/export/session-json';
import { buildPoint, buildPoints, buildSealedSession, buildSession } from '../../support/builders';
import {
  addNotes,
  createReport,
  EXPORT_TIME,
  findMissingRows,
  findStrayText,
  findText,
  getFixture,
} from '../../support/pdf-reports';
import type { Report } from '../../support/pdf-reports';

const TABLE_HEADER = 'REF SIGNAL EXPECTED MIN MAX READING TOLERANCE RESULT';
const ESCAPE_NOTICE = 'are written as [U+XXXX]';

const goldenUnit = getFixture('valid-sample', 'Rev B golden unit');

describe('a sealed session that passes', () => {
  let report: Report;
  beforeAll(async () => {
    report = await createReport(goldenUnit);
  });

  test('fits 24 points on one page', () => {
    expect(report.pages).toHaveLength(1);
  });

  test('has every row', () => {
    expect(findMissingRows(report, goldenUnit)).toEqual([]);
  });

  test('pads the limits to the decimals of the reading', () => {
    expect(report.lines).toContain('TP1 VBUS 5 V ±5% 4.750 5.250 5.042 V Pass');
  });

  test('prints the whole checksum', () => {
    expect(report.text.replaceAll(' ', '')).toContain(goldenUnit.session.checksum);
  });

  test('attaches the JSON export', () => {
    expect(report.attachments).toEqual([
      {
        name: expect.stringMatching(/^Sensor-Hub-Rev-B-golden-unit-\d{8}\.json$/),
        text: formatSessionJson(goldenUnit, EXPORT_TIME),
      },
    ]);
  });

  test.each(['Not sealed', 'failure', 'Difference from baseline', ESCAPE_NOTICE])(
    'does not say "%s"',
    (text) => {
      expect(report.text).not.toContain(text);
    },
  );

  test.each(['cjk', 'emoji'])('does not load the %s font', (fontName) => {
    expect(report.loadedFonts).not.toContain(fontName);
  });
});

describe('a session with failures and a baseline', () => {
  let report: Report;
  beforeAll(async () => {
    report = await createReport(getFixture('valid-sample', 'Rev C first article'), goldenUnit);
  });

  test('lists the failures before the maps', () => {
    const start = report.lines.indexOf('3 failures');

    expect(report.lines.slice(start + 2, start + 6)).toEqual([
      'TP2 +3V3 3.3 V ±5% 3.471 V 0.006 V above max',
      'TP11 RIPPLE 0 to 30 mV, nom. 12 38.6 mV 8.6 mV above max',
      'TP14 I_SLEEP 0 to 25 µA, nom. 12 27.3 µA 2.3 µA above max',
      'TOP · 100 × 60 mm',
    ]);
  });

  test('starts the baseline difference with the largest regression', () => {
    const headerIndex = report.lines.indexOf('REF SIGNAL BASELINE READING CHANGE % WAS NOW');

    expect(report.lines[headerIndex + 1]).toBe('TP11 RIPPLE 14.2 38.6 mV +24.4 +171.8 Pass Fail');
  });

  test('identifies the baseline by its checksum', () => {
    expect(report.text).toContain(goldenUnit.session.checksum);
  });
});

describe('a baseline with other points', () => {
  let report: Report;
  beforeAll(async () => {
    const baselinePoints = [
      buildPoint({ refDes: 'TP1', unit: 'mV', nominal: 3300 }),
      buildPoint({ refDes: 'TP2', signalName: '旧' }),
      buildPoint({ refDes: 'TP9' }),
    ];
    report = await createReport(
      buildSession(buildPoints(3), ['3.4', '3.3', '3.2']),
      buildSealedSession(baselinePoints, ['3200', '3.3', '3.25']),
    );
  });

  test.each([
    ['the unit of a converted value', 'TP1 +3V3 3200 mV 3.4 V +0.2 +6.3 Pass Pass'],
    ['a changed signal name', 'In the baseline TP2, signal 旧'],
    ['an added point', 'TP3 +3V3 3.2 V Added Pass'],
    ['a removed point', 'TP9 +3V3 3.25 V Pass Removed'],
  ])('shows %s', (_subject, line) => {
    expect(report.lines).toContain(line);
  });
});

describe('the edge-case fixture', () => {
  const content = getFixture('valid-edge-cases', 'Archived baseline');
  let report: Report;
  beforeAll(async () => {
    report = await createReport(content);
  });

  test('has every row', () => {
    expect(findMissingRows(report, content)).toEqual([]);
  });

  test.each([
    ['a Chinese board name', '电源板 #2 / 50% "Ω"'],
    ['a Cyrillic revision', 'Рев. Б'],
    ['a note of two lines', 'Note =1+1 second line'],
    ['an instruction', 'Instruction Unpowered, to +3V3'],
    ['the unplaced point', 'Not on the map TP8'],
  ])('prints %s', (_subject, text) => {
    expect(report.text).toContain(text);
  });
});

describe('500 points with long notes', () => {
  const points = buildPoints(500).map((point, index) => ({
    ...point,
    side: index % 4 === 0 ? ('bottom' as const) : ('top' as const),
  }));
  const entries = points.map((_, index) => (3 + index / 1000).toFixed(3));
  const notes = points.map(({ refDes }, index) => {
    const wordCount = index % 25 === 0 ? 180 : 12;
    return Array.from({ length: wordCount }, (_, word) => `${refDes}w${word}`).join(' ');
  });
  const content = addNotes(buildSession(points, entries), notes);
  let report: Report;
  beforeAll(async () => {
    report = await createReport(content);
  });

  test('has every row', () => {
    expect(findMissingRows(report, content)).toEqual([]);
  });

  test('has every word of every note, in order', () => {
    expect(report.text.match(/TP\d+w\d+/g)?.join(' ')).toBe(notes.join(' '));
  });

  test('labels every point on the maps', () => {
    const mapWords = report.text
      .slice(report.text.indexOf('TOP ·'), report.text.indexOf(TABLE_HEADER))
      .split(' ');

    expect(points.filter(({ refDes }) => !mapWords.includes(refDes))).toEqual([]);
  });

  test('repeats the table header on every page that has rows', () => {
    const rowPages = report.pages.filter(({ lines }) => /TP\d+w\d+/.test(lines.join()));

    expect(rowPages.length).toBeGreaterThan(10);
    for (const { lines } of rowPages) expect(lines).toContain(TABLE_HEADER);
  });

  test('marks every page as not sealed', () => {
    for (const { lines } of report.pages) expect(lines.join()).toContain('Not sealed');
  });

  test('numbers every page', () => {
    const { pages } = report;

    expect(pages.map(({ lines }) => lines.at(-1))).toEqual(
      pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
    );
  });

  test('keeps all text inside the margins', () => {
    expect(findStrayText(report)).toEqual([]);
  });
});

test('continues a row that is taller than a page', async () => {
  const noteLines = Array.from({ length: 200 }, (_, index) => `n${index}`);
  const content = addNotes(buildSession(buildPoints(1), ['3.3']), [noteLines.join('\n')]);

  const report = await createReport(content);

  expect(report.text.match(/\bn\d+/g)).toEqual(noteLines);
  expect(report.pages[1]?.lines).toContain('TP1 continued');
});

test.each([
  ['wide letters', 'W'],
  ['escaped characters', '한'],
])('keeps names of the maximum length in %s inside the margins', async (_kind, character) => {
  const name = character.repeat(80);
  const shortName = character.repeat(20);
  const point = buildPoint({ refDes: shortName, signalName: name, unit: shortName, x: 1, y: 1 });
  const content = buildSession([point], ['9'], {
    title: name,
    serialNumber: name,
    operator: name,
    instrument: name,
    notes: character.repeat(2000),
    boardSnapshot: { name, revisionLabel: name.slice(40), outlineWidth: 20, outlineHeight: 200 },
  });

  expect(findStrayText(await createReport(content))).toEqual([]);
});

test('prints Greek, Japanese and emoji', async () => {
  const notes = 'τάση 電圧が低い ノイズ 🔥';

  expect((await createReport(buildSession(buildPoints(1), [], { notes }))).text).toContain(notes);
});

test('prints more distinct characters than one font subset holds', async () => {
  const notes = String.fromCodePoint(...Array.from({ length: 250 }, (_, index) => 0x4e00 + index));

  const report = await createReport(buildSession(buildPoints(1), [], { notes }));

  expect(report.text.replaceAll(' ', '')).toContain(notes);
});

test('writes a character that no font has as its code point, with a notice', async () => {
  const report = await createReport(buildSession(buildPoints(1), [], { notes: 'aש\u0007b' }));

  expect(report.lines).toContain('Notes a[U+05E9][U+0007]b');
  expect(report.text).toContain(ESCAPE_NOTICE);
});

test('mirrors the bottom side', async () => {
  const points = [
    buildPoint({ refDes: 'WEST', side: 'bottom', x: 0.1 }),
    buildPoint({ refDes: 'EAST', side: 'bottom', x: 0.9 }),
  ];

  const report = await createReport(buildSession(points));

  expect(findText(report, 'WEST').x).toBeGreaterThan(findText(report, 'EAST').x);
});

test('lists the position of a point whose label does not fit on the map', async () => {
  const report = await createReport(buildSession(buildPoints(20, { x: 0.25, y: 0.5 })));

  expect(report.text).toMatch(/TP20\s\(25\.0,\s30\.0\)/);
});
