import { findLimitsError, getBounds } from '../../domain/limits';
import type { DecimalSeparator } from '../../domain/quantity';
import type { Limits, ToleranceType } from '../../domain/types';
import { SESSION_CSV_HEADER } from '../export/session-csv-header';
import { getSuffix, removeSuffix, splitLimitCell } from './limit-terms';
import {
  convertLimit,
  getLimitColumnUnit,
  normalizeUnit,
  recognizeUnit,
  resolveSuffix,
} from './limit-units';
import {
  assertUnambiguous,
  cleanNumericCell,
  detectDecimalSeparator,
  parseNumber,
} from './numbers';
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
  /** The tolerance column has a name such as "Limit" or "Range", which does not imply "±". */
  isToleranceSignRequired: boolean;
  /** The app wrote the file, so its cells are exact and need no plausibility checks. */
  isSessionExport: boolean;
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

export function detectLimitFormat(table: PointTable, options: ReadOptions): LimitFormat {
  const { columns, bareToleranceType } = options;
  function getName(field: LimitField): string {
    return table.columnNames[columns[field] ?? -1] ?? '';
  }
  return {
    columns,
    bareToleranceType,
    decimalSeparator: detectDecimalSeparator(table, columns),
    columnUnits: {
      nominal: getLimitColumnUnit(getName('nominal')),
      tolerance: getLimitColumnUnit(getName('tolerance')),
      min: getLimitColumnUnit(getName('min')),
      max: getLimitColumnUnit(getName('max')),
    },
    isToleranceSignRequired: /^(?!.*(tol|±|\+\/?-)).*(limit|range|spec)/i.test(
      getName('tolerance'),
    ),
    isSessionExport: SESSION_CSV_HEADER.every((name) => table.columnNames.includes(name)),
  };
}

/** Throws a `RowError` for limits that are invalid, contradictory or ambiguous. */
export function readLimits(
  row: TableRow,
  format: LimitFormat,
): Pick<PointRow, 'limits' | 'isTypeStated' | 'absentBound'> {
  const { columns, isSessionExport } = format;
  if (!hasLimitColumns(columns)) return { limits: null, isTypeStated: false, absentBound: null };
  const terms = collectTerms(row, format);
  const statedType = parseToleranceType(getCell(row, columns.toleranceType));
  const unitCell = getCell(row, columns.unit);
  const unit = isSessionExport ? unitCell : normalizeUnit(unitCell || inferUnit(terms));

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
  // "-0.1..0.1" beside a nominal of 3.3 is a deviation, not a pair of limits.
  if (!isSessionExport && isNominalOutsideBounds(limits)) {
    throw new RowError('the nominal is outside min and max. Write the limits as absolute values.');
  }
  return { limits, isTypeStated: statedType !== null, absentBound: getAbsentBound(columns) };
}

export function isNominalOutsideBounds(limits: Limits): boolean {
  const { nominal } = limits;
  const { min, max } = getBounds(limits);
  return nominal !== null && (min?.gt(nominal) === true || max?.lt(nominal) === true);
}

function getAbsentBound({ tolerance, min, max }: ColumnIndexes): PointRow['absentBound'] {
  if (tolerance !== undefined || (min === undefined) === (max === undefined)) return null;
  return min === undefined ? 'min' : 'max';
}

function collectTerms(row: TableRow, { columns, columnUnits }: LimitFormat): Terms {
  const terms: Terms = {};
  for (const field of LIMIT_FIELDS) {
    const cell = cleanNumericCell(field, getCell(row, columns[field]));
    const texts = splitLimitCell(cell, field);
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

/** Uses the first unit that a value states, unless a bare value could be in another one. */
function inferUnit({ nominal, min, max }: Terms): string {
  // A bare zero is the same in every unit.
  const units = [nominal, min, max].flatMap((term) =>
    term && (term.text !== '0' || term.columnUnit) ? getTermUnit(term) : [],
  );
  const [firstUnit = ''] = units;
  if (!units.includes('')) return firstUnit;
  // Bare bounds in another unit do not enclose the nominal, which `readLimits` refuses.
  const isVerifiable = nominal && (nominal.columnUnit || (min && max));
  return isVerifiable && units.every((unit) => unit === '' || unit === firstUnit) ? firstUnit : '';
}

function getTermUnit({ text, columnUnit }: Term): string {
  const suffix = getSuffix(text);
  return columnUnit || (recognizeUnit(suffix) && suffix);
}

function parseValue(
  label: string,
  { text, columnUnit }: Term,
  unit: string,
  decimalSeparator: DecimalSeparator | null,
): number {
  assertUnambiguous(label, text, decimalSeparator);
  const suffix = getSuffix(text);
  const defaultUnit = normalizeUnit(columnUnit) || unit;
  const suffixUnit = resolveSuffix(suffix, defaultUnit);
  if (unit === '' && (recognizeUnit(suffix) || /^[a-zµμ]{1,4}$/i.test(suffix))) {
    throw new RowError(`${label} ${quoteCell(text)} needs the point’s unit. Add a Unit column.`);
  }
  const isConvertible = suffix !== '' && convertLimit(1, suffixUnit, unit) !== null;
  const sourceUnit = isConvertible ? suffixUnit : defaultUnit;
  const number = parseNumber(label, isConvertible ? removeSuffix(text) : text, sourceUnit);
  const value = convertLimit(number, sourceUnit, unit);
  if (value !== null) return value;
  throw new RowError(`the ${label} column is in ${columnUnit}, which is not the point’s unit.`);
}

function parseTolerance(
  term: Term,
  statedType: ToleranceType | null,
  unit: string,
  { bareToleranceType, decimalSeparator, isToleranceSignRequired }: LimitFormat,
): Omit<Limits, 'unit' | 'nominal'> {
  const text = term.text.replace('±', '').trim();
  const writtenUnit = getSuffix(text) || term.columnUnit;
  const isPercent = writtenUnit === '%' || (writtenUnit === '' && statedType === 'pct');
  const isSigned = term.text.includes('±');
  const mayBeBound = isToleranceSignRequired && statedType === null && (!isPercent || unit === '%');
  if (!isSigned && (mayBeBound || text.startsWith('+')) && /^\+?[.,]?\d/.test(text)) {
    throw new RowError(
      `${quoteCell(text)} could be a tolerance or one limit. Write ± before a tolerance, or < or > before a limit.`,
    );
  }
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
  const isBare = writtenUnit === '' ? !isSigned : isPercent && unit === '%';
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
  const { minValue, maxValue } = range;
  if ((minValue !== null && !min?.eq(minValue)) || (maxValue !== null && !max?.eq(maxValue))) {
    throw new RowError('min and max differ from the tolerance. Turn one off under Columns.');
  }
}
