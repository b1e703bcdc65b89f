import type { PointResult } from '../../commands/points';
import { MAX_ACTIVE_POINT_COUNT } from '../../domain/field-limits';
import type { BulkEdit } from '../../domain/point-bulk-edit';
import { formatCount } from '../../domain/text';
import type { TestPoint } from '../../domain/types';

export const BULK_EDIT_TITLES: Record<BulkEdit['kind'], string> = {
  limits: 'Set limits',
  netName: 'Limits from net name',
  unit: 'Set unit',
  side: 'Set side',
};

export const BOARD_FULL_MESSAGE = `A board holds at most ${MAX_ACTIVE_POINT_COUNT} points. Remove one first.`;

export function describeCapacity(activePointCount: number): string {
  return `${activePointCount} of ${MAX_ACTIVE_POINT_COUNT}`;
}

export function describeRefusal(result: Exclude<PointResult, { kind: 'ok' }>): string {
  switch (result.kind) {
    case 'invalid':
      return result.error.message;
    case 'boardFull':
      return BOARD_FULL_MESSAGE;
    case 'locked':
      return 'This point is part of an adopted record. Duplicate it to change it.';
    case 'notFound':
      return 'It is no longer on this board.';
  }
}

interface RemovalQuestion {
  title: string;
  message: string;
  buttonLabel: string;
}

/** `lockedCount` of `points` will be archived, and the others deleted. */
export function describeRemoval(
  points: readonly TestPoint[],
  lockedCount: number,
): RemovalQuestion {
  const [onlyPoint] = points.length === 1 ? points : [];
  const subject = onlyPoint?.refDes ?? formatCount(points.length, 'point');
  if (lockedCount === points.length) {
    return {
      title: `Archive ${subject}?`,
      message:
        'Points in an adopted record are archived, not deleted. New sessions leave them out, and you can unarchive them later.',
      buttonLabel: 'Archive',
    };
  }
  const message = 'This can’t be undone. Existing sessions keep their own copy and readings.';
  const lockedNote = ` ${formatCount(lockedCount, 'locked point')} will be archived instead.`;
  return {
    title: `Delete ${subject}?`,
    message: lockedCount > 0 ? message + lockedNote : message,
    buttonLabel: 'Delete',
  };
}
