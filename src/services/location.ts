import type { Coordinate } from '@/api/types';

import type { Unsubscribe } from './subscription';

export interface Fix extends Coordinate {
  accuracyM: number;
  speedMps: number | null;
  courseDeg: number | null;
  timestampMs: number;
}

/** `denied` can be requested again; `blocked`, which includes an approximate position, needs the system settings. */
export type LocationPermission =
  'undetermined' | 'denied' | 'blocked' | 'foreground' | 'background';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
  /** Fixes for the map, while the app is in the foreground. */
  watchPosition(listener: (fix: Fix) => void): Unsubscribe;
  /** Compass heading, in degrees clockwise from true north. */
  watchHeading(listener: (headingDeg: number) => void): Unsubscribe;
  /** Starts one fix a second, also with the screen locked. Android shows `notification` meanwhile. */
  startRideUpdates(notification: {
    title: string;
    body: string;
  }): Promise<void>;
  stopRideUpdates(): Promise<void>;
  subscribeToRideFixes(listener: (fix: Fix) => void): Unsubscribe;
}
