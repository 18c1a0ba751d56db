import type { Database } from '../database';
import { createPreferences } from './001_preferences';
import { createRides } from './002_rides';
import { createPlacesAndMarks } from './003_placesAndMarks';
import { createSavedRoutes } from './004_savedRoutes';

/** Append only: `user_version` counts the scripts that a database has run. */
const MIGRATIONS = [
  createPreferences,
  createRides,
  createPlacesAndMarks,
  createSavedRoutes,
];

export async function migrateDatabase(database: Database): Promise<void> {
  await database.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;',
  );
  const [row] = await database.selectRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await database.executeScript('BEGIN');
    try {
      await database.executeScript(
        `${script} PRAGMA user_version = ${index + 1}; COMMIT;`,
      );
    } catch (error) {
      await database.executeScript('ROLLBACK');
      throw error;
    }
  }
}
