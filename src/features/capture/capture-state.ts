import { getDesignatorKey } from '../../domain/designators';
import { getStatus } from '../../domain/measured-points';
import type { MeasuredPoint, ResultCounts } from '../../domain/measured-points';
import { matchesFilter, matchesSearch } from '../../domain/reading-filter';
import type { ReadingFilter } from '../../domain/reading-filter';
import { formatValueWithUnit } from '../../domain/reading-format';
import type { Result } from '../../domain/types';
import type { SaveStatus } from './autosave';
import type { PointEdit } from './point-edit';

export interface Notice {
  tone: 'error' | 'info';
  text: string;
}

export interface CaptureState {
  /**
   * By point id, in measuring order. The selected point's current reading is in `edit` until the
   * selection moves, so that a key press copies nothing whose size depends on the point count.
   */
  points: ReadonlyMap<string, MeasuredPoint>;
  /** Null before the first load, and for a session without points. */
  edit: PointEdit | null;
  /** Includes `edit`. */
  counts: ResultCounts;
  filter: ReadingFilter;
  searchText: string;
  /** Not recomputed on a key press, which keeps the selected row under its filter. */
  visibleIds: readonly string[];
  /** Shown under the input until the next key or selection. */
  notice: Notice | null;
  saveStatus: SaveStatus;
  /** Time of the last commit since the screen opened. */
  savedAt: string | null;
}

export const INITIAL_CAPTURE_STATE: CaptureState = {
  points: new Map(),
  edit: null,
  counts: { pass: 0, fail: 0, missing: 0, recorded: 0 },
  filter: 'all',
  searchText: '',
  visibleIds: [],
  notice: null,
  saveStatus: 'saved',
  savedAt: null,
};

export function getSelectedId({ edit }: CaptureState): string | undefined {
  return edit?.entry.pointId;
}

export function getMeasuredPoint(state: CaptureState, pointId: string): MeasuredPoint | undefined {
  return getSelectedId(state) === pointId ? state.edit?.measured : state.points.get(pointId);
}

/** Returns every point with its current reading, in measuring order. */
export function listCurrentPoints({ points, edit }: CaptureState): MeasuredPoint[] {
  return [...points.values()].map((measured) =>
    measured.point.id === edit?.entry.pointId ? edit.measured : measured,
  );
}

/** `pinnedId` is listed even if it does not match. */
export function listVisibleIds(state: CaptureState, pinnedId?: string): string[] {
  return listCurrentPoints(state)
    .filter(
      (measured) =>
        measured.point.id === pinnedId ||
        (matchesFilter(measured, state.filter) && matchesSearch(measured.point, state.searchText)),
    )
    .map(({ point }) => point.id);
}

/** Returns the nearest visible point after or before the selected one. */
export function findAdjacentId(
  state: CaptureState,
  direction: 'next' | 'previous',
): string | undefined {
  const pointIds = [...state.points.keys()];
  if (direction === 'previous') pointIds.reverse();
  const visibleIds = new Set(state.visibleIds);
  const selectedIndex = pointIds.indexOf(getSelectedId(state) ?? '');
  return pointIds.slice(selectedIndex + 1).find((id) => visibleIds.has(id));
}

export function findByDesignator(
  points: readonly MeasuredPoint[],
  refDes: string,
): MeasuredPoint | undefined {
  const key = getDesignatorKey(refDes);
  return points.find(({ point }) => getDesignatorKey(point.refDes) === key);
}

/** A skipped point is missing, but the user has dealt with it. */
export function findFirstUnmeasuredId(points: readonly MeasuredPoint[]): string | undefined {
  return points.find((measured) => getStatus(measured) === 'missing')?.point.id;
}

/** Returns `counts` itself when the result is unchanged, so that its subscribers do not render. */
export function moveCount(counts: ResultCounts, from: Result, to: Result): ResultCounts {
  return from === to ? counts : { ...counts, [from]: counts[from] - 1, [to]: counts[to] + 1 };
}

/** Tells the user what is stored in place of the invalid text of `edit`. */
export function describeKeptReading({ text, measured }: PointEdit): string {
  const valueText = formatValueWithUnit(measured);
  const kept = valueText === '' ? `stays ${getStatus(measured)}` : `keeps ${valueText}`;
  return `“${text}” isn’t a valid reading, so ${measured.point.refDes} ${kept}.`;
}
