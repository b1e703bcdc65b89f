import { getPrefixExponent } from '../../domain/units';
import { quoteCell, RowError } from './point-table';
import type { LimitField } from './point-table';

/** The unparsed numbers in one cell. A tolerance keeps its leading "±". */
type TermTexts = Partial<Record<LimitField, string>>;

const PLUS_MINUS_PATTERN = /\+\s?\/?\s?[-−]/;
const MAXIMUM_PATTERN = /^(?:<=?|≤|max\.?\s)(.+)$|^(.+)\smax\.?$/i;
const MINIMUM_PATTERN = /^(?:>=?|≥|min\.?\s)(.+)$|^(.+)\smin\.?$/i;
/** "3..4.2", "..30", "10..", "3 to 4.2", "3~4.2". */
const RANGE_PATTERN = /^(.*?)(?:\.{2,3}|…|\sto\s|~)(.*)$/i;
/** "3 - 4.2", "3V–4.2V". The dash of an exponent ("1e-3") is not a range. */
const DASH_RANGE_PATTERN = /^(.*?\d(?:\s?[^\d\seE.,+\-–][^\d\s\-–]*)?)\s*[-–]\s*(.*\d.*)$/;
const SUFFIX_PATTERN = /^[-+−–]?\s*[\d.,]+(?:e[-+]?\d+)?\s*(.*)$/i;

/** Splits a cell of the column `field`. A Nominal or Tolerance cell may hold a whole limit. */
export function splitLimitCell(cell: string, field: LimitField): TermTexts {
  const max = matchBound(MAXIMUM_PATTERN, cell);
  const min = matchBound(MINIMUM_PATTERN, cell);
  if (field === 'min') return { min: min ?? cell };
  if (field === 'max') return { max: max ?? cell };
  const text = cell.replace(PLUS_MINUS_PATTERN, '±');
  const signIndex = text.indexOf('±');
  if (signIndex >= 0) {
    return { nominal: text.slice(0, signIndex).trim(), tolerance: text.slice(signIndex) };
  }
  if (max) return { max };
  if (min) return { min };
  return splitRange(text) ?? { [field]: text };
}

function matchBound(pattern: RegExp, cell: string): string | undefined {
  const [, afterOperator, beforeOperator] = pattern.exec(cell) ?? [];
  return (afterOperator ?? beforeOperator)?.trim();
}

function splitRange(cell: string): TermTexts | null {
  // A leading "~" means "about", not "up to".
  if (cell.startsWith('~')) return null;
  const explicitRange = RANGE_PATTERN.exec(cell);
  const [, min = '', max = ''] = explicitRange ?? DASH_RANGE_PATTERN.exec(cell) ?? [];
  if (!explicitRange) assertDashIsNotSign(cell, min, max);
  return min || max ? shareRangeUnit(cell, min.trim(), max.trim()) : null;
}

/** "-5.25 -4.75" may end at -4.75. "-5 - 5" and "-5 - 0" have one sensible meaning. */
function assertDashIsNotSign(cell: string, min: string, max: string): void {
  if (!/^[-−–]/.test(min) || /^[-−–+]/.test(max)) return;
  const [minDigits, maxDigits] = [min, max].map((text) => /[\d.,]+/.exec(text)?.[0]);
  if (maxDigits === minDigits || maxDigits === '0') return;
  throw new RowError(
    `range ${quoteCell(cell)} can be read two ways. Write ${min} to -${max} or ${min} to +${max}.`,
  );
}

/** In "100 to 200 mV" the unit belongs to both numbers. In "1 to 10k" the prefix may or may not. */
function shareRangeUnit(cell: string, min: string, max: string): TermTexts {
  const suffix = getSuffix(max);
  if (min === '' || getSuffix(min) !== '' || suffix === '') return { min, max };
  if (getPrefixExponent(suffix) === undefined || Number(min) === 0) {
    return { min: `${min} ${suffix}`, max };
  }
  throw new RowError(
    `range ${quoteCell(cell)} can be read two ways. Write the unit after both numbers.`,
  );
}

/** Returns the prefix and unit of a number: "mV" for "50 mV", "V" for "3V3", '' for "3.3". */
export function getSuffix(text: string): string {
  return (SUFFIX_PATTERN.exec(text)?.[1] ?? '').replace(/\d/g, '').trim();
}

/** Removes a suffix that follows all digits. "3V3" and "4k7" are returned unchanged. */
export function removeSuffix(text: string): string {
  const suffix = getSuffix(text);
  return suffix !== '' && text.endsWith(suffix) ? text.slice(0, -suffix.length) : text;
}
