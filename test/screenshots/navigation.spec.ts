import type { Route, Step } from '@/api/types';

import { expect, test } from './support/fixtures';
import { dragMap, rideDistance, signIn, startRide } from './support/flows';
import { buildRouteHazard, FAVOURITES, LONG_NAME } from './support/sampleData';

const changeFirstTurn = (route: Route, change: Partial<Step>): Route => ({
  ...route,
  steps: route.steps.map((step, index) =>
    index === 1 ? { ...step, ...change } : step,
  ),
});

test('on the route', async ({ phone, screenshots }) => {
  await phone.launch();
  await startRide(phone);
  await rideDistance(phone, 500);
  await screenshots.capture('normal', phone.getButton('Mark hazard'));

  await screenshots.suspendTimeouts();
  await phone.ringBell();
  await screenshots.capture('hazard-marked', phone.getButton('Hazard marked'));

  // A camera move that is still due after the last capture cancels a drag.
  await expect(async () => {
    await dragMap(phone);
    await expect(phone.getButton('Re-centre')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
  await screenshots.capture('panned', phone.getButton('Re-centre'));
  // The camera re-centres by itself, which may happen before a press.
  await phone.getButton('Re-centre').waitFor({ state: 'hidden' });

  await phone.pressButton('Mute voice');
  await screenshots.capture('muted', phone.getButton('Turn voice on'));

  await phone.setBellInRange(false);
  await screenshots.capture(
    'bell-reconnecting',
    phone.getText('Bell disconnected'),
  );
  await phone.setBluetoothState('off');
  await screenshots.capture('bluetooth-off', phone.getButton('Open settings'));
  await phone.setBluetoothState('on');
  await phone.setBellInRange(true);

  await phone.configureRider({ hasGpsSignal: false });
  await screenshots.capture(
    'waiting-for-gps',
    phone.getText('Waiting for GPS'),
  );
  await phone.configureRider({ hasGpsSignal: true });

  await phone.pressButton('End Ride');
  await screenshots.capture('confirm-end', phone.getText('End this ride?'));
  await phone.pressButton('Keep riding');

  await screenshots.suspendTimeouts();
  await rideDistance(phone, Infinity);
  await screenshots.capture('arrived', phone.getText('You have arrived'));
});

test('off the route', async ({ api, phone, screenshots }) => {
  await phone.launch();
  await startRide(phone);
  await api.stall('POST /route');
  await screenshots.suspendTimeouts();
  await phone.moveRider({ lat: 52.9008, lon: -0.2975 });
  await screenshots.capture('rerouting', phone.getText('Rerouting…'));

  await phone.setOnline(false);
  await screenshots.capture(
    'offline',
    phone.getText('Offline – follow the compass'),
  );

  await phone.setBellInRange(false);
  await screenshots.capture(
    'offline-without-bell',
    phone.getText('Bell disconnected'),
  );
});

test('by compass', async ({ api, phone, screenshots }) => {
  await phone.launch();
  await signIn(phone, api, FAVOURITES);
  await api.refuse('POST /route', 422, 'no_route');
  await phone.configureRider({ isPaused: true });
  await phone.pressButton(LONG_NAME);
  await phone.pressButton('Ride by compass');
  await rideDistance(phone, 50);
  await screenshots.capture('compass', phone.getText('Riding by compass'));
});

const NOTICES: {
  name: string;
  text: RegExp;
  transform(route: Route): Route;
}[] = [
  {
    name: 'hazard-ahead',
    text: /^Pothole in/,
    transform: (route) => ({
      ...route,
      hazards: [
        buildRouteHazard(route, route.steps[1]!.geometryIndex, 'pothole'),
      ],
    }),
  },
  {
    name: 'walk-ahead',
    text: /^Walk your bike in/,
    transform: (route) =>
      changeFirstTurn(route, {
        travelMode: 'walk',
        streetName: 'Upper Kingfisher Meadow Approach',
      }),
  },
  {
    name: 'ferry-ahead',
    text: /^Ferry in/,
    transform: (route) =>
      changeFirstTurn(route, {
        travelMode: 'ferry',
        streetName: 'Bellford Ferry',
      }),
  },
];

for (const { name, text, transform } of NOTICES) {
  test(name, async ({ api, phone, screenshots }) => {
    let firstLegM = 0;
    await api.transformRoutes(([route]) => {
      firstLegM = route!.steps[0]!.distanceM;
      return [transform(route!)];
    });
    await phone.launch();
    await startRide(phone);
    await rideDistance(phone, firstLegM - 60);
    await screenshots.capture(name, phone.getText(text));
  });
}
