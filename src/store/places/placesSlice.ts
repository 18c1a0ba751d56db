import {
  createAction,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Place } from '@/database/placeRepository';

import { accountDeleted, sessionLoaded } from '../session/sessionSlice';

export type { Place };

interface PlacesState {
  /** In the rider's order, including those that are pending deletion. */
  places: Place[];
}

const initialState: PlacesState = { places: [] };

export const placeSyncRequested = createAction('places/syncRequested');

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    placesLoaded(state, action: PayloadAction<Place[]>) {
      // An unchanged place keeps its identity, so that its list row does not render again.
      const previous = new Map(state.places.map((place) => [place.id, place]));
      state.places = action.payload.map((place) => {
        const previousPlace = previous.get(place.id);
        return previousPlace && shallowEqual(previousPlace, place)
          ? previousPlace
          : place;
      });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionLoaded, (state, { payload }) => {
        state.places = state.places.filter(
          ({ ownerId }) => ownerId === null || ownerId === payload.user.id,
        );
      })
      .addCase(accountDeleted, () => initialState),
  selectors: {
    selectPlaces: (state) => state.places,
    selectFavourites: createSelector(
      (state: PlacesState) => state.places,
      (places) => places.filter((place) => place.syncState !== 'pendingDelete'),
    ),
  },
});

export const { placesLoaded } = placesSlice.actions;
export const { selectFavourites, selectPlaces } = placesSlice.selectors;
