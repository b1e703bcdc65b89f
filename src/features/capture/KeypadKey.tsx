import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ColorName } from '../../theme/colors';
import type { FontName, TextVariant } from '../../theme/typography';
import { createThemedStyles } from '../../theme/use-theme';

type KeyVariant = 'digit' | 'symbol' | 'function' | 'primary';

interface KeypadKeyProps {
  label: string;
  variant: KeyVariant;
  text?: string;
  icon?: LucideIcon;
  isActive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

/** Keys have a fixed size, as those of the system keyboard do. */
const MAX_KEY_FONT_SCALE = 1.2;

const TEXT_PROPS: Record<KeyVariant, { variant: TextVariant; font?: FontName }> = {
  digit: { variant: 'digitKey' },
  symbol: { variant: 'heading', font: 'monoMedium' },
  function: { variant: 'caption', font: 'medium' },
  primary: { variant: 'heading' },
};

export function KeypadKey(props: KeypadKeyProps): ReactElement {
  const { label, variant, text, icon, isActive, isDisabled, onPress, onLongPress } = props;
  const styles = useStyles();
  const color = getContentColor(props);
  return (
    <Touchable
      label={label}
      aria-selected={isActive}
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.key, styles[variant], isActive && styles.active]}
    >
      {icon && <Icon icon={icon} color={color} size={variant === 'function' && text ? 17 : 21} />}
      {text !== undefined && (
        <Text
          {...TEXT_PROPS[variant]}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}

function getContentColor({ variant, isActive, isDisabled }: KeypadKeyProps): ColorName {
  if (isDisabled) return 'border';
  if (isActive) return 'accent';
  return variant === 'primary' ? 'onAccent' : 'text';
}

const useStyles = createThemedStyles((colors) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  digit: { borderColor: colors.track, backgroundColor: colors.surfaceElevated },
  symbol: { backgroundColor: colors.surfaceVariant },
  function: { backgroundColor: colors.surfaceVariant },
  primary: { gap: 4, backgroundColor: colors.accent },
  active: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
}));
