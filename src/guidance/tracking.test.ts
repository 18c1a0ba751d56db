import {
  buildGridRoute,
  GuidanceRider,
} from '../../test/support/guidanceRider';

const NORTHWARD = buildGridRoute([0, 0], [0, 1000], [500, 1000]);

describe('the off-route rule', () => {
  it.each([
    { distanceM: 40.5, count: 3, accuracyM: 30, status: 'offRoute' },
    { distanceM: 39.5, count: 3, accuracyM: 30, status: 'onRoute' },
    { distanceM: 60, count: 2, accuracyM: 5, status: 'onRoute' },
    { distanceM: 60, count: 3, accuracyM: 31, status: 'onRoute' },
  ])(
    'is $status after $count fixes $distanceM m away with accuracy $accuracyM m',
    ({ distanceM, count, accuracyM, status }) => {
      const rider = new GuidanceRider(NORTHWARD);
      rider.repeatFix(count, [distanceM, 20], { accuracyM });
      expect(rider.tracking.status).toBe(status);
    },
  );

  it.each([
    { name: 'on the line', eastM: 0, accuracyM: 5 },
    { name: 'with accuracy 31 m', eastM: 60, accuracyM: 31 },
    { name: 'with accuracy 200 m', eastM: 60, accuracyM: 200 },
  ])('starts counting again after a fix $name', ({ eastM, accuracyM }) => {
    const rider = new GuidanceRider(NORTHWARD);
    rider.repeatFix(2, [60, 20]);
    rider.jumpTo([eastM, 20], { accuracyM });
    rider.repeatFix(2, [60, 20]);
    expect(rider.tracking.status).toBe('onRoute');
  });

  it('follows a rider who cuts across to a later part of the line', () => {
    const rider = new GuidanceRider(
      buildGridRoute([0, 0], [0, 600], [70, 600], [70, -500]),
    );
    rider.rideThrough([0, 100], [70, 100], [70, 50]);
    expect(rider.tracking.offsetM).toBeCloseTo(1220, -1);
  });
});

describe('progress', () => {
  it('stays on the first pass of a point that the route crosses twice', () => {
    const rider = new GuidanceRider(
      buildGridRoute([0, 0], [0, 400], [200, 400], [200, 200], [-300, 200]),
    );
    rider.rideThrough([0, 195]);
    rider.repeatFix(5, [-8, 200]);
    expect(rider.tracking.offsetM).toBeCloseTo(200, 0);
  });

  it('stays on the first pass when the fixes lie on a later one 15 m beside it', () => {
    const rider = new GuidanceRider(
      buildGridRoute([0, 0], [0, 500], [15, 500], [15, 0], [400, 0]),
    );
    rider.rideThrough([0, 50], [15, 100], [15, 470]);
    expect(rider.tracking.offsetM).toBeCloseTo(470, -1);
  });

  it('follows an out-and-back line around its tip', () => {
    const rider = new GuidanceRider(
      buildGridRoute([0, 0], [0, 500], [0, 100], [400, 100]),
    );
    rider.rideThrough([0, 500], [0, 300]);
    expect(rider.tracking.offsetM).toBeCloseTo(700, -1);
    expect(rider.getCues('wrongWay')).toEqual([]);
  });
});

describe('riding backwards along the line', () => {
  it.each([5, 10])('gets one U-turn cue within 60 m at %i m/s', (speedMps) => {
    const rider = new GuidanceRider(NORTHWARD);
    rider.speedMps = speedMps;
    rider.rideThrough([0, 300], [0, 240]);
    expect(rider.getCues('wrongWay')).toHaveLength(1);
    rider.rideThrough([0, 100]);
    expect(rider.getCues('wrongWay')).toHaveLength(1);
  });

  it('gets the cue from fixes that have no course', () => {
    const rider = new GuidanceRider(NORTHWARD);
    rider.rideThrough([0, 300]);
    for (let northM = 295; northM >= 240; northM -= 5)
      rider.jumpTo([0, northM]);
    expect(rider.getCues('wrongWay')).toHaveLength(1);
  });

  it('gets no cue for 20 m', () => {
    const rider = new GuidanceRider(NORTHWARD);
    rider.rideThrough([0, 300], [0, 280], [0, 400]);
    expect(rider.getCues('wrongWay')).toEqual([]);
  });

  it('prompts a turn again when the rider approaches it anew', () => {
    const rider = new GuidanceRider(NORTHWARD);
    rider.rideThrough([0, 1000], [30, 1000], [0, 1000], [0, 900]);
    rider.cues = [];
    rider.rideThrough([0, 1000]);
    expect(rider.getPrompts().slice(-2)).toEqual([
      'turnRight near',
      'turnRight now',
    ]);
  });
});

it('cues a sharp corner when a fix without speed errs onto the next leg', () => {
  const rider = new GuidanceRider(
    buildGridRoute([0, 0], [0, 200], [150, 0], [500, 0]),
  );
  rider.rideThrough([0, 165]);
  rider.jumpTo([33, 165], { accuracyM: 15 });
  expect(rider.getCues('turn').at(-1)).toMatchObject({ stage: 'now' });
});
