import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { WrittenBackup } from '../../commands/backup';
import { Button } from '../../components/Button';
import { CheckIcon, DownloadIcon, ShareIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { formatRelativeDate, formatTime } from '../../domain/date-format';
import { formatCount } from '../../domain/text';
import type { DeviceOverview } from '../../storage/backup-queries';
import { createThemedStyles } from '../../theme/use-theme';
import { useCommandContext } from '../shell/app-context';
import { formatBoardsAndSessions } from './backup-text';
import { BackupFileRow } from './BackupFileRow';
import { TaskProgress } from './TaskProgress';
import type { BackupFlow, CreatedBackup } from './use-backup';
import type { RunningTask } from './use-long-task';

interface BackupSectionProps {
  device: DeviceOverview;
  flow: BackupFlow;
  task: RunningTask | null;
  onBackUp: () => void;
  onSave: (backup: CreatedBackup, file: WrittenBackup) => void;
}

/** The band at the top: what the device holds, and the files of the backup just made. */
export function BackupSection(props: BackupSectionProps): ReactElement {
  const { device, flow, task, onBackUp } = props;
  const styles = useStyles();
  const now = useCommandContext().services.getCurrentTime();
  const { boardCount, sessionCount } = device;
  const isBackingUp = task?.kind === 'backup';
  return (
    <View style={styles.band}>
      <View style={styles.summary}>
        <View accessible style={styles.summaryTexts}>
          <Text font="semiBold">
            {boardCount === 0 ? 'No boards yet' : formatBoardsAndSessions(boardCount, sessionCount)}
          </Text>
          <Text variant="detail" color="textSecondary">
            {describeLastBackup(device, now)}
          </Text>
        </View>
        <Button
          label="Back up all"
          variant="secondary"
          icon={ShareIcon}
          isBusy={isBackingUp}
          isDisabled={task !== null || boardCount === 0}
          onPress={onBackUp}
        />
      </View>
      {isBackingUp && <TaskProgress {...task} />}
      {!isBackingUp && flow.backup && <CreatedFiles {...props} backup={flow.backup} />}
    </View>
  );
}

function describeLastBackup({ boardCount, lastBackupAt }: DeviceOverview, now: Date): string {
  if (boardCount === 0) return 'Nothing to back up';
  if (lastBackupAt === null) return 'Never backed up';
  const date = formatRelativeDate(lastBackupAt, now);
  return `Last backup ${date === 'today' ? `today, ${formatTime(lastBackupAt)}` : date}`;
}

function CreatedFiles({
  backup,
  flow,
  task,
  onSave,
}: BackupSectionProps & { backup: CreatedBackup }): ReactElement {
  const styles = useStyles();
  const { files, createdAt, omittedSessionCount } = backup;
  return (
    <View style={styles.files}>
      {files.length > 1 && (
        <Text variant="detail" color="textSecondary">
          This backup is too large for one file. Keep all {files.length}, and restore each with
          Merge.
        </Text>
      )}
      {omittedSessionCount > 0 && (
        <Text variant="detail" color="fail">
          This backup leaves out {formatCount(omittedSessionCount, 'damaged session')}.
        </Text>
      )}
      {files.map((file) => {
        const isSaved = flow.savedFiles.includes(file);
        return (
          <View key={file.output.name} style={styles.file}>
            <BackupFileRow
              name={file.output.name}
              byteCount={file.byteCount}
              createdAt={createdAt}
            />
            <View style={styles.fileActions}>
              <Button
                label="Share"
                variant="secondary"
                icon={ShareIcon}
                isDisabled={task !== null}
                style={styles.fileAction}
                onPress={() => {
                  flow.shareFile(backup, file);
                }}
              />
              <Button
                label={isSaved ? 'Saved to device' : 'Save to device'}
                variant="secondary"
                icon={isSaved ? CheckIcon : DownloadIcon}
                isDisabled={task !== null}
                style={styles.fileAction}
                onPress={() => {
                  onSave(backup, file);
                }}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: {
    gap: 16,
    padding: 16,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  summaryTexts: { flexGrow: 1, flexBasis: 150 },
  files: { gap: 12, paddingTop: 16, borderTopWidth: 1, borderColor: colors.divider },
  file: { gap: 12 },
  fileActions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  fileAction: { flexGrow: 1 },
}));
