import type { components } from './schema';

export type Schemas = components['schemas'];

export type Coordinate = Schemas['Coordinate'];
export type Hazard = Schemas['Hazard'];
export type HazardCategory = Schemas['HazardCategory'];
export type LineString = Schemas['LineString'];
export type NamedLocation = Schemas['NamedLocation'];
export type Region = Schemas['RegionSummary'];
export type Route = Schemas['Route'];
export type RouteRequest = Schemas['RouteRequest'];
export type SearchResult = Schemas['SearchResult'];
export type Step = Schemas['Step'];

export type FeatureType = SearchResult['featureType'];
export type Maneuver = Step['maneuver'];
export type WayType = Step['wayType'];

/** `[lon, lat]`, as in GeoJSON. */
export type Position = LineString['coordinates'][number];

/** `[west, south, east, north]`. `west > east` crosses the antimeridian. */
export type BoundingBox = Region['bbox'];
