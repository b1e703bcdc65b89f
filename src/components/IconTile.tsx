import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';
import { createThemedStyles } from '../theme/use-theme';

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
}

export function IconTile({ icon, color = 'text' }: IconTileProps): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon icon={icon} color={color} size={20} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.surfaceVariant,
  },
}));
