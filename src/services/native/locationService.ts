import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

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
  // Android reports a fix without speed and course as 0 for both.
  const hasVelocity = coords.speed !== 0 || coords.heading !== 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: dropNegative(coords.accuracy) ?? UNKNOWN_ACCURACY_M,
    speedMps: hasVelocity ? dropNegative(coords.speed) : null,
    courseDeg: hasVelocity ? dropNegative(coords.heading) : null,
    timestampMs: timestamp,
  };
}

const rideFixes = createEmitter<Fix>();

// Defined at module level, because the system may start the app for this task alone, with no screen.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  RIDE_TASK_NAME,
  async ({ data, error }) => {
    // A failure means no fixes, which the ride shows as "Waiting for GPS".
    if (error) return;
    data.locations.map(toFix).forEach(rideFixes.emit);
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

  startRideUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(RIDE_TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.Fitness,
      timeInterval: FIX_INTERVAL_MS,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stopRideUpdates() {
    // Stopping a task that is not registered rejects.
    if (await Location.hasStartedLocationUpdatesAsync(RIDE_TASK_NAME))
      await Location.stopLocationUpdatesAsync(RIDE_TASK_NAME);
  },

  subscribeToRideFixes: rideFixes.subscribe,
};
