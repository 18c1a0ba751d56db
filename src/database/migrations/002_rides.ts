export const createRides = `
  CREATE TABLE ride (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    saved_route_id TEXT,
    started_at_ms INTEGER NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER,
    offset_m REAL NOT NULL,
    approach_length_m REAL NOT NULL,
    ridden_distance_m REAL NOT NULL,
    reroute_count INTEGER NOT NULL,
    destination_json TEXT NOT NULL,
    route_json TEXT NOT NULL
  );
`;
