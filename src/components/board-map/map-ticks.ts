'worklet';

import { projectPosition, unprojectVector } from './map-geometry';
import type { MapFrame, Projection, Rect } from './map-geometry';

export interface Tick {
  millimetres: number;
  /** The screen coordinate along the tick's axis. */
  offset: number;
  isMajor: boolean;
}

const TICKS_PER_MAJOR = 5;
const DEFAULT_GRID_STEP = 10;
// Pitches are screen points between major ticks.
const MIN_GRID_PITCH = 8;
const MAX_GRID_PITCH = 300;
const MIN_RULER_PITCH = 40;
/** In tick intervals. Keeps the tick on the board's edge despite rounding errors. */
const EDGE_TOLERANCE = 1e-6;

/** Returns the millimetres between major grid lines: 10, or another power of ten if unreadable. */
export function getGridStep(pointsPerMillimetre: number): number {
  let step = DEFAULT_GRID_STEP;
  while (step * pointsPerMillimetre < MIN_GRID_PITCH) step *= 10;
  while (step * pointsPerMillimetre > MAX_GRID_PITCH) step /= 10;
  return step;
}

/** Returns the millimetres between ruler labels, from the 1-2-5 series. */
export function getRulerStep(pointsPerMillimetre: number): number {
  const minStep = MIN_RULER_PITCH / pointsPerMillimetre;
  const decade = 10 ** Math.floor(Math.log10(minStep));
  return decade * ([1, 2, 5].find((factor) => factor * decade >= minStep) ?? 10);
}

/** Returns the ticks along `axis` that lie in `visible`, a part of the projected board. */
export function listTicks(
  frame: MapFrame,
  projection: Projection,
  visible: Rect,
  axis: 'x' | 'y',
  majorStep: number,
): Tick[] {
  const step = majorStep / TICKS_PER_MAJOR;
  const stepCount = (axis === 'x' ? frame.outlineWidth : frame.outlineHeight) / step;
  const farCorner = { x: visible.x + visible.width, y: visible.y + visible.height };
  const start = unprojectVector(projection, visible)[axis] * stepCount;
  const end = unprojectVector(projection, farCorner)[axis] * stepCount;
  const firstIndex = Math.max(0, Math.ceil(Math.min(start, end) - EDGE_TOLERANCE));
  const ticks: Tick[] = [];
  for (let index = firstIndex; index <= Math.max(start, end) + EDGE_TOLERANCE; index += 1) {
    const fraction = index / stepCount;
    ticks.push({
      millimetres: index * step,
      offset: projectPosition(projection, { x: fraction, y: fraction })[axis],
      isMajor: index % TICKS_PER_MAJOR === 0,
    });
  }
  return ticks;
}

/** Returns at most 3 significant digits, or 4 from 1000: "24", "0.25", "68.6", "1250". */
export function formatMillimetres(millimetres: number): string {
  const fractionDigits = millimetres < 10 ? 2 : millimetres < 100 ? 1 : 0;
  return String(Number(millimetres.toFixed(fractionDigits)));
}
