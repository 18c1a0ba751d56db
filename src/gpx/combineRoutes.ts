import type { Route } from '@/api/types';
import { getRouteLine, type OffsetRange } from '@/guidance/routeLine';
import { spliceRoute } from '@/guidance/spliceRoute';

import { derivePartialRoute } from './deriveRoute';
import { createTimeSlicer, type TimeSlicer } from './timeSlicer';

/** The server's route for one stretch of a track. */
export interface Match extends OffsetRange {
  route: Route;
}

/** A shorter stretch between two matches is bridged by a straight line. */
const MIN_DERIVED_LENGTH_M = 20;

async function derivePart(
  track: Route,
  range: OffsetRange,
  slicer: TimeSlicer,
): Promise<Route[]> {
  if (range.toM - range.fromM < MIN_DERIVED_LENGTH_M) return [];
  const route = await derivePartialRoute(getRouteLine(track), range, slicer);
  const endIndex = route.geometry.coordinates.length - 1;
  return [
    { ...route, sections: [{ startIndex: 0, endIndex, wayType: 'unknown' }] },
  ];
}

/** A splice measures both of its routes, so splicing halves costs O(n log n), where appending would cost O(n²). */
async function spliceParts(parts: Route[], slicer: TimeSlicer): Promise<Route> {
  const [firstPart] = parts;
  if (!firstPart) throw new RangeError('parts must not be empty');
  if (parts.length === 1) return firstPart;
  const middleIndex = Math.ceil(parts.length / 2);
  const firstHalf = await spliceParts(parts.slice(0, middleIndex), slicer);
  const secondHalf = await spliceParts(parts.slice(middleIndex), slicer);
  const route = spliceRoute(firstHalf, secondHalf, 0);
  await slicer.yieldIfDue();
  return route;
}

async function joinParts(parts: Route[], slicer: TimeSlicer): Promise<Route> {
  const route = await spliceParts(parts, slicer);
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
export async function combineRoutes(
  track: Route,
  matches: Match[],
): Promise<Route> {
  if (matches.length === 0) return track;
  const slicer = createTimeSlicer();
  const parts: Route[] = [];
  let fromM = 0;
  for (const match of [...matches].sort(
    (first, second) => first.fromM - second.fromM,
  )) {
    const gap = { fromM, toM: match.fromM };
    parts.push(...(await derivePart(track, gap, slicer)), match.route);
    fromM = match.toM;
  }
  const remainder = { fromM, toM: getRouteLine(track).lengthM };
  parts.push(...(await derivePart(track, remainder, slicer)));
  return joinParts(parts, slicer);
}
