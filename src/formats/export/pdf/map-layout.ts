import { getStatus } from '../../../domain/measured-points';
import type { MeasuredPoint, Status } from '../../../domain/measured-points';
import type { Outline, Side } from '../../../domain/types';
import { LabelGrid } from './label-grid';
import type { PageFlow } from './page-flow';
import { roundLength } from './paths';
import type { Rect } from './paths';
import { COLORS } from './report-theme';
import type { TextStyle } from './report-theme';

interface Dot {
  refDes: string;
  status: Status;
  x: number;
  y: number;
  /** Null when the dot's neighbours leave no room. */
  label: Rect | null;
}

/** Positions are relative to the top-left corner of the outline as drawn. */
export interface MapLayout {
  side: Side;
  width: number;
  height: number;
  pointsPerMm: number;
  /** Worst status first. */
  dots: Dot[];
  dotSize: number;
  labelStyle: TextStyle;
}

/** How far a dot or a label may extend beyond the outline. */
export const MAP_OVERHANG = 6;
const STATUS_RANKS: Record<Status, number> = {
  fail: 0,
  missing: 1,
  skipped: 2,
  recorded: 3,
  pass: 4,
};
const MAX_DOT_SIZE = 8.4;
const MIN_DOT_SIZE = 5;
/** Of the mean distance between dots. */
const DOT_SIZE_RATIO = 0.25;
const CAP_HEIGHT_RATIO = 0.73;
const LABEL_PADDING = 0.6;

/** Where a label is tried, in order: below, above, right, left, then the corners. */
const LABEL_DIRECTIONS = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
  [0.6, 1],
  [-0.6, 1],
  [0.6, -1],
  [-0.6, -1],
  [1, 1],
  [-1, 1],
  [1, -1],
  [-1, -1],
] as const;

/** Fits the outline into `maxSize`, to scale. The bottom side is mirrored, as seen from below. */
export async function layOutMap(
  { fonts, yieldIfDue }: PageFlow,
  outline: Outline,
  side: Side,
  points: MeasuredPoint[],
  maxSize: { width: number; height: number },
): Promise<MapLayout> {
  const { outlineWidth, outlineHeight } = outline;
  const pointsPerMm = Math.min(maxSize.width / outlineWidth, maxSize.height / outlineHeight);
  const width = outlineWidth * pointsPerMm;
  const height = outlineHeight * pointsPerMm;
  const dots = createDots(points, side, width, height);
  const meanDistance = Math.sqrt((width * height) / dots.length);
  const dotSize = Math.min(MAX_DOT_SIZE, Math.max(MIN_DOT_SIZE, meanDistance * DOT_SIZE_RATIO));
  const labelSize = roundLength(2.5 + 0.4 * dotSize);
  const labelStyle: TextStyle = { font: 'mono', size: labelSize, color: COLORS.text };

  const grid = createLabelGrid(width, height, maxSize.width);
  for (const { x, y } of dots) {
    grid.occupy(inflateRect({ x, y, width: 0, height: 0 }, dotSize / 2));
  }
  for (const dot of dots) {
    await yieldIfDue();
    const labelWidth = fonts.measureText(dot.refDes, labelStyle);
    dot.label = placeLabel(grid, dot, dotSize, labelWidth, labelSize * CAP_HEIGHT_RATIO);
  }
  return { side, width, height, pointsPerMm, dots, dotSize, labelStyle };
}

function createDots(points: MeasuredPoint[], side: Side, width: number, height: number): Dot[] {
  const dots = points.flatMap((measured) => {
    const { refDes, x, y, side: pointSide } = measured.point;
    if (pointSide !== side || x === null || y === null) return [];
    const drawnX = (side === 'top' ? x : 1 - x) * width;
    return { refDes, status: getStatus(measured), x: drawnX, y: y * height, label: null };
  });
  return dots.sort((left, right) => STATUS_RANKS[left.status] - STATUS_RANKS[right.status]);
}

/** Labels may use the space beside a narrow board, but may not cross its outline. */
function createLabelGrid(width: number, height: number, availableWidth: number): LabelGrid {
  const grid = new LabelGrid(
    inflateRect({ x: 0, y: 0, width: availableWidth, height }, MAP_OVERHANG),
  );
  for (const y of [0, height]) grid.occupy(inflateRect({ x: 0, y, width, height: 0 }, 0.5));
  for (const x of [0, width]) grid.occupy(inflateRect({ x, y: 0, width: 0, height }, 0.5));
  return grid;
}

function placeLabel(
  grid: LabelGrid,
  dot: Dot,
  dotSize: number,
  width: number,
  height: number,
): Rect | null {
  const distance = dotSize * 0.65 + LABEL_PADDING;
  for (const [directionX, directionY] of LABEL_DIRECTIONS) {
    const x = dot.x + directionX * (distance + width / 2) - width / 2;
    const y = dot.y + directionY * (distance + height / 2) - height / 2;
    const label = { x, y, width, height };
    const paddedLabel = inflateRect(label, LABEL_PADDING);
    if (grid.isFree(paddedLabel)) {
      grid.occupy(paddedLabel);
      return label;
    }
  }
  return null;
}

function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}
