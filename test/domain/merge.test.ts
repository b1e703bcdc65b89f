import { planMerge } from '../../src/domain/merge';
import {
  buildBoard,
  buildPoint,
  buildPoints,
  buildSealedSession,
  buildSession,
  OTHER_ID,
} from '../support/builders';

const BOARD_ONLY = { boards: [buildBoard()], testPoints: [], sessions: [] };

test('adds nothing for ids that are on the device, even when the file’s copies differ', () => {
  const point = buildPoint();
  const local = buildSession([point]);
  const incoming = {
    boards: [buildBoard({ name: 'Renamed' })],
    testPoints: [{ ...point, nominal: 5 }],
    sessions: [buildSession([point], ['3.3'], { id: local.session.id })],
  };

  const plan = planMerge(
    { ...BOARD_ONLY, testPoints: [point], sessions: [local.session] },
    incoming,
  );

  expect(plan).toMatchObject({
    additions: { boards: [], testPoints: [], sessions: [] },
    conflicts: incoming,
  });
});

test('keeps the device’s baseline', () => {
  const device = { ...BOARD_ONLY, sessions: [buildSealedSession([]).session] };

  const { additions } = planMerge(device, { ...BOARD_ONLY, sessions: [buildSealedSession([])] });

  expect(additions.sessions[0]?.session.isBaseline).toBe(false);
});

test('takes the file’s baseline for a board that has none', () => {
  const otherBaseline = buildSealedSession([], [], { boardId: OTHER_ID }).session;
  const device = { ...BOARD_ONLY, sessions: [otherBaseline] };

  const { additions } = planMerge(device, { ...BOARD_ONLY, sessions: [buildSealedSession([])] });

  expect(additions.sessions[0]?.session.isBaseline).toBe(true);
});

test.each([
  ['archives a point whose designator is taken, regardless of case', {}, true],
  [
    'keeps a point active when only an archived point has its designator',
    { archived: true },
    false,
  ],
  ['keeps a point active when only another board has its designator', { boardId: OTHER_ID }, false],
])('%s', (_, localFields, isArchived) => {
  const device = { ...BOARD_ONLY, testPoints: [buildPoint({ refDes: 'TP1', ...localFields })] };

  const plan = planMerge(device, { ...BOARD_ONLY, testPoints: [buildPoint({ refDes: 'tp1' })] });

  expect(plan.additions.testPoints[0]?.archived).toBe(isArchived);
});

test('archives the points past the 500th, in measuring order', () => {
  const testPoints = [
    buildPoint({ refDes: 'J2', order: 2 }),
    buildPoint({ refDes: 'J1', order: 1 }),
  ];

  const plan = planMerge(
    { ...BOARD_ONLY, testPoints: buildPoints(499) },
    { ...BOARD_ONLY, testPoints },
  );

  expect(plan).toMatchObject({
    archivedPointCount: 1,
    additions: {
      testPoints: [
        { refDes: 'J2', archived: true },
        { refDes: 'J1', archived: false },
      ],
    },
  });
});
