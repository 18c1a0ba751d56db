import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { SavedRoute } from '@/offline/savedRoute';
import type { DownloadFailure, TileProgress } from '@/offline/tileDownload';

interface SavedRoutesState {
  /** Newest first. */
  routes: SavedRoute[];
  storedBytes: number;
  /** By route ID. */
  failures: Partial<Record<string, DownloadFailure>>;
}

const initialState: SavedRoutesState = {
  routes: [],
  storedBytes: 0,
  failures: {},
};

/** Restarts the job that makes the stored tiles match the saved routes. */
export const tileSyncRequested = createAction('savedRoutes/tileSyncRequested');

export const savedRoutesSlice = createSlice({
  name: 'savedRoutes',
  initialState,
  reducers: {
    savedRoutesLoaded(
      state,
      action: PayloadAction<Pick<SavedRoutesState, 'routes' | 'storedBytes'>>,
    ) {
      Object.assign(state, action.payload);
    },
    downloadProgressed(
      state,
      { payload }: PayloadAction<TileProgress & { routeId: string }>,
    ) {
      const route = state.routes.find(({ id }) => id === payload.routeId);
      if (!route) return;
      route.storedTileCount += payload.storedTileCount;
      route.uncoveredTileCount += payload.uncoveredTileCount;
      route.tileBytes += payload.tileBytes;
      state.storedBytes += payload.tileBytes;
    },
    downloadFailed(
      state,
      { payload }: PayloadAction<{ routeId: string; failure: DownloadFailure }>,
    ) {
      state.failures[payload.routeId] = payload.failure;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(tileSyncRequested, (state) => {
      state.failures = {};
    }),
  selectors: {
    selectSavedRoutes: (state) => state.routes,
    selectSavedRoute: (state, routeId: string) =>
      state.routes.find(({ id }) => id === routeId),
    selectSavedRouteByFingerprint: (state, fingerprint: string) =>
      state.routes.find((route) => route.fingerprint === fingerprint),
    selectStoredBytes: (state) => state.storedBytes,
  },
});

export const { downloadFailed, downloadProgressed, savedRoutesLoaded } =
  savedRoutesSlice.actions;
export const {
  selectSavedRoute,
  selectSavedRouteByFingerprint,
  selectSavedRoutes,
  selectStoredBytes,
} = savedRoutesSlice.selectors;
