import { getCell, LIMIT_FIELDS } from './point-table';
import type { ColumnField, ColumnIndexes, PointTable } from './point-table';

type NamePatterns = Partial<Record<ColumnField, RegExp[]>>;

function createAxisPatterns(axis: 'x' | 'y'): RegExp[] {
  const qualifier = '(mid|cent(er|re|roid)|pos(ition)?|loc(ation)?|coord(inate)?|sym)?';
  return [
    new RegExp(`^${qualifier}${axis}${qualifier}(mm|mils?|in(ch)?)?$`),
    new RegExp(`^(ref${axis}|${axis}坐标)$`),
  ];
}

// The patterns match column keys. An earlier pattern of a field wins over a later one.

/** A placement file may list part parameters such as "Tolerance", which are not limits. */
const PLACEMENT_PATTERNS: NamePatterns = {
  refDes: [
    /^(testpoint|tp|part)?(ref|reference)?(ref|reference|des|designators?)$/,
    /^(test(points?|pad)|tp)(id|name|no|number)?$|^位号$/,
    /^(point|pad|part|component|element|id)$/,
  ],
  signalName: [/^(signal|net)(name|label|s)?$/, /^(rail|node)(name)?$/],
  x: createAxisPatterns('x'),
  y: createAxisPatterns('y'),
  side: [/^(board|pcb)?side$/, /^(layer|tb|topbottom|层)$/],
};

const TABLE_PATTERNS: NamePatterns = {
  ...PLACEMENT_PATTERNS,
  unit: [/^(units?|uom)$/],
  nominal: [
    /^(nom|nominal|expected|target|typ|typical)(value|voltage|reading)?$/,
    /^(voltage|resistance|current|frequency)$/,
  ],
  tolerance: [
    /^(abs|absolute)?tol(erance)?(value|pct|percent|abs)?$/,
    /^(expected|allowed|acceptable|pass)?(limits?|range|spec|specification)$/,
  ],
  toleranceType: [/^(tol|tolerance|limit)type$/],
  min: [/^v?(min|minimum|lo|low|lower)(allowed|spec)?(value|limit|bound|voltage|v)?$|^lsl$/],
  max: [/^v?(max|maximum|hi|high|upper)(allowed|spec)?(value|limit|bound|voltage|v)?$|^usl$/],
  // Not "note": in the app's CSV export that column is the note of a reading.
  instruction: [/^(instructions?|procedure|method|(test)?conditions?)$/, /^(notes|purpose)$/],
};

const MAX_NAME_LENGTH = 60;
/** "Nominal (V)", "X [mm]", "Min / mA", "Max in mV", "Min_mV", "Tol %". */
const UNIT_SUFFIX_PATTERN =
  /[([]([^()[\]]*)[)\]]$|(?:[\s_/,]|\sin\s)([pnuµμmkM]?(?:V|A|Ω|Hz|W|[oO]hms?)|mm|cm|mils?|inch)$|(%)$/;
/** A word of a column name that suggests a limit or its unit. */
const LIMIT_WORD_PATTERN =
  /(^|[^a-z])([vir]?(min|max)(?!ute)|tol|limit|(nom(inal)?|lo(w|wer)?|hi(gh)?|upper|spec|[lu]s?l)(?![a-z]))|^units?$|^[±+-]|^(from|to)$/;
const DESIGNATOR_PATTERN = /^[A-Z]{1,4}[ _$-]?\d{1,5}[A-Z]?$/i;
const SAMPLE_ROW_COUNT = 50;

/** Returns the unit that a column name states, or ''. */
export function getColumnUnit(name: string): string {
  const [, bracketed, trailing, percent] = UNIT_SUFFIX_PATTERN.exec(shortenName(name)) ?? [];
  return (bracketed ?? trailing ?? percent ?? '').trim();
}

/** Reduces "Center-X(mm)" to "centerx". */
export function getColumnKey(name: string): string {
  return shortenName(name)
    .replace(UNIT_SUFFIX_PATTERN, '')
    .toLowerCase()
    .replace(/[^a-z\d\u4E00-\u9FFF]/g, '');
}

/** Also removes a trailing footnote mark or colon. */
function shortenName(name: string): string {
  return name
    .slice(0, MAX_NAME_LENGTH)
    .normalize('NFKC')
    .replace(/[*†:\s]+$/, '')
    .trim();
}

