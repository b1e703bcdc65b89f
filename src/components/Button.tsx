import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TARGET_SIZE } from '../theme/use-layout';
import { useColors } from '../theme/use-theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const ENABLED_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'text', fill: 'surfaceElevated', border: 'track' },
  destructive: { content: 'surface', fill: 'fail' },
  text: { content: 'accent' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isInactive = isDisabled || isBusy;
  const enabledColors = ENABLED_COLORS[variant];
  const { content, fill, border }: ButtonColors = isInactive
    ? { content: 'textTertiary', fill: enabledColors.fill && 'surfaceVariant' }
    : enabledColors;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isInactive}
      aria-busy={isBusy}
      style={[
        styles.button,
        fill ? { backgroundColor: colors[fill] } : styles.unfilled,
        border && { borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[content]} />}
      {!isBusy && icon && <Icon icon={icon} color={content} />}
      <Text font={fill ? 'semiBold' : 'medium'} color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  unfilled: { paddingHorizontal: 8 },
  label: { flexShrink: 1, textAlign: 'center' },
});
