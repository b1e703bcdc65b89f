'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';
import { drawText, measureText } from './draw-text';
import { containsVector, inflateRect, intersectRects, projectPosition } from './map-geometry';
import type { MapFrame, Position, Projection, Vector } from './map-geometry';
import { PAINTS } from './map-paints';
import type { RulerPaints } from './map-paints';
import { formatMillimetres, getRulerStep, listTicks } from './map-ticks';
import type { MapFont } from './use-map-fonts';

export interface RulerStyle {
  paints: RulerPaints;
  font: MapFont;
}

// Distances from the board's edge, in screen points.
const TICK_START = 4;
const MINOR_TICK_END = 6;
const MAJOR_TICK_END = 9;
const TOP_TEXT_MIDDLE = 16;
const LEFT_TEXT_END = 12;

const BADGE_HEIGHT = 15;
const BADGE_PADDING = 4;
/** A ruler label nearer than this to the cursor would show beside its badge. */
const BADGE_CLEARANCE = { x: 26, y: 13 };

/** The rulers follow the visible edges of the board, and read as seen from the top on both sides. */
export function drawRulers(
  canvas: SkCanvas,
  frame: MapFrame,
  projection: Projection,
  cursor: Position | null,
  { paints, font }: RulerStyle,
): void {
  const visible = intersectRects(projection, frame.area);
  const step = getRulerStep(projection.width / frame.outlineWidth);
  const cursorCenter = cursor && projectPosition(projection, cursor);
  const badges =
    cursorCenter && containsVector(inflateRect(visible, 1), cursorCenter) ? cursorCenter : null;

  for (const axis of ['x', 'y'] as const) {
    for (const tick of listTicks(frame, projection, visible, axis, step)) {
      const { offset } = tick;
      const end = tick.isMajor ? MAJOR_TICK_END : MINOR_TICK_END;
      if (axis === 'x') {
        canvas.drawLine(offset, visible.y - TICK_START, offset, visible.y - end, paints.tick);
      } else {
        canvas.drawLine(visible.x - TICK_START, offset, visible.x - end, offset, paints.tick);
      }
      const isCovered = badges !== null && Math.abs(badges[axis] - offset) < BADGE_CLEARANCE[axis];
      if (!tick.isMajor || isCovered || (axis === 'y' && tick.millimetres === 0)) continue;
      // Removes the binary error of a multiple such as 3 × 0.1.
      const text = String(Number(tick.millimetres.toFixed(2)));
      const width = measureText(text, font);
      const start =
        axis === 'x'
          ? { x: offset - width / 2, y: visible.y - TOP_TEXT_MIDDLE }
          : { x: visible.x - LEFT_TEXT_END - width, y: offset };
      drawText(canvas, text, start, paints.text, font);
    }
  }
}

function drawBadge(canvas: SkCanvas, text: string, start: Vector, style: RulerStyle): void {
  const rect = {
    x: start.x - BADGE_PADDING,
    y: start.y - BADGE_HEIGHT / 2,
    width: measureText(text, style.font) + 2 * BADGE_PADDING,
    height: BADGE_HEIGHT,
  };
  canvas.drawRRect({ rect, rx: 3, ry: 3 }, style.paints.badge);
  drawText(canvas, text, start, style.paints.badgeText, style.font);
}

/** Draws a line from each ruler to the selection ring, and the coordinate on the ruler. */
export function drawCursors(
  canvas: SkCanvas,
  frame: MapFrame,
  projection: Projection,
  cursor: Position,
  ringRadius: number,
  style: RulerStyle,
): void {
  const visible = intersectRects(projection, frame.area);
  const { x, y } = projectPosition(projection, cursor);
  if (!containsVector(inflateRect(visible, 1), { x, y })) return;
  canvas.drawLine(x, visible.y, x, Math.max(visible.y, y - ringRadius), PAINTS.cursor);
  canvas.drawLine(visible.x, y, Math.max(visible.x, x - ringRadius), y, PAINTS.cursor);
  const xText = formatMillimetres(cursor.x * frame.outlineWidth);
  const yText = formatMillimetres(cursor.y * frame.outlineHeight);
  const xStart = x - measureText(xText, style.font) / 2;
  const yStart = visible.x - MAJOR_TICK_END - measureText(yText, style.font);
  drawBadge(canvas, xText, { x: xStart, y: visible.y - TOP_TEXT_MIDDLE + 2 }, style);
  drawBadge(canvas, yText, { x: yStart, y }, style);
}
