import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** `x` and `y` are the start of the baseline, in points from the top-left corner of the page. */
interface TextItem {
  text: string;
  x: number;
  y: number;
  width: number;
}

export type ParsedPdf = ReturnType<typeof readPdf>;

/** Parses `bytes` with PDF.js, which shares no code with the writer. */
export function readPdf(bytes: Uint8Array) {
  const output = execFileSync(process.execPath, [path.join(__dirname, 'extract-pdf-text.mjs')], {
    input: bytes,
    maxBuffer: 256 * 1024 * 1024,
  });
  const parsed: { pages: TextItem[][]; attachments: { name: string; text: string }[] } = JSON.parse(
    output.toString(),
  );
  const pages = parsed.pages.map((items) => ({ items, lines: joinLines(items) }));
  const lines = pages.flatMap((page) => page.lines);
  return { pages, lines, text: lines.join(' '), attachments: parsed.attachments };
}

/** Joins consecutive items that share a baseline, with one space at each gap. */
function joinLines(items: TextItem[]): string[] {
  const text = items.map((item, index) => {
    const previous = items[index - 1];
    if (!previous) return item.text;
    if (Math.abs(item.y - previous.y) > 0.1) return `\n${item.text}`;
    return Math.abs(item.x - previous.x - previous.width) > 1 ? ` ${item.text}` : item.text;
  });
  return text.join('').replace(/ +/g, ' ').split('\n');
}
