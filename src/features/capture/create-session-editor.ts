import { getTimestamp } from '../../commands/context';
import type { CommandContext } from '../../commands/context';
import { saveReadings } from '../../commands/readings';
import { CaptureEditor } from './capture-editor';

/** Returns an editor whose autosave writes to the stored session. */
export function createSessionEditor(context: CommandContext, sessionId: string): CaptureEditor {
  return new CaptureEditor(context.services.decimalSeparator, async (entries) => {
    const { kind } = await saveReadings(context, sessionId, entries);
    if (kind !== 'ok') throw new Error(`saveReadings refused session ${sessionId}: ${kind}`);
    return getTimestamp(context);
  });
}
