import type { Route } from '@/api/types';

import { getCompassTarget } from './bearing';
import { getCourseDeg } from './motion';
import { getRouteLine } from './routeLine';
import { spliceRoute } from './spliceRoute';
import { createTracking } from './tracking';
import type {
  Conditions,
  GuidanceState,
  GuidanceUpdate,
  PendingReroute,
  Tracking,
} from './types';

const REROUTE_INTERVAL_MS = 10_000;

/** A request supersedes an unanswered one, because its timeout never fires while timers are paused. */
export function requestRerouteIfDue(
  state: GuidanceState,
  { nowMs, isOnline }: Conditions,
): GuidanceUpdate {
  const { tracking, rerouteRequestedAtMs, isWaitingForGps } = state;
  const { fix } = state.motion;
  const isDue =
    rerouteRequestedAtMs === null ||
    nowMs - rerouteRequestedAtMs >= REROUTE_INTERVAL_MS;
  const canRequest = isOnline && !isWaitingForGps && fix !== null;
  if (tracking?.status !== 'offRoute' || !isDue || !canRequest)
    return { state, cues: [] };

  const origin = { lat: fix.lat, lon: fix.lon };
  const { lat, lon } = getCompassTarget(state);
  const courseDeg = getCourseDeg(fix);
  return {
    state: {
      ...state,
      rerouteRequestedAtMs: nowMs,
      hasRerouteFailed: state.hasRerouteFailed || state.pendingReroute !== null,
      pendingReroute: {
        requestedAtMs: nowMs,
        origin,
        rejoinOffsetM: tracking.rejoinOffsetM,
      },
    },
    cues: [
      {
        type: 'routeRequest',
        requestedAtMs: nowMs,
        request: {
          origin: {
            ...origin,
            headingDeg: courseDeg === null ? null : Math.round(courseDeg) % 360,
          },
          destination: { lat, lon },
          maxRouteCount: 1,
        },
      },
    ],
  };
}

export function createReroutedTracking(
  { route, keepsLine, hazards }: Tracking,
  { origin, rejoinOffsetM, requestedAtMs }: PendingReroute,
  newRoute: Route,
): Tracking {
  const options = { keepsLine, requestOrigin: origin };
  if (rejoinOffsetM === null)
    return createTracking(newRoute, options, requestedAtMs);
  // `hazards` includes the reports that arrived during the ride.
  const savedRoute = { ...route, hazards: hazards.map(({ hazard }) => hazard) };
  return createTracking(
    spliceRoute(newRoute, savedRoute, rejoinOffsetM),
    { ...options, approachLengthM: getRouteLine(newRoute).lengthM },
    requestedAtMs,
  );
}
