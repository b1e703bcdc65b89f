import { useEffect, useRef, useState } from 'react';
import { exportSession } from '../../commands/export-session';
import type { ExportFormat } from '../../formats/export/file-name';
import type { OutputFile } from '../../services/file-service';
import { useRunWithPro } from '../pro/use-pro';
import { useCommandContext } from '../shell/app-context';

export type ExportDestination = 'share' | 'save';

export type ExportStatus =
  | { kind: 'idle' | 'notFound' | 'integrityFailed' }
  | { kind: 'writing' | 'saved' | 'writeFailed' | 'deliveryFailed'; format: ExportFormat };

interface ExportRunner {
  status: ExportStatus;
  /** Ignores the call while a file is being written. */
  startExport: (format: ExportFormat, destination: ExportDestination) => void;
}

const IDLE: ExportStatus = { kind: 'idle' };

export function useExport(sessionId: string): ExportRunner {
  const context = useCommandContext();
  const runWithPro = useRunWithPro();
  const [status, setStatus] = useState<ExportStatus>(IDLE);
  // State updates after the render, which is too late for a double tap.
  const isWritingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function runExport(format: ExportFormat, destination: ExportDestination): Promise<void> {
    isWritingRef.current = true;
    setStatus({ kind: 'writing', format });
    const result = await runWithPro(() => exportSession(context, sessionId, format)).catch(
      () => null,
    );
    isWritingRef.current = false;
    // Closing the sheet cancels the export.
    if (!isMountedRef.current) return;
    if (result === null) setStatus({ kind: 'writeFailed', format });
    else if (result.kind === 'ok') await deliverFile(result.file, format, destination);
    else setStatus(result.kind === 'proRequired' ? IDLE : { kind: result.kind });
  }

  async function deliverFile(
    file: OutputFile,
    format: ExportFormat,
    destination: ExportDestination,
  ): Promise<void> {
    // The system sheet's promise may never settle, so the controls do not wait for it.
    setStatus(IDLE);
    try {
      if (destination === 'share') await file.share();
      else if ((await file.saveToDevice()) === 'saved') setStatus({ kind: 'saved', format });
    } catch {
      setStatus({ kind: 'deliveryFailed', format });
    }
  }

  return {
    status,
    startExport: (format, destination) => {
      if (!isWritingRef.current) void runExport(format, destination);
    },
  };
}
