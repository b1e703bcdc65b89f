import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, TextStyle } from 'react-native';
import { useLayout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import { Text } from '../Text';
import { VALUE_CELL_WIDTH, wideColumns } from './reading-columns';

/** Column titles for wide `ReadingRow`s. */
export function ReadingTableHeader(): ReactElement {
  const styles = useStyles();
  if (useLayout().hasLargeText) return <View style={styles.divider} />;
  return (
    <View aria-hidden style={[wideColumns.row, styles.header, styles.divider]}>
      <View style={wideColumns.status} />
      <View style={wideColumns.name}>
        <ColumnTitle text="Ref" style={wideColumns.refDes} />
        <ColumnTitle text="Signal" />
      </View>
      <ColumnTitle text="Expected" style={wideColumns.limits} />
      <ColumnTitle text="Reading" style={[styles.value, styles.centered]} />
      <ColumnTitle text="Tolerance" style={[wideColumns.gauge, styles.centered]} />
    </View>
  );
}

function ColumnTitle({
  text,
  style,
}: {
  text: string;
  style?: StyleProp<TextStyle>;
}): ReactElement {
  return (
    <Text variant="label" color="textTertiary" numberOfLines={1} style={style}>
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingTop: 4, paddingBottom: 8 },
  divider: { borderBottomWidth: 1, borderColor: colors.divider },
  value: { width: VALUE_CELL_WIDTH },
  centered: { textAlign: 'center' },
}));
