import type { SessionContent, TestPoint } from '../../../src/domain/types';
import { computeHistoryPlot } from '../../../src/features/map/history-plot';
import { getPointHistory } from '../../../src/features/map/point-history';
import { readBoardHistory } from '../../../src/features/map/read-board-history';
import { buildBoard, buildPoint, buildSealedSession, buildSession } from '../../support/builders';
import { openSeededDevice } from '../../support/seed';

const POINT = buildPoint();
const NO_TOLERANCE = { nominal: null, tolValue: null };

function buildCompletedSession(point: TestPoint, entry: string, day = 1) {
  const completedAt = `2027-01-0${day}T12:00:00.000Z`;
  return buildSession([point], [entry], { state: 'completed', completedAt });
}

async function readHistory(...sessions: SessionContent[]) {
  const { database } = await openSeededDevice({ boards: [buildBoard()], sessions });
  const current = { boardId: POINT.boardId, pointSnapshot: [POINT] };
  const { entries, caveats } = getPointHistory(await readBoardHistory(database, current), POINT);
  return { entries, caveats, values: entries.map(({ value }) => value) };
}

describe('point history', () => {
  test('orders readings by the completion of their sessions', async () => {
    const { values } = await readHistory(
      buildCompletedSession(POINT, '3.32', 2),
      buildCompletedSession(POINT, '3.33', 3),
      buildCompletedSession(POINT, '3.31', 1),
    );
    expect(values).toEqual([3.31, 3.32, 3.33]);
  });

  test('includes an archived session', async () => {
    const archived = buildSession([POINT], ['3.3'], { state: 'archived', prevState: 'completed' });
    expect((await readHistory(archived)).values).toEqual([3.3]);
  });

  test.each([
    ['a draft', buildSession([POINT], ['3.3'])],
    ['a missing reading', buildCompletedSession(POINT, '')],
    ['a session without the point', buildCompletedSession(buildPoint({ refDes: 'TP9' }), '3.3')],
    ['another board', buildCompletedSession(buildPoint({ boardId: POINT.id }), '3.3')],
  ])('leaves out %s', async (_name, session) => {
    expect(await readHistory(session)).toMatchObject({ values: [], caveats: [] });
  });

  test('reports a record that fails verification instead of charting it', async () => {
    const { session, readings } = buildSealedSession([POINT], ['3.3']);
    const altered = { session, readings: readings.map((reading) => ({ ...reading, value: 3.4 })) };
    expect(await readHistory(altered)).toMatchObject({
      values: [],
      caveats: ['Not shown: 1 session that failed the integrity check.'],
    });
  });

  test('reads no session once aborted', async () => {
    const completed = buildCompletedSession(POINT, '3.3');
    const { database } = await openSeededDevice({ boards: [buildBoard()], sessions: [completed] });
    const controller = new AbortController();
    controller.abort();
    const history = await readBoardHistory(database, completed.session, controller.signal);
    expect(history.sessions).toEqual([]);
  });

  test('converts the unit of a replaced point with the same limits', async () => {
    const inMillivolts = buildPoint({ unit: 'mV', nominal: 3300 });
    const history = await readHistory(buildCompletedSession(inMillivolts, '3312'));
    expect(history).toMatchObject({ values: [3.312], caveats: [] });
  });

  test.each(['3.3', 'OL'])('reports %s in a unit that does not convert', async (entry) => {
    const history = await readHistory(buildCompletedSession(buildPoint({ unit: 'Ω' }), entry));
    expect(history).toMatchObject({
      values: [],
      caveats: ['Not shown: 1 reading in another unit.'],
    });
  });

  test('keeps OL as an entry without a value', async () => {
    expect((await readHistory(buildCompletedSession(POINT, 'OL'))).values).toEqual([null]);
  });

  test('keeps the result that a reading had under other limits', async () => {
    const history = await readHistory(buildCompletedSession(buildPoint({ tolValue: 20 }), '3.6'));
    expect(history).toMatchObject({
      entries: [{ measured: { result: 'pass' } }],
      caveats: [expect.stringMatching(/^The limits have changed/)],
    });
  });

  test('names the former signal of a replaced point', async () => {
    const session = buildCompletedSession(buildPoint({ signalName: 'VDD' }), '3.3');
    expect((await readHistory(session)).caveats).toEqual([
      'Includes readings under another signal name: VDD.',
    ]);
  });
});

describe('history plot', () => {
  const RANGE = buildPoint({ ...NO_TOLERANCE, tolType: 'range', minValue: 0, maxValue: 10 });
  const RECORD_ONLY = buildPoint({ ...NO_TOLERANCE, tolType: 'none' });

  function listLabels(limits: TestPoint, values: (number | null)[]) {
    const { ticks } = computeHistoryPlot(limits, values, 0.1);
    return ticks.map(({ label }) => label).filter(Boolean);
  }

  test('spans the limits when every value passes', () => {
    expect(computeHistoryPlot(RANGE, [2.5], 0.1)).toMatchObject({
      band: { top: 0, bottom: 1 },
      dotYs: [expect.closeTo(0.75)],
    });
  });

  test('extends to a value beyond the limits', () => {
    expect(computeHistoryPlot(RANGE, [20], 0.1)).toMatchObject({
      band: { top: expect.closeTo(0.5), bottom: 1 },
      dotYs: [0],
    });
  });

  test('draws OL above every value', () => {
    expect(computeHistoryPlot(RANGE, [null, 500], 0.1).dotYs).toEqual([0, 0.25]);
  });

  test('opens the band to the top for a minimum-only limit', () => {
    const { band } = computeHistoryPlot({ ...RANGE, minValue: 10, maxValue: null }, [5], 0.1);
    expect(band).toEqual({ top: 0, bottom: expect.closeTo(0.5) });
  });

  test('labels the extreme values of a record-only point', () => {
    expect(listLabels(RECORD_ONLY, [2, 1, 4])).toEqual(['4', '1']);
  });

  test('centres a constant value of 0 without limits', () => {
    expect(computeHistoryPlot(RECORD_ONLY, [0, 0], 0.1).dotYs).toEqual([0.5, 0.5]);
  });

  test('drops a label that an outlier pushes onto another', () => {
    expect(listLabels(RANGE, [1000])).toEqual(['0', '1000']);
  });

  test('stays finite for a value far outside narrow limits', () => {
    expect(computeHistoryPlot({ ...RANGE, maxValue: 1e-12 }, [1e308], 0.1).dotYs).toEqual([0]);
  });
});
