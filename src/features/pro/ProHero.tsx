import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/use-theme';
import { summarizePlan } from './plan-text';
import type { Plan } from './plan-text';
import { ProIllustration } from './ProIllustration';

interface ProHeroProps {
  plan: Plan;
  hasBannerAbove: boolean;
}

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 720;

export function ProHero({ plan, hasBannerAbove }: ProHeroProps): ReactElement {
  const styles = useStyles();
  // The illustration is dropped where it would push a price out of view.
  const isTall = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const { title, planName, detail } = summarizePlan(plan);
  return (
    <View style={styles.hero}>
      {isTall && !hasBannerAbove && <ProIllustration />}
      <View style={styles.texts}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          You are on{' '}
          <Text variant="detail" font="semiBold" color="textSecondary">
            {planName}
          </Text>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 18,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  texts: { gap: 4 },
}));
