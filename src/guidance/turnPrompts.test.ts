import {
  buildGridRoute,
  GuidanceRider,
} from '../../test/support/guidanceRider';
import { getInstruction } from './display';
import { applyCompassHeading } from './guidance';

const RIGHT_AT_500 = buildGridRoute([0, 0], [0, 500], [500, 500]);

describe('turn prompts', () => {
  it.each([
    { stage: 'far', distanceM: 150 },
    { stage: 'near', distanceM: 50 },
  ])(
    'sends the $stage prompt at $distanceM m and not 1 m earlier',
    ({ stage, distanceM }) => {
      const rider = new GuidanceRider(RIGHT_AT_500);
      rider.rideThrough([0, 495 - distanceM]);
      rider.cues = [];

      rider.jumpTo([0, 499 - distanceM]);
      expect(rider.getCues('turn')).toEqual([]);
      rider.jumpTo([0, 500 - distanceM]);
      expect(rider.getCues('turn')).toMatchObject([{ stage, distanceM }]);
    },
  );

  it('sends each prompt once, and no at-turn prompt for the arrival', () => {
    const rider = new GuidanceRider(RIGHT_AT_500);
    rider.rideThrough([0, 500], [500, 500]);
    expect(rider.getPrompts()).toEqual([
      'turnRight far',
      'turnRight near',
      'turnRight now',
      'arrive far',
      'arrive near',
    ]);
  });

  it.each([
    { legM: 100, expected: ['turnLeft near', 'turnLeft now'] },
    { legM: 40, expected: ['turnLeft now'] },
  ])(
    'skips the thresholds that a leg of $legM m has passed',
    ({ legM, expected }) => {
      const rider = new GuidanceRider(
        buildGridRoute([0, 0], [0, legM], [-500, legM]),
      );
      rider.rideThrough([0, legM]);
      expect(rider.getPrompts()).toEqual(expected);
    },
  );

  it.each([
    { legM: 60, isAnnounced: false },
    { legM: 100, isAnnounced: true },
    { legM: 160, isAnnounced: false },
  ])(
    'announces a turn $legM m ahead at departure only if its prompt is not imminent',
    ({ legM, isAnnounced }) => {
      const rider = new GuidanceRider(
        buildGridRoute([0, 0], [0, legM], [-500, legM]),
      );
      rider.rideThrough([0, 20]);
      expect(rider.getCues('depart').map(({ turn }) => turn !== null)).toEqual([
        isAnnounced,
      ]);
    },
  );

  it.each([0, 1, 2, 3, 4, 5, 6])(
    'cues before the junction at 25 km/h, starting %i m along',
    (startM) => {
      const rider = new GuidanceRider(RIGHT_AT_500, { start: [0, startM] });
      rider.speedMps = 25 / 3.6;
      rider.rideThrough([0, 500]);

      const cues = rider.getCues('turn').filter(({ stage }) => stage === 'now');
      expect(cues).toHaveLength(1);
      expect(cues[0]?.distanceM).toBeGreaterThan(10);
      expect(cues[0]?.distanceM).toBeLessThan(25);
    },
  );

  it('cues a turn near the start when the first fix errs beyond it', () => {
    const route = buildGridRoute([0, 0], [0, 25], [500, 25]);
    const rider = new GuidanceRider(route, { start: [-200, 0] });
    rider.jumpTo([12, 25], { accuracyM: 15 });
    expect(rider.getPrompts()).toEqual(['turnRight now']);
  });

  describe('three turns 15 m apart', () => {
    const route = buildGridRoute(
      [0, 0],
      [0, 300],
      [15, 300],
      [15, 315],
      [500, 315],
    );

    it('chains each at-turn prompt to the next turn', () => {
      const rider = new GuidanceRider(route);
      rider.rideThrough([0, 300], [15, 300], [15, 315], [100, 315]);
      const chains = rider
        .getCues('turn')
        .filter(({ stage }) => stage === 'now')
        .map(({ step, thenStep }) => [step.maneuver, thenStep?.maneuver]);
      expect(chains).toEqual([
        ['turnRight', 'turnLeft'],
        ['turnLeft', 'turnRight'],
        ['turnRight', undefined],
      ]);
    });

    it('does not prompt the second turn before the first is made', () => {
      const rider = new GuidanceRider(route);
      rider.rideThrough([0, 295]);
      expect(rider.getPrompts().at(-1)).toBe('turnRight now');
    });

    it('drops the prompts of turns that were passed without fixes', () => {
      const rider = new GuidanceRider(route);
      rider.rideThrough([0, 200]);
      rider.cues = [];
      rider.advanceTime(30_000);
      rider.jumpTo([60, 315]);
      rider.rideThrough([100, 315]);
      expect(rider.getPrompts()).toEqual([]);
    });
  });

  describe('30 s in a tunnel', () => {
    const route = buildGridRoute([0, 0], [0, 200], [100, 200], [100, 800]);

    it('waits for GPS from the tenth second, and requests no route', () => {
      const rider = new GuidanceRider(route);
      rider.advanceTime(9999);
      expect(getInstruction(rider.state, true).kind).toBe('turn');
      rider.advanceTime(1);
      expect(getInstruction(rider.state, true).kind).toBe('waitingForGps');
      rider.advanceTime(20_000);
      expect(rider.getCues('gpsLost')).toHaveLength(1);
      expect(rider.getCues('routeRequest')).toEqual([]);
    });

    it('resumes at the step that the rider has reached', () => {
      const rider = new GuidanceRider(route);
      rider.rideThrough([0, 100]);
      rider.advanceTime(30_000);
      rider.jumpTo([55, 200], { speedMps: 5, courseDeg: 90 });
      expect(rider.getCues('turn').at(-1)).toMatchObject({
        step: { maneuver: 'turnLeft' },
        stage: 'near',
        distanceM: 45,
      });
      expect(rider.state.isWaitingForGps).toBe(false);
    });
  });

  it('repeats no prompt for a rider who stands at a threshold and turns the phone', () => {
    const rider = new GuidanceRider(RIGHT_AT_500);
    rider.rideThrough([0, 450]);
    rider.cues = [];
    for (let index = 0; index < 30; index += 1) {
      rider.jumpTo([0, index % 2 ? 444 : 456], { speedMps: 0 });
      rider.record(applyCompassHeading(rider.state, index * 12, rider));
    }
    expect(rider.getPrompts()).toEqual([]);
  });
});
