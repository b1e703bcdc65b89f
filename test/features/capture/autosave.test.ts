import { openEditor } from './editor-harness';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function delayCommit() {
  return new Promise<void>((resolve) => setTimeout(resolve, 1000));
}

function failCommit() {
  return Promise.reject(new Error('SQLITE_FULL'));
}

test('writes a burst of keys once, within 300 ms of the last', async () => {
  const { typeText, listWrittenTexts } = openEditor(['']);
  typeText('3.44');
  await advanceTime(300);
  expect(listWrittenTexts()).toEqual(['3.44']);
});

test('writes without a timer when the selection moves', async () => {
  const { editor, typeText, listWrittenTexts } = openEditor(['', '']);
  typeText('3.44');
  editor.selectNext();
  await advanceTime(0);
  expect(listWrittenTexts()).toEqual(['3.44']);
});

test('writes nothing when the selection moves without an edit', async () => {
  const { editor, storage } = openEditor(['3.3', '3.3']);
  editor.selectNext();
  await advanceTime(300);
  expect(storage.writes).toEqual([]);
});

test('reports "saved" only after the commit', async () => {
  const { editor, storage, typeText } = openEditor(['']);
  storage.beforeCommit = delayCommit;
  typeText('3');
  await advanceTime(1000);
  expect(editor.state.saveStatus).toBe('saving');
  await advanceTime(300);
  expect(editor.state.saveStatus).toBe('saved');
});

test('a flush also waits for keys typed during its slow write', async () => {
  const { editor, storage, typeText, listWrittenTexts } = openEditor(['']);
  storage.beforeCommit = delayCommit;
  typeText('3');
  const textsAtFlush = editor.autosave.flush().then(listWrittenTexts);
  await advanceTime(500);
  typeText('.4');
  await advanceTime(2000);
  expect(await textsAtFlush).toEqual(['3', '3.4']);
});

test('restores the earlier reading at once when an autosaved prefix becomes invalid', async () => {
  const { typeText, listWrittenTexts } = openEditor(['3.30']);
  typeText('5.1');
  await advanceTime(300);
  typeText('.');
  await advanceTime(0);
  expect(listWrittenTexts()).toEqual(['5.1', '3.30']);
});

test('restores the earlier reading when the prefix is still being written', async () => {
  const { storage, typeText, listWrittenTexts } = openEditor(['3.30']);
  storage.beforeCommit = delayCommit;
  typeText('5.1');
  await advanceTime(500);
  typeText('.');
  await advanceTime(2000);
  expect(listWrittenTexts()).toEqual(['5.1', '3.30']);
});

test('a failed write keeps the value on screen and reports the failure', async () => {
  const { editor, storage, typeText } = openEditor(['']);
  storage.beforeCommit = failCommit;
  typeText('3.44');
  expect(await editor.autosave.flush()).toBe(false);
  expect(editor.state).toMatchObject({ saveStatus: 'failed', edit: { text: '3.44' } });
});

test('the failure stays reported while the user types on', async () => {
  const { editor, storage, typeText } = openEditor(['']);
  storage.beforeCommit = failCommit;
  typeText('3');
  await editor.autosave.flush();
  typeText('.');
  expect(editor.state.saveStatus).toBe('failed');
});

test('a retry writes every point that failed', async () => {
  const { editor, storage, typeText, listWrittenTexts } = openEditor(['', '']);
  storage.beforeCommit = failCommit;
  typeText('3.1');
  editor.selectNext();
  typeText('3.2');
  await advanceTime(300);
  storage.beforeCommit = () => Promise.resolve();

  await editor.autosave.flush();

  expect(listWrittenTexts()).toEqual(['3.1', '3.2']);
  expect(editor.state.saveStatus).toBe('saved');
});

test('discarded entries are never written', async () => {
  const { editor, storage, typeText } = openEditor(['']);
  typeText('3');
  editor.autosave.discard();
  await editor.autosave.flush();
  expect(storage.writes).toEqual([]);
});
