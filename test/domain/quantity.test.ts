import fc from 'fast-check';
import { formatDecimal } from '../../src/domain/decimal-format';
import { parseQuantity } from '../../src/domain/quantity';

const SEEDED = { seed: 1, numRuns: 500 };

test.each([
  ['V', '3,44', 3.44],
  ['V', ' +3.44 V', 3.44],
  ['V', '3440m', 3.44],
  ['V', '+3.44000E+00', 3.44],
  ['V', '3V3', 3.3],
  ['V', '\u221212', -12],
  ['V', '.5', 0.5],
  ['V', '3.', 3],
  ['V', '0,125', 0.125],
  ['V', '-0', 0],
  ['mV', '330', 330],
  ['mV', '330m', 330],
  ['mV', '0.33V', 330],
  ['mV', '1.005V', 1005],
  ['Ω', '100m', 0.1],
  ['Ω', '100M', 100000000],
  ['Ω', '4k7', 4700],
  ['Ω', '4.7K', 4700],
  ['Ω', '4.7 kohm', 4700],
  ['Ω', 'R47', 0.47],
  ['Ω', '4.7 k\u2126', 4700],
  ['k\u2126', '470 \u03A9', 0.47],
  ['kΩ', '470R', 0.47],
  ['\u00B5A', '18.4u', 18.4],
  ['\u00B5A', '18.4 \u03BCA', 18.4],
  ['MHz', '32.768 kHz', 0.032768],
  ['°C', '23.5 °C', 23.5],
  ['m', '3 m', 3],
  ['', '7', 7],
])('in %s, reads "%s" as %d', (unit, text, value) => {
  expect(parseQuantity(text, unit)).toMatchObject({ kind: 'value', value });
});

test.each(['OL', 'ol', 'O.L'])('reads "%s" as over range', (text) => {
  expect(parseQuantity(text, 'V')).toEqual({ kind: 'overRange' });
});

test.each(['', '  '])('reads "%s" as empty, not as 0', (text) => {
  expect(parseQuantity(text, 'V')).toEqual({ kind: 'empty' });
});

test.each([
  ['mV', '1,200', /ambiguous/],
  ['V', '3.3A', /can’t be converted to V/],
  ['V', '3.3.3', /one decimal separator/],
  ['V', '1,234.5', /no digit grouping/],
  ['V', '1 200', /no digit grouping/],
  ['V', '-', /Enter a number/],
  ['V', 'NaN', /Enter a number/],
  ['V', '1e999', /too large or too small/],
  ['V', '1e-999', /too large or too small/],
  ['V', '1.234567890123456', /15 significant digits/],
  ['V', '0'.repeat(41), /40 characters/],
  ['°C', '23k', /can’t be converted/],
  ['h', '5m', /can’t be converted/],
  ['MHz', '16 mhz', /can’t be converted/],
  ['s', '5 mS', /can’t be converted/],
])('in %s, refuses "%s" with the reason', (unit, text, reason) => {
  expect(parseQuantity(text, unit)).toEqual({
    kind: 'invalid',
    message: expect.stringMatching(reason),
  });
});

test('reads "1,200" as 1.2 where commas are decimal', () => {
  expect(parseQuantity('1,200', 'mV', ',')).toMatchObject({ kind: 'value', value: 1.2 });
});

test.each([
  ['V', '3.300', '3.300'],
  ['V', '3440m', '3.440'],
  ['Ω', '4k7', '4700'],
  ['A', '120n', '0.000000120'],
])('in %s, keeps the precision of "%s" as %s', (unit, text, decimalText) => {
  expect(parseQuantity(text, unit)).toMatchObject({ decimalText });
});

test('reads back any formatted number of up to 15 digits', () => {
  const digits = fc.integer({ min: -999_999_999_999_999, max: 999_999_999_999_999 });
  fc.assert(
    fc.property(digits, fc.integer({ min: -30, max: 30 }), (mantissa, exponent) => {
      const value = Number(`${mantissa}e${exponent}`);
      expect(parseQuantity(formatDecimal(value), 'V')).toMatchObject({ value });
    }),
    SEEDED,
  );
});

test('never returns a value that is not finite', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0199.,+-eEkmMVRΩ O'), maxLength: 12 });
  fc.assert(
    fc.property(text, fc.constantFrom('V', 'kΩ', '°C'), (input, unit) => {
      const parsed = parseQuantity(input, unit);
      expect(parsed.kind !== 'value' || Number.isFinite(parsed.value)).toBe(true);
    }),
    SEEDED,
  );
});
