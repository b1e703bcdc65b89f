import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';

interface SessionNamesProps {
  sessions: { id: string; title: string; note?: string }[];
}

export function SessionNames({ sessions }: SessionNamesProps): ReactElement {
  return (
    <View>
      {sessions.map(({ id, title, note }) => (
        <View key={id} accessible style={styles.row}>
          <Text variant="detail" font="medium" style={styles.text}>
            {title}
          </Text>
          {note !== undefined && (
            <Text variant="detail" color="textTertiary" style={styles.text}>
              {note}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    paddingVertical: 4,
  },
  text: { flexShrink: 1 },
});
