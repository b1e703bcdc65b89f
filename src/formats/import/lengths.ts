import type { DecimalSeparator } from '../../domain/quantity';
import { getColumnUnit } from './columns';
import { assertUnambiguous, cleanNumericCell, parseNumber } from './numbers';
import { getCell } from './point-table';
import type { ColumnIndexes, LengthUnit, PointTable } from './point-table';

const MILLIMETRES_PER_UNIT: Record<LengthUnit, number> = { mm: 1, cm: 10, mil: 0.0254, in: 25.4 };
const UNIT_PATTERNS: [LengthUnit, RegExp][] = [
  ['mm', /^(mm|millimet(er|re)s?)$/i],
  ['cm', /^cm$/i],
  ['mil', /^(mils?|thou)$/i],
  ['in', /^(in|inch|inches|")$/i],
];
/** "Unit = mm", "Units used: mil", "Measurements are in inches". A bare "in" must end the phrase. */
const UNIT_STATEMENT_PATTERN =
  /\b(?:units?|measurements?|dimensions?|coordinates?)\b.{0,24}?\b(mm|millimet\w+|cm|mils?|thou|inch(?:es)?|in(?! \w))\b/i;
const SUFFIX_PATTERN = /[a-z"]{1,11}$/i;
/** Positions are kept to a nanometre, which removes the binary rounding error of a conversion. */
const STEPS_PER_MM = 1e6;

export function parseLengthUnit(text: string): LengthUnit | null {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Returns the unit that the first coordinate, the X column's name or a title line states. */
export function detectLengthUnit(table: PointTable, columns: ColumnIndexes): LengthUnit | null {
  const [firstRow] = table.rows;
  if (columns.x === undefined || !firstRow) return null;
  const columnName = table.columnNames[columns.x] ?? '';
  const statements = [
    SUFFIX_PATTERN.exec(getCell(firstRow, columns.x))?.[0],
    getColumnUnit(columnName),
    /(mm|mils?|in(ch)?)$/i.exec(columnName)?.[0],
    ...table.titleLines.map((line) => UNIT_STATEMENT_PATTERN.exec(line)?.[1]),
  ];
  return statements.map((text) => parseLengthUnit(text ?? '')).find(Boolean) ?? null;
}

/** Returns millimetres, or null for an empty cell. A suffix in `cell` overrides `defaultUnit`. */
export function parseLength(
  label: string,
  cell: string,
  defaultUnit: LengthUnit,
  decimalSeparator: DecimalSeparator | null,
): number | null {
  const text = cleanNumericCell(label, cell);
  if (text === '') return null;
  const suffixUnit = parseLengthUnit(SUFFIX_PATTERN.exec(text)?.[0] ?? '');
  const unit = suffixUnit ?? defaultUnit;
  const numberText = suffixUnit ? text.replace(SUFFIX_PATTERN, '') : text;
  // Only in mils do the coordinates of a board reach the thousands.
  if (unit === 'mil') assertUnambiguous(label, text, decimalSeparator);
  // Scripts write every digit of a float, more than `parseQuantity` accepts.
  const value = parseNumber(label, numberText.replace(/([.,]\d{9})\d+/, '$1'), '');
  return Math.round(value * MILLIMETRES_PER_UNIT[unit] * STEPS_PER_MM) / STEPS_PER_MM;
}
