import type { TextKey } from './keypad-text';

/** How long the native input can lag behind text that JavaScript has set. */
const NATIVE_LAG_MS = 200;
/** Android can report one Enter as two submits, on key-down and on key-up. */
const REPEATED_SUBMIT_MS = 100;

/** Turns the events of a text input, whose caret is at the end, into keys. */
export class HardwareKeyboard {
  private lastChange = { text: '', timeMs: -Infinity };
  private lastSubmitTimeMs = -Infinity;

  /** `shownText` is what the app last gave the input, and `nativeText` is what it holds now. */
  interpretChange(shownText: string, nativeText: string, timeMs: number): TextKey {
    const { lastChange } = this;
    this.lastChange = { text: nativeText, timeMs };
    this.lastSubmitTimeMs = -Infinity;

    // A meter that acts as a keyboard types faster than the input is updated, so the input may
    // still hold the replaced value, or that of the previous point.
    const isLagging =
      timeMs - lastChange.timeMs < NATIVE_LAG_MS && nativeText.slice(0, -1) === lastChange.text;
    if (isLagging && lastChange.text !== '')
      return { kind: 'characters', text: nativeText.slice(-1) };
    return nativeText.length > shownText.length && nativeText.startsWith(shownText)
      ? { kind: 'characters', text: nativeText.slice(shownText.length) }
      : { kind: 'replaceAll', text: nativeText };
  }

  /** Returns false for the repetition of a submit. */
  acceptSubmit(timeMs: number): boolean {
    const isRepeated = timeMs - this.lastSubmitTimeMs < REPEATED_SUBMIT_MS;
    this.lastSubmitTimeMs = timeMs;
    return !isRepeated;
  }
}
