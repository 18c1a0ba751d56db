import { act, screen } from '@testing-library/react-native';

import { selectMarks } from '@/store/marks/marksSlice';

import { advanceTime } from '../support/renderApp';
import { renderRide } from '../support/renderRide';

test('Acceptance check 5: Ding creates a mark', async () => {
  const { services, store } = await renderRide();

  act(() => services.bell.ring());
  await advanceTime(2000);
  act(() => services.bell.ring());
  await advanceTime(0);

  expect(selectMarks(store.getState())).toMatchObject([{ source: 'bell' }]);
  expect(screen.getByText('Hazard marked')).toBeOnTheScreen();
});
