import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectActiveRoute } from '@/store/ride/rideSlice';

import { buildRoute } from '../../../dev/fixedData/buildRoute';
import { FIXED_ORIGIN } from '../../../dev/fixedData/fixedLocations';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createHttpError } from '../../../test/support/httpErrors';
import { chooseDestination } from '../../../test/support/planning';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';

test('notes when fewer than three routes exist', async () => {
  const { services } = await renderApp();
  const route = buildRoute([FIXED_ORIGIN, { lat: 52.1, lon: 5.12 }]);
  services.routing.planRoutes.mockResolvedValue([route, route]);
  await chooseDestination('Riverside Park');

  expect(screen.getByText('Only 2 routes found')).toBeOnTheScreen();
});

test('starts the route that the rider selected', async () => {
  const { store } = await renderApp();
  await chooseDestination('Riverside Park');
  fireEvent.press(screen.getByRole('radio', { name: /71%/ }));
  await pressButton('Start');

  expect(selectActiveRoute(store.getState())?.cycleSharePct).toBe(71);
});

test('a failed request can be retried', async () => {
  const { services } = await renderApp();
  services.routing.planRoutes.mockRejectedValueOnce(
    createHttpError(503, 'server_overloaded'),
  );
  await chooseDestination('Riverside Park');
  await pressButton('Try again');

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

test.each([
  ['outside_coverage', 'No cycle routes here yet'],
  ['no_route', 'No route found'],
  ['max_distance_exceeded', 'Too far to plan in one go'],
])('offers a compass ride after %s', async (code, expectedTitle) => {
  const { services } = await renderApp();
  services.routing.planRoutes.mockRejectedValue(createHttpError(422, code));
  await chooseDestination('Riverside Park');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ride by compass' })).toBeEnabled();
});

describe('when planning fails', () => {
  async function failWithSavedRoute(destinationName: string) {
    const { services, store } = await renderApp();
    await chooseDestination('Riverside Park');
    await pressButton('Save offline');
    await pressButton('Back');
    await pressButton('Back');
    act(() => services.location.emitFix({ lat: 52.091, lon: 5.12 }));
    services.routing.planRoutes.mockRejectedValue(new Error('Network Error'));
    await chooseDestination(destinationName);
    return store;
  }

  test('the saved route to that destination can be ridden', async () => {
    const store = await failWithSavedRoute('Riverside Park');
    await pressButton(/Use your offline route/);
    await advanceTime(100);
    await pressButton('Start');

    expect(selectActiveRoute(store.getState())).not.toBeNull();
  });

  test('a saved route to another destination is not offered', async () => {
    await failWithSavedRoute('Corner Bakery');

    expect(screen.getByText('Routes didn’t load')).toBeOnTheScreen();
    expect(screen.queryByText('Use your offline route')).toBeNull();
  });
});

test('a new fix does not plan the routes again', async () => {
  const { services } = await renderApp();
  await chooseDestination('Riverside Park');
  act(() => services.location.emitFix({ lat: 52.091, lon: 5.12 }));
  await advanceTime(1000);

  expect(services.routing.planRoutes).toHaveBeenCalledTimes(1);
});

test('plans from the map’s centre when location is denied', async () => {
  const services = createFakeServices();
  services.location.setPermission('denied');
  await renderApp({ services });
  await chooseDestination('Riverside Park');

  expect(screen.getByText(/From the centre of the map/)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('warns of a low bell battery before the ride', async () => {
  const { services } = await renderApp({ isBellPaired: true });
  act(() => services.bell.setBattery(12));
  await chooseDestination('Riverside Park');

  expect(screen.getByText('Bell battery is low (12%)')).toBeOnTheScreen();
});

test('a failed request is retried when the network returns', async () => {
  const { services } = await renderApp();
  services.routing.planRoutes.mockRejectedValueOnce(new Error('Network Error'));
  await chooseDestination('Riverside Park');
  act(() => services.network.setOnline(false));
  act(() => services.network.setOnline(true));

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});
