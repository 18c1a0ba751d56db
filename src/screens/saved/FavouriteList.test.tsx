import { act, screen } from '@testing-library/react-native';

import {
  addFavourites,
  createNames,
  getFavouriteNames,
} from '../../../test/support/favourites';
import {
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { chooseDestination } from '../../../test/support/planning';

async function renderFavourites(...names: string[]) {
  const phone = await renderApp();
  await act(() => addFavourites(phone, ...names));
  return phone;
}

test('a name clash is shown beside the field', async () => {
  await renderFavourites('Home', 'Work');
  await openTab('Saved');
  await pressButton('Options for Work');
  await pressButton('Rename');

  await typeText('Name', 'home ');
  await pressButton('Save');

  expect(
    screen.getByText('You already have a favourite with this name.'),
  ).toBeOnTheScreen();
});

test('a favourite can be moved without dragging', async () => {
  const phone = await renderFavourites('Home', 'Work', 'Gym');
  await openTab('Saved');
  await pressButton('Options for Gym');

  await pressButton('Move up');
  await pressButton('Move up');

  expect(getFavouriteNames(phone)).toEqual(['Gym', 'Home', 'Work']);
  expect(screen.getByRole('button', { name: 'Move up' })).toBeDisabled();
});

test('at 100 favourites, the star explains the limit', async () => {
  await renderFavourites(...createNames('Place', 100));
  await chooseDestination('Riverside Park');

  await pressButton('Add to favourites');

  expect(screen.getByText(/You have 100 favourites/)).toBeOnTheScreen();
});
