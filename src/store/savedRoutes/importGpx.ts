import type { NamedLocation, Step } from '@/api/types';
import { readTrack, type Track } from '@/gpx/readTrack';
import type { PickedDocument } from '@/services/files';

import type { AppThunk } from '../effects';
import { buildTrackRoute, type TrackRoute } from './buildTrackRoute';
import { saveRoute, type SaveResult } from './savedRouteActions';

export type ImportResult = SaveResult &
  Pick<Track, 'tourCount' | 'hasUndecodableName'> &
  Pick<TrackRoute, 'wasServerUnreachable'>;

/** The shares of an import that are done when the file is parsed, the line is simplified and the steps are built. */
const PROGRESS = { parsed: 0.6, simplified: 0.8, routeBuilt: 0.95 };

function locateStep(step: Step | undefined, name: string): NamedLocation {
  if (!step) throw new Error('A route needs a depart and an arrive step');
  return { name, address: step.streetName, lat: step.lat, lon: step.lon };
}

/** Saves the document's line as an offline route. Rejects with a GpxError, and saves nothing, for a bad file. */
export const importGpx =
  (
    document: PickedDocument,
    onProgress?: (fraction: number) => void,
  ): AppThunk<Promise<ImportResult>> =>
  async (dispatch) => {
    const { name, positions, tourCount, hasUndecodableName } = await readTrack(
      document,
      (fraction) => onProgress?.(fraction * PROGRESS.parsed),
    );
    onProgress?.(PROGRESS.simplified);
    const { route, wasServerUnreachable } = await dispatch(
      buildTrackRoute(positions),
    );
    onProgress?.(PROGRESS.routeBuilt);
    const result = await dispatch(
      saveRoute(name, {
        route,
        origin: locateStep(route.steps[0], name),
        destination: locateStep(route.steps.at(-1), name),
      }),
    );
    return { ...result, tourCount, hasUndecodableName, wasServerUnreachable };
  };
