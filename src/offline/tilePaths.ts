import type { ColorScheme } from '@/theme';

export const MIN_STORED_ZOOM = 10;
export const MAX_STORED_ZOOM = 16;

/** Both themes are stored, because the phone may switch theme in the middle of a ride. */
export const STORED_SCHEMES: ColorScheme[] = ['light', 'dark'];

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Relative to the FileStore. */
export function getStoredTileDirectory(scheme: ColorScheme): string {
  return `tiles/${scheme}`;
}

/** The layout of react-native-maps' tile cache, which has no file extension. */
export function getStoredTilePath(
  scheme: ColorScheme,
  { z, x, y }: Tile,
): string {
  return `${getStoredTileDirectory(scheme)}/${z}/${x}/${y}`;
}
