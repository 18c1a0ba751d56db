import { lineString, lengthToDegrees } from '@turf/helpers';
import { simplify } from '@turf/simplify';

import type { Position } from '@/api/types';
import { measureDistanceM, toCoordinate } from '@/utils/geo';

import type { TimeSlicer } from './timeSlicer';

/** Bounds the quadratic worst case and the recursion depth of Douglas-Peucker. */
const CHUNK_SIZE = 500;

export const measureGapM = (from: Position, to: Position): number =>
  measureDistanceM(toCoordinate(from), toCoordinate(to));

/** Gap `i` follows position `i`. */
export async function measureGapsM(
  positions: Position[],
  slicer: TimeSlicer,
): Promise<number[]> {
  const gapsM: number[] = [];
  await slicer.forEach(positions, (position, index) => {
    const next = positions[index + 1];
    if (next) gapsM.push(measureGapM(position, next));
  });
  return gapsM;
}

export async function measureLengthM(
  positions: Position[],
  slicer: TimeSlicer,
): Promise<number> {
  const gapsM = await measureGapsM(positions, slicer);
  return gapsM.reduce((lengthM, gapM) => lengthM + gapM, 0);
}

/** Drops the positions that are within `toleranceM` of the remaining line. Both ends stay. */
export async function simplifyLine(
  positions: Position[],
  toleranceM: number,
  slicer: TimeSlicer,
): Promise<Position[]> {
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
    await slicer.yieldIfDue();
  }
  return simplified;
}
