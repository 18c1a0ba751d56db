import { addProtocol, type Map as LibreMap } from 'maplibre-gl';

import type { TileSource } from '@/services/map';

import { readStoredFile } from '../browserFiles';

const LAYER_ID_PREFIX = 'tiles';
const STORED_PROTOCOL = 'stored';

addProtocol(STORED_PROTOCOL, async ({ url }) => ({
  // MapLibre draws an empty buffer as a transparent tile.
  data:
    (await readStoredFile(url.slice(`${STORED_PROTOCOL}://`.length))) ??
    new ArrayBuffer(0),
}));

const getUrlTemplate = (source: TileSource): string =>
  source.kind === 'server'
    ? source.urlTemplate
    : `${STORED_PROTOCOL}://${source.directory}/{z}/{x}/{y}`;

export function showTiles(map: LibreMap, sources: TileSource[]): void {
  for (const id of map.getLayersOrder()) {
    if (id.startsWith(LAYER_ID_PREFIX)) map.removeLayer(id).removeSource(id);
  }
  const [lowestLineId] = map.getLayersOrder();
  for (const [index, source] of sources.entries()) {
    const id = `${LAYER_ID_PREFIX}${index}`;
    map.addSource(id, {
      type: 'raster',
      tileSize: 256,
      tiles: [getUrlTemplate(source)],
      maxzoom: source.maxZoom,
    });
    map.addLayer(
      { id, type: 'raster', source: id, paint: { 'raster-fade-duration': 0 } },
      lowestLineId,
    );
  }
}
