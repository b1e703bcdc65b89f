import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/use-theme';
import { summarizePlan } from './plan-text';
import type { Plan } from './plan-text';
import { ProIllustration } from './ProIllustration';

export function ProHero({ plan }: { plan: Plan }): ReactElement {
  const styles = useStyles();
  const { title, planName, detail } = summarizePlan(plan);
  return (
    <View style={styles.hero}>
      <ProIllustration />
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
    gap: 20,
    paddingHorizontal: 16,
    paddingVertical: 20,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  texts: { gap: 4 },
}));
