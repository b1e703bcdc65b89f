import type { ComparedPoint } from '../../domain/comparison';
import { formatAbsoluteChange, formatPercentChange } from '../../domain/difference-format';
import { getStatus } from '../../domain/measured-points';
import type { MeasuredPoint } from '../../domain/measured-points';
import { formatValueWithUnit } from '../../domain/reading-format';
import { STATUS_LABELS } from '../../domain/status-labels';

/** Returns "3.471 V", "OL", "Skipped" or "Missing". */
export function formatMeasurement(measured: MeasuredPoint): string {
  return formatValueWithUnit(measured) || STATUS_LABELS[getStatus(measured)];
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
