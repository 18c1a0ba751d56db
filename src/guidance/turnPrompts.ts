import { TURN_STAGES } from '@/bell/frameCodec';
import type { TurnStage } from '@/bell/frames';
import type { Fix } from '@/services/location';
import { clamp } from '@/utils/math';

import { getRouteLine } from './routeLine';
import type { Tracking, TurnCue } from './types';

export const FAR_PROMPT_DISTANCE_M = 150;
const NEAR_PROMPT_DISTANCE_M = 50;
/** The at-turn cue leads the junction by the distance to the next fix, this much time to react, and half the fix's error. */
const REACTION_TIME_S = 1.5;
const MIN_AT_TURN_LEAD_M = 12;
const MAX_AT_TURN_LEAD_M = 35;
/** A turn stays current for this long after its junction, so that an early fix does not replace it. */
const PASSED_MARGIN_M = 8;
/** A turn this far behind was passed without fixes, and its prompt would mislead. */
const STALE_DISTANCE_M = 30;
const MAX_CHAINED_LEG_M = 60;
/** About the distance ridden while one prompt is spoken. */
const IMMINENT_PROMPT_DISTANCE_M = 30;

function getStepOffsetM({ route }: Tracking, stepIndex: number): number {
  return getRouteLine(route).stepOffsetsM[stepIndex] ?? 0;
}

/** Returns the length of the leg that ends at step `stepIndex`. */
export function measureLegM(tracking: Tracking, stepIndex: number): number {
  return (
    getStepOffsetM(tracking, stepIndex) -
    getStepOffsetM(tracking, stepIndex - 1)
  );
}

/** Negative once the junction is behind the rider. */
export const measureDistanceToTurnM = (tracking: Tracking): number =>
  getStepOffsetM(tracking, tracking.stepIndex) - tracking.offsetM;

function isTurnDone(tracking: Tracking, nextOffsetDeltaM: number): boolean {
  if (tracking.stepIndex >= tracking.route.steps.length - 1) return false;
  const passedM = -measureDistanceToTurnM(tracking);
  if (tracking.promptedStage !== 'now') return passedM > STALE_DISTANCE_M;
  const nextLegM = measureLegM(tracking, tracking.stepIndex + 1);
  return (
    passedM >= Math.min(PASSED_MARGIN_M, nextLegM / 4) ||
    passedM + nextOffsetDeltaM >= nextLegM
  );
}

/** A leg that is shorter than a prompt's distance skips that prompt. Arrival has a cue of its own. */
function findDueStage(tracking: Tracking, leadM: number): TurnStage | null {
  const distanceM = Math.round(measureDistanceToTurnM(tracking));
  const legM = Math.round(measureLegM(tracking, tracking.stepIndex));
  if (distanceM <= leadM) {
    const step = tracking.route.steps[tracking.stepIndex];
    return step?.maneuver === 'arrive' ? null : 'now';
  }
  if (distanceM <= NEAR_PROMPT_DISTANCE_M)
    return legM >= NEAR_PROMPT_DISTANCE_M ? 'near' : null;
  if (distanceM <= FAR_PROMPT_DISTANCE_M)
    return legM >= FAR_PROMPT_DISTANCE_M ? 'far' : null;
  return null;
}

/** Whether the far or the near prompt is about to become due. */
export function isPromptImminent(tracking: Tracking): boolean {
  const distanceM = measureDistanceToTurnM(tracking);
  return [NEAR_PROMPT_DISTANCE_M, FAR_PROMPT_DISTANCE_M].some(
    (promptDistanceM) =>
      distanceM > promptDistanceM &&
      distanceM <= promptDistanceM + IMMINENT_PROMPT_DISTANCE_M,
  );
}

const rankStage = (stage: TurnStage | null): number =>
  stage ? TURN_STAGES.indexOf(stage) : -1;

/** Describes the next manoeuvre from the rider's present offset, at any distance. */
export function createTurnCue(
  tracking: Tracking,
  stage: TurnStage,
): TurnCue | null {
  const { route, stepIndex } = tracking;
  const step = route.steps[stepIndex];
  if (!step) return null;
  const isChained = measureLegM(tracking, stepIndex + 1) <= MAX_CHAINED_LEG_M;
  return {
    type: 'turn',
    stage,
    distanceM: Math.max(0, Math.round(measureDistanceToTurnM(tracking))),
    step,
    previousTravelMode: route.steps[stepIndex - 1]?.travelMode ?? 'ride',
    thenStep: (isChained && route.steps[stepIndex + 1]) || null,
  };
}

/** Returns the prompt that applies now, for a bell or a voice that has missed the earlier ones. */
export function getCurrentTurnCue(tracking: Tracking): TurnCue | null {
  const isNear = measureDistanceToTurnM(tracking) <= NEAR_PROMPT_DISTANCE_M;
  return createTurnCue(
    tracking,
    tracking.promptedStage ?? (isNear ? 'near' : 'far'),
  );
}

/** Advances to the next manoeuvre and returns the prompt that has become due, at most one per fix. */
export function updateTurnPrompts(
  previous: Tracking,
  fix: Fix,
): { tracking: Tracking; cue: TurnCue | null } {
  const speedMps = fix.speedMps ?? Math.max(0, previous.offsetDeltaM);
  const nextOffsetDeltaM = Math.max(speedMps, previous.offsetDeltaM);
  const leadM = clamp(
    nextOffsetDeltaM + speedMps * REACTION_TIME_S + fix.accuracyM / 2,
    MIN_AT_TURN_LEAD_M,
    MAX_AT_TURN_LEAD_M,
  );

  let tracking = previous;
  while (isTurnDone(tracking, nextOffsetDeltaM)) {
    tracking = {
      ...tracking,
      stepIndex: tracking.stepIndex + 1,
      promptedStage: null,
    };
  }

  const stage = findDueStage(tracking, leadM);
  if (!stage || rankStage(stage) <= rankStage(tracking.promptedStage))
    return { tracking, cue: null };
  return {
    tracking: {
      ...tracking,
      promptedStage: stage,
      promptedAtMs: fix.timestampMs,
    },
    cue: createTurnCue(tracking, stage),
  };
}
