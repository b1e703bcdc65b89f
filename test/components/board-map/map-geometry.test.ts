import fc from 'fast-check';
import {
  FIT_VIEWPORT,
  anchorViewport,
  computeFrame,
  computeProjection,
  normalizePosition,
  projectPosition,
  revealPosition,
  unprojectVector,
} from '../../../src/components/board-map/map-geometry';
import { getGridStep, getRulerStep, listTicks } from '../../../src/components/board-map/map-ticks';
import type { Side } from '../../../src/domain/types';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const ZOOMED = { zoom: 4, centerX: 0.5, centerY: 0.5 };

/** The area is 400 × 400 and starts at (1, 1). */
function buildFrame(side: Side = 'top', outlineWidth = 100, outlineHeight = 50) {
  const size = { width: 402, height: 402 };
  return computeFrame(size, { outlineWidth, outlineHeight }, { side, hasRulers: false });
}

const fraction = fc.integer({ min: 0, max: 100_000 }).map((value) => value / 100_000);
const length = fc.integer({ min: 1, max: 2000 });
const anyFrame = fc
  .tuple(fc.constantFrom<Side>('top', 'bottom'), length, length)
  .map((parameters) => buildFrame(...parameters));
const anyViewport = fc.record({
  zoom: fc.double({ min: 1, max: 500, noNaN: true }),
  centerX: fraction,
  centerY: fraction,
});

describe('projection', () => {
  test('centres the outline in the area, to scale', () => {
    const projection = computeProjection(buildFrame(), FIT_VIEWPORT);
    expect(projection).toMatchObject({ x: 1, y: 101, width: 400, height: 200 });
  });

  test.each([
    ['top', { x: 101, y: 151 }],
    ['bottom', { x: 301, y: 151 }],
  ] as const)('mirrors only X, and only on the bottom: %s', (side, expected) => {
    const projection = computeProjection(buildFrame(side), FIT_VIEWPORT);
    expect(projectPosition(projection, { x: 0.25, y: 0.25 })).toEqual(expected);
  });

  test('unprojecting returns the stored position for any outline, side and viewport', () => {
    fc.assert(
      fc.property(anyFrame, anyViewport, fraction, fraction, (frame, viewport, x, y) => {
        const projection = computeProjection(frame, viewport);
        const center = projectPosition(projection, { x, y });
        expect(normalizePosition(unprojectVector(projection, center))).toEqual({ x, y });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('normalizes a position outside the board to its edge', () => {
    expect(normalizePosition({ x: -0.2, y: 1.4 })).toEqual({ x: 0, y: 1 });
  });

  test('rounds a position to 5 decimals', () => {
    expect(normalizePosition({ x: 1 / 3, y: 2 / 3 })).toEqual({ x: 0.33333, y: 0.66667 });
  });
});

describe('viewport', () => {
  test.each(['top', 'bottom'] as const)('keeps the anchor under the fingers: %s', (side) => {
    const frame = buildFrame(side);
    const anchor = { x: 0.4, y: 0.55 };
    const viewport = anchorViewport(frame, 5, anchor, { x: 120, y: 260 });
    expect(projectPosition(computeProjection(frame, viewport), anchor)).toEqual({
      x: expect.closeTo(120),
      y: expect.closeTo(260),
    });
  });

  test('does not zoom out beyond the whole board', () => {
    expect(anchorViewport(buildFrame(), 0.3, { x: 0, y: 0 }, { x: 9, y: 9 })).toEqual(FIT_VIEWPORT);
  });

  test('stops a pan 20 points past the edge of the board', () => {
    const frame = buildFrame();
    const viewport = anchorViewport(frame, 4, { x: 0, y: 0 }, { x: 5000, y: 5000 });
    expect(computeProjection(frame, viewport)).toMatchObject({
      x: expect.closeTo(21),
      y: expect.closeTo(21),
    });
  });

  test('stays still for a selection that is in view', () => {
    expect(revealPosition(buildFrame(), ZOOMED, { x: 0.55, y: 0.5 })).toBeNull();
  });

  test('centres a selection that is out of view, at the same zoom', () => {
    const expected = { zoom: 4, centerX: 0.8, centerY: 0.4 };
    expect(revealPosition(buildFrame(), ZOOMED, { x: 0.8, y: 0.4 })).toEqual(expected);
  });
});

describe('ticks', () => {
  test.each([
    [3.6, 10],
    [0.18, 100],
    [90, 1],
    [360, 0.1],
  ])('at %p points per millimetre the grid step is %p mm', (scale, expected) => {
    expect(getGridStep(scale)).toBe(expected);
  });

  test.each([
    [7.2, 10],
    [2.7, 20],
    [0.18, 500],
    [360, 0.2],
  ])('at %p points per millimetre the ruler step is %p mm', (scale, expected) => {
    expect(getRulerStep(scale)).toBeCloseTo(expected);
  });

  test('the bottom ruler counts from the right edge', () => {
    const frame = buildFrame('bottom');
    const projection = computeProjection(frame, FIT_VIEWPORT);
    const ticks = listTicks(frame, projection, projection, 'x', 50);
    expect(ticks.filter(({ isMajor }) => isMajor)).toMatchObject([
      { millimetres: 0, offset: 401 },
      { millimetres: 50, offset: 201 },
      { millimetres: 100, offset: 1 },
    ]);
  });

  test('a zoomed map lists only the ticks in view', () => {
    const frame = buildFrame();
    const ticks = listTicks(frame, computeProjection(frame, ZOOMED), frame.area, 'x', 50);
    expect(ticks.map(({ millimetres }) => millimetres)).toEqual([40, 50, 60]);
  });
});
