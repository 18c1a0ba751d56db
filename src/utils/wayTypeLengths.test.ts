import { buildRoute } from '../../dev/fixedData/buildRoute';
import { offsetCoordinate } from './geo';
import { measureWayTypes } from './wayTypeLengths';

test('sums the sections of each way type, calmest first', () => {
  const points = [0, 100, 300, 700].map((distanceM) =>
    offsetCoordinate({ lat: 52, lon: 5 }, distanceM, 0),
  );
  const route = buildRoute(points, {
    sections: [
      { startIndex: 0, endIndex: 1, wayType: 'mainRoad' },
      { startIndex: 1, endIndex: 2, wayType: 'cycleway' },
      { startIndex: 2, endIndex: 3, wayType: 'mainRoad' },
    ],
  });

  expect(measureWayTypes(route)).toEqual([
    { wayType: 'cycleway', distanceM: expect.closeTo(200) },
    { wayType: 'mainRoad', distanceM: expect.closeTo(500) },
  ]);
});
