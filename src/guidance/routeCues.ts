// Turns a fix's effect on the tracking into cues.
import type { Fix } from '@/services/location';

import { getRouteLine, measureLineBearingDeg } from './routeLine';
import { updateTracking } from './tracking';
import {
  createTurnCue,
  isPromptImminent,
  updateTurnPrompts,
} from './turnPrompts';
import type { Cue, GuidanceState, GuidanceUpdate, Tracking } from './types';

const DEPART_CHORD_M = 20;
/** A rider who has followed a route this far has accepted it, and may be asked for a U-turn again. */
const ACCEPTED_ROUTE_OFFSET_M = 100;

function createDepartCues(tracking: Tracking): Cue[] {
  const { route, offsetM, stepIndex } = tracking;
  const step = route.steps[stepIndex - 1];
  if (!step) return [];
  const bearingDeg = measureLineBearingDeg(getRouteLine(route), {
    fromM: offsetM,
    toM: offsetM + DEPART_CHORD_M,
  });
  // The turn would be announced twice in a row.
  const hasOwnPrompt = tracking.promptedStage || isPromptImminent(tracking);
  const turn = hasOwnPrompt ? null : createTurnCue(tracking, 'far');
  return [{ type: 'depart', step, bearingDeg, turn }];
}

function createStatusCues(previous: Tracking, tracking: Tracking): Cue[] {
  if (tracking.status === previous.status) return [];
  switch (tracking.status) {
    case 'onRoute':
      return previous.status === 'joining'
        ? createDepartCues(tracking)
        : [{ type: 'rejoined' }];
    case 'wrongWay':
      return [{ type: 'wrongWay' }];
    case 'offRoute':
      return [{ type: 'offRoute' }];
    case 'joining':
      return [];
  }
}

const isUTurnDemand = (cue: Cue): boolean =>
  cue.type === 'wrongWay' ||
  (cue.type === 'turn' && cue.step.maneuver === 'uTurn');

/** A rider who ignored one U-turn is not asked again by each reroute that begins with another. */
function dropRepeatedUTurns(
  state: GuidanceState,
  tracking: Tracking,
  cues: Cue[],
): GuidanceUpdate {
  const isRouteAccepted =
    tracking.status === 'onRoute' &&
    (tracking.requestOrigin === null ||
      tracking.offsetM > ACCEPTED_ROUTE_OFFSET_M);
  const isRepeat = state.hasDemandedUTurn && !isRouteAccepted;
  const demandsUTurn = cues.some(
    (cue) => isUTurnDemand(cue) && (cue.type !== 'turn' || cue.stage === 'now'),
  );
  return {
    state: { ...state, tracking, hasDemandedUTurn: isRepeat || demandsUTurn },
    cues: isRepeat ? cues.filter((cue) => !isUTurnDemand(cue)) : cues,
  };
}

export function trackFix(state: GuidanceState, fix: Fix): GuidanceUpdate {
  const previous = state.tracking;
  if (!previous) return { state, cues: [] };

  const tracked = updateTracking(previous, fix);
  const isMatched = tracked.matchedAtMs === fix.timestampMs;
  const { tracking, cue } =
    tracked.status === 'onRoute' && isMatched
      ? updateTurnPrompts(tracked, fix)
      : { tracking: tracked, cue: null };
  return dropRepeatedUTurns(
    tracking.status === 'offRoute'
      ? state
      : { ...state, pendingReroute: null, hasRerouteFailed: false },
    tracking,
    [...createStatusCues(previous, tracking), ...(cue ? [cue] : [])],
  );
}
