import fc from 'fast-check';
import { countResults } from '../../../src/domain/measured-points';
import { getMeasuredPoint, listCurrentPoints } from '../../../src/features/capture/capture-state';
import { canUndo, hasReportableError } from '../../../src/features/capture/point-edit';
import { openEditor } from './editor-harness';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('typing', () => {
  test('the first digit replaces an existing value', () => {
    const { editor, typeText } = openEditor(['3.30']);
    typeText('51');
    expect(editor.state.edit?.text).toBe('51');
  });

  test('a digit after a prefix key still replaces an existing value', () => {
    const { editor, typeText } = openEditor(['330']);
    editor.pressKey({ kind: 'prefix', prefix: 'm' });
    typeText('290');
    expect(editor.state.edit?.text).toBe('290');
  });

  test('a second Skip restores the skipped value', () => {
    const { editor } = openEditor(['3.31']);
    editor.toggleSkip();
    editor.toggleSkip();
    expect(editor.state.edit?.measured.reading?.value).toBe(3.31);
  });

  test('a double tap on Skip leaves the next point’s value alone', () => {
    const { editor } = openEditor(['', '3.3']);
    editor.toggleSkip();
    editor.toggleSkip();
    expect(listCurrentPoints(editor.state)[1]?.reading?.value).toBe(3.3);
  });

  test('Backspace edits an existing value', () => {
    const { editor, typeText } = openEditor(['3.30']);
    editor.pressKey({ kind: 'backspace' });
    typeText('5');
    expect(editor.state.edit?.text).toBe('3.35');
  });

  test('Undo restores the value from before the edit', () => {
    const { editor, typeText } = openEditor(['3.30']);
    typeText('5');
    editor.undo();
    expect(editor.state.edit?.measured).toMatchObject({ result: 'pass', reading: { value: 3.3 } });
  });

  test('Undo keeps a note written since', () => {
    const { editor, typeText } = openEditor(['3.30']);
    typeText('5');
    editor.setNote('Drifts');
    editor.undo();
    expect(editor.state.edit?.entry.note).toBe('Drifts');
  });

  test('Undo ends when the selection moves', () => {
    const { editor, typeText } = openEditor(['3.30', '3.31']);
    typeText('5');
    editor.selectNext();
    editor.selectPrevious();
    expect(canUndo(editor.state.edit!)).toBe(false);
  });

  test('a key changes no state that other rows or the list subscribe to', () => {
    const { editor, typeText, storedPoints } = openEditor(['', '3.3']);
    const before = editor.state;
    typeText('5');
    expect(editor.state.points).toBe(before.points);
    expect(editor.state.visibleIds).toBe(before.visibleIds);
    expect(getMeasuredPoint(editor.state, storedPoints[1]!.point.id)).toBe(storedPoints[1]);
  });

  test('keys are ignored while editing is suspended', async () => {
    const { editor, typeText } = openEditor(['3.30']);
    await editor.runSuspended(async () => typeText('5'));
    expect(editor.state.edit?.text).toBe('3.30');
  });
});

describe('invalid text', () => {
  test('blocks Next and says why', () => {
    const { editor, typeText } = openEditor(['', '']);
    typeText('3.3.3');
    expect(editor.selectNext()).toBe('blocked');
    expect(editor.state.notice?.text).toMatch(/one decimal separator/);
  });

  test('moving away keeps the earlier reading and says so', () => {
    const { editor, typeText, selectPoint } = openEditor(['3.30', '3.31']);
    typeText('5..');
    selectPoint('TP2');
    expect(listCurrentPoints(editor.state)[0]?.reading?.value).toBe(3.3);
    expect(editor.state.notice?.text).toBe('“5..” isn’t a valid reading, so TP1 keeps 3.30 V.');
  });

  test('a lone minus is not shown as a mistake', () => {
    const { editor } = openEditor(['']);
    editor.pressKey({ kind: 'sign' });
    expect(hasReportableError(editor.state.edit!)).toBe(false);
  });

  test('a note written over a skipped point does not accept the invalid text', () => {
    const { editor, typeText } = openEditor(['', '']);
    editor.toggleSkip();
    editor.selectPrevious();
    typeText('5..');
    editor.setNote('Drifts');
    expect(editor.selectNext()).toBe('blocked');
  });
});

describe('Skip', () => {
  test('moves on from an empty point', () => {
    const { editor, getSelectedRefDes } = openEditor(['', '']);
    editor.toggleSkip();
    expect(getSelectedRefDes()).toBe('TP2');
  });

  test('stays on a point that had a value, so that it can be undone', () => {
    const { editor } = openEditor(['3.30', '3.31']);
    editor.toggleSkip();
    editor.undo();
    expect(editor.state.edit?.entry).toMatchObject({ text: '3.30', skipped: false });
  });

  test('is cleared by a digit', () => {
    const { editor, typeText } = openEditor(['']);
    editor.toggleSkip();
    typeText('3');
    expect(editor.state.edit?.measured.reading).toMatchObject({ value: 3, skipped: false });
  });
});

