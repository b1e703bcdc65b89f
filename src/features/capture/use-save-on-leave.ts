import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Alert, AppState } from 'react-native';
import { useStore } from 'zustand';
import { formatCount } from '../../domain/text';
import { useShowDialog } from '../shell/DialogHost';
import { useAppNavigation } from '../shell/routes';
import type { Autosave } from './autosave';
import type { CaptureEditor } from './capture-editor';
import { describeKeptReading } from './capture-state';
import { hasReportableError } from './point-edit';

export const STORAGE_ADVICE = 'Check that the device has free storage, then retry.';

export function describeUnsavedReadings(autosave: Autosave): string {
  return `${formatCount(autosave.listPendingEntries().length, 'reading')} couldn’t be saved`;
}

/**
 * Flushes whenever the screen or the app goes away, and asks before anything typed is lost.
 * Returns the check for the Back button, which resolves to whether the screen may close.
 */
export function useSaveOnLeave(editor: CaptureEditor): () => Promise<boolean> {
  const { autosave } = editor;
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();

  useFocusEffect(useCallback(() => () => void autosave.flush(), [autosave]));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void autosave.flush();
    });
    return () => {
      subscription.remove();
      void flushAfterUnmount(autosave);
    };
  }, [autosave]);

  async function confirmLeaving(): Promise<boolean> {
    const { edit } = editor.state;
    if (edit && hasReportableError(edit)) {
      const choice = await showDialog({
        title: 'Leave without this reading?',
        message: describeKeptReading(edit),
        buttons: [
          { label: 'Keep editing', choice: null, variant: 'primary' },
          { label: 'Leave', choice: 'leave' },
        ],
      });
      if (choice === null) return false;
      editor.dropInvalidText();
    }
    while (!(await autosave.flush())) {
      const choice = await showDialog({
        title: describeUnsavedReadings(autosave),
        message: `What is not saved will be lost if you leave. ${STORAGE_ADVICE}`,
        buttons: [
          { label: 'Retry', choice: 'retry', variant: 'primary' },
          { label: 'Stay here', choice: null },
          { label: 'Discard and leave', choice: 'discard', variant: 'destructive' },
        ],
      });
      if (choice === null) return false;
      if (choice === 'discard') autosave.discard();
    }
    return true;
  }

  // An ordinary pending write does not prevent removal: that would render the navigator on each key.
  const needsConfirmation = useStore(
    editor.store,
    ({ saveStatus, edit }) =>
      saveStatus === 'failed' || (edit !== null && hasReportableError(edit)),
  );
  usePreventRemove(needsConfirmation, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
  return confirmLeaving;
}

/** A back gesture can close the screen, and its dialogs with it, before the last write fails. */
async function flushAfterUnmount(autosave: Autosave): Promise<void> {
  if (await autosave.flush()) return;
  Alert.alert(describeUnsavedReadings(autosave), STORAGE_ADVICE, [
    { text: 'Discard', style: 'destructive' },
    { text: 'Retry', isPreferred: true, onPress: () => void flushAfterUnmount(autosave) },
  ]);
}
