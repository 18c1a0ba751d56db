import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Fix, LocationPermission } from '@/services/location';

interface LocationState {
  permission: LocationPermission;
  /** The latest foreground fix. A ride keeps its own, filtered fixes. */
  fix: Fix | null;
}

const initialState: LocationState = { permission: 'undetermined', fix: null };

const isGranted = (permission: LocationPermission): boolean =>
  permission === 'foreground' || permission === 'background';

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationPermissionChanged(
      state,
      action: PayloadAction<LocationPermission>,
    ) {
      state.permission = action.payload;
      if (!isGranted(action.payload)) state.fix = null;
    },
    positionChanged(state, action: PayloadAction<Fix>) {
      state.fix = action.payload;
    },
  },
  selectors: {
    selectFix: (state) => state.fix,
    selectLocationPermission: (state) => state.permission,
    selectIsLocationAllowed: (state) => isGranted(state.permission),
  },
});

export const { locationPermissionChanged, positionChanged } =
  locationSlice.actions;
export const { selectFix, selectLocationPermission, selectIsLocationAllowed } =
  locationSlice.selectors;
