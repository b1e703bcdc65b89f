import type { ComparedPoint } from '../../domain/comparison';
import { appendUnit } from '../../domain/decimal-format';
import {
  formatAbsoluteDifference,
  formatPercentDifference,
  formatShift,
} from '../../domain/difference-format';
import { getStatus } from '../../domain/measured-points';
import type { MeasuredPoint, Status } from '../../domain/measured-points';
import { formatBounds, formatValueWithUnit } from '../../domain/reading-format';
import type { TestPoint } from '../../domain/types';
import { areUnitsConvertible } from '../../domain/units';

export interface ComparedValue {
  status: Status;
  text: string;
}

/** The text of one comparison row. An absent figure is ''; an absent side is null. */
export interface ComparisonCells {
  point: TestPoint;
  baseline: ComparedValue | null;
  current: ComparedValue | null;
  change: string;
  percent: string;
  shift: string;
  /** What else differs between the two definitions of the point. */
  notice: string;
}

export function createComparedCells(compared: ComparedPoint): ComparisonCells {
  const { current, baseline, difference } = compared;
  const { percent = null, normalizedDifference = null } = difference ?? {};
  const hasTwoUnits = baseline !== null && baseline.point.unit !== current.point.unit;
  return {
    point: current.point,
    baseline: baseline && createComparedValue(baseline, hasTwoUnits ? baseline.point.unit : ''),
    current: createComparedValue(current, hasTwoUnits || !difference ? current.point.unit : ''),
    change: difference ? formatAbsoluteDifference(difference.absolute) : '',
    percent: percent === null ? '' : formatPercentDifference(percent),
    shift: normalizedDifference === null ? '' : formatShift(normalizedDifference),
    notice: baseline ? describeDefinitionChange(baseline.point, current.point) : '',
  };
}

export function createRemovedCells(measured: MeasuredPoint): ComparisonCells {
  const { point } = measured;
  const baseline = createComparedValue(measured, point.unit);
  return { point, baseline, current: null, change: '', percent: '', shift: '', notice: '' };
}

/** Returns the row as one spoken phrase. */
export function describeCells(cells: ComparisonCells): string {
  const { point, baseline, current, change, percent, notice } = cells;
  return [
    point.refDes,
    point.signalName,
    baseline ? `baseline ${baseline.text} ${baseline.status}` : 'not in the baseline',
    current ? `now ${current.text} ${current.status}` : 'removed',
    change && `change ${appendUnit(change, point.unit)}`,
    percent && `${percent}%`,
    notice,
  ]
    .filter(Boolean)
    .join(', ')
    .replace(/ +/g, ' ');
}

/** `shownUnit` is '' where the row states the unit once for both values. */
function createComparedValue(measured: MeasuredPoint, shownUnit: string): ComparedValue {
  return { status: getStatus(measured), text: formatValueWithUnit(measured, shownUnit) };
}

function describeDefinitionChange(baseline: TestPoint, current: TestPoint): string {
  const isConvertible = areUnitsConvertible(baseline.unit, current.unit);
  return [
    baseline.refDes !== current.refDes && `Was ${baseline.refDes}.`,
    baseline.signalName !== current.signalName && `Signal was ${baseline.signalName || 'unnamed'}.`,
    !isConvertible && 'The units differ, so there is no difference.',
    formatBounds(baseline) !== formatBounds(current) &&
      `Baseline limits: ${formatBounds(baseline)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
