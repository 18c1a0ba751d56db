import { screen } from '@testing-library/react-native';

import { selectRideState } from '@/store/ride/rideSlice';

import { buildGridRoute } from '../support/guidanceRider';
import { advanceTime } from '../support/renderApp';
import { renderRide } from '../support/renderRide';
import { repeatFix, rideThrough } from '../support/testRide';

test('Acceptance check 4: Rerouting', async () => {
  const phone = await renderRide();
  const newRoute = buildGridRoute([60, 20], [500, 20], [500, 500]);
  phone.services.routing.planRoutes.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 2000, [newRoute])),
  );
  await rideThrough(phone, [0, 20]);

  await repeatFix(phone, 3, [60, 20]);

  expect(selectRideState(phone.store.getState())).toBe('rerouting');
  expect(screen.getByText('Rerouting…')).toBeOnTheScreen();
  expect(phone.services.bell.getFrames('reroute')).toHaveLength(1);

  await advanceTime(2000);

  expect(selectRideState(phone.store.getState())).toBe('riding');
  const lines = screen.getAllByTestId('map-line');
  expect(lines.map(({ props }) => props.positions)).toContainEqual(
    newRoute.geometry.coordinates,
  );
});
