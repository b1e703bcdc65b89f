import { deleteBoard } from '../../src/commands/boards';
import type { CommandContext } from '../../src/commands/context';
import { adoptSession } from '../../src/commands/sessions';
import {
  backUpToText,
  buildBackupText,
  mergeBackupText,
  replaceWithBackupText,
} from '../support/backups';
import {
  buildBoard,
  buildPoints,
  buildSealedSession,
  buildSession,
  OTHER_ID,
} from '../support/builders';
import { openSeededDevice } from '../support/seed';
import { failStatement, readStoredRows } from '../support/stored-rows';

const board = buildBoard();
const points = buildPoints(2);
const completed = buildSession(points, ['3.3', '3.9'], { state: 'completed' });
const SEED = {
  boards: [board],
  points,
  sessions: [buildSealedSession(points, ['3.3']), completed],
};

const otherBoard = buildBoard({ id: OTHER_ID });
const otherPoints = buildPoints(2, { boardId: otherBoard.id });
const BACKUP_TEXT = buildBackupText({
  boards: [board, otherBoard],
  points: otherPoints,
  sessions: [buildSealedSession(otherPoints, ['3.3']), buildSession(points, ['3.2'])],
});

const COMMANDS: [string, (context: CommandContext) => Promise<unknown>][] = [
  ['Merge', (context) => mergeBackupText(context, BACKUP_TEXT)],
  ['Replace all', (context) => replaceWithBackupText(context, BACKUP_TEXT)],
  ['adoption', (context) => adoptSession(context, completed.session.id)],
  ['board deletion', (context) => deleteBoard(context, board.id)],
];

describe.each(COMMANDS)('%s, with each SQL statement failing in turn', (_, runCommand) => {
  /** Retries until the command succeeds, and calls `afterFailure` after each failed attempt. */
  async function runUntilSuccess(
    { device, context }: Awaited<ReturnType<typeof openSeededDevice>>,
    afterFailure: () => Promise<void> | void,
  ) {
    const failedStatements: (string | null)[] = [];
    for (let statementIndex = 0; ; statementIndex++) {
      const injection = failStatement(device, statementIndex);
      const hasFailed = await runCommand(context).then(
        () => false,
        (error: Error) => {
          expect(error.message).toBe('Injected disk I/O error');
          return true;
        },
      );
      device.beforeStatement = () => undefined;
      if (!hasFailed) break;
      failedStatements.push(injection.failedSql);
      await afterFailure();
    }
    expect(failedStatements.at(-1)).toBe('COMMIT');
  }

  test('leaves exactly the old rows in the file', async () => {
    const opened = await openSeededDevice(SEED);
    const oldRows = await readStoredRows(opened.device);

    await runUntilSuccess(opened, async () => {
      expect(await readStoredRows(opened.device)).toEqual(oldRows);
    });
  });

  test('leaves the app’s own connection reading the old records', async () => {
    const opened = await openSeededDevice(SEED);
    const oldText = await backUpToText(opened.context);

    await runUntilSuccess(opened, async () => {
      expect(await backUpToText(opened.context)).toBe(oldText);
    });
  });

  test('notifies no screen of a change', async () => {
    const opened = await openSeededDevice(SEED);
    let notificationCount = 0;
    opened.database.subscribeToChanges(() => notificationCount++);

    await runUntilSuccess(opened, () => expect(notificationCount).toBe(0));
  });

  test('ends in the same state as a run without failures', async () => {
    const reference = await openSeededDevice(SEED);
    await runCommand(reference.context);
    const opened = await openSeededDevice(SEED);

    await runUntilSuccess(opened, () => undefined);

    expect(await backUpToText(opened.context)).toBe(await backUpToText(reference.context));
  });
});
