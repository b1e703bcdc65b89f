import type { SessionContent } from '../domain/types';
import { createExportFileName } from '../formats/export/file-name';
import type { ExportFormat } from '../formats/export/file-name';
import { formatSessionJson } from '../formats/export/session-json';
import type { OutputFile } from '../services/file-service';
import { readSessionContent } from '../storage/session-content';
import { readProAccess } from './context';
import type { CommandContext } from './context';

export type ExportResult =
  { kind: 'ok'; file: OutputFile } | { kind: 'notFound' | 'integrityFailed' | 'proRequired' };

const MIME_TYPES: Record<ExportFormat, string> = {
  json: 'application/json',
  pdf: 'application/pdf',
  csv: 'text/csv',
};

export function isProFormat(format: ExportFormat): boolean {
  return format !== 'json';
}

/** Verifies the session's stored rows and writes its file. The caller shares or saves the file. */
export async function exportSession(
  context: CommandContext,
  sessionId: string,
  format: ExportFormat,
): Promise<ExportResult> {
  const { database, services } = context;
  // Only the read is exclusive: saving a reading must not wait for a long report.
  const content = await database.runExclusive(() => readSessionContent(database, sessionId));
  if (!content) return { kind: 'notFound' };
  if (content.integrity === 'failed') return { kind: 'integrityFailed' };
  if (isProFormat(format) && !(await readProAccess(context))) return { kind: 'proRequired' };

  const exportTime = services.getCurrentTime();
  const bytes = await createFileBytes(context, content, format, exportTime);
  const name = createExportFileName(content.session, format, exportTime);
  const file = await services.files.createOutputFile(name, MIME_TYPES[format]);
  await file.appendBytes(bytes);
  return { kind: 'ok', file };
}

/** The CSV and PDF libraries load on first use. */
async function createFileBytes(
  context: CommandContext,
  content: SessionContent,
  format: ExportFormat,
  exportTime: Date,
): Promise<Uint8Array> {
  switch (format) {
    case 'json':
      return new TextEncoder().encode(formatSessionJson(content, exportTime));
    case 'csv': {
      const { formatSessionCsv } = await import('../formats/export/session-csv');
      return new TextEncoder().encode(formatSessionCsv(content));
    }
    case 'pdf': {
      const { createPdfReport } = await import('./export-pdf');
      return createPdfReport(context, content, exportTime);
    }
  }
}
