import type { TestPoint } from '../../src/domain/types';
import {
  buildBoard,
  buildPoints,
  buildSealedSession,
  buildSession,
} from '../../test/support/builders';
import { readFixtureSeed } from '../../test/support/seed';
import type { Seed } from '../../test/support/seed';

export const SAMPLE = readFixtureSeed('valid-sample');
export const SAMPLE_BOARD = /^Sensor Hub,/;

/** The sample, with the first reading of each sealed session changed after it was sealed. */
export const TAMPERED: Seed = {
  ...SAMPLE,
  sessions: SAMPLE.sessions.map(({ session, readings }) => ({
    session,
    readings: readings.map((reading, index) =>
      session.checksum !== null && index === 0 ? { ...reading, note: 'Changed' } : reading,
    ),
  })),
};

const RANGE = { tolType: 'range', nominal: null, tolValue: null } as const;

/** Each entry holds a point's fields, the text typed for the baseline, and the text typed later. */
const UNUSUAL_POINTS: [Partial<TestPoint>, string, string][] = [
  [
    {
      refDes: 'TP_CONVERTER_OUTPUT1',
      signalName: 'CONVERTER_OUTPUT'.repeat(5),
      unit: 'counts per full turn',
      nominal: 123456.789,
    },
    '123400',
    '133456.789012345',
  ],
  [
    {
      ...RANGE,
      signalName: 'ISOLATION',
      unit: 'kΩ',
      minValue: 10,
      instruction:
        'Unpowered, to GND. Wait for the reading to settle: the bulk capacitors charge slowly from the meter, and can take ten seconds.',
    },
    '22',
    'OL',
  ],
  [{ ...RANGE, signalName: 'RIPPLE', unit: 'mV', maxValue: 30 }, '34', '12.5'],
  [{ ...RANGE, signalName: 'CASE', unit: '°C', tolType: 'none' }, '39.0', '41.2'],
  [{ signalName: '-12V', nominal: -12, x: null, y: null }, '-12.1', '-30'],
  [{ signalName: 'C_LOAD', unit: 'nF', nominal: 100, side: 'bottom' }, '98.2', ''],
];

/** A board of 500 points, with 80-character names and every kind of limit. */
export function buildLargeSeed(): Seed {
  const board = buildBoard({
    name: 'Motor controller with isolated gate drivers and redundant current sensing, 800 V',
    revisionLabel: 'Rev C2 second spin',
  });
  const points = buildPoints(500).map((point, index) => ({
    ...point,
    ...UNUSUAL_POINTS[index]?.[0],
  }));
  const baselineTexts = points.map((_, index) => UNUSUAL_POINTS[index]?.[1] ?? '3.29');
  const laterTexts = points.map(
    (_, index) => UNUSUAL_POINTS[index]?.[2] ?? (index % 4 === 0 ? '3.52' : '3.31'),
  );
  const details = {
    serialNumber: 'MC800-2027-W02-LOT17-PANEL04-UNIT000318',
    operator: 'Maria-Magdalena Okonkwo-Fitzgerald',
    instrument: 'Six-and-a-half-digit bench multimeter with the high-voltage probe',
    boardSnapshot: {
      name: board.name,
      revisionLabel: board.revisionLabel,
      outlineWidth: board.outlineWidth,
      outlineHeight: board.outlineHeight,
    },
  };
  const titleEnd = 'after the second rework of the buck converter and both CAN line filters';
  return {
    boards: [board],
    points,
    isPro: true,
    sessions: [
      buildSealedSession(points, baselineTexts, { ...details, title: `Golden 1 ${titleEnd}` }),
      buildSession(points, laterTexts, {
        ...details,
        title: `Unit 317 ${titleEnd}`,
        state: 'completed',
      }),
      buildSession(points, laterTexts.slice(0, 300), { ...details, title: `Unit 318 ${titleEnd}` }),
    ],
  };
}
