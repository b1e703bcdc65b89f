import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResultCounts as Counts } from '../domain/measured-points';
import type { Result } from '../domain/types';
import { StatusIcon } from './StatusIcon';
import type { StatusMark } from './StatusIcon';
import { Text } from './Text';

interface ResultCountsProps {
  counts: Counts;
  /** 'labelled' writes "11 pass"; 'numeric' writes "11". */
  variant?: 'labelled' | 'numeric';
}

/** The recorded count shows only above zero. */
export function listShownResults(counts: Counts): Result[] {
  return counts.recorded > 0
    ? ['pass', 'fail', 'missing', 'recorded']
    : ['pass', 'fail', 'missing'];
}

export function getCountMark(result: Result, counts: Counts): StatusMark {
  return result === 'fail' && counts.fail === 0 ? 'noFailures' : result;
}

/** Returns "11 pass, 2 fail, 11 missing". */
export function describeCounts(counts: Counts): string {
  return listShownResults(counts)
    .map((result) => `${counts[result]} ${result}`)
    .join(', ');
}

export function ResultCounts({ counts, variant = 'labelled' }: ResultCountsProps): ReactElement {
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
