import type {
  Coordinate,
  Hazard,
  HazardCategory,
  NamedLocation,
  Route,
  RouteRequest,
  Step,
} from '@/api/types';
import type { BearingFrame, TurnStage } from '@/bell/frames';
import type { Fix } from '@/services/location';

export interface Motion {
  /** The latest fix that was not an outlier, whatever its accuracy. */
  fix: Fix | null;
  /** Consecutive discarded fixes that agree with each other. */
  outliers: Fix[];
  /** The GPS course while moving, and the compass heading while standing. */
  headingDeg: number | null;
  riddenDistanceM: number;
  /** Where `riddenDistanceM` last grew. */
  odometerAnchor: Fix | null;
}

export interface RouteHazard {
  hazard: Hazard;
  offsetM: number;
}

/** `joining` lasts until the rider first reaches the line. */
export type TrackingStatus = 'joining' | 'onRoute' | 'wrongWay' | 'offRoute';

/** The rider's progress on one route. A reroute replaces it. */
export interface Tracking {
  route: Route;
  /** True for a saved route: a rider who leaves it is led back to it, not to its end. */
  keepsLine: boolean;
  /** The length of the leading part of `route` that only leads to the saved line. */
  approachLengthM: number;
  /** Where the rider was when `route` was requested, if it is a reroute. */
  requestOrigin: Coordinate | null;
  status: TrackingStatus;
  offsetM: number;
  /** The furthest offset in the direction of travel: the greatest, or the least while `wrongWay`. */
  peakOffsetM: number;
  matchedAtMs: number;
  /** How far `offsetM` moved on the latest fix. */
  offsetDeltaM: number;
  offRouteFixCount: number;
  reversedFixCount: number;
  /** The offset that a rider who is not on the line is led to; null leads to the destination. */
  rejoinOffsetM: number | null;
  /** The next manoeuvre, and the last prompt that was sent for it. */
  stepIndex: number;
  promptedStage: TurnStage | null;
  promptedAtMs: number;
  /** Ordered by offset. */
  hazards: RouteHazard[];
}

export interface PendingReroute {
  requestedAtMs: number;
  origin: Coordinate;
  rejoinOffsetM: number | null;
}

export interface GuidanceState {
  destination: NamedLocation;
  /** Null on a ride by compass. */
  tracking: Tracking | null;
  motion: Motion;
  /** When the last fix that was accurate enough to guide by was received. */
  locatedAtMs: number | null;
  isWaitingForGps: boolean;
  hasArrived: boolean;
  sentBearing: { frame: BearingFrame; sentAtMs: number } | null;
  pendingReroute: PendingReroute | null;
  rerouteRequestedAtMs: number | null;
  hasRerouteFailed: boolean;
  rerouteCount: number;
  /** True from a U-turn cue until the rider follows a route again. */
  hasDemandedUTurn: boolean;
  warnedHazardIds: string[];
}

export interface TurnCue {
  type: 'turn';
  stage: TurnStage;
  distanceM: number;
  step: Step;
  /** The travel mode that leads to `step`. */
  previousTravelMode: Step['travelMode'];
  /** The following step, when it is too close for prompts of its own. */
  thenStep: Step | null;
}

export type Cue =
  | TurnCue
  | BearingFrame
  | { type: 'depart'; step: Step; bearingDeg: number; turn: TurnCue | null }
  | {
      type: 'followCompass';
      bearingDeg: number;
      distanceM: number;
      isToRoute: boolean;
    }
  | { type: 'wrongWay' }
  | { type: 'offRoute' }
  | { type: 'rejoined' }
  | { type: 'hazardAhead'; category: HazardCategory; distanceM: number }
  | { type: 'gpsLost' }
  | { type: 'arrival' }
  /** `requestedAtMs` identifies the request in `applyReroute`. */
  | { type: 'routeRequest'; request: RouteRequest; requestedAtMs: number };

export interface GuidanceUpdate {
  state: GuidanceState;
  cues: Cue[];
}

/** What guidance needs to know of the world besides fixes. */
export interface Conditions {
  nowMs: number;
  isOnline: boolean;
}
