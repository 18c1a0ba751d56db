import { pointToLineDistance } from '@turf/point-to-line-distance';

import type { Hazard, Route } from '@/api/types';
import { toPosition } from '@/utils/geo';
import { isHazardExpired } from '@/utils/hazardAge';

const HAZARD_RADIUS_M = 25;

export interface RouteOption extends Route {
  /** The rank, from 0. */
  index: number;
  hazardCount: number;
}

/** Returns the hazards that count toward `route`. */
export function filterRouteHazards(
  route: Pick<Route, 'geometry' | 'hazards'>,
  nowMs: number,
): Hazard[] {
  return route.hazards.filter(
    (hazard) =>
      !isHazardExpired(hazard.createdAt, nowMs) &&
      pointToLineDistance(toPosition(hazard), route.geometry, {
        units: 'meters',
      }) <= HAZARD_RADIUS_M,
  );
}

export function computeRouteScore({
  durationS,
  hazardCount,
  cycleSharePct,
}: Pick<RouteOption, 'durationS' | 'hazardCount' | 'cycleSharePct'>): number {
  return durationS * (1 + 0.05 * hazardCount) * (1.2 - cycleSharePct / 500);
}

/** Orders `routes` by score, lowest first. */
export function rankRoutes(routes: Route[], nowMs: number): RouteOption[] {
  return routes
    .map((route) => {
      const hazards = filterRouteHazards(route, nowMs);
      return { ...route, hazards, hazardCount: hazards.length };
    })
    .sort(
      (first, second) => computeRouteScore(first) - computeRouteScore(second),
    )
    .map((route, index) => ({ ...route, index }));
}
