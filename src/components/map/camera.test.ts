import { toMercator } from '@turf/projection';
import fc from 'fast-check';

import { toPosition } from '@/utils/geo';

import { fitCamera, getMercatorResolution } from './camera';

const SIZE = { width: 320, height: 400 };

test('a fitted camera shows every position', () => {
  const position = fc.tuple(
    fc.double({ min: -60, max: 60, noNaN: true }),
    fc.double({ min: -60, max: 60, noNaN: true }),
  );
  fc.assert(
    fc.property(fc.array(position, { minLength: 1 }), (positions) => {
      const { center, zoom } = fitCamera(positions, SIZE);
      const [centerX, centerY] = toMercator(toPosition(center));
      for (const [x, y] of positions.map((point) => toMercator(point))) {
        expect(
          Math.abs(x - centerX) / getMercatorResolution(zoom),
        ).toBeLessThan(SIZE.width / 2 + 0.01);
        expect(
          Math.abs(y - centerY) / getMercatorResolution(zoom),
        ).toBeLessThan(SIZE.height / 2 + 0.01);
      }
    }),
  );
});
