import { formatCount } from '../../domain/text';
import type { Baseline } from '../../storage/baseline';

/** Tells the user why a session has no baseline values. */
export function describeUnavailableBaseline(
  baseline: Exclude<Baseline, { kind: 'available' }>,
): string {
  switch (baseline.kind) {
    case 'none':
      return 'This board has no baseline yet. Complete a good run and adopt it.';
    case 'self':
      return 'This session is the baseline. Later sessions are compared with it.';
    case 'sourceAbsent':
      return 'The session that this one was cloned from is not on this device.';
    case 'sourceUnsealed':
      return `This session was cloned from “${baseline.title}”, which is not sealed on this device.`;
    case 'failed':
      return `“${baseline.title}” failed its integrity check, so its values are not used.`;
  }
}

export function describeReferences(referenceCount: number): string {
  return `Referenced by ${formatCount(referenceCount, 'later session')}`;
}
