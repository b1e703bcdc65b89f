import { LIMIT_NUMBER_FIELDS, normalizeLimits } from './limits';
import { isSameDefinition } from './point-definition';
import { parseNetVoltage } from './point-net-name';
import { normalizeText } from './text';
import type { Limits, Side, TestPoint } from './types';
import { convertValue } from './units';

export type BulkEdit =
  /** `unconvertible` decides for the points whose numbers cannot be converted to `unit`. */
  | { kind: 'unit'; unit: string; unconvertible: 'skip' | 'relabel' }
  | { kind: 'limits'; limits: Limits }
  | { kind: 'side'; side: Side }
  /** `scope` 'withoutLimits' leaves out the points that already have limits. */
  | { kind: 'netName'; tolerancePercent: number; scope: 'withoutLimits' | 'all' };

export type SkipReason =
  'alreadySet' | 'hasLimits' | 'noVoltageInName' | 'notVoltageUnit' | 'notConvertible';

export type BulkOutcome =
  | { kind: 'changed'; point: TestPoint; edited: TestPoint }
  /** The units do not convert, so `edited` has the old numbers with the new unit. */
  | { kind: 'relabeled'; point: TestPoint; edited: TestPoint }
  | { kind: 'skipped'; point: TestPoint; reason: SkipReason };

/** Returns what `edit` does to `point`. The preview and the command both use it. */
export function applyBulkEdit(point: TestPoint, edit: BulkEdit): BulkOutcome {
  switch (edit.kind) {
    case 'unit':
      return applyUnit(point, normalizeText(edit.unit), edit.unconvertible);
    case 'limits':
      return applyFields(point, normalizeLimits(edit.limits));
    case 'side':
      return applyFields(point, { side: edit.side });
    case 'netName':
      if (edit.scope === 'withoutLimits' && point.tolType !== 'none') {
        return { kind: 'skipped', point, reason: 'hasLimits' };
      }
      return applyNetVoltage(point, edit.tolerancePercent);
  }
}

function applyFields(point: TestPoint, fields: Partial<TestPoint>): BulkOutcome {
  const edited = { ...point, ...fields };
  return isSameDefinition(point, edited)
    ? { kind: 'skipped', point, reason: 'alreadySet' }
    : { kind: 'changed', point, edited };
}

function applyUnit(point: TestPoint, unit: string, unconvertible: 'skip' | 'relabel'): BulkOutcome {
  const converted = convertLimits(point, unit);
  if (converted) return applyFields(point, converted);
  return unconvertible === 'skip'
    ? { kind: 'skipped', point, reason: 'notConvertible' }
    : { kind: 'relabeled', point, edited: { ...point, unit } };
}

/** Returns null if `limits` has a number that cannot be converted to `unit`. */
function convertLimits(limits: Limits, unit: string): Limits | null {
  const converted = { ...limits, unit };
  for (const field of LIMIT_NUMBER_FIELDS) {
    const value = limits[field];
    const isPercentage = field === 'tolValue' && limits.tolType === 'pct';
    if (value === null || isPercentage) continue;
    converted[field] = convertValue(value, limits.unit, unit);
    if (converted[field] === null) return null;
  }
  return converted;
}

function applyNetVoltage(point: TestPoint, tolerancePercent: number): BulkOutcome {
  const volts = parseNetVoltage(point.signalName);
  if (volts === null) return { kind: 'skipped', point, reason: 'noVoltageInName' };
  const unit = point.unit === '' ? 'V' : point.unit;
  const nominal = convertValue(volts, 'V', unit);
  // A resistance or current check on a supply net is not a check of its voltage.
  if (nominal === null) return { kind: 'skipped', point, reason: 'notVoltageUnit' };
  return applyFields(
    point,
    normalizeLimits({ ...point, unit, tolType: 'pct', nominal, tolValue: tolerancePercent }),
  );
}
