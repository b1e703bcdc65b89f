import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import { openSeededDevice } from './seed';
import type { Seed } from './seed';
import type { TestDevice } from './test-device';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** Starts the whole app on a new device that holds `seed`. `context` reads the same file. */
export async function renderApp(seed: Seed = {}, windowSize = PHONE) {
  const opened = await openSeededDevice(seed);
  await startApp(opened.device, windowSize);
  return opened;
}

export async function startApp(device: TestDevice, windowSize = PHONE) {
  const dimensions = { ...windowSize, scale: 2, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
  render(<App services={device.services} />);
  await screen.findByRole('button', { name: 'About' });
}

/** Waits until the control is on the screen and enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await waitFor(() => screen.getByRole(role, { name, disabled: false }));
  await act(async () => fireEvent.press(control));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** From the Board List, opens a session in the default tab of the board "Sensor Hub". */
export async function openSession(title: string) {
  await pressControl(/^Sensor Hub,/);
  await pressControl(new RegExp(`^${title},`));
}
