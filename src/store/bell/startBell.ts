import { decodeFrame } from '@/bell/frameCodec';
import { createFrameQueue } from '@/bell/frameQueue';
import { definePreference } from '@/database/preferenceRepository';

import type { RootState } from '..';
import { selectIsForeground } from '../app/appSlice';
import { persistSelector } from '../app/persistSelector';
import { addAppListener, watchSelector, type AppThunk } from '../effects';
import { activateBluetooth, reconnectBellIfDue } from './bellActions';
import {
  bellDisconnected,
  bellFrameRequested,
  bellRang,
  bellRestored,
  bellUpdated,
  bluetoothStateChanged,
  selectBellDevice,
  selectBluetoothState,
  selectIsBellConnected,
  type BellDevice,
} from './bellSlice';

const RECONNECT_POLL_INTERVAL_MS = 1000;

const storedBell = definePreference<BellDevice>('bell');

const selectNeedsReconnect = (state: RootState): boolean =>
  selectBellDevice(state) !== null && !selectIsBellConnected(state);

const forwardLinkEvents =
  (): AppThunk =>
  (dispatch, _getState, { bell }) => {
    let lastDingSequence: number | null = null;
    // A bell that restarts counts from the beginning again.
    dispatch(
      watchSelector(selectIsBellConnected, () => {
        lastDingSequence = null;
      }),
    );
    bell.subscribe((event) => {
      switch (event.type) {
        case 'bluetoothState':
          dispatch(bluetoothStateChanged(event.state));
          break;
        case 'battery':
          dispatch(bellUpdated({ batteryPct: event.batteryPct }));
          break;
        case 'disconnected':
          dispatch(bellUpdated({ lastSeenMs: Date.now() }));
          dispatch(bellDisconnected());
          break;
        case 'notification': {
          const frame = decodeFrame(event.bytes);
          if (frame?.type !== 'ding' || frame.sequence === lastDingSequence)
            break;
          lastDingSequence = frame.sequence;
          dispatch(bellRang());
        }
      }
    });
  };

const forwardFrames =
  (): AppThunk =>
  (dispatch, getState, { bell }) => {
    // A bell that rejects writes guides nobody. Dropping it hands guidance to the voice and starts a reconnect.
    const queue = createFrameQueue(bell, () => {
      dispatch(bellDisconnected());
      void bell.disconnect();
    });
    function sendSettings(): void {
      const device = selectBellDevice(getState());
      if (!device) return;
      dispatch(
        bellFrameRequested({
          type: 'settings',
          brightness: device.brightness,
          volume: device.volume,
        }),
      );
    }

    dispatch(
      addAppListener({
        actionCreator: bellFrameRequested,
        effect: ({ payload }) => {
          if (selectIsBellConnected(getState())) queue.enqueue(payload);
        },
      }),
    );
    dispatch(
      watchSelector(selectIsBellConnected, (isConnected) =>
        isConnected ? sendSettings() : queue.clear(),
      ),
    );
    dispatch(
      addAppListener({
        actionCreator: bellUpdated,
        effect: ({ payload }) => {
          if ('brightness' in payload || 'volume' in payload) sendSettings();
        },
      }),
    );
  };

const keepBellConnected = (): AppThunk => (dispatch, getState) => {
  // Android sends no event when the rider grants the permission in the system settings.
  dispatch(
    watchSelector(selectIsForeground, async (isForeground) => {
      if (isForeground && selectBluetoothState(getState()) === 'unauthorized')
        await dispatch(activateBluetooth());
    }),
  );

  let timer: ReturnType<typeof setInterval> | undefined;
  dispatch(
    watchSelector(selectNeedsReconnect, (needsReconnect) => {
      clearInterval(timer);
      if (!needsReconnect) return;
      timer = setInterval(
        () => void dispatch(reconnectBellIfDue()),
        RECONNECT_POLL_INTERVAL_MS,
      );
    }),
  );
};

export const startBell =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    dispatch(forwardLinkEvents());
    dispatch(forwardFrames());
    dispatch(keepBellConnected());

    const device = await storedBell.read(database);
    if (device) {
      dispatch(bellRestored(device));
      void dispatch(activateBluetooth()).then(() =>
        dispatch(reconnectBellIfDue()),
      );
    }
    dispatch(persistSelector(selectBellDevice, storedBell));
  };
