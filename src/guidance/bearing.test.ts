import { GuidanceRider } from '../../test/support/guidanceRider';
import { getNeedle } from './display';
import { applyCompassHeading } from './guidance';

describe('bearing frames', () => {
  it('are sent every 2 s while nothing changes', () => {
    const rider = new GuidanceRider(null);
    rider.cues = [];
    rider.repeatFix(10, [0, 0]);
    expect(rider.getCues('bearing')).toHaveLength(5);
  });

  it('keep their interval on the clock alone', () => {
    const rider = new GuidanceRider(null);
    rider.cues = [];
    rider.advanceTime(1500);
    expect(rider.getCues('bearing')).toHaveLength(0);
    rider.advanceTime(500);
    expect(rider.getCues('bearing')).toHaveLength(1);
  });

  it.each([
    { changeDeg: 9, frameCount: 0 },
    { changeDeg: 10, frameCount: 1 },
    { changeDeg: -9, frameCount: 0 },
    { changeDeg: -10, frameCount: 1 },
  ])(
    'number $frameCount after a change of $changeDeg° within the interval',
    ({ changeDeg, frameCount }) => {
      const rider = new GuidanceRider(null);
      rider.cues = [];
      rider.jumpTo([-1000 * Math.tan((changeDeg * Math.PI) / 180), 0]);
      expect(rider.getCues('bearing')).toHaveLength(frameCount);
    },
  );

  it('point along the great circle to a destination on the other side of the earth', () => {
    const sydney = { lat: -33.87, lon: 151.21, name: 'Sydney', address: '' };
    const rider = new GuidanceRider(null, { destination: sydney });
    expect(rider.getCues('bearing')).toEqual([
      { type: 'bearing', bearingDeg: 67, relativeDeg: null },
    ]);
  });
});

describe('the needle', () => {
  it('follows the compass while the rider stands', () => {
    const rider = new GuidanceRider(null);
    rider.jumpTo([0, 0], { speedMps: 0, courseDeg: 200 });
    rider.record(applyCompassHeading(rider.state, 90, rider));
    expect(getNeedle(rider.state)).toEqual({ bearingDeg: 0, angleDeg: 270 });
  });

  it('follows the GPS course while the rider moves', () => {
    const rider = new GuidanceRider(null);
    rider.rideThrough([0, 50]);
    rider.record(applyCompassHeading(rider.state, 90, rider));
    expect(getNeedle(rider.state)).toEqual({ bearingDeg: 0, angleDeg: 0 });
  });
});
