import { rxStorageWriteErrorToRxError } from 'rxdb/plugins/core';
import type { BulkWriteRow, RxDocumentData, RxStorageInstance } from 'rxdb/plugins/core';
import type { Database } from './database';
import type { CollectionName, Documents } from './schemas';
import { OPEN_TRANSACTION_CONTEXT } from './sqlite-storage';

/** Documents to insert or replace, and ids to delete, in one collection. An id may appear once. */
export type Change = {
  [Name in CollectionName]: { collection: Name; put?: Documents[Name][]; removeIds?: string[] };
}[CollectionName];

interface Identified {
  id: string;
}

/**
 * Applies `changes` in order, all or none. This is the only write path; call it inside
 * `runExclusive`. RxDB keeps references to written documents, so do not mutate them afterwards.
 * `afterChange` runs inside the transaction, so it must not read the database.
 */
export function commitChanges(
  database: Database,
  changes: Iterable<Change>,
  afterChange?: () => Promise<void>,
): Promise<void> {
  return database.sql.runTransaction(async () => {
    for (const change of changes) {
      await applyChange(database, change);
      await afterChange?.();
    }
  });
}

async function applyChange(database: Database, change: Change): Promise<void> {
  const rows = await createWriteRows(database, change);
  if (rows.length === 0) return;
  const storage = database.rxDatabase.collections[change.collection]
    .storageInstance as RxStorageInstance<Identified, unknown, unknown>;
  const { error: errors } = await storage.bulkWrite(rows, OPEN_TRANSACTION_CONTEXT);
  if (errors[0]) throw rxStorageWriteErrorToRxError(errors[0]);
}

async function createWriteRows(
  database: Database,
  { collection, put = [], removeIds = [] }: Change,
): Promise<BulkWriteRow<Identified>[]> {
  const ids = [...put.map(({ id }) => id), ...removeIds];
  if (new Set(ids).size !== ids.length) {
    throw new Error(`Collection ${collection}: put and removeIds contain a duplicate id`);
  }
  const revisions = await database.getTable(collection).selectRevisionsInTransaction(ids);

  // RxDB needs only the revision of the document that it replaces, so the body is not loaded.
  function getPrevious(id: string): RxDocumentData<Identified> | undefined {
    const stored = revisions.get(id);
    return stored && { id, _attachments: {}, ...stored };
  }

  const rows: BulkWriteRow<Identified>[] = put.map((document) => ({
    previous: getPrevious(document.id),
    document: addMetadata(document),
  }));
  for (const id of removeIds) {
    const previous = getPrevious(id);
    if (previous) rows.push({ previous, document: { ...previous, _deleted: true } });
  }
  return rows;
}

/** RxDB assigns `_rev` and `_meta.lwt` in `bulkWrite`. */
function addMetadata(document: Identified): RxDocumentData<Identified> {
  return { ...document, _deleted: false, _attachments: {}, _rev: '', _meta: { lwt: 1 } };
}
