import { sortPoints } from './designators';
import type { Reading, Result, SessionContent, TestPoint } from './types';

/** A snapshot point joined with its reading. */
export interface MeasuredPoint {
  point: TestPoint;
  reading: Reading | undefined;
  result: Result;
}

/** What a status mark shows. 'skipped' counts as 'missing'. */
export type Status = Result | 'skipped';

export type ResultCounts = Record<Result, number>;

/** Returns one entry per snapshot point, in measuring order, with the stored result. */
export function listMeasuredPoints({ session, readings }: SessionContent): MeasuredPoint[] {
  const readingsByPointId = new Map(readings.map((reading) => [reading.testPointId, reading]));
  return sortPoints(session.pointSnapshot).map((point) => {
    const reading = readingsByPointId.get(point.id);
    return { point, reading, result: reading?.result ?? 'missing' };
  });
}

export function getStatus({ reading, result }: MeasuredPoint): Status {
  return reading?.skipped ? 'skipped' : result;
}

export function countResults(measuredPoints: readonly { result: Result }[]): ResultCounts {
  const counts = { pass: 0, fail: 0, missing: 0, recorded: 0 };
  for (const { result } of measuredPoints) counts[result] += 1;
  return counts;
}

export function getTotalCount({ pass, fail, missing, recorded }: ResultCounts): number {
  return pass + fail + missing + recorded;
}

/** Returns "TP2 +3V3", or "TP2" without a signal name. */
export function formatPointName({ refDes, signalName }: TestPoint): string {
  return `${refDes} ${signalName}`.trimEnd();
}
