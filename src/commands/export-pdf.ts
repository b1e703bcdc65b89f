import { renderReport } from '../formats/export/pdf/render-report';
import type { ReportInput } from '../formats/export/pdf/report-input';
import type { SessionContent } from '../domain/types';
import { readBaseline } from '../storage/baseline';
import type { Baseline } from '../storage/baseline';
import type { CommandContext } from './context';
import { REPORT_FONT_SOURCES } from './export-fonts';
import { createYielder } from './time-slicing';

// This module pulls in the PDF libraries and fonts, so load it only with import().

/** `content` must not have failed verification. */
export async function createPdfReport(
  { database, services }: CommandContext,
  content: SessionContent,
  exportTime: Date,
): Promise<Uint8Array> {
  const yieldIfDue = createYielder();
  const baseline = await database.runExclusive(() => readBaseline(database, content.session));
  await yieldIfDue();
  return renderReport(
    { content, baseline: getReportBaseline(baseline), exportTime },
    { loadFont: (name) => services.files.readAsset(REPORT_FONT_SOURCES[name]), yieldIfDue },
  );
}

/** The messages address the report's recipient, who does not have the device. */
function getReportBaseline(baseline: Baseline): ReportInput['baseline'] {
  switch (baseline.kind) {
    case 'available':
      return baseline.content;
    case 'none':
    case 'self':
      return null;
    case 'sourceAbsent':
      return 'The session that this one was cloned from was not on the exporting device.';
    case 'sourceUnsealed':
      return `This session was cloned from “${baseline.title}”, which was not sealed.`;
    case 'failed':
      return `The baseline, “${baseline.title}”, failed its integrity check.`;
  }
}
