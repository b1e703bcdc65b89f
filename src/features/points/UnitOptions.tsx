import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioChip } from '../../components/RadioChip';
import { Text } from '../../components/Text';

interface UnitOptionsProps {
  unit: string;
  onSelect: (unit: string) => void;
}

/** Includes the units whose symbols are missing from phone keyboards. */
const UNITS = 'V mV µV A mA µA Ω kΩ MΩ mΩ Hz kHz MHz W µF ms µs °C'.split(' ');

export function UnitOptions({ unit, onSelect }: UnitOptionsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Common units" style={styles.options}>
      {UNITS.map((option) => (
        <RadioChip
          key={option}
          label={option}
          isSelected={option === unit}
          onSelect={() => {
            onSelect(option);
          }}
          style={styles.option}
        >
          <Text variant="value" font="monoMedium" color={option === unit ? 'accent' : 'text'}>
            {option}
          </Text>
        </RadioChip>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: { minWidth: 48, maxWidth: 96, flexBasis: '10%' },
});
