import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { proposeDesignator } from '../../domain/designators';
import type { PointDefinition } from '../../domain/point-definition';
import type { Side, TestPoint } from '../../domain/types';
import { useCommandContext } from '../shell/app-context';
import { useDiscardGuard } from '../shell/use-discard-guard';
import type { EditorData } from './editor-data';
import { createResolverResult } from './limits-form';
import { BLANK_POINT, createPointValues, parsePointValues } from './point-form';
import type { OpenForm, PointFormValues } from './point-form';
import { useStableCallback } from './use-stable-callback';

type EditorMode =
  /** 'detail' shows a locked or archived point. 'place' positions unplaced points in turn. */
  | { kind: 'browse' | 'detail' | 'place'; pointId?: string }
  | { kind: 'form'; pointId?: string; openForm: OpenForm }
  /** Designators identify the selection, because a bulk edit gives a locked point a new id. */
  | { kind: 'select'; pointId?: string; designators: ReadonlySet<string> };

export interface EditorState {
  /** `mode.pointId` is highlighted in the list and on the map. */
  mode: EditorMode;
  point: TestPoint | undefined;
  openForm: OpenForm | undefined;
  /** Lives above the layouts, so that typed text survives a rotation. */
  form: UseFormReturn<PointFormValues, unknown, PointDefinition>;
  /** The side that the map shows while no point is being edited or placed. */
  viewSide: Side;
  setViewSide: (side: Side) => void;
  /** Switches at once. Use it after a command has saved or removed the form's point. */
  setMode: (mode: EditorMode) => void;
  /** Switches unless the user chooses to keep editing a changed form. */
  requestMode: (mode: EditorMode, onSwitched?: () => void) => void;
  closePanel: () => void;
}

export function createAddMode(initial: PointDefinition): EditorMode {
  return { kind: 'form', openForm: { intent: 'add', initial } };
}

export function createBlankPoint({ points }: EditorData, side: Side): PointDefinition {
  return { ...BLANK_POINT, refDes: proposeDesignator(points), side };
}

export function useEditorState(data: EditorData, opensNewPoint: boolean): EditorState {
  const { decimalSeparator } = useCommandContext().services;
  const [mode, storeMode] = useState<EditorMode>(() =>
    opensNewPoint ? createAddMode(createBlankPoint(data, 'top')) : { kind: 'browse' },
  );
  const [viewSide, setViewSide] = useState(data.activePoints[0]?.side ?? 'top');
  const openForm = mode.kind === 'form' ? mode.openForm : undefined;
  const initial = openForm?.initial ?? BLANK_POINT;

  const form = useForm<PointFormValues, unknown, PointDefinition>({
    defaultValues: createPointValues(initial, data.board),
    resolver: (values) => {
      const context = { initial, outline: data.board, decimalSeparator };
      const { definition, errors } = parsePointValues(
        values,
        context,
        listOtherPoints(data, openForm),
      );
      return createResolverResult(definition, errors);
    },
  });
  const { isDirty } = form.formState;
  const { confirmDiscard } = useDiscardGuard(openForm !== undefined && isDirty);

  function setMode(nextMode: EditorMode): void {
    if (nextMode.kind === 'form')
      form.reset(createPointValues(nextMode.openForm.initial, data.board));
    const nextPoint = data.activePoints.find(({ id }) => id === nextMode.pointId);
    if (nextPoint) setViewSide(nextPoint.side);
    storeMode(nextMode);
  }

  function requestMode(nextMode: EditorMode, onSwitched?: () => void): void {
    void confirmDiscard().then((isConfirmed) => {
      if (!isConfirmed) return;
      setMode(nextMode);
      onSwitched?.();
    });
  }

  const closePanel = useStableCallback(() => {
    requestMode({ kind: 'browse', pointId: mode.pointId });
  });
  const point = data.points.find(({ id }) => id === mode.pointId);
  return { mode, point, openForm, form, viewSide, setViewSide, setMode, requestMode, closePanel };
}

/** An edit may keep its designator, and so may the duplicate that replaces a locked point. */
function listOtherPoints(
  { activePoints, lockedIds }: EditorData,
  openForm?: OpenForm,
): TestPoint[] {
  if (!openForm || openForm.intent === 'add') return activePoints;
  const canKeepDesignator = openForm.intent === 'edit' || lockedIds.has(openForm.source.id);
  return canKeepDesignator
    ? activePoints.filter(({ id }) => id !== openForm.source.id)
    : activePoints;
}
