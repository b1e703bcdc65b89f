import type { RxDocumentData } from 'rxdb/plugins/core';
import type { Database } from './database';
import type { FieldValues, TopRows } from './document-table';
import type { CollectionName, Documents } from './schemas';

// Every read goes to SQLite. RxDB's query cache would hide an edit of the database file from
// checksum verification, and it never evicts on Hermes, which has no FinalizationRegistry.

export async function readDocument<Name extends CollectionName>(
  database: Database,
  name: Name,
  id: string,
): Promise<Documents[Name] | null> {
  const [stored] = await database.getTable(name).selectByIds([id]);
  return stored && !stored._deleted ? removeMetadata(stored) : null;
}

/** Returns the documents whose fields equal `values`, unordered unless `top` is given. */
export async function readDocuments<Name extends CollectionName>(
  database: Database,
  name: Name,
  values: FieldValues = {},
  top?: TopRows,
): Promise<Documents[Name][]> {
  return (await database.getTable(name).selectMatching(values, top)).map(removeMetadata);
}

function removeMetadata<Doc>(stored: RxDocumentData<Doc>): Doc {
  const { _deleted, _attachments, _rev, _meta, ...document } = stored;
  return document as Doc;
}
