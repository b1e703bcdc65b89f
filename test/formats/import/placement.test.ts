import { detectNegatedBottomX, placePart, planFrame } from '../../../src/formats/import/placement';
import type { PartPosition } from '../../../src/formats/import/placement';
import { buildBoard, buildPoint } from '../../support/builders';

const FRAME = { outlineWidth: 100, outlineHeight: 60, cadOriginX: 10, cadOriginY: -20 };

function buildPart(xMm: number, yMm: number, side: PartPosition['side'] = 'top'): PartPosition {
  return { xMm, yMm, side };
}

/** Six parts that span 40 × 20 mm from (100, -70). */
const PARTS = [100, 120, 140].flatMap((x) => [buildPart(x, -70), buildPart(x, -50)]);

describe('planFrame', () => {
  test('proposes the bounding box plus a margin', () => {
    expect(planFrame(buildBoard(), [], PARTS, false)).toEqual({
      outlineWidth: 44,
      outlineHeight: 24,
      cadOriginX: 98,
      cadOriginY: -48,
    });
  });

  test('ignores parts parked far away, even when they are the majority', () => {
    const parked = Array.from({ length: 7 }, () => buildPart(-64, 106));
    expect(planFrame(buildBoard(), [], [...PARTS, ...parked], false)).toEqual(
      planFrame(buildBoard(), [], PARTS, false),
    );
  });

  test('keeps two parts at the ends of a long board', () => {
    const frame = planFrame(buildBoard(), [], [buildPart(0, 0), buildPart(300, 0)], false);
    expect(frame?.outlineWidth).toBeGreaterThan(300);
  });

  test('a later import uses the stored outline and origin', () => {
    expect(planFrame(buildBoard(FRAME), [buildPoint()], PARTS, false)).toEqual(FRAME);
  });

  test('a board with points placed by hand keeps its outline, and the parts are centred', () => {
    expect(planFrame(buildBoard(), [buildPoint()], PARTS, false)).toEqual({
      outlineWidth: 100,
      outlineHeight: 60,
      cadOriginX: 70,
      cadOriginY: -30,
    });
  });

  test('proposes nothing for parts that span more than the largest outline', () => {
    expect(planFrame(buildBoard(), [], [buildPart(0, 0), buildPart(3000, 0)], false)).toBeNull();
  });
});

describe('placePart', () => {
  test('measures from the top-left corner, with CAD Y pointing up', () => {
    expect(placePart(buildPart(35, -26), FRAME, false)).toEqual({ x: 0.25, y: 0.1 });
  });

  test('leaves a part outside the outline unplaced', () => {
    expect(placePart(buildPart(9, -26), FRAME, false)).toBeNull();
  });

  test.each([
    ['bottom', -35],
    ['top', 35],
  ] as const)('with the flip, a %s part at X %d is a quarter across', (side, xMm) => {
    expect(placePart(buildPart(xMm, -26, side), FRAME, true)?.x).toBe(0.25);
  });
});

describe('detectNegatedBottomX', () => {
  test.each([
    [
      'lies on the top side’s area only when flipped',
      [...PARTS, buildPart(-120, -60, 'bottom')],
      true,
    ],
    ['lies on the top side’s area as written', [...PARTS, buildPart(120, -60, 'bottom')], false],
    ['is alone and has only negative X', [buildPart(-120, -60, 'bottom')], true],
    ['is alone and has positive X', [buildPart(120, -60, 'bottom')], false],
  ])('for a bottom side that %s', (_, parts, expected) => {
    expect(detectNegatedBottomX(buildBoard(), [], parts)).toBe(expected);
  });

  test('negative X that fits the stored origin is not flipped', () => {
    const board = buildBoard({ ...FRAME, cadOriginX: -100 });
    expect(detectNegatedBottomX(board, [buildPoint()], [buildPart(-40, -30, 'bottom')])).toBe(
      false,
    );
  });
});
