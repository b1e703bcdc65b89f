import { REPORT_FONT_SOURCES } from '../../src/commands/export-fonts';
import { listMeasuredPoints } from '../../src/domain/measured-points';
import { formatReadingValue } from '../../src/domain/reading-format';
import type { SessionContent } from '../../src/domain/types';
import { renderReport } from '../../src/formats/export/pdf/render-report';
import type { ReportFontName } from '../../src/formats/export/pdf/report-input';
import { FakeFiles } from '../fakes/fake-files';
import { readPdf } from './read-pdf';
import type { ParsedPdf } from './read-pdf';
import { readFixtureSeed } from './seed';

export const EXPORT_TIME = new Date('2027-01-08T14:32:00.000Z');

export async function createReport(
  content: SessionContent,
  baseline: SessionContent | null = null,
) {
  const loadedFonts: ReportFontName[] = [];
  const bytes = await renderReport(
    { content, baseline, exportTime: EXPORT_TIME },
    {
      loadFont: (name) => {
        loadedFonts.push(name);
        return new FakeFiles().readAsset(REPORT_FONT_SOURCES[name]);
      },
      yieldIfDue: async () => undefined,
    },
  );
  return { ...readPdf(bytes), loadedFonts };
}

export type Report = Awaited<ReturnType<typeof createReport>>;

export function getFixture(name: 'valid-sample' | 'valid-edge-cases', title: string) {
  const content = readFixtureSeed(name).sessions.find(({ session }) => session.title === title);
  if (!content) throw new Error(`${name} has no session titled "${title}"`);
  return content;
}

/** `notes[index]` becomes the note of `content.readings[index]`. */
export function addNotes({ session, readings }: SessionContent, notes: string[]): SessionContent {
  return {
    session,
    readings: readings.map((reading, index) => ({ ...reading, note: notes[index] ?? '' })),
  };
}

/** Returns the designators that have no line with their signal, reading, unit and result. */
export function findMissingRows({ lines }: ParsedPdf, content: SessionContent) {
  return listMeasuredPoints(content)
    .filter(({ point, reading, result }) => {
      const start = `${point.refDes} ${point.signalName}`;
      const status = reading?.skipped ? 'skipped' : result;
      const end = `${formatReadingValue(reading, point.unit)} ${point.unit} ${status}`;
      return !lines.some(
        (line) => line.startsWith(start) && line.toLowerCase().endsWith(end.toLowerCase()),
      );
    })
    .map(({ point }) => point.refDes);
}

/** Returns the text that reaches into the page's margins, or that comes between body and footer. */
export function findStrayText({ pages }: ParsedPdf) {
  return pages.flatMap(({ items }) => {
    const footerIndex = items.findIndex(({ text }) => text.startsWith('Bench Record.'));
    return items.filter(
      ({ x, y, width }, index) => x < 15 || x + width > 566 || (index < footerIndex && y > 790),
    );
  });
}

export function findText({ pages }: ParsedPdf, text: string) {
  const item = pages.flatMap(({ items }) => items).find((candidate) => candidate.text === text);
  if (!item) throw new Error(`The report has no text item "${text}"`);
  return item;
}
