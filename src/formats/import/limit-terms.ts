import { getPrefixExponent, parseUnit } from '../../domain/units';
import { getColumnKey, getColumnUnit } from './columns';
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
const SUFFIX_PATTERN = /^[-+−]?\s*[\d.,]+(?:e[-+]?\d+)?\s*(.*)$/i;
/** Units without SI prefixes that are recognized after a number. */
const OTHER_UNIT_PATTERN = /^(°[CF]|%|dB[a-zµ]*|ppm|rpm|[mµuk]?V(dc|ac|pp|rms))$/i;
const UNIT_SPELLINGS: [RegExp, string][] = [
  [/^micro/i, 'µ'],
  [/^milli/i, 'm'],
  [/^kilo/i, 'k'],
  [/^mega/i, 'M'],
  [/v(olts?)?$/i, 'V'],
  [/amp(ere)?s?$/i, 'A'],
  [/watts?$/i, 'W'],
  [/hertz$/i, 'Hz'],
  [/\s?(r|ohms?)$/i, 'Ω'],
];

/** Splits a Nominal or Tolerance cell, either of which may hold a whole limit. */
export function splitLimitCell(cell: string, name: 'nominal' | 'tolerance'): TermTexts {
  const text = cell.replace(PLUS_MINUS_PATTERN, '±');
  const signIndex = text.indexOf('±');
  if (signIndex >= 0) {
    return { nominal: text.slice(0, signIndex).trim(), tolerance: text.slice(signIndex) };
  }
  const [, maxAfter, maxBefore] = MAXIMUM_PATTERN.exec(text) ?? [];
  if (maxAfter ?? maxBefore) return { max: (maxAfter ?? maxBefore)?.trim() };
  const [, minAfter, minBefore] = MINIMUM_PATTERN.exec(text) ?? [];
  if (minAfter ?? minBefore) return { min: (minAfter ?? minBefore)?.trim() };
  // A leading "~" means "about", not "up to".
  const range = text.startsWith('~')
    ? null
    : (RANGE_PATTERN.exec(text) ?? DASH_RANGE_PATTERN.exec(text));
  const [, min = '', max = ''] = range ?? [];
  return min || max ? shareRangeUnit(text, min.trim(), max.trim()) : { [name]: text };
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

/** Returns `text` as the unit of a point, or '' when it is not known to be a unit. */
export function recognizeUnit(text: string): string {
  const symbol = UNIT_SPELLINGS.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    text,
  );
  if (parseUnit(symbol)) return symbol;
  return OTHER_UNIT_PATTERN.test(text) ? text : '';
}

/** Returns the unit in the name of a limit column, or ''. */
export function getLimitColumnUnit(name: string): string {
  if (/(pct|percent)$/.test(getColumnKey(name))) return '%';
  const text = getColumnUnit(name)
    .replace(/^(±|\+\/?-)\s?/, '')
    // In a header written in capitals, "MV" is millivolts.
    .replace(/^M(?=[VAW]$)/, 'm');
  // An unknown short word is kept, so that rows in another unit are refused and not misread.
  const mayBeUnit = /^(?!min|max|typ|nom|abs)[a-zµμ]{1,5}$/i.test(text);
  return recognizeUnit(text) || (mayBeUnit ? text : '');
}
