// Switches the phone's sensors on for a ride, and off after it.
import { applyCompassHeading, applyTime } from '@/guidance/guidance';
import { i18n } from '@/i18n';
import type { Unsubscribe } from '@/services/subscription';
import { measureTurnDeg } from '@/utils/geo';
import { createMutex } from '@/utils/mutex';

import type { RootState } from '..';
import { selectIsForeground } from '../app/appSlice';
import { watchSelector, type AppThunk } from '../effects';
import { advanceGuidance } from './rideActions';
import { rideChanged, selectActiveRide, selectIsRiding } from './rideSlice';

const TICK_INTERVAL_MS = 500;
/** The compass reports many times a second, and smaller changes are jitter. */
const MIN_HEADING_CHANGE_DEG = 3;

const runExclusive = createMutex();

/**
 * Starts or stops the location task to match the ride. Calls are serialized, so that a stop never overtakes
 * a start. Android starts its service only in the foreground.
 */
export const syncRideUpdates =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { location }) =>
    runExclusive(async () => {
      const ride = selectActiveRide(getState());
      if (!ride) return location.stopRideUpdates();
      if (!selectIsForeground(getState())) return;
      const hasLocationFailed = await location
        .startRideUpdates({
          title: i18n.t('navigation.notification.title'),
          body: i18n.t('navigation.notification.body', {
            name: ride.guidance.destination.name,
          }),
        })
        .then(
          () => false,
          () => true,
        );
      dispatch(rideChanged({ hasLocationFailed }));
    });

const watchCompass =
  (): AppThunk<Unsubscribe> =>
  (dispatch, getState, { location }) =>
    location.watchHeading((headingDeg) => {
      const shownDeg = selectActiveRide(getState())?.guidance.motion.headingDeg;
      const isJitter =
        typeof shownDeg === 'number' &&
        Math.abs(measureTurnDeg(shownDeg, headingDeg)) < MIN_HEADING_CHANGE_DEG;
      if (isJitter) return;
      dispatch(
        advanceGuidance((state, conditions) =>
          applyCompassHeading(state, headingDeg, conditions),
        ),
      );
    });

const startClock = (): AppThunk<Unsubscribe> => (dispatch) => {
  const timer = setInterval(
    () => dispatch(advanceGuidance(applyTime)),
    TICK_INTERVAL_MS,
  );
  return () => clearInterval(timer);
};

const selectIsRidingInForeground = (state: RootState): boolean =>
  selectIsRiding(state) && selectIsForeground(state);

export const runSensorsDuringRides =
  (): AppThunk =>
  (dispatch, _getState, { device }) => {
    let stopClock: Unsubscribe | null = null;
    let stopCompass: Unsubscribe | null = null;
    dispatch(
      watchSelector(selectIsRiding, async (isRiding) => {
        stopClock?.();
        stopClock = isRiding ? dispatch(startClock()) : null;
        if (!isRiding) await dispatch(syncRideUpdates());
      }),
    );
    // Each return to the foreground restores what the system may have dropped, or never granted, meanwhile.
    dispatch(
      watchSelector(selectIsRidingInForeground, async (isVisible) => {
        device.setKeepAwake(isVisible);
        // A phone in a pocket points anywhere, so a rider who stops keeps the last GPS course.
        stopCompass?.();
        stopCompass = isVisible ? dispatch(watchCompass()) : null;
        if (isVisible) await dispatch(syncRideUpdates());
      }),
    );
  };
