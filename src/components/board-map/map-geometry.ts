import { POSITION_DIGIT_COUNT } from '../../domain/field-limits';
// Every function in a 'worklet' file runs on the UI thread too. Worklets are not hoisted, so each
// is declared before its first use.
//
// A `Position` is a fraction of the outline from its top-left corner, seen from the top, on both
// sides. A `Vector` or `Rect` is in screen points from the top-left corner of the map's view.

import type { Outline, Side } from '../../domain/types';

export interface Vector {
  x: number;
  y: number;
}

export type Position = Vector;

export interface Size {
  width: number;
  height: number;
}

export type Rect = Vector & Size;

/** What stays constant during a gesture. */
export interface MapFrame extends Outline {
  /** The part of the view that the board may cover. */
  area: Rect;
  /** Screen points per millimetre at zoom 1. */
  fitScale: number;
  isMirrored: boolean;
}

export interface Viewport {
  zoom: number;
  /** The position at the centre of the area. */
  centerX: number;
  centerY: number;
}

/** The whole board on the screen, which exceeds the area when zoomed. */
export interface Projection extends Rect {
  isMirrored: boolean;
}

export const FIT_VIEWPORT: Viewport = { zoom: 1, centerX: 0.5, centerY: 0.5 };

const RULER_INSETS = { left: 30, top: 24, right: 8, bottom: 4 };
const OUTLINE_INSETS = { left: 1, top: 1, right: 1, bottom: 1 };
/** Screen points per millimetre at which 0.5 mm pads are a finger apart. */
const MAX_SCALE = 90;
const MIN_ZOOM_LIMIT = 4;
/** How far a zoomed board pans past its edge, so that a dot on the edge shows whole. */
const OVERSCROLL = 20;
const POSITION_PRECISION = 10 ** POSITION_DIGIT_COUNT;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function computeFrame(
  size: Size,
  { outlineWidth, outlineHeight }: Outline,
  options: { side: Side; hasRulers: boolean },
): MapFrame {
  const { left, top, right, bottom } = options.hasRulers ? RULER_INSETS : OUTLINE_INSETS;
  const width = Math.max(1, size.width - left - right);
  const height = Math.max(1, size.height - top - bottom);
  return {
    area: { x: left, y: top, width, height },
    outlineWidth,
    outlineHeight,
    fitScale: Math.min(width / outlineWidth, height / outlineHeight),
    isMirrored: options.side === 'bottom',
  };
}

function clampZoom(frame: MapFrame, zoom: number): number {
  return clamp(zoom, 1, Math.max(MIN_ZOOM_LIMIT, MAX_SCALE / frame.fitScale));
}

function clampCenter(center: number, boardLength: number, areaLength: number): number {
  const range = Math.max(0, boardLength - areaLength) / 2 / boardLength;
  const overscroll = clamp((boardLength - areaLength) / 2, 0, OVERSCROLL) / boardLength;
  return clamp(center, 0.5 - range - overscroll, 0.5 + range + overscroll);
}

/** Keeps the board in view, and centred on an axis along which it fits. */
function clampViewport(frame: MapFrame, viewport: Viewport): Viewport {
  const zoom = clampZoom(frame, viewport.zoom);
  const scale = frame.fitScale * zoom;
  return {
    zoom,
    centerX: clampCenter(viewport.centerX, frame.outlineWidth * scale, frame.area.width),
    centerY: clampCenter(viewport.centerY, frame.outlineHeight * scale, frame.area.height),
  };
}

export function computeProjection(frame: MapFrame, viewport: Viewport): Projection {
  const { area, isMirrored } = frame;
  const { zoom, centerX, centerY } = clampViewport(frame, viewport);
  const width = frame.outlineWidth * frame.fitScale * zoom;
  const height = frame.outlineHeight * frame.fitScale * zoom;
  return {
    x: area.x + area.width / 2 - (isMirrored ? 1 - centerX : centerX) * width,
    y: area.y + area.height / 2 - centerY * height,
    width,
    height,
    isMirrored,
  };
}

export function projectPosition(projection: Projection, { x, y }: Position): Vector {
  return {
    x: projection.x + (projection.isMirrored ? 1 - x : x) * projection.width,
    y: projection.y + y * projection.height,
  };
}

/** The inverse of `projectPosition`. Outside the board, the result is outside 0 to 1. */
export function unprojectVector(projection: Projection, { x, y }: Vector): Position {
  const fraction = (x - projection.x) / projection.width;
  return {
    x: projection.isMirrored ? 1 - fraction : fraction,
    y: (y - projection.y) / projection.height,
  };
}

/** Returns the nearest position on the board, with the 5 decimals that are stored. */
export function normalizePosition({ x, y }: Position): Position {
  return {
    x: Math.round(clamp(x, 0, 1) * POSITION_PRECISION) / POSITION_PRECISION,
    y: Math.round(clamp(y, 0, 1) * POSITION_PRECISION) / POSITION_PRECISION,
  };
}

/** Returns the viewport at `zoom` that shows `anchor` at `target`, as far as panning allows. */
export function anchorViewport(
  frame: MapFrame,
  zoom: number,
  anchor: Position,
  target: Vector,
): Viewport {
  const { area } = frame;
  const scale = frame.fitScale * clampZoom(frame, zoom);
  const offsetX = (area.x + area.width / 2 - target.x) / (frame.outlineWidth * scale);
  const offsetY = (area.y + area.height / 2 - target.y) / (frame.outlineHeight * scale);
  return clampViewport(frame, {
    zoom,
    centerX: anchor.x + (frame.isMirrored ? -offsetX : offsetX),
    centerY: anchor.y + offsetY,
  });
}

export function getDistance(from: Vector, to: Vector): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** A negative `margin` shrinks the rectangle. */
export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function containsVector(rect: Rect, { x, y }: Vector): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function intersectRects(first: Rect, second: Rect): Rect {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    width: Math.min(first.x + first.width, second.x + second.width) - x,
    height: Math.min(first.y + first.height, second.y + second.height) - y,
  };
}

export function getCornerRadius({ width, height }: Size): number {
  return Math.min(clamp(Math.max(width, height) * 0.03, 3, 16), Math.min(width, height) / 4);
}

/** Returns the viewport that centres `position`, or null when it is already well in view. */
export function revealPosition(
  frame: MapFrame,
  viewport: Viewport,
  position: Position,
): Viewport | null {
  const { zoom } = viewport;
  const center = projectPosition(computeProjection(frame, viewport), position);
  if (zoom === 1 || containsVector(inflateRect(frame.area, -OVERSCROLL), center)) return null;
  return clampViewport(frame, { zoom, centerX: position.x, centerY: position.y });
}
