import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResultCounts } from '../domain/measured-points';
import { describeCounts, getCountMark, listShownResults } from '../domain/status-labels';
import { StatusIcon } from './StatusIcon';
import { Text } from './Text';

interface ResultCountListProps {
  counts: ResultCounts;
  /** 'labelled' writes "11 pass"; 'numeric' writes "11". */
  variant?: 'labelled' | 'numeric';
}

export function ResultCountList({
  counts,
  variant = 'labelled',
}: ResultCountListProps): ReactElement {
  return (
    <View accessible aria-label={describeCounts(counts)} style={styles.counts}>
      {listShownResults(counts).map((result) => (
        <View key={result} style={styles.count}>
          <StatusIcon status={getCountMark(result, counts)} size={16} />
          <Text
            variant="signal"
            font="monoSemiBold"
            color={counts[result] === 0 ? 'textTertiary' : 'text'}
            style={variant === 'numeric' && styles.column}
          >
            {counts[result]}
          </Text>
          {variant === 'labelled' && (
            <Text variant="detail" color="textSecondary">
              {result}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  column: { minWidth: 16 },
});
