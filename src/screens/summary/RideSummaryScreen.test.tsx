import { act, screen } from '@testing-library/react-native';

import { measureDistanceM, toCoordinate } from '@/utils/geo';

import { restartFakeServices } from '../../../test/fakes/fakeServices';
import { signInAs } from '../../../test/support/accounts';
import { locateGridPoint } from '../../../test/support/guidanceRider';
import { getMarkStates } from '../../../test/support/marks';
import {
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { renderRide } from '../../../test/support/renderRide';
import { chooseCategory, finishRide } from '../../../test/support/summarySteps';
import {
  getRide,
  rideThrough,
  startTestRide,
} from '../../../test/support/testRide';

test('a ride without marks offers only Done', async () => {
  await finishRide(await renderApp(), 0);
  expect(screen.getByText('No hazards to review')).toBeOnTheScreen();

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
});

test('the map of a rerouted ride draws the line from its start', async () => {
  const phone = await renderRide();
  await rideThrough(phone, [0, 100], [-80, 100]);
  await pressButton('Mark hazard');
  await pressButton('End Ride');
  await pressButton('End and see summary');
  await screen.findByText('Ride ended');

  const { positions } = screen
    .getAllByTestId('map-line', { includeHiddenElements: true })
    .at(-1)!.props;
  expect(getRide(phone).guidance.rerouteCount).toBeGreaterThan(0);
  expect(
    measureDistanceM(toCoordinate(positions[0]), locateGridPoint([0, 0])),
  ).toBeLessThan(10);
});

test('the time and the speed omit a two-hour interruption', async () => {
  const interrupted = await startTestRide();
  await rideThrough(interrupted, [0, 300]);
  jest.clearAllTimers();
  jest.advanceTimersByTime(2 * 60 * 60_000);
  await renderApp({ services: restartFakeServices(interrupted.services) });
  await pressButton('Resume ride');
  await pressButton('End Ride');
  await pressButton('End and see summary');

  expect(await screen.findByText('1 min')).toBeOnTheScreen();
  expect(screen.getByText(/^1[78]$/)).toBeOnTheScreen();
});

test('a mark is titled with its address', async () => {
  await finishRide(await renderApp(), 1);

  expect(await screen.findByText('Mill Lane 12')).toBeOnTheScreen();
});

test('a note is counted, and sent with its report', async () => {
  const phone = await renderApp();
  await act(() => signInAs(phone));
  await finishRide(phone, 1);
  await chooseCategory('other');

  await typeText('Note for other riders', 'Fallen tree');
  expect(screen.getByText('11/140')).toBeOnTheScreen();
  await pressButton('Submit 1 report');

  expect(phone.services.api.hazards.reports[0]?.hazard.note).toBe(
    'Fallen tree',
  );
});

test('a discard can be undone', async () => {
  await finishRide(await renderApp(), 1);
  await pressButton('Discard');
  expect(screen.queryByText('Choose category')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByText('Choose category')).toBeOnTheScreen();
});

test('submitting signed out queues the tagged mark and keeps the other for review', async () => {
  const phone = await renderApp();
  await finishRide(phone, 2);
  await chooseCategory('pothole');

  await pressButton('Submit 1 report');

  expect(getMarkStates(phone)).toEqual(['queued', 'pending']);
  expect(screen.getByText('Queued until you sign in')).toBeOnTheScreen();
});

test('the daily limit leaves the report queued, and says so', async () => {
  const phone = await renderApp();
  await act(() => signInAs(phone));
  phone.services.api.isDailyLimitForced = true;
  await finishRide(phone, 1);
  await chooseCategory('pothole');

  await pressButton('Submit 1 report');

  expect(getMarkStates(phone)).toEqual(['queued']);
  expect(
    screen.getByText(/Daily limit of 30 reports reached/),
  ).toBeOnTheScreen();
});

test('a mark that is left for later is reachable from Hazards', async () => {
  await finishRide(await renderApp(), 1);

  await pressButton('Review later');
  await openTab('Hazards');
  await pressButton('Review marks');

  expect(screen.getByText('Choose category')).toBeOnTheScreen();
});
