// `track_point.distance_m` is the ridden distance at that point.
export const createRides = `
  CREATE TABLE ride (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    saved_route_id TEXT,
    started_at_ms INTEGER NOT NULL,
    paused_ms INTEGER NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER,
    offset_m REAL NOT NULL,
    approach_length_m REAL NOT NULL,
    ridden_distance_m REAL NOT NULL,
    reroute_count INTEGER NOT NULL,
    odometer_anchor_json TEXT NOT NULL,
    destination_json TEXT NOT NULL,
    route_json TEXT NOT NULL
  );

  CREATE TABLE track_point (
    ride_id TEXT NOT NULL REFERENCES ride ON DELETE CASCADE,
    distance_m REAL NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    PRIMARY KEY (ride_id, distance_m)
  ) WITHOUT ROWID;
`;
