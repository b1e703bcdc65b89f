import type { FontSet } from './font-set';
import type { PageCanvas } from './page-canvas';
import type { PageFlow } from './page-flow';
import { COLORS, CONTENT_LEFT, CONTENT_RIGHT, CONTENT_WIDTH, STYLES } from './report-theme';
import type { TextStyle } from './report-theme';
import { SYMBOL_WIDTH, getIntegerPart, layOutColumns } from './table-columns';
import type { Cell, Column, ColumnLayout } from './table-columns';
import { wrapText } from './text-wrap';

export interface Row {
  /** One per column. */
  cells: Cell[];
  /** Paragraphs under the cells, from the second column to the gauge. Those without text are left out. */
  details: { label: string; text: string }[];
  isFailed: boolean;
  drawGauge?: (page: PageCanvas, x: number, centerY: number, width: number) => void;
}

interface TableHeading {
  title?: string;
  subtitle?: string;
}

interface Table<Item> extends TableHeading {
  columns: Column[];
  items: Item[];
  createRow: (item: Item) => Row;
}

interface TextFragment {
  text: string;
  x: number;
  style: TextStyle;
}

type RowLine = TextFragment[];

const LINE_HEIGHT = 10;
const ROW_PADDING = 3;
const BASELINE_OFFSET = 7.6;
const HEADER_HEIGHT = 14;
const TITLE_HEIGHT = 17;
/** A row with more lines may be split across pages. A shorter one moves to the next page whole. */
const MAX_UNSPLIT_LINE_COUNT = 8;
/** The tint of a failed row extends into the margins, so that the text keeps its alignment. */
const TINT_OVERHANG = 3;

/** Draws the table across pages, with its header on each. Without items it draws nothing. */
export async function drawTable<Item>(flow: PageFlow, table: Table<Item>): Promise<void> {
  const rows: Row[] = [];
  for (const item of table.items) {
    await flow.yieldIfDue();
    rows.push(table.createRow(item));
  }
  const columns = await layOutColumns(flow, table.columns, rows);
  for (const [index, row] of rows.entries()) {
    await flow.yieldIfDue();
    const lines = layOutRow(flow.fonts, columns, row);
    const minHeight = getRowHeight(Math.min(lines.length, MAX_UNSPLIT_LINE_COUNT));
    if (index === 0) {
      drawTitle(flow, table, HEADER_HEIGHT + minHeight);
      drawHeader(flow, columns);
    } else if (!flow.hasSpace(minHeight)) {
      flow.addPage();
      drawHeader(flow, columns);
    }
    await drawRow(flow, columns, row, lines);
  }
}

/** Keeps the title on one page with the `followingHeight` below it. */
function drawTitle(
  flow: PageFlow,
  { title, subtitle }: TableHeading,
  followingHeight: number,
): void {
  if (title === undefined) {
    flow.startBlock(12, followingHeight);
    return;
  }
  const lines = subtitle ? wrapText(flow.fonts, subtitle, STYLES.body, CONTENT_WIDTH) : [];
  const subtitleLineHeight = 12.5;
  flow.startBlock(15, TITLE_HEIGHT + lines.length * subtitleLineHeight + followingHeight);
  flow.page.drawText(title, CONTENT_LEFT, flow.y + 9, STYLES.sectionTitle);
  flow.y += TITLE_HEIGHT;
  for (const line of lines) {
    flow.page.drawText(line, CONTENT_LEFT, flow.y + 5, STYLES.body);
    flow.y += subtitleLineHeight;
  }
}

function drawHeader(flow: PageFlow, columns: ColumnLayout[]): void {
  for (const { title, kind, x, width } of columns) {
    const titleWidth = flow.fonts.measureText(title, STYLES.columnTitle);
    const indent = kind === 'text' ? 0 : (width - titleWidth) / 2;
    flow.page.drawText(title, x + indent, flow.y + 7, STYLES.columnTitle);
  }
  flow.y += HEADER_HEIGHT;
  flow.page.drawRule(flow.y, 0.8, COLORS.text);
}

