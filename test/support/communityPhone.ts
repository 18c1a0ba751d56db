import { postCodeRequest } from '@/api/accountClient';
import type { Hazard } from '@/api/types';
import {
  queueMarks,
  recordMark,
  setMarkCategory,
} from '@/store/marks/markActions';
import { selectMarks, type HazardMark } from '@/store/marks/marksSlice';
import { sendQueuedMarks } from '@/store/marks/outboxActions';
import { signIn } from '@/store/session/sessionActions';

import { FIXED_ORIGIN } from '../../dev/fixedData/fixedLocations';
import { FakeApi } from '../fakes/fakeApi';
import { FakeNetwork } from '../fakes/fakeNetwork';
import { createFakeServices, restartFakeServices } from '../fakes/fakeServices';
import { startTestStore, type TestPhone } from './startTestStore';

export const EMAIL = 'rider@example.com';
export const OTHER_EMAIL = 'other@example.com';

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Starts a phone whose network is its own, so that it can go offline while `api` serves other phones. */
export function startPhone(
  api = new FakeApi(new FakeNetwork()),
): Promise<TestPhone> {
  const services = createFakeServices(api);
  return startTestStore({ ...services, network: new FakeNetwork() });
}

/** Kills the app and starts it again, online. The killed store stays offline, so it sends nothing more. */
export function restartPhone({ services }: TestPhone): Promise<TestPhone> {
  services.network.setOnline(false);
  const restarted = restartFakeServices(services);
  return startTestStore({ ...restarted, network: new FakeNetwork() });
}

export async function setOnline(
  { services }: TestPhone,
  isOnline: boolean,
): Promise<void> {
  services.network.setOnline(isOnline);
  await flushPromises();
}

export async function signInAs(
  { services, store }: TestPhone,
  email = EMAIL,
): Promise<void> {
  await postCodeRequest(services.http, { email });
  await store.dispatch(signIn(email, services.api.auth.getLatestCode(email)));
  await flushPromises();
}

/** Records a mark after a pause, so that it is not ignored as a repeat. */
export async function addMark(
  { store }: TestPhone,
  accuracyM = 5,
): Promise<HazardMark> {
  jest.setSystemTime(Date.now() + 6000);
  const fix = {
    ...FIXED_ORIGIN,
    accuracyM,
    speedMps: null,
    courseDeg: null,
    timestampMs: Date.now(),
  };
  await store.dispatch(recordMark({ rideId: 'ride', fix, source: 'bell' }));
  const mark = selectMarks(store.getState()).at(-1);
  if (!mark) throw new Error('recordMark stored no mark');
  return mark;
}

/** Records a pothole and submits it. Resolves to its id. */
export async function submitReport(phone: TestPhone): Promise<string> {
  const { id } = await addMark(phone);
  await phone.store.dispatch(setMarkCategory(id, 'pothole'));
  await phone.store.dispatch(queueMarks([id]));
  void phone.store.dispatch(sendQueuedMarks());
  await flushPromises();
  return id;
}

export const getMarkStates = ({ store }: TestPhone) =>
  selectMarks(store.getState()).map(({ state }) => state);

let hazardCount = 0;

export function buildHazard(fields: Partial<Hazard> = {}): Hazard {
  return {
    id: `hazard-${hazardCount++}`,
    ...FIXED_ORIGIN,
    category: 'pothole',
    note: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}
