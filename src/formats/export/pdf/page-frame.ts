import type { Session } from '../../../domain/types';
import type { PageFlow } from './page-flow';
import { COLORS, CONTENT_LEFT, CONTENT_RIGHT, STYLES } from './report-theme';
import type { TextStyle } from './report-theme';
import { TAG_HEIGHT, drawStateTags } from './tags';
import { wrapText } from './text-wrap';

const HEADER_LINE_HEIGHT = 11.5;
const FOOTER_STYLE: TextStyle = { font: 'regular', size: 7, color: COLORS.textTertiary };
const FOOTER_NAME_STYLE: TextStyle = { font: 'semiBold', size: 7, color: COLORS.textSecondary };
const FOOTER_TEXT_LEFT = CONTENT_LEFT + 22.5;
const FOOTER_BASELINES = [805, 814.5, 824] as const;
const ESCAPE_NOTICE =
  'Characters that this report’s fonts lack are written as [U+XXXX]. The attached JSON file has the original text.';

export function formatReportTitle({ boardSnapshot, title }: Session): string {
  return `${boardSnapshot.name} / ${title}`;
}

/** Identifies a page that has been separated from the first. */
export function drawRunningHeader(flow: PageFlow, session: Session): void {
  const titleWidth = drawStateTags(flow, session) - 16 - CONTENT_LEFT;
  const lines = wrapText(flow.fonts, formatReportTitle(session), STYLES.bodyLabel, titleWidth);
  lines.forEach((line, index) => {
    const baseline = flow.y + 10.6 + index * HEADER_LINE_HEIGHT;
    flow.page.drawText(line, CONTENT_LEFT, baseline, STYLES.bodyLabel);
  });
  flow.y += TAG_HEIGHT + (lines.length - 1) * HEADER_LINE_HEIGHT + 7;
  flow.page.drawRule(flow.y, 0.6, COLORS.divider);
  flow.y += 10;
}

/** Call it last: it needs the page count, and whether any character was escaped. */
export async function drawFooters({ pages, fonts, yieldIfDue }: PageFlow): Promise<void> {
  const [firstBaseline, secondBaseline, noticeBaseline] = FOOTER_BASELINES;
  for (const [index, page] of pages.entries()) {
    await yieldIfDue();
    page.drawSymbol('appIcon', CONTENT_LEFT + 8.2, firstBaseline + 2.5, 16.4);
    page.drawText(
      ' A record of the operator’s own observations.',
      page.drawText('Bench Record.', FOOTER_TEXT_LEFT, firstBaseline, FOOTER_NAME_STYLE),
      firstBaseline,
      FOOTER_STYLE,
    );
    page.drawText(
      'It does not certify the board, judge electrical safety or give engineering advice.',
      FOOTER_TEXT_LEFT,
      secondBaseline,
      FOOTER_STYLE,
    );
    if (fonts.hasEscapedCharacters) {
      page.drawText(ESCAPE_NOTICE, FOOTER_TEXT_LEFT, noticeBaseline, FOOTER_STYLE);
    }
    const pageLabel = `Page ${index + 1} of ${pages.length}`;
    page.drawRightAlignedText(pageLabel, CONTENT_RIGHT, firstBaseline + 5, FOOTER_STYLE);
  }
}
