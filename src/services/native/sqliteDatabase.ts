import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/database/database';

export function openSqliteDatabase(): Database {
  const connection = openDatabaseAsync('chimeway.db');
  return {
    executeScript: async (script) => (await connection).execAsync(script),
    runStatement: async (statement, parameters = []) =>
      (await (await connection).runAsync(statement, parameters)).changes,
    selectRows: async (query, parameters = []) =>
      (await connection).getAllAsync(query, parameters),
  };
}
