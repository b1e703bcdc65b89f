import { MAX_IMPORT_MEGABYTES } from '../../commands/import-file';
import type { PickedPointFile } from '../../commands/import-file';

type RefusalReason = Extract<PickedPointFile, { kind: 'refused' }>['reason'];

const EXPORT_LESS = 'Export only the test points, or a placement file, and pick that.';
const PICK_INSTEAD = 'Pick a CSV table, a placement file or an IPC-D-356 netlist.';

export const REFUSAL_MESSAGES: Record<RefusalReason, { title: string; advice: string }> = {
  tooLarge: {
    title: `This file is over ${MAX_IMPORT_MEGABYTES} MB`,
    advice: EXPORT_LESS,
  },
  tooManyLines: { title: 'This file has too many rows', advice: EXPORT_LESS },
  empty: { title: 'This file is empty', advice: 'Export it again, then pick the new file.' },
  workbook: {
    title: 'This is a workbook or a ZIP archive',
    advice: 'Save the sheet as CSV, or unpack the archive, and pick that file.',
  },
  picture: { title: 'This is a picture or a PDF', advice: PICK_INSTEAD },
  design: {
    title: 'This is a design or Gerber file',
    advice: 'Export an IPC-D-356 netlist or a placement file from your CAD tool, and pick that.',
  },
  json: {
    title: 'This is a JSON file',
    advice: `A backup opens in Backup & Restore. ${PICK_INSTEAD}`,
  },
  notText: { title: 'This file isn’t readable text', advice: PICK_INSTEAD },
  notTable: { title: 'No table was found in this file', advice: PICK_INSTEAD },
  noRows: {
    title: 'This file has column names but no rows',
    advice: 'Add a row for each point, then pick it again.',
  },
};
