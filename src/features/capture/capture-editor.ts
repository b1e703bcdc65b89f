import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { countResults } from '../../domain/measured-points';
import type { MeasuredPoint } from '../../domain/measured-points';
import type { DecimalSeparator } from '../../domain/quantity';
import { createEntry, isSameEntry } from '../../domain/reading-entry';
import type { ReadingEntry } from '../../domain/reading-entry';
import type { ReadingFilter } from '../../domain/reading-filter';
import { Autosave } from './autosave';
import {
  INITIAL_CAPTURE_STATE,
  describeKeptReading,
  findAdjacentId,
  findByDesignator,
  findFirstUnmeasuredId,
  getSelectedId,
  listCurrentPoints,
  listVisibleIds,
  moveCount,
} from './capture-state';
import type { CaptureState } from './capture-state';
import { applyTextKey } from './keypad-text';
import type { TextKey } from './keypad-text';
import { changeEdit, startEdit } from './point-edit';
import type { PointEdit } from './point-edit';

/** Resolves to the commit time, and rejects when nothing was stored. */
type WriteEntries = (entries: ReadingEntry[]) => Promise<string>;

/** The editing rules of Capture. Components subscribe to `store` and call these methods. */
export class CaptureEditor {
  readonly store = createStore<CaptureState>(() => INITIAL_CAPTURE_STATE);
  readonly autosave: Autosave;
  private isSuspended = false;

  constructor(
    readonly separator: DecimalSeparator,
    writeEntries: WriteEntries,
  ) {
    this.autosave = new Autosave(
      async (entries) => {
        this.store.setState({ savedAt: await writeEntries(entries) });
      },
      (saveStatus) => {
        if (saveStatus !== this.state.saveStatus) this.store.setState({ saveStatus });
      },
    );
  }

  get state(): CaptureState {
    return this.store.getState();
  }

  /** Shows the stored points. Unsaved entries and the text being edited survive a reload. */
  load(storedPoints: readonly MeasuredPoint[]): void {
    const points = new Map(storedPoints.map((measured) => [measured.point.id, measured]));
    for (const entry of this.autosave.listPendingEntries()) {
      const stored = points.get(entry.pointId);
      if (!stored) continue;
      const edit = changeEdit(startEdit(stored, this.separator), entry, this.separator);
      points.set(entry.pointId, edit.measured);
    }
    const currentPoints = [...points.values()];
    const selected =
      points.get(getSelectedId(this.state) ?? '') ??
      // Update points gives a replaced point a new id.
      findByDesignator(currentPoints, this.state.edit?.measured.point.refDes ?? '') ??
      points.get(findFirstUnmeasuredId(currentPoints) ?? '') ??
      currentPoints[0];
    const edit = selected ? this.resumeEdit(selected) : null;
    this.updateList({ points, edit, counts: countResults(currentPoints) }, selected?.point.id);
  }

  select(pointId: string): void {
    const { edit, points } = this.state;
    const target = points.get(pointId);
    if (!edit || !target || pointId === edit.entry.pointId) return;
    this.updateList(
      {
        points: new Map(points).set(edit.entry.pointId, edit.measured),
        edit: startEdit(target, this.separator),
        notice: edit.error === null ? null : { tone: 'error', text: describeKeptReading(edit) },
      },
      pointId,
    );
    void this.autosave.flush();
  }

  selectPrevious(): void {
    const previousId = findAdjacentId(this.state, 'previous');
    if (previousId !== undefined) this.select(previousId);
  }

  /** After the last row it returns to the first unmeasured point; 'finished' if there is none. */
  selectNext(): 'moved' | 'blocked' | 'finished' {
    if (this.isSuspended || !this.checkText()) return 'blocked';
    const nextId = findAdjacentId(this.state, 'next');
    if (nextId !== undefined) {
      this.select(nextId);
      return 'moved';
    }
    const selectedId = getSelectedId(this.state);
    const unmeasuredId = findFirstUnmeasuredId(
      listCurrentPoints(this.state).filter(({ point }) => point.id !== selectedId),
    );
    if (unmeasuredId === undefined) return 'finished';
    if (!this.state.visibleIds.includes(unmeasuredId)) {
      this.updateList({ filter: 'all', searchText: '' });
    }
    this.select(unmeasuredId);
    this.store.setState({ notice: { tone: 'info', text: 'Back at the first unmeasured point.' } });
    return 'moved';
  }

