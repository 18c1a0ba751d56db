import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Hazard } from '@/api/types';
import { offsetCoordinate } from '@/utils/geo';

import { FIXED_ORIGIN } from '../../../dev/fixedData/fixedLocations';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { DAY_MS } from '../../../test/support/durations';
import { buildHazard } from '../../../test/support/hazardFixtures';
import { advanceTime, renderApp } from '../../../test/support/renderApp';

async function renderMap(...hazards: Hazard[]) {
  const services = createFakeServices();
  hazards.forEach((hazard) => services.api.hazards.publishHazard(hazard));
  await renderApp({ services });
  await advanceTime(100);
  return services;
}

function showZoom(zoom: number): void {
  const { lat, lon } = FIXED_ORIGIN;
  const bbox = [lon - 0.01, lat - 0.01, lon + 0.01, lat + 0.01];
  fireEvent(screen.getByTestId('map'), 'viewportChange', {
    center: FIXED_ORIGIN,
    zoom,
    bbox,
  });
}

test('a tap on a hazard shows its details', async () => {
  await renderMap(buildHazard({ category: 'debris', note: 'Broken bottle' }));

  fireEvent.press(screen.getByLabelText('Glass or debris'));

  expect(screen.getByText('Broken bottle')).toBeOnTheScreen();
});

test.each([
  [89, 1],
  [91, 0],
])('a hazard that is %i days old has %i markers', async (ageDays, expected) => {
  const createdAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();

  await renderMap(buildHazard({ createdAt }));

  expect(screen.queryAllByLabelText('Pothole')).toHaveLength(expected);
});

test('a new report appears without a request', async () => {
  const { api } = await renderMap();
  const requestCount = api.requests.length;

  act(() => api.hazards.publishHazard(buildHazard()));

  expect(screen.getByLabelText('Pothole')).toBeOnTheScreen();
  expect(api.requests).toHaveLength(requestCount);
});

test('the markers stay while offline', async () => {
  const { network } = await renderMap(buildHazard());

  act(() => network.setOnline(false));
  await advanceTime(120_000);

  expect(screen.getByLabelText('Pothole')).toBeOnTheScreen();
});

test('nearby hazards are one cluster until the rider zooms in', async () => {
  await renderMap(
    buildHazard(),
    buildHazard(offsetCoordinate(FIXED_ORIGIN, 200, 90)),
  );

  showZoom(12);
  expect(await screen.findByLabelText('2 hazards. Zoom in')).toBeOnTheScreen();

  showZoom(16);
  expect(await screen.findAllByLabelText('Pothole')).toHaveLength(2);
});
