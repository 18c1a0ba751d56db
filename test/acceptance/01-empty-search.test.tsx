import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, renderApp } from '../support/renderApp';

test('Acceptance check 1: Empty search', async () => {
  await renderApp();

  await openTab('Saved');

  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  expect(screen.getByText(/tap the star/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Offline routes' }));
  expect(screen.getByText('No offline routes yet')).toBeOnTheScreen();
  expect(screen.getByText(/tap Save offline/)).toBeOnTheScreen();
});
