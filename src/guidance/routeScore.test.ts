import type { Hazard } from '@/api/types';
import { offsetCoordinate } from '@/utils/geo';

import { buildRoute } from '../../dev/fixedData/buildRoute';
import { DAY_MS } from '../../test/support/durations';
import {
  computeRouteScore,
  filterRouteHazards,
  rankRoutes,
} from './routeScore';

const START = { lat: 52, lon: 5 };
const POINTS = [START, offsetCoordinate(START, 1000, 0)];

function createHazard(distanceFromLineM: number, ageMs = 0): Hazard {
  return {
    id: 'hazard',
    category: 'pothole',
    note: null,
    createdAt: new Date(Date.now() - ageMs).toISOString(),
    ...offsetCoordinate(offsetCoordinate(START, 500, 0), distanceFromLineM, 90),
  };
}

const countHazards = (hazard: Hazard) =>
  filterRouteHazards(buildRoute(POINTS, { hazards: [hazard] }), Date.now())
    .length;

test('the score weighs duration, hazards and cycle share', () => {
  expect(
    computeRouteScore({ durationS: 1000, hazardCount: 2, cycleSharePct: 50 }),
  ).toBeCloseTo(1210);
});

test.each([
  [24.9, 1],
  [25.1, 0],
])('a hazard %d m from the line counts %d times', (distanceM, expected) => {
  expect(countHazards(createHazard(distanceM))).toBe(expected);
});

test.each([
  [90 * DAY_MS - 1, 1],
  [90 * DAY_MS, 0],
])('a hazard aged %d ms counts %d times', (ageMs, expected) => {
  expect(countHazards(createHazard(0, ageMs))).toBe(expected);
});

test('a hazard ranks a route below a slightly slower one', () => {
  const hazardous = buildRoute(POINTS, {
    durationS: 100,
    hazards: [createHazard(0)],
  });
  const slower = buildRoute(POINTS, { durationS: 104 });

  expect(rankRoutes([hazardous, slower], Date.now())).toMatchObject([
    { index: 0, durationS: 104, hazardCount: 0 },
    { index: 1, durationS: 100, hazardCount: 1 },
  ]);
});
