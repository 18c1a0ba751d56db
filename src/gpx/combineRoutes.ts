import type { Route } from '@/api/types';
import { getRouteLine, type OffsetRange } from '@/guidance/routeLine';
import { spliceRoute } from '@/guidance/spliceRoute';

import { derivePartialRoute } from './deriveRoute';

/** The server's route for one stretch of a track. */
export interface Match extends OffsetRange {
  route: Route;
}

/** A shorter stretch between two matches is bridged by a straight line. */
const MIN_DERIVED_LENGTH_M = 20;

function derivePart(track: Route, range: OffsetRange): Route[] {
  if (range.toM - range.fromM < MIN_DERIVED_LENGTH_M) return [];
  const route = derivePartialRoute(getRouteLine(track), range);
  const endIndex = route.geometry.coordinates.length - 1;
  return [
    { ...route, sections: [{ startIndex: 0, endIndex, wayType: 'unknown' }] },
  ];
}

function joinParts(parts: Route[]): Route {
  const route = parts.reduce((joined, part) => spliceRoute(joined, part, 0));
  const { lengthM, stepOffsetsM } = getRouteLine(route);
  const cycleShareSum = parts.reduce(
    (sum, part) => sum + part.cycleSharePct * part.distanceM,
    0,
  );
  return {
    ...route,
    distanceM: Math.round(lengthM),
    cycleSharePct: Math.round(cycleShareSum / route.distanceM),
    // A straight join has no step, so the step before it extends into the next part.
    steps: route.steps.map((step, index) => ({
      ...step,
      distanceM:
        Math.round(stepOffsetsM[index + 1] ?? lengthM) -
        Math.round(stepOffsetsM[index] ?? lengthM),
    })),
  };
}

/** Returns `track`, a derived route, with each of `matches` in place of its stretch. */
export function combineRoutes(track: Route, matches: Match[]): Route {
  if (matches.length === 0) return track;
  const parts: Route[] = [];
  let fromM = 0;
  for (const match of [...matches].sort(
    (first, second) => first.fromM - second.fromM,
  )) {
    parts.push(...derivePart(track, { fromM, toM: match.fromM }), match.route);
    fromM = match.toM;
  }
  parts.push(...derivePart(track, { fromM, toM: getRouteLine(track).lengthM }));
  return joinParts(parts);
}
