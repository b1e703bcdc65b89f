'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';
import { drawText, measureText } from './draw-text';
import { LINE_HEIGHT, getHeadline, getRingRadius } from './label-layout';
import type { Label, LabelLayout } from './label-layout';
import { containsVector, inflateRect, projectPosition } from './map-geometry';
import type { MapFrame, Projection, Vector } from './map-geometry';
import type { DotStatus, Marker } from './map-markers';
import { PAINTS } from './map-paints';
import type { MapFont } from './use-map-fonts';

/** A smaller dot shows its status by shape and colour only. */
const MIN_GLYPH_RADIUS = 5;
/** A dot this far outside the area may still have its label inside. */
const CULLING_MARGIN = 90;

function drawDot(canvas: SkCanvas, status: DotStatus, { x, y }: Vector, radius: number): void {
  const hasGlyph = radius >= MIN_GLYPH_RADIUS;
  const arm = radius * 0.36;
  switch (status) {
    case 'pass':
      canvas.drawCircle(x, y, radius, PAINTS.pass);
      if (!hasGlyph) return;
      canvas.drawLine(x - 1.2 * arm, y + 0.1 * arm, x - 0.35 * arm, y + 0.95 * arm, PAINTS.glyph);
      canvas.drawLine(x - 0.35 * arm, y + 0.95 * arm, x + 1.2 * arm, y - 0.8 * arm, PAINTS.glyph);
      return;
    case 'fail': {
      const rect = inflateRect(
        { x, y, width: 0, height: 0 },
        hasGlyph ? radius * 0.95 : radius + 1,
      );
      canvas.drawRRect({ rect, rx: radius * 0.4, ry: radius * 0.4 }, PAINTS.fail);
      if (!hasGlyph) return;
      canvas.drawLine(x - arm, y - arm, x + arm, y + arm, PAINTS.glyph);
      canvas.drawLine(x + arm, y - arm, x - arm, y + arm, PAINTS.glyph);
      return;
    }
    case 'missing':
    case 'skipped':
      canvas.drawCircle(x, y, radius, PAINTS.background);
      canvas.drawCircle(x, y, radius * 0.85, PAINTS.missing);
      if (status === 'skipped') canvas.drawLine(x - arm, y, x + arm, y, PAINTS.missing);
      return;
    case 'recorded':
    case 'defined':
      canvas.drawCircle(x, y, Math.max(2.5, radius * 0.72), PAINTS[status]);
  }
}

function drawHalo(canvas: SkCanvas, marker: Marker, { x, y }: Vector, dotRadius: number): void {
  if (marker.haloScale === 1) return;
  canvas.drawCircle(x, y, dotRadius * marker.haloScale, PAINTS.haloFill);
  canvas.drawCircle(x, y, dotRadius * marker.haloScale, PAINTS.haloEdge);
}

function drawLabel(
  canvas: SkCanvas,
  marker: Marker,
  center: Vector,
  label: Label,
  font: MapFont,
): void {
  const { title, signalName, annotation } = marker;
  const { width, height, isDetailed } = label;
  const left = center.x + label.x;
  const top = center.y + label.y;
  if (label.hasBackground) {
    const rect = { x: left - 2, y: top, width: width + 4, height };
    canvas.drawRRect({ rect, rx: 3, ry: 3 }, PAINTS.background);
  }
  const lineHeight = LINE_HEIGHT * font.size;
  const x = left + (width - measureText(getHeadline(marker, isDetailed), font)) / 2;
  const y = top + lineHeight / 2;
  const isMissing = marker.status === 'missing' || marker.status === 'skipped';
  drawText(canvas, title, { x, y }, isMissing ? PAINTS.labelSecondary : PAINTS.label, font);
  if (!isDetailed) return;
  const signalStart = { x: x + measureText(`${title} `, font), y };
  if (signalName) drawText(canvas, signalName, signalStart, PAINTS.labelSecondary, font);
  if (!annotation) return;
  const start = { x: left + (width - measureText(annotation, font)) / 2, y: y + lineHeight };
  const paint = marker.haloScale > 1 ? PAINTS.accent : PAINTS.labelSecondary;
  drawText(canvas, annotation, start, paint, font);
}

/** Draws the markers in view. Failed dots go last, so that nothing hides them. */
export function drawMarkers(
  canvas: SkCanvas,
  frame: MapFrame,
  projection: Projection,
  { markers, labels, dotRadius }: LabelLayout,
  font: MapFont | null,
): void {
  const bounds = inflateRect(frame.area, CULLING_MARGIN);
  const visibleItems = markers
    .map((marker, index) => ({
      marker,
      center: projectPosition(projection, marker),
      label: labels[index],
    }))
    .filter(({ center }) => containsVector(bounds, center));
  for (const { marker, center } of visibleItems) drawHalo(canvas, marker, center, dotRadius);
  for (const { marker, center } of visibleItems) {
    if (marker.status !== 'fail') drawDot(canvas, marker.status, center, dotRadius);
  }
  for (const { marker, center, label } of visibleItems) {
    if (label && font) drawLabel(canvas, marker, center, label, font);
  }
  for (const { marker, center } of visibleItems) {
    if (marker.status === 'fail') drawDot(canvas, marker.status, center, dotRadius);
  }
}

/** The ring has its own centre, because it glides to a newly selected dot. */
export function drawSelection(
  canvas: SkCanvas,
  marker: Marker,
  centers: { dot: Vector; ring: Vector },
  { dotRadius, selectedLabel }: LabelLayout,
  font: MapFont | null,
): void {
  const { dot, ring } = centers;
  canvas.drawCircle(dot.x, dot.y, dotRadius + 2, PAINTS.background);
  drawHalo(canvas, marker, dot, dotRadius);
  if (marker.status === 'defined') canvas.drawCircle(dot.x, dot.y, dotRadius * 0.72, PAINTS.accent);
  else drawDot(canvas, marker.status, dot, dotRadius);
  const ringPaint = marker.haloScale > 1 ? PAINTS.ringAroundHalo : PAINTS.ring;
  canvas.drawCircle(ring.x, ring.y, getRingRadius(marker, dotRadius), ringPaint);
  // The selected label is never dimmed, whatever its status.
  if (selectedLabel && font)
    drawLabel(canvas, { ...marker, status: 'defined' }, dot, selectedLabel, font);
}
