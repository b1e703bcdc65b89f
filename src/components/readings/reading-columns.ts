import { StyleSheet } from 'react-native';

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
