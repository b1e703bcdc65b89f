import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../theme/use-theme';

interface SidePaneProps {
  /** The window edge that the pane is attached to. */
  edge: 'left' | 'right';
  width: number;
  children: ReactNode;
}

/** The fixed-width, scrolling pane of a two-pane layout. */
export function SidePane({ edge, width, children }: SidePaneProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pane, styles[edge], { width }]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: { borderColor: colors.divider, backgroundColor: colors.background },
  left: { borderRightWidth: 1 },
  right: { borderLeftWidth: 1 },
  content: { gap: 16, paddingHorizontal: 24, paddingVertical: 20 },
}));
