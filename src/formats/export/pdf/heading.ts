import { formatDateTime } from '../../../domain/date-format';
import type { ResultCounts } from '../../../domain/measured-points';
import { getCountMark, listShownResults } from '../../../domain/status-labels';
import type { Session } from '../../../domain/types';
import type { PageFlow } from './page-flow';
import { formatReportTitle } from './page-frame';
import { COLORS, CONTENT_LEFT, CONTENT_RIGHT, CONTENT_WIDTH, STYLES } from './report-theme';
import type { TextStyle } from './report-theme';
import { drawStateTags } from './tags';
import { wrapText } from './text-wrap';

interface Property {
  label: string;
  value: string;
  style: TextStyle;
}

const TITLE_STYLE: TextStyle = { font: 'semiBold', size: 20, color: COLORS.text, tracking: -0.45 };
const LONG_TITLE_STYLE: TextStyle = { ...TITLE_STYLE, size: 15, tracking: -0.25 };
const SMALL_TITLE_STYLE: TextStyle = { ...TITLE_STYLE, size: 10, tracking: 0 };
const TITLE_LINE_HEIGHT_RATIO = 1.27;
const MAX_LONG_TITLE_LINE_COUNT = 5;
const COUNT_LABEL_STYLE: TextStyle = { font: 'regular', size: 9.5, color: COLORS.textSecondary };
const PROPERTY_STYLE: TextStyle = { font: 'medium', size: 8.7, color: COLORS.text };
const SERIAL_NUMBER_STYLE: TextStyle = { ...PROPERTY_STYLE, font: 'mono' };
const PROPERTY_LINE_HEIGHT = 12;
const PROPERTY_GAP = 14;
const GRID_COLUMN_COUNT = 3;

/** Draws the top of the first page: title, state, counts and the session's details. */
export function drawHeading(flow: PageFlow, session: Session, counts: ResultCounts): void {
  flow.page.drawText('TEST-POINT RECORD', CONTENT_LEFT, flow.y + 7, STYLES.eyebrow);
  drawStateTags(flow, session);
  flow.y += 30.5;
  drawTitle(flow, session, drawCounts(flow, counts) - PROPERTY_GAP - CONTENT_LEFT);
  flow.y += 16;
  flow.page.drawRule(flow.y, 1.5, COLORS.text);
  drawProperties(flow, listProperties(session));
  flow.y += 11;
  flow.page.drawRule(flow.y, 0.6, COLORS.divider);
}

/** `flow.y` is the first baseline on entry, and the last on return. */
function drawTitle(flow: PageFlow, session: Session, widthBesideCounts: number): void {
  const { page, fonts } = flow;
  const title = formatReportTitle(session);
  if (fonts.measureText(title, TITLE_STYLE) <= widthBesideCounts) {
    const separatorStyle: TextStyle = {
      ...TITLE_STYLE,
      font: 'regular',
      color: COLORS.textTertiary,
    };
    const nameEnd = page.drawText(session.boardSnapshot.name, CONTENT_LEFT, flow.y, TITLE_STYLE);
    const separatorEnd = page.drawText(' / ', nameEnd, flow.y, separatorStyle);
    page.drawText(session.title, separatorEnd, flow.y, TITLE_STYLE);
    return;
  }
  const lineCount = wrapText(fonts, title, LONG_TITLE_STYLE, widthBesideCounts).length;
  const style = lineCount > MAX_LONG_TITLE_LINE_COUNT ? SMALL_TITLE_STYLE : LONG_TITLE_STYLE;
  wrapText(fonts, title, style, widthBesideCounts).forEach((line, index) => {
    if (index > 0) flow.y += style.size * TITLE_LINE_HEIGHT_RATIO;
    page.drawText(line, CONTENT_LEFT, flow.y, style);
  });
}

