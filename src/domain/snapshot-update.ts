import { sortPoints } from './designators';
import { evaluateReading } from './limits';
import { listMeasuredPoints } from './measured-points';
import type { MeasuredPoint } from './measured-points';
import { matchPoints } from './point-matching';
import type { BoardSnapshot, Reading, SessionContent, TestPoint } from './types';

/** `id` differs when a locked point was replaced. `order` is reported once for the whole list. */
export type PointField = Exclude<keyof TestPoint, 'boardId' | 'order' | 'archived'>;

export interface ChangedPoint {
  before: MeasuredPoint;
  after: MeasuredPoint;
  fields: PointField[];
}

/** What "Update points" does to a draft. */
export interface SnapshotUpdate {
  added: TestPoint[];
  changed: ChangedPoint[];
  removed: TestPoint[];
  /** Snapshot points whose reading, skip or note does not carry over. */
  dropped: MeasuredPoint[];
  isReordered: boolean;
  /** The name, revision label or outline differs. */
  isBoardChanged: boolean;
  /** The draft after the update. */
  content: SessionContent;
}

const POINT_FIELDS: PointField[] = [
  'id',
  'refDes',
  'signalName',
  'unit',
  'tolType',
  'nominal',
  'tolValue',
  'minValue',
  'maxValue',
  'instruction',
  'side',
  'x',
  'y',
];
const BOARD_FIELDS = ['name', 'revisionLabel', 'outlineWidth', 'outlineHeight'] as const;

export function createBoardSnapshot(board: BoardSnapshot): BoardSnapshot {
  const { name, revisionLabel, outlineWidth, outlineHeight } = board;
  return { name, revisionLabel, outlineWidth, outlineHeight };
}

/** Returns null when the draft is up to date, or when the board has no active points to offer. */
export function planSnapshotUpdate(
  draft: SessionContent,
  board: BoardSnapshot,
  activePoints: readonly TestPoint[],
): SnapshotUpdate | null {
  if (activePoints.length === 0) return null;
  const pointSnapshot = sortPoints(activePoints);
  const measuredPoints = listMeasuredPoints(draft);
  const matches = matchPoints(draft.session.pointSnapshot, pointSnapshot);
  const pairs = measuredPoints.flatMap((before) => {
    const point = matches.get(before.point.id);
    return point ? [pairPoints(before, point)] : [];
  });
  const matchedPoints = new Set(matches.values());
  const keptPairs = pairs.filter(({ after }) => after.reading);
  const keptPointIds = new Set(keptPairs.map(({ before }) => before.point.id));
  const boardSnapshot = createBoardSnapshot(board);

  const update: SnapshotUpdate = {
    added: pointSnapshot.filter((point) => !matchedPoints.has(point)),
    changed: pairs.filter(({ fields }) => fields.length > 0),
    removed: measuredPoints.map(({ point }) => point).filter(({ id }) => !matches.has(id)),
    dropped: measuredPoints.filter(({ point, reading }) => reading && !keptPointIds.has(point.id)),
    isReordered: pointSnapshot
      .filter((point) => matchedPoints.has(point))
      .some((point, index) => point !== pairs[index]?.after.point),
    isBoardChanged: BOARD_FIELDS.some((key) => board[key] !== draft.session.boardSnapshot[key]),
    content: {
      session: { ...draft.session, boardSnapshot, pointSnapshot },
      readings: keptPairs.flatMap(({ after }) => after.reading ?? []),
    },
  };
  const pointChangeCount = update.added.length + update.changed.length + update.removed.length;
  return pointChangeCount > 0 || update.isReordered || update.isBoardChanged ? update : null;
}

function pairPoints(before: MeasuredPoint, point: TestPoint): ChangedPoint {
  const reading = transferReading(before, point);
  return {
    before,
    after: { point, reading, result: reading?.result ?? 'missing' },
    fields: POINT_FIELDS.filter((field) => before.point[field] !== point[field]),
  };
}

/** A reading of another signal, or in another unit, would be a wrong reading. */
function transferReading(
  { point, reading }: MeasuredPoint,
  target: TestPoint,
): Reading | undefined {
  if (!reading || point.unit !== target.unit || point.signalName !== target.signalName) return;
  return { ...reading, testPointId: target.id, result: evaluateReading(target, reading) };
}
