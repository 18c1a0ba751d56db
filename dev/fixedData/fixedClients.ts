import { AxiosError } from 'axios';

import type { GeocodeClient } from '@/api/geocodeClient';
import type { RoutingClient } from '@/api/routingClient';
import type { NetworkMonitor } from '@/services';

import { buildRoute } from './buildRoute';
import { FIXED_LOCATIONS } from './fixedLocations';

async function requireNetwork(network: NetworkMonitor): Promise<void> {
  if (!(await network.isOnline()))
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Returns three right-angled routes between any two points, with no server. */
export function createFixedRoutingClient(
  network: NetworkMonitor,
): RoutingClient {
  return {
    async planRoutes({ origin, destination, maxRouteCount = 3 }) {
      await requireNetwork(network);
      const middleLat = (origin.lat + destination.lat) / 2;
      return [
        buildRoute(
          [origin, { lat: origin.lat, lon: destination.lon }, destination],
          { cycleSharePct: 71 },
        ),
        buildRoute(
          [
            origin,
            { lat: middleLat, lon: origin.lon },
            { lat: middleLat, lon: destination.lon },
            destination,
          ],
          { cycleSharePct: 96 },
        ),
        buildRoute(
          [origin, { lat: destination.lat, lon: origin.lon }, destination],
          { cycleSharePct: 84 },
        ),
      ].slice(0, maxRouteCount);
    },
    async matchTrack() {
      await requireNetwork(network);
      return [];
    },
  };
}

export function createFixedGeocodeClient(
  network: NetworkMonitor,
): GeocodeClient {
  return {
    async searchLocations(query) {
      await requireNetwork(network);
      return FIXED_LOCATIONS.filter(({ name }) =>
        name.toLowerCase().includes(query.toLowerCase()),
      );
    },
    async reverseGeocode({ lat, lon }) {
      await requireNetwork(network);
      return { name: 'Mill Lane 12', address: 'Sample Town', lat, lon };
    },
  };
}
