import { findLimitsError, getBounds } from '../../domain/limits';
import type { DecimalSeparator } from '../../domain/quantity';
import type { Limits, ToleranceType } from '../../domain/types';
import { convertValue } from '../../domain/units';
import { getLimitColumnUnit, getSuffix, recognizeUnit, splitLimitCell } from './limit-terms';
import { assertUnambiguous, cleanNumericCell, parseNumber } from './numbers';
import { getCell, LIMIT_FIELDS, quoteCell, RowError } from './point-table';
import type {
  ColumnIndexes,
  LimitField,
  PointRow,
  PointTable,
  ReadOptions,
  TableRow,
} from './point-table';

/** What the whole file says about its limit cells. */
export interface LimitFormat extends Pick<ReadOptions, 'columns' | 'bareToleranceType'> {
  decimalSeparator: DecimalSeparator | null;
  /** The unit in the name of each limit column, or ''. */
  columnUnits: Record<LimitField, string>;
}

interface Term {
  text: string;
  columnUnit: string;
}

type Terms = Partial<Record<LimitField, Term>>;

/** Ends the reason of a row that `bareToleranceType` would resolve. */
export const BARE_TOLERANCE_ADVICE = 'Choose which under Columns.';

const TYPE_PATTERNS: [ToleranceType, RegExp][] = [
  ['abs', /^(abs|absolute|±)$/i],
  ['pct', /^(pct|percent|percentage|rel|relative|%)$/i],
  ['range', /^(range|min ?\/? ?max)$/i],
  ['none', /^(none|record( only)?)$/i],
];

function hasLimitColumns({ unit, nominal, tolerance, min, max }: ColumnIndexes): boolean {
  return [unit, nominal, tolerance, min, max].some((index) => index !== undefined);
}

export function getLimitColumnUnits(
  { columnNames }: PointTable,
  columns: ColumnIndexes,
): LimitFormat['columnUnits'] {
  function getUnit(field: LimitField): string {
    return getLimitColumnUnit(columnNames[columns[field] ?? -1] ?? '');
  }
  return {
    nominal: getUnit('nominal'),
    tolerance: getUnit('tolerance'),
    min: getUnit('min'),
    max: getUnit('max'),
  };
}

/** Throws a `RowError` for limits that are invalid, contradictory or ambiguous. */
export function readLimits(
  row: TableRow,
  format: LimitFormat,
): Pick<PointRow, 'limits' | 'isRecordOnly'> {
  if (!hasLimitColumns(format.columns)) return { limits: null, isRecordOnly: false };
  const terms = collectTerms(row, format);
  const statedType = parseToleranceType(getCell(row, format.columns.toleranceType));
  const unit = getCell(row, format.columns.unit) || inferUnit(terms);

  function parseTerm(name: LimitField): number | null {
    const term = terms[name];
    return term ? parseValue(name, term, unit, format.decimalSeparator) : null;
  }

  const [nominal, minValue, maxValue] = [parseTerm('nominal'), parseTerm('min'), parseTerm('max')];
  const tolType = terms.min || terms.max ? 'range' : 'none';
  const range: Limits = { unit, tolType, nominal, tolValue: null, minValue, maxValue };
  const limits = terms.tolerance
    ? { ...range, ...parseTolerance(terms.tolerance, statedType, unit, format) }
    : range;
  assertValid(limits, range, statedType);
  return { limits, isRecordOnly: statedType === 'none' };
}

function collectTerms(row: TableRow, { columns, columnUnits }: LimitFormat): Terms {
  const terms: Terms = {};
  for (const field of LIMIT_FIELDS) {
    const cell = cleanNumericCell(field, getCell(row, columns[field]));
    const texts =
      field === 'min' || field === 'max' ? { [field]: cell } : splitLimitCell(cell, field);
    for (const name of LIMIT_FIELDS) {
      const text = texts[name];
      if (!text) continue;
      if (terms[name] && terms[name].text !== text) {
        throw new RowError(`two cells give a different ${name}.`);
      }
      terms[name] = { text, columnUnit: columnUnits[field] };
    }
  }
  return terms;
}

