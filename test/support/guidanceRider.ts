import type { Coordinate, Hazard, Route } from '@/api/types';
import {
  applyFix,
  applyReroute,
  applyTime,
  createGuidance,
  type GuidancePlan,
} from '@/guidance/guidance';
import type {
  Cue,
  GuidanceState,
  GuidanceUpdate,
  Tracking,
} from '@/guidance/types';
import type { Fix } from '@/services/location';
import {
  measureBearingDeg,
  measureDistanceM,
  offsetCoordinate,
  toCoordinate,
} from '@/utils/geo';

import { buildRoute } from '../../dev/fixedData/buildRoute';
import { FIXED_ORIGIN } from '../../dev/fixedData/fixedLocations';
import { buildHazard } from './hazardFixtures';

/** `[eastM, northM]` from FIXED_ORIGIN. */
export type GridPoint = [number, number];

export const locateGridPoint = ([eastM, northM]: GridPoint): Coordinate =>
  offsetCoordinate(offsetCoordinate(FIXED_ORIGIN, northM, 0), eastM, 90);

export const buildGridRoute = (...points: GridPoint[]): Route =>
  buildRoute(points.map(locateGridPoint));

export const buildGridHazard = (
  point: GridPoint,
  fields: Partial<Hazard> = {},
): Hazard =>
  buildHazard({
    ...locateGridPoint(point),
    id: `hazard-${point.join('-')}`,
    ...fields,
  });

export function getEndLocation({ geometry }: Route) {
  const end = toCoordinate(geometry.coordinates.at(-1) ?? [0, 0]);
  return { ...end, name: 'Riverside Park', address: '' };
}

export type FixFields = Coordinate & Partial<Fix>;

/** Returns one fix a second on the straight line from `from`, exclusive, to `to`, inclusive. */
export function traceFixes(
  from: Coordinate,
  to: Coordinate,
  speedMps = 5,
): FixFields[] {
  const lengthM = measureDistanceM(from, to);
  const courseDeg = measureBearingDeg(from, to);
  return Array.from(
    { length: Math.ceil(lengthM / speedMps - 0.01) },
    (_, index) => ({
      ...offsetCoordinate(
        from,
        Math.min(lengthM, (index + 1) * speedMps),
        courseDeg,
      ),
      speedMps,
      courseDeg,
    }),
  );
}

/** Drives the pure guidance functions and collects their cues. */
export class GuidanceRider {
  state: GuidanceState;
  cues: Cue[] = [];
  nowMs = Date.now();
  isOnline = true;
  speedMps = 5;

  private position: Coordinate = FIXED_ORIGIN;

  /** The first fix is at `start`. */
  constructor(
    route: Route | null,
    {
      start = [0, 0],
      ...plan
    }: Partial<GuidancePlan> & { start?: GridPoint } = {},
  ) {
    const destination =
      plan.destination ?? getEndLocation(route ?? buildGridRoute([0, 1000]));
    this.state = createGuidance(
      { keepsLine: false, ...plan, route, destination },
      this.nowMs,
    );
    this.jumpTo(start);
  }

  get tracking(): Tracking {
    if (!this.state.tracking) throw new Error('The ride has no route');
    return this.state.tracking;
  }

  /** Emits one fix, a second after the last event, with no speed or course unless `fields` has them. */
  jumpTo(point: GridPoint, fields: Partial<Fix> = {}): void {
    this.emitFix({ ...locateGridPoint(point), ...fields });
  }

  repeatFix(count: number, point: GridPoint, fields: Partial<Fix> = {}): void {
    for (let index = 0; index < count; index += 1) this.jumpTo(point, fields);
  }

  rideThrough(...points: GridPoint[]): void {
    for (const point of points) {
      traceFixes(this.position, locateGridPoint(point), this.speedMps).forEach(
        (fix) => this.emitFix(fix),
      );
    }
  }

  advanceTime(durationMs: number): void {
    this.nowMs += durationMs;
    this.record(applyTime(this.state, this));
  }

  /** Answers the request with this index; the default is the latest. */
  answerRequest(route: Route | null, index = -1): void {
    const request = this.getCues('routeRequest').at(index);
    if (!request) throw new Error(`No route request with index ${index}`);
    this.record(applyReroute(this.state, request.requestedAtMs, route));
  }

  getCues<Type extends Cue['type']>(
    type: Type,
  ): Extract<Cue, { type: Type }>[] {
    return this.cues.filter(
      (cue): cue is Extract<Cue, { type: Type }> => cue.type === type,
    );
  }

  /** Returns each turn prompt as "maneuver stage". */
  getPrompts(): string[] {
    return this.getCues('turn').map(
      ({ step, stage }) => `${step.maneuver} ${stage}`,
    );
  }

  record({ state, cues }: GuidanceUpdate): void {
    this.state = state;
    this.cues.push(...cues);
  }

  private emitFix(fields: FixFields): void {
    this.nowMs += 1000;
    this.position = fields;
    const fix = {
      accuracyM: 5,
      speedMps: null,
      courseDeg: null,
      timestampMs: this.nowMs,
      ...fields,
    };
    this.record(applyFix(this.state, fix, this));
  }
}
