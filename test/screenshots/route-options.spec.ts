import { MAX_SAVED_ROUTE_COUNT } from '@/offline/savedRoute';
import { MAX_FAVOURITE_COUNT } from '@/store/places/placeRules';

import { formatGpx, formatTrack } from '../support/gpxFixtures';
import { tracePositions } from '../support/routeFixtures';
import { expect, test } from './support/fixtures';
import { signIn, waitForToastDismissal } from './support/flows';
import {
  buildRouteHazard,
  DESTINATION_NAME,
  FAVOURITES,
  LONG_NAME,
  OUTSIDE_COVERAGE,
} from './support/sampleData';

test('routes found', async ({ api, phone, screenshots }) => {
  await api.transformRoutes((routes) =>
    routes.map((route, index) => ({
      ...route,
      hazards: index === 1 ? [buildRouteHazard(route, 25, 'roadworks')] : [],
    })),
  );
  await phone.launch();
  await phone.planRoutes(DESTINATION_NAME);
  await screenshots.capture('normal', phone.getButton('Start'));

  await phone.pressButton('Show directions');
  await screenshots.capture(
    'steps',
    phone.getText('Arrive at your destination'),
  );
  await phone.pressButton('Hide directions');

  await phone.pressButton('Add to favourites');
  await screenshots.capture('add-favourite', phone.getButton('Save'));
  await phone.pressButton('Save');

  await api.stall('GET /tiles/', 30);
  await phone.pressButton('Save offline');
  await phone.getText('Downloading map').waitFor();
  await waitForToastDismissal(phone);
  await screenshots.capture('downloading', phone.getText('Downloading map'));

  await api.restore('GET /tiles/');
  await phone.pressButton('Cancel download');
  await phone.pressButton('Resume');
  await expect(phone.getText(/Downloading map|Map incomplete/)).toBeHidden({
    timeout: 120_000,
  });
  await screenshots.capture('saved', phone.getButton('Saved offline'));

  await phone.setOnline(false);
  await phone.restart();
  await phone.pressButton(DESTINATION_NAME);
  await screenshots.capture(
    'offline-with-saved-route',
    phone.getText('Use your offline route'),
  );
});

test('routes missing', async ({ api, phone, screenshots }) => {
  async function reopenFavourite(): Promise<void> {
    await phone.pressButton('Back');
    await phone.pressButton(LONG_NAME);
  }
  await phone.launch();
  await signIn(phone, api, FAVOURITES);
  await api.refuse('POST /route', 500, 'internal_error');
  await phone.pressButton(LONG_NAME);
  await screenshots.capture('retry', phone.getButton('Try again'));

  await api.transformRoutes((routes) => routes.slice(0, 2));
  await phone.pressButton('Try again');
  await screenshots.capture('few-routes', phone.getText('Only 2 routes found'));

  await api.refuse('POST /route', 422, 'no_route');
  await reopenFavourite();
  await screenshots.capture('no-route', phone.getText('No route found'));

  await api.stall('POST /route');
  await reopenFavourite();
  await screenshots.capture('loading', phone.getText('Finding calm routes…'));
});

test('location denied', async ({ phone, screenshots }) => {
  await phone.launch();
  await phone.getButton('Pothole').waitFor();
  await phone.setLocationPermission('denied');
  await phone.planRoutes(DESTINATION_NAME);
  await screenshots.capture('start-disabled', phone.getText('Location is off'));
});

test('limits reached', async ({ api, phone, screenshots }) => {
  await phone.launch();
  await signIn(
    phone,
    api,
    Array.from({ length: MAX_FAVOURITE_COUNT }, (_, index) => ({
      ...FAVOURITES[0]!,
      name: `Place ${index + 1}`,
    })),
  );
  await phone.setOnline(false);
  for (
    let routeCount = 1;
    routeCount <= MAX_SAVED_ROUTE_COUNT;
    routeCount += 1
  ) {
    const positions = tracePositions(
      [[300 + 10 * routeCount, 0]],
      OUTSIDE_COVERAGE,
    );
    await phone.importGpx(Buffer.from(formatGpx(formatTrack(positions))));
    await expect(phone.getText(`${routeCount} of 50 routes`)).toBeVisible();
  }
  await phone.setOnline(true);
  await phone.openTab('Ride');
  await phone.planRoutes(DESTINATION_NAME);

  await screenshots.suspendTimeouts();
  await phone.pressButton('Add to favourites');
  await screenshots.capture(
    'favourite-limit',
    phone.getText('You have 100 favourites'),
  );

  await waitForToastDismissal(phone);
  await phone.pressButton('Save offline');
  await screenshots.capture(
    'route-limit',
    phone.getText('No room for another route'),
  );
});
