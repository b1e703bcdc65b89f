import { formatLimits } from '../../../src/domain/reading-format';
import { readRows } from '../../../src/formats/import/read-rows';
import { parseLines } from '../../support/point-files';

/** Returns the limits of the first row as the app shows them, or the reason for its refusal. */
function readFirstLimits(...lines: string[]) {
  const { rows, refusedRows } = parseLines(lines);
  const limits = rows.find(({ rowNumber }) => rowNumber === 2)?.limits;
  return limits ? formatLimits(limits) : refusedRows[0]?.reason;
}

test.each([
  ['V,3.3,5%', '3.3 V ±5%'],
  ['V,3.3,±5 %', '3.3 V ±5%'],
  ['V,3.3,+/-5%', '3.3 V ±5%'],
  ['V,3.3,±0.1', '3.3 V ±0.1'],
  ['V,3V3,50 mV', '3.3 V ±0.05'],
  ['V,3.3 V ±5%,', '3.3 V ±5%'],
  ['V,1e-3,±1e-4', '0.001 V ±0.0001'],
  ['V,,3..4.2', '3 to 4.2 V'],
  ['V,,3 to 4.2', '3 to 4.2 V'],
  ['V,,3-4.2', '3 to 4.2 V'],
  ['V,,-12.5 – -11.5', '-12.5 to -11.5 V'],
  ['V,,100 to 200 mV', '0.1 to 0.2 V'],
  ['mA,,<30', '≤ 30 mA'],
  ['mA,,30 max', '≤ 30 mA'],
  ['Ω,>10k,', '≥ 10000 Ω'],
  [',3.3 V,50 mV', '3.3 V ±0.05'],
  [',4.7 kohm,1%', '4.7 kΩ ±1%'],
  ['V,,<50MV', '≤ 0.05 V'],
  ['V,,<50M', '≤ 0.05 V'],
  ['V,3.3,50MV', '3.3 V ±0.05'],
  ['MA,20,2 mA', '20 mA ±2'],
  ['mA,,<30UA', '≤ 0.03 mA'],
  ['Ω,>1M,', '≥ 1000000 Ω'],
  ['Ω,4k7,1%', '4700 Ω ±1%'],
  ['kO,4.7,1%', '4.7 kΩ ±1%'],
  ['MHZ,25,0.1%', '25 MHz ±0.1%'],
  [',5.0V DC,5%', '5 V ±5%'],
  [',0 to 3.3 V DC,', '0 to 3.3 V'],
  ['V,3.3 VDC,5%', '3.3 V ±5%'],
  ['Volts,3.3,50 mV', '3.3 V ±0.05'],
  ['V,,<50 mV p-p', '≤ 0.05 V'],
  ['Vrms,,<50 mV', '≤ 0.05 Vrms'],
  ['ADC,512,±4', '512 ADC ±4'],
  ['V,,-0.1 - 0.1', '-0.1 to 0.1 V'],
  ['V,,-5-0', '-5 to 0 V'],
  ['V,,-5 - +3', '-5 to 3 V'],
  ['V,3.3,', 'Record only'],
  ['V,n/a,-', 'Record only'],
])('unit, nominal and tolerance "%s" read as %s', (cells, expected) => {
  expect(readFirstLimits('Ref,Unit,Nominal,Tolerance', `TP1,${cells}`)).toBe(expected);
});

test.each([
  ['Min,Max', '3,4.2', '3 to 4.2 V'],
  ['Min,Max', ',4.2', '≤ 4.2 V'],
  ['Nominal,Tol (%)', '3.3,5', '3.3 V ±5%'],
  ['Nominal,Tol (%)', '3.3,±5', '3.3 V ±5%'],
  ['Nominal,Tolerance [mV]', '3.3,50', '3.3 V ±0.05'],
  ['Min_mV,Max_mV', '900,1100', '0.9 to 1.1 V'],
  ['Min (millivolts),Max (millivolts)', '900,1100', '0.9 to 1.1 V'],
  ['MIN (MV),MAX (MV)', '900,1100', '0.9 to 1.1 V'],
  ['Nominal,% Tol', '3.3,±5', '3.3 V ±5%'],
  ['Nominal,Tolerance (percent)', '3.3,±5', '3.3 V ±5%'],
  ['Nominal,Tolerance (% of nominal)', '3.3,±5', '3.3 V ±5%'],
  ['Nominal,Tol (%)*', '3.3,±5', '3.3 V ±5%'],
  ['Nominal,Tolerance (± in mV)', '3.3,±50', '3.3 V ±0.05'],
  ['Nominal,Tol (% or V)', '3.3,50 mV', '3.3 V ±0.05'],
  ['Nominal,Limits', '3.3,5%', '3.3 V ±5%'],
  ['Nominal,Limit (± mV)', '3.3,50', '3.3 V ±0.05'],
  ['Min (mV rms),Max (mV rms)', '10,50', '0.01 to 0.05 V'],
  ['Min (mV)*,Max (mV at 25 °C)', '10,50', '0.01 to 0.05 V'],
  ['Min (at 50% load),Max (at 2 A)', '3,4', '3 to 4 V'],
  ['Min (channel A),Max (for a cold board)', '3,4', '3 to 4 V'],
  ['Lower limit,Upper spec', '3.2,3.4', '3.2 to 3.4 V'],
  ['Min,Max allowed', '3.2,3.4', '3.2 to 3.4 V'],
  ['Min,Max', '>3.2,≤ 3.4', '3.2 to 3.4 V'],
  ['Nominal,Tolerance,Min,Max', '5,5%,4.75,5.25', '5 V ±5%'],
])('columns "%s" with "%s" read as %s', (names, cells, expected) => {
  expect(readFirstLimits(`Ref,Unit,${names}`, `TP1,V,${cells}`)).toBe(expected);
});

