import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CoverableView } from '../../components/CoverableView';
import { Button } from '../../components/Button';
import { HeaderAction } from '../../components/HeaderAction';
import { FileInputIcon, PlusIcon } from '../../components/icons';
import { NoPointsState } from '../../components/NoPointsState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useHardwareBack } from '../../components/use-hardware-back';
import { QueryScreen } from '../shell/QueryScreen';
import { useAppNavigation, useGoBack } from '../shell/routes';
import type { RouteProps } from '../shell/routes';
import { useQuery } from '../shell/use-query';
import { readEditorData } from './editor-data';
import type { EditorData } from './editor-data';
import { useEditorLayout } from './editor-layout';
import { MapPane } from './MapPane';
import { describeCapacity } from './point-messages';
import { ReadOnlyPoint } from './ReadOnlyPoint';
import { PointFormScreen } from './PointFormScreen';
import { PointListPane } from './PointListPane';
import { SelectionButtons } from './SelectionButtons';
import { useEditorState } from './use-editor-state';
import { usePointActions } from './use-point-actions';

interface PointEditorProps {
  data: EditorData;
  opensNewPoint: boolean;
}

const TITLE = 'Test points';

export function PointEditorScreen({ route }: RouteProps<'PointEditor'>): ReactElement {
  const { boardId, opensNewPoint = false } = route.params;
  const query = useQuery(useCallback((database) => readEditorData(database, boardId), [boardId]));
  return (
    <QueryScreen title={TITLE} query={query}>
      {(data) => <PointEditor data={data} opensNewPoint={opensNewPoint} />}
    </QueryScreen>
  );
}

function PointEditor({ data, opensNewPoint }: PointEditorProps): ReactElement {
  const { board, points, activePoints } = data;
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const editor = useEditorState(data, opensNewPoint);
  const actions = usePointActions(data, editor);
  const { mode, point, openForm, closePanel } = editor;
  const layout = useEditorLayout(board, mode.kind === 'form' || mode.kind === 'detail');
  const { isCompact, isSideBySide } = layout;

  const coveringForm = isCompact ? openForm : undefined;
  const sheetPoint = isCompact && mode.kind === 'detail' ? point : undefined;
  // On a phone the list needs the map's height while the user searches or selects.
  const isMapHidden = isCompact && !isSideBySide && (isKeyboardVisible || mode.kind === 'select');

  function openImport(): void {
    editor.requestMode({ kind: 'browse' }, () => {
      navigation.navigate('PointImport', { boardId: board.id });
    });
  }

  function createBrowsingScreenProps(): Omit<ScreenProps, 'children'> {
    const count = describeCapacity(activePoints.length);
    return {
      title: TITLE,
      subtitle: isCompact ? count : `${board.name} · ${count}`,
      backTitle: board.name,
      onBack: goBack,
      actions: (
        <>
          <HeaderAction label="Import" icon={FileInputIcon} onPress={openImport} />
          <HeaderAction label="Add point" icon={PlusIcon} onPress={actions.openNewPoint} />
        </>
      ),
    };
  }

  function createSelectingScreenProps(
    designators: ReadonlySet<string>,
  ): Omit<ScreenProps, 'children'> {
    const selectedPoints = activePoints.filter(({ refDes }) => designators.has(refDes));
    const pointIds = selectedPoints.map(({ id }) => id);
    return {
      title: pointIds.length === 0 ? 'Select points' : `${pointIds.length} selected`,
      actions: <Button variant="text" label="Done" onPress={closePanel} />,
      footer: (
        <SelectionButtons
          isDisabled={pointIds.length === 0}
          onEdit={(kind) => {
            navigation.navigate('PointBulkEditor', { boardId: board.id, pointIds, kind });
          }}
          onRemove={() => {
            actions.requestRemoval(selectedPoints);
          }}
        />
      ),
    };
  }

  const screenProps =
    mode.kind === 'select'
      ? createSelectingScreenProps(mode.designators)
      : createBrowsingScreenProps();
  useHardwareBack(mode.kind === 'browse' ? undefined : closePanel);
  return (
    <>
      <CoverableView isCovered={Boolean(coveringForm ?? sheetPoint)}>
        <Screen {...screenProps}>
          {points.length === 0 && !openForm ? (
            <NoPointsState onAdd={actions.openNewPoint} onImport={openImport} />
          ) : (
            <View style={[styles.fill, isSideBySide && styles.sideBySide]}>
              {!coveringForm && !isMapHidden && (
                <MapPane data={data} editor={editor} actions={actions} layout={layout} />
              )}
              <View style={isSideBySide ? { width: layout.listWidth } : styles.fill}>
                <PointListPane
                  data={data}
                  editor={editor}
                  width={layout.listWidth}
                  onPressPoint={actions.openPoint}
                />
              </View>
            </View>
          )}
        </Screen>
      </CoverableView>
      {coveringForm && (
        <PointFormScreen
          data={data}
          editor={editor}
          actions={actions}
          openForm={coveringForm}
          mapHeight={layout.formMapHeight}
        />
      )}
      {sheetPoint && (
        <Sheet
          title={sheetPoint.refDes}
          subtitle={sheetPoint.signalName || undefined}
          onClose={closePanel}
        >
          <ReadOnlyPoint data={data} point={sheetPoint} actions={actions} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse' },
});
