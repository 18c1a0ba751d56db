import type { Database } from './database';

async function selectTileIds(
  database: Database,
  query: string,
  parameter: string | number,
): Promise<number[]> {
  const rows = await database.selectRows<{ id: number }>(query, [parameter]);
  return rows.map(({ id }) => id);
}

/** Records that a route needs `tileIds`. A tile's row exists before its files do, so that none can leak. */
export async function insertRouteTiles(
  database: Database,
  routeId: string,
  tileIds: number[],
): Promise<void> {
  const tileIdsJson = JSON.stringify(tileIds);
  await database.runStatement(
    'INSERT OR IGNORE INTO tile (id) SELECT value FROM json_each(?)',
    [tileIdsJson],
  );
  await database.runStatement(
    `INSERT OR IGNORE INTO route_tile (route_id, tile_id)
     SELECT saved_route.id, value FROM saved_route, json_each(?) WHERE saved_route.id = ?`,
    [tileIdsJson, routeId],
  );
}

/** Lowest zoom first. */
export function listMissingTileIds(
  database: Database,
  routeId: string,
): Promise<number[]> {
  return selectTileIds(
    database,
    `SELECT id FROM route_tile JOIN tile ON id = tile_id
     WHERE route_id = ? AND size_bytes IS NULL ORDER BY id`,
    routeId,
  );
}

export function listUnusedTileIds(
  database: Database,
  maxCount: number,
): Promise<number[]> {
  return selectTileIds(
    database,
    `SELECT id FROM tile
     WHERE NOT EXISTS (SELECT 1 FROM route_tile WHERE tile_id = id) LIMIT ?`,
    maxCount,
  );
}

/** A `sizeBytes` of null marks the tiles as missing, and 0 as outside the server's coverage. */
export async function updateTileSizes(
  database: Database,
  tileIds: number[],
  sizeBytes: number | null,
): Promise<void> {
  await database.runStatement(
    'UPDATE tile SET size_bytes = ? WHERE id IN (SELECT value FROM json_each(?))',
    [sizeBytes, JSON.stringify(tileIds)],
  );
}

/** Marks a route's uncovered tiles as missing, so that they are requested again. */
export async function resetUncoveredTiles(
  database: Database,
  routeId: string,
): Promise<void> {
  await database.runStatement(
    `UPDATE tile SET size_bytes = NULL
     WHERE size_bytes = 0 AND id IN (SELECT tile_id FROM route_tile WHERE route_id = ?)`,
    [routeId],
  );
}

export async function deleteTiles(
  database: Database,
  tileIds: number[],
): Promise<void> {
  await database.runStatement(
    'DELETE FROM tile WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(tileIds)],
  );
}

/** Recomputes the cached totals of one route. */
export async function updateTileTotals(
  database: Database,
  routeId: string,
): Promise<void> {
  await database.runStatement(
    `INSERT INTO tile_download (route_id, tile_count, stored_tile_count, uncovered_tile_count, tile_bytes)
     SELECT route_id, count(*), count(*) FILTER (WHERE size_bytes > 0),
       count(*) FILTER (WHERE size_bytes = 0), total(size_bytes)
     FROM route_tile JOIN tile ON id = tile_id WHERE route_id = ? GROUP BY route_id
     ON CONFLICT (route_id) DO UPDATE SET
       tile_count = excluded.tile_count,
       stored_tile_count = excluded.stored_tile_count,
       uncovered_tile_count = excluded.uncovered_tile_count,
       tile_bytes = excluded.tile_bytes`,
    [routeId],
  );
}
