import { useMemo } from 'react';

import { getTileUrlTemplate, MAX_SERVER_ZOOM } from '@/api/tileUrl';
import {
  getStoredTileDirectory,
  MAX_STORED_ZOOM,
  STORED_VARIANTS,
} from '@/offline/tilePaths';
import type { TileSource } from '@/services/map';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme';

/** Returns the sources in drawing order. The server draws labels into the tile; stored labels are an overlay. */
export function useTileSources(
  usesStoredTiles: boolean,
  showsLabels: boolean,
): TileSource[] {
  const { apiUrl, files } = useServices();
  const { scheme } = useTheme();
  return useMemo(() => {
    if (!usesStoredTiles) {
      const layer = showsLabels ? 'all' : 'base';
      const urlTemplate = getTileUrlTemplate(apiUrl, scheme, layer);
      return [{ kind: 'server', urlTemplate, maxZoom: MAX_SERVER_ZOOM }];
    }
    return STORED_VARIANTS.filter(
      (variant) =>
        variant.scheme === scheme && (showsLabels || variant.layer === 'base'),
    ).map((variant) => ({
      kind: 'stored',
      directory: files.resolvePath(getStoredTileDirectory(variant)),
      maxZoom: MAX_STORED_ZOOM,
    }));
  }, [apiUrl, files, scheme, usesStoredTiles, showsLabels]);
}
