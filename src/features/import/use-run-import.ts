import { importPoints } from '../../commands/import-points';
import type { ImportRequest } from '../../commands/import-points';
import type { LockedPolicy } from '../../commands/points-commit';
import { MAX_ACTIVE_POINT_COUNT } from '../../domain/field-limits';
import { formatCount } from '../../domain/text';
import { useCommandContext } from '../shell/app-context';
import { CANCEL_BUTTON, OK_BUTTON, useShowDialog } from '../shell/DialogHost';
import { useAction } from '../shell/use-action';

interface ImportRunner {
  runImport: (request: ImportRequest) => void;
  isImporting: boolean;
}

export function useRunImport(boardId: string, onImported: () => void): ImportRunner {
  const context = useCommandContext();
  const showDialog = useShowDialog();
  const { runAction, isRunning } = useAction();

  async function showRefusal(message: string): Promise<void> {
    await showDialog({ title: 'Nothing was imported', message, buttons: [OK_BUTTON] });
  }

  async function submitImport(request: ImportRequest, lockedPolicy: LockedPolicy): Promise<void> {
    const result = await importPoints(context, boardId, request, lockedPolicy);
    switch (result.kind) {
      case 'ok':
        onImported();
        return;
      case 'notFound':
        return showRefusal('The board is no longer on this device.');
      case 'tooManyPoints':
        return showRefusal(`A board holds at most ${MAX_ACTIVE_POINT_COUNT} points.`);
      case 'invalid':
        return showRefusal(`${result.refDes}: ${result.message}`);
      case 'confirmationRequired': {
        const choice = await showDialog({
          title: `Replace ${formatCount(result.lockedCount, 'locked point')}?`,
          message:
            'A point in an adopted record can’t be edited, so it is archived and a changed copy replaces it. The record stays as it is.',
          buttons: [
            { label: 'Replace and import', choice: 'replace', variant: 'primary' },
            CANCEL_BUTTON,
          ],
        });
        if (choice) await submitImport(request, choice);
      }
    }
  }

  return {
    runImport: (request) => {
      runAction('The points couldn’t be imported', () => submitImport(request, 'confirm'));
    },
    isImporting: isRunning,
  };
}
