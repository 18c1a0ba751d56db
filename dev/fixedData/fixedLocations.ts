import type { Coordinate, FeatureType, SearchResult } from '@/api/types';
import { offsetCoordinate } from '@/utils/geo';

export const FIXED_ORIGIN: Coordinate = { lat: 52.09, lon: 5.12 };

function createLocation(
  name: string,
  featureType: FeatureType,
  distanceM: number,
  bearingDeg: number,
): SearchResult {
  return {
    name,
    featureType,
    address: 'Sample Town',
    ...offsetCoordinate(FIXED_ORIGIN, distanceM, bearingDeg),
  };
}

export const FIXED_LOCATIONS: SearchResult[] = [
  createLocation('Riverside Park', 'park', 5000, 45),
  createLocation('Central Station', 'station', 1200, 300),
  createLocation('Corner Bakery', 'food', 600, 135),
];
