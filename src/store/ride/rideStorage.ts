import dayjs from 'dayjs';

import {
  deleteRidesBefore,
  findUnfinishedRide,
  writeRide,
  writeRideCheckpoint,
  type RideRecord,
} from '@/database/rideRepository';
import { getRideProgress } from '@/guidance/guidance';
import { createMutex } from '@/utils/mutex';

import { addAppListener, type AppThunk } from '../effects';
import {
  getRideState,
  interruptedRideChanged,
  rideChanged,
  selectActiveRide,
  selectCurrentRide,
  selectInterruptedRide,
  type Ride,
} from './rideSlice';

const CHECKPOINT_INTERVAL_MS = 5000;
const MAX_RESUMABLE_AGE_HOURS = 12;
/** A ride is only read for its summary, and its marks expire after as many days. */
const RETENTION_DAYS = 7;

/** Keeps writes in order, so that a checkpoint never overwrites the end of its ride. */
const runExclusive = createMutex();

function toRideRecord(ride: Ride): RideRecord {
  const { id, savedRouteId, startedAtMs, pausedMs, endedAtMs, guidance } = ride;
  return {
    id,
    state: getRideState(ride),
    savedRouteId,
    startedAtMs,
    pausedMs,
    updatedAtMs: Date.now(),
    endedAtMs,
    destination: guidance.destination,
    route: guidance.tracking?.route ?? null,
    ...getRideProgress(guidance),
  };
}

/** A failed write is shown but does not stop the ride: guidance matters more than resuming it. */
export const saveRide =
  (ride: Ride, write = writeRide): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database }) => {
    const record = toRideRecord(ride);
    const hasSaveFailed = await runExclusive(() =>
      write(database, record),
    ).then(
      () => false,
      () => true,
    );
    const current = selectCurrentRide(getState());
    if (current?.id === ride.id && current.hasSaveFailed !== hasSaveFailed)
      dispatch(rideChanged({ hasSaveFailed }));
  };

/** Saves the running ride when its route changes, and its progress with each track point or after CHECKPOINT_INTERVAL_MS. */
export const saveRideOnChange = (): AppThunk => (dispatch) => {
  let savedAtMs = 0;
  dispatch(
    addAppListener({
      actionCreator: rideChanged,
      effect: async (_action, { getState, getOriginalState }) => {
        const ride = selectActiveRide(getState());
        if (!ride) return;
        const previous = selectActiveRide(getOriginalState());
        const hasNewRoute =
          ride.guidance.tracking?.route !== previous?.guidance.tracking?.route;
        const hasNewTrackPoint =
          ride.guidance.motion.odometerAnchor !==
          previous?.guidance.motion.odometerAnchor;
        const isDue = Date.now() - savedAtMs >= CHECKPOINT_INTERVAL_MS;
        if (!hasNewRoute && !hasNewTrackPoint && !isDue) return;
        savedAtMs = Date.now();
        const needsRoute = hasNewRoute || ride.hasSaveFailed;
        await dispatch(
          saveRide(ride, needsRoute ? writeRide : writeRideCheckpoint),
        );
      },
    }),
  );
};

/** Ends the interrupted ride at its last checkpoint. It rejects when the write fails. */
export const endInterruptedRide =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database }) => {
    const record = selectInterruptedRide(getState());
    if (!record) return;
    await writeRideCheckpoint(database, {
      ...record,
      state: 'ended',
      endedAtMs: record.updatedAtMs,
    });
    dispatch(interruptedRideChanged(null));
  };

export const restoreInterruptedRide =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    // A full disk must not prevent the start.
    await deleteRidesBefore(
      database,
      dayjs().subtract(RETENTION_DAYS, 'day').valueOf(),
    ).catch(() => undefined);
    const record = await findUnfinishedRide(database);
    if (
      record &&
      dayjs().diff(record.updatedAtMs, 'hour') < MAX_RESUMABLE_AGE_HOURS
    )
      dispatch(interruptedRideChanged(record));
  };
