import { randomUUID } from 'node:crypto';

import type {
  Coordinate,
  Hazard,
  HazardCategory,
  NamedLocation,
  Route,
  Schemas,
} from '@/api/types';

import { DAY_MS } from '../../support/durations';

export const DESTINATION_NAME = 'Bellford University';
export const LONG_NAME =
  'Royal Bellford Society for Horticulture and Natural History';
export const LONG_NOTE =
  'Deep hole just after the drain cover, hard to see when it is full of water. Keep towards the middle of the lane.';

export const OUTSIDE_COVERAGE: Coordinate = { lat: 52.5, lon: -1 };

export function buildHazard(
  { lat, lon }: Coordinate,
  category: HazardCategory,
  { ageDays = 2, note = null }: { ageDays?: number; note?: string | null } = {},
): Hazard {
  const createdAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  return { id: randomUUID(), lat, lon, category, note, createdAt };
}

/** A hazard at the route's point number `index`. */
export function buildRouteHazard(
  route: Route,
  index: number,
  category: HazardCategory,
): Hazard {
  const [lon, lat] = route.geometry.coordinates[index]!;
  return buildHazard({ lat, lon }, category);
}

export const MAP_HAZARDS = [
  buildHazard({ lat: 52.9049, lon: -0.3036 }, 'roadworks'),
  buildHazard({ lat: 52.8981, lon: -0.2962 }, 'pothole', { note: LONG_NOTE }),
  buildHazard({ lat: 52.8955, lon: -0.3038 }, 'debris'),
];

export function buildPlaces(locations: NamedLocation[]): Schemas['Place'][] {
  const createdAt = new Date().toISOString();
  return locations.map((location, sortOrder) => ({
    ...location,
    id: randomUUID(),
    sortOrder,
    createdAt,
    updatedAt: createdAt,
  }));
}

export const FAVOURITES: NamedLocation[] = [
  { name: 'Home', address: 'Northfield, Bellford', lat: 52.9129, lon: -0.2915 },
  { name: 'Work', address: 'Highfield, Bellford', lat: 52.9064, lon: -0.2771 },
  {
    name: 'Climbing gym',
    address: 'Old Town, Bellford',
    lat: 52.9084,
    lon: -0.2994,
  },
  {
    name: LONG_NAME,
    address: '128 Upper Kingfisher Meadow Approach, Fenny Green, Bellford',
    lat: 52.8801,
    lon: -0.2249,
  },
];
