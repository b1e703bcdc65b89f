import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TARGET_SIZE } from '../theme/use-layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'accent',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon icon={icon} size={21} color={isDisabled ? 'border' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
