export type SqlValue = string | number;
export type SqlRow = Record<string, unknown>;

export interface SqlConnection {
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}
