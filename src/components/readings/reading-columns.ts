import { StyleSheet, useWindowDimensions } from 'react-native';

/** Above this text scale the columns no longer fit, so rows use two lines and drop the gauge. */
const MAX_COLUMN_FONT_SCALE = 1.3;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE;
}

export const VALUE_CELL_WIDTH = 128;

/** The columns that a wide `ReadingRow` and `ReadingTableHeader` share. */
export const wideColumns = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 20 },
  status: { width: 18 },
  name: { flex: 9, flexDirection: 'row', alignItems: 'center', gap: 6 },
  refDes: { flexShrink: 0, minWidth: 46, maxWidth: '100%' },
  limits: { flex: 8 },
  gauge: { flex: 7 },
});
