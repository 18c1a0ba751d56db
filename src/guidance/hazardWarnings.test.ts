import type { Hazard } from '@/api/types';

import { DAY_MS } from '../../test/support/durations';
import {
  buildGridHazard,
  buildGridRoute,
  GuidanceRider,
} from '../../test/support/guidanceRider';
import { addLiveHazard } from './hazardWarnings';

const ROUTE = buildGridRoute([0, 0], [0, 1000], [500, 1000]);

function ridePast(hazards: Hazard[]) {
  const rider = new GuidanceRider({ ...ROUTE, hazards });
  rider.rideThrough([0, 1000]);
  return rider.getCues('hazardAhead');
}

describe('hazard warnings', () => {
  it('come once, 60 m ahead', () => {
    expect(ridePast([buildGridHazard([0, 299.9])])).toEqual([
      { type: 'hazardAhead', category: 'pothole', distanceM: 60 },
    ]);
  });

  it.each([
    { eastM: 24.5, warningCount: 1 },
    { eastM: 25.5, warningCount: 0 },
  ])(
    'number $warningCount for a hazard $eastM m from the line',
    ({ eastM, warningCount }) => {
      expect(ridePast([buildGridHazard([eastM, 300])])).toHaveLength(
        warningCount,
      );
    },
  );

  it('leave out a report of a saved route that has become 90 days old', () => {
    const createdAt = new Date(Date.now() - 90 * DAY_MS).toISOString();
    expect(ridePast([buildGridHazard([0, 300], { createdAt })])).toEqual([]);
  });

  it('treat reports of one spot as one hazard', () => {
    const hazards = [300, 305, 315, 600].map((northM) =>
      buildGridHazard([0, northM]),
    );
    expect(ridePast(hazards)).toHaveLength(2);
  });

  it('let a turn prompt finish first', () => {
    expect(ridePast([buildGridHazard([0, 912])])).toMatchObject([
      { distanceM: 47 },
    ]);
  });

  it('include a report that arrives during the ride, once', () => {
    const rider = new GuidanceRider(ROUTE);
    const hazard = buildGridHazard([0, 300]);
    rider.state = addLiveHazard(addLiveHazard(rider.state, hazard), hazard);
    rider.rideThrough([0, 400]);
    expect(rider.tracking.hazards).toHaveLength(1);
    expect(rider.getCues('hazardAhead')).toHaveLength(1);
  });

  it('are not repeated after a reroute', () => {
    const hazards = [buildGridHazard([0, 300])];
    const rider = new GuidanceRider({ ...ROUTE, hazards });
    rider.rideThrough([0, 250], [60, 250]);
    rider.answerRequest({
      ...buildGridRoute([60, 250], [0, 300], [0, 1000]),
      hazards,
    });
    rider.rideThrough([0, 300]);
    expect(rider.getCues('hazardAhead')).toHaveLength(1);
  });
});
