import { screen } from '@testing-library/react-native';

import {
  createFakeServices,
  restartFakeServices,
} from '../../../test/fakes/fakeServices';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';
import { startTestStore } from '../../../test/support/testPhone';

async function openLocationPage(promptAnswer: 'allow' | 'deny') {
  const services = createFakeServices();
  services.location.setPermission('undetermined');
  services.location.promptAnswer = promptAnswer;
  await renderApp({ services, hasCompletedOnboarding: false });
  await pressButton('Get started');
  return services;
}

async function pairBell() {
  const { bell } = await openLocationPage('allow');
  await pressButton('Not now');
  await pressButton('Pair my bell');
  await advanceTime(1000);
  await pressButton('Connect');
  return bell;
}

test('asks for location while using, then in the background', async () => {
  const { location } = await openLocationPage('allow');
  await pressButton('Allow location');
  await pressButton('Allow all the time');

  expect(location.permission).toBe('background');
});

test('links to the settings once location is denied permanently', async () => {
  const { device } = await openLocationPage('deny');
  await pressButton('Allow location');
  await pressButton('Allow location');
  await pressButton('Open settings');

  expect(device.openAppSettings).toHaveBeenCalled();
});

test('pairs a bell', async () => {
  const bell = await pairBell();

  expect(bell.isConnected).toBe(true);
  expect(screen.getByText('Your bell is ready')).toBeOnTheScreen();
});

test('explains the signals of a paired bell', async () => {
  await pairBell();
  await pressButton('Learn its signals');

  expect(screen.getByText('Blue: a turn')).toBeOnTheScreen();
});

test('skipping the bell leads to the map', async () => {
  await openLocationPage('allow');
  await pressButton('Not now');
  await pressButton('Ride without a bell');

  expect(screen.getByText('Where to?')).toBeOnTheScreen();
});

test('stays completed after a restart', async () => {
  const services = await openLocationPage('allow');
  await pressButton('Not now');
  await pressButton('Ride without a bell');
  const { store } = await startTestStore(restartFakeServices(services));

  expect(store.getState().settings.hasCompletedOnboarding).toBe(true);
});
