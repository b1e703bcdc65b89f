import { createYielder } from '../../src/commands/time-slicing';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [29, 0],
  [30, 1],
])('after %i ms of work, waits for %i timers', (elapsedMs, expectedTimerCount) => {
  const yieldIfDue = createYielder();
  jest.advanceTimersByTime(elapsedMs);

  void yieldIfDue();

  expect(jest.getTimerCount()).toBe(expectedTimerCount);
});

test('starts a new time slice after yielding', async () => {
  const yieldIfDue = createYielder();
  jest.advanceTimersByTime(30);
  await Promise.all([yieldIfDue(), jest.runAllTimersAsync()]);

  void yieldIfDue();

  expect(jest.getTimerCount()).toBe(0);
});
