import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AppState {
  status: 'starting' | 'ready' | 'failed';
  isOnline: boolean;
  isForeground: boolean;
  preferenceFailureCount: number;
}

const initialState: AppState = {
  status: 'starting',
  isOnline: true,
  isForeground: true,
  preferenceFailureCount: 0,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    appStatusChanged(state, action: PayloadAction<AppState['status']>) {
      state.status = action.payload;
    },
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    preferenceWriteFailed(state) {
      state.preferenceFailureCount += 1;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const {
  appStatusChanged,
  connectivityChanged,
  foregroundChanged,
  preferenceWriteFailed,
} = appSlice.actions;
export const { selectIsOnline, selectIsForeground } = appSlice.selectors;
