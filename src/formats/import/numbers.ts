import { parseQuantity } from '../../domain/quantity';
import type { DecimalSeparator } from '../../domain/quantity';
import { getCell, quoteCell, RowError } from './point-table';
import type { ColumnIndexes, PointTable } from './point-table';

const MAX_NUMERIC_CELL_LENGTH = 100;

/** "1,200" or "1.200": the separator may be a decimal one, or may group thousands. */
const GROUPED_PATTERN = /^[^\d.,]*[1-9]\d{0,2}([.,])\d{3}(?![\de.,])/i;
const FRACTION_PATTERN = /\d+([.,])\d+e?/gi;
const PLACEHOLDER_PATTERN = /^([-–—]+|n\/?a)$/i;

/**
 * Returns the decimal separator that the file's unambiguous numbers use, or null when they use
 * both. Without any, only a comma delimiter or a CAD format implies a decimal point.
 */
export function detectDecimalSeparator(
  { rows, delimiter, format }: PointTable,
  { nominal, tolerance, min, max, x, y }: ColumnIndexes,
): DecimalSeparator | null {
  const separators = new Set<string | undefined>();
  for (const row of rows) {
    for (const columnIndex of [nominal, tolerance, min, max, x, y]) {
      const cell = getCell(row, columnIndex).slice(0, MAX_NUMERIC_CELL_LENGTH);
      for (const [number, separator] of cell.matchAll(FRACTION_PATTERN)) {
        if (!GROUPED_PATTERN.test(number)) separators.add(separator);
      }
    }
  }
  const impliesPoint = format === 'table' ? delimiter === ',' : delimiter !== ';';
  if (separators.size === 0) return impliesPoint ? '.' : null;
  if (separators.size > 1) return null;
  return separators.has(',') ? ',' : '.';
}

/** Returns the text of a numeric cell, or '' for a placeholder such as "-" or "n/a". */
export function cleanNumericCell(label: string, cell: string): string {
  if (cell.length > MAX_NUMERIC_CELL_LENGTH) throw createNumberError(label, cell);
  return PLACEHOLDER_PATTERN.test(cell) ? '' : cell;
}

/** Throws when `text` can be read two ways in a file with `decimalSeparator`. */
export function assertUnambiguous(
  label: string,
  text: string,
  decimalSeparator: DecimalSeparator | null,
): void {
  const separator = GROUPED_PATTERN.exec(text)?.[1];
  if (separator === undefined || separator === decimalSeparator) return;
  // Without a known separator, a fourth decimal digit rules out a group of thousands.
  const asDecimal = decimalSeparator
    ? text.replace(separator, decimalSeparator)
    : text.replace(/[.,]\d{3}/, (fraction) => `${fraction}0`);
  const alternatives = `${text.replace(separator, '')} or ${asDecimal}`;
  throw new RowError(`${label} ${quoteCell(text)} can be read two ways. Write ${alternatives}.`);
}

/** Parses `text` as a value in `unit`, with either separator as the decimal one. */
export function parseNumber(label: string, text: string, unit: string): number {
  const parsed = parseQuantity(text, unit, ',');
  if (parsed.kind === 'value') return parsed.value;
  if (parsed.kind !== 'invalid' || !/^[-+−]?[.,]?\d/.test(text)) {
    throw createNumberError(label, text);
  }
  throw new RowError(`${label} ${quoteCell(text)} can’t be read. ${parsed.message}`);
}

function createNumberError(label: string, text: string): RowError {
  return new RowError(`${label} ${quoteCell(text)} is not a number.`);
}
