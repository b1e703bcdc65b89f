import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { OnProgress } from '../../domain/progress';
import { useCommandContext } from '../shell/app-context';

export type TaskKind = 'backup' | 'check' | 'restore';

export interface RunningTask {
  kind: TaskKind;
  percent: number;
}

export type RunTask = <Value>(
  kind: TaskKind,
  work: (onProgress: OnProgress) => Promise<Value>,
) => Promise<Value>;

/** Tracks the progress of a long command. While it runs, the screen stays open and lit. */
export function useLongTask(): { task: RunningTask | null; runTask: RunTask } {
  const { services } = useCommandContext();
  const [task, setTask] = useState<RunningTask | null>(null);
  usePreventRemove(task !== null, () => undefined);

  const runTask: RunTask = async (kind, work) => {
    let shownPercent = 0;
    setTask({ kind, percent: 0 });
    services.setKeepAwake(true);
    try {
      return await work((fraction) => {
        const percent = Math.floor(fraction * 100);
        if (percent <= shownPercent) return;
        shownPercent = percent;
        setTask({ kind, percent });
      });
    } finally {
      services.setKeepAwake(false);
      setTask(null);
    }
  };
  return { task, runTask };
}
