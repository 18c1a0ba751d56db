import type { Coordinate, Position } from '@/api/types';
import type { RouteDetails } from '@/offline/savedRoute';
import { offsetCoordinate, toPosition } from '@/utils/geo';

import { buildRoute } from '../../dev/fixedData/buildRoute';
import { FIXED_ORIGIN } from '../../dev/fixedData/fixedLocations';

type Leg = [distanceM: number, bearingDeg: number];

export function traceLegs(legs: Leg[], start = FIXED_ORIGIN): Coordinate[] {
  let end = start;
  return [start, ...legs.map((leg) => (end = offsetCoordinate(end, ...leg)))];
}

export const tracePositions = (legs: Leg[], start?: Coordinate): Position[] =>
  traceLegs(legs, start).map(toPosition);

export function buildRouteDetails(legs: Leg[]): RouteDetails {
  const points = traceLegs(legs);
  return {
    route: buildRoute(points),
    origin: { ...FIXED_ORIGIN, name: 'Home', address: '' },
    destination: { ...points.at(-1)!, name: 'Harbour', address: '' },
  };
}
