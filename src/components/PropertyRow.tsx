import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import type { FontName } from '../theme/typography';
import { Text } from './Text';

interface PropertyRowProps {
  label: string;
  value: string;
  font?: FontName;
  color?: ColorName;
}

export function PropertyRow({
  label,
  value,
  font = 'medium',
  color,
}: PropertyRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="detail" color="textTertiary" style={styles.label}>
        {label}
      </Text>
      <Text variant="detail" font={font} color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 16, paddingVertical: 5 },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
