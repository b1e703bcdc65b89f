import fc from 'fast-check';
import {
  addPoint,
  duplicatePoint,
  movePoint,
  reorderPoint,
  unarchivePoint,
  updatePoint,
} from '../../src/commands/points';
import { editPoints, removePoints } from '../../src/commands/points-bulk';
import type { TestPoint } from '../../src/domain/types';
import { readActivePoints, readBoard, readPoints } from '../../src/storage/queries';
import { readSessionContent } from '../../src/storage/session-content';
import {
  buildBoard,
  buildPoint,
  buildPoints,
  buildSealedSession,
  buildSession,
} from '../support/builders';
import { openSeededDevice, writeSeed } from '../support/seed';
import { failCommits } from '../support/stored-rows';

const board = buildBoard();
const locked = buildPoint({ refDes: 'TP1', order: 0 });
const unlocked = buildPoint({ refDes: 'TP2', order: 1 });
const archived = buildPoint({ refDes: 'TP3', order: 2, archived: true });
const sealed = buildSealedSession([locked], ['3.3']);
const SET_BOTTOM = { kind: 'side', side: 'bottom' } as const;

async function openBoard(points = [locked, unlocked, archived]) {
  const opened = await openSeededDevice({ boards: [board], points, sessions: [sealed] });
  const { database } = opened;
  return {
    ...opened,
    readAll: () => readPoints(database, board.id),
    readActive: () => readActivePoints(database, board.id),
    readDesignators: async () =>
      (await readActivePoints(database, board.id)).map(({ refDes }) => refDes),
  };
}

function selectPoints(...points: TestPoint[]) {
  return { boardId: board.id, pointIds: points.map(({ id }) => id) };
}

describe('addPoint', () => {
  test('appends the point to the measuring order', async () => {
    const { context, readDesignators } = await openBoard();
    await addPoint(context, board.id, buildPoint({ refDes: ' A1 ' }));
    expect(await readDesignators()).toEqual(['TP1', 'TP2', 'A1']);
  });

  test('sets the updatedAt of the board', async () => {
    const { context, database, device } = await openBoard();
    await addPoint(context, board.id, buildPoint({ refDes: 'A1' }));
    expect((await readBoard(database, board.id))?.updatedAt).toBe(device.currentTime.toISOString());
  });

  test('refuses a duplicate designator regardless of case and spaces', async () => {
    const { context } = await openBoard();
    expect(await addPoint(context, board.id, buildPoint({ refDes: ' tp2' }))).toMatchObject({
      kind: 'invalid',
      error: { field: 'refDes' },
    });
  });

  test('accepts the designator of an archived point', async () => {
    const { context } = await openBoard();
    expect((await addPoint(context, board.id, buildPoint({ refDes: 'TP3' }))).kind).toBe('ok');
  });

  test('refuses invalid limits', async () => {
    const { context } = await openBoard();
    const definition = buildPoint({ refDes: 'A1', nominal: 0 });
    expect(await addPoint(context, board.id, definition)).toMatchObject({
      error: { field: 'tolValue' },
    });
  });

  test('accepts the 500th active point and refuses the 501st, even when they overlap', async () => {
    const { context } = await openBoard([...buildPoints(499), archived]);
    const results = await Promise.all(
      ['A1', 'A2'].map((refDes) => addPoint(context, board.id, buildPoint({ refDes }))),
    );
    expect(results.map(({ kind }) => kind)).toEqual(['ok', 'boardFull']);
  });

  test('refuses a board that does not exist', async () => {
    const { context } = await openSeededDevice();
    expect(await addPoint(context, board.id, buildPoint())).toEqual({ kind: 'notFound' });
  });
});

