import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/use-theme';
import { Icon } from './Icon';
import { ChevronRightIcon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowVariant = 'action' | 'link' | 'destructive' | 'unavailable';

interface ListRowProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** 'link' adds a chevron. 'unavailable' is greyed but still pressable, so that it can explain. */
  variant?: ListRowVariant;
  detail?: string;
  detailColor?: ColorName;
  accessory?: ReactNode;
}

const COLORS: Record<ListRowVariant, { icon: ColorName; label: ColorName }> = {
  action: { icon: 'textSecondary', label: 'text' },
  link: { icon: 'textSecondary', label: 'text' },
  destructive: { icon: 'fail', label: 'fail' },
  unavailable: { icon: 'textTertiary', label: 'textTertiary' },
};

export function ListRow({
  icon,
  label,
  onPress,
  variant = 'action',
  detail,
  detailColor = 'textTertiary',
  accessory,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const colors = COLORS[variant];
  return (
    <Touchable
      label={detail === undefined ? label : `${label}, ${detail}`}
      onPress={onPress}

      style={styles.row}
    >
      <Icon icon={icon} color={colors.icon} size={19} />
      <View style={styles.texts}>
        <Text font="medium" color={colors.label}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color={detailColor}>
            {detail}
          </Text>
        )}
      </View>
      {accessory}
      {variant === 'link' && <Icon icon={ChevronRightIcon} color="textTertiary" />}
    </Touchable>
  );
}

/** Adds the divider above the first `ListRow`. */
export function ListRowGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  group: { borderTopWidth: 1, borderColor: colors.divider },
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
}));
