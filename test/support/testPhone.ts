import { createAppStore, type AppStore } from '@/store';
import { startApp } from '@/store/app/startApp';

import { FIXED_ORIGIN } from '../../dev/fixedData/fixedLocations';
import { FakeNetwork } from '../fakes/fakeNetwork';
import {
  createFakeServices,
  restartFakeServices,
  type FakeServices,
} from '../fakes/fakeServices';

export interface TestPhone {
  services: FakeServices;
  store: AppStore;
}

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Starts the app's store on fakes, at FIXED_ORIGIN, with no React tree. */
export async function startTestStore(
  services = createFakeServices(),
): Promise<TestPhone> {
  if (!services.location.lastFix) services.location.emitFix(FIXED_ORIGIN);
  const store = createAppStore(services);
  await store.dispatch(startApp());
  await flushPromises();
  return { services, store };
}

/** Starts another phone, with its own storage and network, on the same server. */
export const startSecondPhone = ({ services }: TestPhone): Promise<TestPhone> =>
  startTestStore(createFakeServices(services.api));

/** Kills the app and starts it again, online. The killed store stays offline, so it sends nothing more. */
export function restartPhone({ services }: TestPhone): Promise<TestPhone> {
  services.network.setOnline(false);
  return startTestStore(restartFakeServices(services, new FakeNetwork()));
}

export async function setOnline(
  { services }: TestPhone,
  isOnline: boolean,
): Promise<void> {
  services.network.setOnline(isOnline);
  await flushPromises();
}
