import type { MapDot } from '../../../src/components/board-map/map-dots';
import {
  areDotsEquivalent,
  createScene,
  findTappedId,
  getHaloScale,
  groupDots,
} from '../../../src/components/board-map/map-markers';
import {
  describeMap,
  formatCaption,
  toDrawableMarker,
} from '../../../src/components/board-map/map-text';

const PROJECTION = { x: 0, y: 0, width: 100, height: 100, isMirrored: false };
const NO_SELECTION = { side: 'top', selectedId: null } as const;

/** Its id is its designator. */
function buildDot(
  refDes: string,
  status: MapDot['status'] = 'pass',
  overrides: Partial<MapDot['point']> = {},
): MapDot {
  return {
    status,
    point: { id: refDes, refDes, signalName: '', side: 'top', x: 0.5, y: 0.5, ...overrides },
  };
}

function tapAt(dots: MapDot[], x: number, selectedId: string | null = null) {
  return findTappedId(groupDots(dots, 'top'), PROJECTION, { x, y: 50 }, selectedId);
}

describe('scene', () => {
  test.each([
    ['an unplaced point', { x: null, y: null }],
    ['a point on the other side', { side: 'bottom' }],
  ] as const)('leaves out %s', (_name, overrides) => {
    expect(createScene([buildDot('TP1', 'pass', overrides)], NO_SELECTION).markers).toEqual([]);
  });

  test.each([
    ['pass', 'fail', 'fail'],
    ['fail', 'missing', 'fail'],
    ['pass', 'missing', 'missing'],
    ['recorded', 'pass', 'pass'],
  ] as const)('%s and %s at one position show as %s', (first, second, expected) => {
    const { markers } = createScene([buildDot('A', first), buildDot('B', second)], NO_SELECTION);
    expect(markers).toMatchObject([{ status: expected }]);
  });

  test('a shared position is labelled with its worst point and its point count', () => {
    const { markers } = createScene([buildDot('TP5'), buildDot('TP5.R', 'fail')], NO_SELECTION);
    expect(markers).toMatchObject([{ title: 'TP5.R (2)' }]);
  });

  test('a selected pass does not hide a failure at its position', () => {
    const dots = [buildDot('TP5'), buildDot('TP5.R', 'fail')];
    expect(createScene(dots, { side: 'top', selectedId: 'TP5' }).selected?.status).toBe('fail');
  });

  test.each([
    [0.25, 1],
    [0.26, 1.5],
    [0.5, 1.5],
    [1, 2],
    [1.01, 2.7],
  ])('a shift of %p has a halo of %p dot radii', (shift, expected) => {
    expect(getHaloScale(shift)).toBe(expected);
  });

  test.each([
    ['is kept when only the selected status changes', 'TP1', true],
    ['is rebuilt when another status changes', 'TP2', false],
  ])('%s', (_name, selectedId, expected) => {
    const before = [buildDot('TP1', 'missing')];
    expect(areDotsEquivalent(before, [buildDot('TP1', 'fail')], selectedId)).toBe(expected);
  });

  test('is rebuilt when the selected dot moves', () => {
    const moved = [buildDot('TP1', 'pass', { x: 0.6 })];
    expect(areDotsEquivalent([buildDot('TP1')], moved, 'TP1')).toBe(false);
  });
});

describe('tap', () => {
  test('selects the nearest dot', () => {
    expect(tapAt([buildDot('TP1'), buildDot('TP2', 'fail', { x: 0.6 })], 54)).toBe('TP1');
  });

  test.each([
    [22, 'TP1'],
    [23, null],
  ])('%p points from the only dot selects %p', (distance, expected) => {
    expect(tapAt([buildDot('TP1')], 50 + distance)).toBe(expected);
  });

  test('on a shared position selects the worst point', () => {
    expect(tapAt([buildDot('TP5'), buildDot('TP5.R', 'fail')], 50)).toBe('TP5.R');
  });

  test('on the selected position steps to its next point', () => {
    expect(tapAt([buildDot('TP5'), buildDot('TP5.R', 'fail')], 50, 'TP5.R')).toBe('TP5');
  });
});

describe('text', () => {
  const MARKER = { x: 0, y: 0, status: 'pass', haloScale: 1, annotation: '' } as const;

  function isAscii(text: string) {
    return /^[ -~]*$/.test(text);
  }

  test('the summary names the failures of the shown side', () => {
    const dots = [
      buildDot('TP1'),
      buildDot('TP2', 'fail'),
      buildDot('TP3', 'fail', { side: 'bottom' }),
    ];
    expect(describeMap(dots, 'top')).toBe('Board map, top side, 2 points. Failed: TP2.');
  });

  test('the summary counts the failures after the tenth', () => {
    const dots = Array.from({ length: 12 }, (_, index) => buildDot(`TP${index + 1}`, 'fail'));
    expect(describeMap(dots, 'top')).toMatch(/TP10 and 2 more\.$/);
  });

  test('a designator gets one box per character that the font lacks', () => {
    const marker = { ...MARKER, title: '点😀1', signalName: '' };
    expect(toDrawableMarker(marker, isAscii).title).toBe('□□1');
  });

  test('a signal name that the font cannot draw is left out', () => {
    const marker = { ...MARKER, title: 'TP1', signalName: '电源' };
    expect(toDrawableMarker(marker, isAscii).signalName).toBe('');
  });

  test('a caption that the font cannot draw is reduced to the side', () => {
    expect(formatCaption('传感器', 'bottom', isAscii)).toBe('BOTTOM');
  });
});
