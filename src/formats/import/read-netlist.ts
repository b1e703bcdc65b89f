import { normalizeText } from '../../domain/text';
import type { PointTable, TableRow } from './point-table';

// IPC-D-356 has fixed columns. The offsets here are 0-based.

/** 317: through-hole pad. 327: surface-mount pad. 367: unplated hole. */
const RECORD_TYPE_PATTERN = /^3[126]7/;
const POSITION_OFFSET = 31;
/** The access layer, then X and Y: a sign or a space, and six digits that may be space-padded. */
const POSITION_PATTERN = /(?:A(\d\d))? ?X([-+ ]?) {0,5}(\d{1,7}) ?Y([-+ ]?) {0,5}(\d{1,7})/;
const ALIAS_PATTERN = /^P +NNAME(\S+) +(\S.*)/;
/** "SI" and "CUST 1" count 0.001 mm. "CUST", "CUST 0" and "CUST 2" count 0.0001 in. */
const METRIC_UNITS_PATTERN = /^P +UNITS +(SI|CUST *1)/;

/** Returns null unless `text` is an IPC-D-356 netlist. `text` must have LF line breaks. */
export function readNetlist(text: string): PointTable | null {
  if (!/^3[126]7.{28,40}X[-+ \d]{6,8}Y[-+ \d]{6}/m.test(text)) return null;
  const lines = text.split('\n');
  const isMetric = lines.some((line) => METRIC_UNITS_PATTERN.test(line));
  const netNames = readNetAliases(lines);
  const rows = lines.flatMap((line, index) =>
    RECORD_TYPE_PATTERN.test(line)
      ? { rowNumber: index + 1, ...readRecord(line, netNames, isMetric ? 1000 : 10000) }
      : [],
  );
  const unit = isMetric ? 'mm' : 'in';
  return {
    format: 'netlist',
    delimiter: null,
    columnNames: ['Designator', 'Pin', 'Net', `X (${unit})`, `Y (${unit})`, 'Side'],
    titleLines: [],
    rows,
  };
}

/** A net name over 14 characters has an alias, which records give with or without "NNAME". */
function readNetAliases(lines: string[]): Map<string, string> {
  const netNames = new Map<string, string>();
  for (const line of lines) {
    const [, alias, name] = ALIAS_PATTERN.exec(line) ?? [];
    if (alias && name) netNames.set(alias, name).set(`NNAME${alias}`, name);
  }
  return netNames;
}

function readRecord(
  line: string,
  netNames: Map<string, string>,
  countsPerUnit: number,
): Omit<TableRow, 'rowNumber'> {
  const net = line.slice(3, 17).trim();
  const names = [line.slice(20, 26), line.slice(27, 31), netNames.get(net) ?? net].map(
    normalizeText,
  );
  const position = POSITION_PATTERN.exec(line.slice(POSITION_OFFSET));
  if (!position) return { cells: names, isMalformed: true };
  const [, accessLayer, xSign = '', xCount = '', ySign = '', yCount = ''] = position;
  const coordinates = [xSign + xCount, ySign + yCount].map((count) =>
    String(Number(count) / countsPerUnit),
  );
  return { cells: [...names, ...coordinates, getSideName(accessLayer)], isMalformed: false };
}

/** Layer 1 is the top. A pad is never on an inner layer, so any later layer is the bottom. */
function getSideName(accessLayer: string | undefined): string {
  if (accessLayer === undefined) return '';
  if (accessLayer === '00') return 'both';
  return accessLayer === '01' ? 'top' : 'bottom';
}
