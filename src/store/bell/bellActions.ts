import type { BluetoothState, DiscoveredBell } from '@/bell/bellLink';

import type { AppThunk } from '../effects';
import {
  bellConnected,
  bellConnecting,
  bellDisconnected,
  bellForgotten,
  bluetoothStateChanged,
} from './bellSlice';

const RECONNECT_INTERVAL_MS = 5000;

const DEFAULT_OUTPUT_LEVELS = { brightness: 3, volume: 2 };

export const activateBluetooth =
  (): AppThunk<Promise<BluetoothState>> =>
  async (dispatch, _getState, { bell }) => {
    const state = await bell.activate();
    dispatch(bluetoothStateChanged(state));
    return state;
  };

export const requestBluetoothAccess =
  (): AppThunk<Promise<BluetoothState>> =>
  async (dispatch, _getState, { bell }) => {
    await bell.requestPermission();
    return dispatch(activateBluetooth());
  };

/**
 * Connects a bell and remembers it. Resolves to whether it connected. The result of an attempt that was
 * replaced or abandoned meanwhile is ignored.
 */
export const pairBell =
  ({
    id,
    name,
  }: Pick<DiscoveredBell, 'id' | 'name'>): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { bell }) => {
    dispatch(bellConnecting({ nowMs: Date.now() }));
    const { attemptId } = getState().bell;
    const info = await bell.connect(id).catch(() => null);
    const current = getState().bell;
    if (current.attemptId !== attemptId || current.connection !== 'connecting')
      return false;
    dispatch(
      info
        ? bellConnected({
            ...(current.device ?? DEFAULT_OUTPUT_LEVELS),
            ...info,
            id,
            name,
            lastSeenMs: Date.now(),
          })
        : bellDisconnected(),
    );
    return info !== null;
  };

export const forgetBell =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { bell }) => {
    dispatch(bellForgotten());
    await bell.disconnect();
  };

/**
 * Reconnects the paired bell, at most once per RECONNECT_INTERVAL_MS. A ride also dispatches this on each
 * fix, because Android pauses timers in the background.
 */
export const reconnectBellIfDue =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const { bluetooth, connection, device, lastAttemptMs } = getState().bell;
    const isDue =
      lastAttemptMs === null ||
      Date.now() - lastAttemptMs >= RECONNECT_INTERVAL_MS;
    if (device && bluetooth === 'on' && connection === 'disconnected' && isDue)
      await dispatch(pairBell(device));
  };
