import { appendUnit } from '../../domain/decimal-format';
import { getStatus } from '../../domain/measured-points';
import type { MeasuredPoint } from '../../domain/measured-points';
import { formatMargin, formatReadingValue } from '../../domain/reading-format';
import { parseUnit } from '../../domain/units';
import type { SiUnit } from '../../domain/units';

const BASE_UNIT_NAMES: Record<SiUnit['base'], string> = {
  V: 'volts',
  A: 'amps',
  Ω: 'ohms',
  Hz: 'hertz',
  W: 'watts',
  F: 'farads',
  H: 'henries',
  s: 'seconds',
};

/** By power of ten. */
export const PREFIX_NAMES = new Map([
  [-12, 'pico'],
  [-9, 'nano'],
  [-6, 'micro'],
  [-3, 'milli'],
  [3, 'kilo'],
  [6, 'mega'],
  [9, 'giga'],
]);

/** Returns the row as one spoken phrase: "TP2, +3V3, 3.468 volts, fail, 0.003 above max". */
export function describeMeasuredPoint(measured: MeasuredPoint): string {
  const { point, reading } = measured;
  const hasValue = typeof reading?.value === 'number';
  return [
    point.refDes,
    point.signalName,
    hasValue && appendUnit(formatReadingValue(reading, point.unit), getUnitName(point.unit)),
    reading?.overRange && 'over range',
    getStatus(measured),
    hasValue && formatMargin({ ...point, unit: '' }, reading),
    reading?.note && 'has a note',
  ]
    .filter(Boolean)
    .join(', ');
}

/** Screen readers spell symbols out, and read "mV" and "MV" alike. */
function getUnitName(unit: string): string {
  const siUnit = parseUnit(unit);
  return siUnit ? (PREFIX_NAMES.get(siUnit.exponent) ?? '') + BASE_UNIT_NAMES[siUnit.base] : unit;
}
