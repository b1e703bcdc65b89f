import { compareByChange, compareSessions } from '../../src/domain/comparison';
import { formatPercentDifference } from '../../src/domain/difference-format';
import type { TestPoint } from '../../src/domain/types';
import { buildPoint, buildPoints, buildSession } from '../support/builders';

const POINT = buildPoint();

function compareValues(
  current: string,
  baseline: string,
  point = POINT,
  baselinePoint: TestPoint = point,
) {
  return compareSessions(
    buildSession([point], [current]),
    buildSession([baselinePoint], [baseline]),
  ).points[0];
}

test.each([
  ['3.3', '3.5', 'regression'],
  ['', '3.5', 'newFailure'],
  ['3.5', '3.6', 'stillFailing'],
  ['3.5', '3.3', 'fixed'],
  ['3.3', '3.4', 'stillPassing'],
  ['3.3', '', 'notCompared'],
])('classifies "%s" to "%s" as %s', (baseline, current, category) => {
  expect(compareValues(current, baseline)?.category).toBe(category);
});

test('subtracts in decimal arithmetic', () => {
  expect(compareValues('3.471', '3.312')?.difference?.absolute.toString()).toBe('0.159');
});

test('takes the percent difference relative to the magnitude of a negative baseline', () => {
  expect(compareValues('-4', '-5')?.difference?.percent).toBe(20);
});

test('gives no percent difference for a baseline of 0', () => {
  expect(compareValues('0.1', '0')?.difference?.percent).toBeNull();
});

test('gives no difference for OL', () => {
  expect(compareValues('OL', '3.3')?.difference).toBeNull();
});

test('converts a baseline in a convertible unit', () => {
  const millivoltPoint = { ...POINT, unit: 'mV', nominal: 3300 };
  expect(compareValues('3.4', '3310', POINT, millivoltPoint)?.baselineValue).toBe(3.31);
});

test('gives no difference between units that do not convert', () => {
  expect(compareValues('3.3', '3.3', POINT, { ...POINT, unit: 'A' })?.difference).toBeNull();
});

test('judges each side by its own limits', () => {
  expect(compareValues('3.4', '3.4', { ...POINT, tolValue: 1 }, POINT)?.category).toBe(
    'regression',
  );
});

test('divides the difference by half the limit span', () => {
  expect(compareValues('3.465', '3.3')?.difference?.normalizedDifference).toBe(1);
});

test('matches a replaced point by its designator, ignoring case', () => {
  expect(compareValues('3.3', '3.3', buildPoint({ refDes: 'tp1' }), POINT)?.category).toBe(
    'stillPassing',
  );
});

test('does not match a designator to a point that its id already matched', () => {
  const current = buildSession([buildPoint({ refDes: 'TP1' }), { ...POINT, refDes: 'TP9' }]);
  const { points } = compareSessions(current, buildSession([POINT]));
  expect(points.map(({ baseline }) => baseline?.point.id)).toEqual([undefined, POINT.id]);
});

test('lists a baseline point without a match as removed', () => {
  const current = buildSession([buildPoint({ refDes: 'TP2' })]);
  const { removedPoints } = compareSessions(current, buildSession([POINT]));
  expect(removedPoints.map(({ point }) => point.refDes)).toEqual(['TP1']);
});

test('sorts points without a normalized difference last, by percent difference', () => {
  const points = buildPoints(3).map((point, index) =>
    index < 2 ? { ...point, tolType: 'none' as const, tolValue: null } : point,
  );
  const comparison = compareSessions(
    buildSession(points, ['2', '9', '3.301']),
    buildSession(points, ['1', '1', '3.3']),
  );
  const order = comparison.points.sort(compareByChange).map(({ current }) => current.point.refDes);
  expect(order).toEqual(['TP3', 'TP2', 'TP1']);
});

test.each([
  [171.83, '+171.8'],
  [-0.4217, '-0.42'],
  [0.00187, '+0.002'],
  [0, '0'],
])('writes a difference of %d percent as %s', (percent, expected) => {
  expect(formatPercentDifference(percent)).toBe(expected);
});
