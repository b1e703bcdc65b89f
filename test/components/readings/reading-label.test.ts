import { describeMeasuredPoint } from '../../../src/components/readings/reading-label';
import { listMeasuredPoints } from '../../../src/domain/measured-points';
import { buildPoint, buildSession } from '../../support/builders';

test.each([
  ['V', '3.468', 'TP1, +3V3, 3.468 volts, fail, 0.003 above max'],
  ['mA', '3.20', 'TP1, +3V3, 3.20 milliamps, pass, 0.065 above min'],
  ['Ω', 'OL', 'TP1, +3V3, over range, fail'],
  ['V', '', 'TP1, +3V3, missing'],
])('speaks a reading in %s of %j as one phrase', (unit, text, expected) => {
  const measuredPoints = listMeasuredPoints(buildSession([buildPoint({ unit })], [text]));
  expect(measuredPoints.map(describeMeasuredPoint)).toEqual([expected]);
});
