import { act, screen } from '@testing-library/react-native';

import { signInAs } from '../support/accounts';
import { getMarkStates } from '../support/marks';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { chooseCategory, finishRide } from '../support/summarySteps';
import { setOnline } from '../support/testPhone';

test('Acceptance check 7: Offline queue', async () => {
  const phone = await renderApp();
  await act(() => signInAs(phone));
  await finishRide(phone, 1);
  await act(() => setOnline(phone, false));

  await chooseCategory('roadworks');
  await pressButton('Submit 1 report');
  await openTab('Hazards');
  expect(getMarkStates(phone)).toEqual(['queued']);
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  await act(() => setOnline(phone, true));
  expect(getMarkStates(phone)).toEqual(['submitted']);
  expect(screen.getByText('Submitted')).toBeOnTheScreen();
});
