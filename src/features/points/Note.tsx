import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

/** A line of supporting text after an icon. */
export function Note({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon icon={icon} size={16} />
      <Text variant="detail" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flexShrink: 1 },
});
