import type { NamedLocation } from '@/api/types';

import type { Phone } from '../../e2e/Phone';
import type { ApiStubs } from './ApiStubs';
import { EMAIL, expect } from './fixtures';
import { buildPlaces, DESTINATION_NAME } from './sampleData';

/** Signs in to an account that holds `favourites`, and returns to the Ride tab. */
export async function signIn(
  phone: Phone,
  api: ApiStubs,
  favourites: NamedLocation[] = [],
): Promise<void> {
  await api.reply('GET /places', {
    places: buildPlaces(favourites),
    deletedPlaceIds: [],
  });
  await phone.openTab('Settings');
  await phone.pressButton(/^Sign in/);
  await phone.page.getByLabel('Email address').fill(EMAIL);
  await phone.pressButton('Email me a code');
  await phone.page.getByLabel('6-digit code').fill('123456');
  await expect(phone.getButton('Sign out')).toBeVisible();
  await phone.openTab('Ride');
  await waitForToastDismissal(phone);
}

export async function waitForToastDismissal(phone: Phone): Promise<void> {
  await expect(
    phone.page.getByTestId('toastAnimatedContainer').getByRole('alert'),
  ).toHaveCount(0);
}

/** Starts a ride on the best route, with the rider standing at its start. */
export async function startRide(
  phone: Phone,
  destinationName = DESTINATION_NAME,
): Promise<void> {
  await phone.planRoutes(destinationName);
  await phone.configureRider({ isPaused: true });
  await phone.pressButton('Start');
  await expect(phone.getButton('Mark hazard')).toBeVisible();
}

/** Rides `distanceM`, or to the route's end, at once. The page's clock advances by the riding time. */
export async function rideDistance(
  phone: Phone,
  distanceM: number,
): Promise<void> {
  await phone.page.evaluate((totalM) => {
    const { rider } = window.chimeway.simulation;
    rider.configure({ isPaused: false });
    for (
      let riddenM = 0;
      riddenM < totalM && rider.isMoving();
      riddenM += rider.speedKmh / 3.6
    ) {
      window.clockOffsetMs += 1000;
      rider.advanceOneSecond();
    }
    rider.configure({ isPaused: true });
  }, distanceM);
}

export async function markHazard(phone: Phone): Promise<void> {
  await phone.ringBell();
  await expect(phone.getButton('Hazard marked')).toBeVisible();
  await expect(phone.getButton('Mark hazard')).toBeVisible();
}

export async function dragMap(phone: Phone): Promise<void> {
  await phone.page.mouse.move(200, 420);
  await phone.page.mouse.down();
  await phone.page.mouse.move(260, 500, { steps: 4 });
  await phone.page.mouse.up();
}
