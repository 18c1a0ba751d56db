import type { Database } from './database';

export interface Preference<Value> {
  read(database: Database): Promise<Value | null>;
  write(database: Database, value: Value | null): Promise<void>;
}

/** Declares one small JSON value that is stored under `key`. */
export function definePreference<Value>(key: string): Preference<Value> {
  return {
    async read(database) {
      const [row] = await database.selectRows<{ json: string }>(
        'SELECT json FROM preference WHERE key = ?',
        [key],
      );
      return row ? JSON.parse(row.json) : null;
    },
    async write(database, value) {
      await database.runStatement(
        'INSERT OR REPLACE INTO preference (key, json) VALUES (?, ?)',
        [key, JSON.stringify(value)],
      );
    },
  };
}
