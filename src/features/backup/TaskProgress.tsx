import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/use-theme';
import type { RunningTask, TaskKind } from './use-long-task';

const LABELS: Record<TaskKind, string> = {
  backup: 'Backing up',
  check: 'Checking the file',
  restore: 'Restoring',
};

export function TaskProgress({ kind, percent }: RunningTask): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={LABELS[kind]}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.texts}>
        <Text variant="detail" color="textSecondary" style={styles.label}>
          {LABELS[kind]}. Keep the app open.
        </Text>
        <Text variant="signal" color="textTertiary">
          {percent}%
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { gap: 8 },
  texts: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.track },
  fill: { height: 6, backgroundColor: colors.accent },
}));
