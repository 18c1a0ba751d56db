// Decides which offset of the line a fix belongs to.
import { degreesToRadians } from '@turf/helpers';

import type { Coordinate } from '@/api/types';
import type { Fix } from '@/services/location';
import { measureDistanceM, measureTurnDeg } from '@/utils/geo';
import { clamp, findMinimum } from '@/utils/math';

import { getCourseDeg } from './motion';
import {
  findNearestOffsetM,
  findProjections,
  getRouteLine,
  locateOffset,
  type Projection,
} from './routeLine';
import type { Tracking } from './types';

/** The search window reaches this far from the last offset, plus what the rider can have covered since. */
const MIN_WINDOW_M = 50;
const MAX_PLAUSIBLE_SPEED_MPS = 12;
/** The fix's speed predicts the next offset only over the usual gap between fixes. */
const MIN_PREDICTION_S = 0.5;
const MAX_PREDICTION_S = 5;
/** The share of the difference between a fix and the prediction that is believed. */
const SMOOTHING_GAIN = 0.3;
/** Costs are in metres of distance from the line. */
const COST_PER_UNEXPECTED_M = 0.5;
const COST_PER_UNEXPLAINED_REVERSE_M = 0.4;
const COST_OF_OPPOSITE_COURSE = 40;
const COST_PER_SKIPPED_M = 0.2;
const MIN_OPPOSITE_ANGLE_DEG = 120;
const MAX_JOIN_ANGLE_DEG = 70;
const MAX_LOOP_GAP_M = 200;
const MIN_REJOIN_WINDOW_M = 500;
/** Leads the rider onto the line at an angle, in its direction. */
const REJOIN_LEAD_M = 50;

/** Returns the angle between the fix's course and `bearingDeg`, or 0 when the course is unknown. */
function measureCourseAngleDeg(fix: Fix, bearingDeg: number): number {
  return Math.abs(measureTurnDeg(getCourseDeg(fix) ?? bearingDeg, bearingDeg));
}

export const isHeadingAgainst = (fix: Fix, bearingDeg: number): boolean =>
  measureCourseAngleDeg(fix, bearingDeg) >= MIN_OPPOSITE_ANGLE_DEG;

/**
 * Matches `fix` near the last offset, so that progress never jumps to another pass of the same place.
 * Returns null when no part of that window is within `radiusM`.
 */
export function matchProgress(
  tracking: Tracking,
  fix: Fix,
  radiusM: number,
): Projection | null {
  const line = getRouteLine(tracking.route);
  const elapsedS = Math.max(0, fix.timestampMs - tracking.matchedAtMs) / 1000;
  const movedM = measureDistanceM(locateOffset(line, tracking.offsetM), fix);
  const predictedM =
    fix.speedMps !== null &&
    elapsedS >= MIN_PREDICTION_S &&
    elapsedS <= MAX_PREDICTION_S
      ? fix.speedMps * elapsedS
      : null;
  const reachM = Math.max(movedM, MAX_PLAUSIBLE_SPEED_MPS * elapsedS);
  const windowM = MIN_WINDOW_M + reachM;

  const getExpectedOffsetM = ({ bearingDeg }: Projection): number =>
    tracking.offsetM +
    (predictedM ?? movedM / 2) *
      Math.cos(degreesToRadians(measureCourseAngleDeg(fix, bearingDeg)));

  function computeCost(projection: Projection): number {
    const { distanceM, offsetM, bearingDeg } = projection;
    const unexplainedReverseM = isHeadingAgainst(fix, bearingDeg)
      ? 0
      : Math.max(0, tracking.peakOffsetM - offsetM);
    return (
      distanceM +
      COST_PER_UNEXPECTED_M *
        Math.abs(offsetM - getExpectedOffsetM(projection)) +
      COST_PER_UNEXPLAINED_REVERSE_M * unexplainedReverseM +
      COST_OF_OPPOSITE_COURSE * (measureCourseAngleDeg(fix, bearingDeg) / 180)
    );
  }

  const match = findMinimum(
    findProjections(line, fix, radiusM, {
      fromM: tracking.offsetM - windowM,
      toM: tracking.offsetM + windowM,
    }),
    computeCost,
  );
  if (!match) return null;
  // An error across the inside of a sharp corner must not carry the offset past the turn in one fix.
  if (predictedM === null)
    return {
      ...match,
      offsetM: Math.min(match.offsetM, tracking.offsetM + reachM),
    };

  const correctionM = clamp(
    (1 - SMOOTHING_GAIN) * (getExpectedOffsetM(match) - match.offsetM),
    -2 * fix.accuracyM,
    2 * fix.accuracyM,
  );
  return {
    ...match,
    offsetM: clamp(match.offsetM + correctionM, 0, line.lengthM),
  };
}

