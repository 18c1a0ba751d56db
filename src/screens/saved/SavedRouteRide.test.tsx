import { act, screen } from '@testing-library/react-native';

import type { Coordinate } from '@/api/types';
import { saveRoute } from '@/store/savedRoutes/savedRouteActions';
import { offsetCoordinate } from '@/utils/geo';

import { FIXED_ORIGIN } from '../../../dev/fixedData/fixedLocations';
import {
  restartFakeServices,
  type FakeServices,
} from '../../../test/fakes/fakeServices';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';
import { buildRouteDetails } from '../../../test/support/routeFixtures';
import { startTestStore } from '../../../test/support/testPhone';

const locateOffsetPoint = (northM: number, eastM = 0): Coordinate =>
  offsetCoordinate(offsetCoordinate(FIXED_ORIGIN, northM, 0), eastM, 90);

/** Saves a route that runs 1 km north past a pothole, then starts it after a cold start in airplane mode. */
async function startOfflineRide(start = FIXED_ORIGIN): Promise<FakeServices> {
  const online = await startTestStore();
  const details = buildRouteDetails([
    [1000, 0],
    [1000, 90],
  ]);
  details.route.hazards.push({
    ...locateOffsetPoint(200),
    id: 'pothole',
    category: 'pothole',
    note: null,
    createdAt: new Date().toISOString(),
  });
  await online.store.dispatch(saveRoute('Harbour ride', details));
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();

  const services = restartFakeServices(online.services);
  services.network.setOnline(false);
  services.location.emitFix(start);
  await renderApp({ services, isBellPaired: true });
  await openTab('Saved');
  await pressButton('Ride “Harbour ride”');
  return services;
}

async function rideThrough(
  services: FakeServices,
  points: Coordinate[],
): Promise<void> {
  for (const point of points) {
    await advanceTime(4000);
    act(() => services.location.emitFix(point));
  }
  await advanceTime(0);
}

const OFF_LINE_POINTS = [20, 40, 60, 80].map((northM) =>
  locateOffsetPoint(northM, 70),
);

test('a stored hazard is announced', async () => {
  const services = await startOfflineRide();
  await rideThrough(
    services,
    [30, 60, 90, 120, 150, 165].map((northM) => locateOffsetPoint(northM)),
  );
  expect(services.bell.frames).toContainEqual(
    expect.objectContaining({ type: 'hazardAhead', category: 'pothole' }),
  );
});

test('off the line, the rider is told to follow the compass', async () => {
  const services = await startOfflineRide();
  await rideThrough(services, OFF_LINE_POINTS);
  expect(screen.getByText('Offline – follow the compass')).toBeOnTheScreen();
  expect(services.routing.planRoutes).not.toHaveBeenCalled();
});

test('turn guidance resumes on rejoining the line', async () => {
  const services = await startOfflineRide();
  await rideThrough(services, [
    ...OFF_LINE_POINTS,
    ...[110, 130, 150].map((northM) => locateOffsetPoint(northM)),
  ]);
  expect(screen.getByLabelText(/turn right onto Canal Path/)).toBeOnTheScreen();
});

test('a rider who starts away from the line is led to it', async () => {
  const services = await startOfflineRide(locateOffsetPoint(0, -400));
  await rideThrough(services, [locateOffsetPoint(0, -380)]);
  expect(screen.getByText('To the route')).toBeOnTheScreen();
  expect(screen.getByLabelText('Compass: 90 degrees')).toBeOnTheScreen();
});
