import { memo, useEffect, useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlatList, ViewToken } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { ListMessage } from '../../components/ListMessage';
import type { TestPoint } from '../../domain/types';
import { PointColumnTitles } from './PointCells';
import { PointRow } from './PointRow';
import { useRowStyles } from './row-metrics';
import type { RowMetrics } from './row-metrics';
import { useStableCallback } from './use-stable-callback';

interface PointListProps {
  points: TestPoint[];
  lockedIds: ReadonlySet<string>;
  metrics: RowMetrics;
  /** The list scrolls to this row when it is out of view. */
  highlightedId?: string;
  /** Defined only during multi-select. */
  checkedDesignators?: ReadonlySet<string>;
  /** Follows the last row, and the list scrolls to it. */
  unsavedRow?: ReactElement;
  emptyMessage: string;
  onPress: (pointId: string) => void;
  /** Without it the rows cannot be reordered. */
  onMoveToIndex?: (pointId: string, toIndex: number) => void;
}

const FULLY_VISIBLE = { itemVisiblePercentThreshold: 99 };

export const PointList = memo(function PointList({
  points,
  lockedIds,
  metrics,
  highlightedId,
  checkedDesignators,
  unsavedRow,
  emptyMessage,
  onPress,
  onMoveToIndex,
}: PointListProps): ReactElement {
  const rowStyles = useRowStyles();
  const listRef = useRef<FlatList<TestPoint>>(null);
  const visibleIdsRef = useRef(new Set<string>());
  // A sideways swipe is left to the navigator's back gesture.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]).failOffsetX([-16, 16]), []);

  const storeVisibleIds = useStableCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    visibleIdsRef.current = new Set(viewableItems.map(({ key }) => key));
  });
  const scrollToTarget = useStableCallback(() => {
    const index = unsavedRow ? points.length : points.findIndex(({ id }) => id === highlightedId);
    if (index === -1 || visibleIdsRef.current.has(points[index]?.id ?? '')) return;
    const offset = Math.max(0, index - 1) * metrics.height;
    // An animated scroll would mount every row on the way.
    listRef.current?.scrollToOffset({ offset, animated: false });
  });
  const hasUnsavedRow = unsavedRow !== undefined;
  useEffect(scrollToTarget, [scrollToTarget, highlightedId, hasUnsavedRow, points.length]);

  return (
    <>
      {metrics.layout === 'table' && (
        <View style={[rowStyles.row, styles.titles]}>
          <View style={rowStyles.leading} />
          <PointColumnTitles />
          <View style={rowStyles.trailing} />
        </View>
      )}
      <ReorderableList
        ref={listRef}
        data={points}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <PointRow
            point={item}
            index={index}
            metrics={metrics}
            isLocked={lockedIds.has(item.id)}
            isHighlighted={item.id === highlightedId}
            isChecked={checkedDesignators?.has(item.refDes)}
            onPress={onPress}
            onMoveToIndex={onMoveToIndex}
          />
        )}
        getItemLayout={(_, index) => ({
          length: metrics.height,
          offset: metrics.height * index,
          index,
        })}
        onReorder={({ from, to }) => {
          const point = points[from];
          if (point) onMoveToIndex?.(point.id, to);
        }}
        panGesture={panGesture}
        onContentSizeChange={hasUnsavedRow ? scrollToTarget : undefined}
        onViewableItemsChanged={storeVisibleIds}
        viewabilityConfig={FULLY_VISIBLE}
        initialNumToRender={16}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListFooterComponent={unsavedRow}
        ListEmptyComponent={hasUnsavedRow ? null : <ListMessage text={emptyMessage} />}
        style={styles.list}
      />
    </>
  );
});

const styles = StyleSheet.create({
  titles: { minHeight: 32 },
  list: { flex: 1 },
});
