import { applyEntry } from '../domain/reading-entry';
import type { ReadingEntry } from '../domain/reading-entry';
import { commitChanges } from '../storage/commit-changes';
import { createReadingChanges } from '../storage/session-content';
import { getTimestamp } from './context';
import type { CommandContext } from './context';
import { readDraft } from './read-draft';
import type { DraftRefusal } from './read-draft';

type SaveReadingsResult =
  | { kind: 'ok' }
  | DraftRefusal
  | { kind: 'unknownPoint'; pointId: string }
  | { kind: 'invalid'; pointId: string; message: string };

/** Stores all of `entries` or none. Each replaces the whole reading of its point. */
export function saveReadings(
  context: CommandContext,
  sessionId: string,
  entries: readonly ReadingEntry[],
): Promise<SaveReadingsResult> {
  const { database, services } = context;
  return database.runExclusive(async () => {
    const draft = await readDraft(database, sessionId);
    if (draft.kind !== 'ok') return draft;
    const { session, readings } = draft.content;
    const readingsByPointId = new Map(readings.map((reading) => [reading.testPointId, reading]));

    for (const entry of entries) {
      const { pointId } = entry;
      const point = session.pointSnapshot.find(({ id }) => id === pointId);
      if (!point) return { kind: 'unknownPoint', pointId };
      const reading = readingsByPointId.get(pointId);
      const applied = applyEntry({ point, reading }, entry, services.decimalSeparator, {
        id: reading?.id ?? services.createId(),
        sessionId,
        enteredAt: getTimestamp(context),
      });
      if (applied.kind === 'invalid') return { ...applied, pointId };
      if (applied.reading) readingsByPointId.set(pointId, applied.reading);
      else readingsByPointId.delete(pointId);
    }

    const content = { session, readings: [...readingsByPointId.values()] };
    await commitChanges(database, createReadingChanges(content));
    return { kind: 'ok' };
  });
}
