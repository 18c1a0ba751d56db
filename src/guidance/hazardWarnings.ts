import type { Hazard, Route } from '@/api/types';
import { findMinimum } from '@/utils/math';

import { findProjections, getRouteLine } from './routeLine';
import type {
  GuidanceState,
  GuidanceUpdate,
  RouteHazard,
  Tracking,
} from './types';

export const MAX_HAZARD_DISTANCE_M = 25;
const WARNING_DISTANCE_M = 60;
/** Reports this close to each other are one spot, and get one warning. */
const SAME_SPOT_DISTANCE_M = 25;
/** A warning lets a turn prompt finish, unless the hazard is nearer than URGENT_DISTANCE_M. */
const PROMPT_DURATION_MS = 3000;
const URGENT_DISTANCE_M = 35;
/** Projections further apart than this belong to different passes of the line. */
const MAX_PASS_LENGTH_M = 4 * MAX_HAZARD_DISTANCE_M;

export const isHazardOnRoute = (route: Route, hazard: Hazard): boolean =>
  findProjections(getRouteLine(route), hazard, MAX_HAZARD_DISTANCE_M).length >
  0;

/** Returns the offset at which the line first passes each hazard from `fromM` on. */
export function locateHazards(
  route: Route,
  hazards: Hazard[],
  fromM = 0,
): RouteHazard[] {
  const line = getRouteLine(route);
  return hazards
    .flatMap((hazard) => {
      const projections = findProjections(line, hazard, MAX_HAZARD_DISTANCE_M, {
        fromM,
        toM: line.lengthM,
      });
      const passEndM = (projections[0]?.offsetM ?? 0) + MAX_PASS_LENGTH_M;
      const nearest = findMinimum(
        projections.filter(({ offsetM }) => offsetM <= passEndM),
        ({ distanceM }) => distanceM,
      );
      return nearest ? [{ hazard, offsetM: nearest.offsetM }] : [];
    })
    .sort((first, second) => first.offsetM - second.offsetM);
}

/** Adds a report that arrived during the ride, if it lies on the rest of the route. */
export function addLiveHazard(
  state: GuidanceState,
  hazard: Hazard,
): GuidanceState {
  const { tracking } = state;
  if (
    !tracking ||
    tracking.hazards.some((known) => known.hazard.id === hazard.id)
  )
    return state;
  const added = locateHazards(tracking.route, [hazard], tracking.offsetM);
  if (added.length === 0) return state;
  const hazards = [...tracking.hazards, ...added].sort(
    (first, second) => first.offsetM - second.offsetM,
  );
  return { ...state, tracking: { ...tracking, hazards } };
}

/** Returns the hazards that lie within the warning distance ahead, nearest first. */
export function findHazardsAhead({
  status,
  hazards,
  offsetM,
}: Tracking): RouteHazard[] {
  if (status !== 'onRoute') return [];
  return hazards.filter(
    (ahead) =>
      ahead.offsetM >= offsetM && ahead.offsetM <= offsetM + WARNING_DISTANCE_M,
  );
}

export function warnOfHazards(state: GuidanceState): GuidanceUpdate {
  const { tracking, warnedHazardIds } = state;
  const next =
    tracking &&
    findHazardsAhead(tracking).find(
      ({ hazard }) => !warnedHazardIds.includes(hazard.id),
    );
  if (!next) return { state, cues: [] };

  const distanceM = Math.round(next.offsetM - tracking.offsetM);
  const isPromptPlaying =
    tracking.matchedAtMs - tracking.promptedAtMs < PROMPT_DURATION_MS;
  if (isPromptPlaying && distanceM > URGENT_DISTANCE_M)
    return { state, cues: [] };

  const spotIds = tracking.hazards
    .filter(
      ({ offsetM }) => Math.abs(offsetM - next.offsetM) <= SAME_SPOT_DISTANCE_M,
    )
    .map(({ hazard }) => hazard.id);
  return {
    state: { ...state, warnedHazardIds: [...warnedHazardIds, ...spotIds] },
    cues: [{ type: 'hazardAhead', category: next.hazard.category, distanceM }],
  };
}
