import { pickPointFile } from '../../src/commands/import-file';
import { importPoints } from '../../src/commands/import-points';
import type { ImportRequest } from '../../src/commands/import-points';
import type { TestPoint } from '../../src/domain/types';
import { readActivePoints, readBoard, readPoints } from '../../src/storage/queries';
import { createPickedFile } from '../fakes/fake-files';
import { buildBoard, buildPoint, buildPoints, buildSealedSession } from '../support/builders';
import { parseLines } from '../support/point-files';
import { openSeededDevice } from '../support/seed';
import type { Seed } from '../support/seed';

const board = buildBoard();

async function openBoard(seed: Seed = {}) {
  const opened = await openSeededDevice({ boards: [board], ...seed });

  function importLines(
    lines: string[],
    overrides: Partial<ImportRequest> = {},
    lockedPolicy: 'confirm' | 'replace' = 'confirm',
  ) {
    const { rows } = parseLines(lines);
    const request: ImportRequest = {
      rows,
      parts: rows,
      flipsBottomX: false,
      existingPoints: 'update',
      ...overrides,
    };
    return importPoints(opened.context, board.id, request, lockedPolicy);
  }

  return { ...opened, importLines, listPoints: () => readActivePoints(opened.database, board.id) };
}

describe('new points', () => {
  test('follow the existing points in the order of the request', async () => {
    const { importLines, listPoints } = await openBoard({
      points: [buildPoint({ refDes: 'TP9' })],
    });
    await importLines(['Ref,Signal', 'TP2,A', 'TP1,B']);
    expect((await listPoints()).map(({ refDes }) => refDes)).toEqual(['TP9', 'TP2', 'TP1']);
  });

  test('are record-only and unplaced when the file has no limits or positions', async () => {
    const { importLines, listPoints } = await openBoard();
    await importLines(['Ref,Signal', 'TP1,VBUS']);
    expect(await listPoints()).toMatchObject([{ tolType: 'none', x: null, y: null }]);
  });

  test('set the outline and the CAD origin of an empty board', async () => {
    const { importLines, database } = await openBoard();
    await importLines(['Ref,X,Y', 'TP1,100,-50', 'TP2,140,-70']);
    expect(await readBoard(database, board.id)).toMatchObject({
      outlineWidth: 44,
      outlineHeight: 24,
      cadOriginX: 98,
      cadOriginY: -48,
    });
  });

  test('of a later import align with those of the first', async () => {
    const { importLines, listPoints } = await openBoard();
    await importLines(['Ref,X,Y', 'TP1,100,-50', 'TP2,140,-70']);
    await importLines(['Ref,X,Y,Side', 'TP3,-100,-50,bottom'], { flipsBottomX: true });
    const [first, , third] = await listPoints();
    expect(third).toMatchObject({ x: first?.x, y: first?.y });
  });

  test.each([
    [499, 'ok'],
    [500, 'tooManyPoints'],
  ])('one more on a board of %d gives %s', async (pointCount, kind) => {
    const { importLines } = await openBoard({ points: buildPoints(pointCount) });
    expect(await importLines(['Ref,Signal', 'TP1,A', 'J1,B'])).toEqual({ kind });
  });

  test('with the same designator are refused', async () => {
    const { importLines } = await openBoard();
    expect(await importLines(['Ref,Signal', 'TP1,A', 'tp1,B'])).toMatchObject({ kind: 'invalid' });
  });

  test('are not stored when the write of the board fails', async () => {
    const { importLines, listPoints, device } = await openBoard();
    device.beforeStatement = (sql) => {
      if (/^\s*(INSERT|UPDATE|REPLACE)[^(]*boards/i.test(sql)) throw new Error('disk full');
    };
    await expect(importLines(['Ref,Signal', 'TP1,A'])).rejects.toThrow('disk full');
    expect(await listPoints()).toEqual([]);
  });
});

describe('a designator that is already on the board', () => {
  const point = buildPoint();

  test('is left unchanged when skipped', async () => {
    const { importLines, listPoints } = await openBoard({ points: [point] });
    await importLines(['Ref,Signal', 'TP1,VBUS'], { existingPoints: 'skip' });
    expect(await listPoints()).toEqual([point]);
  });

  test('keeps the fields that the file lacks', async () => {
    const { importLines, listPoints } = await openBoard({ points: [point] });
    await importLines(['Ref,Signal,Tolerance', 'tp1,VBUS,']);
    expect(await listPoints()).toEqual([{ ...point, signalName: 'VBUS' }]);
  });

  test('takes the file’s limits', async () => {
    const { importLines, listPoints } = await openBoard({ points: [point] });
    await importLines(['Ref,Min,Max', 'TP1,,30 mA']);
    expect(await listPoints()).toMatchObject([
      { unit: 'mA', tolType: 'range', tolValue: null, maxValue: 30 },
    ]);
  });

  const range = buildPoint({ tolType: 'range', tolValue: null, minValue: 3.2, maxValue: 3.4 });

  test.each<[string, string[], Partial<TestPoint>]>([
    ['keeps the bound that has no column', ['Ref,Max', 'TP1,3.45'], { maxValue: 3.45 }],
    [
      'converts the kept bound and nominal to the file’s unit',
      ['Ref,Min (mV)', 'TP1,3100'],
      { unit: 'mV', nominal: 3300, minValue: 3100, maxValue: 3400 },
    ],
    ['loses a bound whose cell is empty', ['Ref,Min,Max', 'TP1,,3.4'], { minValue: null }],
    [
      'loses a nominal that the new bounds exclude',
      ['Ref,Min,Max', 'TP1,4.75,5.25'],
      { nominal: null, minValue: 4.75, maxValue: 5.25 },
    ],
    ['is unchanged by a nominal outside its bounds', ['Ref,Nominal', 'TP1,5'], {}],
    ['is unchanged by a maximum below the kept minimum', ['Ref,Max', 'TP1,3'], {}],
    ['is unchanged by one bound of another quantity', ['Ref,Max', 'TP1,30 mA'], {}],
  ])('%s', async (_, lines, changes) => {
    const { importLines, listPoints } = await openBoard({ points: [range] });
    await importLines(lines);
    expect(await listPoints()).toEqual([{ ...range, ...changes }]);
  });

  test('keeps the lower bound of its tolerance when the file has only a maximum', async () => {
    const { importLines, listPoints } = await openBoard({ points: [point] });
    await importLines(['Ref,Max', 'TP1,3.4']);
    expect(await listPoints()).toMatchObject([{ minValue: 3.135, maxValue: 3.4 }]);
  });

  test('keeps its position when the row is outside the outline', async () => {
    const framedBoard = { ...board, cadOriginX: 0, cadOriginY: 0 };
    const { importLines, listPoints } = await openBoard({ boards: [framedBoard], points: [point] });
    await importLines(['Ref,X,Y', 'TP1,900,900']);
    expect(await listPoints()).toEqual([point]);
  });

  test('converts a new nominal to the unit of the tolerance that it keeps', async () => {
    const { importLines, listPoints } = await openBoard({ points: [point] });
    await importLines(['Ref,Unit,Nominal', 'TP1,mV,1800']);
    expect(await listPoints()).toEqual([{ ...point, nominal: 1.8 }]);
  });

  test('never has its kept limits relabelled with another unit', async () => {
    const { importLines, listPoints } = await openBoard({ points: [point] });
    await importLines(['Ref,Unit', 'TP1,A']);
    expect(await listPoints()).toEqual([point]);
  });

  test('loses its limits when the file says "none"', async () => {
    const { importLines, listPoints } = await openBoard({ points: [point] });
    await importLines(['refDes,unit,tolType', 'TP1,V,none']);
    expect(await listPoints()).toMatchObject([{ tolType: 'none' }]);
  });
});

describe('a locked point', () => {
  const point = buildPoint();
  const seed = { points: [point], sessions: [buildSealedSession([point])] };

  test('blocks the whole import until the user confirms', async () => {
    const { importLines, listPoints } = await openBoard(seed);
    const result = await importLines(['Ref,Signal', 'TP1,VBUS', 'TP2,GND']);
    expect(result).toEqual({ kind: 'confirmationRequired', lockedCount: 1 });
    expect(await listPoints()).toEqual([point]);
  });

  test('is archived and replaced once confirmed', async () => {
    const { importLines, database } = await openBoard(seed);
    await importLines(['Ref,Signal', 'TP1,VBUS'], {}, 'replace');
    expect(await readPoints(database, board.id)).toEqual(
      expect.arrayContaining([
        { ...point, archived: true },
        expect.objectContaining({ signalName: 'VBUS', archived: false }),
      ]),
    );
  });

  test('needs no confirmation when the file changes nothing in it', async () => {
    const { importLines } = await openBoard(seed);
    expect(await importLines(['Ref,Signal', 'TP1,+3V3'])).toEqual({ kind: 'ok' });
  });
});

test('a file over 5 MB is refused before it is read', async () => {
  const { device, context } = await openBoard();
  device.files.fileToPick = {
    ...createPickedFile('large.csv', ''),
    byteCount: 5 * 1024 * 1024 + 1,
    readBytes: () => Promise.reject(new Error('readBytes was called')),
  };
  expect(await pickPointFile(context)).toMatchObject({ kind: 'refused', reason: 'tooLarge' });
});
