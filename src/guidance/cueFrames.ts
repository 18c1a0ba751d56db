import type { CommandFrame } from '@/bell/frames';

import type { Cue } from './types';

/** Returns the frame that shows `cue` on the bell, or null for a cue that has no pattern. */
export function toBellFrame(cue: Cue): CommandFrame | null {
  switch (cue.type) {
    case 'turn':
      return {
        type: 'turn',
        maneuver: cue.step.maneuver,
        stage: cue.stage,
        distanceM: cue.distanceM,
        roundaboutExit: cue.step.roundaboutExit,
      };
    case 'wrongWay':
      return {
        type: 'turn',
        maneuver: 'uTurn',
        stage: 'now',
        distanceM: 0,
        roundaboutExit: null,
      };
    case 'offRoute':
      return { type: 'reroute' };
    case 'bearing':
    case 'hazardAhead':
    case 'arrival':
      return cue;
    case 'depart':
    case 'followCompass':
    case 'rejoined':
    case 'gpsLost':
    case 'routeRequest':
      return null;
  }
}
