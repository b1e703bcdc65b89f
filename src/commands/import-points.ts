import { getDesignatorKey } from '../domain/designators';
import { MAX_ACTIVE_POINT_COUNT } from '../domain/field-limits';
import { findPointError } from '../domain/point-definition';
import { getNextOrder } from '../domain/point-order';
import type { TestPoint } from '../domain/types';
import { placePart, planFrame } from '../formats/import/placement';
import type { PartPosition } from '../formats/import/placement';
import { isWritten, planRows } from '../formats/import/plan-import';
import type { ImportChoices } from '../formats/import/plan-import';
import type { PointRow } from '../formats/import/point-table';
import type { CommandContext } from './context';
import { commitPointEdits, runOnBoard } from './points-commit';
import type { CommitEditsResult, LockedPolicy, NotFound } from './points-commit';

export interface ImportRequest extends ImportChoices {
  /** The selected rows, in measuring order. */
  rows: readonly PointRow[];
  /** Every part of the file, selected or not. They determine the proposed outline. */
  parts: readonly PartPosition[];
}

type ImportResult =
  | CommitEditsResult
  | NotFound
  | { kind: 'tooManyPoints' }
  /** `message` is shown to the user. */
  | { kind: 'invalid'; refDes: string; message: string };

/**
 * Adds and updates points, and sets the outline and CAD origin, in one transaction. If a locked
 * point changes, `lockedPolicy` 'confirm' writes nothing, and 'replace' archives and replaces it.
 */
export function importPoints(
  context: CommandContext,
  boardId: string,
  request: ImportRequest,
  lockedPolicy: LockedPolicy,
): Promise<ImportResult> {
  const { services } = context;
  return runOnBoard(context, boardId, async ({ board, points }): Promise<ImportResult> => {
    const activePoints = points.filter(({ archived }) => !archived);
    const frame = planFrame(board, activePoints, request.parts, request.flipsBottomX);
    const planned = planRows(request.rows, activePoints, frame, request).filter(isWritten);
    const addedCount = planned.filter(({ action }) => action === 'add').length;
    if (activePoints.length + addedCount > MAX_ACTIVE_POINT_COUNT) return { kind: 'tooManyPoints' };

    let nextOrder = getNextOrder(points);
    const edits = planned.map((entry): TestPoint => {
      if (entry.action !== 'add') return { ...entry.existing, ...entry.definition };
      const id = services.createId();
      return { ...entry.definition, id, boardId, order: nextOrder++, archived: false };
    });
    const refusal = findInvalidEdit(edits);
    if (refusal) return refusal;

    const placesPoints =
      frame && planned.some(({ row }) => placePart(row, frame, request.flipsBottomX));
    const framedBoard = placesPoints ? { ...board, ...frame } : board;
    return commitPointEdits(context, { board: framedBoard, points }, edits, lockedPolicy);
  });
}

function findInvalidEdit(edits: readonly TestPoint[]): ImportResult | null {
  const keys = new Set<string>();
  for (const point of edits) {
    const key = getDesignatorKey(point.refDes);
    const message = keys.has(key) ? 'It is listed twice.' : findPointError(point)?.message;
    if (message !== undefined) return { kind: 'invalid', refDes: point.refDes, message };
    keys.add(key);
  }
  return null;
}
