import type { NamedLocation, Route, RouteRequest } from '@/api/types';
import type { RideRecord } from '@/database/rideRepository';
import {
  applyFix,
  applyReroute,
  createGuidance,
  type RideProgress,
} from '@/guidance/guidance';
import { ageFix } from '@/guidance/motion';
import type {
  Conditions,
  GuidanceState,
  GuidanceUpdate,
} from '@/guidance/types';
import { i18n } from '@/i18n';
import type { Fix } from '@/services/location';

import { selectIsOnline } from '../app/appSlice';
import { bellFrameRequested } from '../bell/bellSlice';
import type { AppThunk } from '../effects';
import { selectFix } from '../location/locationSlice';
import { recordMark } from '../marks/markActions';
import { deliverCues, speakPhrases } from './rideOutput';
import {
  rideChanged,
  rideStarted,
  selectActiveRide,
  selectCurrentRide,
  selectInterruptedRide,
  type MarkOutcome,
  type Ride,
} from './rideSlice';
import { saveRide } from './rideStorage';

/** An older fix of the map does not start the guidance. */
const MAX_INITIAL_FIX_AGE_MS = 30_000;

/** The system restarts a killed app within moments. After longer, the rider decides whether to resume. */
export const MAX_RESTART_DURATION_MS = 5 * 60_000;

export interface RidePlan {
  destination: NamedLocation;
  /** Null for a ride by compass. */
  route: Route | null;
  savedRouteId?: string | null;
}

export const endRide =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { speech }) => {
    const ride = selectActiveRide(getState());
    if (!ride) return;
    if (!ride.guidance.hasArrived) {
      dispatch(bellFrameRequested({ type: 'rideEnd' }));
      speech.stop();
    }
    const endedAtMs = Date.now();
    dispatch(rideChanged({ endedAtMs }));
    await dispatch(saveRide({ ...ride, endedAtMs }));
    if (selectCurrentRide(getState())?.id === ride.id)
      dispatch(rideChanged({ isSummaryReady: true }));
  };

const fetchReroute =
  (request: RouteRequest, requestedAtMs: number): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { routing }) => {
    const [route = null] = await routing.planRoutes(request).catch(() => []);
    dispatch(
      advanceGuidance((state) => applyReroute(state, requestedAtMs, route)),
    );
  };

/** Applies one guidance function to the running ride, and carries out its cues. */
export const advanceGuidance =
  (
    apply: (state: GuidanceState, conditions: Conditions) => GuidanceUpdate,
  ): AppThunk =>
  (dispatch, getState) => {
    const ride = selectActiveRide(getState());
    if (!ride) return;
    const { state, cues } = apply(ride.guidance, {
      nowMs: Date.now(),
      isOnline: selectIsOnline(getState()),
    });
    if (state !== ride.guidance) dispatch(rideChanged({ guidance: state }));
    dispatch(deliverCues(cues));
    for (const cue of cues) {
      if (cue.type === 'routeRequest')
        void dispatch(fetchReroute(cue.request, cue.requestedAtMs));
    }
    if (state.hasArrived) void dispatch(endRide());
  };

export const guideByFix = (fix: Fix): AppThunk =>
  advanceGuidance((state, conditions) => applyFix(state, fix, conditions));

const beginRide =
  (
    { destination, route, savedRouteId = null }: RidePlan,
    {
      id,
      startedAtMs,
      pausedMs,
    }: Pick<RideRecord, 'id' | 'startedAtMs' | 'pausedMs'>,
    progress?: RideProgress,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const ride: Ride = {
      id,
      startedAtMs,
      pausedMs,
      savedRouteId,
      endedAtMs: null,
      isSummaryReady: false,
      guidance: createGuidance(
        { destination, route, keepsLine: savedRouteId !== null },
        Date.now(),
        progress,
      ),
      voiceOverride: null,
      bellLoss: null,
      lastMark: null,
      hasLocationFailed: false,
      hasSaveFailed: false,
    };
    dispatch(rideStarted(ride));
    const saving = dispatch(saveRide(ride));
    const fix = selectFix(getState());
    if (fix && Date.now() - fix.timestampMs <= MAX_INITIAL_FIX_AGE_MS)
      dispatch(guideByFix(fix));
    await saving;
  };

/** Ends a running ride first, and replaces an interrupted one. */
export const startRide =
  (plan: RidePlan): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { device }) => {
    const header = {
      id: device.createUuid(),
      startedAtMs: Date.now(),
      pausedMs: 0,
    };
    await Promise.all([dispatch(endRide()), dispatch(beginRide(plan, header))]);
  };

/** An interruption longer than MAX_RESTART_DURATION_MS is a pause, and adds neither time nor distance. */
export const resumeRide =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const record = selectInterruptedRide(getState());
    if (!record) return;
    const interruptionMs = Date.now() - record.updatedAtMs;
    const resumed =
      interruptionMs > MAX_RESTART_DURATION_MS
        ? {
            ...record,
            pausedMs: record.pausedMs + interruptionMs,
            odometerAnchor: null,
          }
        : record;
    await dispatch(beginRide(resumed, resumed, resumed));
  };

export const markHazard =
  (source: 'bell' | 'button'): AppThunk<Promise<void>> =>
  async (dispatch, getState, { device }) => {
    const ride = selectActiveRide(getState());
    if (!ride) return;
    const { motion, tracking } = ride.guidance;
    const fix = motion.fix && ageFix(motion.fix, Date.now());
    const outcome: MarkOutcome | 'ignored' = fix
      ? await dispatch(recordMark({ rideId: ride.id, fix, source })).catch(
          () => 'failed' as const,
        )
      : 'noFix';
    if (outcome === 'ignored') return;
    device.playHaptic(outcome === 'recorded' ? 'success' : 'warning');
    dispatch(rideChanged({ lastMark: { outcome, atMs: Date.now() } }));
    // A confirmation must not cut off the prompt for a turn that is close.
    const stage = tracking?.promptedStage;
    if (outcome !== 'recorded' || (stage !== 'near' && stage !== 'now'))
      dispatch(speakPhrases([i18n.t(`guidance.marks.${outcome}`)]));
  };
