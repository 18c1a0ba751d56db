import fc from 'fast-check';

import type { BoundingBox } from '@/api/types';
import { containsCoordinate } from '@/utils/geo';

import { getQueryBbox } from './queryBbox';

const center = { lat: 0, lon: 0 };
const generateDegrees = (limit: number) =>
  fc
    .integer({ min: -limit * 1000, max: limit * 1000 })
    .map((value) => value / 1000);

test('the query box holds every point of the viewport, also across the antimeridian', () => {
  fc.assert(
    fc.property(
      generateDegrees(180),
      generateDegrees(180),
      generateDegrees(180),
      generateDegrees(85),
      fc.nat(19),
      (west, east, lon, lat, zoom) => {
        const bbox: BoundingBox = [west, lat - 1, east, lat + 1];
        fc.pre(containsCoordinate(bbox, { lat, lon }));

        expect(
          containsCoordinate(getQueryBbox({ center, zoom, bbox }), {
            lat,
            lon,
          }),
        ).toBe(true);
      },
    ),
    { numRuns: 500 },
  );
});

test('a small pan keeps the query box', () => {
  expect(
    getQueryBbox({ center, zoom: 14, bbox: [5.101, 52.081, 5.131, 52.111] }),
  ).toEqual(
    getQueryBbox({ center, zoom: 14, bbox: [5.102, 52.082, 5.132, 52.112] }),
  );
});
