import type { ReadingEntry } from '../../domain/reading-entry';
import { TaskQueue } from '../../storage/task-queue';

/** 'failed' lasts until a write succeeds, also while a retry is running. */
export type SaveStatus = 'saved' | 'saving' | 'failed';

/** Leaves 50 ms of the 300 ms budget for the write itself. */
const AUTOSAVE_DELAY_MS = 250;

/** Holds each entry until a write of that exact entry has committed. */
export class Autosave {
  private readonly pendingEntries = new Map<string, ReadingEntry>();
  private readonly queue = new TaskQueue();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private hasFailed = false;

  /** `writeEntries` resolves after the commit, and rejects when nothing was stored. */
  constructor(
    private readonly writeEntries: (entries: ReadingEntry[]) => Promise<void>,
    private readonly onStatusChange: (status: SaveStatus) => void,
  ) {}

  listPendingEntries(): ReadingEntry[] {
    return [...this.pendingEntries.values()];
  }

  schedule(entry: ReadingEntry): void {
    this.pendingEntries.set(entry.pointId, entry);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.flush(), AUTOSAVE_DELAY_MS);
    this.publishStatus();
  }

  /**
   * Resolves to whether everything is stored, and never rejects. It uses no timer, because
   * Android stops timers in the background.
   */
  flush(): Promise<boolean> {
    clearTimeout(this.timer);
    return this.queue.runTask(async () => {
      try {
        while (this.pendingEntries.size > 0) await this.writePendingEntries();
      } catch {
        this.hasFailed = true;
      }
      this.publishStatus();
      return !this.hasFailed;
    });
  }

  /** Forgets the unsaved entries. */
  discard(): void {
    clearTimeout(this.timer);
    this.pendingEntries.clear();
    this.hasFailed = false;
    this.publishStatus();
  }

  private async writePendingEntries(): Promise<void> {
    const entries = this.listPendingEntries();
    await this.writeEntries(entries);
    this.hasFailed = false;
    for (const entry of entries) {
      // A newer entry for the same point may have arrived during the write.
      if (this.pendingEntries.get(entry.pointId) === entry) {
        this.pendingEntries.delete(entry.pointId);
      }
    }
  }

  private publishStatus(): void {
    if (this.hasFailed) this.onStatusChange('failed');
    else this.onStatusChange(this.pendingEntries.size > 0 ? 'saving' : 'saved');
  }
}
