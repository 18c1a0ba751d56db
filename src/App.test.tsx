import { createFakeServices } from '../test/fakes/fakeServices';
import { pressButton, renderApp } from '../test/support/renderApp';

test('a storage failure at start offers a restart', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.database, 'executeScript')
    .mockRejectedValueOnce(new Error('disk full'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await renderApp({ services });

  await pressButton('Try again');

  expect(services.device.restartApp).toHaveBeenCalled();
});
