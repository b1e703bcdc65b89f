import type { ComparedPoint } from '../../domain/comparison';
import { getStatus } from '../../domain/measured-points';
import type { MeasuredPoint, Status } from '../../domain/measured-points';
import type { Side, TestPoint } from '../../domain/types';

export interface MapDot {
  point: Pick<TestPoint, 'id' | 'refDes' | 'signalName' | 'side' | 'x' | 'y'>;
  /** 'defined': a point shown without a session. */
  status: Status | 'defined';
}

export function createPointDots(points: readonly MapDot['point'][]): MapDot[] {
  return points.map((point) => ({ point, status: 'defined' }));
}

export function createResultDots(measuredPoints: readonly MeasuredPoint[]): MapDot[] {
  return measuredPoints.map((measured) => ({ point: measured.point, status: getStatus(measured) }));
}

/** Returns the `shifts` of `BoardMap`, for the points that have a normalized difference. */
export function createShifts(comparedPoints: readonly ComparedPoint[]): Map<string, number> {
  const shifts = new Map<string, number>();
  for (const { current, difference } of comparedPoints) {
    const shift = difference?.normalizedDifference ?? null;
    if (shift !== null) shifts.set(current.point.id, shift);
  }
  return shifts;
}

/** Returns the top, unless only the bottom has placed dots. */
export function getDefaultSide(dots: readonly MapDot[]): Side {
  const placedDots = dots.filter(({ point }) => point.x !== null);
  const isTopEmpty = placedDots.every(({ point }) => point.side === 'bottom');
  return isTopEmpty && placedDots.length > 0 ? 'bottom' : 'top';
}
