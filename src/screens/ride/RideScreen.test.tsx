import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createHttpError } from '../../../test/support/httpErrors';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';

const PRESSED_POINT = { lat: 52.1, lon: 5.13 };

async function longPressMap() {
  fireEvent(screen.getByTestId('map'), 'longPress', PRESSED_POINT);
  await advanceTime(100);
}

test('a long press shows the nearest address', async () => {
  await renderApp();
  await longPressMap();

  expect(screen.getByText('Mill Lane 12')).toBeOnTheScreen();
});

test('a pin with no address can still be routed to', async () => {
  const { services } = await renderApp();
  services.geocode.reverseGeocode.mockRejectedValue(
    createHttpError(404, 'not_found'),
  );
  await longPressMap();
  await pressButton('Show routes');

  expect(screen.getByText('Dropped pin')).toBeOnTheScreen();
  expect(services.routing.planRoutes.mock.lastCall?.[0].destination).toEqual(
    PRESSED_POINT,
  );
});

test('the Bluetooth banner opens the system settings', async () => {
  const { services } = await renderApp({ isBellPaired: true });
  act(() => services.bell.setBluetoothState('off'));
  await pressButton('Open settings');

  expect(services.device.openBluetoothSettings).toHaveBeenCalled();
});

test('the map switches to stored tiles while offline', async () => {
  const { services } = await renderApp();
  act(() => services.network.setOnline(false));

  expect(screen.getByTestId('map').props.tileSources[0].kind).toBe('stored');
});

test('the offline banner opens the offline routes', async () => {
  const { services } = await renderApp();
  act(() => services.network.setOnline(false));
  await pressButton('View');

  expect(screen.getByText('No offline routes yet')).toBeOnTheScreen();
});

test('Android’s back button removes the pin', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  await longPressMap();
  const [, handleBack] = addListener.mock.lastCall!;
  act(() => void Reflect.apply(handleBack, null, []));

  expect(screen.queryByText('Mill Lane 12')).toBeNull();
});
