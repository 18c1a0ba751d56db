import fc from 'fast-check';

import type { Position } from '@/api/types';
import { measureDistanceM, toCoordinate } from '@/utils/geo';

import { tracePositions } from '../../test/support/routeFixtures';
import { deriveRoute } from './deriveRoute';

const listTurns = async (positions: Position[]) =>
  (await deriveRoute(positions)).steps
    .slice(1, -1)
    .map(({ maneuver }) => maneuver);

test.each([
  [20, []],
  [45, ['slightRight']],
  [-45, ['slightLeft']],
  [90, ['turnRight']],
  [-90, ['turnLeft']],
  [180, ['uTurn']],
])('a corner of %d degrees gives %j', async (turnDeg, expected) => {
  expect(
    await listTurns(
      tracePositions([
        [300, 0],
        [300, turnDeg],
      ]),
    ),
  ).toEqual(expected);
});

test('a rounded corner is one turn', async () => {
  const positions = tracePositions([
    [300, 0],
    [10, 30],
    [10, 60],
    [300, 90],
  ]);
  expect(await listTurns(positions)).toEqual(['turnRight']);
});

test('a long bend has no turn', async () => {
  const positions = tracePositions(
    Array.from({ length: 19 }, (_, index) => [30, index * 5]),
  );
  expect(await listTurns(positions)).toEqual([]);
});

test('a crossing that is offset by 5 m has no turn', async () => {
  expect(
    await listTurns(
      tracePositions([
        [300, 0],
        [5, 90],
        [300, 0],
      ]),
    ),
  ).toEqual([]);
});

test('a loop arrives at its last point, after all of its turns', async () => {
  const positions = tracePositions([
    [500, 0],
    [500, 90],
    [500, 180],
    [500, 270],
  ]);
  expect(
    (await deriveRoute(positions)).steps.map((step) => [
      step.maneuver,
      step.geometryIndex,
    ]),
  ).toEqual([
    ['depart', 0],
    ['turnRight', 1],
    ['turnRight', 2],
    ['turnRight', 3],
    ['arrive', 4],
  ]);
});

describe('for any line', () => {
  const lines = fc
    .array(
      fc.tuple(
        fc.integer({ min: 5, max: 400 }),
        fc.integer({ min: 0, max: 359 }),
      ),
      { minLength: 1, maxLength: 30 },
    )
    .map((legs) => tracePositions(legs));

  test('the distances of the steps add up to the route', async () => {
    await fc.assert(
      fc.asyncProperty(lines, async (positions) => {
        const { steps, distanceM } = await deriveRoute(positions);
        expect(steps.reduce((total, step) => total + step.distanceM, 0)).toBe(
          distanceM,
        );
      }),
    );
  });

  test('each step lies on the point that it indexes', async () => {
    await fc.assert(
      fc.asyncProperty(lines, async (positions) => {
        const { steps, geometry } = await deriveRoute(positions);
        for (const step of steps) {
          const point = toCoordinate(geometry.coordinates[step.geometryIndex]!);
          expect(measureDistanceM(step, point)).toBeCloseTo(0);
        }
      }),
    );
  });
});
