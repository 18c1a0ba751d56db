// `owner_id` is the account that a row belongs to. It is NULL for a row that was created signed out.
export const createPlacesAndMarks = `
  CREATE TABLE place (
    id TEXT PRIMARY KEY,
    owner_id TEXT,
    name TEXT NOT NULL,
    address TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    sort_order INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    sync_state TEXT NOT NULL
  );

  CREATE TABLE hazard_mark (
    id TEXT PRIMARY KEY,
    owner_id TEXT,
    ride_id TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    marked_at_ms INTEGER NOT NULL,
    source TEXT NOT NULL,
    state TEXT NOT NULL,
    category TEXT,
    note TEXT NOT NULL,
    location_name TEXT,
    submitted_at_ms INTEGER
  );
`;
