import { completeSession } from '../../commands/sessions';
import { readSnapshotUpdate, updateSessionPoints } from '../../commands/update-points';
import { describeCounts } from '../../domain/status-labels';
import type { SessionHeader } from '../../domain/types';
import { readSessionContent } from '../../storage/session-content';
import type { CheckedSession } from '../../storage/session-content';
import { useSessionActions } from '../sessions/use-session-actions';
import { useCommandContext } from '../shell/app-context';
import { CANCEL_BUTTON, useShowDialog } from '../shell/DialogHost';
import { useAppNavigation } from '../shell/routes';
import { useAction } from '../shell/use-action';
import type { CaptureEditor } from './capture-editor';
import { getSelectedId, listCurrentPoints } from './capture-state';
import { MissingPointList } from './MissingPointList';
import { SnapshotUpdateSummary } from './SnapshotUpdateSummary';
import { STORAGE_ADVICE, describeUnsavedReadings } from './use-save-on-leave';

interface CaptureActionOptions {
  editor: CaptureEditor;
  session: SessionHeader;
  reload: () => Promise<void>;
  confirmLeaving: () => Promise<boolean>;
  showExportSheet: (content: CheckedSession) => void;
}

export interface CaptureActions {
  isRunning: boolean;
  goBack: () => void;
  /** Past the last point it offers to complete the session. */
  goToNextPoint: () => void;
  markComplete: () => void;
  updatePoints: () => void;
  openExport: () => void;
  openDetails: () => void;
  openCompare: () => void;
  openMap: () => void;
  openPointEditor: () => void;
  deleteDraft: () => void;
}

export function useCaptureActions(options: CaptureActionOptions): CaptureActions {
  const { editor, session, reload, confirmLeaving, showExportSheet } = options;
  const sessionId = session.id;
  const context = useCommandContext();
  const { database } = context;
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const { runAction, isRunning } = useAction();
  const { confirmDeletion } = useSessionActions();

  /** Runs `action` only when the stored session matches the screen. */
  function runWhenSaved(failureTitle: string, action: () => Promise<void>): void {
    if (!editor.checkText()) return;
    runAction(failureTitle, () =>
      editor.runSuspended(async () => {
        if (await editor.autosave.flush()) return action();
        await showDialog({
          title: failureTitle,
          message: `${describeUnsavedReadings(editor.autosave)}. ${STORAGE_ADVICE}`,
        });
      }),
    );
  }

  function completeIfConfirmed(confirm: () => Promise<boolean>): void {
    runWhenSaved('The session couldn’t be completed', async () => {
      if (!(await confirm())) return;
      await completeSession(context, sessionId);
      navigation.replace('SessionDetail', { sessionId });
    });
  }

  async function confirmMissingReadings(): Promise<boolean> {
    const missing = listCurrentPoints(editor.state).filter(({ result }) => result === 'missing');
    if (missing.length === 0) return true;
    const isSingular = missing.length === 1;
    const choice = await showDialog({
      title: isSingular ? '1 reading is missing' : `${missing.length} readings are missing`,
      message: `${isSingular ? 'It' : 'They'} will be recorded as missing. You can reopen the session until it is adopted.`,
      content: <MissingPointList points={missing} />,
      buttons: [
        { label: 'Keep measuring', choice: null, variant: 'primary' },
        { label: 'Complete anyway', choice: 'complete' },
      ],
    });
    return choice === 'complete';
  }

  async function confirmEndOfRun(): Promise<boolean> {
    const { counts } = editor.state;
    if (counts.missing > 0) return confirmMissingReadings();
    const choice = await showDialog({
      title: 'Every point is measured',
      message: `${describeCounts(counts)}. You can reopen the session until it is adopted.`,
      buttons: [
        { label: 'Mark complete', choice: 'complete', variant: 'primary' },
        { label: 'Keep measuring', choice: null },
      ],
    });
    return choice === 'complete';
  }

  async function confirmPointUpdate(): Promise<void> {
    const update = await database.runExclusive(async () => {
      const content = await readSessionContent(database, sessionId);
      return content && readSnapshotUpdate(database, content);
    });
    if (update) {
      const variant = update.dropped.length > 0 ? 'destructive' : 'primary';
      const choice = await showDialog({
        title: 'Update points?',
        message:
          'This draft will use the board’s current test points. Its readings are judged by the current limits.',
        content: <SnapshotUpdateSummary update={update} />,
        buttons: [{ label: 'Update points', choice: 'update', variant }, CANCEL_BUTTON],
      });
      if (choice === null) return;
      await updateSessionPoints(context, sessionId);
    }
    await reload();
  }

  return {
    isRunning,
    goBack: () => {
      runAction('The session couldn’t be closed', async () => {
        if (await confirmLeaving()) navigation.goBack();
      });
    },
    goToNextPoint: () => {
      if (editor.selectNext() === 'finished') completeIfConfirmed(confirmEndOfRun);
    },
    markComplete: () => {
      completeIfConfirmed(confirmMissingReadings);
    },
    updatePoints: () => {
      runWhenSaved('The points couldn’t be updated', confirmPointUpdate);
    },
    openExport: () => {
      runWhenSaved('The session couldn’t be exported', async () => {
        const content = await database.runExclusive(() => readSessionContent(database, sessionId));
        if (content) showExportSheet(content);
      });
    },
    openDetails: () => {
      navigation.navigate('SessionDetailsEditor', { sessionId });
    },
    openCompare: () => {
      navigation.navigate('Compare', { sessionId });
    },
    openMap: () => {
      navigation.navigate('SessionMap', { sessionId, pointId: getSelectedId(editor.state) });
    },
    openPointEditor: () => {
      navigation.navigate('PointEditor', { boardId: session.boardId });
    },
    deleteDraft: () => {
      confirmDeletion(session, () => {
        editor.dropInvalidText();
        editor.autosave.discard();
        navigation.goBack();
      });
    },
  };
}
