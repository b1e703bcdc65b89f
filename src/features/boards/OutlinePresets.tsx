import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from '../../components/Field';
import { RadioChip } from '../../components/RadioChip';
import { Text } from '../../components/Text';
import type { Outline } from '../../domain/types';

interface OutlinePresetsProps {
  outline: Outline;
  onSelect: (outline: Outline) => void;
}

const PRESETS = [
  { name: 'Eurocard', outlineWidth: 160, outlineHeight: 100 },
  { name: 'Uno', outlineWidth: 68.6, outlineHeight: 53.3 },
  { name: 'Pi HAT', outlineWidth: 65, outlineHeight: 56.5 },
  { name: 'Feather', outlineWidth: 50.8, outlineHeight: 22.9 },
];

export function OutlinePresets({ outline, onSelect }: OutlinePresetsProps): ReactElement {
  return (
    <View style={styles.field}>
      <FieldLabel text="Standard sizes" />
      <View role="radiogroup" style={styles.presets}>
        {PRESETS.map((preset) => {
          const { name, outlineWidth, outlineHeight } = preset;
          const isSelected =
            outlineWidth === outline.outlineWidth && outlineHeight === outline.outlineHeight;
          return (
            <RadioChip
              key={name}
              label={`${name}, ${outlineWidth} by ${outlineHeight} millimetres`}
              isSelected={isSelected}
              onSelect={() => {
                onSelect(preset);
              }}
              style={styles.preset}
            >
              <Text variant="detail" font="medium" color={isSelected ? 'accent' : 'text'}>
                {name}
              </Text>
            </RadioChip>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  preset: { paddingHorizontal: 8 },
});
