import type { Coordinate, Schemas } from '@/api/types';
import type { Services } from '@/services';
import { createAppStore, type AppStore } from '@/store';
import { startApp } from '@/store/app/startApp';
import { activateBluetooth, pairBell } from '@/store/bell/bellActions';
import { selectBellDevice } from '@/store/bell/bellSlice';
import { watchSelector } from '@/store/effects';
import { selectActiveRoute } from '@/store/ride/rideSlice';
import { settingsChanged } from '@/store/settings/settingsSlice';

import { FAKE_BELL } from '../../test/fakes/fakeBell';
import { FIXED_ORIGIN } from '../fixedData/fixedLocations';
import { Simulation } from '../simulation/simulation';
import { createBrowserServices } from './browserServices';
import { persistSimulation, previewOptions } from './previewOptions';

const SERVER_POLL_INTERVAL_MS = 500;

async function findStartPosition(
  services: Services,
  storedPosition: Coordinate | null,
): Promise<Coordinate> {
  if (storedPosition) return storedPosition;
  if (previewOptions.usesFixedData) return FIXED_ORIGIN;
  try {
    const { regions } = (
      await services.http.get<Schemas['RegionList']>('/regions')
    ).data;
    const region =
      regions.find(({ name }) => name === previewOptions.regionName) ??
      regions[0];
    return region?.center ?? FIXED_ORIGIN;
  } catch {
    // The server is still starting.
    await new Promise((resolve) =>
      setTimeout(resolve, SERVER_POLL_INTERVAL_MS),
    );
    return findStartPosition(services, null);
  }
}

async function applyOptions(store: AppStore): Promise<void> {
  if (previewOptions.skipsOnboarding)
    store.dispatch(settingsChanged({ hasCompletedOnboarding: true }));
  if (previewOptions.pairsBell && !selectBellDevice(store.getState())) {
    await store.dispatch(activateBluetooth());
    await store.dispatch(pairBell(FAKE_BELL));
  }
}

export function startPreview(): {
  simulation: Simulation;
  services: Services;
  store: AppStore;
} {
  const simulation = new Simulation();
  persistSimulation(simulation);
  const services = createBrowserServices(simulation);
  const store = createAppStore(services);
  const { rider } = simulation;

  store.dispatch(
    watchSelector(selectActiveRoute, (route) =>
      route ? rider.followRoute(route) : rider.stopRiding(),
    ),
  );
  void store.dispatch(startApp()).then(() => applyOptions(store));
  void findStartPosition(services, rider.position).then((position) => {
    rider.moveTo(position);
    rider.start();
  });

  window.chimeway = { simulation, store };
  return { simulation, services, store };
}
