import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { BoardIllustration } from '../../components/board-map/BoardIllustration';
import { Button } from '../../components/Button';
import { PlusIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { useLayout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';

interface FirstRunProps {
  onCreate: () => void;
  onRestore: () => void;
}

export function FirstRun({ onCreate, onRestore }: FirstRunProps): ReactElement {
  const styles = useStyles();
  const { size, isLow, isNarrow } = useLayout();
  const isPhone = size === 'compact' || isLow;
  const phoneWidth = isNarrow ? 280 : 312;
  const illustration = <BoardIllustration variant="measured" width={isPhone ? phoneWidth : 460} />;
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      {isLow && illustration}
      <View style={[styles.column, isLow && styles.lowColumn]}>
        <View style={[styles.introduction, isPhone && !isLow && styles.stretched]}>
          {!isLow && <View style={styles.illustration}>{illustration}</View>}
          <Text role="heading" variant="display" style={styles.centered}>
            Every test point,{'\n'}on the record
          </Text>
          <Text color="textSecondary" style={styles.centered}>
            Map a board’s test points, enter your readings, and seal a good run as the baseline for
            the next revision.
          </Text>
        </View>
        <View style={styles.actions}>
          <Button label="Create your first board" icon={PlusIcon} onPress={onCreate} />
          <Button label="Restore from a backup" variant="text" onPress={onRestore} />
          <Text variant="caption" color="textTertiary" style={styles.privacy}>
            No account. Everything stays on this device.
          </Text>
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingHorizontal: 20,
    paddingVertical: 16,
  },
  column: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
  },
  lowColumn: { maxWidth: 344 },
  introduction: { alignItems: 'center', justifyContent: 'center', gap: 12 },
  stretched: { flexGrow: 1 },
  illustration: { marginBottom: 12 },
  centered: { maxWidth: 310, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 344, gap: 4 },
  privacy: { marginTop: 4, textAlign: 'center' },
}));
