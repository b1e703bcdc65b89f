import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResultCounts } from '../domain/measured-points';
import type { Result } from '../domain/types';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/use-theme';

const SEGMENTS: [Result, ColorName][] = [
  ['pass', 'pass'],
  ['fail', 'fail'],
  ['recorded', 'textTertiary'],
  ['missing', 'track'],
];

export function ResultBar({ counts }: { counts: ResultCounts }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      {SEGMENTS.filter(([result]) => counts[result] > 0).map(([result, color]) => (
        <View
          key={result}
          style={[styles.segment, { flexGrow: counts[result], backgroundColor: colors[color] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, flexDirection: 'row', gap: 2 },
  // One failure among 500 points must stay visible.
  segment: { flexBasis: 4, borderRadius: 2 },
});
