import type { BluetoothState, DiscoveredBell } from '@/bell/bellLink';

import type { AppThunk } from '../effects';
import {
  bellConnected,
  bellConnecting,
  bellDisconnected,
  bellForgotten,
  bluetoothStateChanged,
  selectBellDevice,
} from './bellSlice';

export const RECONNECT_INTERVAL_MS = 5000;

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

/** Resolves to whether the bell connected. */
export const pairBell =
  ({ id, name }: DiscoveredBell): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { bell }) => {
    dispatch(bellConnecting({ nowMs: Date.now() }));
    try {
      const info = await bell.connect(id);
      dispatch(
        bellConnected({
          id,
          name,
          ...info,
          ...DEFAULT_OUTPUT_LEVELS,
          lastSeenMs: Date.now(),
        }),
      );
      return true;
    } catch {
      dispatch(bellDisconnected());
      return false;
    }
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
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { bell }) => {
    const { bluetooth, connection, device, lastAttemptMs } = getState().bell;
    const isDue =
      lastAttemptMs === null ||
      Date.now() - lastAttemptMs >= RECONNECT_INTERVAL_MS;
    if (
      !device ||
      bluetooth !== 'on' ||
      connection !== 'disconnected' ||
      !isDue
    )
      return;

    dispatch(bellConnecting({ nowMs: Date.now() }));
    const info = await bell.connect(device.id).catch(() => null);
    const pairedDevice = selectBellDevice(getState());
    if (pairedDevice?.id !== device.id) return;
    dispatch(
      info
        ? bellConnected({ ...pairedDevice, ...info, lastSeenMs: Date.now() })
        : bellDisconnected(),
    );
  };
