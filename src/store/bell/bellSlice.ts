import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { BellInfo, BluetoothState } from '@/bell/bellLink';
import type { CommandFrame } from '@/bell/frames';

export interface BellDevice extends BellInfo {
  id: string;
  name: string;
  lastSeenMs: number;
  /** 1 to 5. */
  brightness: number;
  /** 0 to 3. */
  volume: number;
}

interface BellState {
  bluetooth: BluetoothState;
  /** The paired bell. */
  device: BellDevice | null;
  connection: 'disconnected' | 'connecting' | 'connected';
  /** Identifies the latest connection attempt. */
  attemptId: number;
  lastAttemptMs: number | null;
}

const initialState: BellState = {
  bluetooth: 'undetermined',
  device: null,
  connection: 'disconnected',
  attemptId: 0,
  lastAttemptMs: null,
};

/** Sends a frame to the bell. It is dropped while no bell is connected. */
export const bellFrameRequested = createAction<CommandFrame>(
  'bell/frameRequested',
);

/** The rider rang the bell. A repeated notification of one ring does not dispatch it again. */
export const bellRang = createAction('bell/rang');

export const bellSlice = createSlice({
  name: 'bell',
  initialState,
  reducers: {
    bluetoothStateChanged(state, action: PayloadAction<BluetoothState>) {
      state.bluetooth = action.payload;
      if (action.payload !== 'on') state.connection = 'disconnected';
    },
    bellRestored(state, action: PayloadAction<BellDevice>) {
      state.device = action.payload;
    },
    bellConnecting(state, action: PayloadAction<{ nowMs: number }>) {
      state.connection = 'connecting';
      state.attemptId += 1;
      state.lastAttemptMs = action.payload.nowMs;
    },
    bellConnected(state, action: PayloadAction<BellDevice>) {
      state.connection = 'connected';
      state.device = action.payload;
    },
    bellDisconnected(state) {
      state.connection = 'disconnected';
    },
    bellUpdated(state, action: PayloadAction<Partial<BellDevice>>) {
      if (state.device) Object.assign(state.device, action.payload);
    },
    bellForgotten(state) {
      state.connection = 'disconnected';
      state.device = null;
    },
  },
  selectors: {
    selectBellDevice: (state) => state.device,
    selectBluetoothState: (state) => state.bluetooth,
    selectIsBellConnected: (state) => state.connection === 'connected',
  },
});

export const {
  bellConnected,
  bellConnecting,
  bellDisconnected,
  bellForgotten,
  bellRestored,
  bellUpdated,
  bluetoothStateChanged,
} = bellSlice.actions;
export const { selectBellDevice, selectBluetoothState, selectIsBellConnected } =
  bellSlice.selectors;
