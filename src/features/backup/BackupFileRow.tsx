import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BracesIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { formatDateTime } from '../../domain/date-format';
import { formatByteCount } from './backup-text';

interface BackupFileRowProps {
  name: string;
  byteCount: number;
  createdAt: string | null;
}

export function BackupFileRow({ name, byteCount, createdAt }: BackupFileRowProps): ReactElement {
  const size = formatByteCount(byteCount);
  return (
    <View accessible style={styles.row}>
      <IconTile icon={BracesIcon} />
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
