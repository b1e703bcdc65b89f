import fc from 'fast-check';
import { findPointError } from '../../../src/domain/point-definition';
import { normalizeText } from '../../../src/domain/text';
import type { Limits } from '../../../src/domain/types';
import { formatSessionCsv } from '../../../src/formats/export/session-csv';
import { listCandidates } from '../../../src/formats/import/candidates';
import { parsePointFile } from '../../../src/formats/import/parse-point-file';
import { planFrame } from '../../../src/formats/import/placement';
import { planRows } from '../../../src/formats/import/plan-import';
import { buildBoard, buildPoint, buildSession } from '../../support/builders';
import { parseBytes } from '../../support/point-files';

const RUN_OPTIONS = { seed: 356, numRuns: 300 };
const CHOICES = { flipsBottomX: false, existingPoints: 'skip' } as const;

test('parsePointFile does not throw on arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), (bytes) => {
      expect(() => parsePointFile(bytes, 'file')).not.toThrow();
    }),
    RUN_OPTIONS,
  );
});

test('whatever its cells hold, every row that the preview offers is a valid point', () => {
  const fragment = fc.constantFrom(...'TP1 3 0 . - ± % k V mil e9 e300 .. < " ; ,'.split(' '), ' ');
  const cell = fc.oneof(
    fc.constantFrom('', '1', '2.5'),
    fc.string({ unit: fragment, maxLength: 3 }),
  );
  const lines = fc.array(fc.array(cell, { minLength: 7, maxLength: 7 }), { minLength: 1 });
  fc.assert(
    fc.property(lines, (cellRows) => {
      const body = cellRows.map((cells, index) => `TP${index},${cells.join(',')}`);
      const text = ['Ref,Unit,Nominal,Tol,Min,Max,X,Y', ...body].join('\n');
      const parsed = parseBytes(Buffer.from(text));
      const { testPoints } = listCandidates(parsed, parsed.table.format);
      const frame = planFrame(buildBoard(), [], parsed.rows, false);
      const errors = planRows(testPoints, [], frame, CHOICES).map(({ definition }) =>
        findPointError(buildPoint(definition)),
      );
      expect(errors.filter(Boolean)).toEqual([]);
    }),
    { ...RUN_OPTIONS, numRuns: 1000 },
  );
});

test('the app’s CSV export imports back to the same designators, signals, units and limits', () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'aZ19 +-=@#,;|"./\t\nµΩ電'), maxLength: 12 })
    .map(normalizeText);
  const decimal = fc
    .tuple(fc.integer({ min: -99999, max: 99999 }), fc.integer({ min: -18, max: 14 }))
    .map(([digits, exponent]) => Number(`${digits}e${exponent}`));
  const unused = fc.constant(null);
  const tolerance = {
    nominal: decimal,
    tolValue: decimal.map(Math.abs),
    minValue: unused,
    maxValue: unused,
  };
  const optional = fc.option(decimal, { freq: 3 });
  const limits = fc.oneof(
    fc.record<Omit<Limits, 'unit'>>({ ...tolerance, tolType: fc.constantFrom('abs', 'pct') }),
    fc.record({
      tolType: fc.constant('range' as const),
      nominal: optional,
      tolValue: unused,
      minValue: optional,
      maxValue: optional,
    }),
    fc.record({
      ...tolerance,
      tolType: fc.constant('none' as const),
      nominal: optional,
      tolValue: unused,
    }),
  );
  const unit = fc.constantFrom(
    'V',
    'mV',
    'kΩ',
    'µA',
    '%',
    '°C',
    '',
    '-',
    'counts',
    'MV',
    'Vdc',
    'ohm',
    '?',
  );
  const point = fc
    .tuple(fc.record({ refDes: text, signalName: text, unit }), limits)
    .map(([names, pointLimits]) => buildPoint({ ...names, ...pointLimits, x: null, y: null }))
    .filter((candidate) => findPointError(candidate) === null);
  const points = fc.uniqueArray(point, {
    minLength: 1,
    selector: ({ refDes }) => refDes.toUpperCase(),
  });
  fc.assert(
    fc.property(points, (unordered) => {
      const exported = unordered.map((original, order) => ({ ...original, order }));
      const parsed = parseBytes(Buffer.from(formatSessionCsv(buildSession(exported, ['1']))));
      const { testPoints } = listCandidates(parsed, parsed.table.format);
      const imported = planRows(testPoints, [], null, CHOICES).map(({ definition }) => definition);
      expect(exported).toMatchObject(imported);
    }),
    RUN_OPTIONS,
  );
});
