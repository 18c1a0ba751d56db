import type { Database } from './database';

type OwnedTable = 'place' | 'hazard_mark';

/** Matches the rows of the owner given as its parameter, and those that have no owner yet. */
export const IS_VISIBLE_TO_OWNER = '(owner_id = ? OR owner_id IS NULL)';

export async function claimUnownedRows(
  database: Database,
  table: OwnedTable,
  ownerId: string,
): Promise<void> {
  await database.runStatement(
    `UPDATE ${table} SET owner_id = ? WHERE owner_id IS NULL`,
    [ownerId],
  );
}

export async function deleteOwnedRows(
  database: Database,
  table: OwnedTable,
  ownerId: string,
): Promise<void> {
  await database.runStatement(`DELETE FROM ${table} WHERE owner_id = ?`, [
    ownerId,
  ]);
}
