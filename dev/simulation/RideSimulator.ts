import type { Coordinate, Route } from '@/api/types';
import {
  measureBearingDeg,
  measureDistanceM,
  offsetCoordinate,
  toCoordinate,
} from '@/utils/geo';

import type { FakeLocation } from '../../test/fakes/fakeLocation';

const MISSED_TURN_DETOUR_M = 160;
const JOIN_TOLERANCE_M = 30;

interface Waypoint extends Coordinate {
  isTurn: boolean;
}

/** Moves a simulated rider along a route, and emits one fix per simulated second. */
export class RideSimulator {
  speedKmh = 18;
  /** Simulated seconds per real second. */
  timeScale = 1;
  noiseM = 0;
  isPaused = false;
  hasGpsSignal = true;
  position: Coordinate | null = null;

  private waypoints: Waypoint[] = [];
  private courseDeg = 0;

  constructor(private readonly location: FakeLocation) {}

  configure(
    options: Partial<
      Pick<
        RideSimulator,
        'speedKmh' | 'timeScale' | 'noiseM' | 'isPaused' | 'hasGpsSignal'
      >
    >,
  ): void {
    Object.assign(this, options);
  }

  start(): void {
    this.advanceOneSecond();
    setTimeout(
      () => this.start(),
      1000 / (this.isMoving() ? this.timeScale : 1),
    );
  }

  moveTo(position: Coordinate): void {
    this.position = position;
    this.emitFix(0);
  }

  /** Joins `route` at its first point near the rider, so that a loop is ridden whole. */
  followRoute(route: Route): void {
    const turnIndexes = new Set(
      route.steps
        .filter(({ maneuver }) => maneuver.startsWith('turn'))
        .map((step) => step.geometryIndex),
    );
    const points = route.geometry.coordinates.map((position, index) => ({
      ...toCoordinate(position),
      isTurn: turnIndexes.has(index),
    }));
    const distancesM = points.map((point) =>
      measureDistanceM(this.position ?? point, point),
    );
    const nearestM = Math.min(...distancesM);
    this.waypoints = points.slice(
      distancesM.findIndex(
        (distanceM) => distanceM <= nearestM + JOIN_TOLERANCE_M,
      ),
    );
  }

  rideStraightTo(destination: Coordinate): void {
    this.waypoints = [
      { lat: destination.lat, lon: destination.lon, isTurn: false },
    ];
  }

  stopRiding(): void {
    this.waypoints = [];
  }

  /** Rides straight on at the next turn, and comes back to it unless a new route arrives. */
  missNextTurn(): void {
    const turnIndex = this.waypoints.findIndex(({ isTurn }) => isTurn);
    const turn = this.waypoints[turnIndex];
    const previous = this.waypoints[turnIndex - 1] ?? this.position;
    if (!turn || !previous) return;
    const detourEnd = offsetCoordinate(
      turn,
      MISSED_TURN_DETOUR_M,
      measureBearingDeg(previous, turn),
    );
    this.waypoints.splice(
      turnIndex,
      0,
      { ...turn, isTurn: false },
      { ...detourEnd, isTurn: false },
    );
  }

  isMoving(): boolean {
    return !this.isPaused && this.waypoints.length > 0;
  }

  advanceOneSecond(): void {
    const speedMps = this.isMoving() ? this.speedKmh / 3.6 : 0;
    let remainingM = speedMps;
    while (remainingM > 0 && this.position && this.waypoints[0]) {
      const { lat, lon } = this.waypoints[0];
      const legM = measureDistanceM(this.position, { lat, lon });
      if (legM > 0)
        this.courseDeg = measureBearingDeg(this.position, { lat, lon });
      if (legM <= remainingM) {
        this.position = { lat, lon };
        this.waypoints.shift();
      } else {
        this.position = offsetCoordinate(
          this.position,
          remainingM,
          this.courseDeg,
        );
      }
      remainingM -= legM;
    }
    this.emitFix(speedMps);
  }

  private emitFix(speedMps: number): void {
    if (!this.position || !this.hasGpsSignal) return;
    this.location.emitHeading(this.courseDeg);
    this.location.emitFix({
      ...offsetCoordinate(
        this.position,
        this.noiseM * Math.random(),
        360 * Math.random(),
      ),
      accuracyM: Math.max(5, this.noiseM),
      speedMps,
      courseDeg: speedMps > 0 ? this.courseDeg : null,
    });
  }
}
