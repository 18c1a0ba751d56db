import { fetchRegions } from '@/api/regionsClient';
import type { Coordinate } from '@/api/types';
import type { Services } from '@/services';
import { createAppStore, type AppStore, type RootState } from '@/store';
import { startApp } from '@/store/app/startApp';
import { activateBluetooth, pairBell } from '@/store/bell/bellActions';
import { selectBellDevice } from '@/store/bell/bellSlice';
import { watchSelector } from '@/store/effects';
import { selectActiveRide, selectActiveRoute } from '@/store/ride/rideSlice';
import { settingsChanged } from '@/store/settings/settingsSlice';

import { FAKE_BELL } from '../../test/fakes/fakeBell';
import { FIXED_ORIGIN } from '../fixedData/fixedLocations';
import { Simulation } from '../simulation/simulation';
import { createBrowserServices } from './browserServices';
import { setFontScale } from './fontScale';
import { persistSimulation, previewOptions } from './previewOptions';

const SERVER_POLL_INTERVAL_MS = 500;

async function findStartPosition(
  services: Services,
  storedPosition: Coordinate | null,
): Promise<Coordinate> {
  if (storedPosition) return storedPosition;
  if (previewOptions.usesFixedData) return FIXED_ORIGIN;
  try {
    const regions = await fetchRegions(services.http);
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

/** The active route, or the destination of a ride by compass. */
const selectRideTarget = (state: RootState) =>
  selectActiveRoute(state) ?? selectActiveRide(state)?.guidance.destination;

export function startPreview(): Window['chimeway'] {
  // Fast Refresh calls this again after an edit to the store or a service. A second app must not start, because
  // expo-sqlite's worker corrupts its state when it gets a second open request during its own start.
  if (window.chimeway) {
    window.location.reload();
    return window.chimeway;
  }
  const simulation = new Simulation();
  persistSimulation(simulation);
  const services = createBrowserServices(simulation);
  const store = createAppStore(services);
  const { rider } = simulation;

  store.dispatch(
    watchSelector(selectRideTarget, (target) => {
      if (!target) rider.stopRiding();
      else if ('geometry' in target) rider.followRoute(target);
      else rider.rideStraightTo(target);
    }),
  );
  void store.dispatch(startApp()).then(() => applyOptions(store));
  void findStartPosition(services, rider.position).then((position) => {
    rider.moveTo(position);
    rider.start();
  });

  window.chimeway = { simulation, services, store, setFontScale };
  return window.chimeway;
}
