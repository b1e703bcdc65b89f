import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldLabel } from '../../components/Field';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Outline } from '../../domain/types';
import { MIN_TARGET_SIZE } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';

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
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <FieldLabel text="Standard sizes" />
      <View role="radiogroup" style={styles.presets}>
        {PRESETS.map((preset) => {
          const { name, outlineWidth, outlineHeight } = preset;
          const isSelected =
            outlineWidth === outline.outlineWidth && outlineHeight === outline.outlineHeight;
          return (
            <Touchable
              key={name}
              role="radio"
              label={`${name}, ${outlineWidth} by ${outlineHeight} millimetres`}
              aria-checked={isSelected}
              onPress={() => {
                onSelect(preset);
              }}
              style={[styles.preset, isSelected && styles.selected]}
            >
              <Text variant="detail" font="medium" color={isSelected ? 'accent' : 'text'}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 4 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  preset: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
}));
