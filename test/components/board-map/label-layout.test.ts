import fc from 'fast-check';
import { getLayoutZoom, layoutLabels } from '../../../src/components/board-map/label-layout';
import { createPointDots } from '../../../src/components/board-map/map-dots';
import type { MapDot } from '../../../src/components/board-map/map-dots';
import { computeFrame, intersectRects } from '../../../src/components/board-map/map-geometry';
import { createScene } from '../../../src/components/board-map/map-markers';
import { buildBoard, buildPoint, buildPoints } from '../../support/builders';

const BOARD_SIZE = { width: 350, height: 210 };
const CROWDED_DOTS = createPointDots(buildPoints(500));

interface LayoutOptions {
  zoom?: number;
  selectedId?: string;
  outlineHeight?: number;
}

function layoutDots(dots: MapDot[], options: LayoutOptions = {}) {
  const { zoom = 1, selectedId = null, outlineHeight = 60 } = options;
  const size = { width: BOARD_SIZE.width + 2, height: BOARD_SIZE.height + 2 };
  const frame = computeFrame(size, buildBoard({ outlineHeight }), {
    side: 'top',
    hasRulers: false,
  });
  const scene = createScene(dots, { side: 'top', selectedId });
  return layoutLabels(frame, { ...scene, caption: 'SENSOR HUB · TOP' }, zoom);
}

function layoutOneDot(x: number, y: number, options?: LayoutOptions) {
  return layoutDots(createPointDots([buildPoint({ x, y })]), options);
}

test('a label goes below its dot', () => {
  const { labels, dotRadius } = layoutOneDot(0.5, 0.5);
  expect(labels[0]?.y).toBeGreaterThan(dotRadius);
});

test('a label goes above a dot on the bottom edge', () => {
  expect(layoutOneDot(0.5, 1).labels[0]?.y).toBeLessThan(0);
});

test('a label stays on the board beside the left edge', () => {
  expect(layoutOneDot(0, 0.5).labels[0]?.x).toBeGreaterThanOrEqual(0);
});

test('a label that leaves a thin board gets a background', () => {
  expect(layoutOneDot(0.5, 0.5, { outlineHeight: 1 }).labels[0]?.hasBackground).toBe(true);
});

test('the caption is hidden when a dot overlaps it', () => {
  expect(layoutOneDot(0.1, 0.93).caption).toBe('');
});

test('labels of points that do not fail never overlap', () => {
  const fraction = fc.integer({ min: 0, max: 100 }).map((value) => value / 100);
  const anyPositions = fc.array(fc.record({ x: fraction, y: fraction }), {
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(anyPositions, (positions) => {
      const { markers, labels } = layoutDots(createPointDots(positions.map(buildPoint)));
      const rects = markers.flatMap(({ x, y }, index) => {
        const label = labels[index];
        if (!label) return [];
        return { ...label, x: label.x + x * BOARD_SIZE.width, y: label.y + y * BOARD_SIZE.height };
      });
      const overlaps = rects
        .flatMap((rect, index) => rects.slice(0, index).map((other) => intersectRects(rect, other)))
        .filter(({ width, height }) => width > 1e-6 && height > 1e-6);
      expect(overlaps).toEqual([]);
    }),
    { seed: 7, numRuns: 100 },
  );
});

describe('at 500 points', () => {
  test('a label without room is hidden', () => {
    expect(layoutDots(CROWDED_DOTS).labels[260]).toBeNull();
  });

  test('every label shows once zoomed', () => {
    expect(layoutDots(CROWDED_DOTS, { zoom: 4 }).labels).not.toContain(null);
  });

  test('the selected label shows', () => {
    const selectedId = CROWDED_DOTS[260]?.point.id;
    expect(layoutDots(CROWDED_DOTS, { selectedId }).selectedLabel).not.toBeNull();
  });

  test('the labels of up to 24 failures all show', () => {
    const dots = CROWDED_DOTS.map((dot, index): MapDot =>
      index < 24 ? { ...dot, status: 'fail' } : dot,
    );
    const { markers, labels } = layoutDots(dots);
    expect(
      labels.filter((label, index) => label && markers[index]?.status === 'fail'),
    ).toHaveLength(24);
  });

  test('with more failures, a failed label without room is hidden', () => {
    const dots = CROWDED_DOTS.map((dot): MapDot => ({ ...dot, status: 'fail' }));
    expect(layoutDots(dots).labels[260]).toBeNull();
  });

  test('dots shrink to leave a gap between rows', () => {
    const rowPitch = BOARD_SIZE.height / 20;
    expect(2 * layoutDots(CROWDED_DOTS).dotRadius).toBeLessThan(rowPitch);
  });
});

test('dots that have room keep their size when zoomed', () => {
  const { dotRadius } = layoutOneDot(0.5, 0.5);
  expect(layoutOneDot(0.5, 0.5, { zoom: 8 }).dotRadius).toBe(dotRadius);
});

test('the layout zoom is constant between two steps', () => {
  expect([1.21, 1.3, 1.43].map(getLayoutZoom)).toEqual([1.2, 1.2, 1.2]);
});
