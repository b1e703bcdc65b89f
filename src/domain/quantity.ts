import { formatDecimal } from './decimal-format';
import { describeMaxLength, MAX_LENGTHS } from './field-limits';
import { getPrefixExponent, parseUnit } from './units';

export type DecimalSeparator = '.' | ',';

export type ParsedQuantity =
  /** `decimalText` is `value` in plain notation, with the trailing zeros that were typed. */
  | { kind: 'value'; value: number; decimalText: string }
  | { kind: 'overRange' }
  | { kind: 'empty' }
  /** `message` is shown to the user. */
  | { kind: 'invalid'; message: string };

/** A double holds 15 significant decimal digits exactly. */
export const MAX_SIGNIFICANT_DIGITS = 15;
const MAX_MAGNITUDE = 1e300;
const MIN_MAGNITUDE = 1e-300;

const OVER_RANGE_PATTERN = /^\.?o\.?l\.?$/i;
/** Sign, integer digits, separator, fraction digits, exponent, suffix: "-3.44e0 V". */
const DECIMAL_PATTERN = /^([+-]?)\s*(\d*)([.,]?)(\d*)(?:e([+-]?\d+))?\s*(.*)$/i;
/** IEC 60062 notation, where a prefix or unit letter is the separator: "4k7", "3V3", "R47". */
const LETTER_SEPARATOR_PATTERN = /^([+-]?)\s*(\d+|(?=R))([pnuµμmkKMGRrVvAaWwΩ])(\d+)\s*(\D*)$/;
const THOUSANDS_GROUP_PATTERN = /^[+-]?\s*[1-9]\d{0,2},\d{3}(?![\de])/i;

interface NumberParts {
  sign: string;
  integerDigits: string;
  fractionDigits: string;
  exponent: number;
  suffix: string;
}

/** Parses typed or imported text as a value in `unit`. */
export function parseQuantity(
  text: string,
  unit: string,
  decimalSeparator: DecimalSeparator = '.',
): ParsedQuantity {
  const input = text
    .normalize('NFC')
    .trim()
    .replace(/[\u2212\u2013\u2014]/g, '-');
  if (input === '') return { kind: 'empty' };
  if (OVER_RANGE_PATTERN.test(input)) return { kind: 'overRange' };
  if (input.length > MAX_LENGTHS.enteredText) {
    return createInvalid(describeMaxLength(MAX_LENGTHS.enteredText));
  }

  const parts = splitNumber(input);
  if (!parts) return createInvalid('Enter a number, such as 3.3.');
  const suffixExponent = getSuffixExponent(parts.suffix, unit);
  if (suffixExponent === null) return createInvalid(describeBadSuffix(parts.suffix, unit));
  if (decimalSeparator === '.' && THOUSANDS_GROUP_PATTERN.test(input)) {
    const { integerDigits, fractionDigits } = parts;
    return createInvalid(
      `The comma is ambiguous. Write ${integerDigits}${fractionDigits} or ${integerDigits}.${fractionDigits}.`,
    );
  }
  return createValue(parts, parts.exponent + suffixExponent);
}

function splitNumber(input: string): NumberParts | null {
  const letterMatch = LETTER_SEPARATOR_PATTERN.exec(input);
  if (letterMatch) {
    const [, sign = '', integerDigits = '', letter = '', fractionDigits = '', rest = ''] =
      letterMatch;
    return { sign, integerDigits, fractionDigits, exponent: 0, suffix: letter + rest };
  }
  const [, sign = '', integerDigits = '', , fractionDigits = '', exponent = '0', suffix = ''] =
    DECIMAL_PATTERN.exec(input) ?? [];
  if (integerDigits + fractionDigits === '') return null;
  return { sign, integerDigits, fractionDigits, exponent: Number(exponent), suffix };
}

/** Returns the power of ten that converts a number written with `suffix` to `unit`, or null. */
function getSuffixExponent(suffix: string, unit: string): number | null {
  if (suffix === '' || foldMicroSign(suffix) === foldMicroSign(unit.normalize('NFC'))) return 0;
  const target = parseUnit(unit);
  if (!target) return null;
  const prefixExponent = getPrefixExponent(suffix);
  if (prefixExponent !== undefined) return prefixExponent - target.exponent;
  const source = parseUnit(suffix);
  return source?.base === target.base ? source.exponent - target.exponent : null;
}

function foldMicroSign(text: string): string {
  return text.replace(/\u03BC/g, '\u00B5');
}

function describeBadSuffix(suffix: string, unit: string): string {
  if (/^[\d.,']/.test(suffix)) return 'Use one decimal separator and no digit grouping.';
  return unit === '' ? `Remove “${suffix}”.` : `“${suffix}” can’t be converted to ${unit}.`;
}

function createValue(parts: NumberParts, exponent: number): ParsedQuantity {
  const digits = (parts.integerDigits + parts.fractionDigits).replace(/^0+/, '');
  if (digits.length > MAX_SIGNIFICANT_DIGITS) {
    return createInvalid(`Use at most ${MAX_SIGNIFICANT_DIGITS} significant digits.`);
  }
  const fractionDigitCount = parts.fractionDigits.length - exponent;
  // One decimal-to-binary conversion: multiplying by the prefix afterwards would round twice.
  const value = digits === '' ? 0 : Number(`${parts.sign}${digits}e${-fractionDigitCount}`);
  const magnitude = Math.abs(value);
  if (digits !== '' && !(magnitude >= MIN_MAGNITUDE && magnitude <= MAX_MAGNITUDE)) {
    return createInvalid('This number is too large or too small.');
  }
  const paddedDigitCount = Math.min(fractionDigitCount, MAX_LENGTHS.enteredText);
  return { kind: 'value', value, decimalText: formatDecimal(value, paddedDigitCount) };
}

function createInvalid(message: string): ParsedQuantity {
  return { kind: 'invalid', message };
}
