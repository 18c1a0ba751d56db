import fc from 'fast-check';

import type { Route } from '@/api/types';
import { getRiderPose } from '@/guidance/display';
import { getRouteLine, locateOffset } from '@/guidance/routeLine';

import {
  buildGridRoute,
  GuidanceRider,
  type GridPoint,
} from '../../../test/support/guidanceRider';
import {
  getCalloutBox,
  layOutCallouts,
  listNamedTurns,
  projectToScreen,
  type Callout,
  type MapFrame,
} from './calloutLayout';
import { PUCK_SIZE } from './RiderPuck';

const SIZE = { width: 110, height: 30 };
const RIGHT_TURN = buildGridRoute([0, 0], [0, 150], [500, 150]);

function layOut(
  route: Route,
  { size = SIZE, previous = [] as Callout[] } = {},
) {
  const { state, tracking } = new GuidanceRider(route);
  const frame: MapFrame = {
    pose: getRiderPose(state)!,
    zoom: 17,
    visibleBox: { x: 195, y: 420, width: 390, height: 520 },
    riderPoint: { x: 195, y: 530 },
  };
  const sizesByText = Object.fromEntries(
    listNamedTurns(tracking).map(({ text }) => [text, size]),
  );
  return {
    frame,
    callouts: layOutCallouts(frame, tracking, sizesByText, previous),
  };
}

function listTexts(...streetNames: string[]): string[] {
  const route = buildGridRoute(
    [0, 0],
    [0, 100],
    [100, 100],
    [100, 200],
    [200, 200],
  );
  const steps = route.steps.map((step, index) => ({
    ...step,
    streetName: streetNames[index - 1] ?? 'Mill Lane',
  }));
  return listNamedTurns(new GuidanceRider({ ...route, steps }).tracking).map(
    ({ text }) => text,
  );
}

describe('the named turns', () => {
  it('are the next two', () => {
    expect(listTexts('Neude', 'Domplein', 'Zadelstraat')).toEqual([
      'Neude',
      'Domplein',
    ]);
  });

  it('omit an unnamed way', () => {
    expect(listTexts('', 'Domplein')).toEqual(['Domplein']);
  });

  it('name a street once', () => {
    expect(listTexts('Neude', 'Neude')).toEqual(['Neude']);
  });

  it('break a long name at the space nearest its middle', () => {
    expect(listTexts('Van Asch van Wijckskade', '')).toEqual([
      'Van Asch van\nWijckskade',
    ]);
  });
});

describe('a callout', () => {
  it.each<[string, GridPoint, GridPoint, number]>([
    ['right when heading north', [0, 150], [500, 150], 1],
    ['left when heading east', [150, 0], [150, 500], -1],
    ['right when heading south', [0, -150], [-500, -150], 1],
  ])('lies above the street of a turn %s', (_name, junction, end, x) => {
    const { callouts } = layOut(buildGridRoute([0, 0], junction, end));
    expect(callouts).toMatchObject([{ direction: { x, y: -1 } }]);
  });

  it('is centred when it is too wide for either side', () => {
    const { callouts } = layOut(RIGHT_TURN, {
      size: { width: 330, height: 52 },
    });
    expect(callouts).toMatchObject([{ direction: { x: 0, y: -1 } }]);
  });

  it('is omitted while its junction is under the banner', () => {
    expect(
      layOut(buildGridRoute([0, 0], [0, 300], [500, 300])).callouts,
    ).toEqual([]);
  });

  it('is omitted when the turn before it has none', () => {
    const route = buildGridRoute([0, 0], [0, 300], [60, 100], [500, 100]);
    expect(layOut(route).callouts).toEqual([]);
  });

  it('keeps its direction while that space is free', () => {
    const previous = layOut(RIGHT_TURN).callouts.map((callout) => ({
      ...callout,
      direction: { x: -1, y: 0 },
    }));
    expect(layOut(RIGHT_TURN, { previous }).callouts[0]).toBe(previous[0]);
  });

  it('covers neither the route nor the rider', () => {
    const gridPoint = fc.tuple(
      fc.integer({ min: -150, max: 150 }),
      fc.integer({ min: -150, max: 150 }),
    );
    let calloutCount = 0;
    fc.assert(
      fc.property(
        fc.array(gridPoint, { minLength: 2, maxLength: 3 }),
        (points) => {
          const route = buildGridRoute([0, 0], ...points);
          const line = getRouteLine(route);
          const { frame, callouts } = layOut(route);
          const routePoints = Array.from(
            { length: line.lengthM },
            (_, offsetM) => projectToScreen(frame, locateOffset(line, offsetM)),
          );
          for (const callout of callouts) {
            const box = getCalloutBox(frame, callout);
            const measureGap = ({ x, y }: { x: number; y: number }) =>
              Math.max(
                Math.abs(x - box.x) - box.width / 2,
                Math.abs(y - box.y) - box.height / 2,
              );
            expect(Math.min(...routePoints.map(measureGap))).toBeGreaterThan(4);
            expect(measureGap(frame.riderPoint)).toBeGreaterThanOrEqual(
              PUCK_SIZE / 2,
            );
            calloutCount += 1;
          }
        },
      ),
      { seed: 1, numRuns: 60 },
    );
    expect(calloutCount).toBeGreaterThan(30);
  });
});
