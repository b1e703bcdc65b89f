import type { LucideIcon } from 'lucide-react-native';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CoverableView } from '../../components/CoverableView';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { FileInputIcon, PlusIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useHardwareBack } from '../../components/use-hardware-back';
import { useLayout } from '../../theme/use-layout';
import { QueryScreen } from '../shell/QueryScreen';
import { useAppNavigation } from '../shell/routes';
import type { RouteProps } from '../shell/routes';
import { useQuery } from '../shell/use-query';
import { readEditorData } from './editor-data';
import type { EditorData } from './editor-data';
import { useEditorLayout } from './editor-layout';
import { MapPane } from './MapPane';
import { NoPointsState } from './NoPointsState';
import { describeCapacity } from './point-messages';
import { PointDetails } from './PointDetails';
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
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const editor = useEditorState(data, opensNewPoint);
  const actions = usePointActions(data, editor);
  const { mode, point, draft, closePanel } = editor;
  const layout = useEditorLayout(board, mode.kind === 'form' || mode.kind === 'detail');
  const { isCompact, isSideBySide } = layout;

  const coveringDraft = isCompact ? draft : undefined;
  const sheetPoint = isCompact && mode.kind === 'detail' ? point : undefined;
  // On a phone the list needs the map's room while the user searches or selects.
  const needsListRoom = isCompact && !isSideBySide && (isKeyboardVisible || mode.kind === 'select');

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
      onBack: () => {
        navigation.goBack();
      },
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
            actions.remove(selectedPoints);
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
      <CoverableView isCovered={Boolean(coveringDraft ?? sheetPoint)}>
        <Screen {...screenProps}>
          {points.length === 0 && !draft ? (
            <NoPointsState onAdd={actions.openNewPoint} onImport={openImport} />
          ) : (
            <View style={[styles.fill, isSideBySide && styles.sideBySide]}>
              {!coveringDraft && !needsListRoom && (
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
      {coveringDraft && (
        <PointFormScreen
          data={data}
          editor={editor}
          actions={actions}
          draft={coveringDraft}
          mapHeight={layout.formMapHeight}
        />
      )}
      {sheetPoint && (
        <Sheet
          title={sheetPoint.refDes}
          subtitle={sheetPoint.signalName || undefined}
          onClose={closePanel}
        >
          <PointDetails data={data} point={sheetPoint} actions={actions} />
        </Sheet>
      )}
    </>
  );
}

function HeaderAction(props: {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}): ReactElement {
  const isCompact = useLayout().size === 'compact';
  return isCompact ? <IconButton {...props} /> : <Button variant="text" {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse' },
});
