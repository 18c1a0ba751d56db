import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Fix, LocationPermission, LocationService } from '../location';
import { createEmitter, type Unsubscribe } from '../subscription';

const RIDE_TASK_NAME = 'chimeway-ride';
const FIX_INTERVAL_MS = 1000;
const MAX_LAST_KNOWN_AGE_MS = 5 * 60_000;
/** Too coarse for guidance, and flagged as imprecise on a mark. */
const UNKNOWN_ACCURACY_M = 1000;

/** iOS reports an unknown value as a negative number. */
const dropNegative = (value: number | null): number | null =>
  value !== null && value >= 0 ? value : null;

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  // Android reports an unknown speed or course as 0. A speed of 0 that comes with a course is measured.
  const hasCourse = coords.heading !== 0;
  const hasSpeed = coords.speed !== 0 || hasCourse;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: dropNegative(coords.accuracy) ?? UNKNOWN_ACCURACY_M,
    speedMps: hasSpeed ? dropNegative(coords.speed) : null,
    courseDeg: hasCourse ? dropNegative(coords.heading) : null,
    timestampMs: timestamp,
  };
}

const rideFixes = createEmitter<Fix>();

/** False while the app runs only because the system has launched it for the task. */
let hasStartedUpdates = false;
let finishPendingRun: (() => void) | null = null;

/**
 * Android destroys an app without an activity 2 s after its last task run has finished, which would restart
 * the ride on every few fixes. One run therefore stays pending until the updates stop.
 */
async function keepHeadlessAppAlive(): Promise<void> {
  if (Platform.OS !== 'android' || hasStartedUpdates || finishPendingRun)
    return;
  await new Promise<void>((resolve) => {
    finishPendingRun = resolve;
  });
}

// Defined at module level, because the system may start the app for this task alone, with no screen.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  RIDE_TASK_NAME,
  async ({ data, error }) => {
    // A failure means no fixes, which the ride shows as "Waiting for GPS".
    if (error) return;
    data.locations.map(toFix).forEach(rideFixes.emit);
    await keepHeadlessAppAlive();
  },
);

/** Makes a watch that starts asynchronously removable at once. A watch that fails to start delivers nothing. */
function toUnsubscribe(
  watch: Promise<Location.LocationSubscription>,
): Unsubscribe {
  const subscription = watch.catch(() => null);
  return () => void subscription.then((started) => started?.remove());
}

async function getPermission(): Promise<LocationPermission> {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (foreground.granted) {
    // An approximate position is off by kilometres, so a ride would wait for GPS forever.
    if (
      foreground.ios?.accuracy === 'reduced' ||
      foreground.android?.accuracy === 'coarse'
    )
      return 'blocked';
    const background = await Location.getBackgroundPermissionsAsync();
    return background.granted ? 'background' : 'foreground';
  }
  if (foreground.status === Location.PermissionStatus.UNDETERMINED)
    return 'undetermined';
  return foreground.canAskAgain ? 'denied' : 'blocked';
}

export const locationService: LocationService = {
  getPermission,

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
    return getPermission();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
    return getPermission();
  },

  watchPosition(listener) {
    let needsFirstFix = true;
    // A first fix can take many seconds, and the map need not wait for it.
    Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS }).then(
      (location) => location && needsFirstFix && listener(toFix(location)),
      () => undefined,
    );
    const unsubscribe = toUnsubscribe(
      Location.watchPositionAsync(
        {
          accuracy: Location.Accuracy.High,
          timeInterval: FIX_INTERVAL_MS,
          distanceInterval: 0,
        },
        (location) => {
          needsFirstFix = false;
          listener(toFix(location));
        },
      ),
    );
    return () => {
      needsFirstFix = false;
      unsubscribe();
    };
  },

  watchHeading: (listener) =>
    toUnsubscribe(
      Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        listener(dropNegative(trueHeading) ?? magHeading),
      ),
    ),

  async startRideUpdates({ title, body }) {
    await Location.startLocationUpdatesAsync(RIDE_TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.Fitness,
      timeInterval: FIX_INTERVAL_MS,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
    hasStartedUpdates = true;
  },

  async stopRideUpdates() {
    // Stopping a task that is not registered rejects.
    if (await Location.hasStartedLocationUpdatesAsync(RIDE_TASK_NAME))
      await Location.stopLocationUpdatesAsync(RIDE_TASK_NAME);
    hasStartedUpdates = false;
    finishPendingRun?.();
    finishPendingRun = null;
  },

  subscribeToRideFixes: rideFixes.subscribe,
};
