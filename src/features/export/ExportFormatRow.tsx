import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useColors } from '../../theme/use-theme';
import { ProTag } from '../pro/ProTag';

interface ExportFormatRowProps {
  icon: LucideIcon;
  title: string;
  description: string;
  /** Shows where the file goes. */
  actionIcon: LucideIcon;
  /** Shows the Pro tag instead of `actionIcon`. */
  isLocked: boolean;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ExportFormatRow({
  icon,
  title,
  description,
  actionIcon,
  isLocked,
  isBusy,
  isDisabled,
  onPress,
}: ExportFormatRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const contentColor = isDisabled && !isBusy ? 'textTertiary' : 'text';
  const detail = isBusy && !isLocked ? 'Preparing the file…' : description;

  function renderAccessory(): ReactElement {
    if (isLocked) return <ProTag />;
    if (isBusy) return <ActivityIndicator size="small" color={colors.accent} />;
    return <Icon icon={actionIcon} color={isDisabled ? 'border' : 'accent'} size={21} />;
  }

  return (
    <Touchable
      label={`${title}, ${detail}${isLocked ? ', Pro' : ''}`}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} color={contentColor} />
      <View style={styles.texts}>
        <Text font="semiBold" color={contentColor}>
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      </View>
      {renderAccessory()}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  texts: { flex: 1 },
}));
