import { tracePositions } from '../../test/support/routeFixtures';
import { buildThumbnailPath, getPathEnds } from './thumbnailPath';

test('a thumbnail is centred, north up, and keeps the ground proportions', () => {
  const positions = tracePositions([
    [1000, 0],
    [500, 90],
  ]);
  expect(buildThumbnailPath(positions)).toBe('M25 100L25 0L75 0');
});

test('a dense line gives a short path', () => {
  const positions = tracePositions(Array(5000).fill([10, 45]));
  expect(buildThumbnailPath(positions).length).toBeLessThan(500);
});

test('a line of no length is a point in the centre', () => {
  expect(
    buildThumbnailPath([
      [5, 52],
      [5, 52],
    ]),
  ).toBe('M50 50L50 50');
});

test('getPathEnds returns the first and last point', () => {
  expect(getPathEnds('M25 100L25 0L75 3')).toEqual({
    start: { x: 25, y: 100 },
    end: { x: 75, y: 3 },
  });
});
