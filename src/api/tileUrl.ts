import type { ColorScheme } from '@/theme';

import type { components } from './schema';

export type TileLayer = components['schemas']['TileLayer'];

export const MAX_SERVER_ZOOM = 19;

/** Returns the tile URL with `{z}`, `{x}` and `{y}` placeholders. */
export function getTileUrlTemplate(
  apiUrl: string,
  scheme: ColorScheme,
  layer: TileLayer,
): string {
  return `${apiUrl}/tiles/{z}/{x}/{y}?theme=${scheme}&layer=${layer}`;
}
