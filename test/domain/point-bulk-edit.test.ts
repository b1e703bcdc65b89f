import { applyBulkEdit } from '../../src/domain/point-bulk-edit';
import type { TestPoint } from '../../src/domain/types';
import { buildPoint } from '../support/builders';

const RECORD_ONLY = { tolType: 'none', nominal: null, tolValue: null } as const;

describe('setting the unit', () => {
  const toMillivolts = { kind: 'unit', unit: 'mV', unconvertible: 'skip' } as const;

  test.each<[string, Partial<TestPoint>, Partial<TestPoint>]>([
    ['the nominal but not a percentage', {}, { nominal: 3300, tolValue: 5 }],
    ['an absolute tolerance', { tolType: 'abs', tolValue: 0.07 }, { tolValue: 70 }],
    [
      'a range',
      { tolType: 'range', tolValue: null, minValue: 1.1, maxValue: 4.35 },
      { minValue: 1100, maxValue: 4350 },
    ],
  ])('converts %s', (_, overrides, expected) => {
    expect(applyBulkEdit(buildPoint(overrides), toMillivolts)).toMatchObject({
      kind: 'changed',
      edited: { ...expected, unit: 'mV' },
    });
  });

  test('skips a point whose limits do not convert', () => {
    expect(applyBulkEdit(buildPoint({ unit: 'MHz' }), toMillivolts)).toMatchObject({
      reason: 'notConvertible',
    });
  });

  test('keeps the numbers of such a point when asked to relabel it', () => {
    const edit = { ...toMillivolts, unconvertible: 'relabel' } as const;
    expect(applyBulkEdit(buildPoint({ unit: 'MHz' }), edit)).toMatchObject({
      kind: 'relabeled',
      edited: { unit: 'mV', nominal: 3.3 },
    });
  });

  test('gives any unit to a point that has no numbers', () => {
    const point = buildPoint({ ...RECORD_ONLY, unit: 'MHz' });
    expect(applyBulkEdit(point, toMillivolts).kind).toBe('changed');
  });
});

describe('limits from the net name', () => {
  const edit = { kind: 'netName', tolerancePercent: 3, scope: 'withoutLimits' } as const;

  test.each([
    ['', { unit: 'V', nominal: 3.3 }],
    ['mV', { unit: 'mV', nominal: 3300 }],
  ])('gives a point with unit "%s" the voltage and the tolerance', (unit, expected) => {
    expect(applyBulkEdit(buildPoint({ ...RECORD_ONLY, unit }), edit)).toMatchObject({
      edited: { ...expected, tolType: 'pct', tolValue: 3 },
    });
  });

  test.each<[Partial<TestPoint>, string]>([
    [{ ...RECORD_ONLY, unit: 'kΩ' }, 'notVoltageUnit'],
    [{ ...RECORD_ONLY, signalName: '3V3_EN' }, 'noVoltageInName'],
    [{ tolType: 'pct' }, 'hasLimits'],
  ])('skips %j as %s', (overrides, reason) => {
    expect(applyBulkEdit(buildPoint(overrides), edit)).toMatchObject({ kind: 'skipped', reason });
  });

  test('overwrites existing limits when the scope is all points', () => {
    expect(applyBulkEdit(buildPoint(), { ...edit, scope: 'all' })).toMatchObject({
      edited: { tolValue: 3 },
    });
  });
});
