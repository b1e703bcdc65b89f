import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { startSession } from '../../commands/sessions';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PencilIcon, PlusIcon } from '../../components/icons';
import { NO_POINTS, NoPointsState } from '../../components/NoPointsState';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../theme/use-layout';
import { useCommandContext } from '../shell/app-context';
import { CANCEL_BUTTON, useShowDialog } from '../shell/DialogHost';
import { QueryScreen } from '../shell/QueryScreen';
import { useAppNavigation, useGoBack } from '../shell/routes';
import type { RouteProps } from '../shell/routes';
import { useAction } from '../shell/use-action';
import { useQuery } from '../shell/use-query';
import { readBoardSessions } from './board-sessions';
import type { BoardSessions } from './board-sessions';
import { BoardPane } from './BoardPane';
import { BoardSummary } from './BoardSummary';
import { SessionTabs } from './SessionTabs';

export function SessionListScreen({ route }: RouteProps<'SessionList'>): ReactElement {
  const { boardId } = route.params;
  const query = useQuery(
    useCallback((database) => readBoardSessions(database, boardId), [boardId]),
  );
  return (
    <QueryScreen title="" query={query}>
      {(data) => <SessionList {...data} />}
    </QueryScreen>
  );
}

function SessionList(data: BoardSessions): ReactElement {
  const { board, pointCount, sessions } = data;
  const boardId = board.id;
  const context = useCommandContext();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const showDialog = useShowDialog();
  const { runAction } = useAction();
  const { size, isLow } = useLayout();
  const hasFooter = size === 'compact' && !isLow;
  const isBlank = pointCount === 0 && sessions.length === 0;

  function openNewPoint(): void {
    navigation.navigate('PointEditor', { boardId, opensNewPoint: true });
  }

  function openImport(): void {
    navigation.navigate('PointImport', { boardId });
  }

  function startCapture(): void {
    runAction('The session couldn’t be started', async () => {
      const result = await startSession(context, boardId);
      if (result.kind === 'ok') navigation.navigate('Capture', { sessionId: result.sessionId });
      if (result.kind !== 'noPoints') return;
      const openScreen = await showDialog({
        ...NO_POINTS,
        buttons: [
          { label: 'Add a test point', choice: openNewPoint, variant: 'primary' },
          { label: 'Import a file', choice: openImport },
          CANCEL_BUTTON,
        ],
      });
      openScreen?.();
    });
  }

  const startButton = !isBlank && (
    <Button label="Start session" icon={PlusIcon} onPress={startCapture} />
  );
  return (
    <Screen
      title={board.name}
      backTitle="Boards"
      onBack={goBack}
      actions={
        <>
          <IconButton
            label="Edit board"
            icon={PencilIcon}
            onPress={() => {
              navigation.navigate('BoardEditor', { boardId });
            }}
          />
          {!hasFooter && startButton}
        </>
      }
      footer={hasFooter && startButton}
    >
      {isBlank ? (
        <NoPointsState onAdd={openNewPoint} onImport={openImport} />
      ) : (
        <View style={size === 'expanded' || isLow ? styles.panes : styles.column}>
          {size === 'expanded' ? <BoardPane {...data} /> : <BoardSummary {...data} />}
          <SessionTabs sessions={sessions} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
