import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TARGET_SIZE } from '../../theme/use-layout';

export function ProLinks({
  links,
}: {
  links: { label: string; onPress: () => void }[];
}): ReactElement {
  return (
    <View style={styles.row}>
      {links.map(({ label, onPress }) => (
        <Touchable key={label} role="link" label={label} onPress={onPress} style={styles.link}>
          <Text variant="detail" font="medium" color="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
  link: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
