import type { TileLayer } from '@/api/tileUrl';
import type { ColorScheme } from '@/theme';

export const MIN_STORED_ZOOM = 10;
export const MAX_STORED_ZOOM = 16;

const LAYER_DIRECTORIES = { base: 'tiles', labels: 'labels' };

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface TileVariant {
  scheme: ColorScheme;
  layer: Exclude<TileLayer, 'all'>;
}

/**
 * The images stored for each tile. The phone may switch theme in the middle of a ride, and a rotated map
 * omits the labels.
 */
export const STORED_VARIANTS: TileVariant[] = [
  { scheme: 'light', layer: 'base' },
  { scheme: 'light', layer: 'labels' },
  { scheme: 'dark', layer: 'base' },
  { scheme: 'dark', layer: 'labels' },
];

/** Relative to the FileStore. */
export function getStoredTileDirectory({ scheme, layer }: TileVariant): string {
  return `${LAYER_DIRECTORIES[layer]}/${scheme}`;
}

/** The layout of react-native-maps' tile cache, which has no file extension. */
export function getStoredTilePath(
  variant: TileVariant,
  { z, x, y }: Tile,
): string {
  return `${getStoredTileDirectory(variant)}/${z}/${x}/${y}`;
}
