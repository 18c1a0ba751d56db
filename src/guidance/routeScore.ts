import type { Hazard, Route } from '@/api/types';
import { isHazardExpired } from '@/utils/hazardAge';

import { isHazardOnRoute } from './hazardWarnings';

export interface RouteOption extends Route {
  /** The rank, from 0. */
  index: number;
  hazardCount: number;
}

/** Returns the hazards that count toward `route`. */
export function filterRouteHazards(route: Route, nowMs: number): Hazard[] {
  return route.hazards.filter(
    (hazard) =>
      !isHazardExpired(hazard.createdAt, nowMs) &&
      isHazardOnRoute(route, hazard),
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
