import { comparePoint, compareSessions } from '../../../domain/comparison';
import { countResults, listMeasuredPoints } from '../../../domain/measured-points';
import type { SessionContent } from '../../../domain/types';
import { createExportFileName } from '../file-name';
import { formatSessionJson } from '../session-json';
import { drawBaselineTable } from './baseline-table';
import { loadFontSet } from './font-set';
import { drawHeading } from './heading';
import { drawMaps } from './maps';
import { PageFlow } from './page-flow';
import { drawFooters, drawRunningHeader, formatReportTitle } from './page-frame';
import { writePdfFile } from './pdf-file';
import { drawFailureTable, drawResultTable } from './reading-tables';
import type { ReportHost, ReportInput } from './report-input';
import { drawSealPanel } from './seal-panel';

/** Returns the bytes of the session's PDF report. */
export async function renderReport(input: ReportInput, host: ReportHost): Promise<Uint8Array> {
  const { content, exportTime } = input;
  const { session } = content;
  const fonts = await loadFontSet(listUserTexts(input), host);
  const flow = new PageFlow(fonts, host.yieldIfDue, (current) => {
    drawRunningHeader(current, session);
  });
  await drawSections(flow, input);
  await drawFooters(flow);
  const json = formatSessionJson(content, exportTime);
  await host.yieldIfDue();
  return writePdfFile(flow, {
    title: formatReportTitle(session),
    creationTime: exportTime,
    attachment: { name: createExportFileName(session, 'json', exportTime), json },
  });
}

async function drawSections(flow: PageFlow, input: ReportInput): Promise<void> {
  const { content, baseline, exportTime } = input;
  const { session } = content;
  const baselineContent = typeof baseline === 'string' ? null : baseline;
  const comparison = baselineContent && compareSessions(content, baselineContent);
  const points =
    comparison?.points ?? listMeasuredPoints(content).map((point) => comparePoint(point, null));
  const measuredPoints = points.map(({ current }) => current);
  await flow.yieldIfDue();

  drawHeading(flow, session, countResults(measuredPoints));
  await flow.yieldIfDue();
  await drawFailureTable(flow, points);
  await drawMaps(flow, session.boardSnapshot, measuredPoints);
  await drawResultTable(flow, points);
  if (session.notes !== '') await flow.drawParagraph('Notes', session.notes);
  if (comparison) await drawBaselineTable(flow, baselineContent.session, comparison);
  if (typeof baseline === 'string') await flow.drawParagraph('No baseline difference', baseline);
  drawSealPanel(flow, session.checksum, exportTime);
}

/** Returns every text of the user's that the report may print. */
function listUserTexts({ content, baseline }: ReportInput): string[] {
  const { boardSnapshot, pointSnapshot, serialNumber, operator, instrument, notes } =
    content.session;
  const baselineTexts = typeof baseline === 'string' ? [baseline] : listNames(baseline);
  return [
    boardSnapshot.name + boardSnapshot.revisionLabel + serialNumber + operator + instrument + notes,
    ...listNames(content),
    ...pointSnapshot.map(({ instruction }) => instruction),
    ...content.readings.map(({ note }) => note),
    ...baselineTexts,
  ];
}

function listNames(content: SessionContent | null): string[] {
  if (!content) return [];
  const { title, pointSnapshot } = content.session;
  return [
    title,
    ...pointSnapshot.map(({ refDes, signalName, unit }) => refDes + signalName + unit),
  ];
}
