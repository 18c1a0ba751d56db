import { screen } from '@testing-library/react-native';

import { selectIsRiding } from '@/store/ride/rideSlice';

import { restartFakeServices } from '../fakes/fakeServices';
import { chooseDestination } from '../support/planning';
import { openTab, pressButton, renderApp } from '../support/renderApp';

test('Acceptance check 8: Offline route', async () => {
  const { services } = await renderApp();
  await chooseDestination('Central Station');
  await pressButton('Save offline');
  screen.unmount();
  jest.clearAllTimers();
  const offlineServices = restartFakeServices(services);
  offlineServices.network.setOnline(false);
  const sendRequest = jest.fn();
  offlineServices.http.defaults.adapter = sendRequest;
  const { store } = await renderApp({ services: offlineServices });

  await openTab('Saved');
  await pressButton(/^To Central Station/);
  await pressButton('Start');

  expect(selectIsRiding(store.getState())).toBe(true);
  expect(screen.getByLabelText(/turn left onto Canal Path/)).toBeOnTheScreen();
  expect(screen.getByTestId('map').props.tileSources).toEqual([
    { kind: 'stored', directory: '/documents/tiles/light', maxZoom: 16 },
  ]);
  // The zoom 16 tile at the start of the route.
  expect(offlineServices.files.files.has('tiles/light/16/33700/21620')).toBe(
    true,
  );
  expect(sendRequest.mock.calls.map(([{ url }]) => url)).toEqual([]);
  expect(offlineServices.routing.planRoutes).not.toHaveBeenCalled();
});
