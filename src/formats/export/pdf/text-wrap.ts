import type { FontSet } from './font-set';
import type { TextStyle } from './report-theme';

/** Absorbs rounding when a column is exactly as wide as its text. */
const WIDTH_TOLERANCE = 0.01;
/** A word with its trailing spaces, or one CJK character, after which a line may also break. */
const WORD_PATTERN = /[^ \u2E80-\u9FFF]+ *|[^]/g;

/** Breaks `text` at its line breaks and between words, and inside a word wider than `maxWidth`. */
export function wrapText(
  fonts: FontSet,
  text: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  const widthLimit = maxWidth + WIDTH_TOLERANCE;
  return text
    .split(/\r\n?|\n/)
    .flatMap((paragraph) => wrapParagraph(fonts, paragraph, style, widthLimit));
}

function wrapParagraph(
  fonts: FontSet,
  paragraph: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const word of paragraph.match(WORD_PATTERN) ?? []) {
    const parts = fonts.measureText(word.trimEnd(), style) > maxWidth ? Array.from(word) : [word];
    for (const part of parts) {
      // Trailing spaces are not drawn, so they may pass the edge.
      if (line !== '' && lineWidth + fonts.measureText(part.trimEnd(), style) > maxWidth) {
        lines.push(line.trimEnd());
        line = '';
        lineWidth = 0;
      }
      line += part;
      lineWidth += fonts.measureText(part, style);
    }
  }
  return [...lines, line.trimEnd()];
}
