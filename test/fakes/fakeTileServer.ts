import { AxiosError } from 'axios';

import { getStoredTileDirectory } from '@/offline/tilePaths';

import { TILE_BYTES } from './fakeApi';
import type { FakeServices } from './fakeServices';

export const TILE_LATENCY_MS = 100;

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
  const apiAdapter = api.createAdapter(network);
  http.defaults.adapter = async (config) => {
    if (!config.url?.startsWith('/tiles/')) return apiAdapter(config);
    const { theme: scheme, layer } = config.params;
    const path = config.url.replace(
      '/tiles',
      getStoredTileDirectory({ scheme, layer }),
    );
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
