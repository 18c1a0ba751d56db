// Seeded routes and noisy fixes, and a replay that counts guidance faults. Tests and the benchmark share them.
import type { Coordinate, Route } from '@/api/types';
import { applyFix, createGuidance } from '@/guidance/guidance';
import {
  getRouteLine,
  locateOffset,
  measureLineBearingDeg,
} from '@/guidance/routeLine';
import type { Fix } from '@/services/location';
import { offsetCoordinate, toPosition } from '@/utils/geo';

import { buildRoute } from '../../dev/fixedData/buildRoute';

const VERTEX_SPACING_M = 20;
/** The correlation of a drifting error from one second to the next. */
const DRIFT_CORRELATION = 0.9;

/** Returns numbers in [min, max). */
export type Random = (min: number, max: number) => number;

export function createRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 0x9e3779b1) >>> 0;
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + ((max - min) * state) / 2 ** 32;
  };
}

const drawGaussian = (random: Random): number =>
  Math.sqrt(-2 * Math.log(1 - random(0, 1))) * Math.cos(random(0, 2 * Math.PI));

/** Generates a route anywhere on earth, with legs of 15 to 500 m and a vertex about every 20 m. */
export function generateRoute(random: Random, lengthM: number): Route {
  let corner: Coordinate = { lat: random(-60, 60), lon: random(-170, 170) };
  let bearingDeg = random(0, 360);
  const corners = [corner];
  const cornerIndexes = [0];
  const coordinates = [toPosition(corner)];
  // Turning back towards the first bearing keeps the route from curling up on its own end.
  let deviationDeg = 0;
  for (let builtM = 0; builtM < lengthM;) {
    const isShort = builtM > 0 && builtM < lengthM - 100 && random(0, 1) < 0.2;
    const legM = isShort ? random(15, 50) : random(60, 500);
    const vertexCount = Math.ceil(legM / VERTEX_SPACING_M);
    const start = corner;
    for (let index = 1; index <= vertexCount; index += 1) {
      corner = offsetCoordinate(
        start,
        (legM * index) / vertexCount,
        bearingDeg,
      );
      coordinates.push(toPosition(corner));
    }
    corners.push(corner);
    cornerIndexes.push(coordinates.length - 1);
    builtM += legM;
    const turnDeg = random(40, 120) * (deviationDeg > random(-60, 60) ? -1 : 1);
    deviationDeg += turnDeg;
    bearingDeg += turnDeg;
  }
  const route = buildRoute(corners);
  return {
    ...route,
    geometry: { type: 'LineString', coordinates },
    steps: route.steps.map((step, index) => ({
      ...step,
      geometryIndex: cornerIndexes[index] ?? 0,
    })),
    sections: [],
  };
}

export interface SimulatedFix extends Fix {
  /** Where the rider really is. Unknown for a recorded ride. */
  trueOffsetM?: number;
}

export interface RideConditions {
  speedMps: number;
  /** The standard deviation of the position error on each axis. */
  noiseM: number;
  /** The share of the error's variance that drifts instead of changing with every fix. */
  driftShare: number;
  hasVelocity: boolean;
}

