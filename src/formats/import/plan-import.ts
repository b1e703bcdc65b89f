import { getDesignatorKey } from '../../domain/designators';
import { findLimitsError } from '../../domain/limits';
import { isSameDefinition } from '../../domain/point-changes';
import type { PointDefinition } from '../../domain/point-changes';
import type { Limits, TestPoint } from '../../domain/types';
import { convertValue } from '../../domain/units';
import { placePart } from './placement';
import type { CadFrame } from './placement';
import type { PointRow } from './point-table';

export interface ImportChoices {
  flipsBottomX: boolean;
  /** What happens to a designator that is already on the board. */
  existingPoints: 'skip' | 'update';
}

/** `definition` is the state of the point after the import. */
export type PlannedRow = { row: PointRow; definition: PointDefinition } & (
  | { action: 'add' }
  /** 'conflict': the row's unit or nominal does not fit the limits that the point keeps. */
  | { action: 'update' | 'skip' | 'unchanged' | 'conflict'; existing: TestPoint }
);

/** Volts are the likeliest unit of a point whose file has no column for one. */
const NEW_POINT: PointDefinition = {
  refDes: '',
  signalName: '',
  instruction: '',
  side: 'top',
  x: null,
  y: null,
  unit: 'V',
  tolType: 'none',
  nominal: null,
  tolValue: null,
  minValue: null,
  maxValue: null,
};

/** Decides what importing each of `rows` does. The preview and the command both use it. */
export function planRows(
  rows: readonly PointRow[],
  activePoints: readonly TestPoint[],
  frame: CadFrame | null,
  { flipsBottomX, existingPoints }: ImportChoices,
): PlannedRow[] {
  const pointsByKey = new Map(activePoints.map((point) => [getDesignatorKey(point.refDes), point]));

  function applyRow(base: PointDefinition, row: PointRow): PointDefinition {
    const position = frame && placePart(row, frame, flipsBottomX);
    return {
      ...base,
      refDes: base.refDes || row.refDes,
      signalName: row.signalName || base.signalName,
      instruction: row.instruction || base.instruction,
      side: row.side === null || row.side === 'both' ? base.side : row.side,
      ...(row.xMm !== null && { x: position?.x ?? null, y: position?.y ?? null }),
    };
  }

  return rows.map((row): PlannedRow => {
    const existing = pointsByKey.get(getDesignatorKey(row.refDes));
    if (!existing) {
      return { row, action: 'add', definition: { ...applyRow(NEW_POINT, row), ...row.limits } };
    }
    const kept = { row, existing, definition: existing };
    if (existingPoints === 'skip') return { ...kept, action: 'skip' };
    const limits = mergeLimits(existing, row);
    if (!limits) return { ...kept, action: 'conflict' };
    const definition = applyRow({ ...existing, ...limits }, row);
    if (isSameDefinition(existing, definition)) return { ...kept, action: 'unchanged' };
    return { row, existing, definition, action: 'update' };
  });
}

export function isWritten({ action }: PlannedRow): boolean {
  return action === 'add' || action === 'update';
}

/** Returns null when the kept limits would mean something else under the row's unit or nominal. */
function mergeLimits(existing: Limits, { limits, isRecordOnly }: PointRow): Limits | null {
  if (!limits) return existing;
  const unit = limits.unit || existing.unit;
  const hasNothingToKeep = existing.tolType === 'none' && existing.nominal === null;
  if (limits.tolType !== 'none' || isRecordOnly || hasNothingToKeep) return { ...limits, unit };
  // The point keeps its limits, and therefore the unit in which they are stored.
  const nominal = convertValue(limits.nominal ?? 0, unit, existing.unit);
  if (nominal === null) return null;
  const merged = limits.nominal === null ? existing : { ...existing, nominal };
  return findLimitsError(merged) ? null : merged;
}
