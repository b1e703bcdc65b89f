import { convertValue, getPrefixExponent, parseUnit } from '../../domain/units';
import { getColumnUnit } from './columns';
import { quoteCell, RowError } from './point-table';

/** Units without SI prefixes that are recognized after a number. */
const OTHER_UNIT_PATTERN = /^(°[CF]|%|dB[a-zµ]*|ppm|rpm)$/i;
/** "VDC", "mV rms", "V (p-p)". "ADC" means converter counts. */
const WAVEFORM_PATTERN = /^(?!ADC$)(.*?(?:v|volts?|a|amps?))\s?\(?(dc|ac|rms|p-?p|pk)\)?$/i;
const UNIT_SPELLINGS: [RegExp, string][] = [
  [/^micro\s?/i, 'µ'],
  [/^milli\s?/i, 'm'],
  [/^k(ilo)?\s?/i, 'k'],
  [/^mega?\s?/i, 'M'],
  [/v(olts?)?$/i, 'V'],
  [/a(mp(ere)?s?)?$/i, 'A'],
  [/w(atts?)?$/i, 'W'],
  [/(hz|hertz)$/i, 'Hz'],
  [/sec(ond)?s?$/i, 's'],
  [/\s?(r|ohms?)$/i, 'Ω'],
  // Windows-1252 has no Ω, and Windows substitutes an O.
  [/^([mkM]?)O$/, '$1Ω'],
  // Text in capitals: a board has no megavolts.
  [/^M(?=[VAWFH]$)/, 'm'],
  [/^U/, 'µ'],
  [/^MS$/, 'ms'],
];
/** Mega or milli: both are common for a resistance. */
const UPPER_CASE_MOHM_PATTERN = /^M\s?OHMS?$/;
/** What Ω, µ and ° become in a code page that lacks them, or in one other than Windows-1252. */
const GARBLED_PATTERN = /[?\uFFFD¡-¯¸¼-¿ÂÎ]/;
/** Test conditions in a column name: "Max (at 12 V)", "Min at 50 % load", "Max (rev A)". */
const CONDITION_PATTERN = /(\bat\s|@\s?)?[\d.]*\d\s?[^\s\d.)\],]+|\brev\.?\s\w+/gi;
const PERCENT_PATTERN = /%|pct|percent/i;
const UNKNOWN_UNIT_PATTERN = /^(?!min|max|typ|nom|abs|dc|ac|rms)[a-zµμ?¡-¿]{1,5}$/i;

/** Returns `text` as the unit of a point, or '' when it is not known to be a unit. */
export function recognizeUnit(text: string): string {
  const { unit, waveform } = splitWaveform(text);
  const symbol = UNIT_SPELLINGS.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    unit,
  );
  if (parseUnit(symbol)) return symbol + waveform;
  return OTHER_UNIT_PATTERN.test(text) ? text : '';
}

/** Returns the symbol of a known unit, or else `text`. Throws when `text` cannot be trusted. */
export function normalizeUnit(text: string): string {
  if (GARBLED_PATTERN.test(text)) {
    throw new RowError(`unit ${quoteCell(text)} is garbled. Save the file as CSV UTF-8.`);
  }
  if (UPPER_CASE_MOHM_PATTERN.test(text)) {
    throw new RowError(`unit ${quoteCell(text)} can be read two ways. Write Mohm or mohm.`);
  }
  return recognizeUnit(text) || text;
}

/** Returns the unit that `suffix` states. A lone prefix ("50m") applies to the base of `unit`. */
export function resolveSuffix(suffix: string, unit: string): string {
  const base = parseUnit(splitWaveform(unit).unit)?.base;
  const isPrefix = base !== undefined && getPrefixExponent(suffix) !== undefined;
  return normalizeUnit(isPrefix ? suffix + base : suffix);
}

/** Like `convertValue`, but a waveform such as "rms" may be stated on one side only. */
export function convertLimit(value: number, fromUnit: string, toUnit: string): number | null {
  const [source, target] = [splitWaveform(fromUnit), splitWaveform(toUnit)];
  if (source.waveform && target.waveform && source.waveform !== target.waveform) return null;
  return convertValue(value, source.unit, target.unit);
}

/** A unit without a waveform is DC, so `waveform` is '' for both. */
function splitWaveform(text: string): { unit: string; waveform: string } {
  const [, unit = text, waveform = ''] = WAVEFORM_PATTERN.exec(text) ?? [];
  return { unit, waveform: waveform.toLowerCase().replace(/-|dc/, '') };
}

/** Returns the unit in the name of a limit column as it is written there, or ''. */
export function getLimitColumnUnit(name: string): string {
  const text = name.replace(CONDITION_PATTERN, '');
  const suffix = getColumnUnit(text).replace(/^(±|\+\/?-)?\s?(in\s)?/, '');
  // Without a suffix, the first word is skipped, since it names the quantity: "V min", "R max".
  const words = suffix ? splitWords(suffix) : splitWords(text).slice(1);
  const units = recognizeUnit(suffix) ? [suffix] : words.filter(isUnitWord);
  const statedUnits = new Set(PERCENT_PATTERN.test(text) ? ['%', ...units] : units);
  // Several units, or an unknown one, are kept so that a bare number is refused and not misread.
  const isUnknownUnit = text === name && UNKNOWN_UNIT_PATTERN.test(suffix);
  return [...statedUnits].join(' or ') || (isUnknownUnit ? suffix : '');
}

/** Among other words, most single letters are not units: "channel A", "for a cold board". */
function isUnitWord(word: string): boolean {
  return !/^[a-uw-z]$/i.test(word) && recognizeUnit(word) !== '';
}

function splitWords(text: string): string[] {
  return text.match(/[a-zµμΩ°]+/gi) ?? [];
}
