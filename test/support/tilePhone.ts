import { listCorridorTileIds } from '@/offline/corridor';
import type { RouteDetails } from '@/offline/savedRoute';
import { decodeTileId } from '@/offline/tileId';
import { getStoredTilePath, STORED_VARIANTS } from '@/offline/tilePaths';
import { selectDownloadState } from '@/store/savedRoutes/downloadState';
import { saveRoute } from '@/store/savedRoutes/savedRouteActions';
import { selectSavedRoutes } from '@/store/savedRoutes/savedRoutesSlice';

import { createFakeServices, restartFakeServices } from '../fakes/fakeServices';
import { serveTiles, TILE_LATENCY_MS } from '../fakes/fakeTileServer';
import { buildRouteDetails } from './routeFixtures';
import { startTestStore } from './testPhone';

export const NORTHWARD = buildRouteDetails([[3000, 0]]);
export const OVERLAPPING = buildRouteDetails([
  [1000, 0],
  [2000, 90],
]);

export function listExpectedPaths({ route }: RouteDetails): string[] {
  return listCorridorTileIds(route.geometry.coordinates)
    .map(decodeTileId)
    .flatMap((tile) =>
      STORED_VARIANTS.map((variant) => getStoredTilePath(variant, tile)),
    )
    .sort();
}

/** Starts a phone whose tile requests take time and can be refused. */
export async function startTilePhone(services = createFakeServices()) {
  const server = serveTiles(services);
  const { store } = await startTestStore(services);
  const getNewestRoute = () => selectSavedRoutes(store.getState())[0]!;
  return {
    services,
    server,
    store,
    getNewestRoute,
    getDownloadState: () =>
      selectDownloadState(store.getState(), getNewestRoute()),
    listStoredPaths: () => [...services.files.files.keys()].sort(),
    save: (details = NORTHWARD) => store.dispatch(saveRoute('Route', details)),
  };
}

export const downloadSomeTiles = () =>
  jest.advanceTimersByTimeAsync(3.5 * TILE_LATENCY_MS);
export const finishDownload = () => jest.advanceTimersByTimeAsync(20_000);

export async function restartTilePhone({
  services,
}: Awaited<ReturnType<typeof startTilePhone>>) {
  jest.clearAllTimers();
  return startTilePhone(restartFakeServices(services));
}
