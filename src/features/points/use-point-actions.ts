import { Keyboard } from 'react-native';
import {
  addPoint,
  duplicatePoint,
  movePoint,
  unarchivePoint,
  updatePoint,
} from '../../commands/points';
import type { PointResult } from '../../commands/points';
import { removePoints } from '../../commands/points-bulk';
import { proposeDesignator } from '../../domain/designators';
import { MAX_ACTIVE_POINT_COUNT } from '../../domain/field-limits';
import type { PointDefinition } from '../../domain/point-definition';
import type { TestPoint } from '../../domain/types';
import { useCommandContext } from '../shell/app-context';
import { CANCEL_BUTTON, useShowDialog } from '../shell/DialogHost';
import { useAction } from '../shell/use-action';
import type { EditorData } from './editor-data';
import { createFollowingPoint } from './point-form';
import type { OpenForm } from './point-form';
import { BOARD_FULL_MESSAGE, describeRefusal, describeRemoval } from './point-messages';
import { createAddMode, createBlankPoint } from './use-editor-state';
import type { EditorState } from './use-editor-state';
import { useStableCallback } from './use-stable-callback';

export interface PointActions {
  isRunning: boolean;
  /** Handles a press on a row or a dot. Its identity is constant. */
  openPoint: (pointId: string) => void;
  openNewPoint: () => void;
  openDuplicate: (source: TestPoint) => void;
  savePoint: (afterSave: 'close' | 'addAnother') => void;
  savePosition: (point: TestPoint) => void;
  requestRemoval: (points: readonly TestPoint[]) => void;
  restoreArchived: (point: TestPoint) => void;
}

/** Connects the editor's controls to the point commands, with their questions and refusals. */
export function usePointActions(data: EditorData, editor: EditorState): PointActions {
  const { board, points, activePoints, lockedIds } = data;
  const { mode, openForm, form, setMode, requestMode } = editor;
  const context = useCommandContext();
  const showDialog = useShowDialog();
  const { runAction, isRunning } = useAction();

  const openPoint = useStableCallback((pointId: string) => {
    const point = points.find(({ id }) => id === pointId);
    if (!point || (openForm && mode.pointId === pointId)) return;
    if (mode.kind === 'select') {
      const designators = new Set(mode.designators);
      if (!designators.delete(point.refDes)) designators.add(point.refDes);
      setMode({ kind: 'select', pointId, designators });
    } else if (point.archived || lockedIds.has(pointId)) {
      Keyboard.dismiss();
      requestMode({ kind: 'detail', pointId });
    } else if (mode.kind === 'place') {
      setMode({ kind: 'place', pointId });
    } else {
      const editForm = { intent: 'edit', initial: point, source: point } as const;
      Keyboard.dismiss();
      requestMode({ kind: 'form', pointId, openForm: editForm });
    }
  });

  function showRefusal(title: string, message: string): void {
    void showDialog({ title, message });
  }

  function openNewPoint(): void {
    if (activePoints.length < MAX_ACTIVE_POINT_COUNT) {
      Keyboard.dismiss();
      requestMode(createAddMode(createBlankPoint(data, editor.viewSide)));
    } else {
      showRefusal('This board is full', BOARD_FULL_MESSAGE);
    }
  }

  function openDuplicate(source: TestPoint): void {
    const refDes = lockedIds.has(source.id) ? source.refDes : proposeDesignator(points);
    const duplicateForm = { intent: 'duplicate', initial: { ...source, refDes }, source } as const;
    requestMode({ kind: 'form', pointId: source.id, openForm: duplicateForm });
  }

  function runSaveCommand(saved: OpenForm, definition: PointDefinition): Promise<PointResult> {
    if (saved.intent === 'add') return addPoint(context, board.id, definition);
    const command = saved.intent === 'edit' ? updatePoint : duplicatePoint;
    return command(context, saved.source.id, definition);
  }

  function savePoint(afterSave: 'close' | 'addAnother'): void {
    if (!openForm) return;
    const failureTitle = 'The point wasn’t saved';
    const submit = form.handleSubmit((definition) => {
      runAction(failureTitle, async () => {
        const result = await runSaveCommand(openForm, definition);
        if (result.kind !== 'ok') {
          showRefusal(failureTitle, describeRefusal(result));
        } else if (afterSave === 'addAnother' && activePoints.length + 1 < MAX_ACTIVE_POINT_COUNT) {
          const refDes = proposeDesignator([...points, definition]);
          setMode(createAddMode(createFollowingPoint(definition, refDes)));
        } else {
          setMode({ kind: 'browse', pointId: result.pointId });
          editor.setViewSide(definition.side);
        }
      });
    });
    void submit();
  }

  function savePosition(point: TestPoint): void {
    const failureTitle = `${point.refDes} wasn’t moved`;
    runAction(failureTitle, async () => {
      const result = await movePoint(context, point.id, point);
      if (result.kind !== 'ok') showRefusal(failureTitle, describeRefusal(result));
    });
  }

  async function confirmRemoval(removed: readonly TestPoint[]): Promise<void> {
    const pointIds = removed.map(({ id }) => id);
    const lockedCount = pointIds.filter((id) => lockedIds.has(id)).length;
    const { title, message, buttonLabel } = describeRemoval(removed, lockedCount);
    const choice = await showDialog({
      title,
      message,
      buttons: [{ label: buttonLabel, choice: 'remove', variant: 'destructive' }, CANCEL_BUTTON],
    });
    if (choice === null) return;
    runAction('Nothing was removed', async () => {
      await removePoints(context, { boardId: board.id, pointIds });
      setMode({ kind: 'browse' });
    });
  }

  function requestRemoval(removed: readonly TestPoint[]): void {
    void confirmRemoval(removed);
  }

  function restoreArchived(point: TestPoint): void {
    const failureTitle = `${point.refDes} stays archived`;
    runAction(failureTitle, async () => {
      const result = await unarchivePoint(context, point.id);
      if (result.kind === 'ok') setMode({ kind: 'browse', pointId: point.id });
      else showRefusal(failureTitle, describeRefusal(result));
    });
  }

  return {
    isRunning,
    openPoint,
    openNewPoint,
    openDuplicate,
    savePoint,
    savePosition,
    requestRemoval,
    restoreArchived,
  };
}
