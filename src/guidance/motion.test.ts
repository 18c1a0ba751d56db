import {
  buildGridRoute,
  GuidanceRider,
  locateGridPoint,
} from '../../test/support/guidanceRider';

const NORTHWARD = buildGridRoute([0, 0], [0, 1000]);

describe('outliers', () => {
  it('discards one fix 5,000 km away', () => {
    const rider = new GuidanceRider(NORTHWARD);
    const { fix } = rider.state.motion;
    rider.jumpTo([5_000_000, 0]);
    expect(rider.state.motion).toMatchObject({ fix, riddenDistanceM: 0 });
  });

  it.each([
    { jumpM: 499, elapsedS: 1, isAccepted: true },
    { jumpM: 501, elapsedS: 1, isAccepted: false },
    { jumpM: 999, elapsedS: 20, isAccepted: true },
    { jumpM: 1001, elapsedS: 20, isAccepted: false },
  ])(
    'a jump of $jumpM m in $elapsedS s is accepted: $isAccepted',
    ({ jumpM, elapsedS, isAccepted }) => {
      const rider = new GuidanceRider(NORTHWARD);
      rider.advanceTime((elapsedS - 1) * 1000);
      rider.jumpTo([jumpM, 0]);
      expect(rider.state.motion.fix).toMatchObject(
        locateGridPoint([isAccepted ? jumpM : 0, 0]),
      );
    },
  );

  it('accepts the third of three that agree, without counting the jump as ridden', () => {
    const rider = new GuidanceRider(NORTHWARD);
    rider.repeatFix(3, [9000, 0]);
    expect(rider.state.motion).toMatchObject({
      fix: locateGridPoint([9000, 0]),
      riddenDistanceM: 0,
    });
  });

  it('discards three that disagree', () => {
    const rider = new GuidanceRider(NORTHWARD);
    [9000, -9000, 9000].forEach((eastM) => rider.jumpTo([eastM, 0]));
    expect(rider.state.motion.fix).toMatchObject(locateGridPoint([0, 0]));
  });
});

describe('ridden distance', () => {
  it('follows the rider', () => {
    const rider = new GuidanceRider(NORTHWARD);
    rider.rideThrough([0, 500]);
    expect(rider.state.motion.riddenDistanceM).toBeCloseTo(500, -1.5);
  });

  it('does not grow from jitter at a stop', () => {
    const rider = new GuidanceRider(NORTHWARD);
    [12, -12, 12].forEach((eastM) =>
      rider.jumpTo([eastM, 0], { speedMps: 0.2 }),
    );
    expect(rider.state.motion.riddenDistanceM).toBe(0);
  });
});

it('waits for GPS while fixes are too coarse to guide by', () => {
  const rider = new GuidanceRider(NORTHWARD);
  rider.repeatFix(10, [0, 400], { accuracyM: 51 });
  expect(rider.state.isWaitingForGps).toBe(true);
  expect(rider.tracking.offsetM).toBe(0);
});

it.each([
  { delayMs: 10_000, isAccepted: false },
  { delayMs: 10_001, isAccepted: true },
])(
  'a fix dated $delayMs ms before the latest one is accepted: $isAccepted',
  ({ delayMs, isAccepted }) => {
    const rider = new GuidanceRider(NORTHWARD, { start: [0, 50] });
    rider.jumpTo([0, 40], { timestampMs: rider.nowMs - delayMs });
    expect(rider.state.motion.fix).toMatchObject(
      locateGridPoint([0, isAccepted ? 40 : 50]),
    );
  },
);
