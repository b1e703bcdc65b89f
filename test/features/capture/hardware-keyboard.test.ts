import { HardwareKeyboard } from '../../../src/features/capture/hardware-keyboard';

test('reports text added at the end as typed characters', () => {
  const key = new HardwareKeyboard().interpretChange('3.30', '3.305', 0);
  expect(key).toEqual({ kind: 'characters', text: '5' });
});

test('reports a deletion as the remaining text', () => {
  const key = new HardwareKeyboard().interpretChange('3.30', '3.3', 0);
  expect(key).toEqual({ kind: 'replaceAll', text: '3.3' });
});

test('ignores replaced text that the input still holds during fast typing', () => {
  const keyboard = new HardwareKeyboard();
  keyboard.interpretChange('3.30', '3.305', 0);
  expect(keyboard.interpretChange('5', '3.3051', 10)).toEqual({ kind: 'characters', text: '1' });
});

test('takes a later paste whole, even if it extends the previous text', () => {
  const keyboard = new HardwareKeyboard();
  keyboard.interpretChange('', '3.4', 0);
  expect(keyboard.interpretChange('', '3.47', 1000)).toEqual({ kind: 'characters', text: '3.47' });
});

test('ignores a second submit within 100 ms', () => {
  const keyboard = new HardwareKeyboard();
  const accepted = [0, 60, 300].map((timeMs) => keyboard.acceptSubmit(timeMs));
  expect(accepted).toEqual([true, false, true]);
});

test('accepts a fast second submit after new text', () => {
  const keyboard = new HardwareKeyboard();
  keyboard.acceptSubmit(0);
  keyboard.interpretChange('', '5', 10);
  expect(keyboard.acceptSubmit(20)).toBe(true);
});
