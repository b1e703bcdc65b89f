import type { RxDocumentData } from 'rxdb/plugins/core';
import type { SqlRow, SqlValue } from '../services/sql-connection';
import type { SqlDatabase } from './sql-database';

/** One JSON parameter holds all ids, so SQLite's limit of 32766 parameters does not apply. */
const ID_CONDITION = 'id IN (SELECT value FROM json_each(?))';
/** Rows per INSERT. On a device, each statement is a round trip to SQLite's thread. */
const INSERT_ROW_COUNT = 100;

/** Required values of top-level document fields. */
export type FieldValues = Record<string, string | boolean>;

/** Selects the `limit` documents with the greatest `field`, greatest first. */
export interface TopRows {
  field: string;
  limit: number;
}

/** The fields of a stored document that RxDB compares to detect a write conflict. */
export type StoredRevision = Pick<RxDocumentData<object>, '_rev' | '_deleted' | '_meta'>;

/**
 * The SQL for one schema version of one collection: one row per document, as JSON text.
 * Methods named `...InTransaction` must run inside `SqlDatabase.runTransaction`; others must not.
 */
export class DocumentTable<Doc> {
  constructor(
    private readonly database: SqlDatabase,
    private readonly name: string,
    private readonly indexes: string[][],
  ) {}

  create(): Promise<void> {
    const { name, database } = this;
    return database.runTransaction(async () => {
      await database.connection.execute(
        `CREATE TABLE IF NOT EXISTS "${name}" (
          id TEXT PRIMARY KEY, deleted INTEGER NOT NULL, revision TEXT NOT NULL,
          last_write_time REAL NOT NULL, data TEXT NOT NULL
        )`,
      );
      await database.connection.execute(
        `CREATE INDEX IF NOT EXISTS "${name}:last_write_time" ON "${name}" (last_write_time, id)`,
      );
      for (const fields of this.indexes) {
        await database.connection.execute(
          `CREATE INDEX IF NOT EXISTS "${name}:${fields.join()}"
            ON "${name}" (deleted, ${fields.map(formatField).join()})`,
        );
      }
    });
  }

  selectByIds(ids: string[]): Promise<RxDocumentData<Doc>[]> {
    return this.selectDocuments(`WHERE ${ID_CONDITION}`, [JSON.stringify(ids)]);
  }

  selectAll(): Promise<RxDocumentData<Doc>[]> {
    return this.selectDocuments('', []);
  }

  /** Excludes deleted documents, as `selectMatchingIds` and `countMatching` do. */
  selectMatching(values: FieldValues, top?: TopRows): Promise<RxDocumentData<Doc>[]> {
    const order = top ? `ORDER BY ${formatField(top.field)} DESC LIMIT ${top.limit}` : '';
    return this.selectDocuments(`${formatFilter(values)} ${order}`, getFilterParameters(values));
  }

  async selectMatchingIds(values: FieldValues): Promise<string[]> {
    const rows = await this.database.selectRows(
      `SELECT id FROM "${this.name}" ${formatFilter(values)}`,
      getFilterParameters(values),
    );
    return rows.map((row) => row.id as string);
  }

  async countMatching(values: FieldValues): Promise<number> {
    const [row] = await this.database.selectRows(
      `SELECT count(*) AS row_count FROM "${this.name}" ${formatFilter(values)}`,
      getFilterParameters(values),
    );
    return Number(row?.row_count);
  }

  selectWrittenAfter(time: number, id: string, limit: number): Promise<RxDocumentData<Doc>[]> {
    return this.selectDocuments(
      'WHERE (last_write_time, id) > (?, ?) ORDER BY last_write_time, id LIMIT ?',
      [time, id, limit],
    );
  }

  async selectRevisionsInTransaction(ids: string[]): Promise<Map<string, StoredRevision>> {
    const rows = await this.database.connection.execute(
      `SELECT id, revision, deleted, last_write_time FROM "${this.name}" WHERE ${ID_CONDITION}`,
      [JSON.stringify(ids)],
    );
    return new Map(
      rows.map((row) => [
        row.id as string,
        {
          _rev: row.revision as string,
          _deleted: row.deleted === 1,
          _meta: { lwt: row.last_write_time as number },
        },
      ]),
    );
  }

  async selectByIdsInTransaction(ids: string[]): Promise<RxDocumentData<Doc>[]> {
    if (ids.length === 0) return [];
    return parseRows<Doc>(
      await this.database.connection.execute(
        `SELECT data FROM "${this.name}" WHERE ${ID_CONDITION}`,
        [JSON.stringify(ids)],
      ),
    );
  }

  async putInTransaction(entries: [id: string, document: RxDocumentData<Doc>][]): Promise<void> {
    for (let start = 0; start < entries.length; start += INSERT_ROW_COUNT) {
      const batch = entries.slice(start, start + INSERT_ROW_COUNT);
      await this.database.connection.execute(
        `INSERT OR REPLACE INTO "${this.name}" VALUES ${batch.map(() => '(?, ?, ?, ?, ?)').join()}`,
        batch.flatMap(([id, document]) => [
          id,
          Number(document._deleted),
          document._rev,
          document._meta.lwt,
          JSON.stringify(document),
        ]),
      );
    }
  }

  async deleteInTransaction(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.database.connection.execute(`DELETE FROM "${this.name}" WHERE ${ID_CONDITION}`, [
      JSON.stringify(ids),
    ]);
  }

  deleteTombstonesBefore(time: number): Promise<void> {
    return this.executeWrite(
      `DELETE FROM "${this.name}" WHERE deleted = 1 AND last_write_time < ?`,
      [time],
    );
  }

  drop(): Promise<void> {
    return this.executeWrite(`DROP TABLE IF EXISTS "${this.name}"`, []);
  }

  private async selectDocuments(
    clause: string,
    parameters: SqlValue[],
  ): Promise<RxDocumentData<Doc>[]> {
    return parseRows<Doc>(
      await this.database.selectRows(`SELECT data FROM "${this.name}" ${clause}`, parameters),
    );
  }

  private async executeWrite(sql: string, parameters: SqlValue[]): Promise<void> {
    await this.database.runTransaction(() => this.database.connection.execute(sql, parameters));
  }
}

/** SQLite uses an expression index only if the query repeats the indexed expression exactly. */
function formatField(field: string): string {
  return `json_extract(data, '$.${field}')`;
}

function formatFilter(values: FieldValues): string {
  const conditions = Object.keys(values).map((field) => `${formatField(field)} = ?`);
  return `WHERE ${['deleted = 0', ...conditions].join(' AND ')}`;
}

/** `json_extract` returns a JSON boolean as 0 or 1. */
function getFilterParameters(values: FieldValues): SqlValue[] {
  return Object.values(values).map((value) => (typeof value === 'boolean' ? Number(value) : value));
}

function parseRows<Doc>(rows: SqlRow[]): RxDocumentData<Doc>[] {
  return rows.map((row) => JSON.parse(row.data as string) as RxDocumentData<Doc>);
}
