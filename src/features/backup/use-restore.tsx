import { useState } from 'react';
import { checkBackup, mergeBackup, replaceWithBackup } from '../../commands/restore';
import type { CheckedBackup, RecordCounts, RefusedBackup } from '../../commands/restore';
import { DialogSection } from '../../components/Dialog';
import { ShareIcon } from '../../components/icons';
import { PropertyRow } from '../../components/PropertyRow';
import { formatDateTime } from '../../domain/date-format';
import type { DeviceOverview } from '../../storage/backup-queries';
import { useCommandContext } from '../shell/app-context';
import { CANCEL_BUTTON, useShowDialog } from '../shell/DialogHost';
import { formatBoardsAndSessions } from './backup-text';
import type { RunTask } from './use-long-task';

export type RestoreMode = 'merge' | 'replace';

interface ChosenFile {
  name: string;
  byteCount: number;
}

export type RestoreState =
  | { step: 'idle' }
  | { step: 'checking'; file: ChosenFile }
  | { step: 'refused'; file: ChosenFile; backup: RefusedBackup }
  | { step: 'checked'; file: ChosenFile; backup: CheckedBackup; mode: RestoreMode }
  | { step: 'restored'; mode: RestoreMode; counts: RecordCounts };

/** The asynchronous functions reject on an I/O failure, and leave the state as it was. */
export interface RestoreFlow {
  state: RestoreState;
  chooseFile: () => Promise<void>;
  selectMode: (mode: RestoreMode) => void;
  /** Confirms Replace all, and restores in the selected mode. */
  restoreFile: (device: DeviceOverview) => Promise<void>;
  cancelRestore: () => void;
}

export function useRestore(runTask: RunTask, onBackUpFirst: () => void): RestoreFlow {
  const context = useCommandContext();
  const showDialog = useShowDialog();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });

  async function chooseFile(): Promise<void> {
    const picked = await context.services.files.pickFile();
    if (!picked) return;
    const file = { name: picked.name, byteCount: picked.byteCount };
    setState({ step: 'checking', file });
    try {
      const backup = await runTask('check', (onProgress) =>
        checkBackup(context, picked, onProgress),
      );
      setState(
        backup.kind === 'valid'
          ? { step: 'checked', file, backup, mode: 'merge' }
          : { step: 'refused', file, backup },
      );
    } catch (error) {
      setState(state);
      throw error;
    }
  }

  async function restoreFile(device: DeviceOverview): Promise<void> {
    if (state.step !== 'checked') return;
    const { backup, mode } = state;
    if (mode === 'replace' && device.boardCount > 0) {
      const choice = await confirmReplacement(device, backup);
      if (choice === 'backUpFirst') onBackUpFirst();
      if (choice !== 'replace') return;
    }
    const restore = mode === 'merge' ? mergeBackup : replaceWithBackup;
    const counts = await runTask('restore', (onProgress) =>
      restore(context, backup.contents, onProgress),
    );
    setState({ step: 'restored', mode, counts });
  }

  function confirmReplacement(
    { boardCount, sessionCount, lastBackupAt }: DeviceOverview,
    { contents }: CheckedBackup,
  ): Promise<'backUpFirst' | 'replace' | null> {
    return showDialog({
      title: 'Replace everything on this device?',
      message:
        'Every board is erased with its sessions, adopted ones too. This can’t be undone, so check that you can find your last backup outside the app.',
      content: (
        <DialogSection>
          <PropertyRow
            label="Erases"
            value={formatBoardsAndSessions(boardCount, sessionCount)}
            color="fail"
          />
          <PropertyRow
            label="Restores"
            value={formatBoardsAndSessions(contents.boards.length, contents.sessions.length)}
          />
          <PropertyRow
            label="Last backup made"
            value={lastBackupAt === null ? 'None' : formatDateTime(lastBackupAt)}
          />
        </DialogSection>
      ),
      buttons: [
        { label: 'Back up first', choice: 'backUpFirst', icon: ShareIcon },
        { label: 'Erase and replace', choice: 'replace', variant: 'destructive' },
        CANCEL_BUTTON,
      ],
    });
  }

  return {
    state,
    chooseFile,
    restoreFile,
    selectMode: (mode) => {
      if (state.step === 'checked') setState({ ...state, mode });
    },
    cancelRestore: () => {
      setState({ step: 'idle' });
    },
  };
}
