import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { MapDot } from '../../components/board-map/map-dots';
import type { Outline } from '../../domain/types';
import { useCommandContext } from '../shell/app-context';
import { parseCoordinate } from './point-form';
import type { EditorState } from './use-editor-state';

const UNSAVED_POINT_ID = 'unsaved';
/** A new label redraws the whole map, so it waits for a pause in typing. */
const LABEL_DEBOUNCE_MS = 600;

/** Returns the form's point as the map shows it, or undefined while no form is open. */
export function useUnsavedDot(
  { form, openForm }: EditorState,
  outline: Outline,
): MapDot['point'] | undefined {
  const { decimalSeparator } = useCommandContext().services;
  const [typedRefDes, side, xText, yText] = useWatch({
    control: form.control,
    name: ['refDes', 'side', 'x', 'y'],
  });
  const [label, setLabel] = useState({ openForm, refDes: typedRefDes });
  const refDes = label.openForm === openForm ? label.refDes : (openForm?.initial.refDes ?? '');

  useEffect(() => {
    if (!openForm || typedRefDes === refDes) return;
    const timer = setTimeout(() => {
      setLabel({ openForm, refDes: typedRefDes });
    }, LABEL_DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [openForm, typedRefDes, refDes]);

  return useMemo(() => {
    if (!openForm) return undefined;
    const context = { initial: openForm.initial, outline, decimalSeparator };
    const x = parseCoordinate('x', xText, context).value;
    const y = parseCoordinate('y', yText, context).value;
    const position = Number.isFinite(x) && Number.isFinite(y) ? { x, y } : { x: null, y: null };
    const id = openForm.intent === 'edit' ? openForm.source.id : UNSAVED_POINT_ID;
    return { id, refDes, signalName: '', side, ...position };
  }, [openForm, outline, decimalSeparator, refDes, side, xText, yText]);
}
