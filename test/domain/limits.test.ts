import fc from 'fast-check';
import { evaluateReading, findLimitsError } from '../../src/domain/limits';
import { formatBounds, formatLimits, formatMargin } from '../../src/domain/reading-format';
import type { Limits } from '../../src/domain/types';

const NONE: Limits = {
  unit: 'V',
  tolType: 'none',
  nominal: null,
  tolValue: null,
  minValue: null,
  maxValue: null,
};
const OVER_RANGE = { value: null, overRange: true, skipped: false };

const createPercent = (nominal: number, tolValue: number): Limits => ({
  ...NONE,
  tolType: 'pct',
  nominal,
  tolValue,
});
const createAbsolute = (nominal: number, tolValue: number): Limits => ({
  ...NONE,
  tolType: 'abs',
  nominal,
  tolValue,
});
const createRange = (minValue: number | null, maxValue: number | null, unit = 'V'): Limits => ({
  ...NONE,
  tolType: 'range',
  minValue,
  maxValue,
  unit,
});
const createMeasurement = (value: number | null) => ({ value, overRange: false, skipped: false });

describe('evaluateReading', () => {
  test.each([
    ['3.3 ± 5 %', 3.135, 'pass', createPercent(3.3, 5)],
    ['3.3 ± 5 %', 3.44, 'pass', createPercent(3.3, 5)],
    ['3.3 ± 5 %', 3.465, 'pass', createPercent(3.3, 5)],
    ['3.3 ± 5 %', 3.4651, 'fail', createPercent(3.3, 5)],
    ['3.3 ± 5 %', 3.47, 'fail', createPercent(3.3, 5)],
    ['3.3 ± 0.1', 3.2, 'pass', createAbsolute(3.3, 0.1)],
    ['3.3 ± 0.1', 3.4, 'pass', createAbsolute(3.3, 0.1)],
    ['-5 ± 5 %', -4.75, 'pass', createPercent(-5, 5)],
    ['-5 ± 5 %', -5.25, 'pass', createPercent(-5, 5)],
    ['-5 ± 5 %', 4.8, 'fail', createPercent(-5, 5)],
    ['0 ± 0', 0, 'pass', createAbsolute(0, 0)],
    ['at most 0', 0.001, 'fail', createRange(null, 0)],
    ['at least 10', 10, 'pass', createRange(10, null)],
    ['at least 10', 9.999, 'fail', createRange(10, null)],
    ['no limits', 1, 'recorded', NONE],
    ['no limits', null, 'missing', NONE],
  ])('against %s, %d is %s', (_name, value, expected, limits) => {
    expect(evaluateReading(limits, createMeasurement(value))).toBe(expected);
  });

  test('counts a skipped reading as missing', () => {
    const skipped = { value: null, overRange: false, skipped: true };
    expect(evaluateReading(createPercent(3.3, 5), skipped)).toBe('missing');
  });

  test.each([
    ['a minimum in ohms', 'pass', createRange(10, null, 'MΩ')],
    ['a minimum in volts', 'fail', createRange(10, null, 'V')],
    ['a two-sided range in ohms', 'fail', createRange(10, 20, 'Ω')],
    ['a tolerance', 'fail', createPercent(3.3, 5)],
    ['no limits', 'recorded', NONE],
  ])('against %s, OL is %s', (_name, expected, limits) => {
    expect(evaluateReading(limits, OVER_RANGE)).toBe(expected);
  });

  test('passes a reading exactly on a percent limit and fails the next digit', () => {
    const millivolts = fc.integer({ min: 1, max: 999_999 });
    fc.assert(
      fc.property(millivolts, fc.integer({ min: 1, max: 99 }), (nominal, percent) => {
        const limits = createPercent(Number(`${nominal}e-3`), percent);
        const maxDigits = nominal * (100 + percent);
        const results = [maxDigits, maxDigits + 1].map((digits) =>
          evaluateReading(limits, createMeasurement(Number(`${digits}e-5`))),
        );
        expect(results).toEqual(['pass', 'fail']);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('findLimitsError', () => {
  test.each([
    ['a percent tolerance on a nominal of 0', 'tolValue', createPercent(0, 5)],
    ['a negative tolerance', 'tolValue', createAbsolute(1, -0.1)],
    ['a percent tolerance above 1000', 'tolValue', createPercent(1, 1000.1)],
    ['a minimum above the maximum', 'maxValue', createRange(2, 1)],
    ['a range without bounds', 'minValue', createRange(null, null)],
  ])('refuses %s', (_name, field, limits) => {
    expect(findLimitsError(limits)?.field).toBe(field);
  });

  test.each([
    ['1000 percent', createPercent(1, 1000)],
    ['equal bounds', createRange(1, 1)],
  ])('accepts %s', (_name, limits) => {
    expect(findLimitsError(limits)).toBeNull();
  });
});

describe('formatting', () => {
  test('shows 1.6 ± 10 % as 1.44 to 1.76', () => {
    expect(formatBounds(createPercent(1.6, 10))).toBe('1.44 to 1.76 V');
  });

  test.each([
    ['3.3 V ±5%', createPercent(3.3, 5)],
    ['2.5 V ±0.005', createAbsolute(2.5, 0.005)],
    ['≥ 10 MΩ', createRange(10, null, 'MΩ')],
    ['≤ 0.000001 A', createRange(null, 1e-6, 'A')],
    ['Record only', NONE],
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
});
