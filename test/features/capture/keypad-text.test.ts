import {
  applyTextKey,
  getActiveExponent,
  getDisplayedUnit,
  listPrefixKeys,
} from '../../../src/features/capture/keypad-text';

test.each([
  ['4.9', '-4.9'],
  ['-4.9', '4.9'],
  ['+4.9', '-4.9'],
])('the minus key turns %j into %j', (text, expected) => {
  expect(applyTextKey(text, false, { kind: 'sign' })).toBe(expected);
});

test('the minus key starts a new number over an existing value', () => {
  expect(applyTextKey('-4.9', true, { kind: 'sign' })).toBe('-');
});

test.each([
  ['4.7', '4.7k'],
  ['4.7M', '4.7k'],
  ['4.7k', '4.7'],
  ['4M7', '4k7'],
  ['4k7', '4k7'],
])('the k key turns %j into %j', (text, expected) => {
  expect(applyTextKey(text, false, { kind: 'prefix', prefix: 'k' })).toBe(expected);
});

test('a digit replaces OL', () => {
  expect(applyTextKey('OL', false, { kind: 'characters', text: '5' })).toBe('5');
});

test('Backspace removes OL whole', () => {
  expect(applyTextKey('OL', false, { kind: 'backspace' })).toBe('');
});

test.each([
  ['330', 'mV', 'mV'],
  ['330m', 'mV', 'V'],
  ['4k7', 'kΩ', 'Ω'],
  ['0.33V', 'mV', ''],
  ['OL', 'Ω', ''],
])('shows %j on a %s point with the unit %j', (text, unit, expected) => {
  expect(getDisplayedUnit(text, unit)).toBe(expected);
});

test.each([
  ['18.4', -6],
  ['18.4m', -3],
  ['0.1A', undefined],
])('the active prefix of %j on a µA point has the exponent %j', (text, expected) => {
  expect(getActiveExponent(text, 'µA')).toBe(expected);
});

test('offers nano and pico for a capacitance', () => {
  expect(listPrefixKeys('µF')).toEqual(['m', 'µ', 'n', 'p']);
});
