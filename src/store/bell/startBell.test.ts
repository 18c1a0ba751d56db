import { encodeFrame } from '@/bell/frameCodec';

import { FAKE_BELL } from '../../../test/fakes/fakeBell';
import { restartFakeServices } from '../../../test/fakes/fakeServices';
import { startTestStore } from '../../../test/support/testPhone';
import { foregroundChanged } from '../app/appSlice';
import { addAppListener } from '../effects';
import {
  activateBluetooth,
  forgetBell,
  pairBell,
  reconnectBellIfDue,
} from './bellActions';
import {
  bellFrameRequested,
  bellRang,
  bellUpdated,
  selectBellDevice,
  selectBluetoothState,
  selectIsBellConnected,
} from './bellSlice';

async function startWithBell() {
  const { services, store } = await startTestStore();
  await store.dispatch(activateBluetooth());
  await store.dispatch(pairBell(FAKE_BELL));
  const onRing = jest.fn();
  store.dispatch(addAppListener({ actionCreator: bellRang, effect: onRing }));
  return { services, store, bell: services.bell, onRing };
}

test('reconnects the paired bell at start', async () => {
  const { services } = await startWithBell();
  const { store } = await startTestStore(restartFakeServices(services));

  expect(selectIsBellConnected(store.getState())).toBe(true);
});

test('does not reconnect a forgotten bell at start', async () => {
  const { services, store } = await startWithBell();
  await store.dispatch(forgetBell());
  const restarted = await startTestStore(restartFakeServices(services));

  expect(restarted.services.bell.connectAttemptCount).toBe(0);
});

test('retries every 5 s after a drop', async () => {
  const { bell } = await startWithBell();
  bell.connectAttemptCount = 0;
  bell.setInRange(false);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(bell.connectAttemptCount).toBe(4);
});

test('reconnects without timers when a fix dispatches the check', async () => {
  const { bell, store } = await startWithBell();
  await bell.disconnect();
  jest.setSystemTime(Date.now() + 5000);
  await store.dispatch(reconnectBellIfDue());

  expect(bell.isConnected).toBe(true);
});

test('sends the settings changed meanwhile after a reconnect', async () => {
  const { bell, store } = await startWithBell();
  await bell.disconnect();
  store.dispatch(bellUpdated({ volume: 0 }));
  await jest.advanceTimersByTimeAsync(5000);

  expect(bell.frames.at(-1)).toEqual({
    type: 'settings',
    brightness: 3,
    volume: 0,
  });
});

test('a failed write counts as a drop', async () => {
  const { bell, store } = await startWithBell();
  jest.spyOn(bell, 'write').mockRejectedValue(new Error('GATT error'));
  store.dispatch(bellFrameRequested({ type: 'reroute' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectIsBellConnected(store.getState())).toBe(false);
});

test('a repeated ding notification rings once', async () => {
  const { bell, onRing } = await startWithBell();
  bell.notify(encodeFrame({ type: 'ding', sequence: 7 }));
  bell.notify(encodeFrame({ type: 'ding', sequence: 7 }));

  expect(onRing).toHaveBeenCalledTimes(1);
});

test('a restarted bell may reuse a sequence number', async () => {
  const { bell, onRing } = await startWithBell();
  bell.notify(encodeFrame({ type: 'ding', sequence: 1 }));
  await bell.disconnect();
  await jest.advanceTimersByTimeAsync(5000);
  bell.notify(encodeFrame({ type: 'ding', sequence: 1 }));

  expect(onRing).toHaveBeenCalledTimes(2);
});

test('a malformed notification is ignored', async () => {
  const { bell, onRing } = await startWithBell();
  bell.notify(Uint8Array.of(1, 0x81));

  expect(onRing).not.toHaveBeenCalled();
});

test('notices a permission granted in the system settings', async () => {
  const { bell, store } = await startWithBell();
  bell.setBluetoothState('unauthorized');
  store.dispatch(foregroundChanged(false));
  bell.bluetooth = 'on';
  store.dispatch(foregroundChanged(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectBluetoothState(store.getState())).toBe('on');
});

describe('a reconnect that is still running', () => {
  async function startSlowReconnect(outcome: 'succeeds' | 'fails') {
    const { bell, store } = await startWithBell();
    await bell.disconnect();
    jest.spyOn(bell, 'connect').mockImplementationOnce(async () => {
      await new Promise((resolve) => setTimeout(resolve, 3000));
      if (outcome === 'fails') throw new Error('Operation was cancelled');
      return { firmware: '1.0.0', batteryPct: 50 };
    });
    await jest.advanceTimersByTimeAsync(5000);
    return store;
  }

  test('does not bring back a forgotten bell', async () => {
    const store = await startSlowReconnect('succeeds');
    await store.dispatch(forgetBell());
    await jest.advanceTimersByTimeAsync(3000);

    expect(selectBellDevice(store.getState())).toBeNull();
  });

  test('does not disconnect the bell that was paired again meanwhile', async () => {
    const store = await startSlowReconnect('fails');
    await store.dispatch(forgetBell());
    await store.dispatch(pairBell(FAKE_BELL));
    await jest.advanceTimersByTimeAsync(3000);

    expect(selectIsBellConnected(store.getState())).toBe(true);
  });
});
