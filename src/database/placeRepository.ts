import type { RemotePlace } from '@/api/placesClient';

import type { Database } from './database';
import { IS_VISIBLE_TO_OWNER } from './ownership';

export interface Place extends RemotePlace {
  ownerId: string | null;
  /** `local` has changes that the server has not stored. */
  syncState: 'local' | 'synced' | 'pendingDelete';
}

/** Includes the places that are pending deletion. */
export function listPlaces(
  database: Database,
  ownerId: string | null,
): Promise<Place[]> {
  return database.selectRows<Place>(
    `SELECT id, owner_id AS ownerId, name, address, lat, lon, sort_order AS sortOrder,
       created_at AS createdAt, updated_at AS updatedAt, sync_state AS syncState
     FROM place WHERE ${IS_VISIBLE_TO_OWNER}
     ORDER BY sort_order, julianday(created_at), id`,
    [ownerId],
  );
}

export async function savePlaces(
  database: Database,
  places: Place[],
): Promise<void> {
  await database.runStatement(
    `INSERT OR REPLACE INTO place
       (id, owner_id, name, address, lat, lon, sort_order, created_at, updated_at, sync_state)
     SELECT value ->> 'id', value ->> 'ownerId', value ->> 'name', value ->> 'address',
       value ->> 'lat', value ->> 'lon', value ->> 'sortOrder',
       value ->> 'createdAt', value ->> 'updatedAt', value ->> 'syncState'
     FROM json_each(?)`,
    [JSON.stringify(places)],
  );
}

export async function deletePlaces(
  database: Database,
  placeIds: string[],
): Promise<void> {
  await database.runStatement(
    'DELETE FROM place WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(placeIds)],
  );
}
