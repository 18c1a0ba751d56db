import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectActiveRoute } from '@/store/ride/rideSlice';
import { saveRoute } from '@/store/savedRoutes/savedRouteActions';
import { selectSavedRoutes } from '@/store/savedRoutes/savedRoutesSlice';

import { createPickedDocument } from '../../../test/fakes/fakeFiles';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { serveTiles } from '../../../test/fakes/fakeTileServer';
import { formatGpx, formatTrack } from '../../../test/support/gpxFixtures';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';
import {
  buildRouteDetails,
  tracePositions,
} from '../../../test/support/routeFixtures';

const DETAILS = buildRouteDetails([
  [1000, 0],
  [1000, 90],
]);
const GPX = formatGpx(
  formatTrack(
    tracePositions([
      [500, 0],
      [500, 270],
    ]),
    'Coast road',
  ),
);

async function openWithRoute(services = createFakeServices()) {
  serveTiles(services);
  const phone = await renderApp({ services });
  await act(() => phone.store.dispatch(saveRoute('Harbour ride', DETAILS)));
  await openTab('Saved');
  return phone;
}

async function importText(text: string, services = createFakeServices()) {
  services.documents.nextDocument = createPickedDocument('tour.gpx', text);
  const phone = await renderApp({ services });
  await openTab('Saved');
  await pressButton('Import GPX');
  return phone;
}

test('a card shows the length, time and size of its route', async () => {
  await openWithRoute();
  await advanceTime(5000);
  expect(screen.getByText(/^2 km · 7 min · \d+ KB$/)).toBeOnTheScreen();
  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
});

test('a cancelled download says so, and can be resumed', async () => {
  await openWithRoute();
  await pressButton('Cancel download');
  expect(screen.getByText('Map incomplete')).toBeOnTheScreen();
  await pressButton('Resume');
  await advanceTime(5000);
  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
});

test('a full disk says what to do', async () => {
  const services = createFakeServices();
  services.files.freeBytes = 0;
  await openWithRoute(services);
  expect(screen.getByText(/Free up space or delete a route/)).toBeOnTheScreen();
});

test('Ride starts the route with one tap', async () => {
  const { store } = await openWithRoute();
  await pressButton('Ride “Harbour ride”');
  expect(selectActiveRoute(store.getState())).toEqual(DETAILS.route);
});

test('Start is disabled, with the reason, when location is denied', async () => {
  const services = createFakeServices();
  services.location.permission = 'denied';
  await openWithRoute(services);
  await pressButton(/^Harbour ride/);
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(screen.getByText('Location is off')).toBeOnTheScreen();
});

test('a renamed route shows its new name', async () => {
  await openWithRoute();
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Commute ');
  await pressButton('Save');
  expect(screen.getByText('Commute')).toBeOnTheScreen();
});

test('a blank name is refused', async () => {
  await openWithRoute();
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), '  ');
  await pressButton('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('deleting an open route returns to the empty list', async () => {
  await openWithRoute();
  await pressButton(/^Harbour ride/);
  await pressButton('Delete');
  await pressButton('Delete route');
  expect(screen.getByText('No offline routes yet')).toBeOnTheScreen();
});

test('a deletion that fails is shown, and keeps the route', async () => {
  const { services } = await openWithRoute();
  await advanceTime(5000);
  jest
    .spyOn(services.database, 'runStatement')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await pressButton('Delete');
  await pressButton('Delete route');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByText('Harbour ride')).toBeOnTheScreen();
});

test('a route is shared as a GPX file with its name', async () => {
  const { services } = await openWithRoute();
  await pressButton('Share as GPX');
  expect(services.documents.sharedFiles).toEqual([
    {
      fileName: 'Harbour-ride.gpx',
      text: expect.stringContaining('<name>Harbour ride</name>'),
    },
  ]);
});

test('an imported route opens with its steps', async () => {
  await importText(GPX);
  expect(screen.getByRole('heading', { name: 'Coast road' })).toBeOnTheScreen();
  expect(screen.getByText('Turn left')).toBeOnTheScreen();
});

test('an import that ends during a ride shows no toast over the instruction', async () => {
  const { services, store } = await openWithRoute();
  const document = createPickedDocument('tour.gpx', GPX);
  services.documents.nextDocument = {
    ...document,
    readBytes: () =>
      new Promise((resolve) =>
        setTimeout(() => resolve(document.readBytes()), 5000),
      ),
  };
  await pressButton('Import GPX');
  await pressButton('Ride “Harbour ride”');
  await advanceTime(5000);
  expect(selectSavedRoutes(store.getState())).toHaveLength(2);
  expect(screen.queryByText('Route imported')).toBeNull();
});

test('an import while offline says why it has no street names', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  await importText(GPX, services);
  expect(screen.getByText(/couldn’t be reached/)).toBeOnTheScreen();
});

test.each([
  ['a damaged file', GPX.slice(0, -20), /“tour.gpx” is damaged/],
  ['a file with no line', formatGpx(''), /“tour.gpx” has no track or route/],
  [
    'an oversized file',
    GPX.padEnd(12_000_000),
    /is 12.0 MB, and the limit is 10.0 MB/,
  ],
])(
  '%s gets a message that names the cause, and saves nothing',
  async (_description, text, message) => {
    const { store } = await importText(text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(selectSavedRoutes(store.getState())).toEqual([]);
  },
);

test('Settings shows the storage that the routes use', async () => {
  await openWithRoute();
  await advanceTime(5000);
  const size = /\d+ KB/.exec(
    screen.getByText(/on this phone/).props.children,
  )![0];
  await openTab('Settings');
  expect(screen.getByText('1 offline route with its map')).toBeOnTheScreen();
  expect(screen.getByText(size)).toBeOnTheScreen();
});
