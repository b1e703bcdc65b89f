import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, useCallback, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { CoverableView } from '../../components/CoverableView';
import { Button } from '../../components/Button';
import type { ButtonVariant } from '../../components/Button';
import { Dialog } from '../../components/Dialog';

interface DialogButton<Choice> {
  label: string;
  choice: Choice | null;
  variant?: ButtonVariant;
  icon?: LucideIcon;
}

interface DialogRequest<Choice> {
  title: string;
  message?: string;
  content?: ReactNode;
  /** Top to bottom; only OK by default. The variant defaults to 'secondary'. */
  buttons?: DialogButton<Choice>[];
}

/** Resolves to the pressed button's `choice`, or to null when the dialog is dismissed. */
type ShowDialog = <const Choice>(request: DialogRequest<Choice>) => Promise<Choice | null>;

export const CANCEL_BUTTON = { label: 'Cancel', choice: null } as const;
const OK_BUTTON = { label: 'OK', choice: null } as const;

const DialogContext = createContext<ShowDialog | null>(null);

export function useShowDialog(): ShowDialog {
  const showDialog = use(DialogContext);
  if (!showDialog) throw new Error('useShowDialog was called outside DialogHost');
  return showDialog;
}

/** Wraps each screen. Dialogs requested while one is open are shown in turn. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [dialogs, setDialogs] = useState<ReactElement[]>([]);

  const showDialog = useCallback(<Choice,>(request: DialogRequest<Choice>) => {
    Keyboard.dismiss();
    return new Promise<Choice | null>((resolve) => {
      const dialog = <ChoiceDialog request={request} onChoose={closeDialog} />;
      setDialogs((queued) => [...queued, dialog]);

      function closeDialog(choice: Choice | null): void {
        setDialogs((queued) => queued.filter((other) => other !== dialog));
        resolve(choice);
      }
    });
  }, []);

  return (
    <DialogContext value={showDialog}>
      <CoverableView isCovered={dialogs.length > 0}>{children}</CoverableView>
      {dialogs[0]}
    </DialogContext>
  );
}

interface ChoiceDialogProps<Choice> {
  request: DialogRequest<Choice>;
  onChoose: (choice: Choice | null) => void;
}

function ChoiceDialog<Choice>({ request, onChoose }: ChoiceDialogProps<Choice>): ReactElement {
  const buttons: DialogButton<Choice>[] = request.buttons ?? [OK_BUTTON];
  return (
    <Dialog
      title={request.title}
      message={request.message}
      onDismiss={() => {
        onChoose(null);
      }}
      buttons={buttons.map(({ label, choice, variant = 'secondary', icon }) => (
        <Button
          key={label}
          label={label}
          variant={variant}
          icon={icon}
          onPress={() => {
            onChoose(choice);
          }}
        />
      ))}
    >
      {request.content}
    </Dialog>
  );
}
