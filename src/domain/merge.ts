import { getDesignatorKey, sortPoints } from './designators';
import { MAX_ACTIVE_POINT_COUNT } from './field-limits';
import type { Board, SessionContent, SessionHeader, TestPoint } from './types';

interface Records<SessionItem> {
  boards: Board[];
  testPoints: TestPoint[];
  sessions: SessionItem[];
}

interface MergePlan {
  /** The records to insert. No record on the device changes. */
  additions: Records<SessionContent>;
  /** The incoming records whose id is already on the device. */
  conflicts: Records<SessionContent>;
  /** Active incoming points that arrive archived: their designator is taken or the board is full. */
  archivedPointCount: number;
}

export function planMerge(
  device: Records<SessionHeader>,
  incoming: Records<SessionContent>,
): MergePlan {
  const boardIds = collectIds(device.boards);
  const pointIds = collectIds(device.testPoints);
  const sessionIds = collectIds(device.sessions);
  const boardIdsWithBaseline = new Set(
    device.sessions.filter(({ isBaseline }) => isBaseline).map(({ boardId }) => boardId),
  );

  const boards = incoming.boards.filter(({ id }) => !boardIds.has(id));
  const newPoints = incoming.testPoints.filter(({ id }) => !pointIds.has(id));
  const archivedIds = findPointIdsToArchive(device.testPoints, newPoints);
  const testPoints = newPoints.map((point) =>
    archivedIds.has(point.id) ? { ...point, archived: true } : point,
  );
  const sessions = incoming.sessions
    .filter(({ session }) => !sessionIds.has(session.id))
    .map(({ session, readings }) => {
      const isBaseline = session.isBaseline && !boardIdsWithBaseline.has(session.boardId);
      return { session: { ...session, isBaseline }, readings };
    });

  return {
    additions: { boards, testPoints, sessions },
    conflicts: {
      boards: incoming.boards.filter(({ id }) => boardIds.has(id)),
      testPoints: incoming.testPoints.filter(({ id }) => pointIds.has(id)),
      sessions: incoming.sessions.filter(({ session }) => sessionIds.has(session.id)),
    },
    archivedPointCount: archivedIds.size,
  };
}

/** On a board that fills up, the points that are earlier in measuring order stay active. */
function findPointIdsToArchive(devicePoints: TestPoint[], newPoints: TestPoint[]): Set<string> {
  const keysByBoardId = new Map<string, Set<string>>();
  for (const { boardId, refDes } of devicePoints.filter(({ archived }) => !archived)) {
    const keys = keysByBoardId.get(boardId) ?? new Set<string>();
    keysByBoardId.set(boardId, keys.add(getDesignatorKey(refDes)));
  }

  const archivedIds = new Set<string>();
  for (const [boardId, keys] of keysByBoardId) {
    const incomingPoints = newPoints.filter(
      (point) => point.boardId === boardId && !point.archived,
    );
    for (const { id, refDes } of sortPoints(incomingPoints)) {
      const key = getDesignatorKey(refDes);
      if (keys.has(key) || keys.size >= MAX_ACTIVE_POINT_COUNT) archivedIds.add(id);
      else keys.add(key);
    }
  }
  return archivedIds;
}

function collectIds(records: { id: string }[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}
