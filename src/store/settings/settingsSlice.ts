import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ColorScheme } from '@/theme';
import type { Units } from '@/utils/format';

export interface Settings {
  units: Units;
  voicePrompts: boolean;
  themeMode: ColorScheme | 'system';
  hasCompletedOnboarding: boolean;
}

const initialState: Settings = {
  units: 'km',
  voicePrompts: true,
  themeMode: 'system',
  hasCompletedOnboarding: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: { selectUnits: (state) => state.units },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectUnits } = settingsSlice.selectors;
