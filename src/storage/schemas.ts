import type { RxJsonSchema } from 'rxdb/plugins/core';
import type { Entitlement } from '../domain/entitlement';
import type { SessionListItem } from '../domain/session-summary';
import type { Board, Reading, SessionSnapshot, TestPoint } from '../domain/types';

export interface Settings {
  entitlement: Entitlement | null;
  lastBackupAt: string | null;
}

/** The document type of each collection. A snapshot and a reading set have their session's id. */
export interface Documents {
  boards: Board;
  testPoints: TestPoint;
  sessions: SessionListItem;
  snapshots: SessionSnapshot & { id: string };
  readingSets: { id: string; readings: Reading[] };
  settings: Settings & { id: string };
}

export type CollectionName = keyof Documents;

const ID = { type: 'string', maxLength: 36 } as const;
const STRING = { type: 'string' } as const;
const NUMBER = { type: 'number' } as const;
const BOOLEAN = { type: 'boolean' } as const;
const OBJECT = { type: 'object' } as const;
const OBJECT_ARRAY = { type: 'array', items: OBJECT } as const;
const NULLABLE_STRING = { type: ['string', 'null'] } as const;
const NULLABLE_NUMBER = { type: ['number', 'null'] } as const;

function createSchema<Doc extends { id: string }>(
  version: number,
  properties: RxJsonSchema<Doc>['properties'],
  indexes: string[][] = [],
): RxJsonSchema<Doc> {
  const required = Object.keys(properties) as Extract<keyof Doc, string>[];
  const primaryKey = 'id' as Extract<keyof Doc, string>;
  return { version, type: 'object', primaryKey, properties, required, indexes };
}

/** RxDB refuses a stored collection whose schema changed: raise its version and add a migration. */
export const SCHEMAS: { [Name in CollectionName]: RxJsonSchema<Documents[Name]> } = {
  boards: createSchema<Documents['boards']>(0, {
    id: ID,
    name: STRING,
    revisionLabel: STRING,
    notes: STRING,
    outlineWidth: NUMBER,
    outlineHeight: NUMBER,
    cadOriginX: NULLABLE_NUMBER,
    cadOriginY: NULLABLE_NUMBER,
    createdAt: STRING,
    updatedAt: STRING,
  }),
  testPoints: createSchema<Documents['testPoints']>(
    0,
    {
      id: ID,
      boardId: ID,
      refDes: STRING,
      signalName: STRING,
      instruction: STRING,
      unit: STRING,
      tolType: STRING,
      nominal: NULLABLE_NUMBER,
      tolValue: NULLABLE_NUMBER,
      minValue: NULLABLE_NUMBER,
      maxValue: NULLABLE_NUMBER,
      side: STRING,
      x: NULLABLE_NUMBER,
      y: NULLABLE_NUMBER,
      order: NUMBER,
      archived: BOOLEAN,
    },
    [['boardId', 'archived']],
  ),
  sessions: createSchema<Documents['sessions']>(
    0,
    {
      id: ID,
      boardId: ID,
      title: STRING,
      serialNumber: STRING,
      operator: STRING,
      instrument: STRING,
      notes: STRING,
      state: { type: 'string', maxLength: 9 },
      prevState: NULLABLE_STRING,
      sourceSessionId: NULLABLE_STRING,
      isBaseline: BOOLEAN,
      startedAt: STRING,
      completedAt: NULLABLE_STRING,
      adoptedAt: NULLABLE_STRING,
      checksum: NULLABLE_STRING,
      summary: {
        type: 'object',
        properties: { editedAt: { type: 'string', maxLength: 24 } },
        required: ['editedAt'],
      },
    },
    [
      ['boardId', 'summary.editedAt'],
      ['state', 'summary.editedAt'],
    ],
  ),
  snapshots: createSchema<Documents['snapshots']>(0, {
    id: ID,
    boardSnapshot: OBJECT,
    pointSnapshot: OBJECT_ARRAY,
  }),
  readingSets: createSchema<Documents['readingSets']>(0, { id: ID, readings: OBJECT_ARRAY }),
  settings: createSchema<Documents['settings']>(0, {
    id: ID,
    entitlement: { type: ['object', 'null'] },
    lastBackupAt: NULLABLE_STRING,
  }),
};