describe('updatePoint', () => {
  test('changes an unlocked point under the same id', async () => {
    const { context, readActive } = await openBoard();
    await updatePoint(context, unlocked.id, { ...unlocked, nominal: 5 });
    expect(await readActive()).toEqual([locked, { ...unlocked, nominal: 5 }]);
  });

  test('refuses a locked point', async () => {
    const { context } = await openBoard();
    const result = await updatePoint(context, locked.id, { ...locked, nominal: 5 });
    expect(result).toEqual({ kind: 'locked' });
  });

  test('accepts a point that only an unsealed session holds', async () => {
    const { context } = await openBoard();
    await writeSeed(context, { sessions: [buildSession([unlocked], [], { state: 'completed' })] });
    expect((await updatePoint(context, unlocked.id, { ...unlocked, nominal: 5 })).kind).toBe('ok');
  });

  test('refuses the designator of another point', async () => {
    const { context } = await openBoard();
    const result = await updatePoint(context, unlocked.id, { ...unlocked, refDes: 'TP1' });
    expect(result.kind).toBe('invalid');
  });

  test('leaves the updatedAt of the board when nothing changed', async () => {
    const { context, database } = await openBoard();
    await updatePoint(context, unlocked.id, unlocked);
    expect(await readBoard(database, board.id)).toEqual(board);
  });
});

describe('movePoint', () => {
  const position = { side: 'bottom', x: 0.1, y: 0.9 } as const;

  test('changes only the side and the position', async () => {
    const { context, readActive } = await openBoard();
    await movePoint(context, unlocked.id, position);
    expect(await readActive()).toEqual([locked, { ...unlocked, ...position }]);
  });

  test('refuses a locked point', async () => {
    const { context } = await openBoard();
    expect(await movePoint(context, locked.id, position)).toEqual({ kind: 'locked' });
  });
});

describe('duplicatePoint', () => {
  test('with the same designator, archives the locked original and takes its order', async () => {
    const { context, readAll } = await openBoard([locked]);
    const result = await duplicatePoint(context, locked.id, { ...locked, tolValue: 1 });
    const id = result.kind === 'ok' && result.pointId;
    expect(await readAll()).toEqual(
      expect.arrayContaining([
        { ...locked, archived: true },
        { ...locked, id, tolValue: 1 },
      ]),
    );
  });

  test('with another designator, adds a point beside the original', async () => {
    const { context, readDesignators } = await openBoard();
    await duplicatePoint(context, locked.id, { ...locked, refDes: 'TP1.R' });
    expect(await readDesignators()).toEqual(['TP1', 'TP1.R', 'TP2']);
  });

  test('refuses the designator of an unlocked original', async () => {
    const { context } = await openBoard();
    const result = await duplicatePoint(context, unlocked.id, { ...unlocked, tolValue: 1 });
    expect(result.kind).toBe('invalid');
  });

  test('replaces a locked point on a full board', async () => {
    const { context } = await openBoard([locked, ...buildPoints(500).slice(1)]);
    expect((await duplicatePoint(context, locked.id, { ...locked, tolValue: 1 })).kind).toBe('ok');
  });
});

