import { TextEncoder } from '@exodus/bytes/encoding.js';
import fc from 'fast-check';
import { createBoard, deleteBoard, updateBoard } from '../../src/commands/boards';
import type { CommandContext } from '../../src/commands/context';
import { importPoints } from '../../src/commands/import-points';
import {
  addPoint,
  duplicatePoint,
  reorderPoint,
  unarchivePoint,
  updatePoint,
} from '../../src/commands/points';
import { editPoints, removePoints } from '../../src/commands/points-bulk';
import { saveReadings } from '../../src/commands/readings';
import * as sessionCommands from '../../src/commands/sessions';
import { updateSessionPoints } from '../../src/commands/update-points';
import type { BulkEdit } from '../../src/domain/point-bulk-edit';
import type { Limits } from '../../src/domain/types';
import { parsePointFile } from '../../src/formats/import/parse-point-file';
import { readDocuments } from '../../src/storage/documents';
import { readSessionContent } from '../../src/storage/session-content';
import { writeSeed } from './seed';
import type { TestDevice } from './test-device';

/** What one command acts on. An id is '' when no such record exists. */
interface Target {
  context: CommandContext;
  boardId: string;
  pointId: string;
  pointIds: string[];
  sessionId: string;
  choice: number;
  text: string;
}

const NO_LIMITS: Limits = {
  unit: '°C',
  tolType: 'none',
  nominal: null,
  tolValue: null,
  minValue: null,
  maxValue: null,
};
const LIMITS: Limits[] = [
  NO_LIMITS,
  { ...NO_LIMITS, unit: 'V', tolType: 'pct', nominal: 3.3, tolValue: 5 },
  { ...NO_LIMITS, unit: 'mV', tolType: 'abs', nominal: -0.5, tolValue: 0 },
  { ...NO_LIMITS, unit: 'kΩ', tolType: 'range', minValue: 10 },
];
const BULK_EDITS: BulkEdit[] = [
  { kind: 'unit', unit: 'mV', unconvertible: 'skip' },
  { kind: 'unit', unit: 'mV', unconvertible: 'relabel' },
  { kind: 'side', side: 'bottom' },
  { kind: 'netName', tolerancePercent: 3, scope: 'all' },
  ...LIMITS.map((limits): BulkEdit => ({ kind: 'limits', limits })),
];
const ENTERED_TEXTS = ['3.300', '3,47', '-0', 'OL', '', '1e-7', '12'];
const IMPORT_FILE = 'Ref,Net,X,Y,Nominal,Tolerance\nTP1,+5V,10,20,5,2%\nTP7,GND,-4.5,3,,\n';

function pickItem<Item>(items: readonly Item[], index: number) {
  return items[index % items.length] as Item;
}

function createBoardFields({ text, choice }: Target) {
  return {
    name: `B${text}`,
    revisionLabel: text,
    notes: text,
    outlineWidth: 1 + choice / 10,
    outlineHeight: 60,
  };
}

function createDefinition({ text, choice }: Target) {
  const position = choice % 5 === 0 ? null : choice / 1000;
  const names = {
    refDes: `TP${choice % 7}`,
    signalName: pickItem(['+3V3', text], choice),
    instruction: text,
  };
  return { ...pickItem(LIMITS, choice), ...names, side: 'top' as const, x: position, y: position };
}

async function measurePoints({ context, sessionId, choice, text }: Target) {
  const content = await readSessionContent(context.database, sessionId);
  const entries = (content?.session.pointSnapshot ?? []).map(({ id }, index) => ({
    pointId: id,
    text: pickItem(ENTERED_TEXTS, choice + index),
    skipped: (choice + index) % 11 === 0,
    note: index === 0 ? text : '',
  }));
  return saveReadings(context, sessionId, entries);
}

function importFile({ context, boardId, choice }: Target) {
  const parsed = parsePointFile(new TextEncoder().encode(IMPORT_FILE), 'points.csv');
  if (parsed.kind !== 'parsed') throw new Error(`IMPORT_FILE was not parsed: ${parsed.kind}`);
  return importPoints(
    context,
    boardId,
    {
      rows: parsed.rows,
      parts: parsed.rows,
      flipsBottomX: false,
      existingPoints: pickItem(['skip', 'update'] as const, choice),
    },
    'replace',
  );
}

/** Random single steps rarely reach a sealed session, so this takes a new one all the way. */
async function sealNewSession(target: Target) {
  const { context, boardId } = target;
  const started = await sessionCommands.startSession(context, boardId);
  if (started.kind !== 'ok') return started;
  await measurePoints({ ...target, sessionId: started.sessionId });
  await sessionCommands.completeSession(context, started.sessionId);
  return sessionCommands.adoptSession(context, started.sessionId);
}

