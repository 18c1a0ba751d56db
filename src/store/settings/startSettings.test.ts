import {
  createFakeServices,
  restartFakeServices,
} from '../../../test/fakes/fakeServices';
import { startTestStore } from '../../../test/support/testPhone';
import { selectUnits, settingsChanged } from './settingsSlice';

test('the first launch takes its units from the locale', async () => {
  const services = createFakeServices();
  services.device.getLocaleUnits.mockReturnValue('mi');
  const { store } = await startTestStore(services);

  expect(selectUnits(store.getState())).toBe('mi');
});

test('stored units override the locale', async () => {
  const first = await startTestStore();
  first.store.dispatch(settingsChanged({ units: 'mi' }));
  await jest.advanceTimersByTimeAsync(0);
  const { store } = await startTestStore(restartFakeServices(first.services));

  expect(selectUnits(store.getState())).toBe('mi');
});
