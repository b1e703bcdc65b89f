import { createExportFileName } from '../formats/export/file-name';
import type { ExportFormat } from '../formats/export/file-name';
import { formatSessionJson } from '../formats/export/session-json';
import type { OutputFile } from '../services/file-service';
import { readSessionContent } from '../storage/session-content';
import { readProAccess } from './context';
import type { CommandContext } from './context';

export type ExportResult =
  { kind: 'ok'; file: OutputFile } | { kind: 'notFound' | 'integrityFailed' | 'proRequired' };

export function isProFormat(format: ExportFormat): boolean {
  return format !== 'json';
}

export async function exportSession(
  context: CommandContext,
  sessionId: string,
  format: ExportFormat,
): Promise<ExportResult> {
  const { database, services } = context;
  const content = await database.runExclusive(() => readSessionContent(database, sessionId));
  if (!content) return { kind: 'notFound' };
  if (content.integrity === 'failed') return { kind: 'integrityFailed' };
  if (isProFormat(format) && !(await readProAccess(context))) return { kind: 'proRequired' };
  const exportTime = services.getCurrentTime();
  const name = createExportFileName(content.session, format, exportTime);
  const file = await services.files.createOutputFile(name, 'application/json');
  await file.appendText(formatSessionJson(content, exportTime));
  return { kind: 'ok', file };
}
