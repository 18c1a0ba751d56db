import { act, screen } from '@testing-library/react-native';

import { selectAccountId } from '@/store/session/sessionSlice';

import { OTHER_EMAIL, signInAs } from '../../../test/support/accounts';
import { DAY_MS } from '../../../test/support/durations';
import { buildHazard } from '../../../test/support/hazardFixtures';
import { addMark, submitReport } from '../../../test/support/marks';
import {
  openTab,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';
import { setOnline } from '../../../test/support/testPhone';

/** Renders the app for an account that has sent `reportCount` reports from another phone. */
async function renderAccount(reportCount: number) {
  const phone = await renderApp();
  await act(() => signInAs(phone));
  const accountId = selectAccountId(phone.store.getState());
  for (let count = 0; count < reportCount; count += 1)
    phone.services.api.hazards.reports.push({
      hazard: buildHazard(),
      accountId,
    });
  return phone;
}

test('signed out and empty, it says how to begin', async () => {
  await renderApp();

  await openTab('Hazards');

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  expect(screen.getByText('Sign in to share hazards')).toBeOnTheScreen();
});

test('a queued report can be deleted', async () => {
  const phone = await renderApp();
  await act(() => submitReport(phone));
  await openTab('Hazards');

  await pressButton(/Pothole/);
  await pressButton('Delete report');
  await pressButton('Delete');

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

test('a submitted report cannot be deleted', async () => {
  await renderAccount(1);
  await openTab('Hazards');

  await pressButton(/Pothole/);

  expect(screen.getByText(/Other riders see this/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete report' })).toBeNull();
});

test('a report is shown as expired after 90 days', async () => {
  const phone = await renderAccount(0);
  await act(() => submitReport(phone));
  jest.setSystemTime(Date.now() + 90 * DAY_MS);

  await openTab('Hazards');

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test("another phone's reports stay listed offline", async () => {
  const phone = await renderAccount(1);
  await openTab('Hazards');

  await act(() => setOnline(phone, false));

  expect(screen.getByText('Submitted')).toBeOnTheScreen();
});

test("another account does not see the first one's reports", async () => {
  const phone = await renderAccount(1);
  await openTab('Hazards');
  await screen.findByText('Submitted');

  await act(() => signInAs(phone, OTHER_EMAIL));

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

test('a failed download can be retried', async () => {
  const phone = await renderAccount(1);
  phone.services.api.refuseOnce('GET /account/hazards', 500, 'internal_error');
  await openTab('Hazards');

  await pressButton('Try again');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

test('of 2,700 reports, one page is downloaded and one screen is rendered', async () => {
  const phone = await renderAccount(2700);

  await openTab('Hazards');

  expect((await screen.findAllByText('Submitted')).length).toBeLessThan(30);
  expect(phone.services.api.countRequests('GET /account/hazards')).toBe(1);
});

test('a mark with a weak fix is flagged in the review', async () => {
  const phone = await renderApp();
  await act(() => addMark(phone, 80));
  await openTab('Hazards');

  await pressButton('Review marks');

  expect(screen.getByText('Imprecise')).toBeOnTheScreen();
});
