import { STATUS_LABELS } from '../../components/StatusIcon';
import type { ComparedPoint } from '../../domain/comparison';
import { appendUnit } from '../../domain/decimal-format';
import { formatAbsoluteDifference, formatPercentDifference } from '../../domain/difference-format';
import { getStatus } from '../../domain/measured-points';
import type { MeasuredPoint } from '../../domain/measured-points';
import type { Side } from '../../domain/types';
import { formatValueWithUnit } from '../capture/capture-state';

export const SIDE_NAMES: Record<Side, string> = { top: 'Top side', bottom: 'Bottom side' };

/** Returns "3.471 V", "OL", "Skipped" or "Missing". */
export function formatMeasurement(measured: MeasuredPoint): string {
  return formatValueWithUnit(measured) || STATUS_LABELS[getStatus(measured)];
}

/** Returns "+0.159 V", or '' without a difference. */
export function formatAbsoluteChange({ current, difference }: ComparedPoint): string {
  if (!difference) return '';
  return appendUnit(formatAbsoluteDifference(difference.absolute), current.point.unit);
}

/** Returns "+4.8%", or '' without a difference or against a baseline of 0. */
export function formatPercentChange({ difference }: ComparedPoint): string {
  const percent = difference?.percent ?? null;
  return percent === null ? '' : `${formatPercentDifference(percent)}%`;
}

/** Returns "+0.159 V · +4.8%", or the reason why there is no difference. */
export function describeChange(compared: ComparedPoint): string {
  const { current, baseline, difference } = compared;
  if (difference) {
    return [formatAbsoluteChange(compared), formatPercentChange(compared)]
      .filter(Boolean)
      .join(' · ');
  }
  if (!baseline) return 'New point';
  if (current.result === 'missing' || baseline.result === 'missing') return 'Not compared';
  return current.reading?.overRange || baseline.reading?.overRange ? 'Over range' : 'Units differ';
}
