import { formatCount } from '../../domain/text';
import { CANCEL_BUTTON, useShowDialog } from './DialogHost';

/** Returns a function that asks whether to replace `lockedCount` locked points. */
export function useConfirmReplacement(
  buttonLabel: string,
): (lockedCount: number) => Promise<boolean> {
  const showDialog = useShowDialog();
  return async (lockedCount) => {
    const choice = await showDialog({
      title: `Replace ${formatCount(lockedCount, 'locked point')}?`,
      message:
        'A point in an adopted record can’t be edited, so it is archived and a changed copy replaces it. The record stays as it is.',
      buttons: [{ label: buttonLabel, choice: 'replace', variant: 'primary' }, CANCEL_BUTTON],
    });
    return choice === 'replace';
  };
}