const COMMANDS = {
  createBoard: (target) => createBoard(target.context, createBoardFields(target)),
  updateBoard: (target) => updateBoard(target.context, target.boardId, createBoardFields(target)),
  deleteBoard: ({ context, boardId }) => deleteBoard(context, boardId),
  addPoint: (target) => addPoint(target.context, target.boardId, createDefinition(target)),
  updatePoint: (target) => updatePoint(target.context, target.pointId, createDefinition(target)),
  duplicatePoint: (target) =>
    duplicatePoint(target.context, target.pointId, createDefinition(target)),
  reorderPoint: ({ context, pointId, choice }) => reorderPoint(context, pointId, choice % 4),
  unarchivePoint: ({ context, pointId }) => unarchivePoint(context, pointId),
  removePoints: ({ context, boardId, pointId }) =>
    removePoints(context, { boardId, pointIds: [pointId] }),
  editPoints: ({ context, boardId, pointIds, choice }) =>
    editPoints(context, { boardId, pointIds }, pickItem(BULK_EDITS, choice), 'replace'),
  importFile,
  measurePoints,
  sealNewSession,
  startSession: ({ context, boardId }) => sessionCommands.startSession(context, boardId),
  updateSessionPoints: ({ context, sessionId }) => updateSessionPoints(context, sessionId),
  updateSessionDetails: ({ context, sessionId, text }) =>
    sessionCommands.updateSessionDetails(context, sessionId, {
      title: `S${text}`,
      serialNumber: text,
      operator: text,
      instrument: text,
      notes: text,
    }),
  completeSession: ({ context, sessionId }) => sessionCommands.completeSession(context, sessionId),
  reopenSession: ({ context, sessionId }) => sessionCommands.reopenSession(context, sessionId),
  adoptSession: ({ context, sessionId }) => sessionCommands.adoptSession(context, sessionId),
  cloneSession: ({ context, sessionId }) => sessionCommands.cloneSession(context, sessionId),
  archiveSession: ({ context, sessionId }) => sessionCommands.archiveSession(context, sessionId),
  unarchiveSession: ({ context, sessionId }) =>
    sessionCommands.unarchiveSession(context, sessionId),
  deleteSession: ({ context, sessionId }) => sessionCommands.deleteSession(context, sessionId),
} satisfies Record<string, (target: Target) => Promise<unknown>>;

type CommandName = keyof typeof COMMANDS;

const FREQUENT_COMMANDS: CommandName[] = [
  'addPoint',
  'sealNewSession',
  'cloneSession',
  'measurePoints',
];

function createStepArbitrary(names: CommandName[]) {
  return fc.record({
    name: fc.constantFrom(...names),
    index: fc.nat(1000),
    choice: fc.nat(1000),
    // Includes a lone surrogate, a combining mark and characters that JSON and SQL escape.
    text: fc.string({ unit: fc.constantFrom(...'ae Ω电"\'\\\n\u0301😀', '\uD800'), maxLength: 6 }),
  });
}

/** A board and a point, then random commands; many are refused, as a user's would be. */
export const commandSequenceArbitrary = fc
  .tuple(
    createStepArbitrary(['createBoard']),
    createStepArbitrary(['addPoint']),
    fc.array(
      createStepArbitrary([
        ...(Object.keys(COMMANDS) as CommandName[]),
        ...FREQUENT_COMMANDS,
        ...FREQUENT_COMMANDS,
      ]),
      { minLength: 10, maxLength: 40, size: 'max' },
    ),
  )
  .map(([boardStep, pointStep, steps]) => [boardStep, pointStep, ...steps]);

export type CommandStep = (typeof commandSequenceArbitrary extends fc.Arbitrary<infer Steps>
  ? Steps
  : never)[number];

/** Runs `steps` as a Pro user, one minute apart. */
export async function runCommandSequence(
  device: TestDevice,
  context: CommandContext,
  steps: CommandStep[],
) {
  const { database } = context;
  await writeSeed(context, { isPro: true });
  for (const { name, index, choice, text } of steps) {
    device.currentTime = new Date(device.currentTime.getTime() + 60_000);
    const getIds = (records: { id: string }[]) => records.map(({ id }) => id).sort();
    const pickId = (ids: string[]) => ids[index % ids.length] ?? '';
    const boardId = pickId(getIds(await readDocuments(database, 'boards')));
    const pointIds = getIds(await readDocuments(database, 'testPoints', { boardId }));
    const sessionId = pickId(getIds(await readDocuments(database, 'sessions')));
    await COMMANDS[name]({
      context,
      boardId,
      pointId: pickId(pointIds),
      pointIds,
      sessionId,
      choice,
      text,
    });
  }
}
