import { checkBackup, mergeBackup } from '../src/commands/restore';
import type { Services } from '../src/services/services';
import { readDeviceOverview } from '../src/storage/backup-queries';
import { openDatabase } from '../src/storage/database';
import sampleText from '../test/fixtures/backups/valid-sample.json?raw';
import { createPickedFile } from './browser-files';

/** Restores the sample backup, unless the database already holds a board. */
export async function restoreSample(services: Services): Promise<void> {
  const database = await openDatabase(services);
  try {
    if ((await readDeviceOverview(database)).boardCount > 0) return;
    const context = { database, services };
    const file = createPickedFile(new File([sampleText], 'valid-sample.json'));
    const backup = await checkBackup(context, file, ignoreProgress);
    if (backup.kind === 'refused') {
      throw new Error(`valid-sample.json was refused: ${backup.problem.reason}`);
    }
    await mergeBackup(context, backup.contents, ignoreProgress);
  } finally {
    await database.close();
  }
}

function ignoreProgress(): void {
  // The page's own loading message is shown meanwhile.
}
