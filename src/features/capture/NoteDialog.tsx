import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { findNoteError } from '../../domain/reading-entry';
import type { CaptureEditor } from './capture-editor';

interface NoteDialogProps {
  editor: CaptureEditor;
  onClose: () => void;
}

/** The note is autosaved as it is typed, like a value, so there is nothing to cancel. */
export function NoteDialog({ editor, onClose }: NoteDialogProps): ReactElement {
  const { edit } = editor.state;
  const [note, setNote] = useState(edit?.entry.note ?? '');
  const error = findNoteError(note) ?? undefined;

  function closeIfValid(): void {
    if (error === undefined) onClose();
  }

  return (
    <Dialog
      title={`Note on ${edit?.measured.point.refDes ?? ''}`}
      onDismiss={closeIfValid}
      buttons={<Button label="Done" isDisabled={error !== undefined} onPress={onClose} />}
    >
      <Field
        label="What you saw"
        kind="multiline"
        autoFocus
        placeholder="Drifts when warm, reworked, probe used"
        value={note}
        error={error}
        onChangeText={(text) => {
          setNote(text);
          editor.setNote(text);
        }}
      />
    </Dialog>
  );
}
