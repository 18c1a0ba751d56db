import type { Step } from '@/api/types';
import type { Units } from '@/utils/format';

import {
  buildGridRoute,
  GuidanceRider,
} from '../../test/support/guidanceRider';
import {
  describeCue,
  describeDistance,
  describeStep,
  joinSentences,
} from './phrases';

const STEP: Step = {
  lat: 0,
  lon: 0,
  maneuver: 'turnLeft',
  roundaboutExit: null,
  distanceM: 100,
  streetName: 'Mill Lane',
  wayType: 'quietStreet',
  travelMode: 'ride',
  geometryIndex: 1,
};

it.each<[number, Units, string]>([
  [146, 'km', '150 metres'],
  [44, 'km', '50 metres'],
  [28, 'km', '30 metres'],
  [1020, 'km', '1 kilometre'],
  [2460, 'km', '2.5 kilometres'],
  [146, 'mi', '500 feet'],
  [44, 'mi', '150 feet'],
  [400, 'mi', 'a quarter of a mile'],
  [800, 'mi', 'half a mile'],
  [1609, 'mi', '1 mile'],
  [5000, 'mi', '3.1 miles'],
])('says %i m in %s as "%s"', (distanceM, units, expected) => {
  expect(describeDistance(distanceM, units)).toBe(expected);
});

it.each<[Partial<Step>, string]>([
  [{}, 'turn left onto Mill Lane'],
  [{ streetName: '', wayType: 'cycleway' }, 'turn left onto the cycle path'],
  [{ streetName: '', wayType: 'unknown' }, 'turn left'],
  [
    { maneuver: 'roundabout', roundaboutExit: 3 },
    'at the roundabout, take the third exit onto Mill Lane',
  ],
  [
    { maneuver: 'roundabout', roundaboutExit: 11 },
    'at the roundabout, take exit 11 onto Mill Lane',
  ],
  [{ travelMode: 'walk' }, 'turn left onto Mill Lane and walk your bike'],
  [
    { maneuver: 'straight', travelMode: 'ferry' },
    'continue straight and take the ferry',
  ],
  [
    { streetName: 'A & B {{way}} $t(common.back)' },
    'turn left onto A & B {{way}} $t(common.back)',
  ],
])('describes the step %j as "%s"', (fields, expected) => {
  expect(describeStep({ ...STEP, ...fields }, 'ride')).toBe(expected);
});

it('speaks a whole ride', () => {
  const rider = new GuidanceRider(
    buildGridRoute([0, 0], [0, 400], [30, 400], [30, 800]),
  );
  rider.rideThrough([0, 400], [30, 400], [30, 800]);
  const context = {
    units: 'km',
    isOnline: true,
    destinationName: 'Riverside Park',
  } as const;
  expect(
    rider.cues
      .map((cue) => joinSentences(describeCue(cue, context)))
      .filter(Boolean),
  ).toEqual([
    'Head north on Mill Lane. In 400 metres, turn right onto Canal Path.',
    'In 150 metres, turn right onto Canal Path.',
    'In 50 metres, turn right onto Canal Path, then turn left.',
    'Turn right, then turn left.',
    'Turn left.',
    'In 150 metres, you will arrive.',
    'In 50 metres, you will arrive.',
    'You have arrived at Riverside Park.',
  ]);
});
