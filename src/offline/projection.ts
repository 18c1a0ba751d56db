import type { Position } from '@/api/types';
import { EQUATOR_LENGTH_M } from '@/utils/geo';

const MAX_MERCATOR_LATITUDE = 85.05;

export interface PlanePoint {
  x: number;
  y: number;
}

/**
 * Projects a line to Web Mercator, where the world is the unit square and `y` grows southward.
 * `x` leaves [0, 1] where the line crosses the antimeridian, so that the line stays continuous.
 */
export function projectLine(positions: Position[]): PlanePoint[] {
  let previousX: number | null = null;
  return positions.map(([lon, lat]) => {
    const wrappedX = lon / 360 + 0.5;
    const x = wrappedX + Math.round((previousX ?? wrappedX) - wrappedX);
    previousX = x;
    const clampedLat =
      Math.sign(lat) * Math.min(Math.abs(lat), MAX_MERCATOR_LATITUDE);
    const northing = Math.asinh(Math.tan((clampedLat * Math.PI) / 180));
    return { x, y: 0.5 - northing / (2 * Math.PI) };
  });
}

/** Returns the ground length of one projected unit at `y`. */
export function getMetresPerUnit(y: number): number {
  return EQUATOR_LENGTH_M / Math.cosh((0.5 - y) * 2 * Math.PI);
}
