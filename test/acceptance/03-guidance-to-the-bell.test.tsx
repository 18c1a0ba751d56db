import { renderRide } from '../support/renderRide';
import { rideThrough } from '../support/testRide';

test('Acceptance check 3: Guidance to the bell', async () => {
  const phone = await renderRide();

  await rideThrough(phone, [0, 500]);

  const { bell } = phone.services;
  expect(bell.getFrames('turn')).toMatchObject([
    { maneuver: 'turnRight', stage: 'far', distanceM: 150 },
    { maneuver: 'turnRight', stage: 'near', distanceM: 50 },
    { maneuver: 'turnRight', stage: 'now', distanceM: 15 },
  ]);
  const bearings = bell.getFrames('bearing');
  expect(bearings.length).toBeGreaterThanOrEqual(50);
  expect(bearings[0]?.bearingDeg).toBe(45);
  expect(bearings.at(-1)?.bearingDeg).toBeCloseTo(90, -1);
});
