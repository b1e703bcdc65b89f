import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useShowDialog } from './DialogHost';
import { useAppNavigation } from './routes';

interface DiscardGuard {
  /** Resolves to true when there is nothing to lose or the user agrees to lose it. */
  confirmDiscard: () => Promise<boolean>;
  /** Call it after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before any navigation removes a screen whose form has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const isLeavingAllowed = useRef(false);

  const confirmDiscard = useCallback(async () => {
    if (!hasChanges || isLeavingAllowed.current) return true;
    const choice = await showDialog({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      buttons: [
        { label: 'Keep editing', choice: null, variant: 'primary' },
        { label: 'Discard', choice: 'discard' },
      ],
    });
    return choice === 'discard';
  }, [hasChanges, showDialog]);

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
  return { confirmDiscard, allowLeaving };
}
