import type { BulkEdit } from '../../domain/point-bulk-edit';
import { listPointErrors } from '../../domain/point-definition';
import type { PointError } from '../../domain/point-definition';
import type { DecimalSeparator } from '../../domain/quantity';
import type { Limits, Side, TestPoint } from '../../domain/types';
import { BLANK_LIMITS, createLimitsValues, parseLimitsValues } from './limits-form';
import type { LimitsFormValues } from './limits-form';
import { BLANK_POINT } from './point-form';

/** Each kind of edit shows and reads only its own fields. */
export interface BulkFormValues extends LimitsFormValues {
  side: Side;
  scope: 'withoutLimits' | 'all';
  unconvertible: 'skip' | 'relabel';
}

const DEFAULT_TOLERANCE_PERCENT = 5;

export function createBulkValues(kind: BulkEdit['kind'], firstPoint?: TestPoint): BulkFormValues {
  return {
    ...createLimitsValues({
      ...BLANK_LIMITS,
      unit: firstPoint?.unit ?? BLANK_LIMITS.unit,
      tolValue: kind === 'netName' ? DEFAULT_TOLERANCE_PERCENT : null,
    }),
    side: firstPoint?.side === 'bottom' ? 'top' : 'bottom',
    scope: 'withoutLimits',
    unconvertible: 'skip',
  };
}

export function parseBulkValues(
  kind: BulkEdit['kind'],
  values: BulkFormValues,
  decimalSeparator: DecimalSeparator,
): { edit: BulkEdit; errors: PointError[] } {
  const { unit, side, scope, unconvertible } = values;
  const { limits, errors } = parseLimitsValues(values, BLANK_LIMITS, decimalSeparator);
  switch (kind) {
    case 'side':
      return { edit: { kind, side }, errors: [] };
    case 'unit':
      return {
        edit: { kind, unit, unconvertible },
        errors: listLimitsErrors({ ...limits, tolType: 'none' }),
      };
    case 'limits':
      return { edit: { kind, limits }, errors: [...errors, ...listLimitsErrors(limits)] };
    case 'netName':
      return {
        edit: { kind, tolerancePercent: limits.tolValue ?? 0, scope },
        // The nominal comes from each net name, so any non-zero one serves to check the tolerance.
        errors: [...errors, ...listLimitsErrors({ ...limits, nominal: 1 })],
      };
  }
}

function listLimitsErrors(limits: Limits): PointError[] {
  return listPointErrors({ ...BLANK_POINT, ...limits }).filter(({ field }) => field in limits);
}
