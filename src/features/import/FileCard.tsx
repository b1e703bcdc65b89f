import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { TableIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/text';
import type { PointTable } from '../../formats/import/point-table';
import { createThemedStyles } from '../../theme/use-theme';

interface FileCardProps {
  file: { fileName: string; table: PointTable };
  isPicking: boolean;
  onPickFile: () => void;
}

const FORMAT_LABELS: Record<PointTable['format'], string> = {
  table: 'Table',
  placement: 'Placement',
  netlist: 'IPC-D-356',
};

export function FileCard({ file, isPicking, onPickFile }: FileCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <IconTile icon={TableIcon} />
      <View accessible style={styles.texts}>
        <Text variant="signal" font="monoMedium" numberOfLines={1} ellipsizeMode="middle">
          {file.fileName}
        </Text>
        <Text variant="detail" color="textTertiary">
          {formatCount(file.table.rows.length, 'row')} · {FORMAT_LABELS[file.table.format]}
        </Text>
      </View>
      <Button variant="text" label="Change" isBusy={isPicking} onPress={onPickFile} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
}));
