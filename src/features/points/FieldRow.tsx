import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

/** Lays out `FieldCell`s side by side, and wraps those that do not fit. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

interface FieldCellProps {
  /** Preferred width at the default text size. Spare width is shared in the same proportion. */
  width: number;
  children: ReactNode;
}

export function FieldCell({ width, children }: FieldCellProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const size = { flexBasis: width * Math.max(1, fontScale), flexGrow: width };
  return <View style={[styles.cell, size]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 12 },
  cell: { flexShrink: 1, gap: 4 },
});
