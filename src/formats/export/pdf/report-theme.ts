import type { TextFontName } from './report-input';

// Lengths are PDF points, measured from the top-left corner of an A4 page.

export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const CONTENT_LEFT = 36;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * CONTENT_LEFT;
export const CONTENT_RIGHT = CONTENT_LEFT + CONTENT_WIDTH;
export const CONTENT_TOP = 34;
export const CONTENT_BOTTOM = 790;

/** The operands of PDF's `rg` and `RG` operators. */
export type Color = string;

export function parseHexColor(hex: string): Color {
  const channels = [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16) / 255);
  return channels.map((channel) => channel.toFixed(3)).join(' ');
}

export const COLORS = {
  paper: parseHexColor('#FFFFFF'),
  text: parseHexColor('#11151B'),
  textSecondary: parseHexColor('#454D5A'),
  textTertiary: parseHexColor('#5F6774'),
  divider: parseHexColor('#E1E4E9'),
  track: parseHexColor('#D3D8E0'),
  neutralContainer: parseHexColor('#E9EBEF'),
  accent: parseHexColor('#1F4FDB'),
  accentContainer: parseHexColor('#EBF0FE'),
  pass: parseHexColor('#087443'),
  passContainer: parseHexColor('#DFF3E8'),
  fail: parseHexColor('#C4222C'),
  failContainer: parseHexColor('#FDF0F0'),
};

export interface TextStyle {
  font: TextFontName;
  size: number;
  color: Color;
  /** Added after each character. */
  tracking?: number;
}

export const STYLES = {
  eyebrow: { font: 'semiBold', size: 7.5, color: COLORS.textTertiary, tracking: 0.45 },
  sectionTitle: { font: 'semiBold', size: 11, color: COLORS.text, tracking: -0.1 },
  columnTitle: { font: 'semiBold', size: 6.6, color: COLORS.textTertiary, tracking: 0.35 },
  body: { font: 'regular', size: 8.2, color: COLORS.textSecondary },
  bodyLabel: { font: 'semiBold', size: 8.2, color: COLORS.text },
  caption: { font: 'regular', size: 7.8, color: COLORS.textTertiary },
  note: { font: 'regular', size: 7.5, color: COLORS.textSecondary },
  noteLabel: { font: 'semiBold', size: 7.5, color: COLORS.textTertiary },
  result: { font: 'medium', size: 7.8, color: COLORS.text },
  failedResult: { font: 'semiBold', size: 7.8, color: COLORS.fail },
  cell: { font: 'mono', size: 7.6, color: COLORS.textSecondary },
  unit: { font: 'mono', size: 7.6, color: COLORS.textTertiary },
  value: { font: 'monoMedium', size: 7.6, color: COLORS.text },
  failedValue: { font: 'monoMedium', size: 7.6, color: COLORS.fail },
} satisfies Record<string, TextStyle>;
