import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme/use-layout';
import { createThemedStyles } from '../theme/use-theme';
import { Touchable } from './Touchable';

interface RadioChipProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Sizes the chip in its row. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function RadioChip({
  label,
  isSelected,
  onSelect,
  style,
  children,
}: RadioChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.chip, style, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
}));
