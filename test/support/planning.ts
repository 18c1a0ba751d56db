import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from './renderApp';

const SEARCH_DEBOUNCE_MS = 300;

export async function typeSearchText(text: string): Promise<void> {
  fireEvent.changeText(
    screen.getByLabelText('Search for a place or address'),
    text,
  );
  await advanceTime(SEARCH_DEBOUNCE_MS);
  await advanceTime(100);
}

/** Goes from the Ride tab through Search to Route Options. */
export async function chooseDestination(name: string): Promise<void> {
  await pressButton('Where to?');
  await typeSearchText(name);
  await pressButton(new RegExp(name));
  await advanceTime(100);
}
