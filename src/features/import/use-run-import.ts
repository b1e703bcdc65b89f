import { importPoints } from '../../commands/import-points';
import type { ImportRequest } from '../../commands/import-points';
import type { LockedPolicy } from '../../commands/points-commit';
import { MAX_ACTIVE_POINT_COUNT } from '../../domain/field-limits';
import { useCommandContext } from '../shell/app-context';
import { useShowDialog } from '../shell/DialogHost';
import { useAction } from '../shell/use-action';
import { useConfirmReplacement } from '../shell/use-confirm-replacement';

interface ImportRunner {
  runImport: (request: ImportRequest) => void;
  isImporting: boolean;
}

export function useRunImport(boardId: string, onImported: () => void): ImportRunner {
  const context = useCommandContext();
  const showDialog = useShowDialog();
  const confirmReplacement = useConfirmReplacement('Replace and import');
  const { runAction, isRunning } = useAction();

  async function showRefusal(message: string): Promise<void> {
    await showDialog({ title: 'Nothing was imported', message });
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
      case 'confirmationRequired':
        if (await confirmReplacement(result.lockedCount)) await submitImport(request, 'replace');
    }
  }

  return {
    runImport: (request) => {
      runAction('The points couldn’t be imported', () => submitImport(request, 'confirm'));
    },
    isImporting: isRunning,
  };
}
