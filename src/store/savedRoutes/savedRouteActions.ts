import {
  deleteRoute,
  insertSavedRoute,
  listSavedRoutes,
  sumStoredBytes,
  updateDownloadCancellation,
  updateRouteName,
} from '@/database/savedRouteRepository';
import {
  resetUncoveredTiles,
  updateTileTotals,
} from '@/database/tileRepository';
import {
  getRouteFingerprint,
  normalizeRouteName,
  type RouteDetails,
  type SavedRoute,
} from '@/offline/savedRoute';

import type { AppThunk } from '../effects';
import {
  savedRoutesLoaded,
  selectSavedRouteByFingerprint,
  tileSyncRequested,
} from './savedRoutesSlice';

export type SaveResult =
  | { outcome: 'saved' | 'alreadySaved'; savedRoute: SavedRoute }
  | { outcome: 'limitReached' };

export const loadSavedRoutes =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    const storedBytes = await sumStoredBytes(database);
    const routes = await listSavedRoutes(database);
    dispatch(savedRoutesLoaded({ routes, storedBytes }));
  };

/** Reloading resets a running download's progress to its cached totals, which the restarted job corrects. */
const publishChange = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(loadSavedRoutes());
  dispatch(tileSyncRequested());
};

/** Stores the route at once, and downloads its tiles in the background. Rejects when the write fails. */
export const saveRoute =
  (name: string, details: RouteDetails): AppThunk<Promise<SaveResult>> =>
  async (dispatch, getState, { database, device }) => {
    const id = device.createUuid();
    await insertSavedRoute(
      database,
      { id, name: normalizeRouteName(name), savedAtMs: Date.now() },
      details,
    );
    await dispatch(publishChange());
    const savedRoute = selectSavedRouteByFingerprint(
      getState(),
      getRouteFingerprint(details.route),
    );
    if (!savedRoute) return { outcome: 'limitReached' };
    return {
      outcome: savedRoute.id === id ? 'saved' : 'alreadySaved',
      savedRoute,
    };
  };

export const renameSavedRoute =
  (routeId: string, name: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    await updateRouteName(database, routeId, normalizeRouteName(name));
    await dispatch(publishChange());
  };

export const deleteSavedRoute =
  (routeId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    await deleteRoute(database, routeId);
    await dispatch(publishChange());
  };

/** Keeps the route and the tiles that have arrived. */
export const cancelDownload =
  (routeId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    await updateDownloadCancellation(database, routeId, true);
    await updateTileTotals(database, routeId);
    await dispatch(publishChange());
  };

/** Requests the missing tiles, and the uncovered ones too, because the server may have gained a region. */
export const resumeDownload =
  (routeId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    await updateDownloadCancellation(database, routeId, false);
    await resetUncoveredTiles(database, routeId);
    await updateTileTotals(database, routeId);
    await dispatch(publishChange());
  };
