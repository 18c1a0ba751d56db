import type { Preference } from '@/database/preferenceRepository';

import type { RootState } from '..';
import { watchSelector, type AppThunk } from '../effects';
import { preferenceWriteFailed } from './appSlice';

/** Writes the selected value to `preference` whenever it changes. */
export function persistSelector<Value>(
  selectValue: (state: RootState) => Value | null,
  preference: Preference<Value>,
): AppThunk {
  return (dispatch, _getState, { database }) =>
    dispatch(
      watchSelector(selectValue, (value) =>
        preference
          .write(database, value)
          .catch(() => void dispatch(preferenceWriteFailed())),
      ),
    );
}
