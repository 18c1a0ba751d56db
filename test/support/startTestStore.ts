import { createAppStore, type AppStore } from '@/store';
import { startApp } from '@/store/app/startApp';

import { FIXED_ORIGIN } from '../../dev/fixedData/fixedLocations';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

export interface TestPhone {
  services: FakeServices;
  store: AppStore;
}

/** Starts the app's store on fakes, at FIXED_ORIGIN, with no React tree. */
export async function startTestStore(
  services = createFakeServices(),
): Promise<TestPhone> {
  if (!services.location.lastFix) services.location.emitFix(FIXED_ORIGIN);
  const store = createAppStore(services);
  await store.dispatch(startApp());
  await jest.advanceTimersByTimeAsync(0);
  return { services, store };
}
