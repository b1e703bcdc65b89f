import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ArrowDownWideNarrowIcon, ListIcon } from '../../components/icons';
import { BaselineMark } from '../../components/readings/BaselineMark';
import { ToleranceGauge } from '../../components/readings/ToleranceGauge';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { Comparison } from '../../domain/comparison';
import { useAppNavigation } from '../shell/routes';
import { createComparedCells, createRemovedCells } from './comparison-cells';
import { listComparisonItems } from './comparison-sections';
import type { ComparisonItem, SortOrder } from './comparison-sections';
import { ComparisonRow, ComparisonTableHeader } from './ComparisonRow';

interface ComparisonListProps {
  comparison: Comparison;
  sessionId: string;
  baselineId: string;
  layout: 'compact' | 'wide';
  /** Scrolls with the rows. */
  summary?: ReactElement;
}

const SORT_BUTTONS = {
  change: { label: 'Biggest change first', icon: ArrowDownWideNarrowIcon },
  board: { label: 'Measuring order', icon: ListIcon },
};

export function ComparisonList(props: ComparisonListProps): ReactElement {
  const { comparison, sessionId, baselineId, layout, summary } = props;
  const navigation = useAppNavigation();
  const [sortOrder, setSortOrder] = useState<SortOrder>('change');
  const items = useMemo(() => listComparisonItems(comparison, sortOrder), [comparison, sortOrder]);

  function renderItem({ item }: { item: ComparisonItem }): ReactElement {
    if (item.type === 'header') {
      const { title, count, color } = item;
      const gutter = layout === 'wide' ? 20 : 16;
      return <SectionHeader title={title} count={count} color={color} gutter={gutter} />;
    }
    if (item.type === 'removed') {
      return (
        <ComparisonRow
          layout={layout}
          cells={createRemovedCells(item.measured)}
          onPress={() => {
            navigation.push('SessionMap', { sessionId: baselineId, pointId: item.key });
          }}
        />
      );
    }
    const { current, baselineValue } = item.compared;
    return (
      <ComparisonRow
        layout={layout}
        cells={createComparedCells(item.compared)}
        gauge={
          <ToleranceGauge
            limits={current.point}
            measurement={current.reading}
            result={current.result}
            baselineValue={baselineValue}
          />
        }
        onPress={() => {
          navigation.push('SessionMap', { sessionId, pointId: item.key });
        }}
      />
    );
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            {summary}
            <View style={[styles.toolbar, layout === 'wide' && styles.wideToolbar]}>
              <Button
                {...SORT_BUTTONS[sortOrder]}
                variant="text"
                onPress={() => {
                  setSortOrder(sortOrder === 'change' ? 'board' : 'change');
                }}
              />
              <View aria-hidden style={styles.legend}>
                <Text variant="caption" color="textSecondary">
                  ▼ Reading{'  '}
                </Text>
                <BaselineMark />
                <Text variant="caption" color="textSecondary">
                  Baseline{layout === 'wide' && '     Shift = change ÷ tolerance'}
                </Text>
              </View>
            </View>
            {layout === 'wide' && <ComparisonTableHeader />}
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 6,
    paddingRight: 16,
  },
  wideToolbar: { paddingTop: 8, paddingLeft: 10, paddingRight: 20 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: 10, paddingRight: 0 },
});
