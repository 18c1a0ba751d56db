import { formatByteCount, formatDistance, formatDuration } from './format';

test.each([
  [144, 'km', '140 m'],
  [996, 'km', '1 km'],
  [5140, 'km', '5.1 km'],
  [123_456, 'km', '123 km'],
  [50, 'mi', '160 ft'],
  [150, 'mi', '500 ft'],
  [5140, 'mi', '3.2 mi'],
] as const)('formats %d m in %s as %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test.each([
  [10, '1 min'],
  [1020, '17 min'],
  [3590, '1 h'],
  [5400, '1 h 30 min'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [48_200, '48 KB'],
  [2_450_001, '2.5 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
