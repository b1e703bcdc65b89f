import { createBackup } from '../../src/commands/backup';
import { createBoard, deleteBoard } from '../../src/commands/boards';
import type { CommandContext } from '../../src/commands/context';
import { updateEntitlement } from '../../src/commands/entitlement';
import { exportSession } from '../../src/commands/export-session';
import { cloneSession, startSession } from '../../src/commands/sessions';
import { buildBoard, buildPoints, buildSealedSession, OTHER_ID } from '../support/builders';
import { buildEntitlement } from '../support/entitlements';
import { openSeededDevice } from '../support/seed';

const EXPIRY_TIME = '2027-02-01T00:00:00.000Z';
const LAST_GRACE_TIME = '2027-02-08T00:00:00.000Z';
const FIRST_LAPSED_TIME = '2027-02-08T00:00:00.001Z';

const board = buildBoard();
const otherBoard = buildBoard({ id: OTHER_ID, name: 'Motor Driver' });
const points = buildPoints(1);
const sealed = buildSealedSession(points, ['3.3']);
const sessionId = sealed.session.id;

type Action = [name: string, run: (context: CommandContext) => Promise<{ kind: string }>];

const PRO_ACTIONS: Action[] = [
  ['a new board', (context) => createBoard(context, board)],
  ['cloning', (context) => cloneSession(context, sessionId)],
  ['PDF export', (context) => exportSession(context, sessionId, 'pdf')],
  ['CSV export', (context) => exportSession(context, sessionId, 'csv')],
];

const FREE_ACTIONS: Action[] = [
  ['a new session', (context) => startSession(context, board.id)],
  ['JSON export', (context) => exportSession(context, sessionId, 'json')],
  ['backup', (context) => createBackup(context, () => undefined)],
  ['board deletion', (context) => deleteBoard(context, otherBoard.id)],
];

/** A subscriber with two boards, whose renewal was never verified. */
async function openContextAt(time: string) {
  const seed = { boards: [board, otherBoard], points, sessions: [sealed] };
  const { device, context } = await openSeededDevice(seed);
  await updateEntitlement(context, () => buildEntitlement('pro_monthly', EXPIRY_TIME));
  device.currentTime = new Date(time);
  return context;
}

test.each(PRO_ACTIONS)('the end of the grace period still allows %s', async (_, runAction) => {
  expect((await runAction(await openContextAt(LAST_GRACE_TIME))).kind).toBe('ok');
});

test.each(PRO_ACTIONS)('a lapse blocks %s', async (_, runAction) => {
  expect((await runAction(await openContextAt(FIRST_LAPSED_TIME))).kind).toBe('proRequired');
});

test.each(FREE_ACTIONS)('a lapse still allows %s', async (_, runAction) => {
  expect((await runAction(await openContextAt(FIRST_LAPSED_TIME))).kind).toBe('ok');
});
