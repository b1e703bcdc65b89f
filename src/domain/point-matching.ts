import { getDesignatorKey } from './designators';
import type { TestPoint } from './types';

/**
 * Pairs points one to one: by id first, then by designator among those left.
 * Returns the counterpart in `candidates` for each id of `points` that has one.
 */
export function matchPoints(
  points: readonly TestPoint[],
  candidates: readonly TestPoint[],
): Map<string, TestPoint> {
  const pointIds = new Set(points.map(({ id }) => id));
  const matches = new Map<string, TestPoint>();
  const unmatchedByDesignator = new Map<string, TestPoint>();
  for (const candidate of candidates) {
    if (pointIds.has(candidate.id)) matches.set(candidate.id, candidate);
    else unmatchedByDesignator.set(getDesignatorKey(candidate.refDes), candidate);
  }
  for (const point of points.filter(({ id }) => !matches.has(id))) {
    const key = getDesignatorKey(point.refDes);
    const candidate = unmatchedByDesignator.get(key);
    if (candidate) matches.set(point.id, candidate);
    unmatchedByDesignator.delete(key);
  }
  return matches;
}
