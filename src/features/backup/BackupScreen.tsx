import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonStack } from '../../components/ButtonStack';
import { Screen } from '../../components/Screen';
import { readDeviceOverview } from '../../storage/backup-queries';
import type { DeviceOverview } from '../../storage/backup-queries';
import { QueryScreen } from '../shell/QueryScreen';
import { useGoBack } from '../shell/routes';
import type { RouteProps } from '../shell/routes';
import { useAction } from '../shell/use-action';
import { useQuery } from '../shell/use-query';
import { describeProblem, formatRecordCounts } from './backup-text';
import { BackupSection } from './BackupSection';
import { RestoreSection } from './RestoreSection';
import { TaskProgress } from './TaskProgress';
import { useBackup } from './use-backup';
import { useLongTask } from './use-long-task';
import { useRestore } from './use-restore';
import type { RestoreState } from './use-restore';

const TITLE = 'Backup & Restore';

/** The flows live above `QueryScreen`, so a failed reload cannot discard a running restore. */
export function BackupScreen({ navigation }: RouteProps<'Backup'>): ReactElement {
  const goBack = useGoBack();
  const query = useQuery(readDeviceOverview);
  const { runAction: runBackupAction } = useAction();
  const { runAction: runRestoreAction } = useAction();
  const { task, runTask } = useLongTask();
  const backupFlow = useBackup(runTask);
  const restoreFlow = useRestore(runTask, backUpAll);
  const { state } = restoreFlow;
  const scrollView = useRef<ScrollView>(null);

  // A backup's progress and a restore's outcome appear at the top.
  const isBackingUp = task?.kind === 'backup';
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [isBackingUp, state.step]);

  function backUpAll(): void {
    runBackupAction('The backup couldn’t be made', backupFlow.backUpAll);
  }

  function renderFooter(device: DeviceOverview): ReactElement | null {
    if (state.step === 'restored') {
      return (
        <Button
          label="Go to boards"
          isDisabled={task !== null}
          onPress={() => {
            navigation.popToTop();
          }}
        />
      );
    }
    if (state.step !== 'checked') return null;
    const isMerge = state.mode === 'merge';
    return (
      <>
        {task?.kind === 'restore' && <TaskProgress {...task} />}
        <ButtonStack>
          <Button
            label={isMerge ? 'Merge backup' : 'Replace all'}
            variant={isMerge || device.boardCount === 0 ? 'primary' : 'destructive'}
            isBusy={task?.kind === 'restore'}
            isDisabled={task !== null}
            onPress={() => {
              runRestoreAction('The backup couldn’t be restored', () =>
                restoreFlow.restoreFile(device),
              );
            }}
          />
          {task?.kind !== 'restore' && (
            <Button
              label="Cancel"
              variant="text"
              isDisabled={task !== null}
              onPress={restoreFlow.cancelRestore}
            />
          )}
        </ButtonStack>
      </>
    );
  }

  return (
    <QueryScreen title={TITLE} frame="panel" query={query}>
      {(device) => (
        <Screen
          title={TITLE}
          frame="panel"
          onBack={task ? undefined : goBack}
          footer={renderFooter(device)}
        >
          <ScrollView ref={scrollView}>
            <BackupSection
              device={device}
              flow={backupFlow}
              task={task}
              onBackUp={backUpAll}
              onSave={(backup, file) => {
                runBackupAction('The backup couldn’t be saved', () =>
                  backupFlow.saveFile(backup, file),
                );
              }}
            />
            <OutcomeBanner state={state} />
            <RestoreSection
              flow={restoreFlow}
              task={task}
              deviceBoardCount={device.boardCount}
              onChooseFile={() => {
                runRestoreAction('The file couldn’t be read', restoreFlow.chooseFile);
              }}
            />
          </ScrollView>
        </Screen>
      )}
    </QueryScreen>
  );
}

function OutcomeBanner({ state }: { state: RestoreState }): ReactElement | null {
  if (state.step === 'refused') {
    const message = `${describeProblem(state.backup.problem)} Nothing on this device was changed.`;
    return <Banner title="This backup can’t be restored" message={message} />;
  }
  if (state.step !== 'restored') return null;
  const records = formatRecordCounts(state.counts);
  if (state.mode === 'replace') {
    const message = `This device now holds ${records || 'no boards'}.`;
    return <Banner tone="success" title="Backup restored" message={message} />;
  }
  const message = records ? `Added ${records}.` : 'Everything in it was already on this device.';
  return <Banner tone="success" title="Backup merged" message={message} />;
}
