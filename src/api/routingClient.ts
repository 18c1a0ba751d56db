import type { AxiosInstance } from 'axios';

import type { LineString, Route, RouteRequest, Schemas } from './types';

export interface RoutingClient {
  planRoutes(request: RouteRequest, signal?: AbortSignal): Promise<Route[]>;
  matchTrack(geometry: LineString): Promise<Route[]>;
}

export function createRoutingClient(http: AxiosInstance): RoutingClient {
  return {
    async planRoutes(request, signal) {
      const response = await http.post<Schemas['RouteList']>(
        '/route',
        request,
        { signal },
      );
      return response.data.routes;
    },
    async matchTrack(geometry) {
      const response = await http.post<Schemas['RouteList']>('/route/match', {
        geometry,
      });
      return response.data.routes;
    },
  };
}
