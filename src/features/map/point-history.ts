import { getValueInUnit } from '../../domain/comparison';
import { getBounds } from '../../domain/limits';
import { listMeasuredPoints } from '../../domain/measured-points';
import type { MeasuredPoint } from '../../domain/measured-points';
import { matchPoints } from '../../domain/point-matching';
import { formatCount } from '../../domain/text';
import type { SessionContent, TestPoint } from '../../domain/types';
import { areUnitsConvertible, convertValue } from '../../domain/units';

/** A finished session, reduced to the counterparts of the points on screen. */
export interface HistorySession {
  id: string;
  title: string;
  finishedAt: string;
  counterparts: Map<string, MeasuredPoint>;
}

export interface BoardHistory {
  /** Oldest first. */
  sessions: HistorySession[];
  /** Finished sessions that failed verification, and so supply no readings. */
  failedSessionCount: number;
}

export interface HistoryEntry {
  session: HistorySession;
  /** With the unit, limits and result that it had in that session. */
  measured: MeasuredPoint;
  /** In the unit of the point on screen; null for OL. */
  value: number | null;
}

export interface PointHistory {
  entries: HistoryEntry[];
  /** What the chart leaves out or could misrepresent, in the user's words. */
  caveats: string[];
}

export function createHistorySession(
  points: readonly TestPoint[],
  content: SessionContent,
): HistorySession {
  const { id, title, startedAt, completedAt, pointSnapshot } = content.session;
  const measuredByPoint = new Map(listMeasuredPoints(content).map((item) => [item.point, item]));
  const counterparts = new Map<string, MeasuredPoint>();
  for (const [pointId, match] of matchPoints(points, pointSnapshot)) {
    const measured = measuredByPoint.get(match);
    if (measured && measured.result !== 'missing') counterparts.set(pointId, measured);
  }
  return { id, title, finishedAt: completedAt ?? startedAt, counterparts };
}

export function getPointHistory(history: BoardHistory, point: TestPoint): PointHistory {
  const allEntries = history.sessions.flatMap((session) => {
    const measured = session.counterparts.get(point.id);
    return measured ? [{ session, measured, value: getValueInUnit(measured, point.unit) }] : [];
  });
  const entries = allEntries.filter(
    ({ measured, value }) =>
      value !== null || (measured.reading?.overRange && isSameQuantity(measured.point, point)),
  );
  const omittedCount = allEntries.length - entries.length;
  const pastPoints = entries.map(({ measured }) => measured.point);
  const otherSignals = new Set(pastPoints.map(({ signalName }) => signalName));
  otherSignals.delete(point.signalName);
  const signalNames = [...otherSignals].map((name) => name || 'no name').join(', ');
  const caveats = [
    pastPoints.some((pastPoint) => !hasSameBounds(pastPoint, point)) &&
      'The limits have changed. Each dot keeps the result it had under its own limits.',
    otherSignals.size > 0 && `Includes readings under another signal name: ${signalNames}.`,
    omittedCount > 0 && `Not shown: ${formatCount(omittedCount, 'reading')} in another unit.`,
    history.failedSessionCount > 0 &&
      `Not shown: ${formatCount(history.failedSessionCount, 'session')} that failed the integrity check.`,
  ];
  return { entries, caveats: caveats.filter((caveat) => caveat !== false) };
}

function isSameQuantity(first: TestPoint, second: TestPoint): boolean {
  return areUnitsConvertible(first.unit, second.unit);
}

function hasSameBounds(first: TestPoint, second: TestPoint): boolean {
  const firstBounds = getBounds(first);
  const secondBounds = getBounds(second);
  return (['min', 'max'] as const).every((name) => {
    const limit = firstBounds[name];
    const converted = limit && convertValue(limit.toNumber(), first.unit, second.unit);
    return converted === (secondBounds[name]?.toNumber() ?? null);
  });
}
