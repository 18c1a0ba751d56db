import { toApiFailure } from '@/api/httpClient';
import type { NamedLocation, Position, Route, Step } from '@/api/types';
import { deriveRoute } from '@/gpx/deriveRoute';
import { readTrack } from '@/gpx/readTrack';
import type { PickedDocument } from '@/services/files';

import { selectIsOnline } from '../app/appSlice';
import type { AppThunk } from '../effects';
import { saveRoute, type SaveResult } from './savedRouteActions';

/** `unreachable` means that the steps were derived although a region may cover the track. */
export type StepSource = 'matched' | 'derived' | 'unreachable';

export type ImportResult = SaveResult & {
  stepSource: StepSource;
  tourCount: number;
};

const buildTrackRoute =
  (
    positions: Position[],
  ): AppThunk<Promise<{ route: Route; stepSource: StepSource }>> =>
  async (_dispatch, getState, { routing }) => {
    let stepSource: StepSource = 'unreachable';
    try {
      if (selectIsOnline(getState())) {
        const [route] = await routing.matchTrack({
          type: 'LineString',
          coordinates: positions,
        });
        if (route) return { route, stepSource: 'matched' };
        stepSource = 'derived';
      }
    } catch (error) {
      if (toApiFailure(error).status === 422) stepSource = 'derived';
    }
    return { route: deriveRoute(positions), stepSource };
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
