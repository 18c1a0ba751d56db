import type { Position } from '@/api/types';

import type { TimeSlicer } from './timeSlicer';
import { measureGapM, measureGapsM } from './trackGeometry';

const MIN_POINT_SPACING_M = 8;
const MIN_OUTLIER_DISTANCE_M = 5000;
/** In multiples of the line's median spacing, so that the sparse points of a planned route stay. */
const MIN_OUTLIER_FACTOR = 50;

/** Drops the scatter that a receiver records while it stands still. */
export async function dropClosePositions(
  positions: Position[],
  slicer: TimeSlicer,
): Promise<Position[]> {
  const keptPositions: Position[] = [];
  await slicer.forEach(positions, (position, index) => {
    const lastKept = keptPositions.at(-1);
    const isClose =
      lastKept && measureGapM(lastKept, position) < MIN_POINT_SPACING_M;
    if (!isClose || index === positions.length - 1)
      keptPositions.push(position);
  });
  return keptPositions;
}

/** Drops each single position that the line jumps to and back from, such as a receiver's stale first fix. */
export async function dropOutliers(
  positions: Position[],
  slicer: TimeSlicer,
): Promise<Position[]> {
  const gapsM = await measureGapsM(positions, slicer);
  // The common case needs no sort, which cannot be sliced.
  if (gapsM.every((gapM) => gapM < MIN_OUTLIER_DISTANCE_M)) return positions;
  const medianGapM = Float64Array.from(gapsM).sort()[gapsM.length >> 1] ?? 0;
  const minJumpM = Math.max(
    MIN_OUTLIER_DISTANCE_M,
    MIN_OUTLIER_FACTOR * medianGapM,
  );
  return positions.filter((_position, index) => {
    const jumpM = Math.min(
      gapsM[index - 1] ?? Infinity,
      gapsM[index] ?? Infinity,
    );
    if (jumpM < minJumpM) return true;
    const [previous, next] = [positions[index - 1], positions[index + 1]];
    // A corner between two long, straight roads has neighbours that are far from each other.
    return Boolean(previous && next && measureGapM(previous, next) > jumpM / 2);
  });
}
