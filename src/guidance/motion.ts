import type { Fix } from '@/services/location';
import { measureDistanceM } from '@/utils/geo';

import type { Motion } from './types';

const OUTLIER_DISTANCE_M = 500;
const OUTLIER_SPEED_MPS = 50;
const AGREEING_OUTLIER_COUNT = 3;
const MIN_MOVING_SPEED_MPS = 1;
const MAX_USABLE_ACCURACY_M = 50;
const MIN_ODOMETER_STEP_M = 10;
/** A longer step back in time is a change of the phone's clock. */
const MAX_REORDER_DELAY_MS = 10_000;

export const createMotion = (
  riddenDistanceM: number,
  odometerAnchor: Fix | null = null,
): Motion => ({
  fix: null,
  outliers: [],
  headingDeg: null,
  riddenDistanceM,
  odometerAnchor,
});

/** A less accurate fix can still place a hazard mark, but does not move the guidance. */
export const isUsable = (fix: Fix): boolean =>
  fix.accuracyM <= MAX_USABLE_ACCURACY_M;

export const isStanding = ({ speedMps }: Fix): boolean =>
  speedMps !== null && speedMps < MIN_MOVING_SPEED_MPS;

/** A receiver that stands still reports an arbitrary course. */
export const getCourseDeg = (fix: Fix): number | null =>
  isStanding(fix) ? null : fix.courseDeg;

/** Widens the accuracy of an old fix by the distance that the rider may have covered since. */
export function ageFix(fix: Fix, nowMs: number): Fix {
  const coveredM = ((fix.speedMps ?? 0) * (nowMs - fix.timestampMs)) / 1000;
  return { ...fix, accuracyM: Math.max(fix.accuracyM, Math.round(coveredM)) };
}

/** Android delivers each fix as a job of its own, and jobs can overtake each other. */
export function isOutOfOrder({ fix: latestFix }: Motion, fix: Fix): boolean {
  const delayMs = (latestFix ?? fix).timestampMs - fix.timestampMs;
  return delayMs > 0 && delayMs <= MAX_REORDER_DELAY_MS;
}

function isJump(from: Fix, to: Fix): boolean {
  const distanceM = measureDistanceM(from, to);
  const elapsedS = (to.timestampMs - from.timestampMs) / 1000;
  return (
    distanceM > OUTLIER_DISTANCE_M && distanceM > OUTLIER_SPEED_MPS * elapsedS
  );
}

/** Counts distance in steps longer than the fix's error, so that jitter at a red light adds nothing. */
function advanceOdometer(motion: Motion, fix: Fix): Motion {
  if (!isUsable(fix)) return motion;
  if (!motion.odometerAnchor) return { ...motion, odometerAnchor: fix };
  const stepM = measureDistanceM(motion.odometerAnchor, fix);
  if (
    isStanding(fix) ||
    stepM < Math.max(MIN_ODOMETER_STEP_M, 2 * fix.accuracyM)
  )
    return motion;
  return {
    ...motion,
    odometerAnchor: fix,
    riddenDistanceM: motion.riddenDistanceM + stepM,
  };
}

function acceptFix(motion: Motion, fix: Fix): Motion {
  return {
    ...advanceOdometer(motion, fix),
    fix,
    outliers: [],
    headingDeg: getCourseDeg(fix) ?? motion.headingDeg,
  };
}

/** The result's `fix` is `fix` itself unless that was discarded as an outlier. */
export function updateMotion(motion: Motion, fix: Fix): Motion {
  // A resumed ride has only the anchor until its first fix.
  const previousFix = motion.fix ?? motion.odometerAnchor;
  if (!previousFix || !isJump(previousFix, fix)) return acceptFix(motion, fix);

  const lastOutlier = motion.outliers.at(-1);
  const outliers =
    lastOutlier && !isJump(lastOutlier, fix)
      ? [...motion.outliers, fix]
      : [fix];
  return outliers.length < AGREEING_OUTLIER_COUNT
    ? { ...motion, outliers }
    : acceptFix({ ...motion, odometerAnchor: null }, fix);
}
