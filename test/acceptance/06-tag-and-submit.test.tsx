import { act, screen } from '@testing-library/react-native';

import { signInAs } from '../support/accounts';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { chooseCategory, finishRide } from '../support/summarySteps';

test('Acceptance check 6: Tag and submit', async () => {
  const phone = await renderApp();
  await act(() => signInAs(phone));
  await finishRide(phone, 1);

  await chooseCategory('pothole');
  await pressButton('Submit 1 report');
  await openTab('Hazards');

  expect(screen.getByRole('button', { name: /Pothole/ })).toHaveTextContent(
    /Submitted/,
  );
  expect(phone.services.api.hazards.reports).toMatchObject([
    { hazard: { category: 'pothole' } },
  ]);
});
