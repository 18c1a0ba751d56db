import type { HazardCategory, Maneuver } from '@/api/types';

/** The LEDs of the bell's light ring. */
export const LED_COUNT = 12;

/** `far` is the 150 m prompt, `near` the 50 m prompt, and `now` the prompt at the turn. */
export type TurnStage = 'far' | 'near' | 'now';

export interface TurnFrame {
  type: 'turn';
  maneuver: Maneuver;
  stage: TurnStage;
  distanceM: number;
  roundaboutExit: number | null;
}

export interface BearingFrame {
  type: 'bearing';
  /** Direction of the destination, clockwise from true north. */
  bearingDeg: number;
  /** The same direction, clockwise from the rider's heading; null when the heading is unknown. */
  relativeDeg: number | null;
}

/** A frame that the phone writes to the bell. */
export type CommandFrame =
  | TurnFrame
  | BearingFrame
  | { type: 'reroute' }
  | { type: 'hazardAhead'; category: HazardCategory; distanceM: number }
  | { type: 'arrival' }
  | { type: 'rideEnd' }
  | { type: 'settings'; brightness: number; volume: number }
  | { type: 'testLight' }
  | { type: 'testSound' };

/** The frame that the bell notifies when the rider rings it. */
export interface DingFrame {
  type: 'ding';
  sequence: number;
}

export type Frame = CommandFrame | DingFrame;
