import type { AxiosInstance } from 'axios';

import type { Coordinate, NamedLocation, Schemas, SearchResult } from './types';

export interface GeocodeClient {
  searchLocations(
    query: string,
    bias: Coordinate | null,
    signal?: AbortSignal,
  ): Promise<SearchResult[]>;
  reverseGeocode(coordinate: Coordinate): Promise<NamedLocation>;
}

export function createGeocodeClient(http: AxiosInstance): GeocodeClient {
  return {
    async searchLocations(query, bias, signal) {
      const response = await http.get<Schemas['SearchResultList']>('/search', {
        params: { q: query, lat: bias?.lat, lon: bias?.lon },
        signal,
      });
      return response.data.results;
    },
    async reverseGeocode({ lat, lon }) {
      const response = await http.get<NamedLocation>('/reverse', {
        params: { lat, lon },
      });
      return response.data;
    },
  };
}
