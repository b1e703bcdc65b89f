import type { TestPoint } from './types';

/**
 * Moves `pointId` to `toIndex` among the sorted `points`, and returns them all. The existing `order`
 * values are reused, so only the points between the two indexes change unless values repeat.
 */
export function reorderPoints(
  points: readonly TestPoint[],
  pointId: string,
  toIndex: number,
): TestPoint[] {
  const moved = points.filter(({ id }) => id === pointId);
  const reordered = points.filter(({ id }) => id !== pointId);
  reordered.splice(Math.max(0, toIndex), 0, ...moved);
  let order = -Infinity;
  return reordered.map((point, index) => {
    order = Math.max(order + 1, points[index]?.order ?? 0);
    return order === point.order ? point : { ...point, order };
  });
}

/** Returns the `order` that puts a point after all of `points`. */
export function getNextOrder(points: readonly TestPoint[]): number {
  return points.reduce((nextOrder, { order }) => Math.max(nextOrder, order + 1), 0);
}