/** Rides `route` with one fix a second and occasional stops, and stands at its end for a moment. */
export function simulateFixes(
  route: Route,
  { speedMps, noiseM, driftShare, hasVelocity }: RideConditions,
  random: Random,
): SimulatedFix[] {
  const line = getRouteLine(route);
  const createErrorAxis = () => {
    let drift = drawGaussian(random);
    return (): number => {
      drift =
        DRIFT_CORRELATION * drift +
        Math.sqrt(1 - DRIFT_CORRELATION ** 2) * drawGaussian(random);
      const jitter = Math.sqrt(1 - driftShare) * drawGaussian(random);
      return noiseM * (Math.sqrt(driftShare) * drift + jitter);
    };
  };
  const [drawNorthM, drawEastM] = [createErrorAxis(), createErrorAxis()];

  const offsetsM: number[] = [];
  for (let offsetM = 0; offsetM < line.lengthM; offsetM += speedMps) {
    const stopS = random(0, 1) < 0.004 ? Math.floor(random(5, 40)) : 0;
    offsetsM.push(...Array<number>(1 + stopS).fill(offsetM));
  }
  offsetsM.push(...Array<number>(10).fill(line.lengthM));

  return offsetsM.map((offsetM, index) => {
    const trueSpeedMps = offsetM - (offsetsM[index - 1] ?? offsetM);
    const trueCourseDeg = measureLineBearingDeg(line, {
      fromM: offsetM - speedMps,
      toM: offsetM,
    });
    const position = locateOffset(line, offsetM);
    return {
      ...offsetCoordinate(
        offsetCoordinate(position, drawNorthM(), 0),
        drawEastM(),
        90,
      ),
      // Phones report the radius that holds 68% of fixes.
      accuracyM: Math.max(3, 1.5 * noiseM),
      speedMps: hasVelocity
        ? Math.max(0, trueSpeedMps + 0.3 * drawGaussian(random))
        : null,
      courseDeg: hasVelocity
        ? (trueCourseDeg + 10 * drawGaussian(random) + 360) % 360
        : null,
      timestampMs: index * 1000,
      trueOffsetM: offsetM,
    };
  });
}

export interface ReplayCounts {
  fixCount: number;
  turnCount: number;
  /** Turns still ahead when the line came within the arrival distance of its end. */
  unreachedTurnCount: number;
  missedCueCount: number;
  repeatedCueCount: number;
  /** At-turn cues that came after the rider's true position had passed the junction. */
  lateCueCount: number;
  rerouteCount: number;
  wrongWayCount: number;
  arrivalCount: number;
}

/** Replays `fixes`, all of which follow `route`. */
export function replayRide(
  route: Route,
  fixes: SimulatedFix[],
  keepsLine = false,
): ReplayCounts {
  const line = getRouteLine(route);
  const end = locateOffset(line, line.lengthM);
  const destination = { ...end, name: 'End', address: '' };
  let state = createGuidance({ destination, route, keepsLine }, 0);
  const cueCounts = route.steps.map(() => 0);
  const counts = { lateCueCount: 0, rerouteCount: 0, wrongWayCount: 0 };

  for (const fix of fixes) {
    const update = applyFix(state, fix, {
      nowMs: fix.timestampMs,
      isOnline: true,
    });
    state = update.state;
    for (const cue of update.cues) {
      if (cue.type === 'offRoute') counts.rerouteCount += 1;
      if (cue.type === 'wrongWay') counts.wrongWayCount += 1;
      if (cue.type !== 'turn' || cue.stage !== 'now') continue;
      const index = route.steps.indexOf(cue.step);
      cueCounts[index] = (cueCounts[index] ?? 0) + 1;
      if ((fix.trueOffsetM ?? 0) > (line.stepOffsetsM[index] ?? 0))
        counts.lateCueCount += 1;
    }
  }

  const arrivalOffsetM = state.hasArrived ? state.tracking?.offsetM : undefined;
  const turns = cueCounts
    .map((cueCount, index) => ({
      cueCount,
      offsetM: line.stepOffsetsM[index] ?? 0,
    }))
    .filter(({ offsetM }) => offsetM > 0 && offsetM < line.lengthM);
  const turnCueCounts = turns
    .filter(
      ({ offsetM, cueCount }) =>
        cueCount > 0 || offsetM < (arrivalOffsetM ?? Infinity),
    )
    .map(({ cueCount }) => cueCount);
  return {
    fixCount: fixes.length,
    turnCount: turnCueCounts.length,
    unreachedTurnCount: turns.length - turnCueCounts.length,
    missedCueCount: turnCueCounts.filter((count) => count === 0).length,
    repeatedCueCount: turnCueCounts.filter((count) => count > 1).length,
    ...counts,
    arrivalCount: Number(state.hasArrived),
  };
}
