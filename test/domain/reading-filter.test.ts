import { listMeasuredPoints } from '../../src/domain/measured-points';
import { filterMeasuredPoints } from '../../src/domain/reading-filter';
import { buildPoint, buildPoints, buildSession } from '../support/builders';

const points = [...buildPoints(2), buildPoint({ refDes: 'J1', signalName: 'VBAT', order: 2 })];
const measuredPoints = listMeasuredPoints(buildSession(points, ['3.3', '5']));

test.each([
  ['all', '', ['TP1', 'TP2', 'J1']],
  ['failed', '', ['TP2']],
  ['missing', '', ['J1']],
  ['all', ' tp ', ['TP1', 'TP2']],
  ['all', 'bat', ['J1']],
  ['failed', 'bat', []],
] as const)('filter %j with search %j lists %j', (filter, searchText, expected) => {
  const matches = filterMeasuredPoints(measuredPoints, filter, searchText);
  expect(matches.map(({ point }) => point.refDes)).toEqual(expected);
});
