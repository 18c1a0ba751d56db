import { fireEvent, screen } from '@testing-library/react-native';

import { chooseDestination } from '../../../test/support/planning';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';

async function openBellScreen(isBellPaired: boolean) {
  const { services } = await renderApp({ isBellPaired });
  await pressButton(/^Bell:/);
  return services.bell;
}

test('miles apply to the route options', async () => {
  await renderApp();
  await openTab('Settings');
  fireEvent.press(screen.getByRole('radio', { name: 'Miles' }));
  await openTab('Ride');
  await chooseDestination('Riverside Park');

  expect(screen.getAllByText('4.4 mi')).toHaveLength(3);
});

test('a setting that cannot be stored is reported', async () => {
  const { services } = await renderApp();
  await openTab('Settings');
  jest
    .spyOn(services.database, 'runStatement')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  fireEvent.press(screen.getByRole('radio', { name: 'Miles' }));
  await advanceTime(0);

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
});

test('a new brightness reaches the bell', async () => {
  const bell = await openBellScreen(true);
  fireEvent.press(screen.getByRole('radio', { name: '5' }));
  await advanceTime(0);

  expect(bell.getFrames('settings').at(-1)?.brightness).toBe(5);
});

test.each([
  ['Test light', 'testLight'],
  ['Test sound', 'testSound'],
])('%s sends a %s frame', async (label, type) => {
  const bell = await openBellScreen(true);
  await pressButton(label);

  expect(bell.frames.at(-1)).toEqual({ type });
});

test('forgetting the bell disconnects it after a confirmation', async () => {
  const bell = await openBellScreen(true);
  await pressButton('Forget this bell');
  await pressButton('Forget bell');
  await advanceTime(10_000);

  expect(bell.isConnected).toBe(false);
});

test('a scan that finds nothing says so', async () => {
  const bell = await openBellScreen(false);
  bell.setInRange(false);
  await pressButton('Find my bell');
  await advanceTime(15_000);

  expect(screen.getByText('No bell found')).toBeOnTheScreen();
});

test('a failed connection says so', async () => {
  const bell = await openBellScreen(false);
  await pressButton('Find my bell');
  await advanceTime(1000);
  bell.setInRange(false);
  await pressButton('Connect');

  expect(screen.getByText('Couldn’t connect')).toBeOnTheScreen();
});

test('pressing the voice row turns voice prompts off', async () => {
  const { store } = await renderApp();
  await openTab('Settings');
  fireEvent.press(screen.getByRole('switch', { name: /Voice prompts/ }));

  expect(store.getState().settings.voicePrompts).toBe(false);
});
