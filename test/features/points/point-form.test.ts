import fc from 'fast-check';
import type { DecimalSeparator } from '../../../src/domain/quantity';
import type { TestPoint } from '../../../src/domain/types';
import { createPointValues, parsePointValues } from '../../../src/features/points/point-form';
import type { PointFormValues } from '../../../src/features/points/point-form';
import { buildPoint } from '../../support/builders';

const outline = { outlineWidth: 68.6, outlineHeight: 53.3 };

function parseForm(
  typed: Partial<PointFormValues>,
  initial: TestPoint = buildPoint(),
  decimalSeparator: DecimalSeparator = '.',
) {
  const values = { ...createPointValues(initial, outline), ...typed };
  return parsePointValues(values, { initial, outline, decimalSeparator }, []);
}

test('an untouched form keeps every stored number', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const value = fc.double({ min: 0, noNaN: true, noDefaultInfinity: true });
  const numbers = fc.record({ x: fraction, y: fraction, nominal: value, tolValue: value });
  fc.assert(
    fc.property(numbers, (stored) => {
      const parsed = parseForm({}, buildPoint({ ...stored, tolType: 'abs' }));
      expect(parsed).toMatchObject({ definition: stored, errors: [] });
    }),
    { seed: 1 },
  );
});

test.each<[Partial<PointFormValues>, Partial<TestPoint>]>([
  [{ unit: 'kΩ', nominal: '4k7' }, { nominal: 4.7 }],
  [{ tolType: 'abs', tolValue: '50m' }, { tolValue: 0.05 }],
  [{ tolValue: '±2 %' }, { tolValue: 2 }],
  [
    { tolType: 'range', maxValue: '30' },
    { tolValue: null, minValue: null, maxValue: 30 },
  ],
  [
    { x: '68.6', y: '10' },
    { x: 1, y: 0.18762 },
  ],
  [
    { x: '', y: '' },
    { x: null, y: null },
  ],
])('reads %j', (typed, expected) => {
  expect(parseForm(typed)).toMatchObject({ definition: expected, errors: [] });
});

test('reads a decimal comma on a device that uses one', () => {
  expect(parseForm({ nominal: '1,200' }, buildPoint(), ',').definition.nominal).toBe(1.2);
});

test('ignores the text of a field that the limit type hides', () => {
  expect(parseForm({ tolType: 'none', tolValue: 'abc', minValue: 'abc' }).errors).toEqual([]);
});

test.each<[Partial<PointFormValues>, string]>([
  [{ nominal: '1,200' }, 'nominal'],
  [{ nominal: '3.3A' }, 'nominal'],
  [{ nominal: 'OL' }, 'nominal'],
  [{ tolValue: '50m' }, 'tolValue'],
  [{ tolType: 'range', maxValue: 'abc' }, 'maxValue'],
  [{ tolType: 'range', minValue: '5', maxValue: '4' }, 'maxValue'],
  [{ x: '68.7' }, 'x'],
  [{ y: '' }, 'y'],
])('reports %j at the field %s alone', (typed, expectedField) => {
  const fields = parseForm(typed).errors.map(({ field }) => field);
  expect(new Set(fields)).toEqual(new Set([expectedField]));
});
