import type { MeasuredPoint } from './measured-points';
import { normalizeText } from './text';
import type { Result, TestPoint } from './types';

export type ReadingFilter = 'all' | 'failed' | 'missing';

const FILTER_RESULTS: Record<'failed' | 'missing', Result> = {
  failed: 'fail',
  missing: 'missing',
};

export function matchesFilter({ result }: MeasuredPoint, filter: ReadingFilter): boolean {
  return filter === 'all' || result === FILTER_RESULTS[filter];
}

/** True when the designator or the signal name contains `searchText`, ignoring case. */
export function matchesSearch(
  { refDes, signalName }: Pick<TestPoint, 'refDes' | 'signalName'>,
  searchText: string,
): boolean {
  const query = normalizeText(searchText).toUpperCase();
  return refDes.toUpperCase().includes(query) || signalName.toUpperCase().includes(query);
}

export function filterMeasuredPoints(
  points: readonly MeasuredPoint[],
  filter: ReadingFilter,
  searchText: string,
): MeasuredPoint[] {
  return points.filter(
    (measured) => matchesFilter(measured, filter) && matchesSearch(measured.point, searchText),
  );
}
