import { isSealed } from '../../domain/checksum';
import { getDesignatorKey } from '../../domain/designators';
import { MAX_ACTIVE_POINT_COUNT } from '../../domain/field-limits';
import type { Board, SessionContent, SessionHeader, TestPoint } from '../../domain/types';

// Each function returns null, or a sentence for the user about the first broken rule.

export function findBoardReferenceProblem(
  boards: Board[],
  points: TestPoint[],
  sessions: SessionHeader[],
): string | null {
  const repeatedBoard = findRepeated(boards, getId);
  if (repeatedBoard) return `Two boards have the id of “${repeatedBoard.name}”.`;
  const repeatedPoint = findRepeated(points, getId);
  if (repeatedPoint) return `Two test points have the id of ${repeatedPoint.refDes}.`;
  const repeatedSession = findRepeated(sessions, getId);
  if (repeatedSession) return `Two sessions have the id of “${repeatedSession.title}”.`;

  const membersByBoardId = new Map(
    boards.map(({ id, name }): [string, BoardMembers] => [
      id,
      { name, activePoints: [], baselines: [] },
    ]),
  );
  for (const point of points) {
    const members = membersByBoardId.get(point.boardId);
    if (!members) return `Test point ${point.refDes} belongs to a board that is missing.`;
    if (!point.archived) members.activePoints.push(point);
  }
  for (const session of sessions) {
    const members = membersByBoardId.get(session.boardId);
    if (!members) return `Session “${session.title}” belongs to a board that is missing.`;
    if (session.isBaseline) members.baselines.push(session);
  }
  for (const members of membersByBoardId.values()) {
    const problem = findMemberProblem(members);
    if (problem) return problem;
  }
  return null;
}

interface BoardMembers {
  name: string;
  activePoints: TestPoint[];
  baselines: SessionHeader[];
}

function findMemberProblem({ name, activePoints, baselines }: BoardMembers): string | null {
  if (baselines.length > 1) return `Board “${name}” has more than one baseline.`;
  if (!baselines.every(isSealed)) return `The baseline of board “${name}” is not sealed.`;
  if (activePoints.length > MAX_ACTIVE_POINT_COUNT) {
    return `Board “${name}” has more than ${MAX_ACTIVE_POINT_COUNT} test points.`;
  }
  const repeated = findRepeated(activePoints, ({ refDes }) => getDesignatorKey(refDes));
  return repeated ? `Board “${name}” uses the designator ${repeated.refDes} twice.` : null;
}

export function findSessionReferenceProblem({ session, readings }: SessionContent): string | null {
  const subject = `Session “${session.title}”`;
  const pointIds = new Set(session.pointSnapshot.map(getId));
  if (pointIds.size < session.pointSnapshot.length) return `${subject} lists a test point twice.`;
  if (readings.some(({ sessionId }) => sessionId !== session.id)) {
    return `${subject} has a reading of another session.`;
  }
  if (readings.some(({ testPointId }) => !pointIds.has(testPointId))) {
    return `${subject} has a reading of a test point that it does not list.`;
  }
  const repeated = findRepeated(readings, ({ testPointId }) => testPointId);
  return repeated ? `${subject} has two readings of one test point.` : null;
}

function getId({ id }: { id: string }): string {
  return id;
}

function findRepeated<Item>(items: Item[], getKey: (item: Item) => string): Item | undefined {
  const keys = new Set<string>();
  for (const item of items) {
    const key = getKey(item);
    if (keys.has(key)) return item;
    keys.add(key);
  }
  return undefined;
}