describe('reorderPoint', () => {
  test('moves a locked point under the same id', async () => {
    const { context, readActive } = await openBoard();
    await reorderPoint(context, locked.id, 1);
    expect((await readActive()).map(({ id }) => id)).toEqual([unlocked.id, locked.id]);
  });

  test('writes only the points between the two indexes', async () => {
    const points = buildPoints(6);
    const { context, database } = await openBoard(points);
    const writtenIds: string[] = [];
    database.rxDatabase.collections.testPoints.$.subscribe(({ documentId }) =>
      writtenIds.push(documentId),
    );
    await reorderPoint(context, points[2]!.id, 3);
    expect(writtenIds.sort()).toEqual([points[2]!.id, points[3]!.id]);
  });

  test('puts the point at the index whatever gaps and repeats the orders have', async () => {
    const points = buildPoints(5);
    const { context, readDesignators } = await openBoard(points);
    const index = fc.integer({ min: 0, max: 4 });
    const orders = fc.array(fc.integer({ min: -2, max: 6 }), { minLength: 5, maxLength: 5 });
    const property = fc.asyncProperty(orders, index, index, async (orderValues, from, to) => {
      const seeded = points.map((point, pointIndex) => ({
        ...point,
        order: orderValues[pointIndex]!,
      }));
      await writeSeed(context, { points: seeded });
      const moved = points[from]!;
      const expected = (await readDesignators()).filter((refDes) => refDes !== moved.refDes);
      expected.splice(to, 0, moved.refDes);
      await reorderPoint(context, moved.id, to);
      expect(await readDesignators()).toEqual(expected);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe('unarchivePoint', () => {
  test('makes the point active again', async () => {
    const { context, readDesignators } = await openBoard();
    await unarchivePoint(context, archived.id);
    expect(await readDesignators()).toEqual(['TP1', 'TP2', 'TP3']);
  });

  test('refuses a designator that is taken', async () => {
    const { context } = await openBoard([archived, buildPoint({ refDes: 'tp3' })]);
    expect((await unarchivePoint(context, archived.id)).kind).toBe('invalid');
  });

  test('refuses on a full board', async () => {
    const { context } = await openBoard([{ ...archived, refDes: 'A1' }, ...buildPoints(500)]);
    expect(await unarchivePoint(context, archived.id)).toEqual({ kind: 'boardFull' });
  });
});

describe('removePoints', () => {
  test('archives the locked points and deletes the others', async () => {
    const { context, readAll } = await openBoard();
    await removePoints(context, selectPoints(locked, unlocked, archived));
    expect(await readAll()).toEqual([{ ...locked, archived: true }]);
  });

  test('leaves a deleted point in the snapshots that hold it', async () => {
    const { context, database } = await openBoard();
    const draft = buildSession([unlocked], ['3.3']);
    await writeSeed(context, { sessions: [draft] });
    await removePoints(context, selectPoints(unlocked));
    expect(await readSessionContent(database, draft.session.id)).toMatchObject(draft);
  });
});

describe('editPoints', () => {
  test('changes only the selected active points', async () => {
    const { context, readAll } = await openBoard();
    await editPoints(context, selectPoints(unlocked, archived), SET_BOTTOM, 'confirm');
    expect(await readAll()).toEqual([locked, { ...unlocked, side: 'bottom' }, archived]);
  });

  test('writes nothing until the replacement of a locked point is confirmed', async () => {
    const { context, readAll } = await openBoard();
    const result = await editPoints(context, selectPoints(locked, unlocked), SET_BOTTOM, 'confirm');
    expect(result).toEqual({ kind: 'confirmationRequired', lockedCount: 1 });
    expect(await readAll()).toEqual([locked, unlocked, archived]);
  });

  test('needs no confirmation for a locked point that does not change', async () => {
    const { context } = await openBoard();
    const edit = { kind: 'side', side: locked.side } as const;
    expect((await editPoints(context, selectPoints(locked), edit, 'confirm')).kind).toBe('ok');
  });

  test('archives and replaces a locked point once confirmed', async () => {
    const { context, readAll } = await openBoard([locked]);
    await editPoints(context, selectPoints(locked), SET_BOTTOM, 'replace');
    expect(await readAll()).toEqual(
      expect.arrayContaining([
        { ...locked, archived: true },
        { ...locked, id: expect.not.stringMatching(locked.id), side: 'bottom' },
      ]),
    );
  });

  test('refuses invalid limits', async () => {
    const { context } = await openBoard();
    const edit = { kind: 'limits', limits: { ...unlocked, tolValue: 1001 } } as const;
    const result = await editPoints(context, selectPoints(unlocked), edit, 'replace');
    expect(result.kind).toBe('invalid');
  });

  test('changes no point when the commit fails', async () => {
    const { context, device, readAll } = await openBoard();
    failCommits(device);
    const selection = selectPoints(locked, unlocked);
    await expect(editPoints(context, selection, SET_BOTTOM, 'replace')).rejects.toThrow();
    expect(await readAll()).toEqual([locked, unlocked, archived]);
  });
});
