import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, TextInput, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { FONTS, TEXT_STYLES } from '../theme/typography';
import { MIN_TARGET_SIZE } from '../theme/use-layout';
import { createThemedStyles, useColors } from '../theme/use-theme';
import { Icon } from './Icon';
import { CircleAlertIcon } from './icons';
import { MAX_FONT_SCALE, Text } from './Text';

type FieldKind = 'text' | 'multiline' | 'code' | 'number';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** 'code' and 'number' are monospaced and never autocorrected. */
  kind?: FieldKind;
  error?: string;
  /** Shown inside the field, after the text. */
  suffix?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const VERBATIM: TextInputProps = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

const INPUT_PROPS: Record<FieldKind, TextInputProps> = {
  text: {},
  multiline: { multiline: true, textAlignVertical: 'top' },
  code: VERBATIM,
  // The iOS decimal pad has no minus sign and no return key.
  number: {
    ...VERBATIM,
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  },
};

export function Field({
  label,
  kind = 'text',
  error,
  suffix,
  style,
  onFocus,
  onBlur,
  ...props
}: FieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <FieldLabel text={label} />
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          disableFullscreenUI
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textTertiary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, styles[kind]]}
          {...INPUT_PROPS[kind]}
          {...props}
        />
        {suffix}
      </View>
      {error !== undefined && <ErrorMessage message={error} />}
    </View>
  );
}

export function FieldLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" font="medium" color="textSecondary">
      {text}
    </Text>
  );
}

function ErrorMessage({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.error}>
      <Icon icon={CircleAlertIcon} color="fail" size={16} />
      <Text variant="detail" color="fail" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 4 },
  box: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 1,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {
    borderWidth: 2,
    paddingHorizontal: 11,
    paddingVertical: 0,
    borderColor: colors.accent,
  },
  invalid: { borderWidth: 2, paddingHorizontal: 11, paddingVertical: 0, borderColor: colors.fail },
  input: {
    flex: 1,
    minWidth: 0,
    // Covers the box's border, so that the whole box is the touch target.
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -2,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
  text: { fontFamily: FONTS.regular },
  multiline: { fontFamily: FONTS.regular, minHeight: 100, maxHeight: 180, paddingTop: 10 },
  code: { fontFamily: FONTS.mono },
  number: { fontFamily: FONTS.mono },
  error: { flexDirection: 'row', gap: 6, paddingTop: 2 },
  errorText: { flex: 1 },
}));