/** True in the first quarter of a saved loop, where being near its end does not mean having ridden it. */
export function isStartingLoop({
  route,
  keepsLine,
  approachLengthM,
  offsetM,
}: Tracking): boolean {
  const line = getRouteLine(route);
  const loopLengthM = line.lengthM - approachLengthM;
  const gapM = measureDistanceM(
    locateOffset(line, approachLengthM),
    locateOffset(line, line.lengthM),
  );
  return (
    keepsLine &&
    gapM <= Math.min(MAX_LOOP_GAP_M, loopLengthM / 4) &&
    offsetM - approachLengthM < loopLengthM / 4
  );
}

function getMaxJoinOffsetM(tracking: Tracking): number {
  const { lengthM } = getRouteLine(tracking.route);
  return isStartingLoop(tracking)
    ? lengthM - (lengthM - tracking.approachLengthM) / 4
    : lengthM;
}

/**
 * Matches `fix` anywhere on the line that runs its way, or in any direction where a new route starts. Of
 * several passes, the nearest to the last offset wins.
 */
export function matchJoin(
  tracking: Tracking,
  fix: Fix,
  radiusM: number,
): Projection | null {
  const projections = findProjections(
    getRouteLine(tracking.route),
    fix,
    radiusM,
    { fromM: 0, toM: getMaxJoinOffsetM(tracking) },
  ).filter(
    ({ bearingDeg, offsetM }) =>
      measureCourseAngleDeg(fix, bearingDeg) <= MAX_JOIN_ANGLE_DEG ||
      (tracking.status === 'joining' &&
        Math.abs(offsetM - tracking.offsetM) <= MIN_WINDOW_M),
  );
  return (
    findMinimum(
      projections,
      ({ distanceM, offsetM }) =>
        distanceM + COST_PER_SKIPPED_M * Math.abs(offsetM - tracking.offsetM),
    ) ?? null
  );
}

/** Returns the offset to lead a rider to who is not on the line, or null to lead to the destination. */
export function findRejoinOffsetM(
  tracking: Tracking,
  position: Coordinate,
): number | null {
  const { route, status, keepsLine, offsetM, approachLengthM } = tracking;
  const startsAtRider = tracking.requestOrigin !== null || !keepsLine;
  if (status === 'joining' && startsAtRider) return offsetM;
  if (!keepsLine) return null;

  const line = getRouteLine(route);
  const fromM = Math.max(offsetM, approachLengthM);
  const hasRiddenLine = offsetM > approachLengthM;
  if (!hasRiddenLine && isStartingLoop(tracking)) return fromM;

  const deviationM = measureDistanceM(locateOffset(line, fromM), position);
  const toM = Math.min(
    getMaxJoinOffsetM(tracking),
    fromM + Math.max(MIN_REJOIN_WINDOW_M, 3 * deviationM),
  );
  const nearestM = findNearestOffsetM(line, position, { fromM, toM });
  return nearestM === fromM && !hasRiddenLine
    ? fromM
    : Math.min(toM, nearestM + REJOIN_LEAD_M);
}
