import Big from 'big.js';

/** Decimal exponents outside this range are written in scientific notation. */
const MIN_PLAIN_EXPONENT = -12;
/** Plain notation above it would have more digits than `parseQuantity` accepts. */
const MAX_PLAIN_EXPONENT = 14;

/** Writes every digit of `value`, never rounding, padded with zeros to `minFractionDigits`. */
export function formatDecimal(value: number | Big, minFractionDigits = 0): string {
  const decimal = Big(value);
  if (decimal.e < MIN_PLAIN_EXPONENT || decimal.e > MAX_PLAIN_EXPONENT) {
    return decimal.toExponential();
  }
  return decimal.toFixed(Math.max(countFractionDigits(decimal), minFractionDigits));
}

export function formatOptionalDecimal(value: number | null): string {
  return value === null ? '' : formatDecimal(value);
}

export function countFractionDigits({ c: digits, e: exponent }: Big): number {
  return Math.max(0, digits.length - exponent - 1);
}

export function appendUnit(numberText: string, unit: string): string {
  return unit === '' ? numberText : `${numberText} ${unit}`;
}
