import { listUnmatchedLimitColumns } from '../../../src/formats/import/columns';
import { parsePointFile } from '../../../src/formats/import/parse-point-file';
import { parseBytes, parseLines } from '../../support/point-files';

const HEADER = 'Designator,Signal,Unit,Nominal,Tolerance';
const FIRST_ROW = 'TP1,VBUS,V,5.1,5%';
const SECOND_ROW = 'TP2,IQ,µA,18,±2';
const CLEAN = [HEADER, FIRST_ROW, SECOND_ROW];

function listDefinitions({ rows, refusedRows }: ReturnType<typeof parseLines>) {
  return {
    rows: rows.map(({ refDes, signalName, limits }) => ({ refDes, signalName, limits })),
    refusedRows,
  };
}

describe('layout', () => {
  test.each<[string, string[]]>([
    ['title lines', ['Test points', 'Unit:,Board 7', '', ...CLEAN]],
    ['comments', ['# Signal and unit list', ...CLEAN, '# End']],
    ['empty rows', [HEADER, '', FIRST_ROW, ',,,,', SECOND_ROW, '  ']],
    ['a repeated header', [HEADER, FIRST_ROW, HEADER, SECOND_ROW]],
    ['a header repeated in capitals', [HEADER, FIRST_ROW, HEADER.toUpperCase(), SECOND_ROW]],
    ['upper-case names', [HEADER.toUpperCase(), ...CLEAN.slice(1)]],
    ['reversed columns', CLEAN.map((line) => line.split(',').reverse().join(','))],
    ['tabs', CLEAN.map((line) => line.replaceAll(',', '\t'))],
    ['decimal commas', CLEAN.map((line) => line.replaceAll(',', ';').replace('.', ','))],
    ['spaces before quoted cells', CLEAN.map((line) => `"${line.replaceAll(',', '", "')}"`)],
    ['CRLF', CLEAN.map((line) => `${line}\r`)],
    [
      'a Markdown table',
      [HEADER, '-,-,-,-,-', ...CLEAN.slice(1)].map((line) => `|${line.replaceAll(',', '|')}|`),
    ],
    ['space padding', CLEAN.map((line) => line.replace(/([^,]*),/g, (_, cell) => cell.padEnd(12)))],
  ])('a file with %s reads like the clean file', (_, lines) => {
    expect(listDefinitions(parseLines(lines))).toEqual(listDefinitions(parseLines(CLEAN)));
  });

  test('an empty cell of a space-padded table keeps later cells in their columns', () => {
    const { rows } = parseLines(['Ref  Signal   Min  Max', 'TP1  5 V rail      5.2']);
    expect(rows).toMatchObject([
      { signalName: '5 V rail', limits: { minValue: null, maxValue: 5.2 } },
    ]);
  });

  test('a quoted cell may contain the delimiter and a line break', () => {
    const { rows } = parseLines(['Ref,Instruction', 'TP1,"Unpowered,', 'to GND"']);
    expect(rows).toMatchObject([{ instruction: 'Unpowered,\nto GND' }]);
  });

  test('a row of units under the header gives the unit of its columns', () => {
    const { rows } = parseLines(['Ref,Nominal,Tolerance', ',mV,%', 'TP1,330,5']);
    expect(rows).toMatchObject([{ limits: { unit: 'mV', nominal: 330, tolType: 'pct' } }]);
  });

  test('a row with more cells than the header is refused', () => {
    const { refusedRows } = parseLines(['Ref,Min,Max', 'TP1,3,1,3,5']);
    expect(refusedRows).toMatchObject([{ reason: expect.stringContaining('line up') }]);
  });

  test('an unclosed quote does not consume the rows after it', () => {
    const { rows } = parseLines(['Ref,Signal', 'TP1,"VBUS', 'TP2,GND']);
    expect(rows).toMatchObject([{ refDes: 'TP2' }]);
  });

  test('row numbers count title lines and empty rows', () => {
    const { refusedRows } = parseLines(['Bring-up', '', 'Ref,Nominal', 'TP1,1', '', 'TP2,tbd']);
    expect(refusedRows).toMatchObject([{ rowNumber: 6, reason: 'nominal “tbd” is not a number.' }]);
  });

  test('a file longer than one parser block loses no row', () => {
    const lines = Array.from({ length: 9000 }, (_, index) => `"TP${index}","a ""b"",\nc"`);
    const { rows } = parseLines(['Ref,Signal', ...lines]);
    expect(rows.filter(({ signalName }) => signalName === 'a "b",\nc')).toHaveLength(9000);
  });

  test('row numbers stay exact across parser blocks', () => {
    const lines = Array.from({ length: 3000 }, (_, index) => `"TP${index}",GND`);
    expect(parseLines(['Ref,Signal', ...lines]).rows.at(-1)?.rowNumber).toBe(3001);
  });
});

