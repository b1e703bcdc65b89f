import {
  RXDB_VERSION,
  categorizeBulkWriteRows,
  ensureRxStorageInstanceParamsAreCorrect,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
} from 'rxdb/plugins/core';
import type {
  BulkWriteRow,
  EventBulk,
  PreparedQuery,
  RxDocumentData,
  RxJsonSchema,
  RxStorage,
  RxStorageBulkWriteResponse,
  RxStorageChangeEvent,
  RxStorageCountResult,
  RxStorageDefaultCheckpoint as Checkpoint,
  RxStorageInstance,
  RxStorageInstanceCreationParams,
  RxStorageQueryResult,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import type { Observable } from 'rxjs';
import { DocumentTable } from './document-table';
import type { SqlDatabase } from './sql-database';

/**
 * `bulkWrite` context of a caller that is inside `SqlDatabase.runTransaction`.
 * The write joins that transaction, and its deletions leave no tombstone.
 */
export const OPEN_TRANSACTION_CONTEXT = 'open-transaction';

type ChangeBulk<Doc> = EventBulk<RxStorageChangeEvent<Doc>, Checkpoint>;

/** An RxStorage without attachments, for one process. Each instance's `internals` is its table. */
export function createSqliteStorage(database: SqlDatabase): RxStorage<object, object> {
  return {
    name: 'app-sqlite',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(params) {
      ensureRxStorageInstanceParamsAreCorrect(params);
      const instance = new SqliteStorageInstance(database, params);
      await instance.internals.create();
      return instance;
    },
  };
}

class SqliteStorageInstance<Doc> implements RxStorageInstance<Doc, object, object, Checkpoint> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: RxJsonSchema<RxDocumentData<Doc>>;
  readonly options: object;
  readonly internals: DocumentTable<Doc>;
  private readonly primaryPath: Extract<keyof Doc, string>;
  private readonly changes = new Subject<ChangeBulk<Doc>>();

  constructor(
    private readonly database: SqlDatabase,
    params: RxStorageInstanceCreationParams<Doc, object>,
  ) {
    this.databaseName = params.databaseName;
    this.collectionName = params.collectionName;
    this.schema = params.schema;
    this.options = params.options;
    this.primaryPath = getPrimaryFieldOfPrimaryKey(params.schema.primaryKey) as Extract<
      keyof Doc,
      string
    >;
    // RxDB adds `_deleted`, `_meta.lwt` and the primary key to the declared indexes.
    const indexes = (params.schema.indexes ?? [])
      .map((index) => [index].flat().filter((field) => !this.isBuiltInField(field)))
      .filter((fields) => fields.length > 0);
    const tableName = `${params.collectionName}-${params.schema.version}`;
    this.internals = new DocumentTable(database, tableName, indexes);
  }

  bulkWrite(rows: BulkWriteRow<Doc>[], context: string): Promise<RxStorageBulkWriteResponse<Doc>> {
    return context === OPEN_TRANSACTION_CONTEXT
      ? this.writeRows(rows, context)
      : this.database.runTransaction(() => this.writeRows(rows, context));
  }

  async findDocumentsById(ids: string[], withDeleted: boolean): Promise<RxDocumentData<Doc>[]> {
    const documents = await this.internals.selectByIds(ids);
    return documents.filter((document) => withDeleted || !document._deleted);
  }

  /** Scans the table, for RxDB's bookkeeping. `DocumentTable.selectMatching` uses the indexes. */
  async query({ query }: PreparedQuery<Doc>): Promise<RxStorageQueryResult<Doc>> {
    const documents = (await this.internals.selectAll())
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query))
      .slice(query.skip)
      .slice(0, query.limit);
    return { documents };
  }

  async count(preparedQuery: PreparedQuery<Doc>): Promise<RxStorageCountResult> {
    const { documents } = await this.query(preparedQuery);
    return { count: documents.length, mode: 'fast' };
  }

  /** Schema migration pages with this method; RxDB's fallback would scan the table for each page. */
  async getChangedDocumentsSince(
    limit: number,
    checkpoint: Checkpoint = { id: '', lwt: 0 },
  ): Promise<{ documents: RxDocumentData<Doc>[]; checkpoint: Checkpoint }> {
    const documents = await this.internals.selectWrittenAfter(checkpoint.lwt, checkpoint.id, limit);
    const lastDocument = documents[documents.length - 1];
    return { documents, checkpoint: lastDocument ? this.getCheckpoint(lastDocument) : checkpoint };
  }

  changeStream(): Observable<ChangeBulk<Doc>> {
    return this.changes.asObservable();
  }

  async cleanup(minimumDeletedTime: number): Promise<boolean> {
    await this.internals.deleteTombstonesBefore(now() - minimumDeletedTime);
    return true;
  }

  getAttachmentData(): Promise<never> {
    return Promise.reject(
      new Error(`Collection ${this.collectionName}: this storage does not support attachments`),
    );
  }

  async remove(): Promise<void> {
    await this.internals.drop();
    await this.close();
  }

  async close(): Promise<void> {
    await this.database.waitUntilIdle();
    this.changes.complete();
  }

  private async writeRows(
    rows: BulkWriteRow<Doc>[],
    context: string,
  ): Promise<RxStorageBulkWriteResponse<Doc>> {
    const storedById = await this.getStoredDocuments(rows);
    const { bulkInsertDocs, bulkUpdateDocs, newestRow, eventBulk, errors } =
      categorizeBulkWriteRows<Doc>(this, this.primaryPath, storedById, rows, context);
    const removedIds: string[] = [];
    const putEntries: [string, RxDocumentData<Doc>][] = [];
    for (const { document } of [...bulkInsertDocs, ...bulkUpdateDocs]) {
      const id = this.getId(document);
      if (document._deleted && context === OPEN_TRANSACTION_CONTEXT) removedIds.push(id);
      else putEntries.push([id, document]);
    }
    await this.internals.deleteInTransaction(removedIds);
    await this.internals.putInTransaction(putEntries);
    if (newestRow && eventBulk.events.length > 0) {
      eventBulk.checkpoint = this.getCheckpoint(newestRow.document);
      this.database.addCommitListener(() => {
        this.changes.next(eventBulk);
      });
    }
    return { error: errors };
  }

  /** A row's `previous` stands for the stored document if their revisions match; others are loaded. */
  private async getStoredDocuments(
    rows: BulkWriteRow<Doc>[],
  ): Promise<Map<string, RxDocumentData<Doc>>> {
    const revisions = await this.internals.selectRevisionsInTransaction(
      rows.map(({ document }) => this.getId(document)),
    );
    const storedById = new Map<string, RxDocumentData<Doc>>();
    for (const { document, previous } of rows) {
      const id = this.getId(document);
      const stored = revisions.get(id);
      if (previous && previous._rev === stored?._rev && previous._meta.lwt === stored._meta.lwt) {
        storedById.set(id, previous);
      }
    }
    const conflictingIds = [...revisions.keys()].filter((id) => !storedById.has(id));
    for (const document of await this.internals.selectByIdsInTransaction(conflictingIds)) {
      storedById.set(this.getId(document), document);
    }
    return storedById;
  }

  private isBuiltInField(field: string): boolean {
    return field.startsWith('_') || field === this.primaryPath;
  }

  private getId(document: Doc): string {
    return document[this.primaryPath] as string;
  }

  private getCheckpoint(document: RxDocumentData<Doc>): Checkpoint {
    return { id: this.getId(document), lwt: document._meta.lwt };
  }
}
