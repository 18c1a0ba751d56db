import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { pairBell } from '@/store/bell/bellActions';
import { settingsChanged } from '@/store/settings/settingsSlice';

import { FAKE_BELL } from '../fakes/fakeBell';
import type { FakeServices } from '../fakes/fakeServices';
import { startTestStore, type TestPhone } from './testPhone';

interface RenderOptions {
  services?: FakeServices;
  hasCompletedOnboarding?: boolean;
  isBellPaired?: boolean;
}

/** Advances the fake clock, and lets the resulting promises and renders finish. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

export async function typeText(label: string, text: string): Promise<void> {
  const [field] = (await screen.findAllByLabelText(label)).slice(-1);
  if (field) fireEvent.changeText(field, text);
  await advanceTime(0);
}

export async function openTab(
  name: 'Ride' | 'Saved' | 'Hazards' | 'Settings',
): Promise<void> {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}, tab`)));
  await advanceTime(0);
}

/** Renders the whole app on fakes. */
export async function renderApp({
  services,
  hasCompletedOnboarding = true,
  isBellPaired = false,
}: RenderOptions = {}): Promise<TestPhone> {
  const phone = await startTestStore(services);
  phone.store.dispatch(settingsChanged({ hasCompletedOnboarding }));
  if (isBellPaired) {
    phone.services.bell.setBluetoothState('on');
    await phone.store.dispatch(pairBell(FAKE_BELL));
  }
  render(<App {...phone} />);
  await advanceTime(0);
  return phone;
}
