import stringifyCanonical from 'fast-json-stable-stringify';
import type { ReportProgress } from '../../domain/progress';
import type { JsonObject } from './backup-file';
import { RECORD_BATCH_SIZE, splitIntoBatches } from './batches';

interface CanonicalOutput {
  /** Receives whole JSON tokens, so a piece never ends inside a surrogate pair. */
  write: (text: string) => Promise<void> | void;
  report: ReportProgress;
  /** Maps an item of `file.sessions` to the value that is written for it. */
  loadSession?: (item: unknown) => Promise<unknown>;
}

/** Writes the RFC 8785 form of `file` in pieces, so that the whole text is never in memory. */
export async function writeCanonicalFile(
  file: JsonObject,
  { write, report, loadSession }: CanonicalOutput,
): Promise<void> {
  const fields = Object.keys(file)
    .sort()
    .map((name) => {
      const value = file[name];
      const batchSize = name === 'sessions' ? 1 : RECORD_BATCH_SIZE;
      const batches = Array.isArray(value) ? splitIntoBatches<unknown>(value, batchSize) : null;
      return { name, value, batches };
    });
  const batchCount = fields.reduce((sum, { batches }) => sum + (batches?.length ?? 0), 0);
  let writtenBatchCount = 0;

  async function writeArray(name: string, batches: unknown[][]): Promise<void> {
    await write('[');
    for (const [index, batch] of batches.entries()) {
      const items = name === 'sessions' && loadSession ? [await loadSession(batch[0])] : batch;
      await write((index === 0 ? '' : ',') + stringifyCanonical(items).slice(1, -1));
      writtenBatchCount += 1;
      await report(writtenBatchCount / batchCount);
    }
    await write(']');
  }

  await write('{');
  for (const [index, { name, value, batches }] of fields.entries()) {
    await write(`${index === 0 ? '' : ','}${JSON.stringify(name)}:`);
    await (batches ? writeArray(name, batches) : write(stringifyCanonical(value)));
  }
  await write('}');
}