function layOutRow(fonts: FontSet, columns: ColumnLayout[], row: Row): RowLine[] {
  const lines: RowLine[] = [[]];
  columns.forEach((column, columnIndex) => {
    const cell = row.cells[columnIndex];
    if (!cell || cell.text === '') return;
    layOutCell(fonts, column, cell).forEach((fragment, lineIndex) => {
      (lines[lineIndex] ??= []).push(fragment);
    });
  });
  const labelLeft = columns[1]?.x ?? CONTENT_LEFT;
  const right = columns.find(({ kind }) => kind === 'gauge')?.x ?? CONTENT_RIGHT;
  for (const { label, text } of row.details) {
    if (text === '') continue;
    const x = labelLeft + fonts.measureText(label, STYLES.noteLabel) + 4;
    wrapText(fonts, text, STYLES.note, right - x).forEach((line, lineIndex) => {
      const labels =
        lineIndex === 0 ? [{ text: label, x: labelLeft, style: STYLES.noteLabel }] : [];
      lines.push([...labels, { text: line, x, style: STYLES.note }]);
    });
  }
  return lines;
}

/** Returns one fragment per line. */
function layOutCell(fonts: FontSet, column: ColumnLayout, cell: Cell): TextFragment[] {
  const { text, style, symbol } = cell;
  const indent = symbol ? SYMBOL_WIDTH : 0;
  const freeWidth = column.width - indent - fonts.measureText(text, style);
  if (freeWidth < 0) {
    const lines = wrapText(fonts, text, style, column.width - indent);
    return lines.map((line) => ({ text: line, x: column.x + indent, style }));
  }
  if (column.kind !== 'decimal') return [{ text, x: column.x + indent, style }];
  const pointOffset = column.integerWidth + (column.width - column.contentWidth) / 2;
  const alignedIndent = pointOffset - fonts.measureText(getIntegerPart(text), style);
  return [{ text, x: column.x + Math.max(0, Math.min(alignedIndent, freeWidth)), style }];
}

async function drawRow(
  flow: PageFlow,
  columns: ColumnLayout[],
  row: Row,
  lines: RowLine[],
): Promise<void> {
  let start = 0;
  while (start < lines.length) {
    if (start > 0) {
      await flow.yieldIfDue();
      flow.addPage();
      drawHeader(flow, columns);
      drawContinuationLabel(flow, row);
    }
    let end = start + 1;
    while (end < lines.length && flow.hasSpace(getRowHeight(end + 1 - start))) end += 1;
    const { page, y } = flow;
    const height = getRowHeight(end - start);
    if (row.isFailed) {
      const width = CONTENT_WIDTH + 2 * TINT_OVERHANG;
      page.fillRect({ x: CONTENT_LEFT - TINT_OVERHANG, y, width, height }, COLORS.failContainer);
    }
    lines.slice(start, end).forEach((line, lineIndex) => {
      const baseline = y + ROW_PADDING + lineIndex * LINE_HEIGHT + BASELINE_OFFSET;
      for (const { text, x, style } of line) page.drawText(text, x, baseline, style);
    });
    if (start === 0) drawGraphics(flow, columns, row);
    flow.y += height;
    page.drawRule(flow.y, 0.5, COLORS.divider);
    start = end;
  }
}

/** Names the row whose remaining lines follow. */
function drawContinuationLabel(flow: PageFlow, { cells }: Row): void {
  const label = `${cells[0]?.text ?? ''} continued`;
  flow.y += ROW_PADDING;
  for (const line of wrapText(flow.fonts, label, STYLES.value, CONTENT_WIDTH)) {
    flow.page.drawText(line, CONTENT_LEFT, flow.y + BASELINE_OFFSET, STYLES.value);
    flow.y += LINE_HEIGHT;
  }
}

function drawGraphics({ page, y }: PageFlow, columns: ColumnLayout[], row: Row): void {
  const centerY = y + getRowHeight(1) / 2;
  columns.forEach(({ kind, x, width }, index) => {
    const symbol = row.cells[index]?.symbol;
    if (symbol) page.drawSymbol(symbol, x + 5, centerY - 0.2, 9.7);
    if (kind === 'gauge') row.drawGauge?.(page, x, centerY, width);
  });
}

function getRowHeight(lineCount: number): number {
  return lineCount * LINE_HEIGHT + 2 * ROW_PADDING;
}
