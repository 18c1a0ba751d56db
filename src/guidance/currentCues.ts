import { createBearingFrame, createCompassCues } from './bearing';
import { getCurrentTurnCue } from './turnPrompts';
import type { Cue, GuidanceState } from './types';

function getInstructionCues(state: GuidanceState): Cue[] {
  const { tracking, isWaitingForGps } = state;
  if (isWaitingForGps) return [];
  switch (tracking?.status) {
    case 'onRoute': {
      const cue = getCurrentTurnCue(tracking);
      return cue ? [cue] : [];
    }
    case 'wrongWay':
    case 'offRoute':
      return [{ type: tracking.status }];
    default:
      return createCompassCues(state);
  }
}

/** Returns the cues that bring a bell or a voice up to date when it takes over mid-ride. */
export function getCurrentCues(state: GuidanceState): Cue[] {
  const bearing = createBearingFrame(state);
  return [...getInstructionCues(state), ...(bearing ? [bearing] : [])];
}
