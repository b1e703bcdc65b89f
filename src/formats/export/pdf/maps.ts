import { formatOutline } from '../../../domain/board-format';
import { compareDesignators } from '../../../domain/designators';
import type { MeasuredPoint } from '../../../domain/measured-points';
import type { Outline, Side } from '../../../domain/types';
import { MAP_OVERHANG, layOutMap } from './map-layout';
import type { MapLayout } from './map-layout';
import type { PageCanvas } from './page-canvas';
import type { PageFlow } from './page-flow';
import { createLinePath, createRoundedRectPath } from './paths';
import { COLORS, CONTENT_BOTTOM, CONTENT_LEFT, CONTENT_WIDTH } from './report-theme';
import type { TextStyle } from './report-theme';

const SIDES: Side[] = ['top', 'bottom'];
const SIDE_CAPTIONS: Record<Side, string> = { top: 'TOP', bottom: 'BOTTOM, FROM BELOW' };
const CAPTION_STYLE: TextStyle = {
  font: 'mono',
  size: 6.4,
  color: COLORS.textTertiary,
  tracking: 0.5,
};
const RULER_STYLE: TextStyle = { font: 'mono', size: 5.5, color: COLORS.textTertiary };
const CAPTION_HEIGHT = 6 + MAP_OVERHANG;
const RULER_HEIGHT = 6 + MAP_OVERHANG;
const MAP_GAP = 14;
const COMPACT_SIZE = { width: (CONTENT_WIDTH - MAP_GAP) / 2, height: 153 };
const LARGE_SIZE = { width: CONTENT_WIDTH, height: 520 };
const MIN_SHRINK_RATIO = 0.85;
/** On one side. Above it, a compact map is too crowded to read even if its labels fit. */
const MAX_COMPACT_POINT_COUNT = 50;
const GRID_STEPS_MM = [1, 2, 5, 10, 20, 50, 100, 200];
const MIN_GRID_SPACING = 20;
const NO_BREAK_SPACE = '\u00A0';

/** Draws the sides that have points: next to each other if every label fits, or else enlarged. */
export async function drawMaps(
  flow: PageFlow,
  outline: Outline,
  points: MeasuredPoint[],
): Promise<void> {
  const placedCounts = SIDES.map(
    (side) => points.filter(({ point }) => point.side === side && point.x !== null).length,
  );
  const sides = SIDES.filter((_, index) => placedCounts[index] !== 0);
  const compactLayouts =
    Math.max(...placedCounts) <= MAX_COMPACT_POINT_COUNT
      ? await layOutCompactMaps(flow, outline, sides, points)
      : null;
  if (compactLayouts) {
    drawCompactMaps(flow, outline, compactLayouts);
  } else {
    for (const side of sides) {
      const layout = await layOutMap(flow, outline, side, points, getLargeSize(flow, outline));
      await drawLargeMap(flow, outline, layout);
    }
  }
  const unplacedNames = points.flatMap(({ point }) => (point.x === null ? point.refDes : []));
  if (unplacedNames.length > 0)
    await flow.drawParagraph('Not on the map', unplacedNames.join(', '));
}

/** Returns null if a label does not fit. */
async function layOutCompactMaps(
  flow: PageFlow,
  outline: Outline,
  sides: Side[],
  points: MeasuredPoint[],
): Promise<MapLayout[] | null> {
  const size = sides.length === 1 ? { width: CONTENT_WIDTH, height: 220 } : COMPACT_SIZE;
  const layouts: MapLayout[] = [];
  for (const side of sides) layouts.push(await layOutMap(flow, outline, side, points, size));
  return layouts.every(({ dots }) => dots.every(({ label }) => label)) ? layouts : null;
}

function drawCompactMaps(flow: PageFlow, outline: Outline, layouts: MapLayout[]): void {
  const height = layouts[0]?.height;
  if (height === undefined) return;
  flow.startBlock(10, CAPTION_HEIGHT + height);
  flow.y += CAPTION_HEIGHT;
  layouts.forEach((layout, index) => {
    const left = CONTENT_LEFT + index * (COMPACT_SIZE.width + MAP_GAP);
    drawMap(flow.page, outline, layout, left, flow.y);
  });
  flow.y += height;
}

