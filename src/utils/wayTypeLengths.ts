import type { Route, WayType } from '@/api/types';

import { measureDistanceM, toCoordinate } from './geo';

const WAY_TYPE_ORDER: WayType[] = [
  'cycleway',
  'quietStreet',
  'cycleLane',
  'mainRoad',
  'footway',
  'ferry',
  'unknown',
];

export interface WayTypeLength {
  wayType: WayType;
  distanceM: number;
}

/** Returns the length of each way type that the route uses, calmest first. */
export function measureWayTypes({
  geometry,
  sections,
}: Pick<Route, 'geometry' | 'sections'>): WayTypeLength[] {
  const lengthsM = new Map<WayType, number>();
  for (const { startIndex, endIndex, wayType } of sections) {
    const points = geometry.coordinates
      .slice(startIndex, endIndex + 1)
      .map(toCoordinate);
    const sectionM = points.reduce(
      (totalM, point, index) =>
        totalM + measureDistanceM(points[index - 1] ?? point, point),
      0,
    );
    lengthsM.set(wayType, (lengthsM.get(wayType) ?? 0) + sectionM);
  }
  return WAY_TYPE_ORDER.map((wayType) => ({
    wayType,
    distanceM: lengthsM.get(wayType) ?? 0,
  })).filter(({ distanceM }) => distanceM > 0);
}
