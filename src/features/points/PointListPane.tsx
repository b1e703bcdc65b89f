import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { LockIcon } from '../../components/icons';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { PinnedTextScale } from '../../components/Text';
import { matchesSearch } from '../../domain/reading-filter';
import { createThemedStyles } from '../../theme/use-theme';
import { UnsavedPointRow } from './UnsavedPointRow';
import type { EditorData } from './editor-data';
import { Note } from './Note';
import { PointList } from './PointList';
import { useRowMetrics } from './row-metrics';
import type { EditorState } from './use-editor-state';
import { usePointOrder } from './use-point-order';

interface PointListPaneProps {
  data: EditorData;
  editor: EditorState;
  width: number;
  onPressPoint: (pointId: string) => void;
}

/** The list, with its search, its Active and Archived tabs, and the controls of multi-select. */
export function PointListPane({
  data,
  editor,
  width,
  onPressPoint,
}: PointListPaneProps): ReactElement {
  const { activePoints, archivedPoints, lockedIds } = data;
  const { mode, openForm, form } = editor;
  const styles = useStyles();
  const metrics = useRowMetrics(width);
  const [searchText, setSearchText] = useState('');
  const [tab, setTab] = useState<'active' | 'archived'>('active');
  const { orderedPoints, moveToIndex } = usePointOrder(activePoints);

  const checkedDesignators = mode.kind === 'select' ? mode.designators : undefined;
  const hasTabs = archivedPoints.length > 0 && mode.kind !== 'select' && mode.kind !== 'place';
  const isArchiveShown = hasTabs && !openForm && tab === 'archived';
  const tabPoints = isArchiveShown ? archivedPoints : orderedPoints;
  const shownPoints = useMemo(
    () => tabPoints.filter((point) => matchesSearch(point, searchText)),
    [tabPoints, searchText],
  );
  const canReorder = !isArchiveShown && !checkedDesignators && searchText === '';
  const isAdding = openForm?.intent === 'add';
  const unsavedRow = useMemo(
    () => (isAdding ? <UnsavedPointRow control={form.control} metrics={metrics} /> : undefined),
    [isAdding, form.control, metrics],
  );
  if (tab === 'archived' && !isArchiveShown) setTab('active');

  const areAllChecked = shownPoints.every(({ refDes }) => checkedDesignators?.has(refDes));
  function toggleShownPoints(): void {
    const designators = new Set(checkedDesignators);
    for (const { refDes } of shownPoints) {
      if (areAllChecked) designators.delete(refDes);
      else designators.add(refDes);
    }
    editor.setMode({ kind: 'select', designators });
  }

  return (
    <View style={styles.pane}>
      <PinnedTextScale>
        <View style={styles.controls}>
          <View style={styles.toolbar}>
            <SearchField value={searchText} onChange={setSearchText} />
            {checkedDesignators ? (
              <Button
                variant="text"
                label={areAllChecked && shownPoints.length > 0 ? 'Deselect all' : 'Select all'}
                isDisabled={shownPoints.length === 0}
                onPress={toggleShownPoints}
              />
            ) : (
              <Button
                variant="text"
                label="Select"
                isDisabled={isArchiveShown || activePoints.length === 0}
                onPress={() => {
                  editor.requestMode({ kind: 'select', designators: new Set() });
                }}
              />
            )}
          </View>
          {hasTabs && (
            <View style={styles.tabs}>
              <SegmentedControl
                segments={[
                  { value: 'active', label: 'Active', count: activePoints.length },
                  { value: 'archived', label: 'Archived', count: archivedPoints.length },
                ]}
                value={tab}
                onChange={(nextTab) => {
                  editor.requestMode({ kind: 'browse' }, () => {
                    setTab(nextTab);
                  });
                }}
              />
            </View>
          )}
        </View>
      </PinnedTextScale>
      {metrics.layout === 'table' && activePoints.some(({ id }) => lockedIds.has(id)) && (
        <View style={styles.lockNote}>
          <Note
            icon={LockIcon}
            text="Points in an adopted record are locked. Duplicate one to change it."
          />
        </View>
      )}
      <PointList
        points={shownPoints}
        lockedIds={lockedIds}
        metrics={metrics}
        highlightedId={mode.pointId}
        checkedDesignators={checkedDesignators}
        unsavedRow={unsavedRow}
        emptyMessage={searchText === '' ? 'No active points' : 'No point matches this search'}
        onPress={onPressPoint}
        onMoveToIndex={canReorder ? moveToIndex : undefined}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: { flex: 1, overflow: 'hidden' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 6,
  },
  tabs: { paddingHorizontal: 16, paddingBottom: 6 },
  controls: { borderBottomWidth: 1, borderColor: colors.divider },
  lockNote: {
    paddingHorizontal: 16,
    paddingVertical: 9,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
