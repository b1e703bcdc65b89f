import { MONO_ADVANCE_RATIO } from '../../theme/typography';

import { clamp, inflateRect, projectPosition } from './map-geometry';
import type { MapFrame, Projection, Rect, Size, Vector } from './map-geometry';
import type { MapScene, Marker } from './map-markers';

/** `x` and `y` are relative to the dot's centre. */
export interface Label extends Rect {
  /** Also shows the signal name and the annotation. */
  isDetailed: boolean;
  /** Covers something or leaves the board, so it needs an opaque background. */
  hasBackground: boolean;
}

export interface CaptionedScene extends MapScene {
  caption: string;
}

/** Its caption is empty when a dot or a label needs the room. */
export interface LabelLayout extends CaptionedScene {
  dotRadius: number;
  /** One entry per marker; null for a hidden label. */
  labels: (Label | null)[];
  selectedLabel: Label | null;
}

/** Rectangles by grid cell, which keeps the layout linear in the number of dots. */
type RectIndex = Map<number, Rect[]>;

interface LayoutState {
  board: Projection;
  fontSize: number;
  allowsDetails: boolean;
  dotRects: RectIndex;
  labelRects: RectIndex;
}

export const LINE_HEIGHT = 1.25;
/** The size of the caption and the ruler labels. */
export const SMALL_FONT_SIZE = 9.5;

const ZOOM_STEP = 1.2;
const CELL_SIZE = 48;
/** More cells than a row has at the highest zoom. */
const CELL_KEY_STRIDE = 100_000;
const LABEL_GAP = 3;
/** How far a label with no other position may cross the board's bottom edge. */
const MAX_EDGE_EXCESS = 6;
const CAPTION_MARGIN = 14;
const MIN_DOT_RADIUS = 3;
/** With more failures than this, pinned labels would cover each other and the failed dots. */
const MAX_PINNED_FAILURE_COUNT = 24;
/** The mean distance between dots from which labels have room for details. */
const MIN_DETAILED_SPACING = 105;
/** On a board thinner than this, labels may leave the outline. */
const MIN_LABEL_BOUNDS = { width: 130, height: 70 };

/** Rounds `zoom` down to a step, so that a pinch lays the labels out a few times, not per frame. */
export function getLayoutZoom(zoom: number): number {
  return ZOOM_STEP ** Math.floor(Math.log(Math.max(1, zoom)) / Math.log(ZOOM_STEP));
}

export function getLabelFontSize({ area }: MapFrame): number {
  return clamp(Math.round(7 + area.width / 150), 10, 12);
}

export function getRingRadius(marker: Marker, dotRadius: number): number {
  return Math.max(dotRadius + 6, dotRadius * marker.haloScale + 4);
}

export function getHeadline(marker: Marker, isDetailed: boolean): string {
  return isDetailed && marker.signalName ? `${marker.title} ${marker.signalName}` : marker.title;
}

/** Returns the bottom-left corner of `board`, or null if `caption` does not fit the board. */
export function getCaptionRect(board: Rect, caption: string): Rect | null {
  const width = caption.length * MONO_ADVANCE_RATIO * SMALL_FONT_SIZE;
  if (width + 2 * CAPTION_MARGIN > board.width || board.height < 4 * CAPTION_MARGIN) return null;
  const y = board.y + board.height - CAPTION_MARGIN - SMALL_FONT_SIZE / 2;
  return { x: board.x + CAPTION_MARGIN, y, width, height: SMALL_FONT_SIZE };
}

function listCellKeys({ x, y, width, height }: Rect): number[] {
  const keys: number[] = [];
  for (let row = Math.floor(y / CELL_SIZE); row * CELL_SIZE <= y + height; row += 1) {
    for (let column = Math.floor(x / CELL_SIZE); column * CELL_SIZE <= x + width; column += 1) {
      keys.push(row * CELL_KEY_STRIDE + column);
    }
  }
  return keys;
}

function addRect(index: RectIndex, rect: Rect): void {
  for (const key of listCellKeys(rect)) {
    const cell = index.get(key);
    if (cell) cell.push(rect);
    else index.set(key, [rect]);
  }
}

function hasOverlap(index: RectIndex, rect: Rect): boolean {
  return listCellKeys(rect).some((key) =>
    index
      .get(key)
      ?.some(
        (other) =>
          other.x < rect.x + rect.width &&
          rect.x < other.x + other.width &&
          other.y < rect.y + rect.height &&
          rect.y < other.y + other.height,
      ),
  );
}

function isOccupied(state: LayoutState, rect: Rect): boolean {
  return hasOverlap(state.dotRects, rect) || hasOverlap(state.labelRects, rect);
}

function measureLabel(marker: Marker, isDetailed: boolean, fontSize: number): Size {
  const annotationLength = isDetailed ? marker.annotation.length : 0;
  const characterCount = Math.max(getHeadline(marker, isDetailed).length, annotationLength);
  return {
    width: characterCount * MONO_ADVANCE_RATIO * fontSize,
    height: (annotationLength > 0 ? 2 : 1) * LINE_HEIGHT * fontSize,
  };
}

