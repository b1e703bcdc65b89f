import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room between the focused field and the keyboard, for its error and the screen's footer. */
const BOTTOM_OFFSET = 110;

/** Scrolls a form, and keeps the focused field above the soft keyboard. */
export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView bottomOffset={BOTTOM_OFFSET} keyboardShouldPersistTaps="handled">
      {children}
    </KeyboardAwareScrollView>
  );
}
