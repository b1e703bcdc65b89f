import { FlashList } from '@shopify/flash-list';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { ListMessage } from '../../components/ListMessage';
import { ReadingRow } from '../../components/readings/ReadingRow';
import type { ComparedPoint } from '../../domain/comparison';
import { matchesFilter, matchesSearch } from '../../domain/reading-filter';
import type { CaptureEditor } from './capture-editor';
import { getMeasuredPoint, getSelectedId } from './capture-state';
import type { CaptureState } from './capture-state';

interface CaptureListProps {
  editor: CaptureEditor;
  comparedById: ReadonlyMap<string, ComparedPoint>;
  layout: 'compact' | 'wide';
  onSelect: (pointId: string) => void;
}

/** The items are ids. Each row subscribes to its own point, so a key press renders one row. */
export function CaptureList({
  editor,
  comparedById,
  layout,
  onSelect,
}: CaptureListProps): ReactElement {
  const listRef = useRef<FlashListRef<string>>(null);
  const isLoadedRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const visibleIds = useStore(editor.store, (state) => state.visibleIds);
  const selectedId = useStore(editor.store, getSelectedId);
  const footerText = useStore(editor.store, getFooterText);

  const revealSelection = useCallback(
    (animated: boolean) => {
      const list = listRef.current;
      const index = visibleIds.indexOf(selectedId ?? '');
      if (!list || !isLoadedRef.current || index === -1) return;
      // The first and last visible rows may be partly hidden.
      const { startIndex, endIndex } = list.computeVisibleIndices();
      if (index > startIndex && index < endIndex) return;
      void list.scrollToIndex({ index, animated, viewPosition: 0.5 });
    },
    [visibleIds, selectedId],
  );
  useEffect(() => {
    revealSelection(!isMotionReduced);
  }, [revealSelection, isMotionReduced]);

  const renderItem = useCallback<ListRenderItem<string>>(
    ({ item: pointId }) => (
      <CaptureRow
        editor={editor}
        pointId={pointId}
        baseline={comparedById.get(pointId)}
        layout={layout}
        onPress={onSelect}
      />
    ),
    [editor, comparedById, layout, onSelect],
  );

  return (
    <View
      style={styles.list}
      onLayout={() => {
        revealSelection(false);
      }}
    >
      <FlashList
        ref={listRef}
        data={visibleIds}
        renderItem={renderItem}
        keyExtractor={(pointId) => pointId}
        keyboardShouldPersistTaps="always"
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() => {
          isLoadedRef.current = true;
          revealSelection(false);
        }}
        ListFooterComponent={footerText === null ? null : <ListMessage text={footerText} />}
      />
    </View>
  );
}

/** The selected point is always listed, so a single row may be a match or only the selection. */
function getFooterText({ visibleIds, filter, searchText, edit }: CaptureState): string | null {
  if (visibleIds.length > 1 || !edit) return null;
  const readings = filter === 'all' ? 'readings' : `${filter} readings`;
  if (!matchesSearch(edit.measured.point, searchText)) return `No matching ${readings}`;
  if (filter === 'all') return null;
  return matchesFilter(edit.measured, filter) ? `No other ${readings}` : `No ${readings}`;
}

interface CaptureRowProps extends Pick<CaptureListProps, 'editor' | 'layout'> {
  pointId: string;
  baseline: ComparedPoint | undefined;
  onPress: (pointId: string) => void;
}

function CaptureRow({ editor, pointId, ...rowProps }: CaptureRowProps): ReactElement | null {
  const measured = useStore(editor.store, (state) => getMeasuredPoint(state, pointId));
  const isSelected = useStore(editor.store, (state) => getSelectedId(state) === pointId);
  if (!measured) return null;
  return <ReadingRow {...rowProps} measured={measured} isSelected={isSelected} isEditable />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
