import { toCoordinate } from '@/utils/geo';

import {
  buildGridRoute,
  getEndLocation,
  GuidanceRider,
  locateGridPoint,
} from '../../test/support/guidanceRider';
import { getInstruction } from './display';

const ROUTE = buildGridRoute([0, 0], [0, 500], [500, 500]);
const NEW_ROUTE = buildGridRoute([60, 20], [500, 20], [500, 500]);

function leaveRoute({ isOnline = true } = {}) {
  const rider = new GuidanceRider(ROUTE);
  rider.isOnline = isOnline;
  rider.repeatFix(3, [60, 20], { speedMps: 5, courseDeg: 90 });
  return rider;
}

describe('requests', () => {
  it('asks for one route from the position and along the heading', () => {
    const { lat, lon } = getEndLocation(ROUTE);
    expect(leaveRoute().getCues('routeRequest')).toMatchObject([
      {
        request: {
          origin: { ...locateGridPoint([60, 20]), headingDeg: 90 },
          destination: { lat, lon },
          maxRouteCount: 1,
        },
      },
    ]);
  });

  it('asks again after 10 s and no sooner', () => {
    const rider = leaveRoute();
    rider.answerRequest(null);
    rider.repeatFix(9, [60, 20]);
    rider.advanceTime(999);
    expect(rider.getCues('routeRequest')).toHaveLength(1);
    rider.advanceTime(1);
    expect(rider.getCues('routeRequest')).toHaveLength(2);
    expect(rider.getCues('offRoute')).toHaveLength(1);
  });

  it('keeps the 10 s when the rider leaves the new route at once', () => {
    const rider = leaveRoute();
    rider.answerRequest(NEW_ROUTE);
    rider.repeatFix(9, [120, 100]);
    expect(rider.tracking.status).toBe('offRoute');
    expect(rider.getCues('routeRequest')).toHaveLength(1);
  });

  it('asks for nothing offline, and asks once the phone is online', () => {
    const rider = leaveRoute({ isOnline: false });
    rider.repeatFix(30, [60, 20]);
    expect(rider.getCues('routeRequest')).toEqual([]);
    expect(getInstruction(rider.state, false).kind).toBe('offline');

    rider.isOnline = true;
    rider.advanceTime(1);
    expect(rider.getCues('routeRequest')).toHaveLength(1);
  });

  it('does not ask again while the rider stays off the network where the route was requested', () => {
    const rider = leaveRoute();
    rider.answerRequest(buildGridRoute([160, 20], [500, 20], [500, 500]));
    rider.repeatFix(30, [60, 20]);
    expect(rider.getCues('routeRequest')).toHaveLength(1);
    expect(getInstruction(rider.state, true)).toMatchObject({
      kind: 'joining',
      isToRoute: true,
    });
  });
});

describe('replies', () => {
  it('guides along the new route', () => {
    const rider = leaveRoute();
    rider.answerRequest(NEW_ROUTE);
    rider.rideThrough([500, 20]);
    expect(rider.getPrompts()).toEqual([
      'turnLeft far',
      'turnLeft near',
      'turnLeft now',
    ]);
    expect(rider.state.rerouteCount).toBe(1);
  });

  it.each([true, false])(
    'keeps the old line without a new route, and resumes on rejoining it (online: %s)',
    (isOnline) => {
      const rider = leaveRoute({ isOnline });
      if (isOnline) rider.answerRequest(null);
      rider.rideThrough([60, 200], [0, 300], [0, 500]);
      expect(rider.tracking.route).toBe(ROUTE);
      expect(rider.getPrompts()).toEqual([
        'turnRight far',
        'turnRight near',
        'turnRight now',
      ]);
    },
  );

  it('ignores a reply after the rider has rejoined', () => {
    const rider = leaveRoute();
    rider.jumpTo([0, 40]);
    rider.answerRequest(NEW_ROUTE);
    expect(rider.tracking.route).toBe(ROUTE);
  });

  it('ignores a reply that a later request has superseded', () => {
    const rider = leaveRoute();
    rider.repeatFix(10, [60, 20]);
    rider.answerRequest(NEW_ROUTE, 0);
    expect(rider.tracking.route).toBe(ROUTE);
  });
});

describe('a rider who keeps going along a parallel street', () => {
  it('gets no U-turn from a route along the heading', () => {
    const rider = new GuidanceRider(ROUTE);
    rider.rideThrough([0, 50], [60, 100], [60, 110]);
    rider.answerRequest(buildGridRoute([60, 110], [60, 500], [500, 500]));
    rider.rideThrough([60, 400]);
    expect(rider.getCues('offRoute')).toHaveLength(1);
    expect(rider.getCues('wrongWay')).toEqual([]);
  });

  it('gets one U-turn when every new route starts backwards', () => {
    const rider = new GuidanceRider(ROUTE);
    rider.rideThrough([0, 50], [-60, 100]);
    for (const northM of [200, 300, 400]) {
      rider.rideThrough([-60, northM]);
      const route = buildGridRoute(
        [-60, northM],
        [-60, 0],
        [500, 0],
        [500, 500],
      );
      rider.answerRequest(route);
      expect(rider.tracking.route).toBe(route);
    }
    expect(rider.getCues('wrongWay')).toHaveLength(1);
  });
});

describe('a saved route', () => {
  const LOOP = buildGridRoute(
    [0, 0],
    [0, 1000],
    [1000, 1000],
    [1000, 0],
    [0, 0],
  );

  function leaveLoop() {
    const rider = new GuidanceRider(LOOP, { keepsLine: true });
    rider.rideThrough([0, 300], [-55, 300]);
    return rider;
  }

  it('is rejoined just ahead of where the rider left it', () => {
    const [cue] = leaveLoop().getCues('routeRequest');
    expect(cue?.request.destination.lat).toBeCloseTo(
      locateGridPoint([0, 350]).lat,
      4,
    );
  });

  it('keeps every remaining turn after the way back', () => {
    const rider = leaveLoop();
    rider.answerRequest(buildGridRoute([-55, 300], [-55, 350], [0, 350]));
    rider.cues = [];
    rider.rideThrough(
      [-55, 350],
      [0, 350],
      [0, 1000],
      [1000, 1000],
      [1000, 0],
      [0, 0],
    );
    expect(
      rider.getPrompts().filter((prompt) => prompt.endsWith('now')),
    ).toEqual([
      'turnRight now',
      'turnLeft now',
      'turnRight now',
      'turnRight now',
      'turnRight now',
    ]);
    expect(rider.state.hasArrived).toBe(true);
  });

  it('leads a rider who starts away from it to its nearest point', () => {
    const rider = new GuidanceRider(buildGridRoute([0, 0], [0, 5000]), {
      keepsLine: true,
      start: [300, 3000],
    });
    expect(rider.getCues('bearing')[0]?.bearingDeg).toBeCloseTo(280, -1);
  });

  it('leads a rider who starts away from a loop to its start', () => {
    const rider = new GuidanceRider(LOOP, {
      keepsLine: true,
      start: [500, -100],
    });
    rider.repeatFix(2, [500, -100]);
    expect(rider.getCues('routeRequest')[0]?.request.destination).toEqual(
      toCoordinate(LOOP.geometry.coordinates[0] ?? [0, 0]),
    );
  });
});
