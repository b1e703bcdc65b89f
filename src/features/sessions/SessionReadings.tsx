import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListMessage } from '../../components/ListMessage';
import { ReadingFilterBar } from '../../components/readings/ReadingFilterBar';
import { ReadingRow } from '../../components/readings/ReadingRow';
import { ReadingTableHeader } from '../../components/readings/ReadingTableHeader';
import { PinnedTextScale } from '../../components/Text';
import { countResults } from '../../domain/measured-points';
import type { MeasuredPoint } from '../../domain/measured-points';
import { filterMeasuredPoints } from '../../domain/reading-filter';
import type { ReadingFilter } from '../../domain/reading-filter';
import type { SessionView } from '../../storage/session-view';
import { useLayout } from '../../theme/use-layout';
import { useAppNavigation } from '../shell/routes';

/** Returns a renderer of read-only rows, each of which opens its point on the map. */
export function useReadingRenderer(
  { content, comparedById }: SessionView,
  layout: 'compact' | 'wide',
): (measured: MeasuredPoint) => ReactElement {
  const navigation = useAppNavigation();
  const sessionId = content.session.id;
  const openPoint = useCallback(
    (pointId: string) => {
      navigation.navigate('SessionMap', { sessionId, pointId });
    },
    [navigation, sessionId],
  );
  return (measured) => (
    <ReadingRow
      measured={measured}
      baseline={comparedById.get(measured.point.id)}
      layout={layout}
      onPress={openPoint}
    />
  );
}

export function SessionReadings({ view }: { view: SessionView }): ReactElement {
  const isCompact = useLayout().size === 'compact';
  const renderReading = useReadingRenderer(view, isCompact ? 'compact' : 'wide');
  const [filter, setFilter] = useState<ReadingFilter>('all');
  const [searchText, setSearchText] = useState('');
  return (
    <View style={styles.readings}>
      <PinnedTextScale>
        <ReadingFilterBar
          counts={countResults(view.measuredPoints)}
          filter={filter}
          onFilterChange={setFilter}
          searchText={searchText}
          onSearchChange={setSearchText}
        />
      </PinnedTextScale>
      {!isCompact && <ReadingTableHeader />}
      <FlashList
        data={filterMeasuredPoints(view.measuredPoints, filter, searchText)}
        keyExtractor={({ point }) => point.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => renderReading(item)}
        ListEmptyComponent={<ListMessage text="No matching readings" padding={48} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { flex: 1 },
});
