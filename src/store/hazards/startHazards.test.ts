import type { BoundingBox } from '@/api/types';

import { buildRoute } from '../../../dev/fixedData/buildRoute';
import { FIXED_ORIGIN } from '../../../dev/fixedData/fixedLocations';
import { buildHazard } from '../../../test/support/hazardFixtures';
import {
  flushPromises,
  setOnline,
  startTestStore,
} from '../../../test/support/testPhone';
import { foregroundChanged } from '../app/appSlice';
import { startRide } from '../ride/rideActions';
import { hazardsApi, MAX_MAP_HAZARD_COUNT } from './hazardsApi';
import { selectLiveHazards, viewedBboxChanged } from './hazardsSlice';

const BBOX: BoundingBox = [5, 52, 5.2, 52.2];

async function startViewingPhone() {
  const phone = await startTestStore();
  phone.store.dispatch(viewedBboxChanged(BBOX));
  await flushPromises();
  return { ...phone, server: phone.services.api.hazards };
}

test('the stream follows the view on one connection', async () => {
  const { services, store, server } = await startViewingPhone();
  const connect = jest.spyOn(services.hazardStream, 'connect');
  const hazard = buildHazard({ lat: 10.5, lon: 10.5 });

  store.dispatch(viewedBboxChanged([10, 10, 11, 11]));
  server.publishHazard(buildHazard());
  server.publishHazard(hazard);

  expect(selectLiveHazards(store.getState())).toEqual([hazard]);
  expect(connect).not.toHaveBeenCalled();
});

test('during a ride, the stream follows the route instead of the view', async () => {
  const { store, server } = await startViewingPhone();
  const destination = { name: 'Far', address: '', lat: 52.5, lon: 5.12 };
  const route = buildRoute([FIXED_ORIGIN, destination]);
  const hazard = buildHazard({ lat: 52.4, lon: 5.1202 });

  await store.dispatch(startRide({ destination, route }));
  server.publishHazard(hazard);

  expect(selectLiveHazards(store.getState())).toEqual([hazard]);
});

test('without a ride, the stream is open only in the foreground', async () => {
  const { store, server } = await startViewingPhone();

  store.dispatch(foregroundChanged(false));
  expect(server.subscribers.size).toBe(0);

  store.dispatch(foregroundChanged(true));
  expect(server.subscribers.size).toBe(1);
});

test('the stream is open only while online', async () => {
  const phone = await startViewingPhone();

  await setOnline(phone, false);
  expect(phone.server.subscribers.size).toBe(0);

  await setOnline(phone, true);
  expect(phone.server.subscribers.size).toBe(1);
});

test('after a drop, the stream reconnects and the missed reports are downloaded', async () => {
  const { store, server } = await startViewingPhone();
  const { getMapHazards } = hazardsApi.endpoints;
  await store.dispatch(getMapHazards.initiate(BBOX));
  const hazard = buildHazard();

  server.dropSubscribers();
  server.publishHazard(hazard);
  await jest.advanceTimersByTimeAsync(2000);

  const cached = await store.dispatch(getMapHazards.initiate(BBOX));
  expect(cached.data).toEqual([hazard]);
});

test('reconnects back off while the server is down', async () => {
  const { services, server } = await startViewingPhone();
  const connect = jest.spyOn(services.hazardStream, 'connect');
  services.api.isOffline = true;

  server.dropSubscribers();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(connect.mock.calls.length).toBeGreaterThan(10);
  expect(connect.mock.calls.length).toBeLessThan(26);
});

test('the map downloads page after page, up to its limit', async () => {
  const { store, server } = await startViewingPhone();
  for (let count = 0; count < MAX_MAP_HAZARD_COUNT + 600; count += 1)
    server.reports.push({ hazard: buildHazard(), accountId: null });

  const { data } = await store.dispatch(
    hazardsApi.endpoints.getMapHazards.initiate(BBOX),
  );

  expect(data).toHaveLength(MAX_MAP_HAZARD_COUNT);
});
