import {
  queueMarks,
  recordMark,
  setMarkCategory,
} from '@/store/marks/markActions';
import { selectMarks, type HazardMark } from '@/store/marks/marksSlice';
import { sendQueuedMarks } from '@/store/marks/outboxActions';

import { FIXED_ORIGIN } from '../../dev/fixedData/fixedLocations';
import { flushPromises, type TestPhone } from './testPhone';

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
