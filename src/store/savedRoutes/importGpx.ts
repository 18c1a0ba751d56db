import { bbox } from '@turf/bbox';

import { toApiFailure } from '@/api/httpClient';
import type { Hazard, NamedLocation, Position, Route, Step } from '@/api/types';
import { deriveRoute } from '@/gpx/deriveRoute';
import { readTrack } from '@/gpx/readTrack';
import { findProjections, getRouteLine } from '@/guidance/routeLine';
import type { PickedDocument } from '@/services/files';
import { offsetCoordinate, toPosition } from '@/utils/geo';

import { selectIsOnline } from '../app/appSlice';
import type { AppThunk } from '../effects';
import { hazardsApi } from '../hazards/hazardsApi';
import { saveRoute, type SaveResult } from './savedRouteActions';

/** `unreachable` means that the steps were derived although a region may cover the track. */
export type StepSource = 'matched' | 'derived' | 'unreachable';

export type ImportResult = SaveResult & {
  stepSource: StepSource;
  tourCount: number;
};

const HAZARD_RADIUS_M = 25;

/** Riders report hazards outside coverage too. Resolves to none when the server cannot be reached. */
const fetchRouteHazards =
  (route: Route): AppThunk<Promise<Hazard[]>> =>
  async (dispatch) => {
    const [west, south, east, north] = bbox(route.geometry);
    const southWest = offsetCoordinate(
      { lat: south, lon: west },
      2 * HAZARD_RADIUS_M,
      225,
    );
    const northEast = offsetCoordinate(
      { lat: north, lon: east },
      2 * HAZARD_RADIUS_M,
      45,
    );
    const { data: hazards = [] } = await dispatch(
      hazardsApi.endpoints.getMapHazards.initiate(
        [...toPosition(southWest), ...toPosition(northEast)],
        { subscribe: false },
      ),
    );
    const line = getRouteLine(route);
    return hazards.filter(
      (hazard) => findProjections(line, hazard, HAZARD_RADIUS_M).length > 0,
    );
  };

const matchTrack =
  (
    positions: Position[],
  ): AppThunk<Promise<Route | 'derived' | 'unreachable'>> =>
  async (_dispatch, getState, { routing }) => {
    if (!selectIsOnline(getState())) return 'unreachable';
    try {
      const [route] = await routing.matchTrack({
        type: 'LineString',
        coordinates: positions,
      });
      return route ?? 'derived';
    } catch (error) {
      return toApiFailure(error).status === 422 ? 'derived' : 'unreachable';
    }
  };

const buildTrackRoute =
  (
    positions: Position[],
  ): AppThunk<Promise<{ route: Route; stepSource: StepSource }>> =>
  async (dispatch) => {
    const match = await dispatch(matchTrack(positions));
    if (typeof match !== 'string')
      return { route: match, stepSource: 'matched' };
    const route = deriveRoute(positions);
    const hazards =
      match === 'derived' ? await dispatch(fetchRouteHazards(route)) : [];
    return { route: { ...route, hazards }, stepSource: match };
  };

function locateStep(step: Step | undefined, name: string): NamedLocation {
  if (!step) throw new Error('A route needs a depart and an arrive step');
  return { name, address: step.streetName, lat: step.lat, lon: step.lon };
}

/** Saves the document's line as an offline route. Rejects with a GpxError, and saves nothing, for a bad file. */
export const importGpx =
  (document: PickedDocument): AppThunk<Promise<ImportResult>> =>
  async (dispatch) => {
    const { name, positions, tourCount } = await readTrack(document);
    const { route, stepSource } = await dispatch(buildTrackRoute(positions));
    const result = await dispatch(
      saveRoute(name, {
        route,
        origin: locateStep(route.steps[0], name),
        destination: locateStep(route.steps.at(-1), name),
      }),
    );
    return { ...result, stepSource, tourCount };
  };
