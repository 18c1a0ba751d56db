import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { bearingToAzimuth } from '@turf/helpers';

import type { BoundingBox, Coordinate, Position } from '@/api/types';

export const EQUATOR_LENGTH_M = 40_075_017;

export const toPosition = ({ lat, lon }: Coordinate): Position => [lon, lat];

export const toCoordinate = ([lon, lat]: Position): Coordinate => ({
  lat,
  lon,
});

/** Drops every other field, for a request body or a cache key. */
export const pickCoordinate = ({ lat, lon }: Coordinate): Coordinate => ({
  lat,
  lon,
});

export function measureDistanceM(from: Coordinate, to: Coordinate): number {
  return distance(toPosition(from), toPosition(to), { units: 'meters' });
}

/** Returns degrees clockwise from north, in [0, 360). */
export function measureBearingDeg(from: Coordinate, to: Coordinate): number {
  return bearingToAzimuth(bearing(toPosition(from), toPosition(to)));
}

/** Returns the turn from `fromDeg` to `toDeg`, in [-180, 180); positive is clockwise. */
export const measureTurnDeg = (fromDeg: number, toDeg: number): number =>
  ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;

export function offsetCoordinate(
  origin: Coordinate,
  distanceM: number,
  bearingDeg: number,
): Coordinate {
  const point = destination(toPosition(origin), distanceM, bearingDeg, {
    units: 'meters',
  });
  const [lon = 0, lat = 0] = point.geometry.coordinates;
  return { lat, lon };
}

export function containsCoordinate(
  [west, south, east, north]: BoundingBox,
  { lat, lon }: Coordinate,
): boolean {
  const containsLon =
    west <= east ? west <= lon && lon <= east : west <= lon || lon <= east;
  return containsLon && south <= lat && lat <= north;
}
