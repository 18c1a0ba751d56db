import { degreesToRadians } from '@turf/helpers';

import type { Coordinate, Position, Route } from '@/api/types';
import {
  measureBearingDeg,
  measureDistanceM,
  offsetCoordinate,
  toCoordinate,
  toPosition,
} from '@/utils/geo';
import { clamp, findMinimum } from '@/utils/math';

interface Segment {
  start: Coordinate;
  startOffsetM: number;
  lengthM: number;
  bearingDeg: number;
}

/** A route's geometry, addressed by offset: the distance in metres along it from its start. */
export interface RouteLine {
  /** Segment `i` starts at coordinate `i`. The last one is the line's end and has no length. */
  segments: Segment[];
  stepOffsetsM: number[];
  lengthM: number;
}

/** The projection of a coordinate on one segment. */
export interface Projection {
  offsetM: number;
  /** From the projected coordinate to the line. */
  distanceM: number;
  bearingDeg: number;
}

export interface OffsetRange {
  fromM: number;
  toM: number;
}

const NEAREST_SAMPLE_COUNT = 50;
const NEAREST_PRECISION_M = 10;

const linesByRoute = new WeakMap<Route, RouteLine>();

function buildRouteLine({ geometry, steps }: Route): RouteLine {
  const coordinates = geometry.coordinates.map(toCoordinate);
  const segments: Segment[] = [];
  let startOffsetM = 0;
  let bearingDeg = 0;
  for (const [index, start] of coordinates.entries()) {
    const end = coordinates[index + 1] ?? start;
    const lengthM = measureDistanceM(start, end);
    if (lengthM > 0) bearingDeg = measureBearingDeg(start, end);
    segments.push({ start, startOffsetM, lengthM, bearingDeg });
    startOffsetM += lengthM;
  }
  return {
    segments,
    stepOffsetsM: steps.map(
      (step) => segments[step.geometryIndex]?.startOffsetM ?? startOffsetM,
    ),
    lengthM: startOffsetM,
  };
}

/** Measures `route` on the first call, and returns the same result afterwards. */
export function getRouteLine(route: Route): RouteLine {
  const line = linesByRoute.get(route) ?? buildRouteLine(route);
  linesByRoute.set(route, line);
  return line;
}

function getSegment({ segments }: RouteLine, index: number): Segment {
  const segment = segments[index];
  if (!segment) throw new RangeError(`The route has no segment ${index}`);
  return segment;
}

/** Returns the index of the last segment that starts at or before `offsetM`. */
export function findSegmentIndex(line: RouteLine, offsetM: number): number {
  let low = 0;
  let high = line.segments.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getSegment(line, middle).startOffsetM <= offsetM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function locateOffset(line: RouteLine, offsetM: number): Coordinate {
  const { start, startOffsetM, lengthM, bearingDeg } = getSegment(
    line,
    findSegmentIndex(line, offsetM),
  );
  const alongM = clamp(offsetM - startOffsetM, 0, lengthM);
  return alongM === 0 ? start : offsetCoordinate(start, alongM, bearingDeg);
}

/** Returns the bearing of the chord over `range`, which evens out short segments. */
export function measureLineBearingDeg(
  line: RouteLine,
  { fromM, toM }: OffsetRange,
): number {
  return measureBearingDeg(locateOffset(line, fromM), locateOffset(line, toM));
}

export function sliceLine(
  line: RouteLine,
  { fromM, toM }: OffsetRange,
): Position[] {
  const innerCoordinates = line.segments
    .slice(findSegmentIndex(line, fromM) + 1, findSegmentIndex(line, toM) + 1)
    .filter(({ startOffsetM }) => startOffsetM < Math.min(toM, line.lengthM))
    .map(({ start }) => start);
  return [
    locateOffset(line, fromM),
    ...innerCoordinates,
    locateOffset(line, toM),
  ].map(toPosition);
}

/**
 * Projects `coordinate` on each segment in `range` that passes within `radiusM`, in the line's order.
 * From a vertex at distance d, the next d - radiusM metres of line are out of reach and are skipped, so
 * the cost hardly depends on the length of `range`.
 */
export function findProjections(
  line: RouteLine,
  coordinate: Coordinate,
  radiusM: number,
  { fromM, toM }: OffsetRange = { fromM: 0, toM: line.lengthM },
): Projection[] {
  const projections: Projection[] = [];
  const lastIndex = findSegmentIndex(line, toM);
  let index = findSegmentIndex(line, fromM);
  while (index <= lastIndex) {
    const { start, startOffsetM, lengthM, bearingDeg } = getSegment(
      line,
      index,
    );
    const startDistanceM = measureDistanceM(start, coordinate);
    const unreachableM = startDistanceM - radiusM;
    if (unreachableM > lengthM) {
      index = Math.max(
        index + 1,
        findSegmentIndex(line, startOffsetM + unreachableM),
      );
      continue;
    }
    const angleRad = degreesToRadians(
      measureBearingDeg(start, coordinate) - bearingDeg,
    );
    const alongM = startDistanceM * Math.cos(angleRad);
    const offsetM = clamp(startOffsetM + clamp(alongM, 0, lengthM), fromM, toM);
    const distanceM = Math.hypot(
      startOffsetM + alongM - offsetM,
      startDistanceM * Math.sin(angleRad),
    );
    if (distanceM <= radiusM)
      projections.push({ offsetM, distanceM, bearingDeg });
    index += 1;
  }
  return projections;
}

/** Approximates the offset in `range` nearest to `coordinate`, at any distance, by sampling ever finer. */
export function findNearestOffsetM(
  line: RouteLine,
  coordinate: Coordinate,
  { fromM, toM }: OffsetRange,
): number {
  const spacingM = (toM - fromM) / NEAREST_SAMPLE_COUNT;
  const offsetsM = Array.from(
    { length: NEAREST_SAMPLE_COUNT + 1 },
    (_, index) => fromM + index * spacingM,
  );
  const nearestM =
    findMinimum(offsetsM, (offsetM) =>
      measureDistanceM(locateOffset(line, offsetM), coordinate),
    ) ?? fromM;
  if (spacingM <= NEAREST_PRECISION_M) return nearestM;
  return findNearestOffsetM(line, coordinate, {
    fromM: Math.max(fromM, nearestM - spacingM),
    toM: Math.min(toM, nearestM + spacingM),
  });
}
