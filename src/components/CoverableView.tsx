import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface CoverableViewProps {
  /** Hides the content from screen readers while a dialog or sheet is in front of it. */
  isCovered: boolean;
  children: ReactNode;
}

export function CoverableView({ isCovered, children }: CoverableViewProps): ReactElement {
  return (
    // If the view were flattened, toggling `aria-hidden` would reparent its children and drop focus.
    <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
