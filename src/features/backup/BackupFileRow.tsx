import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { BracesIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { formatDateTime } from '../../domain/date-format';
import { createThemedStyles } from '../../theme/use-theme';
import { formatByteCount } from './backup-text';

interface BackupFileRowProps {
  name: string;
  byteCount: number;
  createdAt: string | null;
}

export function BackupFileRow({ name, byteCount, createdAt }: BackupFileRowProps): ReactElement {
  const styles = useStyles();
  const size = formatByteCount(byteCount);
  return (
    <View accessible style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={BracesIcon} color="text" />
      </View>
      <View style={styles.texts}>
        <Text variant="signal" font="monoSemiBold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" color="textTertiary">
          {createdAt === null ? size : `Made ${formatDateTime(createdAt)} · ${size}`}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1 },
}));
