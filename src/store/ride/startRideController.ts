import { addLiveHazard } from '@/guidance/hazardWarnings';
import type { Fix } from '@/services/location';

import { selectIsForeground } from '../app/appSlice';
import { reconnectBellIfDue } from '../bell/bellActions';
import { bellRang, selectIsBellConnected } from '../bell/bellSlice';
import { addAppListener, watchSelector, type AppThunk } from '../effects';
import { hazardReceived } from '../hazards/hazardsSlice';
import {
  advanceGuidance,
  guideByFix,
  markHazard,
  MAX_RESTART_DURATION_MS,
  resumeRide,
} from './rideActions';
import { handleBellConnection } from './rideOutput';
import { runSensorsDuringRides, syncRideUpdates } from './rideSensors';
import { selectInterruptedRide, selectIsRiding } from './rideSlice';
import { restoreInterruptedRide, saveRideOnChange } from './rideStorage';

/** True when the system, not the rider, has started the app in the middle of a ride. */
const shouldResumeUnattended =
  (): AppThunk<boolean> => (_dispatch, getState) => {
    const record = selectInterruptedRide(getState());
    return (
      record !== null &&
      !selectIsForeground(getState()) &&
      Date.now() - record.updatedAtMs <= MAX_RESTART_DURATION_MS
    );
  };

const handleRideFix =
  (fix: Fix): AppThunk =>
  (dispatch, getState) => {
    if (dispatch(shouldResumeUnattended())) void dispatch(resumeRide());
    if (!selectIsRiding(getState())) {
      void dispatch(syncRideUpdates());
      return;
    }
    dispatch(guideByFix(fix));
    void dispatch(reconnectBellIfDue());
  };

/** Runs rides from the store alone, so that they continue with no React tree and with timers paused. */
export const startRideController =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { location }) => {
    await dispatch(restoreInterruptedRide());
    dispatch(saveRideOnChange());
    dispatch(runSensorsDuringRides());
    dispatch(
      watchSelector(selectIsBellConnected, (isConnected) =>
        dispatch(handleBellConnection(isConnected)),
      ),
    );
    dispatch(
      addAppListener({
        actionCreator: bellRang,
        effect: () => dispatch(markHazard('bell')),
      }),
    );
    dispatch(
      addAppListener({
        actionCreator: hazardReceived,
        effect: ({ payload }) =>
          dispatch(
            advanceGuidance((state) => ({
              state: addLiveHazard(state, payload),
              cues: [],
            })),
          ),
      }),
    );
    location.subscribeToRideFixes((fix) => dispatch(handleRideFix(fix)));
    // The system keeps a location task registered after its app was killed.
    if (!dispatch(shouldResumeUnattended())) void dispatch(syncRideUpdates());
  };
