import fc from 'fast-check';

import type { Coordinate } from '@/api/types';
import { offsetCoordinate, toPosition } from '@/utils/geo';

import { tracePositions } from '../../test/support/routeFixtures';
import { listCorridorTileIds } from './corridor';
import { decodeTileId, encodeTileId } from './tileId';

/** The formula of the OpenStreetMap wiki, independent of the projection under test. */
function findTileId({ lat, lon }: Coordinate, z: number): number {
  const latRad = (lat * Math.PI) / 180;
  const northing = Math.log(Math.tan(latRad) + 1 / Math.cos(latRad));
  return encodeTileId({
    z,
    x: Math.floor((((lon + 540) % 360) / 360) * 2 ** z),
    y: Math.floor(((1 - northing / Math.PI) / 2) * 2 ** z),
  });
}

const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const bearing = fc.integer({ min: 0, max: 359 });
const coordinate = fc.record({
  lat: fraction.map((value) => value * 140 - 70),
  lon: fc.integer({ min: -179_999, max: 179_999 }).map((lon) => lon / 1000),
});

test('the corridor holds every point within 200 m of the line, at each zoom', () => {
  fc.assert(
    fc.property(
      coordinate,
      bearing,
      fraction,
      bearing,
      fc.integer({ min: 10, max: 16 }),
      (start, lineDeg, along, sideDeg, zoom) => {
        const onLine = offsetCoordinate(start, along * 1500, lineDeg);
        const beside = offsetCoordinate(onLine, 199, sideDeg);
        const tileIds = listCorridorTileIds(
          tracePositions([[1500, lineDeg]], start),
        );
        expect(tileIds).toContain(findTileId(beside, zoom));
      },
    ),
    { numRuns: 300 },
  );
});

test('the corridor leaves out a tile that is wholly beyond 200 m', () => {
  const start = { lat: 52.09, lon: 5.12 };
  const tileIds = listCorridorTileIds(tracePositions([[3000, 0]], start));
  // A zoom 16 tile is 376 m wide here.
  expect(tileIds).not.toContain(
    findTileId(offsetCoordinate(start, 590, 90), 16),
  );
});

test('the corridor has zooms 10 to 16 only', () => {
  const tileIds = listCorridorTileIds(tracePositions([[500, 0]]));
  const zooms = new Set(tileIds.map((id) => decodeTileId(id).z));
  expect([...zooms]).toEqual([10, 11, 12, 13, 14, 15, 16]);
});

test('a line across the antimeridian takes the short way', () => {
  const ends = [
    { lat: -16.8, lon: 179.995 },
    { lat: -16.8, lon: -179.995 },
  ];
  const tileIds = listCorridorTileIds(ends.map(toPosition));
  expect(tileIds).toEqual(
    expect.arrayContaining(ends.map((end) => findTileId(end, 16))),
  );
  expect(tileIds.length).toBeLessThan(40);
});

test('a tile ID decodes to its tile', () => {
  const axis = fc.integer({ min: 0, max: 2 ** 16 - 1 });
  fc.assert(
    fc.property(axis, axis, (x, y) => {
      expect(decodeTileId(encodeTileId({ z: 16, x, y }))).toEqual({
        z: 16,
        x,
        y,
      });
    }),
  );
});
