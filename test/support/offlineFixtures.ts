import { AxiosError } from 'axios';

import type { Coordinate, Position } from '@/api/types';
import type { RouteDetails } from '@/offline/savedRoute';
import { offsetCoordinate, toPosition } from '@/utils/geo';

import { buildRoute } from '../../dev/fixedData/buildRoute';
import { FIXED_ORIGIN } from '../../dev/fixedData/fixedLocations';
import type { FakeServices } from '../fakes/fakeServices';

export const TILE_BYTES = 1000;
export const TILE_LATENCY_MS = 100;

type Leg = [distanceM: number, bearingDeg: number];

export function traceLegs(legs: Leg[], start = FIXED_ORIGIN): Coordinate[] {
  let end = start;
  return [start, ...legs.map((leg) => (end = offsetCoordinate(end, ...leg)))];
}

export const tracePositions = (legs: Leg[], start?: Coordinate): Position[] =>
  traceLegs(legs, start).map(toPosition);

export function buildRouteDetails(legs: Leg[]): RouteDetails {
  const points = traceLegs(legs);
  return {
    route: buildRoute(points),
    origin: { ...FIXED_ORIGIN, name: 'Home', address: '' },
    destination: { ...points.at(-1)!, name: 'Harbour', address: '' },
  };
}

export const formatPoints = (tag: string, positions: Position[]): string =>
  positions.map(([lon, lat]) => `<${tag} lat="${lat}" lon="${lon}"/>`).join('');

export const formatTrack = (positions: Position[], name = ''): string =>
  `<trk><name>${name}</name><trkseg>${formatPoints('trkpt', positions)}</trkseg></trk>`;

export const formatGpx = (content: string): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;

export interface TileServer {
  /** Each request, as the path that the tile is stored under. */
  requestedPaths: string[];
  getStatus(path: string): number;
  responseHeaders: Record<string, string>;
}

/** Answers the phone's tile requests after TILE_LATENCY_MS, and leaves its other requests to the fake API. */
export function serveTiles({ api, http, network }: FakeServices): TileServer {
  const server: TileServer = {
    requestedPaths: [],
    getStatus: () => 200,
    responseHeaders: {},
  };
  http.defaults.adapter = async (config) => {
    if (!config.url?.startsWith('/tiles/')) return api.adapter(config);
    const path = config.url.replace('/tiles', `tiles/${config.params.theme}`);
    server.requestedPaths.push(path);
    await new Promise((resolve) => setTimeout(resolve, TILE_LATENCY_MS));
    if (!network.isConnected) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = {
      data: new ArrayBuffer(TILE_BYTES),
      status: server.getStatus(path),
      statusText: '',
      headers: server.responseHeaders,
      config,
    };
    if (response.status === 200) return response;
    throw new AxiosError('Request failed', undefined, config, null, response);
  };
  return server;
}
