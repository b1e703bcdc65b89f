import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TARGET_SIZE } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';

interface UnitOptionsProps {
  unit: string;
  onSelect: (unit: string) => void;
}

/** Includes the units whose symbols are missing from phone keyboards. */
const UNITS = 'V mV µV A mA µA Ω kΩ MΩ mΩ Hz kHz MHz W µF ms µs °C'.split(' ');

export function UnitOptions({ unit, onSelect }: UnitOptionsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Common units" style={styles.options}>
      {UNITS.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={option}
          aria-checked={option === unit}
          onPress={() => {
            onSelect(option);
          }}
          style={[styles.option, option === unit && styles.selected]}
        >
          <Text variant="value" font="monoMedium" color={option === unit ? 'accent' : 'text'}>
            {option}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    minWidth: 48,
    maxWidth: 96,
    flexBasis: '10%',
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceVariant,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
}));
