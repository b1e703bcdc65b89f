import type { OnProgress, ReportProgress, YieldIfDue } from '../domain/progress';

/** A slice and the step that overruns it, such as verifying 500 readings, must stay under 100 ms. */
const TIME_SLICE_MS = 30;

/**
 * Returns a function to await between the steps of long work. It yields to the event loop once
 * `TIME_SLICE_MS` has passed since the last yield, so that touches and rendering can proceed.
 *
 * Android suspends timers while the app is in the background, and the work with them. Do not use
 * it on a path that must finish there, such as saving a reading.
 */
export function createYielder(): YieldIfDue {
  let sliceStartTime = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - sliceStartTime < TIME_SLICE_MS) return;
    await new Promise<void>((resolve) => {
      setTimeout(resolve, 0);
    });
    sliceStartTime = Date.now();
  };
}

/** Returns a function to await between steps, which calls `onProgress` and then yields if due. */
export function createProgressReporter(onProgress: OnProgress): ReportProgress {
  const yieldIfDue = createYielder();
  return (fraction) => {
    onProgress(fraction);
    return yieldIfDue();
  };
}
