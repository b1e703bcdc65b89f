import fc from 'fast-check';
import { evaluateReading, findLimitsError } from '../../src/domain/limits';
import {
  createAbsolute,
  createMeasurement,
  createPercent,
  createRange,
  RECORD_ONLY,
} from '../support/limits';

const OVER_RANGE = { value: null, overRange: true, skipped: false };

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
    ['no limits', 1, 'recorded', RECORD_ONLY],
    ['no limits', null, 'missing', RECORD_ONLY],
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
    ['no limits', 'recorded', RECORD_ONLY],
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
