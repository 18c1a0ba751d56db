import { act } from '@testing-library/react-native';

import type { Route } from '@/api/types';
import { pairBell } from '@/store/bell/bellActions';
import { startRide, type RidePlan } from '@/store/ride/rideActions';
import { selectCurrentRide, type Ride } from '@/store/ride/rideSlice';

import { FAKE_BELL } from '../fakes/fakeBell';
import type { FakeServices } from '../fakes/fakeServices';
import {
  buildGridRoute,
  getEndLocation,
  locateGridPoint,
  traceFixes,
  type FixFields,
  type GridPoint,
} from './guidanceRider';
import { startTestStore, type TestPhone } from './testPhone';

/** 500 m north, then right onto Canal Path for 500 m. */
export const TEST_ROUTE = buildGridRoute([0, 0], [0, 500], [500, 500]);

export const createPlan = (route: Route | null = TEST_ROUTE): RidePlan => ({
  destination: getEndLocation(route ?? TEST_ROUTE),
  route,
});

/** Starts a ride with a connected bell and no React tree. */
export async function startTestRide(
  plan = createPlan(),
  services?: FakeServices,
): Promise<TestPhone> {
  const phone = await startTestStore(services);
  phone.services.bell.setBluetoothState('on');
  await phone.store.dispatch(pairBell(FAKE_BELL));
  await phone.store.dispatch(startRide(plan));
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

export function getRide({ store }: TestPhone): Ride {
  const ride = selectCurrentRide(store.getState());
  if (!ride) throw new Error('No ride has started');
  return ride;
}

export const getSpokenPhrases = ({ services }: TestPhone): string[] =>
  services.speech.speak.mock.calls.map(([text]) => text);

/** Emits one fix a second. Call `jest.clearAllTimers` first to pause the app's timers. */
export async function emitFixes(
  { services }: TestPhone,
  fixes: FixFields[],
): Promise<void> {
  await act(async () => {
    for (const fix of fixes) {
      await jest.advanceTimersByTimeAsync(1000);
      services.location.emitFix(fix);
    }
    await jest.advanceTimersByTimeAsync(0);
  });
}

export const repeatFix = (phone: TestPhone, count: number, point: GridPoint) =>
  emitFixes(phone, Array<FixFields>(count).fill(locateGridPoint(point)));

/** Rides from the last fix through `points` at 5 m/s. */
export async function rideThrough(
  phone: TestPhone,
  ...points: GridPoint[]
): Promise<void> {
  for (const point of points) {
    const from = phone.services.location.lastFix ?? locateGridPoint([0, 0]);
    await emitFixes(phone, traceFixes(from, locateGridPoint(point)));
  }
}
