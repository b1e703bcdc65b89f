'worklet';

import { ClipOp } from '@shopify/react-native-skia';
import type { SkCanvas } from '@shopify/react-native-skia';
import { drawText } from './draw-text';
import { getCaptionRect } from './label-layout';
import { getCornerRadius, inflateRect, intersectRects } from './map-geometry';
import type { MapFrame, Projection, Rect } from './map-geometry';
import { PAINTS } from './map-paints';
import { getGridStep, listTicks } from './map-ticks';
import type { MapFont } from './use-map-fonts';

/** Screen points between major grid lines below which the minor lines would merge. */
const MIN_SUBDIVIDED_PITCH = 20;

function clipToRoundedRect(canvas: SkCanvas, rect: Rect): void {
  const radius = getCornerRadius(rect);
  canvas.clipRRect({ rect, rx: radius, ry: radius }, ClipOp.Intersect, true);
}

/** At zoom 1 nothing is clipped, so that a dot on the board's edge shows whole. */
export function clipToArea(canvas: SkCanvas, frame: MapFrame, zoom: number): void {
  if (zoom > 1) clipToRoundedRect(canvas, inflateRect(frame.area, 1));
}

function drawGrid(canvas: SkCanvas, frame: MapFrame, projection: Projection): void {
  const visible = intersectRects(projection, frame.area);
  const scale = projection.width / frame.outlineWidth;
  const step = getGridStep(scale);
  const columns = listTicks(frame, projection, visible, 'x', step);
  const rows = listTicks(frame, projection, visible, 'y', step);
  for (const isMajor of step * scale < MIN_SUBDIVIDED_PITCH ? [true] : [false, true]) {
    const paint = isMajor ? PAINTS.gridMajor : PAINTS.gridMinor;
    for (const { offset } of columns.filter((tick) => tick.isMajor === isMajor)) {
      canvas.drawLine(offset, visible.y, offset, visible.y + visible.height, paint);
    }
    for (const { offset } of rows.filter((tick) => tick.isMajor === isMajor)) {
      canvas.drawLine(visible.x, offset, visible.x + visible.width, offset, paint);
    }
  }
}

export function drawBoard(canvas: SkCanvas, frame: MapFrame, projection: Projection): void {
  const radius = getCornerRadius(projection);
  const outline = { rect: projection, rx: radius, ry: radius };
  canvas.drawRRect(outline, PAINTS.background);
  canvas.save();
  clipToRoundedRect(canvas, projection);
  drawGrid(canvas, frame, projection);
  canvas.restore();
  canvas.drawRRect(outline, PAINTS.outline);
}

export function drawCaption(canvas: SkCanvas, board: Rect, caption: string, font: MapFont): void {
  const rect = getCaptionRect(board, caption);
  if (!rect || !caption) return;
  const start = { x: rect.x, y: rect.y + rect.height / 2 };
  drawText(canvas, caption, start, PAINTS.labelSecondary, font);
}
