import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AppState {
  status: 'starting' | 'ready' | 'failed';
  isOnline: boolean;
  isForeground: boolean;
}

const initialState: AppState = {
  status: 'starting',
  isOnline: true,
  isForeground: true,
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
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { appStatusChanged, connectivityChanged, foregroundChanged } =
  appSlice.actions;
export const { selectIsOnline, selectIsForeground } = appSlice.selectors;
