import { claimUnownedRows, deleteOwnedRows } from '@/database/ownership';
import {
  deletePlaces,
  listPlaces,
  savePlaces,
  type Place,
} from '@/database/placeRepository';
import { createMutex } from '@/utils/mutex';

import type { RootState } from '..';
import type { AppThunk } from '../effects';
import { selectAccountId, selectLastUser } from '../session/sessionSlice';
import { placesLoaded } from './placesSlice';

export interface PlaceChanges {
  saved?: Place[];
  deletedIds?: string[];
}

// The rider's edits and a sync both read, decide and then write, so a mutex serializes them.
const runExclusive = createMutex();

const loadPlaces =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database }) => {
    const ownerId = selectLastUser(getState())?.id ?? null;
    dispatch(placesLoaded(await listPlaces(database, ownerId)));
  };

/** Stores the changes that `planChanges` derives from the current state, and resolves to its result. */
export const changePlaces =
  <Plan extends PlaceChanges>(
    planChanges: (state: RootState) => Plan,
  ): AppThunk<Promise<Plan>> =>
  (dispatch, getState, { database }) =>
    runExclusive(async () => {
      const plan = planChanges(getState());
      if (plan.deletedIds?.length)
        await deletePlaces(database, plan.deletedIds);
      if (plan.saved?.length) await savePlaces(database, plan.saved);
      await dispatch(loadPlaces());
      return plan;
    });

/** Loads the visible places. A signed-in account first claims those that were added signed out. */
export const restorePlaces =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { database }) =>
    runExclusive(async () => {
      const accountId = selectAccountId(getState());
      if (accountId) await claimUnownedRows(database, 'place', accountId);
      await dispatch(loadPlaces());
    });

export const deleteAccountPlaces =
  (accountId: string): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { database }) =>
    runExclusive(() => deleteOwnedRows(database, 'place', accountId));
