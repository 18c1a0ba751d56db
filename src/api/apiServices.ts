import type { AxiosInstance } from 'axios';

import { createGeocodeClient, type GeocodeClient } from './geocodeClient';
import { createHazardStream, type HazardStream } from './hazardStream';
import { createHttpClient } from './httpClient';
import { createRoutingClient, type RoutingClient } from './routingClient';

export interface ApiServices {
  apiUrl: string;
  http: AxiosInstance;
  routing: RoutingClient;
  geocode: GeocodeClient;
  hazardStream: HazardStream;
}

export function createApiServices(apiUrl: string): ApiServices {
  const http = createHttpClient(apiUrl);
  return {
    apiUrl,
    http,
    routing: createRoutingClient(http),
    geocode: createGeocodeClient(http),
    hazardStream: createHazardStream(apiUrl),
  };
}
