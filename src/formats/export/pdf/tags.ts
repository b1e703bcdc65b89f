import { isSealed } from '../../../domain/checksum';
import type { SessionHeader } from '../../../domain/types';
import type { PageFlow } from './page-flow';
import { createRoundedRectPath } from './paths';
import { COLORS, CONTENT_RIGHT } from './report-theme';
import type { Color, TextStyle } from './report-theme';
import type { SymbolName } from './symbols';

interface Tag {
  label: string;
  symbol?: SymbolName;
  fill: Color;
  color: Color;
}

export const TAG_HEIGHT = 15;
const TAG_GAP = 4;
const PADDING = 5;
const SYMBOL_SIZE = 9;
const NEUTRAL = { fill: COLORS.neutralContainer, color: COLORS.textSecondary };
const ADOPTED_TAG: Tag = { ...NEUTRAL, label: 'Adopted', symbol: 'lock' };
const UNSEALED_TAG: Tag = { label: 'Not sealed', fill: COLORS.text, color: COLORS.paper };
const BASELINE_TAG: Tag = {
  label: 'Baseline',
  symbol: 'baseline',
  fill: COLORS.accentContainer,
  color: COLORS.accent,
};

/** Draws the session's state in the top right corner. Returns the X of the leftmost tag. */
export function drawStateTags({ page, fonts, y }: PageFlow, session: SessionHeader): number {
  let left = CONTENT_RIGHT + TAG_GAP;
  for (const { label, symbol, fill, color } of listTags(session).reverse()) {
    const style: TextStyle = { font: 'semiBold', size: 8.6, color };
    const labelOffset = PADDING + (symbol ? SYMBOL_SIZE + 3 : 0);
    const width = labelOffset + fonts.measureText(label, style) + PADDING;
    left -= width + TAG_GAP;
    page.fillPath(createRoundedRectPath({ x: left, y, width, height: TAG_HEIGHT }, 3), fill);
    if (symbol) {
      page.drawSymbol(symbol, left + PADDING + SYMBOL_SIZE / 2, y + TAG_HEIGHT / 2, SYMBOL_SIZE);
    }
    page.drawText(label, left + labelOffset, y + 10.6, style);
  }
  return left;
}

function listTags(session: SessionHeader): Tag[] {
  const archivedTags = session.state === 'archived' ? [{ ...NEUTRAL, label: 'Archived' }] : [];
  if (isSealed(session)) {
    return [...archivedTags, ADOPTED_TAG, ...(session.isBaseline ? [BASELINE_TAG] : [])];
  }
  const label = session.state === 'draft' ? 'Draft' : 'Completed';
  return [...archivedTags, { ...NEUTRAL, label }, UNSEALED_TAG];
}
