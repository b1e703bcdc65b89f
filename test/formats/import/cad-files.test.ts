import { formatPadRecord, parseLines } from '../../support/point-files';

const ALTIUM_TITLE = ['Altium Designer Pick and Place Locations', '=====', 'Units used: mil', ''];

describe('placement files', () => {
  test.each<[string, string, string[]]>([
    [
      'KiCad text with spaces in a value, in inches',
      'main.pos',
      [
        '## Unit = inches, Angle = deg.',
        '# Ref  Val  Package  PosX  PosY  Rot  Side',
        'TP1    1uF, 10V X5R  Pad 1.5mm  1.0000  -0.5000  90.0000  B.Cu',
        '## End',
      ],
    ],
    [
      'KiCad CSV',
      'main.csv',
      ['Ref,Val,Package,PosX,PosY,Rot,Side', '"TP1","a,b","Pad",25.4000,-12.7000,0.0000,bottom'],
    ],
    [
      'Altium CSV with unescaped inch marks',
      'main.csv',
      [
        ...ALTIUM_TITLE,
        '"Designator","Comment","Center-X(mil)","Center-Y(mil)","Rotation","Layer","Description"',
        '"TP1","0.1", tall","1000.000","-500.000","0","BottomLayer","Pitch 0.1""',
      ],
    ],
    [
      'Altium text with decimal commas',
      'main.txt',
      [
        'Designator Comment   Layer       Center-X(mm) Center-Y(mm) Rotation Description',
        'TP1        "15R, 1%" BottomLayer 25,4000      -12,7000     270      ""',
      ],
    ],
    [
      'Protel text with an overflowing footprint',
      'main.txt',
      [
        'Designator Footprint     Mid X     Mid Y     Pad X     Pad Y TB  Rotation Comment',
        '',
        'TP1        Test pad round 40   1000mil   -500mil    990mil   -490mil  B    180.00 3 V rail',
      ],
    ],
    [
      'EasyEDA',
      'main.csv',
      [
        'Designator\tRef X\tRef Y\tMid X\tMid Y\tLayer\tRotation',
        '"TP1"\t"1mil"\t"2mil"\t"1000mil"\t"-500mil"\t"B"\t"0"\t',
      ],
    ],
    [
      'JLC with every digit of a float',
      'main.csv',
      ['Designator,Mid X,Mid Y,Rotation,Layer', 'TP1,25.400000000000002,-12.7,0.0,bottom'],
    ],
    ['Eagle mount', 'main.mnb', ['TP1 25.40 -12.70  90  TPB1,27 B1,27']],
    ['Fusion without a header', 'PnP_main_back.csv', ['TP1,25.40,-12.70,90.00,,B1']],
    [
      'Eagle centroid',
      'main.centroid',
      [
        '# Measurements are in inches.',
        'RefDes,Layer,LocationX,LocationY,Rotation',
        'TP1,Bottom,1.00000,-0.50000,0',
      ],
    ],
    [
      'a KiBot report of one side',
      'testpoints-bottom.csv',
      ['Ref.,Net,X [mm],Y [mm]', 'TP1,,25.4,-12.7'],
    ],
  ])('reads %s', (_, fileName, lines) => {
    expect(parseLines(lines, fileName).rows).toMatchObject([
      { refDes: 'TP1', signalName: '', xMm: 25.4, yMm: -12.7, side: 'bottom' },
    ]);
  });

  test('an inch mark that ends a row does not join it with the next row', () => {
    const { rows } = parseLines(['"Ref","Comment"', '"J1","0.1""', '"J2","2 pin"']);
    expect(rows.map(({ refDes }) => refDes)).toEqual(['J1', 'J2']);
  });

  test('a part’s Tolerance parameter is not read as a limit', () => {
    const { rows } = parseLines(['Designator,X,Y,Rotation,Tolerance', 'R1,1,2,0,1%']);
    expect(rows).toMatchObject([{ limits: null }]);
  });

  test('"Name" is the designator, even when the packages look more like one', () => {
    const { rows } = parseLines(['Name,X,Y,Angle,Package', 'SHIELD,1,2,0,R0402']);
    expect(rows).toMatchObject([{ refDes: 'SHIELD' }]);
  });

  test('"in mm" in a title line is not read as inches', () => {
    const { options } = parseLines(['# Measurements are in mm.', 'Ref,X,Y', 'TP1,1,2']);
    expect(options.lengthUnit).toBe('mm');
  });

  test('1,200 mil is refused as ambiguous', () => {
    const { refusedRows } = parseLines(['Ref,X (mil),Y (mil)', 'TP1,"1,200",40']);
    expect(refusedRows).toMatchObject([{ reason: expect.stringContaining('two ways') }]);
  });

  test('a row with only one coordinate is refused', () => {
    const { refusedRows } = parseLines(['Ref,X,Y', 'TP1,4,']);
    expect(refusedRows).toMatchObject([{ reason: 'a position needs both X and Y.' }]);
  });
});

describe('IPC-D-356 netlists', () => {
  test.each([
    ['CUST', 25.4],
    ['CUST 0', 25.4],
    ['CUST 2', 25.4],
    ['CUST 1', 10],
    ['SI', 10],
  ])('10000 counts under UNITS %s are %d mm', (units, xMm) => {
    expect(parseLines([`P  UNITS ${units}`, formatPadRecord()]).rows).toMatchObject([{ xMm }]);
  });

  test.each(['A01X 010000Y-005000', 'A01X+ 10000Y-  5000'])('reads the signs of %s', (position) => {
    expect(parseLines([formatPadRecord({ position })]).rows).toMatchObject([
      { xMm: 25.4, yMm: -12.7 },
    ]);
  });

  test.each([
    ['A00', 'both'],
    ['A01', 'top'],
    ['A04', 'bottom'],
  ])('access code %s is side %s', (accessCode, side) => {
    const record = formatPadRecord({ position: `${accessCode}X+010000Y+005000` });
    expect(parseLines([record]).rows).toMatchObject([{ side }]);
  });

  test.each([
    ['NNAME1', '1'],
    ['NNAME1', 'NNAME1'],
    ['NNAMEM0001', 'M0001'],
  ])('resolves the alias %s from the net field %s', (alias, net) => {
    const { rows } = parseLines([`P  ${alias}  /POWER/BUCK_SWITCH_NODE`, formatPadRecord({ net })]);
    expect(rows).toMatchObject([{ signalName: '/POWER/BUCK_SWITCH_NODE' }]);
  });
});
