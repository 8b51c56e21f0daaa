export type SqlValue = string | number | null;

/** A synchronous SQLite connection. Being synchronous, its transactions cannot interleave. */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): void;
  executeStatement(sql: string, parameters?: SqlValue[]): void;
  selectAll<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** Commits when `callback` returns and rolls back when it throws. Does not nest. */
  runTransaction(callback: () => void): void;
}
