import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogSection } from '../../components/Dialog';
import { StatusIcon } from '../../components/StatusIcon';
import { Text } from '../../components/Text';
import { formatPointName, getStatus } from '../../domain/measured-points';
import type { MeasuredPoint } from '../../domain/measured-points';

const MAX_LISTED_COUNT = 20;

export function MissingPointList({ points }: { points: MeasuredPoint[] }): ReactElement {
  const listed = points.slice(0, MAX_LISTED_COUNT);
  const rowCount = Math.ceil(listed.length / 2);
  const columns = [listed.slice(0, rowCount), listed.slice(rowCount)].filter(
    (column) => column.length > 0,
  );
  return (
    <DialogSection>
      <View style={styles.columns}>
        {columns.map((column, index) => (
          <View key={index} style={styles.column}>
            {column.map((measured) => (
              <MissingPoint key={measured.point.id} measured={measured} />
            ))}
          </View>
        ))}
      </View>
      {points.length > listed.length && (
        <Text variant="detail" color="textTertiary" style={styles.item}>
          and {points.length - listed.length} more
        </Text>
      )}
    </DialogSection>
  );
}

function MissingPoint({ measured }: { measured: MeasuredPoint }): ReactElement {
  const { point } = measured;
  const status = getStatus(measured);
  return (
    <View accessible aria-label={`${formatPointName(point)}, ${status}`} style={styles.item}>
      <StatusIcon status={status} size={14} />
      <Text variant="signalSmall" color="textSecondary" numberOfLines={1} style={styles.name}>
        <Text variant="signalSmall" font="monoSemiBold">
          {point.refDes}
        </Text>{' '}
        {point.signalName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 8 },
  column: { flex: 1 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 5 },
  name: { flex: 1 },
});
