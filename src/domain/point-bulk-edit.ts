import { isSameDefinition, normalizeLimits } from './point-changes';
import { parseNetVoltage } from './point-net-name';
import { normalizeText } from './text';
import type { Limits, Side, TestPoint } from './types';
import { convertValue } from './units';

export type BulkEdit =
  | { kind: 'unit'; unit: string }
  | { kind: 'limits'; limits: Limits }
  | { kind: 'side'; side: Side }
  /** `scope` 'withoutLimits' leaves out the points that already have limits. */
  | { kind: 'netName'; tolerancePercent: number; scope: 'withoutLimits' | 'all' };

export type SkipReason = 'alreadySet' | 'hasLimits' | 'noVoltageInName' | 'notVoltageUnit';

export type BulkOutcome =
  | { kind: 'changed'; point: TestPoint; edited: TestPoint }
  /** The units do not convert, so `edited` has the old numbers with the new unit. */
  | { kind: 'relabeled'; point: TestPoint; edited: TestPoint }
  | { kind: 'skipped'; point: TestPoint; reason: SkipReason };

/** Returns what `edit` does to `point`. The preview and the command both use it. */
export function applyBulkEdit(point: TestPoint, edit: BulkEdit): BulkOutcome {
  switch (edit.kind) {
    case 'unit':
      return applyUnit(point, normalizeText(edit.unit));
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

function applyUnit(point: TestPoint, unit: string): BulkOutcome {
  const edited = { ...point, unit };
  const valueFields = ['nominal', 'minValue', 'maxValue', 'tolValue'] as const;
  for (const field of valueFields) {
    const value = point[field];
    if (value === null || (field === 'tolValue' && point.tolType === 'pct')) continue;
    edited[field] = convertValue(value, point.unit, unit);
    if (edited[field] === null) return { kind: 'relabeled', point, edited: { ...point, unit } };
  }
  return applyFields(point, edited);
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
