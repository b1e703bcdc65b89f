import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useLayout } from '../theme/use-layout';
import { useColors } from '../theme/use-theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { CheckIcon, InfoIcon, TriangleAlertIcon } from './icons';
import { Text } from './Text';

type BannerTone = 'error' | 'info' | 'success';

interface BannerProps {
  title: string;
  message?: string;
  tone?: BannerTone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

const TONES: Record<BannerTone, { fill: ColorName; content: ColorName; icon: LucideIcon }> = {
  error: { fill: 'failContainer', content: 'fail', icon: TriangleAlertIcon },
  info: { fill: 'accentContainer', content: 'accent', icon: InfoIcon },
  success: { fill: 'passContainer', content: 'pass', icon: CheckIcon },
};

export function Banner({
  title,
  message,
  tone = 'error',
  icon,
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { fill, content, icon: toneIcon } = TONES[tone];
  const toneStyle = { backgroundColor: colors[fill], borderColor: colors[content] };
  const isStacked = useLayout().hasLargeText && message !== undefined;
  return (
    <View style={[styles.banner, isStacked && styles.stacked, toneStyle]}>
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.notice, !isStacked && styles.fill]}
      >
        <Icon icon={icon ?? toneIcon} color={content} size={20} />
        <View style={styles.texts}>
          <Text font="semiBold" color={content}>
            {title}
          </Text>
          {message !== undefined && <Text variant="detail">{message}</Text>}
        </View>
      </View>
      {action && <Button variant="text" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: 16,
    borderBottomWidth: 1,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  fill: { flex: 1 },
  notice: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
});
