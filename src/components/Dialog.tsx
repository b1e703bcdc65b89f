import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../theme/use-layout';
import { createThemedStyles } from '../theme/use-theme';
import { ButtonStack } from './ButtonStack';
import { Text } from './Text';
import { useHardwareBack } from './use-hardware-back';

interface DialogProps {
  title: string;
  message?: string;
  /** `Button`s, the main one first. They stay visible while the content scrolls. */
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
  const { isLow } = useLayout();
  const insets = useSafeAreaInsets();
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The divider shows that the content continues under the buttons.
  const isScrollable = contentHeight > Math.ceil(visibleHeight);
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
          style={[
            styles.dialog,
            isLow && styles.wideDialog,
            { marginTop: insets.top + 16, marginBottom: insets.bottom + 16 },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onLayout={(event) => {
              setVisibleHeight(event.nativeEvent.layout.height);
            }}
            onContentSizeChange={(_width, height) => {
              setContentHeight(height);
            }}
          >
            <Text role="heading" aria-live="polite" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            {children}
          </ScrollView>
          <View style={[styles.buttons, isScrollable && styles.dividedButtons]}>
            <ButtonStack>{buttons}</ButtonStack>
          </View>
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
  wideDialog: { maxWidth: 580 },
  content: { gap: 8, padding: 20, paddingBottom: 8 },
  buttons: { padding: 20, paddingTop: 11, borderTopWidth: 1, borderColor: 'transparent' },
  dividedButtons: { borderColor: colors.track },
  section: {
    marginTop: 8,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.track,
  },
}));
