import { createGaugeScale, listLabelledTicks } from '../../src/domain/gauge-scale';
import type { Limits } from '../../src/domain/types';
import { buildPoint } from '../support/builders';

function createScale(limits: Partial<Limits>, baselineValue: number | null = null) {
  const range = { tolType: 'range', nominal: null, tolValue: null } as const;
  return createGaugeScale(buildPoint({ ...range, ...limits }), baselineValue);
}

test('labels minimum, nominal and maximum with equal precision', () => {
  expect(createGaugeScale(buildPoint(), null)?.ticks).toEqual([
    { position: 0.2, label: '3.135' },
    { position: 0.5, label: '3.300' },
    { position: 0.8, label: '3.465' },
  ]);
});

test.each([
  [
    { minValue: 3, maxValue: 4.2 },
    { start: 0.2, end: 0.8 },
  ],
  [{ minValue: 10 }, { start: 0.2, end: 1 }],
  [{ minValue: 0 }, { start: 0.2, end: 1 }],
  [{ maxValue: -30 }, { start: 0, end: 0.8 }],
  [
    { minValue: 5, maxValue: 5 },
    { start: 0.5, end: 0.5 },
  ],
  [
    { minValue: 0, maxValue: 0 },
    { start: 0.5, end: 0.5 },
  ],
  [
    { minValue: -1e300, maxValue: 1e300 },
    { start: 0.2, end: 0.8 },
  ],
  [
    { minValue: 1e-30, maxValue: 2e-30 },
    { start: 0.2, end: 0.8 },
  ],
])('draws the limits %j as the band %j', (limits, expected) => {
  expect(createScale(limits)?.band).toEqual(expected);
});

test('has one tick for zero-width limits', () => {
  expect(createScale({ tolType: 'abs', nominal: 5, tolValue: 0 })?.ticks).toHaveLength(1);
});

test('leaves out a nominal that is outside the limits', () => {
  expect(createScale({ nominal: 9, minValue: 1, maxValue: 2 })?.ticks).toHaveLength(2);
});

test('centres a record-only point on its baseline', () => {
  expect(createScale({ tolType: 'none' }, 12)?.getPosition(12)).toBe(0.5);
});

test('has no scale for a record-only point without a reference value', () => {
  expect(createScale({ tolType: 'none' })).toBeNull();
});

test.each([
  ['all three ticks when they fit', { minValue: 3, nominal: 4, maxValue: 5 }, ['3', '4', '5']],
  [
    'only the limits when labels are long',
    { minValue: -12.6, nominal: -12, maxValue: -11.45 },
    ['-12.60', '-11.45'],
  ],
  [
    'only the limits when the nominal is near one',
    { minValue: 0, nominal: 1, maxValue: 9 },
    ['0', '9'],
  ],
  [
    'both long limits without a nominal',
    { minValue: -12.6, maxValue: -11.45 },
    ['-12.60', '-11.45'],
  ],
])('labels %s', (_name, limits, expected) => {
  const ticks = listLabelledTicks(createScale(limits)?.ticks ?? []);
  expect(ticks.map(({ label }) => label)).toEqual(expected);
});
