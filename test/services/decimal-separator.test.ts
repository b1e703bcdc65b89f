import { getDecimalSeparator } from '../../src/services/decimal-separator';

test.each([
  ['en-US', '.'],
  ['de-DE', ','],
  ['de-CH', '.'],
  ['ar-EG', '.'],
])('the decimal separator for %s is "%s"', (locale, expected) => {
  expect(getDecimalSeparator(locale)).toBe(expected);
});
