import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../theme/use-theme';

export function IconTile({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon icon={icon} color="text" size={20} />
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
