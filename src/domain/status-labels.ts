import type { ResultCounts, Status } from './measured-points';
import type { Result } from './types';

/** 'noFailures' is the grey mark beside a fail count of zero. */
export type StatusMark = Status | 'noFailures';

export const STATUS_LABELS: Record<Status, string> = {
  pass: 'Pass',
  fail: 'Fail',
  missing: 'Missing',
  skipped: 'Skipped',
  recorded: 'Recorded',
};

/** The recorded count shows only above zero. */
export function listShownResults(counts: ResultCounts): Result[] {
  return counts.recorded > 0
    ? ['pass', 'fail', 'missing', 'recorded']
    : ['pass', 'fail', 'missing'];
}

export function getCountMark(result: Result, counts: ResultCounts): StatusMark {
  return result === 'fail' && counts.fail === 0 ? 'noFailures' : result;
}

/** Returns "11 pass, 2 fail, 11 missing". */
export function describeCounts(counts: ResultCounts): string {
  return listShownResults(counts)
    .map((result) => `${counts[result]} ${result}`)
    .join(', ');
}
