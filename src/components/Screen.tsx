import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PANEL_WIDTH, useLayout } from '../theme/use-layout';
import { createThemedStyles } from '../theme/use-theme';
import { ScreenHeader } from './ScreenHeader';
import type { ScreenHeaderProps } from './ScreenHeader';
import { PinnedTextScale } from './Text';

export interface ScreenProps extends ScreenHeaderProps {
  /**
   * On a tablet, 'modal' and 'panel' keep the phone layout in a centred card: 'modal' over the
   * previous screen (register the route as a modal), 'panel' over a plain background.
   */
  frame?: 'full' | 'modal' | 'panel';
  /** Pinned under the content and above the soft keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Owns the header, all four safe areas and the soft keyboard: content shrinks to stay clear. */
export function Screen({ frame = 'full', footer, children, ...header }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { size, isLow } = useLayout();
  const isCard = size !== 'compact' && !isLow && frame !== 'full';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the view inside already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, styles[isCard ? frame : 'full']]}
    >
      <View
        style={[
          styles.fill,
          isCard && styles.cardArea,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View style={[styles.fill, isCard && styles.card]}>
          <PinnedTextScale>
            <ScreenHeader {...header} />
          </PinnedTextScale>
          <View style={styles.fill}>{children}</View>
          {Boolean(footer) && (
            <View style={[styles.footer, isLow && styles.lowFooter]}>{footer}</View>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  full: { backgroundColor: colors.surface },
  modal: { backgroundColor: colors.scrim },
  panel: { backgroundColor: colors.background },
  cardArea: { alignItems: 'center', justifyContent: 'center' },
  card: {
    width: PANEL_WIDTH,
    maxHeight: 820,
    marginVertical: 20,
    overflow: 'hidden',
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  lowFooter: { paddingVertical: 6 },
  footer: {
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
