import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/use-theme';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count: number;
  color?: ColorName;
  gutter?: number;
}

/** The band above a group of list rows. */
export function SectionHeader({
  title,
  count,
  color,
  gutter = 16,
}: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="heading" style={[styles.header, { paddingHorizontal: gutter }]}>
      <Text variant="detail" font="semiBold" color={color} style={styles.title}>
        {title}
      </Text>
      <Text variant="signalSmall" color="textTertiary">
        {count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  title: { flexShrink: 1 },
}));
