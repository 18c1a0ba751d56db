import type { Unsubscribe } from '@/services/subscription';

import type { RootState } from '..';
import { selectIsForeground } from '../app/appSlice';
import { watchSelector, type AppThunk } from '../effects';
import { refreshLocationPermission } from './locationActions';
import { positionChanged, selectIsLocationAllowed } from './locationSlice';

const selectShouldWatchPosition = (state: RootState): boolean =>
  selectIsForeground(state) && selectIsLocationAllowed(state);

export const startLocation =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { location }) => {
    let stopWatching: Unsubscribe | null = null;
    dispatch(
      watchSelector(selectShouldWatchPosition, (shouldWatch) => {
        stopWatching?.();
        stopWatching = shouldWatch
          ? location.watchPosition((fix) => dispatch(positionChanged(fix)))
          : null;
      }),
    );
    // The rider may have changed the permission in the system settings.
    dispatch(
      watchSelector(selectIsForeground, async (isForeground) => {
        if (isForeground) await dispatch(refreshLocationPermission());
      }),
    );
    await dispatch(refreshLocationPermission());
  };
