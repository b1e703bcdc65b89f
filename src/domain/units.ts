import Big from 'big.js';

type BaseUnit = 'V' | 'A' | 'Ω' | 'Hz' | 'W' | 'F' | 'H' | 's';

export interface SiUnit {
  base: BaseUnit;
  /** Power of ten of the prefix: -3 for mV. */
  exponent: number;
}

const PREFIX_EXPONENTS = new Map([
  ['p', -12],
  ['n', -9],
  ['u', -6],
  ['\u00B5', -6],
  ['\u03BC', -6],
  ['m', -3],
  ['k', 3],
  ['K', 3],
  ['M', 6],
  ['G', 9],
]);

const BASE_UNIT_PATTERNS: [BaseUnit, RegExp][] = [
  ['V', /^v$/i],
  ['A', /^a$/i],
  ['Ω', /^(Ω|r|ohms?)$/i],
  ['Hz', /^hz$/i],
  ['W', /^w$/i],
  ['F', /^f$/i],
  ['H', /^h$/i],
  // Upper-case S is siemens.
  ['s', /^s$/],
];

/** Spellings that match the patterns but commonly mean something else: hours, acidity, megahertz. */
const AMBIGUOUS_UNITS = new Set(['h', 'pH', 'ph', 'mhz']);

export function getPrefixExponent(prefix: string): number | undefined {
  return PREFIX_EXPONENTS.get(prefix);
}

/** Returns null for a unit that takes no SI prefix here, such as °C, % or dBm. */
export function parseUnit(unit: string): SiUnit | null {
  const symbol = unit.normalize('NFC').trim();
  if (AMBIGUOUS_UNITS.has(symbol)) return null;
  const unprefixedBase = findBaseUnit(symbol);
  if (unprefixedBase) return { base: unprefixedBase, exponent: 0 };
  const exponent = getPrefixExponent(symbol.charAt(0));
  const base = findBaseUnit(symbol.slice(1).trimStart());
  return base && exponent !== undefined ? { base, exponent } : null;
}

function findBaseUnit(symbol: string): BaseUnit | undefined {
  return BASE_UNIT_PATTERNS.find(([, pattern]) => pattern.test(symbol))?.[0];
}

/** Converts in decimal arithmetic. Returns null when the units are not convertible. */
export function convertValue(value: number, fromUnit: string, toUnit: string): number | null {
  if (fromUnit === toUnit) return value;
  const source = parseUnit(fromUnit);
  const target = parseUnit(toUnit);
  if (!source || source.base !== target?.base) return null;
  const converted = Big(value)
    .times(`1e${source.exponent - target.exponent}`)
    .toNumber();
  return Number.isFinite(converted) ? converted : null;
}

export function areUnitsConvertible(firstUnit: string, secondUnit: string): boolean {
  return convertValue(1, firstUnit, secondUnit) !== null;
}
