import { randomUUID } from 'node:crypto';

import { createApiServices } from '@/api/apiServices';
import type { Services } from '@/services';
import type { Units } from '@/utils/format';

import {
  createFixedGeocodeClient,
  createFixedRoutingClient,
} from '../../dev/fixedData/fixedClients';
import { FakeApi } from './fakeApi';
import { FakeBell } from './fakeBell';
import { FakeDocuments, FakeFileStore } from './fakeFiles';
import { FakeLocation } from './fakeLocation';
import { fakeMap } from './fakeMap';
import { FakeNetwork } from './fakeNetwork';
import { createMemoryDatabase } from './memoryDatabase';

/** One phone. Pass another phone's `api` to share a server with it. */
export function createFakeServices(
  api = new FakeApi(),
  network = new FakeNetwork(),
) {
  const apiServices = createApiServices('https://api.test');
  apiServices.http.defaults.adapter = api.createAdapter(network);
  const routing = createFixedRoutingClient(network);
  const geocode = createFixedGeocodeClient(network);
  let token: string | null = null;

  const services = {
    ...apiServices,
    hazardStream: api.createHazardStream(network),
    routing: {
      planRoutes: jest.fn(routing.planRoutes),
      matchTrack: jest.fn(routing.matchTrack),
    },
    geocode: {
      searchLocations: jest.fn(geocode.searchLocations),
      reverseGeocode: jest.fn(geocode.reverseGeocode),
    },
    bell: new FakeBell(),
    database: createMemoryDatabase(),
    device: {
      createUuid: (): string => randomUUID(),
      getLocaleUnits: jest.fn((): Units => 'km'),
      playHaptic: jest.fn(),
      setKeepAwake: jest.fn(),
      restartApp: jest.fn(),
      openAppSettings: jest.fn(),
      openBluetoothSettings: jest.fn(),
    },
    documents: new FakeDocuments(),
    files: new FakeFileStore(),
    location: new FakeLocation(),
    map: fakeMap,
    network,
    speech: { speak: jest.fn<void, [string]>(), stop: jest.fn() },
    tokenStore: {
      readToken: async () => token,
      writeToken: async (newToken: string) => void (token = newToken),
      deleteToken: async () => void (token = null),
    },
  } satisfies Services;
  return { ...services, api };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns the same phone after its app was killed: storage and server remain, subscriptions do not. */
export function restartFakeServices(
  previous: FakeServices,
  network = previous.network,
): FakeServices {
  const { database, files, tokenStore } = previous;
  return {
    ...createFakeServices(previous.api, network),
    database,
    files,
    tokenStore,
  };
}