test.each([
  ['V,3.3,5', 'could be a percentage or a ± value'],
  ['%,50,5%', 'could be a percentage or a ± value'],
  ['mV,"1,200",5%', 'can be read two ways'],
  ['Ω,,1 to 10k', 'can be read two ways'],
  ['V,,-5.25 -4.75', 'Write -5.25 to -4.75 or -5.25 to +4.75'],
  ['V,,-12.6–11.4 V', 'can be read two ways'],
  ['Ω,,<50 MOHM', 'Write Mohm or mohm'],
  ['k?,4.7,1%', 'garbled'],
  ['ÂµA,20,5%', 'garbled'],
  ['Vrms,,<50 mVpp', 'can’t be converted'],
  ['V,3.3,+5%', 'a tolerance or one limit'],
  ['V,3.3,-0.1..0.1', 'outside min and max'],
  ['V,3.3,+5/-3%', 'can’t be read'],
  [',3.3,50 mV', 'needs the point’s unit'],
  ['V,3.3 A,5%', 'can’t be converted to V'],
  ['V,0,5%', 'percentage of 0'],
  ['V,,5%', 'enter the nominal'],
  ['V,,4.2..3', 'maximum can’t be below'],
])('unit, nominal and tolerance "%s" are refused: %s', (cells, reason) => {
  expect(readFirstLimits('Ref,Unit,Nominal,Tolerance', `TP1,${cells}`)).toContain(reason);
});

test.each([
  ['Typical,Limit', '20 mA,30 mA', 'a tolerance or one limit'],
  ['Typical,Limit (V)', '3.3 V,3', 'a tolerance or one limit'],
  ['Nominal,Range', '3.3 V,20 V', 'a tolerance or one limit'],
  ['Nominal,Tol (% or V)', '3.3 V,±5', 'column is in % or V'],
  ['Nominal,Min,Max', '3.3 V,3200,3400', 'outside min and max'],
  ['Nominal,Min,Max', '900 mV,0.85,', 'needs the point’s unit'],
  ['Nominal,Min,Max', '3300 mV,3.2,3.4 V', 'needs the point’s unit'],
  ['Nominal,Min,Max', '3.3,-50 mV,50 mV', 'needs the point’s unit'],
  ['Nominal,Min (%),Max (%)', '3.3,-5,5', 'column is in %'],
])('columns "%s" with "%s" are refused: %s', (names, cells, reason) => {
  expect(readFirstLimits(`Ref,${names}`, `TP1,${cells}`)).toContain(reason);
});

test('bare bounds that enclose the nominal take its unit', () => {
  expect(readFirstLimits('Ref,Nominal,Min,Max', 'TP1,3.3V,3.2,3.4')).toBe('3.2 to 3.4 V');
});

test('a bare zero takes the unit of the other bound', () => {
  expect(readFirstLimits('Ref,Min,Max', 'TP1,0,50 mV')).toBe('0 to 50 mV');
});

test('a minimum and maximum that contradict the tolerance are refused', () => {
  expect(readFirstLimits('Ref,Nominal,Tol,Min,Max', 'TP1,5,5%,4.5,5.5')).toContain('differ');
});

test('a column in an unknown unit is refused for a point in another unit', () => {
  expect(readFirstLimits('Ref,Unit,Max (LSB)', 'TP1,mA,30')).toContain('column is in LSB');
});

test('neither of two tolerance columns is matched automatically', () => {
  expect(readFirstLimits('Ref,Unit,Nominal,+Tol,-Tol', 'TP1,V,5,5%,10%')).toBe('Record only');
});

test('1,200 is 1.2 in a file that uses decimal commas', () => {
  expect(readFirstLimits('Ref;Unit;Max', 'TP1;V;1,200', 'TP2;V;3,3')).toBe('≤ 1.2 V');
});

test('1.200 is refused in a file that uses decimal commas', () => {
  expect(readFirstLimits('Ref;Unit;Max', 'TP1;V;1.200', 'TP2;V;3,3')).toContain('two ways');
});

test.each([';', '\t', '|'])(
  '1.200 is refused when delimited by %j and no number shows a separator',
  (delimiter) => {
    const lines = ['Ref,Max', 'TP1,1.200', 'TP2,5'].map((line) => line.replace(',', delimiter));
    expect(readFirstLimits(...lines)).toContain('two ways');
  },
);

test('a bare tolerance takes the type that the user chose', () => {
  const { table, options } = parseLines(['Ref,Nominal,Tolerance', 'TP1,3.3,5']);
  const { rows } = readRows(table, { ...options, bareToleranceType: 'pct' });
  expect(rows).toMatchObject([{ limits: { tolType: 'pct', tolValue: 5 } }]);
});
