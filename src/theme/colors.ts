export const LIGHT_COLORS = {
  surface: '#FFFFFF',
  background: '#F4F5F7',
  surfaceElevated: '#FFFFFF',
  surfaceVariant: '#E9EBEF',
  dialog: '#FFFFFF',
  divider: '#E1E4E9',
  track: '#D3D8E0',
  border: '#838B98',
  text: '#11151B',
  textSecondary: '#454D5A',
  textTertiary: '#5F6774',
  accent: '#1F4FDB',
  onAccent: '#FFFFFF',
  pass: '#087443',
  fail: '#C4222C',
  accentContainer: '#EBF0FE',
  passContainer: '#DFF3E8',
  failContainer: '#FDF0F0',
  scrim: '#080B1080',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  surface: '#13161A',
  background: '#0B0D10',
  surfaceElevated: '#2A2F38',
  surfaceVariant: '#1E2229',
  dialog: '#1E2229',
  divider: '#262B32',
  track: '#39414C',
  border: '#6F7886',
  text: '#EEF0F3',
  textSecondary: '#B7BEC9',
  textTertiary: '#99A1AE',
  accent: '#8AABFF',
  onAccent: '#0A1230',
  pass: '#4BD694',
  fail: '#FF7B7B',
  accentContainer: '#19233B',
  passContainer: '#153326',
  failContainer: '#2B191C',
  scrim: '#000000A8',
};

/** The map and the checksum panel use one palette in both themes. */
export const MAP_COLORS = {
  background: '#111E2E',
  outline: '#435872',
  gridMinor: '#172638',
  gridMajor: '#203349',
  hole: '#070A0F',
  holeRing: '#5E5843',
  label: '#E4EAF1',
  labelSecondary: '#9AABC0',
  point: '#D2B36E',
  pass: '#45DB95',
  fail: '#FF6B6B',
  missing: '#A3AFBE',
  accent: '#8AABFF',
};
