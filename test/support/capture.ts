import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { SessionContent } from '../../src/domain/types';
import { buildBoard } from './builders';
import { PHONE, pressControl, renderApp } from './render-app';
import type { Seed } from './seed';

/** Starts the app and opens `draft` in Capture. The board has the draft's points by default. */
export async function openCapture(draft: SessionContent, seed: Seed = {}, windowSize = PHONE) {
  const opened = await renderApp(
    {
      boards: [buildBoard()],
      points: draft.session.pointSnapshot,
      ...seed,
      sessions: [draft, ...(seed.sessions ?? [])],
    },
    windowSize,
  );
  await pressControl(/^Resume/);
  await screen.findByLabelText(/^Reading for/);
  return opened;
}

/** Presses the keypad's key for each digit and decimal point of `text`, and awaits the autosave. */
export async function pressKeys(text: string) {
  for (const character of text) {
    // By label only: a row can show the same text as a key.
    const key = screen.getByLabelText(character === '.' ? 'Decimal point' : character);
    await act(async () => fireEvent.press(key));
  }
  await waitFor(() => expect(screen.queryByText(/saving…/)).not.toBeOnTheScreen());
}
