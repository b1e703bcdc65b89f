import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/text';
import type { TestPoint } from '../../domain/types';
import type { SessionView } from '../../storage/session-view';
import type { Query } from '../shell/use-query';
import { HistoryChart } from './HistoryChart';
import { getPointHistory } from './point-history';
import type { BoardHistory } from './point-history';

interface HistorySectionProps {
  view: SessionView;
  point: TestPoint;
  query: Query<BoardHistory>;
  chartHeight: number;
}

export function HistorySection(props: HistorySectionProps): ReactElement {
  const { view, point, query, chartHeight } = props;
  const history = query.status === 'ready' ? getPointHistory(query.data, point) : null;
  const entries = history?.entries ?? [];
  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Text role="heading" variant="label" color="textTertiary">
          History
        </Text>
        <Text variant="caption" color="textTertiary">
          {query.status === 'loading' && 'Loading…'}
          {entries.length > 0 && formatCount(entries.length, 'session')}
        </Text>
      </View>
      {query.status === 'loading' && <View style={{ height: chartHeight }} />}
      {query.status === 'error' && (
        <View style={styles.row}>
          <Text role="alert" variant="detail" color="fail" style={styles.message}>
            The history couldn’t be loaded.
          </Text>
          <Button variant="text" label="Retry" onPress={query.retry} />
        </View>
      )}
      {history && entries.length === 0 && (
        <Text variant="detail" color="textTertiary">
          Readings of this point from completed sessions are charted here. There are none to show.
        </Text>
      )}
      {entries.length > 0 && (
        <HistoryChart
          limits={point}
          entries={entries}
          sessionId={view.content.session.id}
          baselineId={getBaselineId(view)}
          height={chartHeight}
        />
      )}
      {history?.caveats.map((caveat) => (
        <Text key={caveat} variant="caption" color="textTertiary">
          {caveat}
        </Text>
      ))}
    </View>
  );
}

function getBaselineId({ baseline, content }: SessionView): string | null {
  if (baseline.kind === 'self') return content.session.id;
  return baseline.kind === 'available' ? baseline.content.session.id : null;
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  message: { flex: 1 },
});
