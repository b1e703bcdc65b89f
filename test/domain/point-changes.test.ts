import { proposeDesignator } from '../../src/domain/designators';
import { planPointEdits } from '../../src/domain/point-changes';
import { findPointError } from '../../src/domain/point-definition';
import type { TestPoint } from '../../src/domain/types';
import { buildPoint } from '../support/builders';

const point = buildPoint({ order: 7 });

function planEdit(edit: TestPoint, lockedIds: string[] = []) {
  const request = { points: [point], lockedIds: new Set(lockedIds), edits: [edit] };
  return planPointEdits({ ...request, createId: () => 'new-id' });
}

describe('planPointEdits', () => {
  test('leaves out a point that differs only in surrounding spaces', () => {
    expect(planEdit({ ...point, refDes: ' TP1 ' }, [point.id])).toEqual([]);
  });

  test('archives a changed locked point and gives its order to a new id', () => {
    expect(planEdit({ ...point, nominal: 5 }, [point.id])).toEqual([
      { ...point, archived: true },
      { ...point, nominal: 5, id: 'new-id' },
    ]);
  });

  test('keeps the id of a locked point whose order alone changes', () => {
    expect(planEdit({ ...point, order: 0 }, [point.id])).toEqual([{ ...point, order: 0 }]);
  });

  test('clears the fields that the tolerance type does not use', () => {
    const [planned] = planEdit({ ...point, tolType: 'range', minValue: 3 });
    expect(planned).toMatchObject({ tolValue: null, minValue: 3 });
  });
});

describe('findPointError', () => {
  test.each<[string, Partial<TestPoint>, string]>([
    ['a blank designator', { refDes: '  ' }, 'refDes'],
    ['a designator of 21 characters', { refDes: 'X'.repeat(21) }, 'refDes'],
    ['a signal name of 81 characters', { signalName: 'X'.repeat(81) }, 'signalName'],
    ['a unit of 21 characters', { unit: 'X'.repeat(21) }, 'unit'],
    ['an instruction of 2001 characters', { instruction: 'X'.repeat(2001) }, 'instruction'],
    ['an infinite nominal', { nominal: Infinity }, 'nominal'],
    ['a negative tolerance', { tolValue: -1 }, 'tolValue'],
    ['a position outside the outline', { x: 1.1 }, 'x'],
    ['half a position', { y: null }, 'y'],
  ])('refuses %s', (_, overrides, field) => {
    expect(findPointError(buildPoint(overrides))?.field).toBe(field);
  });

  test('measures lengths after NFC normalization', () => {
    expect(findPointError(buildPoint({ refDes: 'e\u0301'.repeat(20) }))).toBeNull();
  });
});

test.each([
  [[], 'TP1'],
  [['TP2', 'tp10', 'R47', 'TP11.R'], 'TP11'],
])('after %j the proposed designator is %s', (designators, expected) => {
  expect(proposeDesignator(designators.map((refDes) => ({ refDes })))).toBe(expected);
});
