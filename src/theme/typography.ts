import type { TextStyle } from 'react-native';

/**
 * PostScript names. Each weight is its own family, so styles never set `fontWeight`. The files have
 * no ligatures, which would turn "A->B" into an arrow and which `fontVariant` cannot turn off.
 */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  mono: 'JetBrainsMono-Regular',
  monoMedium: 'JetBrainsMono-Medium',
  monoSemiBold: 'JetBrainsMono-SemiBold',
} as const;

export type FontName = keyof typeof FONTS;

function createTextStyle(font: FontName, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: FONTS[font], fontSize, lineHeight };
}

export const TEXT_STYLES = {
  display: { ...createTextStyle('semiBold', 26, 32), letterSpacing: -0.5 },
  title: { ...createTextStyle('semiBold', 20, 26), letterSpacing: -0.3 },
  heading: { ...createTextStyle('semiBold', 17, 22), letterSpacing: -0.2 },
  body: { ...createTextStyle('regular', 15, 20), letterSpacing: -0.1 },
  detail: createTextStyle('regular', 13, 18),
  caption: createTextStyle('regular', 12, 16),
  label: { ...createTextStyle('semiBold', 11, 14), letterSpacing: 0.6, textTransform: 'uppercase' },
  readingInput: createTextStyle('monoMedium', 56, 68),
  readingInputCompact: createTextStyle('monoMedium', 44, 56),
  count: createTextStyle('monoMedium', 26, 32),
  digitKey: createTextStyle('monoMedium', 22, 28),
  checksum: createTextStyle('monoMedium', 15, 26),
  value: createTextStyle('monoSemiBold', 14, 20),
  signal: createTextStyle('mono', 13, 18),
  signalSmall: createTextStyle('mono', 12, 16),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** JetBrains Mono's advance width, as a fraction of the font size. */
export const MONO_ADVANCE_RATIO = 0.6;