/** Shrinks a map slightly if it then fits on the current page. */
function getLargeSize({ y }: PageFlow, outline: Outline): typeof LARGE_SIZE {
  const aspectRatio = outline.outlineWidth / outline.outlineHeight;
  const fullHeight = Math.min(LARGE_SIZE.height, LARGE_SIZE.width / aspectRatio);
  const freeHeight = Math.floor(CONTENT_BOTTOM - y - MAP_GAP - CAPTION_HEIGHT - RULER_HEIGHT);
  return freeHeight >= fullHeight * MIN_SHRINK_RATIO
    ? { ...LARGE_SIZE, height: Math.min(fullHeight, freeHeight) }
    : LARGE_SIZE;
}

/** Adds rulers, and lists the position of each point whose label did not fit. */
async function drawLargeMap(flow: PageFlow, outline: Outline, layout: MapLayout): Promise<void> {
  const { side, width, height, pointsPerMm, dots } = layout;
  flow.startBlock(MAP_GAP, CAPTION_HEIGHT + height + RULER_HEIGHT);
  const top = flow.y + CAPTION_HEIGHT;
  await flow.yieldIfDue();
  drawMap(flow.page, outline, layout, CONTENT_LEFT, top);
  flow.y = top + height + RULER_HEIGHT;
  for (const { offset, label } of listGridLines(width, pointsPerMm)) {
    const x = CONTENT_LEFT + offset - flow.fonts.measureText(label, RULER_STYLE) / 2;
    flow.page.drawText(label, x, flow.y - 1, RULER_STYLE);
  }
  for (const { offset, label } of listGridLines(height, pointsPerMm)) {
    flow.page.drawRightAlignedText(
      label,
      CONTENT_LEFT - MAP_OVERHANG,
      top + offset + 2,
      RULER_STYLE,
    );
  }

  await flow.yieldIfDue();

  const entries = dots
    .filter(({ label }) => !label)
    .sort((left, right) => compareDesignators(left.refDes, right.refDes))
    .map(({ refDes, x, y }) => {
      const position = [x, y].map((offset) => (offset / pointsPerMm).toFixed(1));
      return `${refDes}${NO_BREAK_SPACE}(${position.join(`,${NO_BREAK_SPACE}`)})`;
    });
  if (entries.length > 0)
    await flow.drawParagraph(`Unlabelled, ${side} (x, y in mm)`, entries.join('   '));
}

function drawMap(
  page: PageCanvas,
  outline: Outline,
  layout: MapLayout,
  left: number,
  top: number,
): void {
  const { side, width, height, pointsPerMm, dots, dotSize, labelStyle } = layout;
  const size = formatOutline(outline);
  page.drawText(`${SIDE_CAPTIONS[side]} · ${size}`, left, top - MAP_OVERHANG, CAPTION_STYLE);
  const gridLines = [
    ...listGridLines(width, pointsPerMm).map(({ offset }) =>
      createLinePath(left + offset, top, left + offset, top + height),
    ),
    ...listGridLines(height, pointsPerMm).map(({ offset }) =>
      createLinePath(left, top + offset, left + width, top + offset),
    ),
  ];
  if (gridLines.length > 0) page.strokePath(gridLines.join(''), COLORS.neutralContainer, 0.6);
  const radius = Math.min(6, width / 2, height / 2);
  const outlinePath = createRoundedRectPath({ x: left, y: top, width, height }, radius);
  page.strokePath(outlinePath, COLORS.text, 0.8);
  // Of several dots at one position, the worst is drawn last.
  for (const { refDes, status, x, y, label } of [...dots].reverse()) {
    page.drawSymbol(status === 'pass' ? 'solidPass' : status, left + x, top + y, dotSize);
    const style = status === 'fail' ? { ...labelStyle, color: COLORS.fail } : labelStyle;
    if (label) page.drawText(refDes, left + label.x, top + label.y + label.height, style);
  }
}

/** Returns the grid lines inside a side of `length`, each with its distance in millimetres. */
function listGridLines(length: number, pointsPerMm: number): { offset: number; label: string }[] {
  const stepMm = GRID_STEPS_MM.find((step) => step * pointsPerMm >= MIN_GRID_SPACING) ?? 500;
  // A line within the corner radius of the far edge would cross the rounded outline.
  const lineCount = Math.max(0, Math.floor((length - 3) / (stepMm * pointsPerMm)));
  return Array.from({ length: lineCount }, (_, index) => {
    const distanceMm = (index + 1) * stepMm;
    return { offset: distanceMm * pointsPerMm, label: String(distanceMm) };
  });
}
