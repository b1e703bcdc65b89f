import { countResults, formatPointName, listMeasuredPoints } from './measured-points';
import type { ResultCounts } from './measured-points';
import type { Result, SessionContent, SessionHeader } from './types';

/** What lists show of a session without loading its snapshot. Derived, and never in a file. */
export interface SessionSummary {
  counts: ResultCounts;
  /** The first `MAX_FAILED_NAME_COUNT` failed points. */
  failedPointNames: string[];
  /** One result per point in measuring order; empty above `MAX_STRIP_POINT_COUNT` points. */
  stripResults: Result[];
  /** Time of the newest reading, or the start time. */
  editedAt: string;
}

export type SessionListItem = SessionHeader & { summary: SessionSummary };

const MAX_FAILED_NAME_COUNT = 4;
const MAX_STRIP_POINT_COUNT = 32;

export function summarizeSession(content: SessionContent): SessionSummary {
  const measuredPoints = listMeasuredPoints(content);
  return {
    counts: countResults(measuredPoints),
    failedPointNames: measuredPoints
      .filter(({ result }) => result === 'fail')
      .slice(0, MAX_FAILED_NAME_COUNT)
      .map(({ point }) => formatPointName(point)),
    stripResults:
      measuredPoints.length > MAX_STRIP_POINT_COUNT
        ? []
        : measuredPoints.map(({ result }) => result),
    editedAt: content.readings.reduce(
      (latest, { enteredAt }) => (enteredAt > latest ? enteredAt : latest),
      content.session.startedAt,
    ),
  };
}
