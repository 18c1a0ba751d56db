import type { Route, WayType } from '@/api/types';
import { getRouteLine } from '@/guidance/routeLine';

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
export function measureWayTypes(route: Route): WayTypeLength[] {
  const { segments } = getRouteLine(route);
  const lengthsM = new Map<WayType, number>();
  for (const { startIndex, endIndex, wayType } of route.sections) {
    const sectionM = segments
      .slice(startIndex, endIndex)
      .reduce((totalM, { lengthM }) => totalM + lengthM, 0);
    lengthsM.set(wayType, (lengthsM.get(wayType) ?? 0) + sectionM);
  }
  return WAY_TYPE_ORDER.map((wayType) => ({
    wayType,
    distanceM: lengthsM.get(wayType) ?? 0,
  })).filter(({ distanceM }) => distanceM > 0);
}
