import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { DatabaseBackupIcon, FolderOpenIcon, ShieldCheckIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/use-theme';
import { BackupFileRow } from './BackupFileRow';
import { CheckList } from './CheckList';
import { RestoreOptions } from './RestoreOptions';
import { TaskProgress } from './TaskProgress';
import type { RunningTask } from './use-long-task';
import type { RestoreFlow } from './use-restore';

interface RestoreSectionProps {
  flow: RestoreFlow;
  task: RunningTask | null;
  deviceBoardCount: number;
  onChooseFile: () => void;
}

export function RestoreSection(props: RestoreSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textTertiary" style={styles.heading}>
        Restore
      </Text>
      <RestoreStep {...props} />
    </View>
  );
}

function RestoreStep({
  flow: { state, selectMode },
  task,
  deviceBoardCount,
  onChooseFile,
}: RestoreSectionProps): ReactElement {
  const styles = useStyles();
  const isBusy = task !== null;
  switch (state.step) {
    case 'idle':
    case 'restored':
      return (
        <>
          <Text color="textSecondary">
            Bring back the boards in a backup file, from this device or another. You see what it
            holds before anything changes.
          </Text>
          <Button
            label="Choose a backup file"
            variant={state.step === 'idle' && deviceBoardCount === 0 ? 'primary' : 'secondary'}
            icon={FolderOpenIcon}
            isDisabled={isBusy}
            onPress={onChooseFile}
          />
          <View style={styles.notices}>
            <Notice
              icon={DatabaseBackupIcon}
              title="A new device starts empty"
              message="Your records are only on this device. They are not in its cloud backup, and don’t move to a new device without a backup file."
            />
            <Notice
              icon={ShieldCheckIcon}
              title="Keep backups off this device"
              message="A backup holds every board, test point and session, with their checksums. It is not encrypted."
            />
          </View>
        </>
      );
    case 'checking':
      return (
        <>
          <BackupFileRow {...state.file} createdAt={null} />
          {task && <TaskProgress {...task} />}
        </>
      );
    case 'refused':
      return (
        <>
          <BackupFileRow {...state.file} createdAt={state.backup.createdAt} />
          <CheckList backup={state.backup} />
          <Button
            label="Choose another file"
            isDisabled={isBusy}
            style={styles.retry}
            onPress={onChooseFile}
          />
        </>
      );
    case 'checked':
      return (
        <>
          <BackupFileRow {...state.file} createdAt={state.backup.createdAt} />
          <CheckList backup={state.backup} />
          <RestoreOptions
            backup={state.backup}
            deviceBoardCount={deviceBoardCount}
            mode={state.mode}
            onSelectMode={selectMode}
            isDisabled={isBusy}
          />
        </>
      );
  }
}

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

function Notice({ icon, title, message }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.notice}>
      <Icon icon={icon} size={19} />
      <View style={styles.noticeTexts}>
        <Text font="medium">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 16, paddingHorizontal: 16, paddingVertical: 20 },
  heading: { marginBottom: -6 },
  retry: { marginTop: 8 },
  notices: {
    gap: 16,
    marginTop: 8,
    paddingTop: 24,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  notice: { flexDirection: 'row', gap: 12 },
  noticeTexts: { flex: 1, gap: 2 },
}));
