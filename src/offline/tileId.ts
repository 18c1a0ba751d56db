import { MAX_STORED_ZOOM, type Tile } from './tilePaths';

/** Tiles per axis at MAX_STORED_ZOOM. */
export const AXIS_SIZE = 2 ** MAX_STORED_ZOOM;

/** Packs a tile into one integer. Ascending IDs have ascending zooms. */
export const encodeTileId = ({ z, x, y }: Tile): number =>
  (z * AXIS_SIZE + x) * AXIS_SIZE + y;

export const decodeTileId = (tileId: number): Tile => ({
  z: Math.floor(tileId / AXIS_SIZE ** 2),
  x: Math.floor(tileId / AXIS_SIZE) % AXIS_SIZE,
  y: tileId % AXIS_SIZE,
});

/** Returns the ID of the tile at `zoom` that contains `tileId`, whose own zoom is at least `zoom`. */
export function getAncestorId(tileId: number, zoom: number): number {
  const { z, x, y } = decodeTileId(tileId);
  return encodeTileId({ z: zoom, x: x >> (z - zoom), y: y >> (z - zoom) });
}
