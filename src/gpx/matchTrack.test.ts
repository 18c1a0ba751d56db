import type { BoundingBox, LineString, Route } from '@/api/types';
import { measureDistanceM, toCoordinate, toPosition } from '@/utils/geo';
import { measureWayTypes } from '@/utils/wayTypeLengths';

import {
  locateGridPoint,
  type GridPoint,
} from '../../test/support/guidanceRider';
import { createHttpError } from '../../test/support/httpErrors';
import { deriveRoute } from './deriveRoute';
import { matchTrack, MAX_MATCH_REQUEST_COUNT } from './matchTrack';

const locatePosition = (point: GridPoint) => toPosition(locateGridPoint(point));

const buildTrack = (...points: GridPoint[]) =>
  deriveRoute(points.map(locatePosition));

/** A region between two distances north of the origin. */
const buildBox = (southM: number, northM: number): BoundingBox => [
  ...locatePosition([-5000, southM]),
  ...locatePosition([5000, northM]),
];

/** Northward, with a right and a left turn at 1 km and again at 5 km. */
let zigzagTrack: Route;

beforeAll(async () => {
  zigzagTrack = await buildTrack(
    [0, 0],
    [0, 1000],
    [500, 1000],
    [500, 5000],
    [1000, 5000],
    [1000, 6000],
  );
});

async function buildMatch({ coordinates }: LineString): Promise<Route> {
  const route = await deriveRoute(coordinates);
  return {
    ...route,
    cycleSharePct: 100,
    steps: route.steps.map((step) => ({ ...step, streetName: 'Mill Lane' })),
    sections: [
      { startIndex: 0, endIndex: coordinates.length - 1, wayType: 'cycleway' },
    ],
  };
}

/** Like the server, it refuses the whole of a line that has any stretch without ways. */
function createRouting(hasWays = (_geometry: LineString) => true) {
  return {
    planRoutes: jest.fn(),
    matchTrack: jest.fn(async (geometry: LineString) => {
      if (!hasWays(geometry)) throw createHttpError(422, 'no_route');
      return [await buildMatch(geometry)];
    }),
  };
}

const listTurns = ({ steps }: Route) =>
  steps
    .slice(1, -1)
    .map(({ maneuver, streetName }) => `${maneuver} ${streetName}`.trim());

test('a track outside every region is not sent', async () => {
  const routing = createRouting();
  expect(await matchTrack(routing, zigzagTrack, [buildBox(7000, 9000)])).toBe(
    zigzagTrack,
  );
  expect(routing.matchTrack).not.toHaveBeenCalled();
});

test('a track inside overlapping regions is sent once, whole', async () => {
  const routing = createRouting();
  await matchTrack(routing, zigzagTrack, [
    buildBox(-100, 3000),
    buildBox(-100, 9000),
  ]);
  expect(routing.matchTrack.mock.calls).toEqual([[zigzagTrack.geometry]]);
});

test.each([
  [
    'leaves a region',
    [buildBox(-100, 3000)],
    ['turnRight Mill Lane', 'turnLeft Mill Lane', 'turnRight', 'turnLeft'],
  ],
  [
    'enters a region',
    [buildBox(3000, 9000)],
    ['turnRight', 'turnLeft', 'turnRight Mill Lane', 'turnLeft Mill Lane'],
  ],
  [
    'crosses two regions',
    [buildBox(-100, 3000), buildBox(3000, 9000)],
    [
      'turnRight Mill Lane',
      'turnLeft Mill Lane',
      'turnRight Mill Lane',
      'turnLeft Mill Lane',
    ],
  ],
])(
  'a track that %s has street names where it is covered',
  async (_description, boxes, expected) => {
    expect(
      listTurns(await matchTrack(createRouting(), zigzagTrack, boxes)),
    ).toEqual(expected);
  },
);

test("a track that leaves a region's ways within its box has street names up to there", async () => {
  const maxLat = locateGridPoint([0, 2000]).lat;
  const routing = createRouting(({ coordinates }) =>
    coordinates.every(([, lat]) => lat < maxLat),
  );
  const route = await matchTrack(routing, zigzagTrack, [buildBox(-100, 9000)]);
  expect(listTurns(route)).toEqual([
    'turnRight Mill Lane',
    'turnLeft Mill Lane',
    'turnRight',
    'turnLeft',
  ]);
});

test('a turn that a match leaves out at its end is derived', async () => {
  const routing = createRouting();
  const { geometry } = await buildTrack([0, 0], [0, 1000], [400, 1000]);
  routing.matchTrack.mockResolvedValue([await buildMatch(geometry)]);
  const route = await matchTrack(routing, zigzagTrack, [buildBox(-100, 1150)]);
  expect(listTurns(route)).toEqual([
    'turnRight Mill Lane',
    'turnLeft',
    'turnRight',
    'turnLeft',
  ]);
});

test('a track that matches nowhere takes a bounded number of requests', async () => {
  const routing = createRouting(() => false);
  const track = await buildTrack([0, 0], [0, 90_000]);
  expect(await matchTrack(routing, track, [buildBox(-100, 99_000)])).toBe(
    track,
  );
  expect(routing.matchTrack).toHaveBeenCalledTimes(MAX_MATCH_REQUEST_COUNT);
});

test('a very long track is sent in pieces', async () => {
  const routing = createRouting();
  await matchTrack(routing, await buildTrack([0, 0], [0, 300_000]), [
    buildBox(-100, 310_000),
  ]);
  expect(routing.matchTrack).toHaveBeenCalledTimes(2);
});

describe('a partly matched route', () => {
  const matchFirstHalf = () =>
    matchTrack(createRouting(), zigzagTrack, [buildBox(-100, 3050)]);

  test('has steps that add up to the length of the track', async () => {
    const { steps } = await matchFirstHalf();
    expect(steps.reduce((sumM, step) => sumM + step.distanceM, 0)).toBe(
      zigzagTrack.distanceM,
    );
  });

  test('has each step at its vertex', async () => {
    const { steps, geometry } = await matchFirstHalf();
    for (const step of steps) {
      const vertex = toCoordinate(geometry.coordinates[step.geometryIndex]!);
      expect(measureDistanceM(step, vertex)).toBeLessThan(1);
    }
  });

  test('counts its derived stretch as an unknown way', async () => {
    const route = await matchFirstHalf();
    expect(route.cycleSharePct).toBe(50);
    expect(measureWayTypes(route)).toEqual([
      { wayType: 'cycleway', distanceM: expect.closeTo(3500, -2) },
      { wayType: 'unknown', distanceM: expect.closeTo(3500, -2) },
    ]);
  });
});
