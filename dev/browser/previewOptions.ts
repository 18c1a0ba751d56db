import type { Coordinate } from '@/api/types';
import type { LocationPermission } from '@/services/location';

import type { Simulation } from '../simulation/simulation';

const DEMO_TOWN_NAME = 'bellford';
const STORAGE_KEY = 'chimeway.simulation';

const parameters = new URLSearchParams(window.location.search);

/** Options in the page's query string; docs/development.md lists them. */
export const previewOptions = {
  apiUrl:
    parameters.get('api') ??
    process.env.EXPO_PUBLIC_API_URL ??
    'http://127.0.0.1:8000',
  mailCatcherUrl:
    process.env.EXPO_PUBLIC_MAIL_CATCHER_URL ?? 'http://127.0.0.1:8025',
  usesFixedData: parameters.has('fixedData'),
  skipsOnboarding: parameters.has('onboarded'),
  pairsBell: parameters.has('bell'),
  regionName: parameters.get('region') ?? DEMO_TOWN_NAME,
};

interface StoredSimulation {
  position: Coordinate | null;
  isOnline: boolean;
  permission: LocationPermission;
}

/** A reload restarts the app, but the simulated phone keeps its position, airplane mode and permission. */
export function persistSimulation({
  rider,
  network,
  location,
}: Simulation): void {
  const stored: StoredSimulation | null = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? 'null',
  );
  rider.position = stored?.position ?? null;
  network.isConnected = stored?.isOnline ?? true;
  location.permission =
    stored?.permission ??
    (previewOptions.skipsOnboarding ? 'background' : 'undetermined');

  window.addEventListener('pagehide', () => {
    const current: StoredSimulation = {
      position: rider.position,
      isOnline: network.isConnected,
      permission: location.permission,
    };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(current));
  });
}