describe('rows that are not points', () => {
  function listAcceptedDesignators(lines: string[]) {
    return parseLines(lines).rows.map(({ refDes }) => refDes);
  }

  test.each([
    ['other units', 'Ref,Min (mA),Max (mA)'],
    ['other fields', 'Ref,Nominal,Max'],
    ['more recognized names', 'Ref,Signal,Min,Max'],
    ['only a row of units', ',mA,mA'],
  ])('a second table with %s is refused', (_, header) => {
    const lines = ['Ref,Min (V),Max (V)', 'TP1,3.2,3.4', '', header, 'TP2,10,20'];
    expect(parseLines(lines)).toMatchObject({
      rows: [{ refDes: 'TP1' }],
      refusedRows: [{ rowNumber: 4 }, { reason: expect.stringContaining('starts in row 4') }],
    });
  });

  test('a data row with words that are also column names starts no table', () => {
    const lines = ['Ref,Kind,Level', 'RESET,Voltage,Low', 'TP2,Voltage,High'];
    expect(listAcceptedDesignators(lines)).toEqual(['RESET', 'TP2']);
  });

  test.each(['Power rails,', '5V rails,', 'CLOCKS,', 'Tested by:,Kim'])(
    '"%s" is a caption',
    (line) => {
      expect(listAcceptedDesignators(['Ref,Signal', line, 'TP1,VBUS'])).toEqual(['TP1']);
    },
  );

  test.each(['TP2', 'J1.3', 'V_BAT'])('%s alone in its row is a point', (refDes) => {
    expect(listAcceptedDesignators(['Ref,Signal', `${refDes},`, 'TP1,VBUS'])).toContain(refDes);
  });

  test('a list of names without any other value has no headings', () => {
    expect(listAcceptedDesignators(['Ref,Signal', 'VBAT,', 'GND,'])).toEqual(['VBAT', 'GND']);
  });
});

describe('columns', () => {
  test('an unknown column that holds designators is matched by its content', () => {
    const { rows } = parseLines(['Nr;Messpunkt;Signal', '1;MP1;VBUS', '2;MP2;GND']);
    expect(rows.map(({ refDes }) => refDes)).toEqual(['MP1', 'MP2']);
  });

  test('a list without a header keeps its first row', () => {
    expect(parseLines(['TP1,VBUS', 'TP2,GND']).rows).toHaveLength(2);
  });

  test('"Name" is the signal when another column has the designators', () => {
    expect(parseLines(['Reference,Name', 'TP1,5 V']).rows).toMatchObject([{ signalName: '5 V' }]);
  });

  test('no designator column is matched when none is recognizable', () => {
    expect(parseLines(['Signal,Unit', 'VBUS,V']).options.columns.refDes).toBeUndefined();
  });

  test.each([
    ['Min,Max at full load', ['Max at full load']],
    ['Max,Max (abs)', ['Max', 'Max (abs)']],
    ['Tol +,Lower tol', ['Lower tol']],
    ['Unit,Unit', ['Unit']],
    ['Terminal,Flow', []],
    ['Inspector,Minutes', []],
  ])('of the columns "%s", the unmatched limit columns are %j', (names, expected) => {
    const { table, options } = parseLines([`Ref,Signal,${names}`, 'TP1,A,1,2']);
    expect(listUnmatchedLimitColumns(table, options.columns)).toEqual(expected);
  });

  test.each([
    ['an unknown header', ['Messpunkt;Soll;Unten;Oben', 'TP1;85;80;90', 'TP2;40;35;45']],
    ['no header', ['TP1;3,3;3,2;3,4', 'TP2;5;4,75;5,25', 'TP3;85;80;90']],
  ])('a sheet of limits with %s is not an Eagle file', (_, lines) => {
    expect(parseLines(lines).table.format).toBe('table');
  });

  test('a Multi-Layer part is on both sides', () => {
    expect(parseLines(['Ref,Layer', 'TP1,Multi-Layer']).rows).toMatchObject([{ side: 'both' }]);
  });
});

describe('encodings', () => {
  const text = 'Ref,Unit,Nominal,Tolerance\r\nTP1,µA,18,±2\r\nTP2,°C,25,±2\r\n';

  test.each<[string, Buffer]>([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a BOM', Buffer.from(`\uFEFF${text}`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(text, 'latin1')],
  ])('reads µ, ° and ± in a short %s file', (_, bytes) => {
    expect(parseBytes(bytes).rows.map(({ limits }) => limits)).toMatchObject([
      { unit: 'µA', tolValue: 2 },
      { unit: '°C', tolValue: 2 },
    ]);
  });

  test('reads a Windows-1252 file whose first µ follows 200 kB of ASCII', () => {
    const lines = [
      'Ref,Unit,Comment',
      ...Array<string>(200).fill(`TP1,V,${'x'.repeat(1000)}`),
      'TP2,µA,',
    ];
    const { rows } = parseBytes(Buffer.from(lines.join('\r\n'), 'latin1'));
    expect(rows.at(-1)).toMatchObject({ limits: { unit: 'µA' } });
  });

  test('reads a UTF-8 file whose only non-ASCII character is one Ω', () => {
    expect(parseLines(['Ref,Unit', 'TP1,kΩ']).rows).toMatchObject([{ limits: { unit: 'kΩ' } }]);
  });
});

describe('refused files', () => {
  test.each<[string, string, Buffer]>([
    ['an .xlsx file', 'workbook', Buffer.from('504b030414000600', 'hex')],
    ['an .xls file', 'workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['a PNG file', 'picture', Buffer.from('89504e470d0a1a0a', 'hex')],
    ['a JPEG file', 'picture', Buffer.from('ffd8ffe000104a46', 'hex')],
    ['a KiCad board', 'design', Buffer.from('(kicad_pcb (version 20240108))')],
    ['a backup', 'json', Buffer.from('{"appFormat":"bench-record"}')],
    ['a UTF-32 file', 'notText', Buffer.from('fffe00005200000065000000', 'hex')],
    ['an empty file', 'empty', Buffer.from('')],
    ['prose', 'notTable', Buffer.from('Measure every rail.\nThen write it down.')],
    ['a line of 30,000 characters', 'notTable', Buffer.from(`Ref,Net\n${'a" '.repeat(10000)}`)],
    ['100,001 lines', 'tooManyLines', Buffer.from(`Ref,Net${'\nA'.repeat(100000)}`)],
    ['a header alone', 'noRows', Buffer.from('Ref,Signal\n')],
  ])('%s is refused as %s', (_, reason, bytes) => {
    expect(parsePointFile(bytes, 'points.csv')).toEqual({ kind: 'refused', reason });
  });
});
