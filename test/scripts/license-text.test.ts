import { splitIntoParagraphs } from '../../scripts/license-text';

test('joins hard-wrapped lines', () => {
  expect(splitIntoParagraphs('The above\r\n  copyright notice')).toEqual([
    'The above copyright notice',
  ]);
});

test.each(['', '  ', '-----'])('the line "%s" ends a paragraph', (separator) => {
  expect(splitIntoParagraphs(`First\n${separator}\nSecond\n`)).toEqual(['First', 'Second']);
});

test.each(['Copyright (c) 2020 A', '* Item', '2. Item', '(b) Item'])(
  '"%s" keeps its own line',
  (line) => {
    expect(splitIntoParagraphs(`First\n${line}`)).toEqual([`First\n${line}`]);
  },
);
