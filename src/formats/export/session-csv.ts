import Papa from 'papaparse';
import { formatOptionalDecimal } from '../../domain/decimal-format';
import { listMeasuredPoints } from '../../domain/measured-points';
import type { MeasuredPoint } from '../../domain/measured-points';
import { formatReadingValue } from '../../domain/reading-format';
import type { Limits, SessionContent } from '../../domain/types';
import { SESSION_CSV_HEADER } from './session-csv-header';

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

/** Returns one row per snapshot point, in measuring order. */
export function formatSessionCsv(content: SessionContent): string {
  const table = Papa.unparse([SESSION_CSV_HEADER, ...listMeasuredPoints(content).map(createRow)], {
    newline: NEWLINE,
    // LibreOffice also splits at semicolons and tabs, which would start an unescaped cell.
    quotes: (cell: string) => /[;\t]/.test(cell),
  });
  return BYTE_ORDER_MARK + table + NEWLINE;
}

function createRow({ point, reading, result }: MeasuredPoint): string[] {
  return [
    escapeFormula(point.refDes),
    escapeFormula(point.signalName),
    escapeFormula(point.unit),
    formatOptionalDecimal(point.nominal),
    point.tolType,
    formatTolerance(point),
    formatReadingValue(reading, point.unit),
    result,
    escapeFormula(reading?.note ?? ''),
  ];
}

/** A range is text, so one with a negative minimum is escaped. */
function formatTolerance({ tolType, tolValue, minValue, maxValue }: Limits): string {
  return tolType === 'range'
    ? escapeFormula(`${formatOptionalDecimal(minValue)}..${formatOptionalDecimal(maxValue)}`)
    : formatOptionalDecimal(tolValue);
}

/** Papa Parse's `escapeFormulae` option misses multi-line cells and escapes negative numbers. */
function escapeFormula(text: string): string {
  return /^[=+\-@\t\r]/.test(text) ? `'${text}` : text;
}
