import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/use-theme';
import { Text } from './Text';
import { useHardwareBack } from './use-hardware-back';

interface DialogProps {
  title: string;
  message?: string;
  /** Stacked `Button`s. They stay visible while the content scrolls. */
  buttons: ReactNode;
  onDismiss: () => void;
  children?: ReactNode;
}

const FADE_IN = FadeIn.duration(160);

/**
 * Render it after `Screen`, as its sibling. It is a view, not a native modal, because iOS drops a
 * share sheet or a modal screen that is presented while a native modal is closing.
 */
export function Dialog({
  title,
  message,
  buttons,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useHardwareBack(onDismiss);
  return (
    <Animated.View
      entering={FADE_IN}
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.area}>
        <View
          style={[styles.dialog, { marginTop: insets.top + 16, marginBottom: insets.bottom + 16 }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" aria-live="polite" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.buttons}>{buttons}</View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** A block of dialog content between two dividers. */
export function DialogSection({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().section}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 24 },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.dialog,
  },
  content: { gap: 8, padding: 20 },
  buttons: { gap: 8, paddingHorizontal: 20, paddingBottom: 20 },
  section: {
    marginTop: 8,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.track,
  },
}));
