import { computeChecksum } from '../../src/domain/checksum';
import { evaluateReading } from '../../src/domain/limits';
import { parseQuantity } from '../../src/domain/quantity';
import { createBoardSnapshot } from '../../src/domain/snapshot-update';
import type { Board, Reading, Session, SessionContent, TestPoint } from '../../src/domain/types';
import { createSha256 } from './test-device';

const TIME = '2027-01-06T10:00:00.000Z';
const BOARD_ID = '00000000-0000-4000-8000-000000000000';
/** An id that no builder generates. */
export const OTHER_ID = 'ffffffff-0000-4000-8000-000000000000';
let recordCount = 0;

function createId() {
  recordCount += 1;
  return `00000000-0000-4000-8000-${String(recordCount).padStart(12, '0')}`;
}

/** Boards, points and sessions share one default board id, so they belong together. */
export function buildBoard(overrides: Partial<Board> = {}): Board {
  return {
    id: BOARD_ID,
    name: 'Sensor Hub',
    revisionLabel: 'Rev A',
    notes: '',
    outlineWidth: 100,
    outlineHeight: 60,
    cadOriginX: null,
    cadOriginY: null,
    createdAt: TIME,
    updatedAt: TIME,
    ...overrides,
  };
}

/** The default limits are 3.3 V ± 5 %. */
export function buildPoint(overrides: Partial<TestPoint> = {}): TestPoint {
  return {
    id: createId(),
    boardId: BOARD_ID,
    refDes: 'TP1',
    signalName: '+3V3',
    instruction: '',
    unit: 'V',
    tolType: 'pct',
    nominal: 3.3,
    tolValue: 5,
    minValue: null,
    maxValue: null,
    side: 'top',
    x: 0.25,
    y: 0.5,
    order: 0,
    archived: false,
    ...overrides,
  };
}

/** Returns TP1 to TP`count`, in order, on a grid of 25 columns. */
export function buildPoints(count: number, overrides: Partial<TestPoint> = {}): TestPoint[] {
  return Array.from({ length: count }, (_, index) =>
    buildPoint({
      refDes: `TP${index + 1}`,
      order: index,
      x: (2 + 4 * (index % 25)) / 100,
      y: (25 + 50 * (Math.floor(index / 25) % 20)) / 1000,
      ...overrides,
    }),
  );
}

/** `entries[index]` is the text typed for `points[index]`; '' or absent leaves it missing. */
export function buildSession(
  points: TestPoint[],
  entries: string[] = [],
  overrides: Partial<Session> = {},
): SessionContent {
  const isDraft = (overrides.state ?? 'draft') === 'draft';
  const session: Session = {
    id: createId(),
    boardId: points[0]?.boardId ?? BOARD_ID,
    title: 'Unit 1',
    serialNumber: '',
    operator: '',
    instrument: '',
    notes: '',
    state: 'draft',
    prevState: null,
    sourceSessionId: null,
    isBaseline: false,
    startedAt: TIME,
    completedAt: isDraft ? null : TIME,
    adoptedAt: null,
    checksum: null,
    boardSnapshot: createBoardSnapshot(buildBoard()),
    pointSnapshot: points,
    ...overrides,
  };
  const readings = points.flatMap((point, index) =>
    entries[index] ? [buildReading(session.id, point, entries[index])] : [],
  );
  return { session, readings };
}

/** Returns an adopted baseline with a valid checksum. */
export function buildSealedSession(
  points: TestPoint[],
  entries: string[] = [],
  overrides: Partial<Session> = {},
): SessionContent {
  const content = buildSession(points, entries, {
    title: 'Golden unit',
    state: 'adopted',
    isBaseline: true,
    adoptedAt: TIME,
    ...overrides,
  });
  const checksum = computeChecksum(content, createSha256);
  return { ...content, session: { ...content.session, checksum } };
}

function buildReading(sessionId: string, point: TestPoint, enteredText: string): Reading {
  const parsed = parseQuantity(enteredText, point.unit);
  const measurement = {
    value: parsed.kind === 'value' ? parsed.value : null,
    overRange: parsed.kind === 'overRange',
    skipped: false,
  };
  return {
    ...measurement,
    id: createId(),
    sessionId,
    testPointId: point.id,
    enteredText,
    note: '',
    enteredAt: TIME,
    result: evaluateReading(point, measurement),
  };
}
