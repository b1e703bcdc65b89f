import { useCallback, useRef, useState } from 'react';
import { useShowDialog } from './DialogHost';

interface ActionRunner {
  /** Ignores the call while another action runs. If `action` throws, shows `failureTitle`. */
  runAction: (failureTitle: string, action: () => Promise<void>) => void;
  isRunning: boolean;
}

/** Runs the asynchronous work behind a press: one at a time, with I/O failures shown. */
export function useAction(): ActionRunner {
  const showDialog = useShowDialog();
  const [isRunning, setIsRunning] = useState(false);
  // State updates after the render, which is too late for a double tap.
  const isRunningRef = useRef(false);

  const runAction = useCallback(
    (failureTitle: string, action: () => Promise<void>) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsRunning(true);
      void action()
        .catch(() => {
          void showDialog({
            title: failureTitle,
            message: 'Nothing was changed. Check that the device has free storage, then try again.',
          });
        })
        .finally(() => {
          isRunningRef.current = false;
          setIsRunning(false);
        });
    },
    [showDialog],
  );
  return { runAction, isRunning };
}
