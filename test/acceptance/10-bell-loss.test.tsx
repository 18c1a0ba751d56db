import { act, screen } from '@testing-library/react-native';

import { settingsChanged } from '@/store/settings/settingsSlice';

import { renderRide } from '../support/renderRide';
import { getSpokenPhrases, rideThrough } from '../support/testRide';

test('Acceptance check 10: Bell loss', async () => {
  const phone = await renderRide();
  act(
    () => void phone.store.dispatch(settingsChanged({ voicePrompts: false })),
  );
  phone.services.speech.speak.mockClear();

  act(() => phone.services.bell.setInRange(false));
  await rideThrough(phone, [0, 350]);

  expect(
    screen.getByText('Bell disconnected – reconnecting…'),
  ).toBeOnTheScreen();
  expect(getSpokenPhrases(phone)).toEqual([
    expect.stringMatching(/^Bell disconnected/),
    'In 150 metres, turn right onto Canal Path.',
  ]);
});
