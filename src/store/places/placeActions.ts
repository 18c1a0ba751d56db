import type { NamedLocation } from '@/api/types';
import { cleanUserText } from '@/utils/userText';

import type { AppThunk } from '../effects';
import { selectAccountId } from '../session/sessionSlice';
import {
  cleanName,
  editPlace,
  findNameError,
  MAX_ADDRESS_LENGTH,
  MAX_FAVOURITE_COUNT,
  planMove,
  SORT_ORDER_GAP,
  type NameError,
} from './placeRules';
import {
  placeSyncRequested,
  selectFavourites,
  type Place,
} from './placesSlice';
import { changePlaces, type PlaceChanges } from './placeStorage';

export type FavouriteError = NameError | 'limitReached';

/** Resolves to the reason for a refusal, or to null. It rejects when the write fails. */
type FavouriteThunk = AppThunk<Promise<FavouriteError | null>>;

type EditPlan = PlaceChanges & { error?: FavouriteError };

const editFavourites =
  (
    planEdit: (favourites: Place[], accountId: string | null) => EditPlan,
  ): FavouriteThunk =>
  async (dispatch) => {
    const { error } = await dispatch(
      changePlaces((state) =>
        planEdit(selectFavourites(state), selectAccountId(state)),
      ),
    );
    if (!error) dispatch(placeSyncRequested());
    return error ?? null;
  };

/** Does nothing when a sync has deleted the place meanwhile. */
const editFavourite = (
  placeId: string,
  planEdit: (place: Place, others: Place[]) => EditPlan,
): FavouriteThunk =>
  editFavourites((favourites) => {
    const place = favourites.find(({ id }) => id === placeId);
    const others = favourites.filter(({ id }) => id !== placeId);
    return place ? planEdit(place, others) : {};
  });

export const addFavourite =
  (location: NamedLocation): FavouriteThunk =>
  (dispatch, _getState, { device }) =>
    dispatch(
      editFavourites((favourites, accountId) => {
        if (favourites.length >= MAX_FAVOURITE_COUNT)
          return { error: 'limitReached' };
        const name = cleanName(location.name);
        const error = findNameError(name, favourites);
        if (error) return { error };

        const now = new Date().toISOString();
        const place: Place = {
          id: device.createUuid(),
          ownerId: accountId,
          name,
          address: cleanUserText(location.address, MAX_ADDRESS_LENGTH),
          lat: location.lat,
          lon: location.lon,
          sortOrder: (favourites.at(-1)?.sortOrder ?? 0) + SORT_ORDER_GAP,
          createdAt: now,
          updatedAt: now,
          syncState: 'local',
        };
        return { saved: [place] };
      }),
    );

export const renameFavourite = (
  placeId: string,
  typedName: string,
): FavouriteThunk =>
  editFavourite(placeId, (place, others) => {
    const name = cleanName(typedName);
    const error = findNameError(name, others);
    return error ? { error } : { saved: [editPlace(place, { name })] };
  });

export const moveFavourite = (
  placeId: string,
  toIndex: number,
): FavouriteThunk =>
  editFavourite(placeId, (place, others) => ({
    saved: planMove(place, others, Math.min(toIndex, others.length)),
  }));

export const deleteFavourite = (placeId: string): FavouriteThunk =>
  editFavourite(placeId, (place) =>
    // Only a place without an owner is certain to be unknown to the server.
    place.ownerId === null
      ? { deletedIds: [place.id] }
      : { saved: [{ ...place, syncState: 'pendingDelete' }] },
  );
