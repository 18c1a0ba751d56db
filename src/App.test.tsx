import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../test/fakes/fakeServices';
import { openTab, pressButton, renderApp } from '../test/support/renderApp';

test('a storage failure at start can be retried', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.database, 'executeScript')
    .mockRejectedValueOnce(new Error('disk full'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await renderApp({ services });

  await pressButton('Try again');
  await openTab('Saved');

  expect(screen.queryByText('Chimeway couldn’t start')).toBeNull();
});
