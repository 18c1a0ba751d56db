import { definePreference } from '@/database/preferenceRepository';

import { persistSelector } from '../app/persistSelector';
import type { AppThunk } from '../effects';
import { settingsChanged, type Settings } from './settingsSlice';

const storedSettings = definePreference<Partial<Settings>>('settings');

export const startSettings =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database, device }) => {
    const stored = await storedSettings.read(database);
    dispatch(settingsChanged({ units: device.getLocaleUnits(), ...stored }));
    dispatch(persistSelector((state) => state.settings, storedSettings));
  };
