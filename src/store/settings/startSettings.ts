import { definePreference } from '@/database/preferenceRepository';

import { watchSelector, type AppThunk } from '../effects';
import { settingsChanged, type Settings } from './settingsSlice';

export const storedSettings = definePreference<Partial<Settings>>('settings');

export const startSettings =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database, device }) => {
    const stored = await storedSettings.read(database);
    dispatch(settingsChanged({ units: device.getLocaleUnits(), ...stored }));
    dispatch(
      watchSelector(
        (state) => state.settings,
        (settings) => storedSettings.write(database, settings),
      ),
    );
  };