/** Draws the counts right-aligned on the baseline `y`. Returns the X at which they start. */
function drawCounts({ page, fonts, y }: PageFlow, counts: ResultCounts): number {
  const items = listShownResults(counts).map((result) => {
    const count = counts[result];
    const nonZeroColor = result === 'fail' ? COLORS.fail : COLORS.text;
    const color = count === 0 ? COLORS.textTertiary : nonZeroColor;
    const style: TextStyle = { font: 'monoMedium', size: 9.5, color };
    const label = ` ${result}`;
    const width =
      16 + fonts.measureText(String(count), style) + fonts.measureText(label, COUNT_LABEL_STYLE);
    return { result, count, style, label, width };
  });
  const gap = 11;
  const left = items.reduce((x, { width }) => x - width - gap, CONTENT_RIGHT + gap);
  let x = left;
  for (const { result, count, style, label } of items) {
    page.drawSymbol(getCountMark(result, counts), x + 6, y - 3.4, 11.5);
    const countEnd = page.drawText(String(count), x + 16, y, style);
    x = page.drawText(label, countEnd, y, COUNT_LABEL_STYLE) + gap;
  }
  return left;
}

function listProperties(session: Session): Property[] {
  const { startedAt, completedAt, adoptedAt } = session;
  const finishedAt = adoptedAt ?? completedAt;
  const properties = [
    { label: 'Revision', value: session.boardSnapshot.revisionLabel },
    { label: 'Serial number', value: session.serialNumber, style: SERIAL_NUMBER_STYLE },
    { label: 'Operator', value: session.operator },
    { label: 'Instrument', value: session.instrument },
    { label: 'Started', value: formatDateTime(startedAt) },
    {
      label: adoptedAt === null ? 'Completed' : 'Adopted',
      value: finishedAt === null ? '' : formatDateTime(finishedAt),
    },
  ];
  return properties
    .filter(({ value }) => value !== '')
    .map((property) => ({ style: PROPERTY_STYLE, ...property }));
}

/** Uses one line if the properties fit, and otherwise a grid in which values wrap. */
function drawProperties(flow: PageFlow, properties: Property[]): void {
  const widths = properties.map(({ label, value, style }) =>
    Math.max(flow.fonts.measureText(label, STYLES.caption), flow.fonts.measureText(value, style)),
  );
  const gap = widths.reduce((rest, width) => rest - width, CONTENT_WIDTH) / (widths.length - 1);
  if (properties.length > GRID_COLUMN_COUNT && gap >= PROPERTY_GAP) {
    drawPropertyRow(flow, properties, widths, gap);
    return;
  }
  const columnWidth = (CONTENT_WIDTH + PROPERTY_GAP) / GRID_COLUMN_COUNT - PROPERTY_GAP;
  const columnWidths = properties.map(() => columnWidth);
  for (let start = 0; start < properties.length; start += GRID_COLUMN_COUNT) {
    const row = properties.slice(start, start + GRID_COLUMN_COUNT);
    drawPropertyRow(flow, row, columnWidths, PROPERTY_GAP);
  }
}

function drawPropertyRow(flow: PageFlow, row: Property[], widths: number[], gap: number): void {
  const cells = row.map(({ label, value, style }, index) => {
    const width = widths[index] ?? 0;
    return { label, style, width, lines: wrapText(flow.fonts, value, style, width) };
  });
  const labelHeight = 17.5;
  const lineCount = Math.max(...cells.map(({ lines }) => lines.length));
  const height = labelHeight + lineCount * PROPERTY_LINE_HEIGHT;
  flow.startBlock(0, height);
  let x = CONTENT_LEFT;
  for (const { label, style, width, lines } of cells) {
    flow.page.drawText(label, x, flow.y + labelHeight - 1, STYLES.caption);
    for (const [index, line] of lines.entries()) {
      flow.page.drawText(line, x, flow.y + labelHeight + (index + 1) * PROPERTY_LINE_HEIGHT, style);
    }
    x += width + gap;
  }
  flow.y += height;
}
