import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Route } from '@/api/types';
import type { RideRecord, RideState } from '@/database/rideRepository';
import type { GuidanceState } from '@/guidance/types';

export type MarkOutcome = 'recorded' | 'noFix' | 'failed';

export interface Ride {
  id: string;
  savedRouteId: string | null;
  startedAtMs: number;
  pausedMs: number;
  endedAtMs: number | null;
  /** True once the last write has settled, because the summary reads the ride from the database. */
  isSummaryReady: boolean;
  guidance: GuidanceState;
  /** The rider's choice on the Navigation screen. Null follows the voice setting. */
  voiceOverride: boolean | null;
  /** Null unless the bell dropped during the ride and has not reconnected. */
  bellLoss: { isMuted: boolean } | null;
  lastMark: { outcome: MarkOutcome; atMs: number } | null;
  hasLocationFailed: boolean;
  hasSaveFailed: boolean;
}

interface RideSliceState {
  /** The running ride, or the one that ended last. */
  current: Ride | null;
  /** A ride that was running when the app was killed. */
  interrupted: RideRecord | null;
}

const initialState: RideSliceState = { current: null, interrupted: null };

const getActiveRide = ({ current }: RideSliceState): Ride | null =>
  current?.endedAtMs === null ? current : null;

export function getRideState({ guidance, endedAtMs }: Ride): RideState {
  if (endedAtMs !== null) return guidance.hasArrived ? 'arrived' : 'ended';
  return guidance.tracking?.status === 'offRoute' ? 'rerouting' : 'riding';
}

export const rideSlice = createSlice({
  name: 'ride',
  initialState,
  reducers: {
    rideStarted: (_state, action: PayloadAction<Ride>) => ({
      current: action.payload,
      interrupted: null,
    }),
    rideChanged(state, action: PayloadAction<Partial<Ride>>) {
      if (state.current) Object.assign(state.current, action.payload);
    },
    interruptedRideChanged(state, action: PayloadAction<RideRecord | null>) {
      state.interrupted = action.payload;
    },
  },
  selectors: {
    selectCurrentRide: (state) => state.current,
    selectActiveRide: getActiveRide,
    selectActiveRoute: (state): Route | null =>
      getActiveRide(state)?.guidance.tracking?.route ?? null,
    selectIsRiding: (state) => getActiveRide(state) !== null,
    selectRideState: ({ current }) => current && getRideState(current),
    selectInterruptedRide: (state) => state.interrupted,
  },
});

export const { interruptedRideChanged, rideChanged, rideStarted } =
  rideSlice.actions;
export const {
  selectActiveRide,
  selectActiveRoute,
  selectCurrentRide,
  selectInterruptedRide,
  selectIsRiding,
  selectRideState,
} = rideSlice.selectors;
