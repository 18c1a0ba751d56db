// What the Navigation screen shows for a guidance state.
import type { Coordinate, HazardCategory, Step } from '@/api/types';
import { measureDistanceM } from '@/utils/geo';

import {
  createBearingFrame,
  getCompassTarget,
  isCompassTargetOnRoute,
} from './bearing';
import { findHazardsAhead } from './hazardWarnings';
import { getRouteLine, locateOffset, measureLineBearingDeg } from './routeLine';
import { isOnLine } from './tracking';
import {
  FAR_PROMPT_DISTANCE_M,
  measureDistanceToTurnM,
  measureLegM,
} from './turnPrompts';
import type { GuidanceState, Tracking } from './types';

const COMPASS_RIDE_SPEED_MPS = 4;
/** A rider further from the line than this is drawn where the fix is. */
const MAX_SNAP_DISTANCE_M = 30;
/** The camera faces along this chord of the line, so that it eases through a corner. */
const CAMERA_CHORD_BEHIND_M = 15;
const CAMERA_CHORD_AHEAD_M = 15;

export interface StepAhead {
  step: Step;
  distanceM: number;
}

export type CompassReason =
  'compassRide' | 'joining' | 'offline' | 'rerouteFailed';

export type Instruction =
  | { kind: 'turn'; next: StepAhead; following: StepAhead | null }
  | { kind: CompassReason; distanceM: number; isToRoute: boolean }
  | { kind: 'arrived' | 'waitingForGps' | 'rerouting' | 'wrongWay' };

function getTurnInstruction(tracking: Tracking): Instruction {
  const [step, followingStep] = tracking.route.steps.slice(
    tracking.stepIndex,
    tracking.stepIndex + 2,
  );
  if (!step) return { kind: 'arrived' };
  const legM = measureLegM(tracking, tracking.stepIndex + 1);
  return {
    kind: 'turn',
    next: { step, distanceM: Math.max(0, measureDistanceToTurnM(tracking)) },
    following:
      followingStep && legM < FAR_PROMPT_DISTANCE_M
        ? { step: followingStep, distanceM: legM }
        : null,
  };
}

export function getInstruction(
  state: GuidanceState,
  isOnline: boolean,
): Instruction {
  const { tracking, motion } = state;
  if (state.hasArrived) return { kind: 'arrived' };
  if (state.isWaitingForGps || !motion.fix) return { kind: 'waitingForGps' };
  const compass = {
    distanceM: measureDistanceM(motion.fix, getCompassTarget(state)),
    isToRoute: isCompassTargetOnRoute(state),
  };
  switch (tracking?.status) {
    case undefined:
      return { kind: 'compassRide', ...compass };
    case 'onRoute':
      return getTurnInstruction(tracking);
    case 'wrongWay':
      return { kind: 'wrongWay' };
    case 'joining':
      return { kind: 'joining', ...compass };
    case 'offRoute':
      if (!isOnline) return { kind: 'offline', ...compass };
      return state.hasRerouteFailed
        ? { kind: 'rerouteFailed', ...compass }
        : { kind: 'rerouting' };
  }
}

/** Null while a ride by compass has no fix. */
export function measureRemaining(
  state: GuidanceState,
): { distanceM: number; durationS: number } | null {
  const { tracking, motion } = state;
  if (state.hasArrived) return { distanceM: 0, durationS: 0 };
  const directM =
    motion.fix && measureDistanceM(motion.fix, getCompassTarget(state));
  if (!tracking) {
    return directM === null
      ? null
      : { distanceM: directM, durationS: directM / COMPASS_RIDE_SPEED_MPS };
  }
  const { route, offsetM, rejoinOffsetM } = tracking;
  const { lengthM } = getRouteLine(route);
  const distanceM =
    rejoinOffsetM === null
      ? lengthM - offsetM
      : lengthM - rejoinOffsetM + (directM ?? 0);
  return {
    distanceM,
    durationS: lengthM > 0 ? (route.durationS * distanceM) / lengthM : 0,
  };
}

export interface RiderPose extends Coordinate {
  headingDeg: number;
}

/** Returns where to draw the rider: on the line while following it, which hides GPS noise. */
export function getRiderPose({
  tracking,
  motion,
}: GuidanceState): RiderPose | null {
  const { fix } = motion;
  if (!fix) return null;
  const measured = {
    lat: fix.lat,
    lon: fix.lon,
    headingDeg: motion.headingDeg ?? 0,
  };
  if (!tracking || !isOnLine(tracking)) return measured;

  const line = getRouteLine(tracking.route);
  const { lat, lon } = locateOffset(line, tracking.offsetM);
  if (measureDistanceM(fix, { lat, lon }) > MAX_SNAP_DISTANCE_M)
    return measured;
  const bearingDeg = measureLineBearingDeg(line, {
    fromM: tracking.offsetM - CAMERA_CHORD_BEHIND_M,
    toM: tracking.offsetM + CAMERA_CHORD_AHEAD_M,
  });
  const reversalDeg = tracking.status === 'wrongWay' ? 180 : 0;
  return { lat, lon, headingDeg: (bearingDeg + reversalDeg) % 360 };
}

/** `angleDeg` is clockwise from the top of the screen; without a heading it agrees with the map. */
export function getNeedle(
  state: GuidanceState,
): { bearingDeg: number; angleDeg: number } | null {
  const frame = createBearingFrame(state);
  if (!frame) return null;
  const { bearingDeg, relativeDeg } = frame;
  const angleDeg =
    relativeDeg ?? bearingDeg - (getRiderPose(state)?.headingDeg ?? 0);
  return { bearingDeg, angleDeg };
}

export function findHazardNotice({
  tracking,
}: GuidanceState): { category: HazardCategory; distanceM: number } | null {
  const next = tracking && findHazardsAhead(tracking)[0];
  if (!next) return null;
  return {
    category: next.hazard.category,
    distanceM: next.offsetM - tracking.offsetM,
  };
}

interface TravelModeNotice {
  travelMode: Exclude<Step['travelMode'], 'ride'>;
  /** `distanceM` is to the stretch's start when it is ahead, and to its end otherwise. */
  isAhead: boolean;
  distanceM: number;
}

/** Returns the stretch that cannot be ridden, when the rider is on it or is approaching it. */
export function findTravelModeNotice({
  tracking,
}: GuidanceState): TravelModeNotice | null {
  if (tracking?.status !== 'onRoute') return null;
  const { route, stepIndex, offsetM } = tracking;
  const { stepOffsetsM, lengthM } = getRouteLine(route);
  const currentMode = route.steps[stepIndex - 1]?.travelMode ?? 'ride';

  for (let index = stepIndex; index < route.steps.length; index += 1) {
    const distanceM = Math.max(0, (stepOffsetsM[index] ?? lengthM) - offsetM);
    const travelMode = route.steps[index]?.travelMode ?? 'ride';
    if (currentMode === 'ride') {
      if (distanceM > FAR_PROMPT_DISTANCE_M) return null;
      if (travelMode !== 'ride')
        return { travelMode, isAhead: true, distanceM };
    } else if (travelMode !== currentMode || index === route.steps.length - 1) {
      return { travelMode: currentMode, isAhead: false, distanceM };
    }
  }
  return null;
}
