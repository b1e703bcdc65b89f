import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { CopyPlusIcon, FileTextIcon, LayersIcon } from '../../components/icons';
import { Text } from '../../components/Text';

const BENEFITS = [
  { icon: LayersIcon, label: 'Unlimited boards' },
  { icon: FileTextIcon, label: 'PDF reports and CSV tables' },
  { icon: CopyPlusIcon, label: 'Clone a baseline for the next revision' },
];

export function ProBenefits(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, label }) => (
        <View key={label} style={styles.row}>
          <Icon icon={icon} color="accent" size={19} />
          <Text font="medium" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, paddingVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
