import { useRef, useState } from 'react';
import { createBackup, recordBackupTime } from '../../commands/backup';
import type { BackupResult, DamagedSession, WrittenBackup } from '../../commands/backup';
import { DialogSection } from '../../components/Dialog';
import { formatCount } from '../../domain/text';
import { useCommandContext } from '../shell/app-context';
import { CANCEL_BUTTON, useShowDialog } from '../shell/DialogHost';
import { SessionNames } from './SessionNames';
import type { RunTask } from './use-long-task';

export interface CreatedBackup {
  createdAt: string;
  files: WrittenBackup[];
  omittedSessionCount: number;
}

export interface BackupFlow {
  backup: CreatedBackup | null;
  savedFiles: WrittenBackup[];
  /** Rejects on an I/O failure. */
  backUpAll: () => Promise<void>;
  shareFile: (backup: CreatedBackup, file: WrittenBackup) => void;
  /** Rejects on an I/O failure. */
  saveFile: (backup: CreatedBackup, file: WrittenBackup) => Promise<void>;
}

export function useBackup(runTask: RunTask): BackupFlow {
  const context = useCommandContext();
  const showDialog = useShowDialog();
  const [backup, setBackup] = useState<CreatedBackup | null>(null);
  const [savedFiles, setSavedFiles] = useState<WrittenBackup[]>([]);
  const deliveredFiles = useRef(new WeakSet<WrittenBackup>());

  function writeBackup(omittedIds: string[]): Promise<BackupResult> {
    return runTask('backup', (onProgress) => createBackup(context, onProgress, omittedIds));
  }

  async function backUpAll(): Promise<void> {
    let omittedIds: string[] = [];
    let result = await writeBackup(omittedIds);
    while (result.kind === 'damagedSessions') {
      if (!(await confirmOmission(result.sessions))) return;
      omittedIds = [...omittedIds, ...result.sessions.map(({ id }) => id)];
      result = await writeBackup(omittedIds);
    }
    if (result.kind === 'damagedBoard') {
      await showDialog({
        title: 'This backup would not restore',
        message: `${result.detail} Edit or delete it, then back up again.`,
      });
      return;
    }
    const { createdAt, files } = result;
    const created = { createdAt, files, omittedSessionCount: omittedIds.length };
    setBackup(created);
    if (files[0] && files.length === 1) shareFile(created, files[0]);
  }

  async function confirmOmission(sessions: DamagedSession[]): Promise<boolean> {
    const [possessive, pronoun] = sessions.length === 1 ? ['its', 'it'] : ['their', 'them'];
    const choice = await showDialog({
      title: `${formatCount(sessions.length, 'session')} failed ${possessive} integrity check`,
      message: `A backup with ${pronoun} could not be restored. Everything else can be backed up. Keep your earlier backups, which may hold an intact copy.`,
      content: (
        <DialogSection>
          <SessionNames
            sessions={sessions.map(({ id, title, boardName }) => ({ id, title, note: boardName }))}
          />
        </DialogSection>
      ),
      buttons: [
        { label: `Back up without ${pronoun}`, choice: 'omit', variant: 'primary' },
        CANCEL_BUTTON,
      ],
    });
    return choice === 'omit';
  }

  /** The share sheet's promise may never settle, so nothing waits for it. */
  function shareFile(created: CreatedBackup, file: WrittenBackup): void {
    file.output.share().then(
      () => recordDelivery(created, file),
      () =>
        showDialog({
          title: 'The backup couldn’t be shared',
          message: 'Try again, or choose Save to device.',
        }),
    );
  }

  async function saveFile(created: CreatedBackup, file: WrittenBackup): Promise<void> {
    if ((await file.output.saveToDevice()) === 'cancelled') return;
    setSavedFiles((files) => [...files, file]);
    await recordDelivery(created, file);
  }

  async function recordDelivery(created: CreatedBackup, file: WrittenBackup): Promise<void> {
    deliveredFiles.current.add(file);
    if (!created.files.every((part) => deliveredFiles.current.has(part))) return;
    // The backup itself succeeded. A failure here leaves an older date, which errs on the safe side.
    await recordBackupTime(context, created.createdAt).catch(() => undefined);
  }

  return { backup, savedFiles, backUpAll, shareFile, saveFile };
}
