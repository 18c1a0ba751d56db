import { bbox } from '@turf/bbox';
import { multiPoint } from '@turf/helpers';
import { toMercator, toWgs84 } from '@turf/projection';

import type { Position } from '@/api/types';
import type { Camera } from '@/services/map';
import { EQUATOR_LENGTH_M } from '@/utils/geo';

const TILE_SIZE = 256;
const MAX_FIT_ZOOM = 16.5;

export interface Size {
  width: number;
  height: number;
}

/** Returns the Web Mercator metres that one point covers at `zoom`. */
export const getMercatorResolution = (zoom: number): number =>
  EQUATOR_LENGTH_M / TILE_SIZE / 2 ** zoom;

/** Returns the north-up camera that shows all of `positions` inside `size`. */
export function fitCamera(positions: Position[], size: Size): Camera {
  const [west, south, east, north] = bbox(multiPoint(positions));
  const [left = 0, bottom = 0] = toMercator([west, south]);
  const [right = 0, top = 0] = toMercator([east, north]);
  const resolution = Math.max(
    (right - left) / Math.max(1, size.width),
    (top - bottom) / Math.max(1, size.height),
  );
  const [lon = 0, lat = 0] = toWgs84([(left + right) / 2, (bottom + top) / 2]);
  const zoom = Math.log2(getMercatorResolution(0) / resolution);
  return {
    center: { lat, lon },
    zoom: Math.min(MAX_FIT_ZOOM, Math.max(1, zoom)),
    headingDeg: 0,
  };
}