/** Returns the rectangles that a label may take, best first: below its dot, then above it. */
function listCandidates(board: Size, center: Vector, clearance: number, size: Size): Rect[] {
  const overhangX = Math.max(0, MIN_LABEL_BOUNDS.width - board.width, size.width - board.width) / 2;
  const overhangY = Math.max(0, MIN_LABEL_BOUNDS.height - board.height) / 2;
  const maxX = board.width + overhangX - size.width - LABEL_GAP;
  const x = clamp(center.x - size.width / 2, LABEL_GAP - overhangX, maxX);
  const { width, height } = size;
  const below = { x, y: center.y + clearance + LABEL_GAP, width, height };
  const above = { x, y: center.y - clearance - LABEL_GAP - height, width, height };
  if (above.y < -overhangY) return [below];
  const excess = below.y + height - board.height - overhangY;
  if (excess <= 0) return [below, above];
  return excess <= MAX_EDGE_EXCESS ? [above, below] : [above];
}

function reserveLabel(state: LayoutState, rect: Rect, center: Vector, isDetailed: boolean): Label {
  const { x, y, width, height } = rect;
  const { board } = state;
  const isOnBoard = x >= 0 && y >= 0 && x + width <= board.width && y + height <= board.height;
  const hasBackground = !isOnBoard || isOccupied(state, rect);
  addRect(state.labelRects, { x: x - LABEL_GAP, y, width: width + 2 * LABEL_GAP, height });
  return { x: x - center.x, y: y - center.y, width, height, isDetailed, hasBackground };
}

/** Returns the label at a position where it overlaps nothing, or null. */
function placeFreeLabel(state: LayoutState, marker: Marker, clearance: number): Label | null {
  const center = projectPosition(state.board, marker);
  for (const isDetailed of state.allowsDetails ? [true, false] : [false]) {
    const size = measureLabel(marker, isDetailed, state.fontSize);
    const rect = listCandidates(state.board, center, clearance, size).find(
      (candidate) => !isOccupied(state, candidate),
    );
    if (rect) return reserveLabel(state, rect, center, isDetailed);
  }
  return null;
}

/** Returns a label that always shows. Without a free position, it covers dots rather than labels. */
function placePinnedLabel(state: LayoutState, marker: Marker, clearance: number): Label | null {
  const freeLabel = placeFreeLabel(state, marker, clearance);
  if (freeLabel) return freeLabel;
  const center = projectPosition(state.board, marker);
  const size = measureLabel(marker, false, state.fontSize);
  const candidates = listCandidates(state.board, center, clearance, size);
  const rect = candidates.find((candidate) => !hasOverlap(state.labelRects, candidate));
  const chosenRect = rect ?? candidates[0];
  return chosenRect ? reserveLabel(state, chosenRect, center, false) : null;
}

/** Sizes the dots and places the labels: the selected one, then failures, then those that fit. */
export function layoutLabels(frame: MapFrame, scene: CaptionedScene, zoom: number): LabelLayout {
  const { markers, selected } = scene;
  const width = frame.outlineWidth * frame.fitScale * zoom;
  const height = frame.outlineHeight * frame.fitScale * zoom;
  const board = { x: 0, y: 0, width, height, isMirrored: frame.isMirrored };
  const dotCount = Math.max(1, markers.length + (selected ? 1 : 0));
  // The second term applies to a strip, whose dots form a single row.
  const spacing = Math.max(
    Math.sqrt((width * height) / dotCount),
    Math.max(width, height) / dotCount,
  );
  // Dots keep one size at every zoom, except that crowded ones shrink rather than merge.
  const fullRadius = clamp(4.5 + frame.area.width / 130, 6, 10);
  const dotRadius = clamp(spacing * 0.22, MIN_DOT_RADIUS, fullRadius);
  const state: LayoutState = {
    board,
    fontSize: getLabelFontSize(frame),
    allowsDetails: spacing >= MIN_DETAILED_SPACING,
    dotRects: new Map(),
    labelRects: new Map(),
  };

  function reserveDot(index: RectIndex, marker: Marker, radius: number): void {
    const { x, y } = projectPosition(board, marker);
    addRect(index, inflateRect({ x, y, width: 0, height: 0 }, radius));
  }

  for (const marker of markers) reserveDot(state.dotRects, marker, dotRadius);
  let selectedLabel: Label | null = null;
  if (selected) {
    const ringRadius = getRingRadius(selected, dotRadius);
    selectedLabel = placePinnedLabel(state, selected, ringRadius);
    reserveDot(state.labelRects, selected, ringRadius);
  }
  const failureCount = markers.filter(({ status }) => status === 'fail').length;
  const placeFailedLabel =
    failureCount <= MAX_PINNED_FAILURE_COUNT ? placePinnedLabel : placeFreeLabel;
  const failedLabels = markers.map((marker) =>
    marker.status === 'fail' ? placeFailedLabel(state, marker, dotRadius * marker.haloScale) : null,
  );
  const labels = markers.map(
    (marker, index) =>
      failedLabels[index] ?? placeFreeLabel(state, marker, dotRadius * marker.haloScale),
  );
  const captionRect = getCaptionRect(board, scene.caption);
  const caption = captionRect && !isOccupied(state, captionRect) ? scene.caption : '';
  return { markers, selected, caption, dotRadius, labels, selectedLabel };
}
