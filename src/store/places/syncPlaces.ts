import { toApiFailure } from '@/api/httpClient';
import {
  deleteRemotePlace,
  fetchRemotePlaces,
  putRemotePlace,
  type RemotePlace,
} from '@/api/placesClient';

import type { AppThunk } from '../effects';
import { selectSyncAccountId } from '../session/accountSync';
import { selectAccountId } from '../session/sessionSlice';
import { mergePlaces } from './mergePlaces';
import { makeNameUnique } from './placeRules';
import { selectPlaces, type Place } from './placesSlice';
import { changePlaces } from './placeStorage';

const downloadPlaces =
  (accountId: string): AppThunk<Promise<RemotePlace[]>> =>
  async (dispatch, _getState, { http }) => {
    const remote = await fetchRemotePlaces(http);
    await dispatch(
      changePlaces((state) => {
        if (selectAccountId(state) !== accountId) return {};
        const localPlaces = selectPlaces(state);
        const saved = mergePlaces(localPlaces, remote, accountId);
        const savedIds = new Set(saved.map(({ id }) => id));
        const deletedIds = localPlaces
          .map(({ id }) => id)
          .filter((id) => !savedIds.has(id));
        return { saved, deletedIds };
      }),
    );
    return remote.places;
  };

/** Stores the server's version, unless the rider changed the place again during the request. */
const confirmUpload = (sent: Place, stored: RemotePlace) =>
  changePlaces((state) => {
    const current = selectPlaces(state).find(({ id }) => id === sent.id);
    const isUnchanged =
      current?.syncState === 'local' && current.updatedAt === sent.updatedAt;
    return isUnchanged
      ? { saved: [{ ...current, ...stored, syncState: 'synced' as const }] }
      : {};
  });

const removePlace = ({ id }: Place) =>
  changePlaces(() => ({ deletedIds: [id] }));

const uploadPlace =
  (place: Place): AppThunk<Promise<'done' | 'nameClash'>> =>
  async (dispatch, _getState, { http }) => {
    try {
      if (place.syncState === 'pendingDelete') {
        await deleteRemotePlace(http, place.id);
        await dispatch(removePlace(place));
      } else {
        await dispatch(confirmUpload(place, await putRemotePlace(http, place)));
      }
    } catch (error) {
      switch (toApiFailure(error).code) {
        case 'duplicate_name':
          return 'nameClash';
        case 'place_deleted':
          await dispatch(removePlace(place));
          break;
        // The place stays on this phone, and must not block the others.
        case 'place_limit_exceeded':
        case 'invalid_request':
          break;
        default:
          throw error;
      }
    }
    return 'done';
  };

/** Downloads, merges and uploads the account's places. It rejects when the run must be repeated. */
export const syncPlaces =
  (accountId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { http }) => {
    const canContinue = () => selectSyncAccountId(getState()) === accountId;
    const remotePlaces = await dispatch(downloadPlaces(accountId));
    const places = selectPlaces(getState());
    // Deletions go first, because they free names and room.
    const changedPlaces = [
      ...places.filter(({ syncState }) => syncState === 'pendingDelete'),
      ...places.filter(({ syncState }) => syncState === 'local'),
    ];

    let clashingPlace: Place | null = null;
    for (const place of changedPlaces) {
      if (!canContinue()) return;
      if ((await dispatch(uploadPlace(place))) === 'nameClash')
        clashingPlace = place;
    }
    if (!clashingPlace || !canContinue()) return;

    // Places that swapped names block each other, so one of them releases its old name. It stays `local`,
    // and the next run uploads its real name, or adds a suffix when another phone has taken that name.
    const name = makeNameUnique(clashingPlace.name, [
      ...remotePlaces,
      ...places,
    ]);
    await putRemotePlace(http, { ...clashingPlace, name });
    throw new Error(`The name of place ${clashingPlace.id} is not synced yet`);
  };
