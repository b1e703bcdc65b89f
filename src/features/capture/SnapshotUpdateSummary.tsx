import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogSection } from '../../components/Dialog';
import { Text } from '../../components/Text';
import type { SnapshotUpdate } from '../../domain/snapshot-update';
import { listUpdateSections } from './snapshot-update-text';

export function SnapshotUpdateSummary({ update }: { update: SnapshotUpdate }): ReactElement {
  return (
    <DialogSection>
      {listUpdateSections(update).map(({ title, isDestructive, items }) => (
        <View key={title} style={styles.section}>
          <Text role="heading" variant="label" color={isDestructive ? 'fail' : 'textTertiary'}>
            {title} · {items.length}
          </Text>
          {items.map(({ name, detail }, index) => (
            <View key={index} accessible style={styles.item}>
              <Text variant="signal" font="monoSemiBold">
                {name}
              </Text>
              <Text variant="detail" color="textSecondary">
                {detail}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </DialogSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, paddingVertical: 8 },
  item: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
