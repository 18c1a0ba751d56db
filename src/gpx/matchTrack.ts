import { toApiFailure } from '@/api/httpClient';
import type { RoutingClient } from '@/api/routingClient';
import type { BoundingBox, Route } from '@/api/types';
import {
  findNearestOffsetM,
  findSegmentIndex,
  getRouteLine,
  locateOffset,
  sliceLine,
  type OffsetRange,
  type RouteLine,
} from '@/guidance/routeLine';

import { combineRoutes, type Match } from './combineRoutes';
import { findCoveredRanges } from './coveredRanges';

export const MAX_MATCH_REQUEST_COUNT = 40;
/** A longer stretch could exceed the request timeout. */
const MAX_REQUEST_LENGTH_M = 200_000;
/** A shorter stretch that the server refuses keeps its derived steps. */
const MIN_SPLIT_LENGTH_M = 600;
/** The server leaves out up to this much of an end that follows no way. */
const MAX_OMITTED_END_M = 300;

/** Splits near the middle but between two vertices, so that each turn lies inside one half. */
function splitRange(
  line: RouteLine,
  { fromM, toM }: OffsetRange,
): OffsetRange[] {
  const quarterM = (toM - fromM) / 4;
  const index = findSegmentIndex(line, fromM + 2 * quarterM);
  const startM = Math.max(
    line.segments[index]?.startOffsetM ?? fromM,
    fromM + quarterM,
  );
  const endM = Math.min(
    line.segments[index + 1]?.startOffsetM ?? toM,
    toM - quarterM,
  );
  const splitM = (startM + endM) / 2;
  return [
    { fromM, toM: splitM },
    { fromM: splitM, toM },
  ];
}

/** Narrows `range` to the stretch that `route` follows. The track's own ends need no join, so they stay. */
function locateMatch(
  line: RouteLine,
  { fromM, toM }: OffsetRange,
  route: Route,
): Match {
  const routeLine = getRouteLine(route);
  const start = locateOffset(routeLine, 0);
  const end = locateOffset(routeLine, routeLine.lengthM);
  const marginM = Math.min(MAX_OMITTED_END_M, (toM - fromM) / 2);
  return {
    route,
    fromM:
      fromM === 0
        ? fromM
        : findNearestOffsetM(line, start, { fromM, toM: fromM + marginM }),
    toM:
      toM === line.lengthM
        ? toM
        : findNearestOffsetM(line, end, { fromM: toM - marginM, toM }),
  };
}

/** Resolves to undefined when no connected ways follow the whole of `range`. */
async function requestMatch(
  routing: RoutingClient,
  line: RouteLine,
  range: OffsetRange,
): Promise<Route | undefined> {
  try {
    const [route] = await routing.matchTrack({
      type: 'LineString',
      coordinates: sliceLine(line, range),
    });
    return route?.distanceM ? route : undefined;
  } catch (error) {
    if (toApiFailure(error).status === 422) return undefined;
    throw error;
  }
}

/**
 * Returns `track`, a derived route, with the server's steps wherever ways follow it. The server matches all of a
 * line or none, and a region's data rarely fills its box, so a refused stretch is requested again in halves.
 * Rejects when the server cannot be reached.
 */
export async function matchTrack(
  routing: RoutingClient,
  track: Route,
  regionBoxes: BoundingBox[],
): Promise<Route> {
  const line = getRouteLine(track);
  const matches: Match[] = [];
  const queue = findCoveredRanges(line, regionBoxes);
  let requestCount = 0;
  for (
    let range = queue.shift();
    range && requestCount < MAX_MATCH_REQUEST_COUNT;
    range = queue.shift()
  ) {
    const lengthM = range.toM - range.fromM;
    if (lengthM > MAX_REQUEST_LENGTH_M) {
      queue.push(...splitRange(line, range));
      continue;
    }
    requestCount += 1;
    const route = await requestMatch(routing, line, range);
    if (route) matches.push(locateMatch(line, range, route));
    else if (lengthM >= MIN_SPLIT_LENGTH_M)
      queue.push(...splitRange(line, range));
  }
  return combineRoutes(track, matches);
}