export function hasRotationColumn(names: readonly string[]): boolean {
  return names.some((name) => /^(rot|rotation|angle|orient(ation)?)$/.test(getColumnKey(name)));
}

export function isDesignatorLike(text: string): boolean {
  return DESIGNATOR_PATTERN.test(text);
}

export function matchColumnNames(names: readonly string[]): ColumnIndexes {
  const keys = names.map(getColumnKey);
  const patternsByField = hasRotationColumn(names) ? PLACEMENT_PATTERNS : TABLE_PATTERNS;
  const columns: ColumnIndexes = {};
  for (const [field, patterns] of Object.entries(patternsByField)) {
    const [index, secondIndex] =
      patterns
        .map((pattern) => keys.flatMap((key, keyIndex) => (pattern.test(key) ? keyIndex : [])))
        .find((indexes) => indexes.length > 0) ?? [];
    // Taking "+Tol" and dropping "-Tol" would give wrong limits, so the user chooses.
    const isAmbiguous = secondIndex !== undefined && LIMIT_FIELDS.some((name) => name === field);
    if (index !== undefined && !isAmbiguous) columns[field as ColumnField] = index;
  }
  return columns;
}

/** Matches by name, then resolves the names whose meaning depends on the other columns. */
export function matchColumns(table: PointTable): ColumnIndexes {
  const columns = matchColumnNames(table.columnNames);
  const keys = table.columnNames.map(getColumnKey);

  function matchUnusedColumn(field: ColumnField, isMatch: (index: number) => boolean): void {
    if (columns[field] !== undefined) return;
    const usedIndexes = Object.values(columns);
    const index = keys.findIndex((_, other) => !usedIndexes.includes(other) && isMatch(other));
    if (index >= 0) columns[field] = index;
  }

  // In a placement file "Name" is the part, and packages such as "R0402" look like designators.
  if (table.format === 'placement') matchUnusedColumn('refDes', (index) => keys[index] === 'name');
  // "ID" may number the rows, beside a column of real designators.
  if (columns.refDes !== undefined && keys[columns.refDes] === 'id') delete columns.refDes;
  matchUnusedColumn('refDes', (index) => holdsDesignators(table, index));
  matchUnusedColumn('refDes', (index) => keys[index] === 'id');
  matchUnusedColumn('refDes', (index) => keys[index] === 'name');
  if (table.format === 'netlist') matchUnusedColumn('pin', (index) => keys[index] === 'pin');
  if (table.format === 'table') {
    matchUnusedColumn('signalName', (index) => keys[index] === 'name');
    // In the app's CSV export, "value" is the reading and "nominal" is already matched.
    if (columns.tolerance !== undefined) {
      matchUnusedColumn('nominal', (index) => keys[index] === 'value');
    }
  }
  return columns;
}

/** Returns the names of unused columns that may hold a limit, which an import would lack. */
export function listUnmatchedLimitColumns(table: PointTable, columns: ColumnIndexes): string[] {
  if (table.format !== 'table') return [];
  const usedIndexes = Object.values(columns);
  return table.columnNames.filter(
    (name, index) =>
      !usedIndexes.includes(index) &&
      LIMIT_WORD_PATTERN.test(name.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase()) &&
      table.rows.some((row) => getCell(row, index) !== ''),
  );
}

/** Tells whether `cells` are column names. One or two known words may as well be data. */
export function isHeaderLike(cells: readonly string[]): boolean {
  if (cells.some((cell) => /^[-+±<>.]*\d/.test(cell) || isDesignatorLike(cell))) return false;
  const columns = matchColumnNames(cells);
  const hasKeyColumns = 'refDes' in columns || ('min' in columns && 'max' in columns);
  return Object.keys(columns).length >= (hasKeyColumns ? 2 : 3);
}

function holdsDesignators({ rows }: PointTable, columnIndex: number): boolean {
  const cells = rows.slice(0, SAMPLE_ROW_COUNT).map((row) => getCell(row, columnIndex));
  return new Set(cells.filter(isDesignatorLike)).size > cells.length * 0.7;
}

/** A column holds one field, so the field that had `columnIndex` loses it. */
export function assignColumn(
  columns: ColumnIndexes,
  field: ColumnField,
  columnIndex: number | undefined,
): ColumnIndexes {
  const otherColumns = Object.fromEntries(
    Object.entries(columns).filter(([other, index]) => other !== field && index !== columnIndex),
  );
  return columnIndex === undefined ? otherColumns : { ...otherColumns, [field]: columnIndex };
}
