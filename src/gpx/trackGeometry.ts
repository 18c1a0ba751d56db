import { lineString, lengthToDegrees } from '@turf/helpers';
import { simplify } from '@turf/simplify';

import type { Position } from '@/api/types';
import { measureDistanceM, toCoordinate } from '@/utils/geo';

/** Bounds the quadratic worst case and the recursion depth of Douglas-Peucker. */
const CHUNK_SIZE = 500;

export const measureGapM = (from: Position, to: Position): number =>
  measureDistanceM(toCoordinate(from), toCoordinate(to));

export const measureLengthM = (positions: Position[]): number =>
  positions.reduce(
    (lengthM, position, index) =>
      lengthM + measureGapM(positions[index - 1] ?? position, position),
    0,
  );

/** Drops the positions that are within `toleranceM` of the remaining line. Both ends stay. */
export function simplifyLine(
  positions: Position[],
  toleranceM: number,
): Position[] {
  const simplified = positions.slice(0, 1);
  for (let start = 0; start < positions.length - 1; start += CHUNK_SIZE) {
    const chunk = lineString(positions.slice(start, start + CHUNK_SIZE + 1));
    const { coordinates } = simplify(chunk, {
      tolerance: lengthToDegrees(toleranceM, 'meters'),
      highQuality: true,
      mutate: true,
    }).geometry;
    for (const [lon = 0, lat = 0] of coordinates.slice(1)) {
      simplified.push([lon, lat]);
    }
  }
  return simplified;
}
