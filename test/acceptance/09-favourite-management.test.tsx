import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';
import { chooseDestination } from '../support/planning';

test('Acceptance check 9: Favourite management', async () => {
  await renderApp();

  await chooseDestination('Riverside Park');
  await pressButton('Add to favourites');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Back');
  await openTab('Saved');
  expect(screen.getByText('Riverside Park')).toBeOnTheScreen();

  await pressButton('Options for Riverside Park');
  await pressButton('Rename');
  await typeText('Name', 'Picnic spot');
  await pressButton('Save');
  expect(screen.getByText('Picnic spot')).toBeOnTheScreen();
  expect(screen.queryByText('Riverside Park')).toBeNull();

  await pressButton('Options for Picnic spot');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.queryByText('Picnic spot')).toBeNull();
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});
