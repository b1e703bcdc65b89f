import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/use-theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  title: string;
  description: string;
  /** Shown at the end of the row in a monospaced font, such as a price. */
  value?: string;
  isSelected: boolean;
  onSelect: () => void;
  isDisabled?: boolean;
}

export function OptionRow({
  title,
  description,
  value,
  isSelected,
  onSelect,
  isDisabled,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={[title, value, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <View style={styles.texts}>
        <Text font="semiBold">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {description}
        </Text>
      </View>
      {value !== undefined && (
        <Text variant="heading" font="monoMedium">
          {value}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.track,
  },
  selectedOption: {
    paddingHorizontal: 15,
    paddingVertical: 11,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
  radio: { width: 20, height: 20, borderRadius: 10, borderWidth: 1, borderColor: colors.border },
  selectedRadio: { borderWidth: 6, borderColor: colors.accent, backgroundColor: colors.surface },
  texts: { flex: 1, gap: 2 },
}));
