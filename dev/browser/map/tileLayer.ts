import { addProtocol, type Map as LibreMap } from 'maplibre-gl';

import type { TileSource } from '@/services/map';

import { readStoredFile } from '../browserFiles';

const LAYER_ID = 'tiles';
const STORED_PROTOCOL = 'stored';
const MAX_SERVER_ZOOM = 19;

addProtocol(STORED_PROTOCOL, async ({ url }) => ({
  // MapLibre draws an empty buffer as a transparent tile.
  data:
    (await readStoredFile(url.slice(`${STORED_PROTOCOL}://`.length))) ??
    new ArrayBuffer(0),
}));

export function showTiles(map: LibreMap, tiles: TileSource): void {
  if (map.getLayer(LAYER_ID)) map.removeLayer(LAYER_ID).removeSource(LAYER_ID);
  const source =
    tiles.kind === 'server'
      ? { tiles: [tiles.urlTemplate], maxzoom: MAX_SERVER_ZOOM }
      : {
          tiles: [`${STORED_PROTOCOL}://${tiles.directory}/{z}/{x}/{y}`],
          maxzoom: tiles.maxZoom,
        };
  map.addSource(LAYER_ID, { type: 'raster', tileSize: 256, ...source });
  map.addLayer(
    {
      id: LAYER_ID,
      type: 'raster',
      source: LAYER_ID,
      paint: { 'raster-fade-duration': 0 },
    },
    map.getLayersOrder()[0],
  );
}
