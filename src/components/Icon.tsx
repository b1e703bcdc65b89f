import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/use-theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = 18 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={size} strokeWidth={1.75} />
    </View>
  );
}
