import type {
  Coordinate,
  NamedLocation,
  RouteRequest,
  SearchResult,
} from '@/api/types';
import { rankRoutes, type RouteOption } from '@/guidance/routeScore';

import { baseApi } from '../baseApi';

const planningApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchLocations: build.query<
      SearchResult[],
      { query: string; bias: Coordinate | null }
    >({
      query:
        ({ query, bias }) =>
        ({ geocode }, signal) =>
          geocode.searchLocations(query, bias, signal),
    }),
    reverseGeocode: build.query<NamedLocation, Coordinate>({
      query:
        (coordinate) =>
        ({ geocode }) =>
          geocode.reverseGeocode(coordinate),
    }),
    planRoutes: build.query<RouteOption[], RouteRequest>({
      query:
        (request) =>
        async ({ routing }, signal) =>
          rankRoutes(await routing.planRoutes(request, signal), Date.now()),
      // Hazards change the result.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useLazySearchLocationsQuery,
  usePlanRoutesQuery,
  useReverseGeocodeQuery,
} = planningApi;
