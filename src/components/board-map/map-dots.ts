import { getStatus } from '../../domain/measured-points';
import type { MeasuredPoint, Status } from '../../domain/measured-points';
import type { TestPoint } from '../../domain/types';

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
