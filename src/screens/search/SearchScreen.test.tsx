import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  chooseDestination,
  typeSearchText,
} from '../../../test/support/planning';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';

const typeWithoutPause = (text: string) =>
  fireEvent.changeText(
    screen.getByLabelText('Search for a place or address'),
    text,
  );

async function openSearch() {
  const { services } = await renderApp();
  await pressButton('Where to?');
  return services;
}

async function openSearchWithFavourite() {
  const { services } = await renderApp();
  await chooseDestination('Corner Bakery');
  await pressButton('Add to favourites');
  fireEvent.changeText(
    screen.getByDisplayValue('Corner Bakery'),
    'Riverside Café',
  );
  await pressButton('Save');
  await pressButton('Back');
  return services;
}

test('sends one request, 300 ms after the last keystroke', async () => {
  const { geocode } = await openSearch();
  typeWithoutPause('Ri');
  await advanceTime(299);
  typeWithoutPause('Riv');
  await advanceTime(300);

  expect(geocode.searchLocations.mock.calls.map(([query]) => query)).toEqual([
    'Riv',
  ]);
});

test('does not search for a single character', async () => {
  const { geocode } = await openSearch();
  await typeSearchText(' R ');

  expect(geocode.searchLocations).not.toHaveBeenCalled();
});

test('biases the search to the rider’s position', async () => {
  const { geocode } = await openSearch();
  await typeSearchText('Park');

  expect(geocode.searchLocations.mock.lastCall?.[1]).toEqual({
    lat: 52.09,
    lon: 5.12,
  });
});

test('aborts a pending request when the text changes', async () => {
  const { geocode } = await openSearch();
  geocode.searchLocations.mockReturnValueOnce(new Promise(() => undefined));
  await typeSearchText('Riv');
  typeWithoutPause('Rive');
  await advanceTime(100);

  expect(geocode.searchLocations.mock.lastCall?.[2]?.aborted).toBe(true);
  expect(screen.queryByText('Search unavailable')).toBeNull();
});

test('keeps the previous results while the next ones load', async () => {
  const { geocode } = await openSearch();
  await typeSearchText('Riv');
  geocode.searchLocations.mockReturnValueOnce(new Promise(() => undefined));
  await typeSearchText('Rive');

  expect(screen.getByText('Riverside Park')).toBeOnTheScreen();
});

test('shows each result’s distance', async () => {
  await openSearch();
  await typeSearchText('Station');

  expect(screen.getByText('1.2 km')).toBeOnTheScreen();
});

test('says so when nothing matches', async () => {
  await openSearch();
  await typeSearchText('zzz');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('lists a chosen destination under Recent', async () => {
  await renderApp();
  await chooseDestination('Central Station');
  await pressButton('Back');
  await pressButton('Clear search');

  expect(screen.getByText('Recent')).toBeOnTheScreen();
  expect(screen.getByText('Central Station')).toBeOnTheScreen();
});

test('lists matching favourites before the results', async () => {
  await openSearchWithFavourite();
  await typeSearchText('riverside');

  expect(
    screen.getAllByText(/^Riverside/).map((text) => text.props.children),
  ).toEqual(['Riverside Café', 'Riverside Park']);
});

test('offers every favourite when search is unavailable', async () => {
  const { network } = await openSearchWithFavourite();
  act(() => network.setOnline(false));
  await typeSearchText('Station');

  expect(screen.getByText('Search unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Riverside Café')).toBeOnTheScreen();
});

test('repeats a failed search when the network returns', async () => {
  const { network } = await openSearch();
  act(() => network.setOnline(false));
  await typeSearchText('Riv');
  act(() => network.setOnline(true));

  expect(await screen.findByText('Riverside Park')).toBeOnTheScreen();
});
