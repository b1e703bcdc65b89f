import type { DecimalSeparator } from '../domain/quantity';

/** Without `locale`, uses the device's. A separator other than a comma is reported as a point. */
export function getDecimalSeparator(locale?: string): DecimalSeparator {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}
