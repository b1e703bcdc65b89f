import { getPrefixExponent, parseUnit } from '../../domain/units';

export type TextKey =
  /** Digits, a separator, or whatever a hardware keyboard typed. */
  | { kind: 'characters'; text: string }
  | { kind: 'prefix'; prefix: string }
  | { kind: 'replaceAll'; text: string }
  | { kind: 'sign' }
  | { kind: 'backspace' };

export const OVER_RANGE_TEXT = 'OL';

const LARGE_PREFIXES = ['M', 'k', 'm', 'µ'];
const SMALL_PREFIXES = ['m', 'µ', 'n', 'p'];
const NANO_EXPONENT = -9;

/** Returns the text after `key`. While `isPristine`, a new number replaces the old one. */
export function applyTextKey(text: string, isPristine: boolean, key: TextKey): string {
  const numberText = text === OVER_RANGE_TEXT ? '' : text;
  const continuedText = isPristine ? '' : numberText;
  switch (key.kind) {
    case 'characters':
      return continuedText + key.text;
    case 'sign':
      return continuedText.startsWith('-')
        ? continuedText.slice(1)
        : `-${continuedText.replace(/^\s*\+/, '')}`;
    case 'prefix':
      return togglePrefix(numberText, key.prefix);
    case 'backspace':
      return numberText.slice(0, -1);
    case 'replaceAll':
      return key.text;
  }
}

function togglePrefix(text: string, prefix: string): string {
  const typedPrefix = findTypedPrefix(text);
  if (typedPrefix === null) return text + prefix;
  if (typedPrefix !== prefix) return text.replace(typedPrefix, prefix);
  // In "4k7" the prefix is also the decimal separator: removing it would give 47.
  return text.endsWith(prefix) ? text.slice(0, -1) : text;
}

/** Returns the prefix in "4.7k" or "4k7", or null when the text has none or spells out a unit. */
function findTypedPrefix(text: string): string | null {
  const letter = /^[\d\s.,+-]*(\D)\d*$/.exec(text)?.[1];
  return letter !== undefined && getPrefixExponent(letter) !== undefined ? letter : null;
}

/** Returns the four prefix keys that suit `unit`, largest first. */
export function listPrefixKeys(unit: string): string[] {
  const siUnit = parseUnit(unit);
  const isSmall =
    siUnit && (['F', 'H', 's'].includes(siUnit.base) || siUnit.exponent <= NANO_EXPONENT);
  return isSmall ? SMALL_PREFIXES : LARGE_PREFIXES;
}

/** Returns the power of ten in effect: the typed prefix, or else the unit's own. */
export function getActiveExponent(text: string, unit: string): number | undefined {
  if (getDisplayedUnit(text, unit) === '') return undefined;
  const typedPrefix = findTypedPrefix(text);
  return typedPrefix === null ? parseUnit(unit)?.exponent : getPrefixExponent(typedPrefix);
}

/** Returns the unit that completes `text`: "V" after "330m" on a mV point, and '' after "3V3". */
export function getDisplayedUnit(text: string, unit: string): string {
  if (/^[\d\s.,+\-\u2212eE]*$/.test(text)) return unit;
  return findTypedPrefix(text) === null ? '' : (parseUnit(unit)?.base ?? '');
}
