import { getDesignatorKey } from '../../domain/designators';
import { findLimitsError, getBounds } from '../../domain/limits';
import { DEFAULT_DEFINITION, isSameDefinition } from '../../domain/point-definition';
import type { PointDefinition } from '../../domain/point-definition';
import type { Limits, TestPoint } from '../../domain/types';
import { convertValue } from '../../domain/units';
import { placePart } from './placement';
import type { CadFrame } from './placement';
import type { PointRow } from './point-table';
import { isNominalOutsideBounds } from './read-limits';

export interface ImportChoices {
  flipsBottomX: boolean;
  /** What happens to a designator that is already on the board. */
  existingPoints: 'skip' | 'update';
}

/** `definition` is the state of the point after the import. */
export type PlannedRow = { row: PointRow; definition: PointDefinition } & (
  | { action: 'add' }
  /** 'conflict': the row's unit, nominal or bound does not fit the limits that the point keeps. */
  | { action: 'update' | 'skip' | 'unchanged' | 'conflict'; existing: TestPoint }
);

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
      ...position,
    };
  }

  return rows.map((row): PlannedRow => {
    const existing = pointsByKey.get(getDesignatorKey(row.refDes));
    if (!existing) {
      return {
        row,
        action: 'add',
        definition: { ...applyRow(DEFAULT_DEFINITION, row), ...row.limits },
      };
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

/** Keeps what `row` lacks. Returns null when its values contradict the kept ones. */
function mergeLimits(existing: Limits, row: PointRow): Limits | null {
  if (!row.limits) return existing;
  const limits = { ...row.limits, unit: row.limits.unit || existing.unit };
  const hasNothingToKeep = existing.tolType === 'none' && existing.nominal === null;
  if (row.isTypeStated || hasNothingToKeep) return limits;
  if (limits.tolType === 'none') return replaceNominal(existing, limits);
  if (limits.tolType !== 'range') return limits;
  const range = keepAbsentBound(existing, limits, row.absentBound);
  if (!range || !isConsistent(range)) return null;
  if (range.nominal !== null || existing.nominal === null) return range;
  // The nominal of a range decides no result, so one that the new bounds exclude is dropped.
  const withNominal = {
    ...range,
    nominal: convertValue(existing.nominal, existing.unit, range.unit),
  };
  return isConsistent(withNominal) ? withNominal : range;
}

/** The point keeps its limits, and therefore the unit in which they are stored. */
function replaceNominal(existing: Limits, { nominal, unit }: Limits): Limits | null {
  const converted = convertValue(nominal ?? 0, unit, existing.unit);
  if (converted === null) return null;
  if (nominal === null) return existing;
  const merged = { ...existing, nominal: converted };
  return isConsistent(merged) ? merged : null;
}

function keepAbsentBound(
  existing: Limits,
  range: Limits,
  bound: PointRow['absentBound'],
): Limits | null {
  const field = bound === 'min' ? 'minValue' : 'maxValue';
  const keptValue = bound && getBounds(existing)[bound];
  if (!keptValue || range[field] !== null) return range;
  const converted = convertValue(keptValue.toNumber(), existing.unit, range.unit);
  return converted === null ? null : { ...range, [field]: converted };
}

function isConsistent(limits: Limits): boolean {
  return findLimitsError(limits) === null && !isNominalOutsideBounds(limits);
}
