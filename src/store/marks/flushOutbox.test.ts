import { OTHER_EMAIL, signInAs } from '../../../test/support/accounts';
import {
  addMark,
  getMarkStates,
  submitReport,
} from '../../../test/support/marks';
import {
  restartPhone,
  setOnline,
  startTestStore,
} from '../../../test/support/testPhone';
import { signOut } from '../session/sessionActions';
import {
  discardMark,
  queueMarks,
  setMarkCategory,
  setMarkNote,
} from './markActions';
import { selectOutboxBlocker, sendQueuedMarks } from './outboxActions';

const POST_HAZARDS = 'POST /hazards';
const HOUR_MS = 3_600_000;

async function startSignedInPhone() {
  const phone = await startTestStore();
  await signInAs(phone);
  return { phone, api: phone.services.api };
}

test('a report made offline is sent on reconnect', async () => {
  const { phone, api } = await startSignedInPhone();
  await setOnline(phone, false);
  await submitReport(phone);
  expect(api.countRequests(POST_HAZARDS)).toBe(0);

  await setOnline(phone, true);

  expect(getMarkStates(phone)).toEqual(['submitted']);
});

test('a report made signed out is sent on sign-in', async () => {
  const phone = await startTestStore();
  await submitReport(phone);

  await signInAs(phone);

  expect(getMarkStates(phone)).toEqual(['submitted']);
});

test('a queued report is sent at the next start', async () => {
  const { phone } = await startSignedInPhone();
  await setOnline(phone, false);
  await submitReport(phone);

  expect(getMarkStates(await restartPhone(phone))).toEqual(['submitted']);
});

test('a report is retried until an unreachable server is back', async () => {
  const { phone, api } = await startSignedInPhone();
  api.isOffline = true;
  await submitReport(phone);
  await jest.advanceTimersByTimeAsync(HOUR_MS / 6);
  expect(selectOutboxBlocker(phone.store.getState())).toBe('retrying');

  api.isOffline = false;
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getMarkStates(phone)).toEqual(['submitted']);
});

test('a reply that is lost to the timeout leads to one stored report', async () => {
  const { phone, api } = await startSignedInPhone();
  api.replyDelayMs = 11_000;
  await submitReport(phone);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getMarkStates(phone)).toEqual(['queued']);

  api.replyDelayMs = 0;
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getMarkStates(phone)).toEqual(['submitted']);
  expect(api.hazards.reports).toHaveLength(1);
});

test('an app kill during the request leads to one stored report', async () => {
  const { phone, api } = await startSignedInPhone();
  api.replyDelayMs = 5000;
  await submitReport(phone);
  api.replyDelayMs = 0;

  const restarted = await restartPhone(phone);

  expect(getMarkStates(restarted)).toEqual(['submitted']);
  expect(api.hazards.reports).toHaveLength(1);
});

test('reconnecting during a slow request does not repeat it', async () => {
  const { phone, api } = await startSignedInPhone();
  api.replyDelayMs = 5000;
  await submitReport(phone);

  await setOnline(phone, false);
  await setOnline(phone, true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(api.countRequests(POST_HAZARDS)).toBe(1);
});

test('the 31st report of a day waits for the next UTC day, with no retries before it', async () => {
  const { phone, api } = await startSignedInPhone();
  for (let count = 0; count < 31; count += 1) await submitReport(phone);
  await jest.advanceTimersByTimeAsync(14 * HOUR_MS);
  expect(selectOutboxBlocker(phone.store.getState())).toBe('dailyLimit');
  expect(api.countRequests(POST_HAZARDS)).toBe(31);

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(getMarkStates(phone)).toEqual(Array(31).fill('submitted'));
  expect(selectOutboxBlocker(phone.store.getState())).toBeNull();
});

test.each([
  [408, 'request_timeout'],
  [429, 'rate_limit_exceeded'],
  [500, 'internal_error'],
  [503, 'server_overloaded'],
])('a report is retried after %i %s', async (status, code) => {
  const { phone, api } = await startSignedInPhone();
  api.refuseOnce(POST_HAZARDS, status, code, 30);
  await submitReport(phone);
  expect(getMarkStates(phone)).toEqual(['queued']);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getMarkStates(phone)).toEqual(['submitted']);
});

test('a 401 keeps the report until the rider signs in again', async () => {
  const { phone, api } = await startSignedInPhone();
  api.auth.expireTokens();
  await submitReport(phone);
  expect(getMarkStates(phone)).toEqual(['queued']);

  await signInAs(phone);

  expect(getMarkStates(phone)).toEqual(['submitted']);
});

test('an invalid report returns to review and does not block the next', async () => {
  const { phone, api } = await startSignedInPhone();
  await setOnline(phone, false);
  await submitReport(phone);
  await submitReport(phone);
  api.refuseOnce(POST_HAZARDS, 422, 'invalid_request');

  await setOnline(phone, true);

  expect(getMarkStates(phone)).toEqual(['tagged', 'submitted']);
});

test('a deleted report is never sent', async () => {
  const { phone, api } = await startSignedInPhone();
  await setOnline(phone, false);
  await phone.store.dispatch(discardMark(await submitReport(phone)));

  await setOnline(phone, true);

  expect(api.countRequests(POST_HAZARDS)).toBe(0);
});

test('a report cannot be deleted while its request is in flight', async () => {
  const { phone, api } = await startSignedInPhone();
  api.replyDelayMs = 5000;
  const markId = await submitReport(phone);

  expect(await phone.store.dispatch(discardMark(markId))).toBe(false);
});

test('a note is sent without the characters that the server refuses', async () => {
  const { phone, api } = await startSignedInPhone();
  const { id } = await addMark(phone);
  await phone.store.dispatch(setMarkCategory(id, 'other'));
  await phone.store.dispatch(setMarkNote(id, ' Loose\0 gravel 🚲\ud83d '));
  await phone.store.dispatch(queueMarks([id]));

  await phone.store.dispatch(sendQueuedMarks());

  expect(api.hazards.reports[0]?.hazard.note).toBe('Loose gravel 🚲');
});

test("another account neither sees nor sends the first one's report, which is sent when that returns", async () => {
  const { phone, api } = await startSignedInPhone();
  await setOnline(phone, false);
  await submitReport(phone);
  await phone.store.dispatch(signOut());
  await setOnline(phone, true);

  await signInAs(phone, OTHER_EMAIL);
  expect(getMarkStates(phone)).toEqual([]);
  expect(api.countRequests(POST_HAZARDS)).toBe(0);

  await signInAs(phone);
  expect(getMarkStates(phone)).toEqual(['submitted']);
});

test("switching accounts during a request sends no more of the first one's reports", async () => {
  const { phone, api } = await startSignedInPhone();
  api.replyDelayMs = 5000;
  await submitReport(phone);
  await submitReport(phone);
  api.replyDelayMs = 0;

  await signInAs(phone, OTHER_EMAIL);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(api.countRequests(POST_HAZARDS)).toBe(1);
});
