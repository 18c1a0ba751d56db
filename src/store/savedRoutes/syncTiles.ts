import { findRouteDetails } from '@/database/savedRouteRepository';
import {
  insertRouteTiles,
  resetUncoveredTiles,
  updateTileTotals,
} from '@/database/tileRepository';
import { listCorridorTileIds } from '@/offline/corridor';
import { getDownloadFraction, type SavedRoute } from '@/offline/savedRoute';
import { deleteUnusedTiles } from '@/offline/tileCleanup';
import { downloadMissingTiles } from '@/offline/tileDownload';

import type { RootState } from '..';
import type { AppThunk } from '../effects';
import { selectDownloadState } from './downloadState';
import { loadSavedRoutes } from './savedRouteActions';
import {
  downloadFailed,
  downloadProgressed,
  selectSavedRoutes,
} from './savedRoutesSlice';

const selectIncompleteRoutes = (state: RootState): SavedRoute[] =>
  selectSavedRoutes(state).filter((route) => getDownloadFraction(route) < 1);

/** Registers the corridors of new routes, and recounts the tiles that incomplete routes have. */
const refreshIncompleteRoutes =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { database }) => {
    for (const { id, tileCount } of selectIncompleteRoutes(getState())) {
      const details = tileCount === 0 && (await findRouteDetails(database, id));
      if (details) {
        const tileIds = listCorridorTileIds(details.route.geometry.coordinates);
        await insertRouteTiles(database, id, tileIds);
        // The server may have gained a region since another route found these tiles uncovered.
        await resetUncoveredTiles(database, id);
      }
      await updateTileTotals(database, id);
    }
  };

const downloadRoute =
  (routeId: string, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, _getState, services) => {
    const failure = await downloadMissingTiles(
      services,
      routeId,
      signal,
      (increment) => dispatch(downloadProgressed({ routeId, ...increment })),
    );
    if (failure) dispatch(downloadFailed({ routeId, failure }));
    await updateTileTotals(services.database, routeId);
    // Other routes may share the new tiles.
    await dispatch(refreshIncompleteRoutes());
    await dispatch(loadSavedRoutes());
  };

/**
 * Makes the stored tiles match the saved routes. Each step is idempotent, so a run may stop anywhere.
 * Runs must not overlap: a clean-up would race with a download of the same tile.
 */
export const syncTiles =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    try {
      // Registration comes first, so that the clean-up keeps the tiles of a route that was just saved.
      await dispatch(refreshIncompleteRoutes());
      await deleteUnusedTiles(services);
      await dispatch(loadSavedRoutes());
      for (const route of selectIncompleteRoutes(getState())) {
        if (signal.aborted) return;
        if (selectDownloadState(getState(), route) !== 'downloading') continue;
        await dispatch(downloadRoute(route.id, signal));
      }
    } catch {
      // Downloads report their own failures, so only a database or file write gets here.
      for (const { id } of selectIncompleteRoutes(getState())) {
        dispatch(downloadFailed({ routeId: id, failure: 'disk' }));
      }
    }
  };
