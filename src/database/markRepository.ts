import type { Coordinate, HazardCategory } from '@/api/types';

import type { Database } from './database';
import { IS_VISIBLE_TO_OWNER } from './ownership';

export interface HazardMark extends Coordinate {
  /** Also the id of its report, which makes a repeated upload harmless. */
  id: string;
  ownerId: string | null;
  rideId: string;
  accuracyM: number;
  markedAtMs: number;
  source: 'bell' | 'button';
  /** `pending` has no category, `tagged` has one, and `queued` was submitted by the rider. */
  state: 'pending' | 'tagged' | 'queued' | 'submitted' | 'discarded';
  category: HazardCategory | null;
  note: string;
  /** The nearest address or street. Null until it has been looked up. */
  locationName: string | null;
  submittedAtMs: number | null;
}

export function listMarks(
  database: Database,
  ownerId: string | null,
): Promise<HazardMark[]> {
  return database.selectRows<HazardMark>(
    `SELECT id, owner_id AS ownerId, ride_id AS rideId, lat, lon, accuracy_m AS accuracyM,
       marked_at_ms AS markedAtMs, source, state, category, note,
       location_name AS locationName, submitted_at_ms AS submittedAtMs
     FROM hazard_mark WHERE ${IS_VISIBLE_TO_OWNER}
     ORDER BY marked_at_ms`,
    [ownerId],
  );
}

export async function saveMarks(
  database: Database,
  marks: HazardMark[],
): Promise<void> {
  await database.runStatement(
    `INSERT OR REPLACE INTO hazard_mark
       (id, owner_id, ride_id, lat, lon, accuracy_m, marked_at_ms, source, state, category, note,
        location_name, submitted_at_ms)
     SELECT value ->> 'id', value ->> 'ownerId', value ->> 'rideId', value ->> 'lat', value ->> 'lon',
       value ->> 'accuracyM', value ->> 'markedAtMs', value ->> 'source', value ->> 'state',
       value ->> 'category', value ->> 'note', value ->> 'locationName', value ->> 'submittedAtMs'
     FROM json_each(?)`,
    [JSON.stringify(marks)],
  );
}

/** Deletes every owner's discarded and expired marks, and resolves to their count. */
export function pruneMarks(
  database: Database,
  cutoffs: { pendingBeforeMs: number; submittedBeforeMs: number },
): Promise<number> {
  return database.runStatement(
    `DELETE FROM hazard_mark
     WHERE state = 'discarded'
       OR (state = 'pending' AND marked_at_ms <= ?)
       OR (state = 'submitted' AND submitted_at_ms <= ?)`,
    [cutoffs.pendingBeforeMs, cutoffs.submittedBeforeMs],
  );
}