  /** Returns whether the text is valid, and shows the reason when it is not. */
  checkText(): boolean {
    const error = this.state.edit?.error ?? null;
    if (error !== null) this.store.setState({ notice: { tone: 'error', text: error } });
    return error === null;
  }

  pressKey(key: TextKey): void {
    this.updateEdit((edit) => {
      const text = applyTextKey(edit.text, edit.isPristine, key);
      const changed = changeEdit(edit, { text, skipped: false }, this.separator);
      // Digits after a prefix on a stored "330" start a new number, not "330m290".
      return key.kind === 'prefix' ? { ...changed, isPristine: edit.isPristine } : changed;
    });
  }

  /**
   * A second press restores the earlier value. It moves on only between points without a value:
   * Undo ends when the selection moves, and a double tap would skip the next point.
   */
  toggleSkip(): void {
    const { edit, points } = this.state;
    if (!edit) return;
    const skipped = edit.error !== null || !edit.entry.skipped;
    const text = skipped ? '' : edit.originalEntry.text;
    this.updateEdit(() => ({
      ...changeEdit(edit, { text, skipped }, this.separator),
      isPristine: true,
    }));
    const nextReading = points.get(findAdjacentId(this.state, 'next') ?? '')?.reading;
    const hasValue = [edit.text, edit.originalEntry.text, nextReading?.enteredText].some(Boolean);
    if (skipped && !hasValue) this.selectNext();
  }

  setNote(note: string): void {
    this.updateEdit((edit) => changeEdit(edit, { note }, this.separator));
  }

  undo(): void {
    this.updateEdit((edit) => {
      const { text, skipped } = edit.originalEntry;
      return { ...changeEdit(edit, { text, skipped }, this.separator), isPristine: true };
    });
  }

  /** Ends the edit with the reading that is stored in place of the invalid text. */
  dropInvalidText(): void {
    const { edit } = this.state;
    if (edit?.error) this.store.setState({ edit: startEdit(edit.measured, this.separator) });
  }

  setFilter(filter: ReadingFilter): void {
    this.showMatches({ filter });
  }

  setSearchText(searchText: string): void {
    this.showMatches({ searchText });
  }

  /** Ignores edits while `task` runs: one made after its flush might never be stored. */
  async runSuspended(task: () => Promise<void>): Promise<void> {
    this.isSuspended = true;
    try {
      await task();
    } finally {
      this.isSuspended = false;
    }
  }

  /**
   * Keys must never edit a point that the list hides, so the selection moves to a match, or stays
   * listed when nothing matches. An exact designator wins, so that "TP1" does not select TP10.
   */
  private showMatches(changes: Partial<Pick<CaptureState, 'filter' | 'searchText'>>): void {
    const state = { ...this.state, ...changes };
    const matchIds = listVisibleIds(state);
    const selectedId = getSelectedId(state);
    const exactId = findByDesignator(listCurrentPoints(state), state.searchText)?.point.id;
    const targetId =
      [exactId, selectedId].find((id) => id !== undefined && matchIds.includes(id)) ?? matchIds[0];
    this.updateList(changes, selectedId);
    if (targetId !== undefined) this.select(targetId);
  }

  private resumeEdit(measured: MeasuredPoint): PointEdit {
    const { edit } = this.state;
    const isUnchanged =
      edit !== null &&
      shallow(edit.measured.point, measured.point) &&
      isSameEntry(
        createEntry(edit.measured, this.separator),
        createEntry(measured, this.separator),
      );
    return isUnchanged ? edit : startEdit(measured, this.separator);
  }

  private updateEdit(getNextEdit: (edit: PointEdit) => PointEdit): void {
    const { edit: previous, counts } = this.state;
    if (!previous || this.isSuspended) return;
    const edit = getNextEdit(previous);
    this.store.setState({
      edit,
      counts: moveCount(counts, previous.measured.result, edit.measured.result),
      notice: null,
    });
    if (isSameEntry(edit.entry, previous.entry)) return;
    this.autosave.schedule(edit.entry);
    // A valid prefix of the invalid text may already be stored, so replace it without delay.
    if (edit.error !== null) void this.autosave.flush();
  }

  private updateList(changes: Partial<CaptureState>, pinnedId?: string): void {
    const previousIds = this.state.visibleIds;
    const visibleIds = listVisibleIds({ ...this.state, ...changes }, pinnedId);
    this.store.setState({
      ...changes,
      visibleIds: shallow(visibleIds, previousIds) ? previousIds : visibleIds,
    });
  }
}
