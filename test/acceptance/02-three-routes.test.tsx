import { screen } from '@testing-library/react-native';

import { chooseDestination } from '../support/planning';
import { renderApp } from '../support/renderApp';

test('Acceptance check 2: Three routes', async () => {
  await renderApp();

  await chooseDestination('Riverside Park');

  // The fixed routes are equally long and arrive in the order 71%, 96%, 84%.
  expect(
    screen.getAllByRole('radio').map((card) => card.props.accessibilityLabel),
  ).toEqual([
    '24 min, 7.1 km, 96% cycle-friendly, 0 hazards',
    '24 min, 7.1 km, 84% cycle-friendly, 0 hazards',
    '24 min, 7.1 km, 71% cycle-friendly, 0 hazards',
  ]);
});
