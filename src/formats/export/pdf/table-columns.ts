import type { PageFlow } from './page-flow';
import { CONTENT_LEFT, CONTENT_WIDTH, STYLES } from './report-theme';
import type { TextStyle } from './report-theme';
import type { SymbolName } from './symbols';

export interface Column {
  title: string;
  /** 'decimal' aligns the cells on their decimal point. A 'gauge' column has no text. */
  kind: 'text' | 'decimal' | 'gauge';
  /** The column's share of the width that the contents leave free. */
  grow: number;
}

export interface Cell {
  text: string;
  style: TextStyle;
  /** Drawn before the text, in a 'text' column. */
  symbol?: SymbolName;
}

export interface ColumnLayout extends Column {
  x: number;
  width: number;
  /** The width that the cells need without wrapping. */
  contentWidth: number;
  /** From `x` to the decimal point, in a 'decimal' column. */
  integerWidth: number;
}

export const SYMBOL_WIDTH = 13;
const COLUMN_GAP = 6;
const MIN_GAUGE_WIDTH = 72;

/** Returns the part of a number that lies before its decimal point. */
export function getIntegerPart(text: string): string {
  const pointIndex = text.indexOf('.');
  return pointIndex === -1 ? text : text.slice(0, pointIndex);
}

/** Sizes the columns to their contents. If those do not fit, the widest columns wrap. */
export async function layOutColumns(
  flow: PageFlow,
  columns: Column[],
  rows: { cells: Cell[] }[],
): Promise<ColumnLayout[]> {
  const layouts: ColumnLayout[] = [];
  for (const [index, column] of columns.entries()) {
    const cells = rows.flatMap((row) => row.cells[index] ?? []);
    layouts.push(await measureColumn(flow, column, cells));
  }
  const availableWidth = CONTENT_WIDTH - COLUMN_GAP * (columns.length - 1);
  const maxWidth = findMaxColumnWidth(layouts, availableWidth);
  const freeWidth = layouts.reduce(
    (rest, { width }) => rest - Math.min(width, maxWidth),
    availableWidth,
  );
  const totalGrow = columns.reduce((sum, { grow }) => sum + grow, 0);
  let x = CONTENT_LEFT;
  for (const layout of layouts) {
    const extraWidth = (freeWidth * layout.grow) / totalGrow;
    // A number keeps its extra width on the left, so that it stays beside its unit.
    const leadingWidth = layout.kind === 'decimal' ? extraWidth : 0;
    layout.x = x + leadingWidth;
    layout.width = Math.min(layout.width, maxWidth) + extraWidth - leadingWidth;
    x = layout.x + layout.width + COLUMN_GAP;
  }
  return layouts;
}

async function measureColumn(
  { fonts, yieldIfDue }: PageFlow,
  column: Column,
  cells: Cell[],
): Promise<ColumnLayout> {
  let integerWidth = 0;
  let remainderWidth = column.kind === 'gauge' ? MIN_GAUGE_WIDTH : 0;
  for (const [index, { text, style, symbol }] of cells.entries()) {
    if (index % 25 === 0) await yieldIfDue();
    const width = fonts.measureText(text, style) + (symbol ? SYMBOL_WIDTH : 0);
    const leading = column.kind === 'decimal' ? fonts.measureText(getIntegerPart(text), style) : 0;
    integerWidth = Math.max(integerWidth, leading);
    remainderWidth = Math.max(remainderWidth, width - leading);
  }
  const contentWidth = integerWidth + remainderWidth;
  const width = Math.max(contentWidth, fonts.measureText(column.title, STYLES.columnTitle));
  return { ...column, x: 0, width, contentWidth, integerWidth };
}

/** Returns the largest cap on a column's width at which all columns fit in `availableWidth`. */
function findMaxColumnWidth(layouts: ColumnLayout[], availableWidth: number): number {
  const widths = layouts.map(({ width }) => width).sort((left, right) => left - right);
  let remainingWidth = availableWidth;
  for (const [index, width] of widths.entries()) {
    const equalShare = remainingWidth / (widths.length - index);
    if (width > equalShare) return equalShare;
    remainingWidth -= width;
  }
  return availableWidth;
}
