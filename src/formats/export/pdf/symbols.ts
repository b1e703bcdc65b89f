import { createCirclePath, createRoundedRectPath } from './paths';
import type { Path } from './paths';
import { COLORS, parseHexColor } from './report-theme';
import type { Color } from './report-theme';

/** Each symbol is drawn in a square of this size, with Y down. */
export const SYMBOL_SIZE = 18;

const DISC = createCirclePath(9, 9, 9);
const RING = createCirclePath(9, 9, 7.8);
const SQUARE = createRoundedRectPath({ x: 0.5, y: 0.5, width: 17, height: 17 }, 4);
const CHECK = '5.2 9.3 m 7.8 11.9 l 12.8 6.5 l ';
const CROSS = '6 6 m 12 12 l 12 6 m 6 12 l ';
const DIAMOND = '9 2 m 16 9 l 9 16 l 2 9 l h ';
const SHIELD =
  '9 1.4 m 10.6 2.8 13 3.8 15.2 3.8 c 15.2 9.8 l 15.2 13.6 12.4 15.5 9 16.7 c ' +
  '5.6 15.5 2.8 13.6 2.8 9.8 c 2.8 3.8 l 5 3.8 7.4 2.8 9 1.4 c h ';
const LOCK =
  createRoundedRectPath({ x: 2.5, y: 8.2, width: 13, height: 8.3 }, 1.6) +
  '5.3 8.2 m 5.3 5.2 l 5.3 0.3 12.7 0.3 12.7 5.2 c 12.7 8.2 l ';

export function fillPath(path: Path, color: Color): string {
  return `${color} rg ${path}f `;
}

export function strokePath(path: Path, color: Color, lineWidth: number): string {
  return `${color} RG ${lineWidth} w ${path}S `;
}

function createAppIcon(): string {
  const tile = createRoundedRectPath({ x: 0, y: 0, width: 18, height: 18 }, 4);
  return [
    `${tile}W n `,
    fillPath(tile, parseHexColor('#111E2E')),
    strokePath(createCirclePath(7.9, 10.1, 4.1), parseHexColor('#D2B36E'), 1),
    fillPath(createCirclePath(7.9, 10.1, 2.6), parseHexColor('#45DB95')),
    strokePath('8 10 m 12 6 l ', COLORS.paper, 0.7),
    strokePath('14.4 3.6 m 18 0 l ', parseHexColor('#4D79F0'), 2.5),
    strokePath('12 6 m 13.4 4.6 l 12.4 3.4 m 14.6 5.6 l ', parseHexColor('#8AABFF'), 1.1),
  ].join('');
}

/** Each status has its own shape, so that a monochrome print keeps it. */
export const SYMBOLS = {
  pass: fillPath(DISC, COLORS.passContainer) + strokePath(CHECK, COLORS.pass, 2),
  solidPass: fillPath(DISC, COLORS.pass) + strokePath(CHECK, COLORS.paper, 2),
  fail: fillPath(SQUARE, COLORS.fail) + strokePath(CROSS, COLORS.paper, 2),
  noFailures: fillPath(SQUARE, COLORS.neutralContainer) + strokePath(CROSS, COLORS.textTertiary, 2),
  missing: fillPath(RING, COLORS.paper) + strokePath(RING, COLORS.textTertiary, 1.6),
  skipped:
    fillPath(RING, COLORS.paper) + strokePath(`${RING}5.5 9 m 12.5 9 l `, COLORS.textTertiary, 1.6),
  recorded: fillPath(createCirclePath(9, 9, 6), COLORS.textTertiary),
  baseline: strokePath(DIAMOND, COLORS.accent, 1.8),
  baselineValue: fillPath(DIAMOND, COLORS.paper) + strokePath(DIAMOND, COLORS.textSecondary, 2.6),
  lock: strokePath(LOCK, COLORS.textSecondary, 1.6),
  sealed: strokePath(`${SHIELD}6.7 9 m 8.3 10.6 l 11.4 7.5 l `, COLORS.text, 1.4),
  unsealed: strokePath(`${SHIELD}9 6 m 9 9.4 l 9 12.2 m 9 12.3 l `, COLORS.text, 1.4),
  appIcon: createAppIcon(),
};

export type SymbolName = keyof typeof SYMBOLS;
