import type { Position } from '@/api/types';

import { getMetresPerUnit, projectLine, type PlanePoint } from './projection';
import { AXIS_SIZE, encodeTileId, getAncestorId } from './tileId';
import { MAX_STORED_ZOOM, MIN_STORED_ZOOM } from './tilePaths';

const CORRIDOR_RADIUS_M = 200;
const SAMPLE_SPACING_M = 40;
/** Circles of this radius around the samples cover the corridor between them too. */
const SAMPLE_RADIUS_M = Math.hypot(CORRIDOR_RADIUS_M, SAMPLE_SPACING_M / 2);

/** Returns every vertex, and points between them at most SAMPLE_SPACING_M apart. */
function sampleLine(points: PlanePoint[]): PlanePoint[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1] ?? start;
    const lengthM =
      Math.hypot(end.x - start.x, end.y - start.y) * getMetresPerUnit(start.y);
    const sampleCount = Math.max(1, Math.ceil(lengthM / SAMPLE_SPACING_M));
    return Array.from({ length: sampleCount }, (_, sampleIndex) => ({
      x: start.x + ((end.x - start.x) * sampleIndex) / sampleCount,
      y: start.y + ((end.y - start.y) * sampleIndex) / sampleCount,
    }));
  });
}

/** Returns the distance from `value` to the interval [`start`, `start` + 1]. */
const measureGap = (value: number, start: number): number =>
  Math.max(start - value, value - start - 1, 0);

function addTilesAround(sample: PlanePoint, tileIds: Set<number>): void {
  const centerX = sample.x * AXIS_SIZE;
  const centerY = sample.y * AXIS_SIZE;
  const radius = (SAMPLE_RADIUS_M / getMetresPerUnit(sample.y)) * AXIS_SIZE;
  for (let x = Math.floor(centerX - radius); x <= centerX + radius; x++) {
    for (let y = Math.floor(centerY - radius); y <= centerY + radius; y++) {
      const gap = Math.hypot(measureGap(centerX, x), measureGap(centerY, y));
      if (gap > radius || y < 0 || y >= AXIS_SIZE) continue;
      const wrappedX = ((x % AXIS_SIZE) + AXIS_SIZE) % AXIS_SIZE;
      tileIds.add(encodeTileId({ z: MAX_STORED_ZOOM, x: wrappedX, y }));
    }
  }
}

/** Returns the IDs of the tiles within 200 m of the line, at every stored zoom. */
export function listCorridorTileIds(positions: Position[]): number[] {
  const deepestTileIds = new Set<number>();
  for (const sample of sampleLine(projectLine(positions))) {
    addTilesAround(sample, deepestTileIds);
  }
  const tileIds = new Set<number>();
  for (let zoom = MIN_STORED_ZOOM; zoom <= MAX_STORED_ZOOM; zoom++) {
    deepestTileIds.forEach((id) => tileIds.add(getAncestorId(id, zoom)));
  }
  return [...tileIds];
}
