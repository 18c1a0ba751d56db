// `route_json` is the last column, so that listing the routes never reads its overflow pages.
// `tile.size_bytes` covers every theme and layer. It is NULL until downloaded, and 0 outside the server's coverage.
// `tile_download` caches each route's totals, so that the list needs no join over its tiles.
export const createSavedRoutes = `
  CREATE TABLE saved_route (
    id TEXT PRIMARY KEY,
    fingerprint TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    saved_at_ms INTEGER NOT NULL,
    distance_m INTEGER NOT NULL,
    duration_s INTEGER NOT NULL,
    thumbnail_path TEXT NOT NULL,
    data_bytes INTEGER NOT NULL,
    origin_json TEXT NOT NULL,
    destination_json TEXT NOT NULL,
    route_json TEXT NOT NULL
  );

  CREATE TABLE tile (id INTEGER PRIMARY KEY, size_bytes INTEGER);

  CREATE TABLE route_tile (
    route_id TEXT NOT NULL REFERENCES saved_route ON DELETE CASCADE,
    tile_id INTEGER NOT NULL,
    PRIMARY KEY (route_id, tile_id)
  ) WITHOUT ROWID;
  CREATE INDEX route_tile_by_tile ON route_tile (tile_id);

  CREATE TABLE tile_download (
    route_id TEXT PRIMARY KEY REFERENCES saved_route ON DELETE CASCADE,
    is_cancelled INTEGER NOT NULL DEFAULT 0,
    tile_count INTEGER NOT NULL DEFAULT 0,
    stored_tile_count INTEGER NOT NULL DEFAULT 0,
    uncovered_tile_count INTEGER NOT NULL DEFAULT 0,
    tile_bytes INTEGER NOT NULL DEFAULT 0
  );
`;
