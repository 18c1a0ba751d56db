import type { Coordinate } from '@/api/types';
import type { BearingFrame } from '@/bell/frames';
import {
  measureBearingDeg,
  measureDistanceM,
  measureTurnDeg,
} from '@/utils/geo';

import { getRouteLine, locateOffset } from './routeLine';
import type { Cue, GuidanceState, GuidanceUpdate } from './types';

const BEARING_INTERVAL_MS = 2000;
/** Fixes arrive about once a second. Without a tolerance, one that is slightly early makes the gap 3 s. */
const INTERVAL_TOLERANCE_MS = 100;
const MIN_BEARING_CHANGE_DEG = 10;

/** The compass points at the destination, or at the line while the rider is being led to it. */
export function getCompassTarget({
  tracking,
  destination,
}: GuidanceState): Coordinate {
  return tracking && tracking.rejoinOffsetM !== null
    ? locateOffset(getRouteLine(tracking.route), tracking.rejoinOffsetM)
    : destination;
}

export const isCompassTargetOnRoute = ({ tracking }: GuidanceState): boolean =>
  tracking !== null && tracking.rejoinOffsetM !== null;

export function createCompassCues(state: GuidanceState): Cue[] {
  const { fix } = state.motion;
  if (!fix) return [];
  const target = getCompassTarget(state);
  return [
    {
      type: 'followCompass',
      bearingDeg: measureBearingDeg(fix, target),
      distanceM: measureDistanceM(fix, target),
      isToRoute: isCompassTargetOnRoute(state),
    },
  ];
}

export function createBearingFrame(state: GuidanceState): BearingFrame | null {
  const { fix, headingDeg } = state.motion;
  if (!fix) return null;
  const bearingDeg =
    Math.round(measureBearingDeg(fix, getCompassTarget(state))) % 360;
  return {
    type: 'bearing',
    bearingDeg,
    relativeDeg:
      headingDeg === null
        ? null
        : Math.round(bearingDeg - headingDeg + 360) % 360,
  };
}

const hasChanged = (fromDeg: number | null, toDeg: number | null): boolean =>
  fromDeg !== null &&
  toDeg !== null &&
  Math.abs(measureTurnDeg(fromDeg, toDeg)) >= MIN_BEARING_CHANGE_DEG;

export function sendBearingIfDue(
  state: GuidanceState,
  nowMs: number,
): GuidanceUpdate {
  const frame = createBearingFrame(state);
  if (!frame) return { state, cues: [] };
  const sent = state.sentBearing;
  const isDue =
    !sent ||
    nowMs - sent.sentAtMs >= BEARING_INTERVAL_MS - INTERVAL_TOLERANCE_MS ||
    hasChanged(sent.frame.bearingDeg, frame.bearingDeg) ||
    hasChanged(sent.frame.relativeDeg, frame.relativeDeg);
  if (!isDue) return { state, cues: [] };
  return {
    state: { ...state, sentBearing: { frame, sentAtMs: nowMs } },
    cues: [frame],
  };
}
