import initSqlJs from 'sql.js';

import type { Database, SqlValue } from '@/database/database';

/** Real SQLite, in memory. */
export function createMemoryDatabase(): Database {
  const connection = initSqlJs().then((sqlite) => new sqlite.Database());
  return {
    async executeScript(script) {
      (await connection).exec(script);
    },
    async runStatement(statement, parameters = []) {
      return (await connection).run(statement, parameters).getRowsModified();
    },
    async selectRows<Row>(query: string, parameters: SqlValue[] = []) {
      const statement = (await connection).prepare(query, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}
