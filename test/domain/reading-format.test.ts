import { formatBounds, formatLimits, formatMargin } from '../../src/domain/reading-format';
import {
  createAbsolute,
  createMeasurement,
  createPercent,
  createRange,
  RECORD_ONLY,
} from '../support/limits';

test('shows 1.6 ± 10 % as 1.44 to 1.76', () => {
  expect(formatBounds(createPercent(1.6, 10))).toBe('1.44 to 1.76 V');
});

test.each([
  ['3.3 V ±5%', createPercent(3.3, 5)],
  ['2.5 V ±0.005', createAbsolute(2.5, 0.005)],
  ['≥ 10 MΩ', createRange(10, null, 'MΩ')],
  ['≤ 0.000001 A', createRange(null, 1e-6, 'A')],
  ['Record only', RECORD_ONLY],
])('writes the limits %s', (expected, limits) => {
  expect(formatLimits(limits)).toBe(expected);
});

test.each([
  [3.471, '0.006 V above max'],
  [3.465, 'At max'],
  [3.2, '0.065 V above min'],
  [3, '0.135 V below min'],
])('gives the margin of %d as "%s"', (value, expected) => {
  expect(formatMargin(createPercent(3.3, 5), createMeasurement(value))).toBe(expected);
});
