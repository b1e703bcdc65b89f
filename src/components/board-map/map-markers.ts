import type { Side } from '../../domain/types';
import type { MapDot } from './map-dots';
import { getDistance, projectPosition } from './map-geometry';
import type { Position, Projection, Vector } from './map-geometry';

export type DotStatus = MapDot['status'];

/** What the map draws for all the dots at one position. */
export interface Marker extends Position {
  status: DotStatus;
  /** The halo's radius in dot radii; 1 without a halo. */
  haloScale: number;
  title: string;
  signalName: string;
  annotation: string;
}

export interface MapScene {
  /** Every placed dot of the side except the selected one. */
  markers: Marker[];
  /** Its status is the worst of the other dots at its position. */
  selected: Marker | null;
}

export interface SceneOptions {
  side: Side;
  selectedId: string | null;
  shifts?: ReadonlyMap<string, number>;
  annotations?: ReadonlyMap<string, string>;
}

export interface DotGroup extends Position {
  /** In the order given. */
  dots: MapDot[];
  worstDot: MapDot;
}

export const HIT_RADIUS = 22;

/** A shift takes the first level whose `maxShift` it does not exceed. */
export const HALO_LEVELS = [
  { maxShift: 0.25, scale: 1 },
  { maxShift: 0.5, scale: 1.5 },
  { maxShift: 1, scale: 2 },
  { maxShift: Infinity, scale: 2.7 },
];

const BEST_TO_WORST: DotStatus[] = ['defined', 'recorded', 'pass', 'skipped', 'missing', 'fail'];

export function getWorstStatus(first: DotStatus, second: DotStatus): DotStatus {
  return BEST_TO_WORST.indexOf(second) > BEST_TO_WORST.indexOf(first) ? second : first;
}

export function getHaloScale(shift: number): number {
  return HALO_LEVELS.find(({ maxShift }) => shift <= maxShift)?.scale ?? 1;
}

/** Returns the placed dots of `side`, grouped by position. */
export function groupDots(dots: readonly MapDot[], side: Side): DotGroup[] {
  const groups = new Map<string, DotGroup>();
  for (const dot of dots) {
    const { x, y } = dot.point;
    if (dot.point.side !== side || x === null || y === null) continue;
    const key = `${x},${y}`;
    const group = groups.get(key) ?? { x, y, dots: [], worstDot: dot };
    groups.set(key, group);
    group.dots.push(dot);
    const { status } = group.worstDot;
    if (getWorstStatus(status, dot.status) !== status) group.worstDot = dot;
  }
  return [...groups.values()];
}

/** The selected dot's own status has no effect on the scene, so that it can change cheaply. */
export function createScene(dots: readonly MapDot[], options: SceneOptions): MapScene {
  const { side, selectedId } = options;
  const otherDots = dots.filter(({ point }) => point.id !== selectedId);
  const markers = groupDots(otherDots, side).map((group) => createMarker(group, options));
  const selectedDots = dots.filter(({ point }) => point.id === selectedId);
  const [selectedGroup] = groupDots(selectedDots, side);
  if (!selectedGroup) return { markers, selected: null };
  const covered = markers.find(({ x, y }) => x === selectedGroup.x && y === selectedGroup.y);
  const status = covered?.status ?? 'defined';
  return { markers, selected: { ...createMarker(selectedGroup, options), status } };
}

function createMarker({ x, y, dots, worstDot }: DotGroup, options: SceneOptions): Marker {
  const { id, refDes, signalName } = worstDot.point;
  const shifts = dots.map(({ point }) => options.shifts?.get(point.id) ?? 0);
  return {
    x,
    y,
    status: worstDot.status,
    haloScale: getHaloScale(Math.max(...shifts)),
    title: dots.length > 1 ? `${refDes} (${dots.length})` : refDes,
    signalName,
    annotation: options.annotations?.get(id) ?? '',
  };
}

/**
 * Returns the id of the nearest dot within `HIT_RADIUS` of `tap`, or null. Of several dots at one
 * position it returns the worst, or the next one when one of them is selected.
 */
export function findTappedId(
  groups: readonly DotGroup[],
  projection: Projection,
  tap: Vector,
  selectedId: string | null,
): string | null {
  let nearest: DotGroup | null = null;
  let nearestDistance = HIT_RADIUS;
  for (const group of groups) {
    const distance = getDistance(tap, projectPosition(projection, group));
    if (distance > nearestDistance) continue;
    nearest = group;
    nearestDistance = distance;
  }
  if (!nearest) return null;
  const { dots, worstDot } = nearest;
  const selectedIndex = dots.findIndex(({ point }) => point.id === selectedId);
  const nextDot = selectedIndex < 0 ? undefined : dots[(selectedIndex + 1) % dots.length];
  return (nextDot ?? worstDot).point.id;
}

/** Returns whether both lists give the same scene for `selectedId`. */
export function areDotsEquivalent(
  first: readonly MapDot[],
  second: readonly MapDot[],
  selectedId: string | null,
): boolean {
  return (
    first.length === second.length &&
    first.every(({ point, status }, index) => {
      const other = second[index];
      if (!other || (status !== other.status && point.id !== selectedId)) return false;
      return point === other.point || arePointsEqual(point, other.point);
    })
  );
}

function arePointsEqual(first: MapDot['point'], second: MapDot['point']): boolean {
  const fields = ['id', 'refDes', 'signalName', 'side', 'x', 'y'] as const;
  return fields.every((field) => first[field] === second[field]);
}
