// Moves a Tracking between its statuses, one fix at a time.
import type { Route } from '@/api/types';
import type { Fix } from '@/services/location';
import { measureDistanceM } from '@/utils/geo';
import { isHazardExpired } from '@/utils/hazardAge';

import { locateHazards } from './hazardWarnings';
import {
  findRejoinOffsetM,
  isHeadingAgainst,
  matchJoin,
  matchProgress,
} from './matching';
import { getCourseDeg, isStanding } from './motion';
import { getRouteLine, locateOffset, type Projection } from './routeLine';
import type { Tracking } from './types';

const OFF_ROUTE_DISTANCE_M = 40;
const OFF_ROUTE_FIX_COUNT = 3;
const MAX_OFF_ROUTE_ACCURACY_M = 30;
/** Less than OFF_ROUTE_DISTANCE_M, so that a parallel street does not flip the status back and forth. */
const REJOIN_DISTANCE_M = 25;
/** A rider who is off the network gets the same route again until they have moved this far. */
const MIN_REROUTE_DISPLACEMENT_M = 60;
/** In addition to the error of two fixes. */
const WRONG_WAY_DISTANCE_M = 25;
/** In addition to the error of one fix. */
const TURNED_BACK_DISTANCE_M = 5;
const WRONG_WAY_FIX_COUNT = 3;

type TrackingOptions = Pick<Tracking, 'keepsLine'> &
  Partial<Pick<Tracking, 'approachLengthM' | 'offsetM' | 'requestOrigin'>>;

export function createTracking(
  route: Route,
  options: TrackingOptions,
  nowMs: number,
): Tracking {
  const {
    keepsLine,
    approachLengthM = 0,
    offsetM = 0,
    requestOrigin = null,
  } = options;
  return {
    route,
    keepsLine,
    approachLengthM,
    requestOrigin,
    status: 'joining',
    offsetM,
    peakOffsetM: offsetM,
    matchedAtMs: 0,
    offsetDeltaM: 0,
    offRouteFixCount: 0,
    reversedFixCount: 0,
    rejoinOffsetM: null,
    stepIndex: findNextStepIndex(route, offsetM),
    promptedStage: null,
    promptedAtMs: 0,
    hazards: locateHazards(
      route,
      route.hazards.filter(
        ({ createdAt }) => !isHazardExpired(createdAt, nowMs),
      ),
    ),
  };
}

export const isOnLine = ({ status }: Tracking): boolean =>
  status === 'onRoute' || status === 'wrongWay';

function findNextStepIndex(route: Route, offsetM: number): number {
  const index = getRouteLine(route).stepOffsetsM.findIndex(
    (stepOffsetM) => stepOffsetM > offsetM,
  );
  return index === -1 ? route.steps.length - 1 : index;
}

/** Starts turn guidance at `offsetM`. A turn that is approached anew is prompted anew. */
function joinLine(tracking: Tracking, fix: Fix, match: Projection): Tracking {
  const { offsetM, bearingDeg } = match;
  // A first fix has no earlier ones to correct it, and can land beyond a turn near the start.
  const isAtStart =
    tracking.status === 'joining' && offsetM <= 3 * fix.accuracyM;
  return {
    ...tracking,
    status: isHeadingAgainst(fix, bearingDeg) ? 'wrongWay' : 'onRoute',
    offsetM,
    peakOffsetM: offsetM,
    matchedAtMs: fix.timestampMs,
    offsetDeltaM: 0,
    offRouteFixCount: 0,
    reversedFixCount: 0,
    rejoinOffsetM: null,
    stepIndex: findNextStepIndex(tracking.route, isAtStart ? 0 : offsetM),
    promptedStage: null,
  };
}

function isReversed(
  { route, peakOffsetM }: Tracking,
  fix: Fix,
  { offsetM, bearingDeg }: Projection,
): boolean {
  const minDistanceM = WRONG_WAY_DISTANCE_M + 2 * fix.accuracyM;
  if (peakOffsetM - offsetM <= minDistanceM || isStanding(fix)) return false;
  if (getCourseDeg(fix) !== null) return isHeadingAgainst(fix, bearingDeg);
  // Around a sharp corner, a small error in position is a large one in offset.
  const peak = locateOffset(getRouteLine(route), peakOffsetM);
  return measureDistanceM(peak, fix) > minDistanceM;
}

function followLine(previous: Tracking, fix: Fix, match: Projection): Tracking {
  const { offsetM } = match;
  const { peakOffsetM } = previous;
  const tracking = {
    ...previous,
    offsetM,
    matchedAtMs: fix.timestampMs,
    offsetDeltaM: offsetM - previous.offsetM,
    offRouteFixCount: 0,
  };

  if (tracking.status === 'wrongWay') {
    return offsetM - peakOffsetM > TURNED_BACK_DISTANCE_M + fix.accuracyM
      ? joinLine(tracking, fix, match)
      : { ...tracking, peakOffsetM: Math.min(peakOffsetM, offsetM) };
  }

  const reversedFixCount = isReversed(tracking, fix, match)
    ? tracking.reversedFixCount + 1
    : 0;
  return reversedFixCount >= WRONG_WAY_FIX_COUNT
    ? { ...tracking, status: 'wrongWay', peakOffsetM: offsetM }
    : {
        ...tracking,
        reversedFixCount,
        peakOffsetM: Math.max(peakOffsetM, offsetM),
      };
}

function countsAsOffRoute({ status, requestOrigin }: Tracking, fix: Fix) {
  const isWhereRouteWasRequested =
    status === 'joining' &&
    requestOrigin !== null &&
    measureDistanceM(requestOrigin, fix) < MIN_REROUTE_DISPLACEMENT_M;
  return fix.accuracyM <= MAX_OFF_ROUTE_ACCURACY_M && !isWhereRouteWasRequested;
}

export function updateTracking(tracking: Tracking, fix: Fix): Tracking {
  const match =
    isOnLine(tracking) && matchProgress(tracking, fix, OFF_ROUTE_DISTANCE_M);
  if (match) return followLine(tracking, fix, match);

  const offRouteFixCount = countsAsOffRoute(tracking, fix)
    ? tracking.offRouteFixCount + 1
    : 0;
  const hasLeft = offRouteFixCount >= OFF_ROUTE_FIX_COUNT;
  if (isOnLine(tracking) && !hasLeft) return { ...tracking, offRouteFixCount };

  // A rider who left this part of the line may have cut across to another part.
  const join = matchJoin(
    tracking,
    fix,
    tracking.status === 'offRoute' ? REJOIN_DISTANCE_M : OFF_ROUTE_DISTANCE_M,
  );
  if (join) return joinLine(tracking, fix, join);

  const status = hasLeft ? 'offRoute' : tracking.status;
  return {
    ...tracking,
    status,
    offRouteFixCount,
    rejoinOffsetM: findRejoinOffsetM({ ...tracking, status }, fix),
  };
}
