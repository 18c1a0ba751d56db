import {
  buildGridRoute,
  GuidanceRider,
  locateGridPoint,
  type GridPoint,
} from '../../test/support/guidanceRider';

const NORTHWARD = buildGridRoute([0, 0], [0, 500]);
const LOOP = buildGridRoute([0, 0], [0, 500], [500, 500], [500, 0], [0, 0]);

const createPin = (point: GridPoint) => ({
  ...locateGridPoint(point),
  name: 'Pin',
  address: '',
});

describe('arrival', () => {
  it.each([
    { name: 'a route', route: NORTHWARD },
    { name: 'a ride by compass', route: null },
  ])(
    'happens within 20 m of the destination of $name, and once',
    ({ route }) => {
      const rider = new GuidanceRider(route, {
        destination: createPin([0, 500]),
      });
      rider.rideThrough([0, 479.5]);
      expect(rider.state.hasArrived).toBe(false);
      rider.repeatFix(3, [0, 480.5]);
      expect(rider.getCues('arrival')).toHaveLength(1);
    },
  );

  it('happens at the end of the line when the pin is 50 m from it', () => {
    const rider = new GuidanceRider(NORTHWARD, {
      destination: createPin([50, 500]),
    });
    rider.rideThrough([0, 485]);
    expect(rider.state.hasArrived).toBe(true);
  });

  it('happens when fixes pass the end 25 m to its side', () => {
    const rider = new GuidanceRider(NORTHWARD);
    rider.rideThrough([25, 100], [25, 510]);
    expect(rider.state.hasArrived).toBe(true);
  });

  it('happens for a rider who finds their own way', () => {
    const rider = new GuidanceRider(NORTHWARD);
    rider.rideThrough([200, 0], [200, 500], [15, 500]);
    expect(rider.state.hasArrived).toBe(true);
  });

  it('does not happen on a coarse fix', () => {
    const rider = new GuidanceRider(NORTHWARD);
    rider.jumpTo([0, 495], { accuracyM: 800 });
    expect(rider.state.hasArrived).toBe(false);
  });
});

describe('a saved loop', () => {
  it('arrives at its end and not at its start', () => {
    const rider = new GuidanceRider(LOOP, { keepsLine: true });
    rider.repeatFix(10, [6, 0]);
    rider.rideThrough([0, 500], [500, 500], [500, 0], [30, 0]);
    expect(rider.state.hasArrived).toBe(false);
    rider.rideThrough([15, 0]);
    expect(rider.state.hasArrived).toBe(true);
  });

  it('does not arrive for a rider who comes to the start along its last leg', () => {
    const rider = new GuidanceRider(LOOP, { keepsLine: true, start: [150, 0] });
    rider.rideThrough([0, 0], [0, 100]);
    expect(rider.state.hasArrived).toBe(false);
    expect(rider.tracking.offsetM).toBeCloseTo(100, -1);
  });

  it('does not arrive where it passes its end halfway', () => {
    const points: GridPoint[] = [
      [0, 500],
      [500, 500],
      [500, 0],
      [-500, 0],
    ];
    const route = buildGridRoute(
      [0, 0],
      ...points,
      [-500, -500],
      [0, -500],
      [0, 0],
    );
    const rider = new GuidanceRider(route, { keepsLine: true });
    rider.rideThrough(...points);
    expect(rider.state.hasArrived).toBe(false);
  });
});
