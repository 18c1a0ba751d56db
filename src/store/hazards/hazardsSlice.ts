import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BoundingBox, Hazard } from '@/api/types';

const MAX_LIVE_HAZARD_COUNT = 500;

interface HazardsState {
  /** The area around the map's viewport, or null while no map shows hazards. */
  viewedBbox: BoundingBox | null;
  /** The reports that arrived since the app started, oldest first. */
  liveHazards: Hazard[];
}

const initialState: HazardsState = { viewedBbox: null, liveHazards: [] };

export const hazardsSlice = createSlice({
  name: 'hazards',
  initialState,
  reducers: {
    viewedBboxChanged(state, action: PayloadAction<BoundingBox | null>) {
      state.viewedBbox = action.payload;
    },
    /** A new report, from the stream or from this phone's outbox. One report can arrive from both. */
    hazardReceived(state, { payload: hazard }: PayloadAction<Hazard>) {
      if (state.liveHazards.some(({ id }) => id === hazard.id)) return;
      state.liveHazards.push(hazard);
      if (state.liveHazards.length > MAX_LIVE_HAZARD_COUNT)
        state.liveHazards.shift();
    },
  },
  selectors: {
    selectLiveHazards: (state) => state.liveHazards,
    selectViewedBbox: (state) => state.viewedBbox,
  },
});

export const { hazardReceived, viewedBboxChanged } = hazardsSlice.actions;
export const { selectLiveHazards, selectViewedBbox } = hazardsSlice.selectors;
