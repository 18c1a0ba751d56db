export type SqlValue = string | number | null;

/**
 * One SQLite connection that all features share. It has no transactions, because concurrent callers would
 * join each other's: make each change one statement, with `json_each` for several rows.
 */
export interface Database {
  executeScript(script: string): Promise<void>;
  /** Resolves to the number of changed rows. */
  runStatement(statement: string, parameters?: SqlValue[]): Promise<number>;
  selectRows<Row>(query: string, parameters?: SqlValue[]): Promise<Row[]>;
}
