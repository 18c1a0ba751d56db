// The entry points of guidance. Each is a pure function from a state and an event to the next state and its cues.
import type { NamedLocation, Route } from '@/api/types';
import type { Fix } from '@/services/location';

import { hasReachedDestination } from './arrival';
import { createCompassCues, sendBearingIfDue } from './bearing';
import { warnOfHazards } from './hazardWarnings';
import {
  createMotion,
  getCourseDeg,
  isOutOfOrder,
  isUsable,
  updateMotion,
} from './motion';
import { createReroutedTracking, requestRerouteIfDue } from './rerouting';
import { trackFix } from './routeCues';
import { createTracking } from './tracking';
import type { Conditions, GuidanceState, GuidanceUpdate } from './types';

const GPS_TIMEOUT_MS = 10_000;

export interface GuidancePlan {
  destination: NamedLocation;
  /** Null for a ride by compass. */
  route: Route | null;
  keepsLine: boolean;
}

/** What a ride needs to continue after the app was killed. */
export interface RideProgress {
  offsetM: number;
  approachLengthM: number;
  riddenDistanceM: number;
  odometerAnchor: Fix | null;
  rerouteCount: number;
}

export function createGuidance(
  { destination, route, keepsLine }: GuidancePlan,
  nowMs: number,
  progress?: RideProgress,
): GuidanceState {
  return {
    destination,
    tracking: route && createTracking(route, { ...progress, keepsLine }, nowMs),
    motion: createMotion(
      progress?.riddenDistanceM ?? 0,
      progress?.odometerAnchor,
    ),
    locatedAtMs: null,
    isWaitingForGps: true,
    hasArrived: false,
    sentBearing: null,
    pendingReroute: null,
    rerouteRequestedAtMs: null,
    hasRerouteFailed: false,
    rerouteCount: progress?.rerouteCount ?? 0,
    hasDemandedUTurn: false,
    warnedHazardIds: [],
  };
}

export function getRideProgress(state: GuidanceState): RideProgress {
  return {
    offsetM: state.tracking?.offsetM ?? 0,
    approachLengthM: state.tracking?.approachLengthM ?? 0,
    riddenDistanceM: state.motion.riddenDistanceM,
    odometerAnchor: state.motion.odometerAnchor,
    rerouteCount: state.rerouteCount,
  };
}

type Rule = (state: GuidanceState) => GuidanceUpdate;

function applyRules(state: GuidanceState, rules: Rule[]): GuidanceUpdate {
  let update: GuidanceUpdate = { state, cues: [] };
  for (const rule of rules) {
    if (update.state.hasArrived) break;
    const next = rule(update.state);
    update = { state: next.state, cues: [...update.cues, ...next.cues] };
  }
  return update;
}

function detectGpsLoss(state: GuidanceState, nowMs: number): GuidanceUpdate {
  const isLost =
    !state.isWaitingForGps &&
    state.locatedAtMs !== null &&
    nowMs - state.locatedAtMs >= GPS_TIMEOUT_MS;
  return isLost
    ? {
        state: { ...state, isWaitingForGps: true },
        cues: [{ type: 'gpsLost' }],
      }
    : { state, cues: [] };
}

function detectArrival(state: GuidanceState, fix: Fix): GuidanceUpdate {
  return hasReachedDestination(state, fix)
    ? { state: { ...state, hasArrived: true }, cues: [{ type: 'arrival' }] }
    : { state, cues: [] };
}

/** Says where to head when the compass becomes the only guide. */
function announceCompass(
  previous: GuidanceState,
  state: GuidanceState,
  { isOnline }: Conditions,
): GuidanceUpdate {
  const startsByCompass = !state.tracking && previous.locatedAtMs === null;
  const leavesLineOffline =
    !isOnline &&
    state.tracking?.status === 'offRoute' &&
    previous.tracking?.status !== 'offRoute';
  return {
    state,
    cues: startsByCompass || leavesLineOffline ? createCompassCues(state) : [],
  };
}

/** Applies the rules that depend on time alone. Every fix applies them too, so no timer is required. */
export function applyTime(
  state: GuidanceState,
  conditions: Conditions,
): GuidanceUpdate {
  return applyRules(state, [
    (current) => detectGpsLoss(current, conditions.nowMs),
    (current) => requestRerouteIfDue(current, conditions),
    (current) => sendBearingIfDue(current, conditions.nowMs),
  ]);
}

export function applyFix(
  state: GuidanceState,
  fix: Fix,
  conditions: Conditions,
): GuidanceUpdate {
  if (state.hasArrived || isOutOfOrder(state.motion, fix))
    return { state, cues: [] };
  const motion = updateMotion(state.motion, fix);
  if (motion.fix !== fix || !isUsable(fix)) {
    // Such a fix also breaks a run of consecutive off-route fixes.
    const tracking = state.tracking && {
      ...state.tracking,
      offRouteFixCount: 0,
    };
    return applyTime({ ...state, motion, tracking }, conditions);
  }
  return applyRules(
    { ...state, motion, locatedAtMs: conditions.nowMs, isWaitingForGps: false },
    [
      (current) => trackFix(current, fix),
      (current) => detectArrival(current, fix),
      warnOfHazards,
      (current) => announceCompass(state, current, conditions),
      (current) => applyTime(current, conditions),
    ],
  );
}

/** The compass counts only without a GPS course, because a phone in a pocket points anywhere. */
export function applyCompassHeading(
  state: GuidanceState,
  headingDeg: number,
  conditions: Conditions,
): GuidanceUpdate {
  const { motion, isWaitingForGps } = state;
  if (motion.fix && getCourseDeg(motion.fix) !== null && !isWaitingForGps)
    return { state, cues: [] };
  return applyTime({ ...state, motion: { ...motion, headingDeg } }, conditions);
}

/** Applies the reply to a `routeRequest` cue; `route` is null for a failure. A reply that is no longer awaited is ignored. */
export function applyReroute(
  state: GuidanceState,
  requestedAtMs: number,
  route: Route | null,
): GuidanceUpdate {
  const { tracking, pendingReroute, hasArrived } = state;
  const { fix } = state.motion;
  const isAwaited = pendingReroute?.requestedAtMs === requestedAtMs;
  if (!isAwaited || !tracking || !fix || hasArrived) return { state, cues: [] };

  const answered = { ...state, pendingReroute: null, hasRerouteFailed: !route };
  if (!route) return { state: answered, cues: [] };
  return trackFix(
    {
      ...answered,
      tracking: createReroutedTracking(tracking, pendingReroute, route),
      rerouteCount: state.rerouteCount + 1,
    },
    fix,
  );
}
