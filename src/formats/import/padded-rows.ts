import { getColumnKey, hasRotationColumn } from './columns';
import type { TableRow } from './point-table';

/** Text and its half-open range of character offsets in a line. */
interface Token {
  text: string;
  start: number;
  end: number;
}

interface PaddedHeader {
  columns: Token[];
  /** Index of the first coordinate column of a placement file, or -1. */
  coordinateIndex: number;
}

const TOKEN_PATTERN = /"([^"]{0,500})"(?!\S)|\S+/g;
/** A word that continues the column name before it: "Mid X", "Test point", "X [mm]". */
const NAME_CONTINUATION_PATTERN =
  /^(#+ .*|(mid|ref|pad|pos|center) [xy]|test point|\S+ (name|des|limit|type|[([%].*))$/i;
const COORDINATE_KEY_PATTERN = /^(mid|ref|pad|pos|center)?[xy]$/;
/** CAD tools write a coordinate with a unit suffix, or with at least three decimals. */
const COORDINATE_PATTERNS = [/^-?\d+([.,]\d+)?(mm|mil)$/, /^-?\d+[.,]\d{3,}$/];

export function splitTokens(line: string): Token[] {
  return [...line.matchAll(TOKEN_PATTERN)].map(({ 0: source, 1: quoted, index }) => ({
    text: quoted ?? source,
    start: index,
    end: index + source.length,
  }));
}

export function splitPaddedHeader(line: string): PaddedHeader {
  const columns: Token[] = [];
  for (const token of splitTokens(line)) {
    const previous = columns.at(-1);
    const joinedName = previous && line.slice(previous.start, token.end).normalize('NFKC');
    if (joinedName && !previous.text.includes(' ') && NAME_CONTINUATION_PATTERN.test(joinedName)) {
      appendToken(previous, token);
    } else {
      columns.push(token);
    }
  }
  const names = columns.map(({ text }) => text);
  const coordinateIndex = hasRotationColumn(names)
    ? names.findIndex((name) => COORDINATE_KEY_PATTERN.test(getColumnKey(name)))
    : -1;
  return { columns, coordinateIndex };
}

/** A cell may be empty or contain unquoted spaces, so the token count alone is not enough. */
export function splitPaddedRow(line: string, header: PaddedHeader): Omit<TableRow, 'rowNumber'> {
  const tokens = splitTokens(line);
  const texts = tokens.map(({ text }) => text);
  const cells = assignByAlignment(tokens, header) ?? assignByCoordinates(texts, header);
  return { cells: cells ?? texts, isMalformed: !cells && texts.length !== header.columns.length };
}

/** Returns null unless every cell is left- or right-aligned with its column name. */
function assignByAlignment(tokens: Token[], { columns }: PaddedHeader): string[] | null {
  const cells = new Map<Token, Token>();
  let columnIndex = 0;
  for (const token of tokens) {
    while ((columns[columnIndex + 1]?.start ?? Infinity) < token.end) columnIndex += 1;
    const column = columns[columnIndex];
    if (!column) return null;
    const cell = cells.get(column);
    if (cell) appendToken(cell, token);
    else cells.set(column, { ...token });
  }
  const isAligned = [...cells].every(
    ([column, cell]) => cell.start === column.start || cell.end === column.end,
  );
  return isAligned ? columns.map((column) => cells.get(column)?.text ?? '') : null;
}

/** A long value pushes a placement row out of alignment. Its pair of coordinates still marks X. */
function assignByCoordinates(texts: string[], { coordinateIndex }: PaddedHeader): string[] | null {
  if (coordinateIndex < 1) return null;
  const tokenIndex = texts.findIndex((text, index) =>
    COORDINATE_PATTERNS.some(
      (pattern) => index > 0 && pattern.test(text) && pattern.test(texts[index + 1] ?? ''),
    ),
  );
  if (tokenIndex < 0) return null;
  const leadingCells = Array.from({ length: coordinateIndex }, (_, index) =>
    index < tokenIndex ? (texts[index] ?? '') : '',
  );
  return leadingCells.concat(texts.slice(tokenIndex));
}

function appendToken(target: Token, { text, end }: Token): void {
  target.text += ` ${text}`;
  target.end = end;
}
