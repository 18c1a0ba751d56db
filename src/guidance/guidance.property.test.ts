import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import fc from 'fast-check';

import {
  measureDistanceM,
  offsetCoordinate,
  toCoordinate,
  toPosition,
} from '@/utils/geo';

import { buildRoute } from '../../dev/fixedData/buildRoute';
import {
  createRandom,
  generateRoute,
  replayRide,
  simulateFixes,
} from '../../test/support/simulatedRides';
import { findProjections, getRouteLine, locateOffset } from './routeLine';
import { spliceRoute } from './spliceRoute';

const seeds = fc.nat();
const fractions = fc.double({ min: 0.01, max: 0.99, noNaN: true });

it('cues every turn once and arrives, with 5 to 15 m of noise', () => {
  fc.assert(
    fc.property(seeds, (seed) => {
      const random = createRandom(seed);
      const route = generateRoute(random, 2000);
      const conditions = {
        speedMps: random(3.5, 8.5),
        noiseM: random(5, 15) * Math.SQRT1_2,
        driftShare: 0.5,
        hasVelocity: true,
      };
      expect(
        replayRide(route, simulateFixes(route, conditions, random)),
      ).toMatchObject({
        missedCueCount: 0,
        repeatedCueCount: 0,
        rerouteCount: 0,
        wrongWayCount: 0,
        arrivalCount: 1,
      });
    }),
    { numRuns: 40 },
  );
});

it('gives no false U-turn among close corners, from fixes without a course', () => {
  // This route has three corners within 50 m, and these fixes drift across them.
  const route = generateRoute(createRandom(18), 5000);
  const random = createRandom(218);
  const conditions = {
    speedMps: random(3.5, 8.5),
    noiseM: random(5, 15) * Math.SQRT1_2,
    driftShare: 0.5,
    hasVelocity: false,
  };
  expect(
    replayRide(route, simulateFixes(route, conditions, random)).wrongWayCount,
  ).toBe(0);
});

it('finds the same nearest distance as a scan of the whole line', () => {
  fc.assert(
    fc.property(seeds, fractions, (seed, fraction) => {
      const random = createRandom(seed);
      const route = generateRoute(random, 2000);
      const line = getRouteLine(route);
      const point = offsetCoordinate(
        locateOffset(line, fraction * line.lengthM),
        random(0, 39),
        random(0, 360),
      );
      const expected = nearestPointOnLine(route.geometry, toPosition(point), {
        units: 'meters',
      });
      const distancesM = findProjections(line, point, 40).map(
        ({ distanceM }) => distanceM,
      );
      expect(Math.min(...distancesM)).toBeCloseTo(
        expected.properties.pointDistance,
        0,
      );
    }),
    { numRuns: 50 },
  );
});

it('splices a route whose steps lie on its line and whose length adds up', () => {
  fc.assert(
    fc.property(seeds, fractions, (seed, fraction) => {
      const route = generateRoute(createRandom(seed), 2000);
      const line = getRouteLine(route);
      const join = locateOffset(line, fraction * line.lengthM);
      const approach = buildRoute([
        offsetCoordinate(join, 100, seed % 360),
        join,
      ]);
      const spliced = spliceRoute(approach, route, fraction * line.lengthM);

      expect(getRouteLine(spliced).lengthM).toBeCloseTo(
        100 + (1 - fraction) * line.lengthM,
        0,
      );
      for (const step of spliced.steps) {
        const vertex = spliced.geometry.coordinates[step.geometryIndex] ?? [
          0, 0,
        ];
        expect(measureDistanceM(step, toCoordinate(vertex))).toBeLessThan(0.1);
      }
    }),
    { numRuns: 50 },
  );
});

it('guides across the antimeridian', () => {
  const route = buildRoute([
    { lat: -16.8, lon: 179.997 },
    { lat: -16.8, lon: -179.997 },
    { lat: -16.795, lon: -179.997 },
  ]);
  const fixes = simulateFixes(
    route,
    { speedMps: 5, noiseM: 3, driftShare: 0, hasVelocity: true },
    createRandom(1),
  );
  expect(replayRide(route, fixes)).toMatchObject({
    turnCount: 1,
    missedCueCount: 0,
    rerouteCount: 0,
    arrivalCount: 1,
  });
});
