import { AppState } from 'react-native';

import { migrateDatabase } from '@/database/migrations';

import { startBell } from '../bell/startBell';
import type { AppThunk } from '../effects';
import { startHazards } from '../hazards/startHazards';
import { startLocation } from '../location/startLocation';
import { startMarks } from '../marks/startMarks';
import { startPlaces } from '../places/startPlaces';
import { startPlanning } from '../planning/startPlanning';
import { startRideController } from '../ride/startRideController';
import { startSavedRoutes } from '../savedRoutes/startSavedRoutes';
import { startSession } from '../session/startSession';
import { startSettings } from '../settings/startSettings';
import {
  appStatusChanged,
  connectivityChanged,
  foregroundChanged,
} from './appSlice';

const startFeatures =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { network }) => {
    dispatch(foregroundChanged(AppState.currentState !== 'background'));
    AppState.addEventListener('change', (status) =>
      dispatch(foregroundChanged(status !== 'background')),
    );
    dispatch(connectivityChanged(await network.isOnline()));
    network.subscribe((isOnline) => dispatch(connectivityChanged(isOnline)));

    await Promise.all([dispatch(startSettings()), dispatch(startSession())]);
    await Promise.all([
      dispatch(startBell()),
      dispatch(startHazards()),
      dispatch(startLocation()),
      dispatch(startMarks()),
      dispatch(startPlaces()),
      dispatch(startPlanning()),
      dispatch(startSavedRoutes()),
    ]);
    await dispatch(startRideController());
  };

/** Restores each feature from the phone's storage and starts its listeners. Dispatch it once. It never waits for the server. */
export const startApp =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    try {
      await migrateDatabase(database);
      await dispatch(startFeatures());
      dispatch(appStatusChanged('ready'));
    } catch (error) {
      console.error('startApp failed', error);
      dispatch(appStatusChanged('failed'));
    }
  };
