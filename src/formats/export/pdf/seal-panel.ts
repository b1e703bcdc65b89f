import { formatDateTime } from '../../../domain/date-format';
import type { PageFlow } from './page-flow';
import { createRoundedRectPath } from './paths';
import { COLORS, CONTENT_LEFT, CONTENT_RIGHT, CONTENT_WIDTH, STYLES } from './report-theme';
import type { TextStyle } from './report-theme';

const PANEL_HEIGHT = 46;
const LEFT = CONTENT_LEFT + 13;
const RIGHT = CONTENT_RIGHT - 13;
const TITLE_STYLE: TextStyle = { ...STYLES.eyebrow, color: COLORS.text };
const CHECKSUM_STYLE: TextStyle = { font: 'mono', size: 10.5, color: COLORS.text };
const UNSEALED_MESSAGE =
  'This session has not been adopted. It has no checksum, and its readings may have changed since this export.';

/** `checksum` is null for an unsealed session. */
export function drawSealPanel(flow: PageFlow, checksum: string | null, exportTime: Date): void {
  flow.startBlock(8, PANEL_HEIGHT);
  const { page, fonts, y } = flow;
  const bounds = { x: CONTENT_LEFT, y, width: CONTENT_WIDTH, height: PANEL_HEIGHT };
  const { symbol, title, timeLabel } =
    checksum === null
      ? ({ symbol: 'unsealed', title: 'UNSEALED RECORD', timeLabel: 'Exported' } as const)
      : ({
          symbol: 'sealed',
          title: 'SEALED RECORD · SHA-256',
          timeLabel: 'Verified at export,',
        } as const);
  page.strokePath(createRoundedRectPath(bounds, 7), COLORS.text, 0.8);
  page.drawSymbol(symbol, LEFT + 5, y + 13.3, 11);
  page.drawText(title, LEFT + 15, y + 16, TITLE_STYLE);
  const caption = `${timeLabel} ${formatDateTime(exportTime.toISOString())} · JSON record attached`;
  page.drawRightAlignedText(caption, RIGHT, y + 16, STYLES.caption);

  if (checksum === null) page.drawText(UNSEALED_MESSAGE, LEFT, y + 33.5, STYLES.body);
  const groups = checksum?.match(/.{8}/g) ?? [];
  groups.forEach((group, index) => {
    const lastGroupLeft = RIGHT - fonts.measureText(group, CHECKSUM_STYLE);
    const x = LEFT + ((lastGroupLeft - LEFT) * index) / (groups.length - 1);
    page.drawText(group, x, y + 34.5, CHECKSUM_STYLE);
  });
  flow.y += PANEL_HEIGHT;
}
