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
  const fractionDigitCount = decimal.c.length - decimal.e - 1;
  return decimal.toFixed(Math.max(0, fractionDigitCount, minFractionDigits));
}

export function appendUnit(numberText: string, unit: string): string {
  return unit === '' ? numberText : `${numberText} ${unit}`;
}
