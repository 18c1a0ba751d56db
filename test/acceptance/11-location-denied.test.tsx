import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/fakeServices';
import { chooseDestination } from '../support/planning';
import { renderApp } from '../support/renderApp';

test('Acceptance check 11: Location denied', async () => {
  const services = createFakeServices();
  services.location.setPermission('blocked');
  await renderApp({ services });

  await chooseDestination('Riverside Park');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(
    screen.getByText('Chimeway needs precise location to start a ride.'),
  ).toBeOnTheScreen();
});
