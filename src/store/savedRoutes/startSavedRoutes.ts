import { createMutex } from '@/utils/mutex';

import { selectIsForeground, selectIsOnline } from '../app/appSlice';
import { addAppListener, watchSelector, type AppThunk } from '../effects';
import { loadSavedRoutes } from './savedRouteActions';
import { tileSyncRequested } from './savedRoutesSlice';
import { syncTiles } from './syncTiles';

export const DOWNLOAD_RETRY_INTERVAL_MS = 30_000;

/** Each request aborts the current run, and starts a new one when that has stopped. */
const runTileSyncOnRequest = (): AppThunk => (dispatch, getState) => {
  let controller = new AbortController();
  const runExclusive = createMutex();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runTileSync(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    await dispatch(syncTiles(signal));
    const failures = Object.values(getState().savedRoutes.failures);
    if (signal.aborted || !failures.includes('server')) return;
    retryTimer = setTimeout(
      () => dispatch(tileSyncRequested()),
      DOWNLOAD_RETRY_INTERVAL_MS,
    );
  }

  dispatch(
    addAppListener({
      actionCreator: tileSyncRequested,
      effect: () => {
        clearTimeout(retryTimer);
        controller.abort();
        controller = new AbortController();
        const { signal } = controller;
        void runExclusive(() => runTileSync(signal));
      },
    }),
  );
};

export const startSavedRoutes =
  (): AppThunk<Promise<void>> => async (dispatch) => {
    const requestTileSync = (): void => void dispatch(tileSyncRequested());
    await dispatch(loadSavedRoutes());
    dispatch(runTileSyncOnRequest());
    dispatch(watchSelector(selectIsOnline, requestTileSync));
    // The rider may have freed disk space in another app.
    dispatch(
      watchSelector(selectIsForeground, (isForeground) => {
        if (isForeground) requestTileSync();
      }),
    );
    requestTileSync();
  };