function parseToleranceType(cell: string): ToleranceType | null {
  if (cell === '') return null;
  const type = TYPE_PATTERNS.find(([, pattern]) => pattern.test(cell))?.[0];
  if (type) return type;
  throw new RowError(`tolerance type ${quoteCell(cell)} is not abs, pct, range or none.`);
}

/** Uses the unit of the first value, provided that no value is left without one. */
function inferUnit({ nominal, min, max }: Terms): string {
  const units = [nominal, min, max].flatMap((term) =>
    term ? term.columnUnit || recognizeUnit(getSuffix(term.text)) : [],
  );
  return units.includes('') ? '' : (units[0] ?? '');
}

function parseValue(
  label: string,
  { text, columnUnit }: Term,
  unit: string,
  decimalSeparator: DecimalSeparator | null,
): number {
  assertUnambiguous(label, text, decimalSeparator);
  if (unit === '' && /^[a-zµμΩ°]{1,4}$/i.test(getSuffix(text))) {
    throw new RowError(`${label} ${quoteCell(text)} needs the point’s unit. Add a Unit column.`);
  }
  const sourceUnit = columnUnit || unit;
  const value = convertValue(parseNumber(label, text, sourceUnit), sourceUnit, unit);
  if (value !== null) return value;
  throw new RowError(`the ${label} column is in ${columnUnit}, which is not the point’s unit.`);
}

function parseTolerance(
  term: Term,
  statedType: ToleranceType | null,
  unit: string,
  { bareToleranceType, decimalSeparator }: LimitFormat,
): Omit<Limits, 'unit' | 'nominal'> {
  const text = term.text.replace('±', '').trim();
  const writtenUnit = getSuffix(text) || term.columnUnit;
  const isPercent = writtenUnit === '%' || (writtenUnit === '' && statedType === 'pct');
  const bareValue = { text, columnUnit: '' };
  const tolValue = isPercent
    ? parseValue('tolerance', bareValue, '%', decimalSeparator)
    : parseValue(
        'tolerance',
        term.columnUnit === '%' ? bareValue : { ...term, text },
        unit,
        decimalSeparator,
      );

  // On a point measured in percent, "5%" may be relative or absolute, just like a bare "5".
  const isBare = writtenUnit === '' ? !term.text.includes('±') : isPercent && unit === '%';
  const writtenType = isPercent ? 'pct' : 'abs';
  const tolType = isBare ? (statedType ?? bareToleranceType) : writtenType;
  if (tolType === 'abs' || tolType === 'pct') {
    return { tolType, tolValue, minValue: null, maxValue: null };
  }
  throw new RowError(
    `tolerance ${quoteCell(text)} could be a percentage or a ± value. ${BARE_TOLERANCE_ADVICE}`,
  );
}

/** `range` holds the row's minimum and maximum, which may accompany a tolerance. */
function assertValid(limits: Limits, range: Limits, statedType: ToleranceType | null): void {
  const error = findLimitsError(limits);
  if (error) throw new RowError(error.message.replace(/^./, (letter) => letter.toLowerCase()));
  if (statedType !== null && statedType !== limits.tolType) {
    throw new RowError(`the limits are not of the tolerance type “${statedType}”.`);
  }
  const { min, max } = getBounds(limits);
  const { nominal, minValue, maxValue } = range;
  if ((minValue !== null && !min?.eq(minValue)) || (maxValue !== null && !max?.eq(maxValue))) {
    throw new RowError('min and max differ from the tolerance. Turn one off under Columns.');
  }
  // "-0.1..0.1" beside a nominal of 3.3 is a deviation, not a pair of limits.
  if (statedType === null && nominal !== null && (min?.gt(nominal) || max?.lt(nominal))) {
    throw new RowError('the nominal is outside min and max. Write the limits as absolute values.');
  }
}
