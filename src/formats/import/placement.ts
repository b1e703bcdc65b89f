import { MAX_OUTLINE_MM, POSITION_DIGIT_COUNT } from '../../domain/field-limits';
import type { Board, Outline, TestPoint } from '../../domain/types';
import type { PointRow } from './point-table';

// CAD coordinates are millimetres with Y up. Point positions are fractions with Y down.

export type PartPosition = Pick<PointRow, 'xMm' | 'yMm' | 'side'>;

/** An outline and the CAD coordinates of its top-left corner. */
export interface CadFrame extends Outline {
  cadOriginX: number;
  cadOriginY: number;
}

interface Coordinates {
  x: number;
  y: number;
}

interface Interval {
  min: number;
  max: number;
}

const MIN_MARGIN_MM = 2;
const MARGIN_SHARE = 0.04;
/** A smaller gap never separates parked parts from the board. */
const MIN_OUTLIER_GAP_MM = 50;
const ROUNDING_STEPS = 10 ** POSITION_DIGIT_COUNT;

/**
 * Returns the frame in which the file's `parts` are placed on `board`, or null when they have no
 * coordinates or span more than the largest outline.
 */
export function planFrame(
  board: Board,
  activePoints: readonly TestPoint[],
  parts: readonly PartPosition[],
  flipsBottomX: boolean,
): CadFrame | null {
  const coordinates = parts.flatMap((part) => getCoordinates(part, flipsBottomX) ?? []);
  if (coordinates.length === 0) return null;
  const storedFrame = getStoredFrame(board, activePoints);
  if (storedFrame) return storedFrame;
  const box = findBoundingBox(coordinates);
  if (hasPlacedPoints(activePoints)) return centerFrame(board, box);
  const [width, height] = [box.x.max - box.x.min, box.y.max - box.y.min];
  const margin = Math.max(MIN_MARGIN_MM, MARGIN_SHARE * Math.max(width, height));
  const outline = {
    outlineWidth: Math.ceil(width + 2 * margin),
    outlineHeight: Math.ceil(height + 2 * margin),
  };
  const fitsLimit =
    outline.outlineWidth <= MAX_OUTLINE_MM && outline.outlineHeight <= MAX_OUTLINE_MM;
  return fitsLimit ? centerFrame(outline, box) : null;
}

/** Returns null for a part without coordinates or outside the outline. */
export function placePart(
  part: PartPosition,
  frame: CadFrame,
  flipsBottomX: boolean,
): Coordinates | null {
  const coordinates = getCoordinates(part, flipsBottomX);
  if (!coordinates) return null;
  const x = roundCoordinate((coordinates.x - frame.cadOriginX) / frame.outlineWidth);
  const y = roundCoordinate((frame.cadOriginY - coordinates.y) / frame.outlineHeight);
  return x >= 0 && x <= 1 && y >= 0 && y <= 1 ? { x, y } : null;
}

/** Tells whether the file appears to negate the X of its bottom side, as KiCad optionally does. */
export function detectNegatedBottomX(
  board: Board,
  activePoints: readonly TestPoint[],
  parts: readonly PartPosition[],
): boolean {
  const bottomParts = parts.filter(({ side, xMm }) => side === 'bottom' && xMm !== null);
  const otherParts = parts.filter(({ side }) => side !== 'bottom');
  const frame = getStoredFrame(board, activePoints) ?? planFrame(board, [], otherParts, false);
  if (!frame) return bottomParts.length > 0 && bottomParts.every(({ xMm }) => Number(xMm) <= 0);
  const flippedCount = bottomParts.filter((part) => placePart(part, frame, true)).length;
  const unflippedCount = bottomParts.filter((part) => placePart(part, frame, false)).length;
  // Around a central origin both fit, and the file is taken as written.
  return flippedCount > bottomParts.length / 2 && unflippedCount < flippedCount / 4;
}

function hasPlacedPoints(points: readonly TestPoint[]): boolean {
  return points.some(({ x }) => x !== null);
}

/** Without placed points there is nothing to align with, so a stored origin does not bind. */
function getStoredFrame(board: Board, activePoints: readonly TestPoint[]): CadFrame | null {
  const { outlineWidth, outlineHeight, cadOriginX, cadOriginY } = board;
  if (cadOriginX === null || cadOriginY === null || !hasPlacedPoints(activePoints)) return null;
  return { outlineWidth, outlineHeight, cadOriginX, cadOriginY };
}

function getCoordinates(
  { xMm, yMm, side }: PartPosition,
  flipsBottomX: boolean,
): Coordinates | null {
  if (xMm === null || yMm === null) return null;
  return { x: flipsBottomX && side === 'bottom' ? -xMm : xMm, y: yMm };
}

function centerFrame(
  { outlineWidth, outlineHeight }: Outline,
  box: Record<'x' | 'y', Interval>,
): CadFrame {
  return {
    outlineWidth,
    outlineHeight,
    cadOriginX: roundCoordinate((box.x.min + box.x.max - outlineWidth) / 2),
    cadOriginY: roundCoordinate((box.y.min + box.y.max + outlineHeight) / 2),
  };
}

/** Leaves out parts that a gap wider than the board itself separates from the rest. */
function findBoundingBox(coordinates: Coordinates[]): Record<'x' | 'y', Interval> {
  // Unplaced parts often share one position, and must not outweigh the placed ones.
  const distinct = [...new Map(coordinates.map((part) => [`${part.x} ${part.y}`, part])).values()];
  const [xs, ys] = [sortAxis(distinct, 'x'), sortAxis(distinct, 'y')];
  const boardSize = 2 * Math.max(getInterquartileRange(xs), getInterquartileRange(ys));
  const maxGap = Math.max(MIN_OUTLIER_GAP_MM, boardSize);
  const [xRun, yRun] = [findCentralRun(xs, maxGap), findCentralRun(ys, maxGap)];
  const inliers = distinct.filter(
    ({ x, y }) => x >= xRun.min && x <= xRun.max && y >= yRun.min && y <= yRun.max,
  );
  return { x: getExtent(sortAxis(inliers, 'x')), y: getExtent(sortAxis(inliers, 'y')) };
}

function sortAxis(coordinates: Coordinates[], axis: 'x' | 'y'): number[] {
  return coordinates.map((part) => part[axis]).sort((left, right) => left - right);
}

function getExtent(sorted: number[]): Interval {
  return { min: sorted[0] ?? 0, max: sorted.at(-1) ?? 0 };
}

function getInterquartileRange(sorted: number[]): number {
  const quarterCount = Math.floor((sorted.length - 1) / 4);
  const { min, max } = getExtent(sorted.slice(quarterCount, sorted.length - quarterCount));
  return max - min;
}

/** Returns the values around the median that no gap over `maxGap` interrupts. */
function findCentralRun(sorted: number[], maxGap: number): Interval {
  const medianIndex = Math.floor(sorted.length / 2);
  let startIndex = 0;
  for (const [index, value] of sorted.entries()) {
    if (value - (sorted[index - 1] ?? value) <= maxGap) continue;
    if (index > medianIndex) return getExtent(sorted.slice(startIndex, index));
    startIndex = index;
  }
  return getExtent(sorted.slice(startIndex));
}

/** Rounds to 5 decimals. Adding 0 turns -0 into 0. */
function roundCoordinate(value: number): number {
  return Math.round(value * ROUNDING_STEPS) / ROUNDING_STEPS + 0;
}
