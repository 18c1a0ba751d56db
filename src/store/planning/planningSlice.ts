import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NamedLocation, SearchResult } from '@/api/types';
import type { Camera } from '@/services/map';

const MAX_RECENT_COUNT = 8;

export interface PlanningState {
  /** Where the Ride screen's map last rested. */
  camera: Camera | null;
  recentDestinations: SearchResult[];
}

const initialState: PlanningState = { camera: null, recentDestinations: [] };

export const isSameLocation = (
  first: NamedLocation,
  second: NamedLocation,
): boolean => first.lat === second.lat && first.lon === second.lon;

export const planningSlice = createSlice({
  name: 'planning',
  initialState,
  reducers: {
    planningRestored: (_state, action: PayloadAction<PlanningState>) =>
      action.payload,
    mapMoved(state, action: PayloadAction<Camera>) {
      state.camera = action.payload;
    },
    destinationChosen(state, { payload }: PayloadAction<SearchResult>) {
      const others = state.recentDestinations.filter(
        (recent) => !isSameLocation(recent, payload),
      );
      state.recentDestinations = [payload, ...others].slice(
        0,
        MAX_RECENT_COUNT,
      );
    },
    recentDestinationsReplaced(state, action: PayloadAction<SearchResult[]>) {
      state.recentDestinations = action.payload;
    },
  },
  selectors: {
    selectMapCamera: (state) => state.camera,
    selectRecentDestinations: (state) => state.recentDestinations,
  },
});

export const {
  planningRestored,
  mapMoved,
  destinationChosen,
  recentDestinationsReplaced,
} = planningSlice.actions;
export const { selectMapCamera, selectRecentDestinations } =
  planningSlice.selectors;
