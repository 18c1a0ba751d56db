import type { Coordinate, NamedLocation, Position, Route } from '@/api/types';
import type { RideProgress } from '@/guidance/guidance';
import { toPosition } from '@/utils/geo';

import type { Database } from './database';

export type RideState = 'riding' | 'rerouting' | 'arrived' | 'ended';

/** The part of a ride that changes from fix to fix. */
export interface RideCheckpoint extends RideProgress {
  id: string;
  state: RideState;
  updatedAtMs: number;
  endedAtMs: number | null;
}

export interface RideRecord extends RideCheckpoint {
  destination: NamedLocation;
  /** The latest route, or null for a ride by compass. */
  route: Route | null;
  savedRouteId: string | null;
  startedAtMs: number;
  /** The total of the interruptions that do not count as riding time. */
  pausedMs: number;
}

interface RideRow extends Omit<
  RideRecord,
  'destination' | 'route' | 'odometerAnchor'
> {
  odometerAnchorJson: string;
  destinationJson: string;
  routeJson: string;
}

const SELECT_RIDES = `
  SELECT id, state, saved_route_id AS savedRouteId, started_at_ms AS startedAtMs, paused_ms AS pausedMs,
    updated_at_ms AS updatedAtMs, ended_at_ms AS endedAtMs, offset_m AS offsetM,
    approach_length_m AS approachLengthM, ridden_distance_m AS riddenDistanceM,
    reroute_count AS rerouteCount, destination_json AS destinationJson, route_json AS routeJson,
    odometer_anchor_json AS odometerAnchorJson
  FROM ride`;

function parseRow({
  destinationJson,
  routeJson,
  odometerAnchorJson,
  ...row
}: RideRow): RideRecord {
  return {
    ...row,
    destination: JSON.parse(destinationJson),
    route: JSON.parse(routeJson),
    odometerAnchor: JSON.parse(odometerAnchorJson),
  };
}

const getCheckpointValues = (checkpoint: RideCheckpoint) => [
  checkpoint.state,
  checkpoint.updatedAtMs,
  checkpoint.endedAtMs,
  checkpoint.offsetM,
  checkpoint.approachLengthM,
  checkpoint.riddenDistanceM,
  checkpoint.rerouteCount,
  JSON.stringify(checkpoint.odometerAnchor),
  checkpoint.id,
];

export async function findRide(
  database: Database,
  rideId: string,
): Promise<RideRecord | null> {
  const [row] = await database.selectRows<RideRow>(
    `${SELECT_RIDES} WHERE id = ?`,
    [rideId],
  );
  return row ? parseRow(row) : null;
}

/** Returns the latest ride if it never ended. */
export async function findUnfinishedRide(
  database: Database,
): Promise<RideRecord | null> {
  const [row] = await database.selectRows<RideRow>(
    `${SELECT_RIDES} ORDER BY started_at_ms DESC, rowid DESC LIMIT 1`,
  );
  return row?.endedAtMs === null ? parseRow(row) : null;
}

/** Returns the line that was ridden: the positions between which `riddenDistanceM` was measured. */
export async function listTrackPositions(
  database: Database,
  rideId: string,
): Promise<Position[]> {
  const rows = await database.selectRows<Coordinate>(
    'SELECT lat, lon FROM track_point WHERE ride_id = ? ORDER BY distance_m',
    [rideId],
  );
  return rows.map(toPosition);
}

/** A GPS jump adds no distance, so the position after it replaces the one before it. */
async function writeTrackPoint(
  database: Database,
  { id, riddenDistanceM, odometerAnchor }: RideCheckpoint,
): Promise<void> {
  if (!odometerAnchor) return;
  await database.runStatement(
    'INSERT OR REPLACE INTO track_point (ride_id, distance_m, lat, lon) VALUES (?, ?, ?, ?)',
    [id, riddenDistanceM, odometerAnchor.lat, odometerAnchor.lon],
  );
}

export async function writeRide(
  database: Database,
  ride: RideRecord,
): Promise<void> {
  // INSERT OR REPLACE would delete the row, and its track points with it.
  await database.runStatement(
    `INSERT INTO ride (state, updated_at_ms, ended_at_ms, offset_m, approach_length_m,
      ridden_distance_m, reroute_count, odometer_anchor_json, id, saved_route_id, started_at_ms,
      destination_json, route_json, paused_ms)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
    ON CONFLICT (id) DO UPDATE SET state = ?1, updated_at_ms = ?2, ended_at_ms = ?3, offset_m = ?4,
      approach_length_m = ?5, ridden_distance_m = ?6, reroute_count = ?7, odometer_anchor_json = ?8,
      route_json = ?13, paused_ms = ?14`,
    [
      ...getCheckpointValues(ride),
      ride.savedRouteId,
      ride.startedAtMs,
      JSON.stringify(ride.destination),
      JSON.stringify(ride.route),
      ride.pausedMs,
    ],
  );
  await writeTrackPoint(database, ride);
}

/** Cheaper than `writeRide`, because it does not serialize the route. */
export async function writeRideCheckpoint(
  database: Database,
  checkpoint: RideCheckpoint,
): Promise<void> {
  await database.runStatement(
    `UPDATE ride SET state = ?, updated_at_ms = ?, ended_at_ms = ?, offset_m = ?, approach_length_m = ?,
      ridden_distance_m = ?, reroute_count = ?, odometer_anchor_json = ?
    WHERE id = ?`,
    getCheckpointValues(checkpoint),
  );
  await writeTrackPoint(database, checkpoint);
}

export async function deleteRidesBefore(
  database: Database,
  cutoffMs: number,
): Promise<void> {
  await database.runStatement('DELETE FROM ride WHERE updated_at_ms < ?', [
    cutoffMs,
  ]);
}
