import type { RemotePlaceList } from '@/api/placesClient';

import { editPlace, makeNameUnique } from './placeRules';
import type { Place } from './placesSlice';

/** A synced place keeps its name; a local one that clashes with it gets a suffix. */
function resolveNameClashes(places: Place[]): Place[] {
  const named = places.filter(({ syncState }) => syncState === 'synced');
  return places.map((place) => {
    if (place.syncState !== 'local') return place;
    const name = makeNameUnique(place.name, named);
    const resolved = name === place.name ? place : editPlace(place, { name });
    named.push(resolved);
    return resolved;
  });
}

/** Returns the account's places after a download. A deletion wins, and otherwise the later `updatedAt`. */
export function mergePlaces(
  localPlaces: Place[],
  remote: RemotePlaceList,
  accountId: string,
): Place[] {
  const merged = new Map<string, Place>(
    remote.places.map((place) => [
      place.id,
      { ...place, ownerId: accountId, syncState: 'synced' },
    ]),
  );
  const deletedIds = new Set(remote.deletedPlaceIds);

  for (const place of localPlaces) {
    if (place.syncState === 'synced' || deletedIds.has(place.id)) continue;
    const remotePlace = merged.get(place.id);
    const isOutdated =
      place.syncState === 'local' &&
      remotePlace &&
      Date.parse(remotePlace.updatedAt) > Date.parse(place.updatedAt);
    if (!isOutdated) merged.set(place.id, place);
  }
  return resolveNameClashes([...merged.values()]);
}
