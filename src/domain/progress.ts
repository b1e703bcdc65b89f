/** Awaited between the steps of long work, so that the caller can yield to the event loop. */
export type YieldIfDue = () => Promise<void>;

/** Receives the finished fraction of a long command, 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Called between batches with the finished fraction, 0 to 1. It may yield to the event loop. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Maps the progress of one phase to the interval from `start` to `end` of the whole. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => report(start + fraction * (end - start));
}
