import type { ParsedPointFile } from '../formats/import/parse-point-file';
import type { CommandContext } from './context';

export const MAX_IMPORT_MEGABYTES = 5;

export type PickedPointFile = { fileName: string } & (
  ParsedPointFile | { kind: 'refused'; reason: 'tooLarge' }
);

/** Lets the user pick a file and parses it. Resolves to null when the user cancels. */
export async function pickPointFile({ services }: CommandContext): Promise<PickedPointFile | null> {
  const file = await services.files.pickFile();
  if (!file) return null;
  const fileName = file.name;
  try {
    if (file.byteCount > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
      return { fileName, kind: 'refused', reason: 'tooLarge' };
    }
    const bytes = await file.readBytes(0, file.byteCount);
    // The CSV and encoding libraries load on first use, not at app start.
    const { parsePointFile } = await import('../formats/import/parse-point-file');
    return { fileName, ...parsePointFile(bytes, fileName) };
  } finally {
    await file.discard();
  }
}