describe('selection', () => {
  test('starts at the first unmeasured point', () => {
    expect(openEditor(['3.3', '', '']).getSelectedRefDes()).toBe('TP2');
  });

  test('Next on the last point returns to the first unmeasured one', () => {
    const { editor, selectPoint, getSelectedRefDes } = openEditor(['3.3', '', '3.3']);
    selectPoint('TP3');
    editor.selectNext();
    expect(getSelectedRefDes()).toBe('TP2');
  });

  test('Next on the last point finishes when the others are measured or skipped', () => {
    const { editor } = openEditor(['3.3', '', '3.3']);
    editor.toggleSkip();
    editor.selectNext();
    expect(editor.selectNext()).toBe('finished');
  });

  test('Next follows the filter', () => {
    const { editor, getSelectedRefDes } = openEditor(['5', '3.3', '5']);
    editor.setFilter('failed');
    editor.selectNext();
    expect(getSelectedRefDes()).toBe('TP3');
  });

  test('a filter selects its first match', () => {
    const { editor, getSelectedRefDes } = openEditor(['3.3', '5']);
    editor.setFilter('failed');
    expect(getSelectedRefDes()).toBe('TP2');
  });

  test('the selected row stays under its filter until the selection moves', () => {
    const { editor, typeText, listVisibleRefDes } = openEditor(['', '']);
    editor.setFilter('missing');
    typeText('3.3');
    expect(listVisibleRefDes()).toEqual(['TP1', 'TP2']);
    editor.selectNext();
    expect(listVisibleRefDes()).toEqual(['TP2']);
  });

  test('a point selected on the map is listed despite the filter', () => {
    const { editor, selectPoint, listVisibleRefDes } = openEditor(['5', '3.3', '3.3']);
    editor.setFilter('failed');
    selectPoint('TP3');
    expect(listVisibleRefDes()).toEqual(['TP1', 'TP3']);
  });

  test('a search selects its match', () => {
    const { editor, getSelectedRefDes } = openEditor(['', '', '']);
    editor.setSearchText('tp3');
    expect(getSelectedRefDes()).toBe('TP3');
  });

  test('a search prefers an exact designator to the selected match', () => {
    const { editor, selectPoint, getSelectedRefDes } = openEditor(Array(10).fill(''));
    selectPoint('TP10');
    editor.setSearchText('TP1');
    expect(getSelectedRefDes()).toBe('TP1');
  });

  test('the selected point stays listed when nothing matches', () => {
    const { editor, listVisibleRefDes } = openEditor(['3.3', '3.3']);
    editor.setFilter('failed');
    expect(listVisibleRefDes()).toEqual(['TP1']);
  });
});

describe('reloading', () => {
  test('keeps unsaved readings of other points', () => {
    const { editor, typeText, storedPoints } = openEditor(['', '']);
    typeText('3.3');
    editor.selectNext();
    editor.load(storedPoints);
    expect(editor.state.counts.pass).toBe(1);
  });

  test('keeps the selection on a point that was replaced', () => {
    const { editor, selectPoint, storedPoints, getSelectedRefDes } = openEditor(['3.3', '5']);
    selectPoint('TP2');
    editor.load(
      storedPoints.map((item) => ({
        ...item,
        point: { ...item.point, id: `new-${item.point.id}` },
      })),
    );
    expect(getSelectedRefDes()).toBe('TP2');
  });

  test('keeps invalid text', () => {
    const { editor, typeText, storedPoints } = openEditor(['3.30']);
    typeText('5..');
    editor.load(storedPoints);
    expect(editor.state.edit?.text).toBe('5..');
  });

  test('judges the next key by updated limits', () => {
    const { editor, typeText, storedPoints } = openEditor(['']);
    editor.load(storedPoints.map((item) => ({ ...item, point: { ...item.point, tolValue: 1 } })));
    typeText('3.44');
    expect(editor.state.edit?.measured.result).toBe('fail');
  });
});

test('the incremental counts equal a recount after any key sequence', () => {
  const keys = fc.constantFrom('3', '.', '5', 'backspace', 'next', 'previous', 'skip', 'undo');
  const property = fc.property(fc.array(keys, { maxLength: 40 }), (sequence) => {
    const { editor, typeText } = openEditor(['3.3', '', '5']);
    for (const key of sequence) {
      if (key === 'backspace') editor.pressKey({ kind: 'backspace' });
      else if (key === 'next') editor.selectNext();
      else if (key === 'previous') editor.selectPrevious();
      else if (key === 'skip') editor.toggleSkip();
      else if (key === 'undo') editor.undo();
      else typeText(key);
    }
    expect(editor.state.counts).toEqual(countResults(listCurrentPoints(editor.state)));
  });
  fc.assert(property, { seed: 1 });
});
