import type { NamedLocation, Step } from '@/api/types';
import { readTrack, type Track } from '@/gpx/readTrack';
import type { PickedDocument } from '@/services/files';

import type { AppThunk } from '../effects';
import { buildTrackRoute, type TrackRoute } from './buildTrackRoute';
import { saveRoute, type SaveResult } from './savedRouteActions';

export type ImportResult = SaveResult &
  Pick<Track, 'tourCount' | 'hasGarbledName'> &
  Pick<TrackRoute, 'wasServerUnreachable'>;

function locateStep(step: Step | undefined, name: string): NamedLocation {
  if (!step) throw new Error('A route needs a depart and an arrive step');
  return { name, address: step.streetName, lat: step.lat, lon: step.lon };
}

/** Saves the document's line as an offline route. Rejects with a GpxError, and saves nothing, for a bad file. */
export const importGpx =
  (document: PickedDocument): AppThunk<Promise<ImportResult>> =>
  async (dispatch) => {
    const { name, positions, tourCount, hasGarbledName } =
      await readTrack(document);
    const { route, wasServerUnreachable } = await dispatch(
      buildTrackRoute(positions),
    );
    const result = await dispatch(
      saveRoute(name, {
        route,
        origin: locateStep(route.steps[0], name),
        destination: locateStep(route.steps.at(-1), name),
      }),
    );
    return { ...result, tourCount, hasGarbledName, wasServerUnreachable };
  };
