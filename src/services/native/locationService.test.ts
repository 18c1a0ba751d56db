import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { locationService } from './locationService';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');

const location = jest.mocked(Location);
const [taskName, runTask] =
  jest.mocked(TaskManager.defineTask).mock.calls[0] ?? [];

const createLocation = (
  coords: Partial<Location.LocationObjectCoords> = {},
): Location.LocationObject => ({
  timestamp: 1000,
  coords: {
    latitude: 52,
    longitude: 5,
    altitude: 0,
    altitudeAccuracy: 1,
    accuracy: 4,
    speed: 5,
    heading: 90,
    ...coords,
  },
});

async function deliverToTask(locations: Location.LocationObject[] | null) {
  const listener = jest.fn();
  const unsubscribe = locationService.subscribeToRideFixes(listener);
  await runTask?.({
    data: locations && { locations },
    error: locations ? null : { code: 0, message: 'Location unknown' },
    executionInfo: { eventId: '1', taskName: taskName ?? '' },
  });
  unsubscribe();
  return listener.mock.calls.map(([fix]) => fix);
}

function createPermission(
  status: Location.PermissionStatus,
  canAskAgain = true,
) {
  return {
    status,
    canAskAgain,
    granted: status === 'granted',
    expires: 'never' as const,
  };
}

beforeEach(() => jest.resetAllMocks());

describe('the ride task', () => {
  it('starts with the options that keep fixes coming while the screen is locked', async () => {
    await locationService.startRideUpdates({ title: 'Title', body: 'Body' });
    expect(location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({
        timeInterval: 1000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: {
          notificationTitle: 'Title',
          notificationBody: 'Body',
        },
      }),
    );
  });

  it('delivers each fix of a batch', async () => {
    expect(
      await deliverToTask([createLocation(), createLocation({ latitude: 53 })]),
    ).toEqual([
      {
        lat: 52,
        lon: 5,
        accuracyM: 4,
        speedMps: 5,
        courseDeg: 90,
        timestampMs: 1000,
      },
      expect.objectContaining({ lat: 53 }),
    ]);
  });

  it.each([
    { platform: 'iOS', value: -1 },
    { platform: 'Android', value: 0 },
  ])(
    'reads the unknown speed and course of $platform as null',
    async ({ value }) => {
      expect(
        await deliverToTask([createLocation({ speed: value, heading: value })]),
      ).toMatchObject([{ speedMps: null, courseDeg: null }]);
    },
  );

  it('does not read a missing Android course as north', async () => {
    expect(
      await deliverToTask([createLocation({ speed: 5, heading: 0 })]),
    ).toMatchObject([{ speedMps: 5, courseDeg: null }]);
  });

  it('delivers nothing for an error', async () => {
    expect(await deliverToTask(null)).toEqual([]);
  });

  it.each([true, false])(
    'is stopped only when it has started (%s)',
    async (hasStarted) => {
      location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
      await locationService.stopRideUpdates();
      expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(
        Number(hasStarted),
      );
    },
  );
});

describe('on Android, a task run', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await locationService.stopRideUpdates();
  });
  afterEach(() => jest.restoreAllMocks());

  it('stays pending in a headless app until the updates stop', async () => {
    const onFinish = jest.fn();
    void deliverToTask([createLocation()]).then(onFinish);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(onFinish).not.toHaveBeenCalled();

    await locationService.stopRideUpdates();
    await jest.advanceTimersByTimeAsync(0);
    expect(onFinish).toHaveBeenCalled();
  });

  it('finishes at once when the app has started the updates', async () => {
    await locationService.startRideUpdates({ title: 'Title', body: 'Body' });
    expect(await deliverToTask([createLocation()])).toHaveLength(1);
  });
});

const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;

it.each([
  [
    createPermission(UNDETERMINED),
    createPermission(UNDETERMINED),
    'undetermined',
  ],
  [createPermission(DENIED), createPermission(DENIED), 'denied'],
  [createPermission(DENIED, false), createPermission(DENIED), 'blocked'],
  [createPermission(GRANTED), createPermission(DENIED), 'foreground'],
  [createPermission(GRANTED), createPermission(GRANTED), 'background'],
])('reads permission case %#', async (foreground, background, expected) => {
  location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  location.getBackgroundPermissionsAsync.mockResolvedValue(background);
  expect(await locationService.getPermission()).toBe(expected);
});

it.each<Partial<Location.LocationPermissionResponse>>([
  { ios: { scope: 'whenInUse', accuracy: 'reduced' } },
  { android: { accuracy: 'coarse' } },
])('reads an approximate position as blocked: %j', async (details) => {
  location.getForegroundPermissionsAsync.mockResolvedValue({
    ...createPermission(GRANTED),
    ...details,
  });
  expect(await locationService.getPermission()).toBe('blocked');
});

describe('watches', () => {
  it('start with the last known position', async () => {
    const listener = jest.fn();
    location.getLastKnownPositionAsync.mockResolvedValue(createLocation());
    location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    locationService.watchPosition(listener);
    await jest.advanceTimersByTimeAsync(0);
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ lat: 52 }));
  });

  it('are removed when unsubscribed before they have started', async () => {
    const remove = jest.fn();
    location.watchHeadingAsync.mockResolvedValue({ remove });
    locationService.watchHeading(jest.fn())();
    await jest.advanceTimersByTimeAsync(0);
    expect(remove).toHaveBeenCalled();
  });

  it('use the magnetic heading until the true one is known', () => {
    const listener = jest.fn();
    location.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
    locationService.watchHeading(listener);
    location.watchHeadingAsync.mock.calls[0]?.[0]({
      trueHeading: -1,
      magHeading: 40,
      accuracy: 3,
    });
    expect(listener).toHaveBeenCalledWith(40);
  });
});
