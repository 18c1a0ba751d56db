import type { AppThunk } from '../effects';
import {
  locationPermissionChanged,
  selectLocationPermission,
} from './locationSlice';

/** Shows the system prompt, or the app's settings page when the system no longer prompts. */
export const requestLocationAccess =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { device, location }) => {
    if (selectLocationPermission(getState()) === 'blocked') {
      device.openAppSettings();
      return;
    }
    dispatch(
      locationPermissionChanged(await location.requestForegroundPermission()),
    );
  };

export const requestBackgroundLocationAccess =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { location }) => {
    dispatch(
      locationPermissionChanged(await location.requestBackgroundPermission()),
    );
  };

export const refreshLocationPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { location }) => {
    dispatch(locationPermissionChanged(await location.getPermission()));
  };
