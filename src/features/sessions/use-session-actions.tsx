import {
  adoptSession,
  archiveSession,
  cloneSession,
  deleteSession,
  reopenSession,
  unarchiveSession,
} from '../../commands/sessions';
import { ArchiveIcon, ShieldCheckIcon } from '../../components/icons';
import { isSealed } from '../../domain/checksum';
import type { ResultCounts } from '../../domain/measured-points';
import { isFinished } from '../../domain/session-states';
import type { SessionHeader } from '../../domain/types';
import { readBaselineHeaders } from '../../storage/queries';
import { countProtectingReferences } from '../../storage/references';
import { useRunWithPro } from '../pro/use-pro';
import { useCommandContext } from '../shell/app-context';
import { CANCEL_BUTTON, useShowDialog } from '../shell/DialogHost';
import { useAppNavigation } from '../shell/routes';
import { describeReferences } from '../shell/session-messages';
import { useAction } from '../shell/use-action';
import { AdoptionSummary } from './AdoptionSummary';

export interface SessionActions {
  confirmAdoption: (session: SessionHeader, counts: ResultCounts) => void;
  /** Replaces the current screen with Capture. */
  reopenDraft: (session: SessionHeader) => void;
  /** Opens the new draft in Capture. */
  cloneToDraft: (session: SessionHeader) => void;
  toggleArchived: (session: SessionHeader) => void;
  confirmDeletion: (session: SessionHeader, onDeleted?: () => void) => void;
}

/** The session commands with their confirmations and refusals, for every screen that offers them. */
export function useSessionActions(): SessionActions {
  const context = useCommandContext();
  const { database } = context;
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const runWithPro = useRunWithPro();
  const { runAction } = useAction();

  function confirmAdoption(session: SessionHeader, counts: ResultCounts): void {
    runAction('The session couldn’t be adopted', async () => {
      const [baseline] = await database.runExclusive(() =>
        readBaselineHeaders(database, session.boardId),
      );
      const choice = await showDialog({
        title: 'Adopt as baseline?',
        message:
          'The readings are frozen and sealed with a checksum. This session can never be edited again.',
        content: <AdoptionSummary session={session} baseline={baseline} counts={counts} />,
        buttons: [
          { label: 'Adopt and seal', choice: 'adopt', variant: 'primary', icon: ShieldCheckIcon },
          CANCEL_BUTTON,
        ],
      });
      if (choice === 'adopt') await adoptSession(context, session.id);
    });
  }

  function reopenDraft({ id }: SessionHeader): void {
    runAction('The session couldn’t be reopened', async () => {
      const result = await reopenSession(context, id);
      if (result.kind === 'ok') navigation.replace('Capture', { sessionId: id });
    });
  }

  function cloneToDraft({ id }: SessionHeader): void {
    runAction('The session couldn’t be cloned', async () => {
      const result = await runWithPro(() => cloneSession(context, id));
      if (result.kind === 'ok') navigation.navigate('Capture', { sessionId: result.sessionId });
      if (result.kind === 'integrityFailed') {
        await showDialog({
          title: 'Record integrity failed',
          message: 'The stored record has been changed or damaged, so it can’t be cloned.',
          buttons: undefined,
        });
      }
    });
  }

  function toggleArchived({ id, state }: SessionHeader): void {
    runAction('The session couldn’t be moved', async () => {
      await (state === 'archived' ? unarchiveSession(context, id) : archiveSession(context, id));
    });
  }

  function confirmDeletion(session: SessionHeader, onDeleted?: () => void): void {
    runAction('The session couldn’t be deleted', async () => {
      const referenceCount = await database.runExclusive(() =>
        countProtectingReferences(database, session),
      );
      if (referenceCount > 0) return offerArchiving(session, referenceCount);
      const choice = await showDialog({
        title: `Delete “${session.title}”?`,
        message: describeDeletion(session),
        buttons: [
          { label: 'Delete session', choice: 'delete', variant: 'destructive' },
          CANCEL_BUTTON,
        ],
      });
      if (choice !== 'delete') return;
      const result = await deleteSession(context, session.id);
      if (result.kind === 'referenced') return offerArchiving(session, result.referenceCount);
      onDeleted?.();
    });
  }

  async function offerArchiving(session: SessionHeader, referenceCount: number): Promise<void> {
    const choice = await showDialog({
      title: 'This record can’t be deleted',
      message: `${describeReferences(referenceCount)} — archive instead`,
      buttons: isFinished(session)
        ? [
            { label: 'Archive', choice: 'archive', variant: 'primary', icon: ArchiveIcon },
            CANCEL_BUTTON,
          ]
        : undefined,
    });
    if (choice === 'archive') await archiveSession(context, session.id);
  }

  return { confirmAdoption, reopenDraft, cloneToDraft, toggleArchived, confirmDeletion };
}

function describeDeletion(session: SessionHeader): string {
  const record = isSealed(session) ? 'This sealed record' : 'This session';
  const baselineNotice = session.isBaseline ? ' The board will have no baseline.' : '';
  return `${record} and its readings will be erased from this device.${baselineNotice} This can’t be undone.`;
}
