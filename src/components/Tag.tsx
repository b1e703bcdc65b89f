import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/use-theme';
import { Icon } from './Icon';
import { Text } from './Text';

type TagTone = 'neutral' | 'accent';

interface TagProps {
  label: string;
  icon?: LucideIcon;
  tone?: TagTone;
}

const TONE_COLORS: Record<TagTone, { fill: ColorName; content: ColorName }> = {
  neutral: { fill: 'surfaceVariant', content: 'textSecondary' },
  accent: { fill: 'accentContainer', content: 'accent' },
};

export function Tag({ label, icon, tone = 'neutral' }: TagProps): ReactElement {
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon icon={icon} color={content} size={12} />}
      <Text variant="caption" font="semiBold" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 4,
  },
});
