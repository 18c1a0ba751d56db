import type { Route } from '@/api/types';

import { getEndLocation } from './guidanceRider';
import { chooseDestination } from './planning';
import { pressButton, renderApp } from './renderApp';
import type { TestPhone } from './testPhone';
import { TEST_ROUTE } from './testRide';

/** Renders the app with a connected bell, and starts `route` by way of Search and Route Options. */
export async function renderRide(
  route: Route = TEST_ROUTE,
): Promise<TestPhone> {
  const phone = await renderApp({ isBellPaired: true });
  const { geocode, routing } = phone.services;
  const destination = getEndLocation(route);
  geocode.searchLocations.mockResolvedValue([
    { ...destination, featureType: 'park' },
  ]);
  routing.planRoutes.mockResolvedValueOnce([route]);
  await chooseDestination(destination.name);
  await pressButton('Start');
  return phone;
}
