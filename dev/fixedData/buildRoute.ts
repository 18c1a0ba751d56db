import type { Coordinate, Maneuver, Route, Step } from '@/api/types';
import {
  measureBearingDeg,
  measureDistanceM,
  measureTurnDeg,
  toPosition,
} from '@/utils/geo';

const SPEED_MPS = 5;
const STREET_NAMES = [
  'Mill Lane',
  'Canal Path',
  'Orchard Road',
  'Market Street',
];

function getManeuver(
  previous: Coordinate | undefined,
  point: Coordinate,
  next: Coordinate | undefined,
): Maneuver {
  if (!previous) return 'depart';
  if (!next) return 'arrive';
  const turnDeg = measureTurnDeg(
    measureBearingDeg(previous, point),
    measureBearingDeg(point, next),
  );
  return turnDeg >= 0 ? 'turnRight' : 'turnLeft';
}

/** Builds a route along straight legs between `points`, with a step at each point. */
export function buildRoute(
  points: Coordinate[],
  overrides: Partial<Route> = {},
): Route {
  const steps = points.map((point, index): Step => {
    const next = points[index + 1];
    return {
      lat: point.lat,
      lon: point.lon,
      maneuver: getManeuver(points[index - 1], point, next),
      roundaboutExit: null,
      distanceM: next ? Math.round(measureDistanceM(point, next)) : 0,
      streetName: STREET_NAMES[index % STREET_NAMES.length] ?? '',
      wayType: 'cycleway',
      travelMode: 'ride',
      geometryIndex: index,
    };
  });
  const distanceM = steps.reduce((total, step) => total + step.distanceM, 0);
  return {
    distanceM,
    durationS: Math.round(distanceM / SPEED_MPS),
    cycleSharePct: 100,
    geometry: { type: 'LineString', coordinates: points.map(toPosition) },
    steps,
    sections: [
      { startIndex: 0, endIndex: points.length - 1, wayType: 'cycleway' },
    ],
    hazards: [],
    ...overrides,
  };
}
