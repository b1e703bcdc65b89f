/** A list item or a copyright line keeps its own line. */
const WRAPPED_LINE_BREAK = /\n(?!copyright (\(c\)|©|\d)|[*-] |\(?(\d+|[a-z])[.)] )/gi;
const HORIZONTAL_RULE = /^[-=_*]{3,}$/;

/** Splits a licence into paragraphs and removes its hard wrapping, which no phone width fits. */
export function splitIntoParagraphs(text: string): string[] {
  return text
    .split(/\r?\n/)
    .map((line) => line.trim().replace(/\s+/g, ' ').replace(HORIZONTAL_RULE, ''))
    .join('\n')
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.trim().replace(WRAPPED_LINE_BREAK, ' '))
    .filter((paragraph) => paragraph !== '');
}
