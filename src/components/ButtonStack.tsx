import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../theme/use-layout';

/** Stacks `Button`s, the main one first. In a low window they share a row, the main one last. */
export function ButtonStack({ children }: { children: ReactNode }): ReactElement {
  const { isLow } = useLayout();
  return (
    <View style={[styles.stack, isLow && styles.row]}>
      {Children.map(
        children,
        (button) => Boolean(button) && <View style={isLow && styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8 },
  row: { flexDirection: 'row-reverse' },
  cell: { flex: 1 },
});
