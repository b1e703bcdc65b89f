import { listCandidates } from '../../../src/formats/import/candidates';
import { formatPadRecord, parseLines } from '../../support/point-files';

function listDesignators(lines: string[]) {
  const parsed = parseLines(lines);
  const { testPoints, otherParts, refusedRows } = listCandidates(parsed, parsed.table.format);
  return {
    testPoints: testPoints.map(({ refDes }) => refDes),
    otherParts: otherParts.map(({ refDes }) => refDes),
    reasons: refusedRows.map(({ reason }) => reason),
  };
}

test('a spreadsheet starts with every row selected, in its own order', () => {
  expect(listDesignators(['Ref,Unit', 'TP2,V', 'J1.3,V', 'TP1,V']).testPoints).toEqual([
    'TP2',
    'J1.3',
    'TP1',
  ]);
});

test('a CAD file starts with its TP designators selected, in natural order', () => {
  const lines = ['Ref,Val,PosX,PosY,Rot', 'TP10,,1,1,0', 'U1,TPD4E05,2,2,0', 'TP2,,3,3,0'];
  expect(listDesignators(lines)).toMatchObject({ testPoints: ['TP2', 'TP10'], otherParts: ['U1'] });
});

test('a repeated designator is refused regardless of case', () => {
  expect(listDesignators(['Ref,Unit', 'TP7,V', 'tp7,V']).reasons).toEqual([
    'TP7 is already used in row 2.',
  ]);
});

test('a designator over 20 characters is refused', () => {
  expect(listDesignators(['Ref,Unit', `${'T'.repeat(21)},V`]).reasons).toEqual([
    'the designator is longer than 20 characters.',
  ]);
});

test('the pads of a part on several nets are named by pin', () => {
  const lines = ['1', '2'].map((pin) => formatPadRecord({ refDes: 'R1', pin, net: `N${pin}` }));
  expect(listDesignators(lines).otherParts).toEqual(['R1.1', 'R1.2']);
});

test('pins on different nets whose names were cut to the same text are numbered', () => {
  const lines = ['A', 'B'].map((net) => formatPadRecord({ refDes: 'J1', pin: 'H1-1', net }));
  expect(listDesignators(lines).otherParts).toEqual(['J1.H1-1', 'J1.H1-1#2']);
});

test('the pads of a part on one net are one point', () => {
  const lines = ['1', '2'].map((pin) => formatPadRecord({ pin }));
  expect(listDesignators(lines)).toMatchObject({ testPoints: ['TP1'], reasons: [] });
});

test('vias and unnamed pads are neither offered nor reported', () => {
  const lines = ['VIA', ''].map((refDes) => formatPadRecord({ refDes }));
  expect(listDesignators(lines)).toEqual({ testPoints: [], otherParts: [], reasons: [] });
});
