import type { Coordinate, NamedLocation, Route } from '@/api/types';
import { measureDistanceM } from '@/utils/geo';
import { findMinimum } from '@/utils/math';
import { cleanUserText } from '@/utils/userText';

export const MAX_SAVED_ROUTE_COUNT = 50;
export const MAX_ROUTE_NAME_LENGTH = 80;
const SAME_DESTINATION_DISTANCE_M = 100;

export interface RouteDetails {
  route: Route;
  origin: NamedLocation;
  destination: NamedLocation;
}

export interface TileTotals {
  /** 0 until the route's corridor is registered. */
  tileCount: number;
  storedTileCount: number;
  /** Tiles outside the server's coverage. */
  uncoveredTileCount: number;
  tileBytes: number;
}

/** What the list shows of a saved route. The geometry stays in the database. */
export interface SavedRoute extends TileTotals {
  id: string;
  origin: NamedLocation;
  destination: NamedLocation;
  fingerprint: string;
  name: string;
  savedAtMs: number;
  distanceM: number;
  durationS: number;
  thumbnailPath: string;
  /** The size of the geometry, steps and hazards. */
  dataBytes: number;
  isCancelled: boolean;
}

export const getRouteSizeBytes = (savedRoute: SavedRoute): number =>
  savedRoute.dataBytes + savedRoute.tileBytes;

/** Returns 1 when no tile remains to be requested. */
export function getDownloadFraction(totals: TileTotals): number {
  if (totals.tileCount === 0) return 0;
  return (
    (totals.storedTileCount + totals.uncoveredTileCount) / totals.tileCount
  );
}

/** Identifies a line in constant time, so that planning the same route again finds its saved copy. */
export function getRouteFingerprint({ distanceM, geometry }: Route): string {
  const { coordinates } = geometry;
  const samples = [0, 0.2, 0.4, 0.6, 0.8, 1].map(
    (fraction) => coordinates[Math.round(fraction * (coordinates.length - 1))],
  );
  return [distanceM, coordinates.length, ...samples].join(';');
}

/** Returns, of the routes that end at `destination`, the one that starts nearest to `origin`. */
export function findRouteTo(
  savedRoutes: SavedRoute[],
  origin: Coordinate,
  destination: Coordinate,
): SavedRoute | undefined {
  return findMinimum(
    savedRoutes.filter(
      (route) =>
        measureDistanceM(route.destination, destination) <=
        SAME_DESTINATION_DISTANCE_M,
    ),
    (route) => measureDistanceM(route.origin, origin),
  );
}

/** Returns `name` on one line, cut to MAX_ROUTE_NAME_LENGTH code points. */
export function normalizeRouteName(name: string): string {
  const singleLine = name.replace(/[\s\p{Cc}]+/gu, ' ');
  return cleanUserText(singleLine, MAX_ROUTE_NAME_LENGTH);
}
