import { bbox } from '@turf/bbox';
import { isAxiosError } from 'axios';

import { fetchRegions } from '@/api/regionsClient';
import type { Hazard, Position, Route } from '@/api/types';
import { deriveRoute } from '@/gpx/deriveRoute';
import { matchTrack } from '@/gpx/matchTrack';
import {
  isHazardOnRoute,
  MAX_HAZARD_DISTANCE_M,
} from '@/guidance/hazardWarnings';
import { offsetCoordinate, toPosition } from '@/utils/geo';

import { selectIsOnline } from '../app/appSlice';
import type { AppThunk } from '../effects';
import { hazardsApi } from '../hazards/hazardsApi';

export interface TrackRoute {
  route: Route;
  /** Whether all steps were derived, although a region may cover the track. */
  wasServerUnreachable: boolean;
}

/** Riders report hazards outside coverage too. Resolves to none when the server cannot be reached. */
const fetchRouteHazards =
  (route: Route): AppThunk<Promise<Hazard[]>> =>
  async (dispatch) => {
    const [west, south, east, north] = bbox(route.geometry);
    const southWest = offsetCoordinate(
      { lat: south, lon: west },
      2 * MAX_HAZARD_DISTANCE_M,
      225,
    );
    const northEast = offsetCoordinate(
      { lat: north, lon: east },
      2 * MAX_HAZARD_DISTANCE_M,
      45,
    );
    const { data: hazards = [] } = await dispatch(
      hazardsApi.endpoints.getMapHazards.initiate(
        [...toPosition(southWest), ...toPosition(northEast)],
        { subscribe: false },
      ),
    );
    return hazards.filter((hazard) => isHazardOnRoute(route, hazard));
  };

/** A match carries the hazards beside it, but a derived stretch has none yet. */
const addMissingHazards =
  (route: Route): AppThunk<Promise<Route>> =>
  async (dispatch) => {
    const isFullyMatched =
      route.sections.length > 0 &&
      route.sections.every(({ wayType }) => wayType !== 'unknown');
    if (isFullyMatched) return route;
    const knownIds = new Set(route.hazards.map(({ id }) => id));
    const hazards = await dispatch(fetchRouteHazards(route));
    return {
      ...route,
      hazards: [
        ...route.hazards,
        ...hazards.filter(({ id }) => !knownIds.has(id)),
      ],
    };
  };

/** Builds a route along `positions`: matched to the ways where a region has them, and derived elsewhere. */
export const buildTrackRoute =
  (positions: Position[]): AppThunk<Promise<TrackRoute>> =>
  async (dispatch, getState, { http, routing }) => {
    const derivedRoute = await deriveRoute(positions);
    const offlineResult = { route: derivedRoute, wasServerUnreachable: true };
    if (!selectIsOnline(getState())) return offlineResult;
    try {
      const regionBoxes = (await fetchRegions(http)).map(
        (region) => region.bbox,
      );
      const route = await matchTrack(routing, derivedRoute, regionBoxes);
      return {
        route: await dispatch(addMissingHazards(route)),
        wasServerUnreachable: false,
      };
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      return offlineResult;
    }
  };
