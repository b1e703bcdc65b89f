import { boolean, number, object, string } from 'yup';
import type { NumberSchema, ObjectSchema, StringSchema } from 'yup';
import { describeMaxLength, MAX_LENGTHS, MAX_OUTLINE_MM, MIN_OUTLINE_MM } from './field-limits';
import type {
  Board,
  BoardSnapshot,
  Reading,
  SessionDetails,
  SessionHeader,
  TestPoint,
} from './types';

// Field rules of stored records, shared by forms, commands and restore.
// Validate with `{ strict: true }`. Custom messages are shown to the user.

export function createTextSchema(maxLength: number): StringSchema<string> {
  return string().defined().max(maxLength, describeMaxLength(maxLength));
}

function createRequiredTextSchema(label: string, maxLength: number): StringSchema<string> {
  const message = `Enter ${label} of 1 to ${maxLength} characters.`;
  return string().defined().min(1, message).max(maxLength, message);
}

/** yup's `number()` alone accepts Infinity, which canonical JSON would write as null. */
function createFiniteNumberSchema(): NumberSchema<number> {
  return number().defined().min(-Number.MAX_VALUE).max(Number.MAX_VALUE);
}

export function isId(value: unknown): boolean {
  return typeof value === 'string' && /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(value);
}

export function isIsoTime(value: unknown): boolean {
  return typeof value === 'string' && new Date(value).toJSON() === value;
}

const OUTLINE_MESSAGE = `Enter ${MIN_OUTLINE_MM} to ${MAX_OUTLINE_MM} mm.`;
const outlineLengthSchema = number()
  .defined()
  .min(MIN_OUTLINE_MM, OUTLINE_MESSAGE)
  .max(MAX_OUTLINE_MM, OUTLINE_MESSAGE);
const idSchema = string().defined().test({ name: 'id', skipAbsent: true, test: isId });
const fractionSchema = number().defined().min(0).max(1).nullable();
export const timeSchema = string()
  .defined()
  .test({ name: 'iso-time', skipAbsent: true, test: isIsoTime });

export const boardSnapshotSchema: ObjectSchema<BoardSnapshot> = object({
  name: createRequiredTextSchema('a name', MAX_LENGTHS.boardName),
  revisionLabel: createTextSchema(MAX_LENGTHS.revisionLabel),
  outlineWidth: outlineLengthSchema,
  outlineHeight: outlineLengthSchema,
});

export const boardSchema: ObjectSchema<Board> = boardSnapshotSchema.shape({
  id: idSchema,
  notes: createTextSchema(MAX_LENGTHS.note),
  cadOriginX: createFiniteNumberSchema().nullable(),
  cadOriginY: createFiniteNumberSchema().nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

export const testPointSchema: ObjectSchema<TestPoint> = object({
  id: idSchema,
  boardId: idSchema,
  refDes: createRequiredTextSchema('a designator', MAX_LENGTHS.refDes),
  signalName: createTextSchema(MAX_LENGTHS.signalName),
  instruction: createTextSchema(MAX_LENGTHS.note),
  unit: createTextSchema(MAX_LENGTHS.unit),
  tolType: string()
    .defined()
    .oneOf(['abs', 'pct', 'range', 'none'] as const),
  nominal: createFiniteNumberSchema().nullable(),
  tolValue: createFiniteNumberSchema().nullable(),
  minValue: createFiniteNumberSchema().nullable(),
  maxValue: createFiniteNumberSchema().nullable(),
  side: string()
    .defined()
    .oneOf(['top', 'bottom'] as const),
  x: fractionSchema,
  y: fractionSchema,
  order: createFiniteNumberSchema().integer(),
  archived: boolean().defined(),
});

export const sessionDetailsSchema: ObjectSchema<SessionDetails> = object({
  title: createRequiredTextSchema('a title', MAX_LENGTHS.sessionDetail),
  serialNumber: createTextSchema(MAX_LENGTHS.sessionDetail),
  operator: createTextSchema(MAX_LENGTHS.sessionDetail),
  instrument: createTextSchema(MAX_LENGTHS.sessionDetail),
  notes: createTextSchema(MAX_LENGTHS.note),
});

export const sessionHeaderSchema: ObjectSchema<SessionHeader> = sessionDetailsSchema.shape({
  id: idSchema,
  boardId: idSchema,
  // The form requires a title, but the backup format does not.
  title: createTextSchema(MAX_LENGTHS.sessionDetail),
  state: string()
    .defined()
    .oneOf(['draft', 'completed', 'adopted', 'archived'] as const),
  prevState: string()
    .defined()
    .oneOf(['completed', 'adopted'] as const)
    .nullable(),
  sourceSessionId: idSchema.nullable(),
  isBaseline: boolean().defined(),
  startedAt: timeSchema,
  completedAt: timeSchema.nullable(),
  adoptedAt: timeSchema.nullable(),
  checksum: string()
    .defined()
    .matches(/^[\da-f]{64}$/)
    .nullable(),
});

export const readingSchema: ObjectSchema<Reading> = object({
  id: idSchema,
  sessionId: idSchema,
  testPointId: idSchema,
  value: createFiniteNumberSchema().nullable(),
  overRange: boolean().defined(),
  skipped: boolean().defined(),
  enteredText: createTextSchema(MAX_LENGTHS.enteredText),
  note: createTextSchema(MAX_LENGTHS.note),
  enteredAt: timeSchema,
  result: string()
    .defined()
    .oneOf(['pass', 'fail', 'missing', 'recorded'] as const),
});
