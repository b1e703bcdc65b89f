import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { canCreateBoard } from '../../commands/boards';
import { HeaderAction } from '../../components/HeaderAction';
import { IconButton } from '../../components/IconButton';
import { DatabaseBackupIcon, InfoIcon, PlusIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../theme/use-layout';
import { useRequirePro } from '../pro/use-pro';
import { useCommandContext } from '../shell/app-context';
import { QueryScreen } from '../shell/QueryScreen';
import { useAppNavigation } from '../shell/routes';
import { useAction } from '../shell/use-action';
import { useQuery } from '../shell/use-query';
import { readBoardList } from './board-list';
import type { BoardListData } from './board-list';
import { BoardRow, BoardTableHeader } from './BoardRow';
import { ContinueBand, ContinuePane } from './ContinueMeasuring';
import { FirstRun } from './FirstRun';

export function BoardListScreen(): ReactElement {
  return (
    <QueryScreen title="Boards" query={useQuery(readBoardList)}>
      {(data) => <BoardList {...data} />}
    </QueryScreen>
  );
}

function BoardList({ overviews, drafts }: BoardListData): ReactElement {
  const context = useCommandContext();
  const navigation = useAppNavigation();
  const requirePro = useRequirePro();
  const { runAction } = useAction();
  const { size, hasLargeText } = useLayout();
  const [latestDraft, ...otherDrafts] = drafts;

  function openNewBoard(): void {
    runAction('The board editor couldn’t be opened', async () => {
      if ((await canCreateBoard(context)) || (await requirePro())) {
        navigation.navigate('BoardEditor', {});
      }
    });
  }

  function openBackup(): void {
    navigation.navigate('Backup');
  }

  return (
    <Screen
      title="Boards"
      leadingAction={
        <IconButton
          label="About"
          icon={InfoIcon}
          onPress={() => {
            navigation.navigate('About');
          }}
        />
      }
      actions={
        <>
          <IconButton label="Backup & Restore" icon={DatabaseBackupIcon} onPress={openBackup} />
          <HeaderAction
            label="New board"
            icon={PlusIcon}
            variant="secondary"
            onPress={openNewBoard}
          />
        </>
      }
    >
      {overviews.length === 0 ? (
        <FirstRun onCreate={openNewBoard} onRestore={openBackup} />
      ) : (
        <View style={styles.panes}>
          <View style={styles.list}>
            <FlashList
              data={overviews}
              keyExtractor={({ board }) => board.id}
              // An edited board moves to the top, and should be visible there.
              maintainVisibleContentPosition={{ disabled: true }}
              ListHeaderComponent={
                <>
                  {size !== 'expanded' && latestDraft && <ContinueBand draft={latestDraft} />}
                  {size !== 'compact' && !hasLargeText && (
                    <BoardTableHeader boardCount={overviews.length} />
                  )}
                </>
              }
              renderItem={({ item }) => <BoardRow overview={item} />}
            />
          </View>
          {size === 'expanded' && latestDraft && (
            <ContinuePane
              key={latestDraft.session.id}
              draft={latestDraft}
              otherDrafts={otherDrafts}
            />
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
});
