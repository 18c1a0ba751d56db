import {
  getRouteFingerprint,
  MAX_SAVED_ROUTE_COUNT,
  type RouteDetails,
  type SavedRoute,
} from '@/offline/savedRoute';
import { buildThumbnailPath } from '@/offline/thumbnailPath';

import type { Database } from './database';

type SavedRouteRow = Omit<
  SavedRoute,
  'origin' | 'destination' | 'isCancelled'
> & {
  origin: string;
  destination: string;
  isCancelled: number | null;
};

/** Newest first. */
export async function listSavedRoutes(
  database: Database,
): Promise<SavedRoute[]> {
  const rows = await database.selectRows<SavedRouteRow>(
    `SELECT id, fingerprint, name, saved_at_ms AS savedAtMs, distance_m AS distanceM,
       duration_s AS durationS, thumbnail_path AS thumbnailPath, data_bytes AS dataBytes,
       origin_json AS origin, destination_json AS destination, is_cancelled AS isCancelled,
       ifnull(tile_count, 0) AS tileCount,
       ifnull(stored_tile_count, 0) AS storedTileCount,
       ifnull(uncovered_tile_count, 0) AS uncoveredTileCount,
       ifnull(tile_bytes, 0) AS tileBytes
     FROM saved_route LEFT JOIN tile_download ON route_id = id
     ORDER BY saved_route.rowid DESC`,
  );
  return rows.map((row) => ({
    ...row,
    origin: JSON.parse(row.origin),
    destination: JSON.parse(row.destination),
    isCancelled: row.isCancelled === 1,
  }));
}

export async function findRouteDetails(
  database: Database,
  id: string,
): Promise<RouteDetails | null> {
  const [row] = await database.selectRows<Record<keyof RouteDetails, string>>(
    `SELECT route_json AS route, origin_json AS origin, destination_json AS destination
     FROM saved_route WHERE id = ?`,
    [id],
  );
  if (!row) return null;
  return {
    route: JSON.parse(row.route),
    origin: JSON.parse(row.origin),
    destination: JSON.parse(row.destination),
  };
}

/** Inserts nothing when the same line is already saved, or when MAX_SAVED_ROUTE_COUNT routes are. */
export async function insertSavedRoute(
  database: Database,
  { id, name, savedAtMs }: Pick<SavedRoute, 'id' | 'name' | 'savedAtMs'>,
  { route, origin, destination }: RouteDetails,
): Promise<void> {
  await database.runStatement(
    `INSERT INTO saved_route (route_json, data_bytes, id, fingerprint, name, saved_at_ms,
       distance_m, duration_s, thumbnail_path, origin_json, destination_json)
     SELECT ?1, length(CAST(?1 AS BLOB)), ?, ?, ?, ?, ?, ?, ?, ?, ?
     WHERE (SELECT count(*) FROM saved_route) < ?
     ON CONFLICT (fingerprint) DO NOTHING`,
    [
      JSON.stringify(route),
      id,
      getRouteFingerprint(route),
      name,
      savedAtMs,
      route.distanceM,
      route.durationS,
      buildThumbnailPath(route.geometry.coordinates),
      JSON.stringify(origin),
      JSON.stringify(destination),
      MAX_SAVED_ROUTE_COUNT,
    ],
  );
}

export async function updateRouteName(
  database: Database,
  id: string,
  name: string,
): Promise<void> {
  await database.runStatement('UPDATE saved_route SET name = ? WHERE id = ?', [
    name,
    id,
  ]);
}

export async function updateDownloadCancellation(
  database: Database,
  id: string,
  isCancelled: boolean,
): Promise<void> {
  await database.runStatement(
    `INSERT INTO tile_download (route_id, is_cancelled)
     SELECT id, ? FROM saved_route WHERE id = ?
     ON CONFLICT (route_id) DO UPDATE SET is_cancelled = excluded.is_cancelled`,
    [Number(isCancelled), id],
  );
}

export async function deleteRoute(
  database: Database,
  id: string,
): Promise<void> {
  await database.runStatement('DELETE FROM saved_route WHERE id = ?', [id]);
}

/** Counts a tile that several routes share once. */
export async function sumStoredBytes(database: Database): Promise<number> {
  const [row] = await database.selectRows<{ byteCount: number }>(
    `SELECT (SELECT total(data_bytes) FROM saved_route)
       + (SELECT total(size_bytes) FROM tile) AS byteCount`,
  );
  return row?.byteCount ?? 0;
}
