import type { BoundingBox } from '@/api/types';
import type { Viewport } from '@/services/map';

/** Grows the viewport to a grid of about one tile, so that a small pan needs no new request. */
export function getQueryBbox({
  bbox: [west, south, east, north],
  zoom,
}: Viewport): BoundingBox {
  const stepDeg = 360 / 2 ** Math.max(2, Math.floor(zoom));
  const roundDown = (degrees: number) =>
    Math.floor(degrees / stepDeg) * stepDeg;
  const roundUp = (degrees: number) => Math.ceil(degrees / stepDeg) * stepDeg;
  const coversAllLongitudes = west > east && roundDown(west) <= roundUp(east);
  return [
    coversAllLongitudes ? -180 : Math.max(-180, roundDown(west)),
    Math.max(-90, roundDown(south)),
    coversAllLongitudes ? 180 : Math.min(180, roundUp(east)),
    Math.min(90, roundUp(north)),
  ];
}
